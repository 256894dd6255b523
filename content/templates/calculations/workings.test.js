import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  decimal,
  decimalDifference,
  decimalProduct,
  decimalQuotient,
  decimalSum,
} from '../decimals/index.js';
import {
  addition,
  division,
  fraction,
  multiplication,
  subtraction,
  wholeNumber,
} from '../fractions/index.js';

// The checker proves keys. These pin each wrong answer to the faulty method that its name describes.
const KNOWN_SLIPS = [
  [addition(fraction(4, 5), fraction(2, 3)), '1 7/15', 'addsTopsAndBottoms', '6/8'],
  [addition(fraction(1, 2), fraction(1, 4)), '3/4', 'keepsTopsWhenRenaming', '2/4'],
  [addition(fraction(3, 4, 1), fraction(2, 4, 1)), '3 1/4', 'losesTheExtraWhole', '2 1/4'],
  [subtraction(fraction(1, 4, 5), fraction(3, 4, 2)), '2 2/4', 'reversesFractionParts', '3 2/4'],
  [subtraction(fraction(1, 5, 5), fraction(3, 5, 2)), '2 3/5', 'keepsTradedWhole', '3 3/5'],
  [subtraction(fraction(2, 3, 6), fraction(1, 6, 3)), '3 1/2', 'subtractsTopsAndBottoms', '3 1/3'],
  [multiplication(fraction(2, 3), wholeNumber(3)), '2', 'multipliesTopAndBottom', '6/9'],
  [multiplication(fraction(2, 5), fraction(3, 5)), '6/25', 'keepsBottomInProduct', '6/5'],
  [division(fraction(2, 3), fraction(3, 8)), '1 7/9', 'flipsFirstFraction', '9/16'],
  [division(wholeNumber(3), fraction(2, 3)), '4 1/2', 'misnamesTheLeftover', '4 1/3'],
  [division(fraction(1, 2, 4), wholeNumber(2)), '2 1/4', 'dividesPartsSeparately', '2 1/2'],
  [decimalSum(decimal(8, 1), decimal(4, 1)), '1.2', 'keepsTenthsPastTen', '0.12'],
  [decimalSum(decimal(35, 1), decimal(127, 2)), '4.77', 'linesUpLastDigits', '1.62'],
  [decimalDifference(decimal(60, 0), decimal(135, 2)), '58.65', 'copiesUnmatchedDigits', '59.35'],
  [decimalProduct(decimal(3, 0), decimal(26, 1)), '7.8', 'multipliesSidesSeparately', '6.18'],
  [decimalQuotient(decimal(460, 0), decimal(1, 2)), '460', 'movesOnePointOnly', '4.6'],
  [decimalQuotient(decimal(425, 2), decimal(4, 0)), '4.25', 'putsRemainderAfterPoint', '4.1'],
];

for (const [{ first, sign, second, answer, mistakes }, right, mistake, wrong] of KNOWN_SLIPS) {
  test(`${first} ${sign} ${second} is ${right}, and ${mistake} gives ${wrong}`, () => {
    assert.deepEqual([answer, mistakes[mistake]], [right, wrong]);
  });
}
