import { count, level, num, range } from '../../kit/index.js';
import { anyOf, pairs, posing, story } from '../../templates/calculations/index.js';
import {
  chartFor,
  decimal,
  DECIMAL_PAD,
  decimalPlace,
  decimals,
  inUnits,
  shortest,
} from '../../templates/decimals/index.js';
import { BATCHES, shifting, tens } from './shifting.js';

const tenfolds = pairs(
  shifting,
  [decimals('0.2', '2.9'), tens(1, 1)],
  [decimals('0.02', '0.99'), tens(1, 1)],
  [anyOf(decimals('1.01', '9.09'), decimals('10.1', '40.9')), tens(2, 2)],
);

const tenTimesOrTenth = posing(({ first, sign, second, picture }, { difficulty }) => ({
  prompt: `What number is ${sign === '×' ? `${second} times as much as` : `1/${second} of`} ${first}?`,
  figure: difficulty < 3 && picture,
}));

const fromDigits = (digits, places) => decimal(Number(digits.join('')), places);

function digitValue(random, difficulty) {
  const places = level(difficulty, 2, 3, 3);
  const digits = random.sample(range(1, 9), level(difficulty, 3, 4, 6));
  const number = fromDigits(digits, places);
  const place = random.int(level(difficulty, 1, 1, 2), places);
  const digit = digits.at(place - places - 1);
  const worth = decimal(digit, place);
  return {
    prompt: `What is the digit ${digit} worth in ${number}? Use a decimal.`,
    figure: difficulty === 1 && chartFor(number),
    answer: `${worth}`,
    keys: DECIMAL_PAD,
    steps: [
      `The ${digit} is ${count(place, 'place')} after the point, in the ${decimalPlace(place)} place.`,
      `${inUnits(worth)} is ${worth}.`,
    ],
    mistakes: {
      givesDigitNotValue: digit,
      mixesDecimalPlaces: [place - 1, place + 1].map((other) => `${decimal(digit, other)}`),
    },
  };
}

function compareTwinDigits(random, difficulty) {
  const gap = level(difficulty, random.int(1, 2), random.int(1, 3), random.int(2, 4));
  const digits = random.sample(range(1, 9), difficulty + 2);
  const places = Math.min(digits.length - 1, 3);
  const left = random.int(0, digits.length - 1 - gap);
  const digit = digits[left];
  const number = fromDigits(digits.with(left + gap, digit), places);
  const [more, less] = [left, left + gap].map((at) =>
    shortest(digit, at + places + 1 - digits.length),
  );
  return {
    prompt: `In ${number}, the first ${digit} is worth how many times as much as the second ${digit}?`,
    figure: difficulty < 3 && chartFor(number),
    answer: 10 ** gap,
    steps: [
      `The first is worth ${more} and the second ${less}. They are ${count(gap, 'place')} apart.`,
      `Each place is worth 10 times the one to its right: ${less} × ${num(10 ** gap)} = ${more}.`,
    ],
    mistakes: { shiftsWrongDistance: [10 ** (gap - 1), 10 ** (gap + 1)], stopsAfterOneStep: gap },
  };
}

export default {
  title: 'Ten times and one tenth',
  standards: ['5.NBT.A.1'],
  kinds: {
    tenTimesOrTenth: tenTimesOrTenth(tenfolds),
    compareTwinDigits,
    digitValue,
    tenfoldStory: story(tenfolds, BATCHES),
  },
};
