import assert from 'node:assert/strict';
import { test } from 'node:test';
import { slotStatus } from './slots.js';

for (const [now, skipsGrace, status] of [
  ['2027-02-03T11:59:59.999Z', false, 'active'],
  ['2027-02-03T12:00:00.000Z', false, 'grace'],
  ['2027-02-10T11:59:59.999Z', false, 'grace'],
  ['2027-02-10T12:00:00.000Z', false, 'expired'],
  ['2027-02-03T11:59:59.999Z', true, 'active'],
  ['2027-02-03T12:00:00.000Z', true, 'expired'],
]) {
  test(`a slot to noon on Feb 3 ${skipsGrace ? 'without' : 'with'} grace is ${status} at ${now}`, () => {
    assert.equal(
      slotStatus({ expiresAt: '2027-02-03T12:00:00Z', skipsGrace }, new Date(now)),
      status,
    );
  });
}
