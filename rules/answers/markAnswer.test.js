import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { markAnswer, matchMistake } from './markAnswer.js';

describe('a typed answer', () => {
  for (const [answer, form, verdict, ...givens] of [
    ['1/2', null, 'correct', '0.5', '.50', '1/2', '2/4', ' 1 / 2 ', '0 1/2'],
    ['2 1/5', null, 'correct', '11/5', '2.2', '2  1/5', '1 6/5'],
    ['8', null, 'correct', '08', '8.0', '16/2', ' 8 '],
    ['1234567', null, 'correct', '1,234,567'],
    ['-4', null, 'correct', '−4', '- 4'],
    ['-2 1/2', null, 'correct', '-2.5', '-5/2'],
    ['0', null, 'correct', '-0', '0/5', '00'],
    ['1/3', null, 'wrong', '0.33', '0.3333333333333333', '3/1'],
    ['9007199254740993', null, 'wrong', '9007199254740992'],
    ['4', null, 'wrong', '-4', '40'],
    [
      '12',
      null,
      'unreadable',
      '',
      '.',
      '-',
      '3/',
      '/3',
      '1/0',
      '12.',
      '1 2',
      '1,2',
      '0,012',
      '1.2.3',
    ],
    [
      '12',
      null,
      'unreadable',
      '1.2e1',
      '0xC',
      'twelve',
      '24/2/1',
      '1.5/2',
      '9'.repeat(999),
      null,
      12,
    ],
    ['1/2', 'lowestTerms', 'wrongForm', '2/4', '0.5'],
    ['1/2', 'lowestTerms', 'wrong', '2/8'],
    ['3/2', 'lowestTerms', 'correct', '3/2', '1 1/2'],
    ['2', 'lowestTerms', 'wrongForm', '4/2', '2/1', '1 1/1'],
    ['2 3/5', 'mixed', 'correct', '2 3/5', '2 6/10'],
    ['2 3/5', 'mixed', 'wrongForm', '13/5', '1 8/5', '2.6'],
    ['13/5', 'fraction', 'wrongForm', '2 3/5', '2.6'],
    ['0.75', 'decimal', 'correct', '.75', '0.750'],
    ['0.75', 'decimal', 'wrongForm', '3/4'],
  ]) {
    test(`is ${verdict} for ${answer}${form ? ` (${form})` : ''}, as "${givens[0]}" is`, () => {
      for (const given of givens) {
        assert.equal(markAnswer({ type: 'numeric', answer, form }, given), verdict, `"${given}"`);
      }
    });
  }

  test('is right exactly when two fractions cross-multiply equal', () => {
    const part = fc.integer({ min: 1, max: 12 });
    const agrees = (a, b, c, d) =>
      markAnswer({ type: 'numeric', answer: `${a}/${b}` }, `${c}/${d}`) ===
      (a * d === b * c ? 'correct' : 'wrong');
    fc.assert(fc.property(part, part, part, part, agrees), { seed: 1, numRuns: 1000 });
  });

  test('gets one of the four verdicts whatever is typed', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789./,- x') });
    const verdicts = ['correct', 'wrong', 'wrongForm', 'unreadable'];
    const problem = { type: 'numeric', answer: '1', form: 'lowestTerms' };
    fc.assert(
      fc.property(typed, (given) => verdicts.includes(markAnswer(problem, given))),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test('a choice is marked by its text, and must be on offer', () => {
  const problem = { type: 'choice', answer: '3:30', choices: ['3:30', '6:15'] };
  assert.equal(markAnswer(problem, '3:30'), 'correct');
  assert.equal(markAnswer(problem, '6:15'), 'wrong');
  assert.equal(markAnswer(problem, '9:00'), 'unreadable');
  assert.equal(markAnswer({ type: 'choice', answer: 'odd' }, 'even'), 'wrong');
});

test('a wrong answer matches a named mistake by value', () => {
  const problem = { type: 'numeric', mistakes: [{ given: '6/8', mistake: 'addsAcross' }] };
  assert.equal(matchMistake(problem, '3/4'), 'addsAcross');
  assert.equal(matchMistake(problem, '5/8'), null);
});
