import assert from 'node:assert/strict';
import { test } from 'node:test';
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
