import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testChild } from '../test/rules/testChild.js';
import { mondayOf, shiftDay, tallyWeek } from './pacing.js';

test('a week runs from Monday to Sunday in every zone, across clock changes', () => {
  // São Paulo's 2017 change skipped midnight itself.
  for (const zone of ['America/New_York', 'America/Sao_Paulo', 'Pacific/Auckland', 'UTC']) {
    process.env.TZ = zone;
    for (const monday of ['2026-10-26', '2017-10-09', '2026-12-28']) {
      for (let days = 0; days < 7; days += 1)
        assert.equal(mondayOf(shiftDay(monday, days)), monday);
      assert.equal(mondayOf(shiftDay(monday, 7)), shiftDay(monday, 7));
    }
  }
});

test('the fourth session of a week is extra, and Monday starts again', () => {
  const child = testChild(3);
  const kinds = [7, 7, 7, 7].map((score) => child.play(score).kind);
  child.sleep(7);
  assert.deepEqual([...kinds, child.play(7).kind], ['daily', 'daily', 'daily', 'extra', 'daily']);
});

test('an abandoned session fills no dot', () => {
  const child = testChild(3);
  child.send(child.next(), 4, { answered: 4 });
  assert.equal(tallyWeek(child.weekOf(child.day), [], child.day).daily, 0);
});

const unsent = (clientId, kind, day, status = 'completed') => ({ clientId, kind, day, status });
const week = { start: '2027-01-04', sessions: [{ clientId: 'a', kind: 'daily' }] };

test('the device adds unsent sessions to the week, each once', () => {
  const waiting = [
    unsent('a', 'daily', '2027-01-04'),
    unsent('lastWeek', 'daily', '2027-01-03'),
    unsent('left', 'daily', '2027-01-05', 'abandoned'),
    unsent('b', 'review', '2027-01-05'),
    ...['c', 'd', 'e'].map((clientId) => unsent(clientId, 'daily', '2027-01-06')),
  ];
  assert.deepEqual(tallyWeek(week, waiting, '2027-01-10'), {
    daily: 3,
    extra: 1,
    review: 1,
    unitCheck: 0,
  });
});

test('a session cached as extra fills a dot once a new week has begun offline', () => {
  assert.equal(tallyWeek(week, [unsent('b', 'extra', '2027-01-11')], '2027-01-11').daily, 1);
});
