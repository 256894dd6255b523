import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { falseStatementsIn } from '../../checker/stepMath.js';
import { carriesIn, columnDifference, columnSum } from './columnMethod.js';

test('each slip in adding gives the answer that children give', () => {
  assert.deepEqual(columnSum([47, 38]).mistakes, { dropsCarry: 75, writesColumnTotals: 715 });
});

test('each slip in subtracting gives the answer that children give', () => {
  assert.equal(columnDifference(143, 28).mistakes.borrowsWithoutReducing, 125);
  assert.equal(columnDifference(253, 179).mistakes.smallerFromLarger, 126);
  assert.equal(columnDifference(305, 127).mistakes.zeroBecomesNine, 278);
  assert.equal(columnDifference(140, 21).mistakes.zeroMinusDigit, 121);
});

test('a carry that sets off another counts twice', () => {
  assert.deepEqual(
    [
      [123, 456],
      [128, 456],
      [198, 409],
    ].map(carriesIn),
    [0, 1, 2],
  );
});

test('the working is true and fits its steps for any numbers of up to six digits', () => {
  const digits = fc.array(fc.constantFrom(0, 0, 1, 5, 9), { minLength: 6, maxLength: 6 });
  const number = digits.map((list) => Number(list.join('')) || 1);
  const property = fc.property(number, number, (one, other) => {
    const difference = columnDifference(Math.max(one, other), Math.min(one, other));
    for (const step of [...columnSum([one, other]).steps, ...difference.steps]) {
      assert.ok(step.length <= 140, step);
      assert.deepEqual(falseStatementsIn(step), []);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
