import { count, level } from '../../kit/index.js';
import { tell } from '../../templates/calculations/index.js';
import {
  fraction,
  FRACTION_PAD,
  fractionLine,
  mixedNumbers,
  piecesOf,
  shapes,
  wholesFor,
} from '../../templates/fractions/index.js';

const drawMixed = (random, difficulty) =>
  level(
    difficulty,
    mixedNumbers([2, 3, 4], 1, 2),
    mixedNumbers([3, 4, 5, 6], 2, 4),
    mixedNumbers([6, 8, 10, 12], 4, 9),
  )(random);

const improper = ({ pieces, bottom }) => `${pieces}/${bottom}`;
const circles = (number) => shapes('circle', wholesFor(number));

function intoPieces(number, lead) {
  const { whole, top, bottom, pieces } = number;
  const over = (numerator) => `${numerator}/${bottom}`;
  return {
    answer: over(pieces),
    keys: FRACTION_PAD,
    form: 'fraction',
    steps: [
      lead,
      `Each whole is ${piecesOf(bottom, bottom)}: ${whole} × ${bottom} = ${whole * bottom}.`,
      `Add the extra part: ${over(whole * bottom)} + ${over(top)} = ${over(pieces)}.`,
    ],
    mistakes: {
      addsWholeToTop: over(whole + top),
      losesFractionPart: over(whole * bottom),
      multipliesWholeByTop: over(whole * top),
    },
  };
}

function intoWholes(number, lead) {
  const { whole, top, bottom, pieces } = number;
  return {
    answer: `${number}`,
    keys: FRACTION_PAD,
    form: 'mixed',
    steps: [
      lead,
      `Every ${piecesOf(bottom, bottom)} make a whole. ${pieces} ÷ ${bottom} is ${whole} with ${top} left over.`,
      `That is ${count(whole, 'whole')} and ${piecesOf(top, bottom)}: ${number}.`,
    ],
    mistakes: {
      swapsWholesAndLeftover: `${fraction(whole, bottom, top)}`,
      losesFractionPart: whole,
    },
  };
}

function writeAsFraction(random, difficulty) {
  const number = drawMixed(random, difficulty);
  return {
    prompt: `Write ${number} as an improper fraction.`,
    figure: difficulty === 1 && circles(number),
    ...intoPieces(number),
  };
}

function writeAsMixed(random, difficulty) {
  const number = drawMixed(random, difficulty);
  return {
    prompt: `Write ${improper(number)} as a mixed number.`,
    figure: difficulty === 1 && circles(number),
    ...intoWholes(number),
  };
}

const LEFTOVERS = [
  [
    'pizza',
    'After a party, {b} slices are left. Each is {a} of a pizza. How many pizzas is that, as a mixed number?',
  ],
  [
    'mile',
    '{who} runs {b} laps[ in {n} days]. Each lap is {A}. How far is that, as a mixed number?',
  ],
  [
    'pie',
    'A bake sale sells {b} slices[ in {n} minutes]. Each is {a} of a pie. How many pies is that, as a mixed number?',
  ],
  ['foot', '{who} stacks {b} blocks. Each is {A} tall. How tall is the stack, as a mixed number?'],
];

function regroupStory(random, difficulty) {
  const number = drawMixed(random, difficulty);
  const { pieces, bottom } = number;
  return {
    ...tell(random, random.pick(LEFTOVERS), [fraction(1, bottom), pieces], difficulty === 3),
    ...intoWholes(number, `${pieces} × 1/${bottom} = ${improper(number)}`),
  };
}

function readPastOne(random, difficulty) {
  const number = mixedNumbers(
    ...level(difficulty, [[2, 3, 4, 5], 1, 1], [[3, 4, 5], 2, 2], [[4, 5, 6], 3, 3]),
  )(random);
  const { whole, top, bottom, pieces } = number;
  const solution = intoPieces(
    number,
    `Each space is 1/${bottom}. Point A is ${count(top, 'space')} past ${whole}.`,
  );
  return {
    prompt: 'What improper fraction is at point A?',
    figure: fractionLine(bottom, whole + 1, { points: [{ at: `${number}`, label: 'A' }] }),
    ...solution,
    mistakes: { treatsAllAsOneWhole: `${pieces}/${bottom * (whole + 1)}`, ...solution.mistakes },
  };
}

export default {
  title: 'Mixed numbers and improper fractions',
  standards: ['4.NF.B.3', '4.NF.B.4'],
  kinds: { writeAsFraction, regroupStory, writeAsMixed, readPastOne },
};
