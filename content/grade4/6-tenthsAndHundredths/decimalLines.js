import { count, level, range } from '../../kit/index.js';
import { tell } from '../../templates/calculations/index.js';
import {
  byLevel,
  decimal,
  DECIMAL_PAD,
  decimalLine,
  decimals,
  inUnits,
  readOffLine,
  readTheLine,
  stretchAround,
} from '../../templates/decimals/index.js';

const points = byLevel(decimals('0.1', '2.9'), decimals('0.11', '0.99'), decimals('1.01', '4.99'));

const MEASURED = [
  ['meter', 'Point A shows how many meters {who}’s toy car rolled. How far did it roll?'],
  ['kilometer', 'Point A shows how many kilometers {who} hiked. How far did {they} hike?'],
  ['kilogram', 'Point A shows the kilograms of apples that {who} picked. How much is that?'],
];

const measureStory = (random, difficulty) => ({
  ...tell(random, random.pick(MEASURED), []),
  ...readOffLine(points(random, difficulty)),
});

function countOn(random, difficulty) {
  const places = level(difficulty, 1, 2, 2);
  const step = level(difficulty, 1, 1, random.pick([2, 3, 4]));
  const boundary = random.int(1, 9) * level(difficulty, 10, 10, 100);
  const next = boundary + random.int(0, step - 1);
  const terms = range(next - 3 * step, next - step, step).map((units) => decimal(units, places));
  const last = terms.at(-1);
  const answer = decimal(next, places);
  return {
    prompt: `What comes next?\n${terms.join(', ')}, ?`,
    answer: `${answer}`,
    keys: DECIMAL_PAD,
    steps: [
      `Each number is ${inUnits({ units: step, places })} more than the one before.`,
      `${last} is ${inUnits(last)}, so next comes ${inUnits(answer)}: ${answer}.`,
    ],
    mistakes: {
      [difficulty === 2 ? 'mixesDecimalPlaces' : 'keepsTenthsPastTen']:
        difficulty === 2 ? `${last}`.replace(/9$/, '10') : `${last.whole}.${last.tail + step}`,
    },
  };
}

const LETTERS = ['A', 'B', 'C', 'D'];

function findThePoint(random, difficulty) {
  const number = points(random, difficulty);
  const stretch = stretchAround(number);
  const spare = range(stretch.from + 1, stretch.to - 1).filter((units) => units !== number.units);
  const marked = [number.units, ...random.sample(spare, 3)].sort((one, other) => one - other);
  const letterAt = (units) => LETTERS[marked.indexOf(units)];
  const spaces = number.units - stretch.from;
  const wanted = difficulty === 3 ? `${number.units}/${number.scale}` : `${number}`;
  return {
    prompt: `Which point is at ${wanted}?`,
    figure: decimalLine(
      stretch,
      Object.fromEntries(marked.map((units) => [letterAt(units), units])),
    ),
    choices: LETTERS,
    answer: letterAt(number.units),
    steps: [
      difficulty === 3 && `${wanted} = ${number}`,
      readOffLine(number).steps[0],
      `${number} is ${count(spaces, 'space')} from the left end, at point ${letterAt(number.units)}.`,
    ],
    mistakes: { countsTicksAsParts: letterAt(number.units - 1) },
  };
}

export default {
  title: 'Decimals on a number line',
  standards: ['4.NF.C.6'],
  kinds: { readTheLine: readTheLine(points), countOn, measureStory, findThePoint },
  weights: { findThePoint: 0.7 },
};
