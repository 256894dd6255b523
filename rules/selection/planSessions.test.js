import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { abstractCourse as course } from '../../test/rules/abstractCourse.js';
import { testChild } from '../../test/rules/testChild.js';
import { startProgress } from '../progress/place.js';
import { planNextSession } from './planSessions.js';
import { presentSessions } from './presentPlan.js';

const problemsOf = ({ problemIds }) => problemIds.map((id) => course.problemById.get(id));
const difficulties = (session) => problemsOf(session).map(({ difficulty }) => difficulty);
const hardness = (session) => difficulties(session).reduce((sum, one) => sum + one);
const count = (items, isCounted) => items.filter(isCounted).length;

function planAfter(...scores) {
  const child = testChild(3);
  child.play(...scores);
  child.sleep(7);
  return child.plan(child.day);
}

describe('the difficulty ladder', () => {
  test('runs a session from easy to hard', () => {
    const levels = difficulties(planAfter()[0]);
    assert.deepEqual(levels, [...levels].sort());
    assert.ok(levels[0] < levels[9]);
  });

  test('is harder after one high score and hardest after two, from any rung', () => {
    assert.ok(hardness(planAfter(9)[0]) > hardness(planAfter()[0]));
    assert.ok(hardness(planAfter(2, 9)[0]) > hardness(planAfter(2)[0]));
    assert.equal(hardness(planAfter(2, 9, 9)[0]), 30);
  });

  test('holds at 80%, and eases as scores stay under it', () => {
    const [usual, steady, shaky, shakier] = [[], [8, 8], [7], [7, 6]].map((scores) =>
      hardness(planAfter(...scores)[0]),
    );
    assert.ok(usual === steady && steady > shaky && shaky >= shakier);
  });

  test('is easiest after one low score', () => {
    assert.equal(hardness(planAfter(9, 9, 5)[0]), 10);
  });
});

describe('a lesson’s session', () => {
  const progress = startProgress(course, 3);
  const idsOf = (lessonId) => course.lessonById.get(lessonId).problems.map(({ id }) => id);
  const pick = (history) =>
    planNextSession({ course, progress, history, dailyThisWeek: 0, random: () => 0.5 });

  test('takes unseen problems, then those last wrong, then the unit’s longest unseen', () => {
    const ids = idsOf(progress.lessonId);
    const { problemIds } = pick(ids.slice(3).map((id, index) => [id, index >= 4]));
    assert.deepEqual(
      ids.filter((id) => problemIds.includes(id)),
      ids.slice(0, 7),
    );
    assert.equal(
      count(problemIds, (id) => /^g3-u1-l[2-5]/.test(id)),
      3,
    );
  });

  test('brings a missed kind back with new numbers, among other kinds', () => {
    const missed = course.problemById.get('g3-u1-l1-p3');
    const problems = problemsOf(pick([[missed.id, false]]));
    const alike = count(problems, ({ kind }) => kind === missed.kind);
    assert.ok(alike >= 4 && alike <= 6, `${alike} of that kind`);
    assert.ok(!problems.includes(missed));
  });
});

describe('a check', () => {
  test('is spread evenly over the lessons, with one mix of unseen problems for every child', () => {
    for (const score of [3, 8]) {
      const child = testChild(1);
      while (child.progress.stage !== 'check') child.play(score);
      const check = child.next();
      const perLesson = course.unitById
        .get('g1-u1')
        .lessons.map(({ id }) => count(problemsOf(check), ({ lessonId }) => lessonId === id));
      assert.deepEqual(perLesson, [4, 4, 4, 4, 4]);
      assert.equal(difficulties(check).join(''), '11111111222222223333');
    }
  });

  test('is followed by a review of its misses and their kinds, then by new problems', () => {
    const child = testChild(3);
    child.reachCheck();
    const check = child.next();
    child.send(check, 15);
    const missed = problemsOf(check).slice(15);
    const review = problemsOf(child.next());
    assert.ok(missed.every((problem) => review.includes(problem)));
    assert.ok(review.every(({ kind }) => missed.some((problem) => problem.kind === kind)));
    child.play(8, 8);
    assert.equal(
      count(child.next().problemIds, (id) => check.problemIds.includes(id)),
      0,
    );
  });
});

describe('the plan', () => {
  for (const [scores, kinds, gates] of [
    [[], 'daily daily', [-1, 0]],
    [[8, 8, 8], 'daily daily unitCheck', [-1, 0, 1]],
    [[8, 8, 8, 8], 'daily unitCheck review', [-1, 0, 0]],
    [[8, 8, 8, 8, 8], 'unitCheck review', [-1, -1]],
    [[8, 8, 8, 8, 8, 15], 'review review', [-1, -1]],
    [[8, 8, 8, 8, 8, 15, 8], 'review unitCheck', [-1, 0]],
  ]) {
    test(`is "${kinds}" after ${scores.length} sessions, each behind its gate`, () => {
      const plan = planAfter(...scores);
      const gateOf = ({ opensAfter }) => plan.findIndex(({ planId }) => planId === opensAfter);
      assert.equal(plan.map(({ kind }) => kind).join(' '), kinds);
      assert.deepEqual(plan.map(gateOf), gates);
      const problemIds = plan.flatMap((session) => session.problemIds);
      assert.equal(new Set(problemIds).size, problemIds.length);
    });
  }

  test('makes its second session the hardest when a second high score is likely', () => {
    assert.equal(hardness(planAfter(10)[1]), 30);
  });

  test('shows how on a sibling with another answer, but never in a check', () => {
    const [practice, check] = presentSessions(course, planAfter(8, 8, 8, 8));
    for (const { kind, answer, example } of practice.problems) {
      assert.equal(example.kind, kind);
      assert.notEqual(example.answer, answer);
      assert.ok(!practice.problems.some(({ id }) => id === example.id));
    }
    assert.ok(check.problems.every(({ example }) => example === null));
  });
});
