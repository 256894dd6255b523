import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { abstractUnits } from '../../test/rules/abstractCourse.js';
import { A_MONDAY, testChild } from '../../test/rules/testChild.js';
import { indexCourse } from '../course.js';

describe('the window of three sessions', () => {
  for (const [grade, scores, expected] of [
    [3, [10, 10, 10], 4],
    [3, [9, 9, 9], 4],
    [3, [10, 10], 3],
    [3, [10, 8, 10], 3],
    [3, [6, 9, 9, 9], 4],
    [3, [5, 5, 5], 2],
    [3, [5, 6, 5], 3],
    [3, [0, 10, 0], 3],
    [1, [3, 3, 3], 1],
    [6, [10, 10, 10], 6],
  ]) {
    test(`takes grade ${grade} to ${expected} after ${scores.join(', ')}`, () => {
      const child = testChild(grade);
      child.play(...scores);
      assert.equal(child.progress.grade, expected);
      assert.equal(child.adjustments.length, Math.abs(expected - grade));
    });
  }

  test('is kept with its adjustment, and then starts again', () => {
    const child = testChild(3);
    const { adjustment } = child.play(9, 10, 9);
    assert.deepEqual(adjustment, {
      fromGrade: 3,
      toGrade: 4,
      reason: 'highAccuracy',
      finishedGrade: false,
      day: A_MONDAY,
      sessionIds: child.sessions.map(({ id }) => id),
      unitId: 'g4-u1',
    });
    assert.deepEqual(child.progress.window, []);
  });

  test('leaves out abandoned sessions and a second completion of one plan', () => {
    const child = testChild(3);
    const planned = child.next();
    child.send(planned, 9, { answered: 9 });
    [10, 10, 10].forEach((score) => child.send(planned, score));
    assert.equal(child.progress.window.length, 1);
  });

  test('leaves out a session that was cached before a move', () => {
    const child = testChild(3);
    child.play(10, 10);
    const [third, cached] = child.plan(child.day);
    child.send(third, 10);
    const { sessionsPlayed, ...before } = child.progress;
    child.send(cached, 10);
    assert.deepEqual(child.progress, { ...before, sessionsPlayed: sessionsPlayed + 1 });
  });

  test('leaves out sessions played before the child left this grade and came back', () => {
    const child = testChild(3);
    child.passUnit();
    const inADrawer = child.plan(child.day);
    child.sleep();
    child.play(10, 10, 10);
    child.sleep();
    const { sessionsPlayed, ...before } = child.play(0, 0, 0).progress;
    inADrawer.forEach((planned) => child.send(planned, 2, { day: A_MONDAY }));
    assert.deepEqual(child.progress, { ...before, sessionsPlayed: sessionsPlayed + 2 });
  });

  test('leaves out a session in which most problems could not be drawn', () => {
    const child = testChild(3);
    const planned = child.next();
    const attempts = [{ problemId: planned.problemIds[0], isCorrect: true }];
    child.store(planned, { day: child.day, attempts });
    assert.deepEqual(child.progress.window, []);
  });
});

describe('one move a day', () => {
  test('blocks a second move, which the next day’s first session then makes', () => {
    const child = testChild(4);
    child.play(0, 0, 0, 0, 0, 0);
    assert.deepEqual([child.progress.grade, child.progress.window.length], [3, 3]);
    child.sleep();
    assert.equal(child.play(0).progress.grade, 2);
  });

  test('goes by the day played, not the day synced', () => {
    const child = testChild(4);
    child.play(0, 0, 0, 0, 0);
    child.sleep();
    assert.equal(child.send(child.next(), 0, { day: A_MONDAY }).adjustment, null);
  });
});

describe('a check that is due', () => {
  test('holds a move up until the first session after the pass', () => {
    const child = testChild(3);
    child.play(8, 8, 10, 10, 10);
    assert.deepEqual([child.progress.grade, child.progress.stage], [3, 'check']);
    assert.equal(child.play(15, 10, 10).progress.grade, 3);
    assert.equal(child.play(20).progress.unitId, 'g3-u2');
    assert.equal(child.play(10).progress.grade, 4);
  });

  test('is cancelled by a move down, with its reviews', () => {
    const child = testChild(3);
    child.play(8, 8, 8, 8, 5, 4, 5, 5);
    const { unitId, stage, reviewsOwed } = child.progress;
    assert.deepEqual([unitId, stage, reviewsOwed], ['g2-u2', 'lessons', 0]);
  });
});

describe('where a move lands', () => {
  test('down reopens the unit that this one builds on, even a passed one', () => {
    const child = testChild(3);
    child.passUnit();
    child.passUnit();
    child.play(10, 10, 10);
    child.sleep();
    child.play(2, 2, 2);
    assert.equal(child.progress.lessonId, 'g3-u2-l1');
    assert.deepEqual(child.progress.passedUnitIds, ['g3-u1']);
  });

  test('up returns to the lesson where the child left that grade', () => {
    const child = testChild(4);
    child.passUnit();
    child.play(8, 5, 5, 5);
    const { lessonId } = child.progress.placeLeftByGrade[4];
    assert.match(lessonId, /^g4-u2-l[2-5]$/);
    child.sleep();
    assert.equal(child.play(10, 10, 10).progress.lessonId, lessonId);
  });

  test('down from a unit that names none finds the same chapter', () => {
    const course = indexCourse(abstractUnits().map((unit) => ({ ...unit, buildsOn: null })));
    assert.equal(testChild(4, { course }).play(0, 0, 0).progress.unitId, 'g3-u1');
  });
});
