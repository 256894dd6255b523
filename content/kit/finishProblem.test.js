import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finishProblem } from './finishProblem.js';
import { exact } from './numbers.js';
import { createRandom } from './random.js';

const finish = (draft) =>
  finishProblem(
    { prompt: 'How many?', steps: ['Count.'], ...draft },
    { kind: 'count', difficulty: 1, random: createRandom('test'), placeAmong: () => 1 },
  );

test('writes the key as the pad would type it', () => {
  assert.equal(finish({ answer: 12000 }).answer, '12000');
  assert.equal(finish({ answer: -4, keys: ['minus'] }).answer, '-4');
  assert.equal(finish({ answer: exact('1.1').mul(3), keys: ['point'] }).answer, '3.3');
  assert.equal(finish({ answer: exact(14, 6), keys: ['fraction'] }).answer, '7/3');
  assert.equal(finish({ answer: exact(14, 6), keys: ['fraction'], form: 'mixed' }).answer, '2 1/3');
  assert.equal(finish({ answer: '6/8', keys: ['fraction'] }).answer, '6/8');
});

test('refuses a key that was worked out in floats', () => {
  assert.throws(() => finish({ answer: 1.1 * 3, keys: ['point'] }), /not an exact number/);
});

test('keeps only the mistakes that a child could type and be wrong with', () => {
  const mistakes = {
    kept: [5, 6],
    sameAsKey: 4,
    repeated: 5,
    negative: -1,
    decimal: 0.5,
    inexact: 1 / 3,
    notHere: false,
  };
  assert.deepEqual(finish({ answer: 4, mistakes }).mistakes, [
    { given: '5', mistake: 'kept' },
    { given: '6', mistake: 'kept' },
  ]);
});

test('makes tiles from the mistakes first, with no two of one value', () => {
  const problem = finish({
    answer: '1/2',
    mistakes: { twin: '2/4', flipped: '2/1' },
    tiles: ['0.5', '1/3', '1/4', '1/5'],
  });
  assert.equal(problem.choices[1], '1/2');
  assert.deepEqual(problem.choices.toSorted(), ['1/2', '1/3', '1/4', '2/1']);
  assert.deepEqual(problem.mistakes, [{ given: '2/1', mistake: 'flipped' }]);
});

test('labels tiles that hold figures', () => {
  const [right, wrong] = [3, 4].map((hour) => ({ type: 'clock', hour, minute: 30 }));
  const problem = finish({ answer: right, mistakes: { late: wrong }, tiles: [] });
  assert.deepEqual(problem.choices, ['A', 'B']);
  assert.deepEqual(problem.choiceFigures, [wrong, right]);
  assert.equal(problem.answer, 'B');
  assert.deepEqual(problem.mistakes, [{ given: 'A', mistake: 'late' }]);
});
