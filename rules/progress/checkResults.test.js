import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { testChild } from '../../test/rules/testChild.js';

function childAtCheck(grade = 3) {
  const child = testChild(grade);
  child.reachCheck();
  return child;
}

describe('a unit check', () => {
  test('passes at 16 of 20, and the next unit becomes current', () => {
    const { unitResult, progress } = childAtCheck().play(16);
    assert.deepEqual(unitResult, { unitId: 'g3-u1', score: 0.8, passed: true });
    assert.equal(progress.lessonId, 'g3-u2-l1');
  });

  test('fails at 15 of 20, and comes back after two completed reviews', () => {
    const child = childAtCheck();
    assert.equal(child.play(15).unitResult.passed, false);
    child.send(child.next(), 3, { answered: 3 });
    const kinds = [7, 7, 16].map((score) => child.play(score).kind);
    assert.deepEqual(kinds, ['review', 'review', 'unitCheck']);
  });

  test('writes no result when it arrives before its last review', () => {
    const child = childAtCheck();
    child.play(15, 7);
    const [, check] = child.plan(child.day);
    const { unitResult, correct, progress } = child.send(check, 20);
    assert.deepEqual([unitResult, correct, progress.reviewsOwed], [null, 20, 1]);
  });

  test('writes no result from an older plan while reviews are owed', () => {
    const child = childAtCheck();
    const spare = child.next();
    child.play(10);
    assert.equal(child.send(spare, 20).unitResult, null);
  });

  test('writes no result when abandoned, and comes back with new problems', () => {
    const child = childAtCheck();
    const first = child.next();
    assert.equal(child.send(first, 19, { answered: 19 }).unitResult, null);
    const { kind, problemIds } = child.next();
    const repeats = first.problemIds.slice(0, 19).filter((id) => problemIds.includes(id));
    assert.deepEqual([kind, repeats], ['unitCheck', []]);
  });

  test('gives one result when two devices play it', () => {
    const child = childAtCheck();
    const check = child.next();
    child.send(check, 16);
    child.send(check, 20);
    assert.equal(child.unitResults.length, 1);
  });

  test('is recorded, with no review owed, when the child has since moved', () => {
    const child = childAtCheck();
    const late = child.next();
    child.play(16);
    const { unitResult, progress } = child.send(late, 3);
    assert.deepEqual(
      [unitResult.passed, progress.unitId, progress.stage],
      [false, 'g3-u2', 'lessons'],
    );
  });
});

describe('a review', () => {
  test('that turns out not to be owed is plain practice', () => {
    const child = childAtCheck();
    const [check, review] = child.plan(child.day);
    child.send(check, 20);
    assert.equal(child.send(review, 8).kind, 'extra');
  });

  test('played on two devices pays off one review', () => {
    const child = childAtCheck();
    child.play(12);
    const review = child.next();
    child.send(review, 8);
    assert.equal(child.send(review, 8).progress.reviewsOwed, 1);
  });
});

describe('finishing a grade', () => {
  test('is a move up that the check caused', () => {
    const child = testChild(3);
    child.passUnit();
    child.passUnit();
    const { adjustment, session } = child.passUnit();
    const { reason, finishedGrade, sessionIds, unitId } = adjustment;
    assert.deepEqual(
      [reason, finishedGrade, sessionIds, unitId],
      ['highAccuracy', true, [session.id], 'g4-u1'],
    );
  });

  test('on a day with a move waits for tomorrow’s plan, with practice meanwhile', () => {
    const child = testChild(4);
    child.play(0, 0, 0);
    child.passUnit();
    assert.equal(child.passUnit().adjustment, null);
    const meanwhile = child.plan(child.day).map(({ kind, unitId }) => `${kind} ${unitId}`);
    assert.deepEqual(meanwhile, ['extra g3-u3', 'extra g3-u3']);
    child.sleep();
    assert.equal(child.next().unitId, 'g4-u1');
    assert.equal(child.adjustments.at(-1).finishedGrade, true);
  });

  test('at grade 6 leads to its weakest unit, without end', () => {
    const child = testChild(6);
    [20, 16, 18].forEach((score) => child.passUnit(score));
    assert.equal(child.progress.lessonId, 'g6-u2-l1');
    assert.deepEqual([child.adjustments, child.progress.passedUnitIds.length], [[], 3]);
    child.passUnit(19);
    assert.equal(child.progress.lessonId, 'g6-u3-l1');
  });
});
