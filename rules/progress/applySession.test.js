import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { abstractCourse } from '../../test/rules/abstractCourse.js';
import { testChild } from '../../test/rules/testChild.js';
import { nextPlannedSession } from '../cachedPlan.js';
import { shiftDay } from '../pacing.js';

const mostly = (usual, other) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 5 }, { arbitrary: other, weight: 1 });

// Runs of like scores, because independent scores would rarely move a grade.
const run = fc.record({
  length: fc.integer({ min: 1, max: 6 }),
  share: fc.constantFrom(0, 0.3, 0.5, 0.7, 0.8, 0.8, 0.9, 1),
  daysBetween: fc.integer({ min: 0, max: 2 }),
  plansAgo: mostly(0, fc.integer({ min: 1, max: 30 })),
  daysLate: mostly(0, fc.integer({ min: 1, max: 9 })),
  answered: mostly(undefined, fc.integer({ min: 0, max: 9 })),
});

/** Checks `holds(child, stepJustPlayed)` after every session of many random histories. */
function inEveryHistory(holds) {
  const histories = [fc.integer({ min: 1, max: 6 }), fc.array(run, { maxLength: 25, size: 'max' })];
  const playThrough = (grade, runs) => {
    const child = testChild(grade);
    const issued = [];
    for (const step of runs.flatMap((one) => Array(one.length).fill(one))) {
      child.sleep(step.daysBetween);
      const plan = child.plan(child.day);
      issued.unshift(...plan);
      const planned = issued[Math.min(step.plansAgo, issued.length - 1)];
      const before = child.progress;
      const options = { answered: step.answered, day: shiftDay(child.day, -step.daysLate) };
      const outcome = child.send(
        planned,
        Math.round(step.share * planned.problemIds.length),
        options,
      );
      holds(child, { grade, plan, before, outcome });
    }
  };
  fc.assert(fc.property(...histories, playThrough), { seed: 10, numRuns: 80 });
}

test('the grade stays in 1–6, and is the grade of the current unit', () => {
  inEveryHistory(({ progress }) => {
    assert.ok(progress.grade >= 1 && progress.grade <= 6);
    assert.equal(abstractCourse.unitById.get(progress.unitId).grade, progress.grade);
    assert.equal(abstractCourse.lessonById.get(progress.lessonId).unitId, progress.unitId);
  });
});

test('each move is one step with one adjustment, on a day of its own', () => {
  inEveryHistory(({ adjustments, progress }, { grade }) => {
    const reached = adjustments.reduce((from, { fromGrade, toGrade, reason }) => {
      assert.equal(fromGrade, from);
      assert.equal(toGrade, from + (reason === 'highAccuracy' ? 1 : -1));
      return toGrade;
    }, grade);
    assert.equal(reached, progress.grade);
    assert.equal(new Set(adjustments.map(({ day }) => day)).size, adjustments.length);
  });
});

test('a child always has a playable next session, in their unit, with no problem twice', () => {
  inEveryHistory((_child, { plan, before }) => {
    assert.equal(nextPlannedSession(plan, []), plan[0]);
    assert.ok(plan.length >= 2);
    for (const { kind, problemIds } of plan) {
      assert.equal(new Set(problemIds).size, kind === 'unitCheck' ? 20 : 10);
      assert.ok(problemIds.every((id) => id.startsWith(before.unitId)));
    }
  });
});

test('nobody moves up past a check, or retakes one with reviews owed', () => {
  inEveryHistory((_child, { before, outcome: { adjustment, unitResult } }) => {
    if (before.stage === 'review') assert.notEqual(unitResult?.unitId, before.unitId);
    if (before.stage === 'review' || (before.stage === 'check' && !unitResult?.passed)) {
      assert.notEqual(adjustment?.reason, 'highAccuracy');
    }
  });
});

test('no week has more than three daily sessions', () => {
  inEveryHistory((child, { outcome }) => {
    const { sessions } = child.weekOf(outcome.session.day);
    assert.ok(sessions.filter(({ kind }) => kind === 'daily').length <= 3);
  });
});
