import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer();
beforeEach(() => server.clock.set('2027-01-04T15:00Z'));
after(() => server.stop());

test('a new child gets two sessions of ten, from the first unit of their school grade', async () => {
  const device = await deviceOfNewChild(server, { schoolGrade: 3 });
  const { units } = (await device.family.api.get('/units')).body;
  const first = units.find(({ grade, order }) => grade === 3 && order === 1);
  const plan = await device.plan();
  assert.deepEqual(
    plan.map(({ kind, grade, unitId, problems }) => [kind, grade, unitId, problems.length]),
    Array(2).fill(['daily', 3, first.id, 10]),
  );
});

test('the plan is the same all day in the device’s zone, and new after its midnight', async () => {
  const device = await deviceOfNewChild(server, { timeZone: 'America/Los_Angeles' });
  const [morning, atOnce] = await Promise.all([device.plan(), device.plan()]);
  assert.deepEqual(atOnce, morning);
  server.clock.set('2027-01-05T07:59Z');
  assert.deepEqual(await device.plan(), morning);
  server.clock.set('2027-01-05T08:00Z');
  assert.notEqual((await device.next()).planId, morning[0].planId);
});

test('a synced session brings a new plan without the problems that it answered', async () => {
  const device = await deviceOfNewChild(server);
  const first = await device.next();
  await device.send(first, { answered: 4 });
  const answered = first.problems.slice(0, 4).map(({ id }) => id);
  const planned = (await device.plan()).flatMap(({ problems }) => problems);
  assert.deepEqual(
    planned.filter(({ id }) => answered.includes(id)),
    [],
  );
});

test('an expired slot gets no plan, but what was planned before still arrives', async () => {
  const device = await deviceOfNewChild(server);
  const planned = await device.next();
  const where = { id: device.child.slotId };
  await server.database.models.Slot.update({ expiresAt: server.clock.now() }, { where });

  server.clock.advance({ days: 6 });
  assert.equal((await device.plan()).length, 2);
  server.clock.advance({ days: 1 });
  const refusal = await device.family.api.get(`/children/${device.child.id}/plan?timeZone=UTC`);
  assert.deepEqual([refusal.status, refusal.body.error.code], [403, 'slotExpired']);
  assert.equal((await device.send(planned)).session.correct, 10);
});

test('a retired problem leaves the plan, and is still marked as the child saw it', async () => {
  const device = await deviceOfNewChild(server, { schoolGrade: 5 });
  const cached = await device.next();
  const { id } = cached.problems[0];
  await server.database.models.Problem.update({ retiredAt: server.clock.now() }, { where: { id } });
  await server.database.query('UPDATE course_state SET revision = revision + 1');

  assert.ok(!(await device.next()).problems.some((problem) => problem.id === id));
  const { session } = await device.send(cached);
  assert.equal(session.correct, 10);
  const { answers } = await device.read(`log/${session.id}`);
  assert.equal(answers[0].problem.prompt, cached.problems[0].prompt);
});
