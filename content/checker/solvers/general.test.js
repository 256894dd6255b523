import assert from 'node:assert/strict';
import { test } from 'node:test';
import { solveAsSeen } from './index.js';

const TYPED = [
  ['4.6 ÷ 0.01 = ?', '460'],
  ['5 + 6 × 10 = ?', '65'],
  ['2 × [7^2 − (3 + 1)] = ?', '90'],
  ['2/3 ÷ 3/8 = ?', '16/9'],
  ['5 1/4 − 2 3/4 = ?', '5/2'],
  ['|−7| − 9 = ?', '-2'],
  ['1,200 + 34 = ?', '1234'],
  ['Fill in the blank.\n8 + 4 = ? + 5', '7'],
  ['? − 25 = 0', '25'],
  ['7 + ? = 7', '0'],
  ['3/4 = ?/100', '75'],
  ['3/4 = 30/?', '40'],
  ['13/5 = 2 ?/5', '3'],
  ['120 ÷ ? = 4', '30'],
  ['10^? = 1,000', '3'],
  ['2 : 3 = 12 : ?', '18'],
  ['What is 15% of 240?', '36'],
  ['Solve.\n3x = 51', '17'],
  ['Solve.\nx/4 = 12', '48'],
  ['What is 2n + 1 when n = 4?', '9'],
  ['Let y = 3.\n5y − 1 = ?', '14'],
  ['Round 45 to the nearest ten.', '50'],
  ['Round 149,999 to the nearest hundred thousand.', '100000'],
  ['Round 2.349 to the nearest tenth.', '23/10'],
  ['Write 6/8 in lowest terms.', '3/4'],
  ['What is missing?\n95, ?, 85, 80', '90'],
];

for (const [prompt, value] of TYPED) {
  test(`solves ${JSON.stringify(prompt)}`, () => {
    assert.equal(solveAsSeen({ prompt }).toFraction(), value);
  });
}

const CHOSEN = [
  ['Which sign fits?\n0.04 ? 0.5', ['<', '=', '>'], ['<']],
  ['Which is greatest?', ['1/3', '1/8', '0.3'], ['1/3']],
  ['Which number is least?', ['−1', '−8', '0'], ['−8']],
  ['Which is equal to 2 × 2?', ['2 + 2', '4', '5'], ['2 + 2', '4']],
  ['Which is true?', ['3 > 4', '7 = 8 − 1'], ['7 = 8 − 1']],
  ['True or false?\n5 + 2 = 2 + 6', ['True', 'False'], ['False']],
];

for (const [prompt, choices, right] of CHOSEN) {
  test(`finds every true tile of ${JSON.stringify(prompt)}`, () => {
    assert.deepEqual(solveAsSeen({ prompt, choices }), right);
  });
}

test('works a column sum, and its missing digit, from the figure', () => {
  const solve = (figure) =>
    solveAsSeen({ prompt: 'Solve.', figure: { type: 'column', operator: '−', ...figure } });
  assert.equal(solve({ numbers: ['503', '278'] }).toFraction(), '225');
  assert.equal(solve({ numbers: ['5?3', '278'], result: '225' }).toFraction(), '0');
});

test('gives no verdict on what it cannot read', () => {
  for (const prompt of ['Mei has 3 cats. How many legs?', 'Estimate.\n48 + 31 = ?', '4 ÷ 0 = ?']) {
    assert.equal(solveAsSeen({ prompt }), undefined);
  }
});
