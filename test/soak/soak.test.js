import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soak } from './soak.js';

const SHORT_SIZE = { families: 6, answers: 1_800, days: 3 };

test(
  'through every kind of fault no answer is lost or doubled, and each child equals their replay',
  { timeout: 180_000 },
  async ({ signal }) => {
    const report = await soak({ ...SHORT_SIZE, seed: 'short', signal });
    const errors = Object.entries(report.errors).filter(([, count]) => count);
    assert.deepEqual(errors, [], JSON.stringify(report, null, 2));
    assert.ok(report.work['Answers stored'] >= SHORT_SIZE.answers);
  },
);
