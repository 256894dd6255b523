import { count, num } from '../../kit/index.js';
import { anyOf, calculate, pairs, posing, story } from '../../templates/calculations/index.js';
import { decimals } from '../../templates/decimals/index.js';
import { BATCHES, shifting, tens } from './shifting.js';

const meetsADecimal = ({ places }, { sign }) => places > 0 || sign === '÷';

const shifts = (isPower) =>
  pairs(
    shifting,
    [decimals('1.1', '9.9'), tens(1, 2)],
    [anyOf(decimals('0.11', '9.99'), decimals('12', '480')), tens(2, 3), meetsADecimal],
    [
      anyOf(decimals('0.011', '0.099'), decimals('1.1', '9.9'), decimals('3', '95')),
      tens(3, 4, isPower),
      meetsADecimal,
    ],
  );

const continueTheTable = posing(({ first, sign, second, moved }) => {
  if (second.exponent === 1) return null;
  const rows = [
    [`${first} ${sign} 10`, `${moved(1)}`],
    [`${first} ${sign} ${num(10 ** second.exponent)}`, '?'],
  ];
  return {
    prompt: 'Use the first row to find the missing result.',
    figure: { type: 'table', header: ['Problem', 'Result'], rows },
  };
});

const missingExponent = posing(({ first, sign, second: { exponent }, answer: result }) => ({
  prompt: `${first} is ${sign === '×' ? 'multiplied' : 'divided'} by a power of 10 to make ${result}. What is the exponent?`,
  answer: exponent,
  keys: [],
  steps: [
    `From ${first} to ${result}, each digit moves ${count(exponent, 'place')}.`,
    `Each place is one factor of 10, so ${first} ${sign} 10^${exponent} = ${result}.`,
  ],
  mistakes: {
    shiftsWrongDistance: [exponent - 1, exponent + 1],
    stopsAfterOneStep: 10 ** exponent,
  },
}));

export default {
  title: 'Multiply and divide by powers of ten',
  standards: ['5.NBT.A.2'],
  kinds: {
    shiftTheDigits: calculate(shifts(true)),
    batchStory: story(shifts(false), BATCHES),
    continueTheTable: continueTheTable(shifts(false)),
    missingExponent: missingExponent(shifts(false)),
  },
  weights: { continueTheTable: 0.7, missingExponent: 0.7 },
};
