import { addAll, byFormula } from './formulas.js';
import multiplication from './multiplication.js';
import comparing from './parts/comparing.js';
import diagrams from './parts/diagrams.js';
import stories from './parts/stories.js';
import { readWords } from './placeValue.js';
import { evaluate, onFigure, onPrompt } from './reading.js';

const PLACES = { whole: 0, tenth: 1, hundredth: 2, thousandth: 3 };

/** What a 1 is worth at an index of a number's text. */
function placeAt(number, index) {
  const point = number.indexOf('.');
  return evaluate('10').pow(point - index - Number(index < point));
}

const roundTo = (value, place) => value.round(PLACES[place]);

const placeValue = [
  onPrompt(/digit (\d) worth in ([\d.]+)\?/, ({ match: [, digit, number] }) =>
    placeAt(number, number.indexOf(digit)).mul(digit),
  ),
  onPrompt(/^In ([\d.]+), the first (\d)/, ({ match: [, number, digit] }) =>
    placeAt(number, number.indexOf(digit)).div(placeAt(number, number.lastIndexOf(digit))),
  ),
  onFigure('table', /The chart counts/, ({ figure: { header, rows } }) =>
    addAll(header.map((place, index) => evaluate(place).mul(rows[0][index]))),
  ),
  onFigure('table', /missing result/, ({ figure }) => evaluate(figure.rows.at(-1)[0])),
  onPrompt(/(multiplied|divided) by a power/, ({ match, numbers: [start, ten, end] }) =>
    [1, 2, 3, 4, 5].filter((power) =>
      start.mul(ten.pow(match[1] === 'divided' ? -power : power)).equals(end),
    ),
  ),
  onPrompt(/as a decimal: (?:(.+) and )?(.+) (\w+th)s?\./, ({ match: [, whole, part, place] }) =>
    evaluate(`${whole ? readWords(whole) : 0} + ${readWords(part)} ÷ 10^${PLACES[place]}`),
  ),
  onFigure('numberLine', /point A to the nearest (\w+)/, ({ figure, match }) =>
    roundTo(evaluate(figure.points[0].at), match[1]),
  ),
  onPrompt(/\. Round to the nearest (\w+)/, ({ numbers, match }) => roundTo(numbers[0], match[1])),
  onPrompt(/rounds to .* nearest (\w+)/, ({ choices, numbers: [rounded], match }) =>
    choices.filter((tile) => roundTo(evaluate(tile), match[1]).equals(rounded)),
  ),
  byFormula(/exactly halfway/, '(a + b) ÷ 2'),
  byFormula(/^What number is .* (?:times as much as|of) |is that, as a decimal/, 'a × b'),
];

const factorsAndMultiples = [
  onPrompt(/matching .* in each\?/, ({ numbers: [one, other] }) => one.div(one.gcd(other))),
  onPrompt(/greatest common factor|as many matching/, ({ numbers: [one, other] }) =>
    one.gcd(other),
  ),
  onPrompt(/least common multiple|How soon|least number of cups/, ({ numbers: [one, other] }) =>
    one.lcm(other),
  ),
  onFigure('tape', /blocks/, ({ figure: { rows } }) =>
    evaluate(rows[0].parts[0].label).lcm(rows[1].parts[0].label),
  ),
  onPrompt(/multiple of both/, ({ choices, numbers }) =>
    choices.filter((tile) => numbers.every((number) => evaluate(tile).divisible(number))),
  ),
];

export default [
  ...placeValue,
  ...factorsAndMultiples,
  ...diagrams,
  ...comparing,
  ...stories,
  ...multiplication,
];
