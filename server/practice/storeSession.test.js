import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer({ settings: { poolSize: 5 } });
const { Attempt, Session } = server.database.models;
const countSessions = ({ child }) => Session.count({ where: { childId: child.id } });

beforeEach(() => server.clock.set('2027-01-04T15:00Z'));
after(() => server.stop());

describe('counted once', () => {
  test('a 10/10 session sent twice more, at once, is 1 session, 10 attempts, 1 dot and no move', async () => {
    const device = await deviceOfNewChild(server);
    const body = device.upload(await device.next());
    const send = async () => (await device.put(body, 'same').expect(200)).body;
    const first = await send();

    assert.deepEqual(await Promise.all([send(), send()]), [first, first]);
    assert.equal(await countSessions(device), 1);
    assert.equal(await Attempt.count({ where: { sessionId: first.session.id } }), 10);
    assert.deepEqual([first.week.sessions.length, first.recommendedGrade], [1, 3]);
  });

  test('the first body wins, and a repeat gets its check result and grade move again', async () => {
    const device = await deviceOfNewChild(server);
    await device.play(10, 10);
    for (const [field, expected] of [
      ['adjustment', { fromGrade: 3, toGrade: 4, reason: 'highAccuracy' }],
      ['unitResult', { score: 1, passed: true }],
    ]) {
      const planned = await device.next();
      for (const correct of [20, 0]) {
        const { body } = await device.put(device.upload(planned, { correct }), field).expect(200);
        assert.deepEqual(body[field], expected);
      }
      await device.reachCheck();
    }
  });

  test('five devices that finish one plan at once make three dots and no move', async () => {
    const device = await deviceOfNewChild(server);
    const planned = await device.next();
    const replies = await Promise.all(Array.from({ length: 5 }, () => device.send(planned)));
    const kinds = replies.map(({ session }) => session.kind).sort();
    assert.deepEqual(kinds, ['daily', 'daily', 'daily', 'extra', 'extra']);
    const { recommendedGrade, accuracy, window } = await device.read('dashboard');
    assert.deepEqual([recommendedGrade, accuracy.last7Days.total, window.length], [3, 50, 1]);
  });

  test('two devices’ offline sessions are both kept, whichever arrives first', async () => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      const device = await deviceOfNewChild(server);
      const plan = await device.plan();
      for (const index of order) await device.send(plan[index], { correct: 7 + index });
      const { correct, total } = (await device.read('dashboard')).accuracy.last7Days;
      assert.deepEqual([correct, total], [15, 20]);
    }
  });
});

describe('nothing is taken on trust', () => {
  test('a forged score, verdict or kind is ignored', async () => {
    const device = await deviceOfNewChild(server);
    const body = device.upload(await device.next(), {
      correct: 2,
      answer: () => ({ isCorrect: true }),
    });
    const { session } = (await device.put({ ...body, correct: 10, kind: 'unitCheck' })).body;
    assert.deepEqual([session.correct, session.kind], [2, 'daily']);
  });

  test('a stray problem, a missing answer or another child’s plan is refused whole', async () => {
    const [device, other] = [await deviceOfNewChild(server), await deviceOfNewChild(server)];
    const [first, second] = await device.plan();
    for (const [field, body] of [
      ['attempts[0].problemId', { ...device.upload(second), planId: first.planId }],
      ['attempts', { ...device.upload(first, { answered: 3 }), status: 'completed' }],
      ['planId', other.upload(await other.next())],
    ]) {
      const { error } = (await device.put(body).expect(400)).body;
      assert.deepEqual([error.code, Object.keys(error.fields)], ['validation', [field]]);
    }
    assert.equal(await countSessions(device), 0);
  });

  test('a locked check keeps its answers and gets nowhere', async () => {
    const device = await deviceOfNewChild(server);
    await device.reachCheck();
    await device.play(15, 8);
    const [review, check] = await device.plan();
    const { session, unitResult, currentUnitId } = await device.send(check);
    assert.deepEqual([session.correct, unitResult, currentUnitId], [20, null, review.unitId]);
    assert.equal((await device.next()).kind, 'review');
  });

  test('only a problem with a figure can be skipped, and it is in no score', async () => {
    const device = await deviceOfNewChild(server, { schoolGrade: 1 });
    const planned = await device.next();
    const plain = planned.problems.filter(({ figure, choiceFigures }) => !figure && !choiceFigures);
    assert.ok(plain.length < 10);
    const { session } = await device.send(planned, {
      answer: () => ({ given: '', skipped: true }),
    });
    assert.deepEqual([session.correct, session.total], [0, plain.length]);
  });
});

describe('days and clocks', () => {
  test('Monday 00:30 and Sunday 23:30 in New York are one week, across the clock change', async () => {
    server.clock.set('2026-10-26T00:30-04:00');
    const device = await deviceOfNewChild(server, { timeZone: 'America/New_York' });
    await device.play(7);
    server.clock.set('2026-11-01T23:30-05:00');
    const { week } = await device.play(7);
    assert.deepEqual([week.start, week.sessions.length], ['2026-10-26', 2]);
  });

  test('Sunday evening in Los Angeles stays in its week when synced from Seoul', async () => {
    server.clock.set('2027-01-10T18:00-08:00');
    const device = await deviceOfNewChild(server, { timeZone: 'America/Los_Angeles' });
    const planned = await device.next();
    server.clock.set('2027-01-12T09:00+09:00');
    const { session, week } = await device.send(planned, { endedAt: '2027-01-10T19:00-08:00' });
    assert.deepEqual([session.day, week.start], ['2027-01-10', '2027-01-04']);
    const inSeoul = await device.read('plan', { timeZone: 'Asia/Seoul' });
    assert.deepEqual(inSeoul.week, { start: '2027-01-11', sessions: [] });
  });

  test('a clock a year ahead loses no work, and does not block tomorrow’s move', async () => {
    const device = await deviceOfNewChild(server);
    for (const [day, grade] of [
      ['2027-01-04', 4],
      ['2027-01-05', 5],
    ]) {
      await device.play(10, 10);
      const reply = await device.send(await device.next(), { endedAt: '2028-01-04T15:00Z' });
      assert.deepEqual([reply.session.day, reply.recommendedGrade], [day, grade]);
      server.clock.advance({ days: 1 });
    }
  });

  test('a clock in 1970 counts from the day of the plan', async () => {
    const device = await deviceOfNewChild(server);
    const { session } = await device.send(await device.next(), { endedAt: 0 });
    assert.equal(session.day, '2027-01-04');
  });
});
