import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextPlannedSession } from './cachedPlan.js';

const endOfUnit = [
  { planId: 'last', kind: 'daily', opensAfter: null },
  { planId: 'check', kind: 'unitCheck', opensAfter: 'last' },
  { planId: 'review', kind: 'review', opensAfter: 'last' },
];
const oneLesson = [
  { planId: 'first', kind: 'daily', opensAfter: null },
  { planId: 'second', kind: 'daily', opensAfter: null },
];
const done = (planId, correct = 8, total = 10) => ({ planId, status: 'completed', correct, total });
const left = (planId) => ({ planId, status: 'abandoned', correct: 1, total: 2 });

for (const [title, sessions, played, expected] of [
  ['the first session at first', endOfUnit, [done('older')], 'last daily'],
  ['the check after the last session', endOfUnit, [done('last')], 'check unitCheck'],
  ['the last session again when it was left', endOfUnit, [left('last')], 'last daily'],
  [
    'a review after a failed check',
    endOfUnit,
    [done('last'), done('check', 15, 20)],
    'review review',
  ],
  ['plain practice after a pass', endOfUnit, [done('last'), done('check', 16, 20)], 'review daily'],
  [
    'plain practice after a check that was left',
    endOfUnit,
    [done('last'), left('check')],
    'review daily',
  ],
  ['new problems before ones that were left', oneLesson, [left('first')], 'second daily'],
  [
    'a session that was left before nothing',
    oneLesson,
    [left('first'), done('second')],
    'first daily',
  ],
  ['nothing once both are done', oneLesson, [done('first'), done('second')], null],
]) {
  test(`offline, Start opens ${title}`, () => {
    const next = nextPlannedSession(sessions, played);
    assert.equal(next && `${next.planId} ${next.kind}`, expected);
  });
}
