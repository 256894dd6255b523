import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testChild } from '../../test/rules/testChild.js';

for (const [scores, lessonId] of [
  [[8], 'g1-u1-l2'],
  [[7], 'g1-u1-l1'],
  [[7, 8], 'g1-u1-l2'],
  [[5, 8], 'g1-u1-l1'],
  [[5, 10], 'g1-u1-l2'],
  [[3], 'g1-u1-l1'],
  [[3, 3], 'g1-u1-l2'],
  [[6, 6, 6], 'g1-u1-l1'],
  [[6, 6, 6, 6], 'g1-u1-l2'],
]) {
  test(`after ${scores.join(', ')} of 10 the lesson is ${lessonId}`, () => {
    assert.equal(testChild(1).play(...scores).progress.lessonId, lessonId);
  });
}

test('only a session in the current lesson advances it', () => {
  const child = testChild(3);
  const [first, second] = child.plan(child.day);
  assert.equal(second.lessonId, 'g3-u1-l2');
  child.send(first, 6);
  assert.equal(child.send(second, 10).progress.lessonId, 'g3-u1-l1');
});

test('one completed session in the last lesson brings the check, whatever its score', () => {
  const child = testChild(3);
  child.play(8, 8, 8, 8);
  child.send(child.next(), 5, { answered: 5 });
  assert.equal(child.progress.stage, 'lessons');
  assert.equal(child.play(1).progress.stage, 'check');
});

test('the last lesson, played from the cache, brings the check only once the one before is attempted', () => {
  for (const [isAttempted, stage] of [
    [true, 'check'],
    [false, 'lessons'],
  ]) {
    const child = testChild(3);
    child.play(8, 8, 8);
    const [fourth, last] = child.plan(child.day);
    if (isAttempted) child.send(fourth, 6);
    assert.equal(child.send(last, 8).progress.stage, stage);
  }
});
