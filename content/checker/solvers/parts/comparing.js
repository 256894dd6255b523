// Ordering fractions or decimals, wherever the numbers are shown.
import { evaluate, isTrue, numbersIn, onPrompt } from '../reading.js';

const WHOLE_NUMBERS = [...Array(101).keys()];
const WANTS_MOST = /great|long/;

const extremeOf = (values, word) =>
  values.toSorted((one, other) => one.compare(other)).at(WANTS_MOST.test(word) ? -1 : 0);

const nearestTile = onPrompt(
  /^Which number is .+ closest to\?/,
  ({ choices, numbers: [value] }) => {
    const gaps = choices.map((tile) => evaluate(tile).sub(value).abs());
    return choices.filter((_, index) => gaps.every((gap) => gaps[index].lte(gap)));
  },
);

export default [
  nearestTile,
  onPrompt(/(least|greatest) whole number that makes it true\?\n(.+)/, ({ match }) =>
    WHOLE_NUMBERS.filter((whole) => isTrue(match[2].replace('?', whole))).at(
      match[1] === 'least' ? 0 : -1,
    ),
  ),
  onPrompt(/^What whole number makes it true\?\n(.+)/, ({ match }) =>
    WHOLE_NUMBERS.filter((whole) => isTrue(match[1].replace('?', whole))),
  ),
  onPrompt(/^Type the (greatest|least)/, ({ numbers, match }) => extremeOf(numbers, match[1])),
  onPrompt(
    /What is the (\w+) (?:distance|length|weight|amount|time)\?/,
    ({ figure, numbers, match }) => {
      const shown = numbers.length ? numbers.slice(0, 3) : numbersIn(figure.rows[0].join(', '));
      return extremeOf(shown, match[1]);
    },
  ),
  onPrompt(/list goes from (least|greatest)/, ({ choices, match }) =>
    choices.filter((tile) => isTrue(tile.replaceAll(',', match[1] === 'least' ? ' <' : ' >'))),
  ),
  onPrompt(/(?:(products)|fractions) are (\w+) than (.+)\?\n(.+)/, ({ match }) => {
    const [, areProducts, relation, bound, listed] = match;
    const claim = `${areProducts ? `× ${bound}` : ''} ${relation === 'less' ? '<' : '>'} ${bound}`;
    return listed.split(', ').filter((number) => isTrue(`${number} ${claim}`)).length;
  }),
];
