import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { holdSessionTimes } from './sessionTimes.js';

const bounds = {
  issuedAt: new Date('2027-01-04T08:00Z'),
  arrivedAt: new Date('2027-01-06T08:00Z'),
};

test('times from a right clock are kept', () => {
  const upload = { startedAt: '2027-01-05T10:00Z', endedAt: '2027-01-05T10:06Z', attempts: [] };
  const { startedAt, endedAt } = holdSessionTimes(upload, bounds);
  assert.deepEqual([startedAt, endedAt], [new Date(upload.startedAt), new Date(upload.endedAt)]);
});

test('times from any clock come out in order, between the issue and the arrival', () => {
  const time = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2027-01-09'),
    noInvalidDate: true,
  });
  const isHeld = (startedAt, answeredAt, endedAt) => {
    const held = holdSessionTimes({ startedAt, endedAt, attempts: [{ answeredAt }] }, bounds);
    const times = [
      bounds.issuedAt,
      held.startedAt,
      held.attempts[0].answeredAt,
      held.endedAt,
      bounds.arrivedAt,
    ];
    assert.deepEqual(
      times,
      [...times].sort((a, b) => a - b),
    );
  };
  fc.assert(fc.property(time, time, time, isHeld), { seed: 1 });
});
