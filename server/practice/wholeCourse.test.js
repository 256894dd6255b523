import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

test('a child who always scores 80% goes through every lesson of the course in order', async (t) => {
  const server = await startTestServer({ now: '2027-01-04T15:00Z' });
  t.after(() => server.stop());
  const device = await deviceOfNewChild(server, { schoolGrade: 1 });
  const { units } = (await device.family.api.get('/units')).body;
  assert.equal(units.length, 48);

  for (const unit of units) {
    for (const lesson of unit.lessons) {
      const planned = await device.next();
      assert.equal(planned.lessonId, lesson.id);
      assert.equal((await device.send(planned, { correct: 8 })).session.correct, 8);
    }
    assert.deepEqual((await device.play(16)).unitResult, { score: 0.8, passed: true });
    server.clock.advance({ days: 1 });
  }

  const { adjustments } = await device.read('dashboard');
  assert.deepEqual(
    adjustments.map(({ toGrade, finishedGrade }) => finishedGrade && toGrade),
    [6, 5, 4, 3, 2],
  );
  const statuses = (await device.read('course')).units.map(({ status }) => status).sort();
  assert.deepEqual(statuses, ['current', ...Array(47).fill('passed')]);
});
