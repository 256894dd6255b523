import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer({ now: '2027-01-04T15:00Z' });
after(() => server.stop());

const idsOf = (items) => items.map(({ id }) => id);

test('a grade move comes with its sessions and landing, and is marked on the chart', async () => {
  const device = await deviceOfNewChild(server);
  const { currentUnitId } = await device.play(7, 9, 10, 9);
  await device.play(6);
  const { adjustments, chart, window } = await device.read('dashboard');
  assert.deepEqual(
    adjustments[0].sessions.map(({ correct }) => correct),
    [9, 10, 9],
  );
  assert.equal(adjustments[0].unit.id, currentUnitId);
  assert.deepEqual(
    chart.map(({ move }) => move?.toGrade ?? 0),
    [0, 0, 0, 4, 0],
  );
  assert.deepEqual(
    window.map(({ correct }) => correct),
    [6],
  );
  assert.deepEqual(await device.read('adjustments'), { items: adjustments, next: null });
  assert.deepEqual((await device.read('adjustments', { before: adjustments[0].id })).items, []);
});

test('the log pages through every session once, newest first', async () => {
  const device = await deviceOfNewChild(server);
  const played = [];
  for (let count = 0; count < 23; count += 1) played.unshift((await device.play(7)).session);
  const first = await device.read('log');
  const second = await device.read('log', { before: first.next });
  assert.deepEqual(idsOf([...first.items, ...second.items]), idsOf(played));
  assert.equal(second.next, null);
});

test('a lesson opens onto its own sessions and the checks that drew on it', async () => {
  const device = await deviceOfNewChild(server);
  const { lessonId } = await device.next();
  await device.reachCheck();
  await device.play(16);
  const { items } = await device.read('log', { lessonId });
  assert.deepEqual(
    items.map(({ kind, passed }) => [kind, passed]),
    [
      ['unitCheck', true],
      ['daily', null],
    ],
  );
});

test('the course shows units as passed, begun, current or not practiced', async () => {
  const device = await deviceOfNewChild(server);
  await device.reachCheck();
  const { session } = await device.play(17);
  await device.play(10, 10, 10);
  const touched = (await device.read('course')).units.filter(
    ({ status }) => status !== 'notPracticed',
  );
  assert.deepEqual(
    touched.map(({ grade, order, status }) => `${grade}.${order} ${status}`),
    ['3.1 passed', '3.2 begun', '4.1 current'],
  );
  assert.deepEqual(touched[0].pass, {
    sessionId: session.id,
    correct: 17,
    total: 20,
    day: session.day,
  });
});

test('another child’s session is not found', async () => {
  const [device, other] = [await deviceOfNewChild(server), await deviceOfNewChild(server)];
  const { session } = await other.play(5);
  await device.family.api.get(`/children/${device.child.id}/log/${session.id}`).expect(404);
});

test('a mistake needs three matches, and fades after five right answers that invite it', async () => {
  const device = await deviceOfNewChild(server);
  const course = await server.context.catalog.current();
  const likelyAnswer = ({ mistakes }) =>
    mistakes.find(({ mistake }) => mistake === 'dropsCarry')?.given;
  const inviting = [...course.problemById.values()].filter(
    ({ mistakes }) => mistakes[0]?.mistake === 'dropsCarry',
  );

  async function mistakesAfter(count, answer) {
    const { planId } = await device.next();
    const problems = inviting.splice(0, 10);
    await server.database.models.PlannedSession.update(
      { problemIds: idsOf(problems) },
      { where: { id: planId } },
    );
    await device.send({ planId, problems }, { answered: count, answer });
    return (await device.read('dashboard')).mistakes;
  }
  const slip = (problem) => ({ given: likelyAnswer(problem) });

  assert.deepEqual(await mistakesAfter(2, slip), []);
  const [{ key, count, tryAtHome, answers }] = await mistakesAfter(1, slip);
  assert.deepEqual([key, count, answers.length], ['dropsCarry', 3, 1]);
  assert.equal(answers[0].given, likelyAnswer(course.problemById.get(answers[0].problem.id)));
  assert.match(tryAtHome, /\w+/);
  assert.equal((await device.read('mistakes')).mistakes[0].answers.length, 3);
  assert.equal((await mistakesAfter(4)).length, 1);
  assert.deepEqual(await mistakesAfter(1), []);
});

describe('the parent is told of', () => {
  const sendNext = async (device, options) => device.send(await device.next(), options);

  // Each row leads up to the edge of its signal, and then takes the last step.
  for (const [type, schoolGrade, leadUp, lastStep] of [
    ['strugglingAtLowestGrade', 1, (device) => device.play(3, 3), { correct: 3 }],
    ['beyondHighestGrade', 6, (device) => device.play(10, 10), {}],
    [
      'failedChecks',
      3,
      (device) => device.reachCheck().then(() => device.play(15, 7, 7)),
      { correct: 15 },
    ],
    [
      'oftenAbandons',
      3,
      (device) => sendNext(device, { answered: 2 }).then(() => sendNext(device, { answered: 1 })),
      { answered: 3 },
    ],
    [
      'guessing',
      3,
      (device) => sendNext(device, { correct: 5, answer: () => ({ ms: 900 }) }),
      { correct: 9, answer: () => ({ ms: 1999 }) },
    ],
  ]) {
    test(type, async () => {
      const device = await deviceOfNewChild(server, { schoolGrade });
      const signals = async () =>
        (await device.read('dashboard')).signals.map((signal) => signal.type);
      await leadUp(device);
      assert.deepEqual(await signals(), []);
      await sendNext(device, lastStep);
      assert.deepEqual(await signals(), [type]);
    });
  }
});
