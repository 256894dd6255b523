import { addYears } from 'date-fns/addYears';
import { createTestDevice, settle } from '../../../test/app/testDevice';
import { createFakeApi, FAULTS } from '../../../test/fakeApi/createFakeApi';
import { abstractCourse } from '../../../test/rules/abstractCourse';
import { isWaiting, mayPractice, nextInPlan } from './practiceState';

let fakeApi, family, mina, theo, device;

const travelTo = (time) => jest.setSystemTime(new Date(time));
const waiting = () => device.state().sessions.filter(isWaiting);
const storedIds = (child) => child.record.sessions.map(({ clientId }) => clientId);
const onUploads = (fault) => (answer, request) =>
  request.method === 'put' ? fault(answer, request) : answer();

async function reconnect(one = device) {
  fakeApi.fault = null;
  await one.sync.refresh();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-10-20T12:00Z') });
  fakeApi = createFakeApi({ course: abstractCourse });
  family = fakeApi.addFamily({ nickname: 'Mina' }, { nickname: 'Theo' });
  [mina, theo] = family.children;
  device = await createTestDevice(fakeApi);
  await device.launch(family);
});

afterEach(() => jest.clearAllTimers());

describe('with no network', () => {
  beforeEach(() => {
    fakeApi.fault = FAULTS.offline;
  });

  it('starts, and gives every child two sessions and their dots', async () => {
    await device.launch(family);
    for (const child of [mina, theo]) {
      const [first, second] = [await device.play(child), await device.play(child)];
      expect(second.planId).not.toBe(first.planId);
      expect(device.week(child).daily).toBe(2);
      expect(await device.sync.startSession(child.id)).toBeNull();
    }
  });

  it.each([
    [0, 1],
    [1, 0],
  ])('keeps two devices’ sessions when device %i is first', async (first, second) => {
    fakeApi.fault = null;
    const devices = [device, await createTestDevice(fakeApi)];
    await devices[1].launch(family);
    fakeApi.fault = FAULTS.offline;
    const played = [await devices[0].play(mina), await devices[1].play(mina, { correct: 6 })];

    await reconnect(devices[first]);
    await reconnect(devices[second]);
    expect(storedIds(mina)).toEqual([played[first].clientId, played[second].clientId]);
    expect(devices[second].week(mina).daily).toBe(2);
  });

  it('flags the one session of five that is refused, and sends the rest in order', async () => {
    const ids = [];
    for (let count = 0; count < 5; count += 1) {
      ids.push((await device.play(mina, { until: 3 })).clientId);
      await device.sync.abandonSession(ids[count]);
    }
    fakeApi.fault = (answer, { url }) => (url.endsWith(ids[1]) ? FAULTS.refuse() : answer());
    expect(await device.sync.sendQueued()).toBe(0);

    await device.launch(family);
    expect(storedIds(mina)).toEqual([ids[0], ...ids.slice(2)]);
    expect(device.state().sessions.filter(({ refusal }) => refusal)).toMatchObject([
      { clientId: ids[1], refusal: { code: 'validation' } },
    ]);
  });

  it('flags the session of a child who is gone, goes on, and purges it after 30 days', async () => {
    await device.play(theo);
    await device.play(mina);
    family.children.pop();
    await reconnect();
    await device.launch(family);
    expect(mina.attempts).toHaveLength(10);
    expect(device.state().sessions).toMatchObject([{ refusal: { code: 'childNotFound' } }]);

    travelTo('2026-11-22T12:00Z');
    await device.launch(family);
    expect(device.state().sessions).toEqual([]);
  });

  it('keeps a signed-out parent’s answers from the next parent, and sends them later', async () => {
    await device.play(mina);
    family.token = 'renewed';
    await reconnect();

    fakeApi.fault = jest.fn((answer) => answer());
    await device.launch(fakeApi.addFamily({ nickname: 'Ada' }));
    await jest.advanceTimersByTimeAsync(120_000);
    expect(device.state()).toMatchObject({ children: [{ nickname: 'Ada' }], sessions: [] });
    expect(fakeApi.fault.mock.calls.map(([, { method }]) => method)).toEqual(['get', 'get']);

    await device.launch(family);
    expect(mina.attempts).toHaveLength(10);
  });

  it('keeps each child’s answers apart through a restart', async () => {
    await device.play(theo, { until: 4 });
    await device.play(mina);
    travelTo('2026-10-21T12:00Z');
    fakeApi.fault = null;
    await device.launch(family);
    expect([theo.attempts.length, mina.attempts.length]).toEqual([4, 10]);
    expect(theo.record.sessions).toMatchObject([{ status: 'abandoned', day: '2026-10-20' }]);
  });

  it('counts New York’s Monday 00:30 and Sunday 23:30 as one week, over a clock change', async () => {
    device.clock.timeZone = () => 'America/New_York';
    for (const time of ['2026-10-26T00:30-04:00', '2026-11-01T23:30-05:00']) {
      travelTo(time);
      await device.play(mina);
    }
    await reconnect();
    const { start, sessions } = device.state().plans[mina.id].week;
    expect([start, sessions.length]).toEqual(['2026-10-26', 2]);
  });

  it('keeps Sunday evening in Los Angeles in its week when it is sent from Seoul', async () => {
    device.clock.timeZone = () => 'America/Los_Angeles';
    travelTo('2026-10-25T20:00-07:00');
    await device.play(mina);
    device.clock.timeZone = () => 'Asia/Seoul';
    travelTo('2026-10-27T21:00+09:00');
    await reconnect();
    expect(mina.record.sessions).toMatchObject([{ day: '2026-10-25' }]);
    expect(device.week(mina).daily).toBe(0);
  });

  it('ends a slot by the date, after its grace', async () => {
    const [child] = device.state().children;
    expect(mayPractice(child, new Date('2026-11-26T12:00Z'))).toBe(true);
    travelTo('2026-11-28T12:00Z');
    expect(await device.sync.startSession(mina.id)).toBeNull();
  });

  it('forgets a child, and then the family, leaving no row', async () => {
    await device.play(mina);
    await device.play(theo);
    await device.sync.forgetChild(mina.id);
    await device.launch(family);
    expect(device.state()).toMatchObject({
      children: [{ id: theo.id }],
      sessions: [{ childId: theo.id }],
    });

    await device.sync.forgetFamily();
    const everyRow =
      'SELECT 1 FROM families UNION SELECT 1 FROM plans UNION SELECT 1 FROM sessions';
    expect(await device.connection.getAllAsync(everyRow)).toEqual([]);
  });
});

it('resumes after being killed at answer 6, and again in the middle of sending', async () => {
  const begun = await device.play(mina, { until: 6 });
  await device.launch(family);
  fakeApi.fault = FAULTS.timeOut;
  await device.play(mina);

  fakeApi.fault = null;
  await device.launch(family);
  expect(storedIds(mina)).toEqual([begun.clientId]);
  expect(mina.attempts.map(({ problemId }) => problemId)).toEqual(
    begun.problems.map(({ id }) => id),
  );
});

it('counts a session once when its reply is lost and it is sent again', async () => {
  fakeApi.fault = onUploads(FAULTS.loseReply);
  await device.play(mina);
  expect(await Promise.all([device.sync.sendQueued(), device.sync.sendQueued()])).toEqual([1, 1]);
  await reconnect();

  expect([mina.record.sessions.length, mina.attempts.length]).toEqual([1, 10]);
  expect(device.week(mina).daily).toBe(1);
  expect(mina.record.adjustments).toEqual([]);
});

it('keeps the work of a device whose clock is a year ahead, and moves the grade next day too', async () => {
  device.clock.now = () => addYears(new Date(), 1);
  for (const day of ['2026-10-20', '2026-10-21']) {
    travelTo(`${day}T13:00Z`);
    await device.launch(family);
    for (let count = 0; count < 3; count += 1) await device.play(mina);
  }
  expect(mina.record.adjustments).toMatchObject([{ toGrade: 4 }, { toGrade: 5 }]);
  expect(device.week(mina)).toMatchObject({ daily: 3, extra: 3 });
});

it.each(['loginPage', 'badGateway', 'rateLimit', 'timeOut'])(
  'plays on, and retries by itself, after a %s',
  async (fault) => {
    fakeApi.fault = FAULTS[fault];
    await device.play(mina);
    await Promise.all([device.play(mina), jest.advanceTimersByTimeAsync(600_000)]);
    expect(waiting()).toHaveLength(2);

    fakeApi.fault = null;
    await jest.advanceTimersByTimeAsync(75_000);
    expect([waiting().length, mina.attempts.length]).toEqual([0, 20]);
  },
);

describe('Start, while a new plan is on its way', () => {
  async function startWithPlanTaking(ms) {
    const cached = nextInPlan(device.state(), mina.id);
    travelTo('2026-10-21T12:00Z');
    fakeApi.fault = (answer) => new Promise((resolve) => setTimeout(resolve, ms)).then(answer);
    const [session] = await Promise.all([
      device.sync.startSession(mina.id),
      jest.advanceTimersByTimeAsync(2_000),
    ]);
    return { session, isCached: session.planned.planId === cached.planId };
  }

  it('waits for one that comes within 2 s', async () => {
    expect((await startWithPlanTaking(1_900)).isCached).toBe(false);
  });

  it('otherwise opens the cache, and the late plan does not replace that session', async () => {
    const { session, isCached } = await startWithPlanTaking(2_100);
    await jest.advanceTimersByTimeAsync(100);
    expect(isCached).toBe(true);
    expect(await device.sync.startSession(mina.id)).toEqual(session);
  });

  it.each([
    ['a unit’s last session', 'unitCheck', ({ endsUnit }) => endsUnit],
    ['a failed check', 'review', ({ kind }) => kind === 'unitCheck'],
  ])('still follows %s with a %s after a late plan', async (_, kind, isReached) => {
    while (!isReached(nextInPlan(device.state(), mina.id))) await device.play(mina, { correct: 8 });
    await startWithPlanTaking(2_100);
    await jest.advanceTimersByTimeAsync(100);
    fakeApi.fault = FAULTS.offline;
    await device.play(mina, { correct: 8 });
    expect(nextInPlan(device.state(), mina.id).kind).toBe(kind);
  });
});

it('lets a session that is on screen run past midnight', async () => {
  const { clientId } = await device.play(mina, { until: 5 });
  device.sync.keepOpen(clientId);
  travelTo('2026-10-21T12:00Z');
  await device.sync.refresh();
  await device.play(mina);
  expect(mina.record.sessions).toMatchObject([{ clientId, status: 'completed' }]);
});

it('sends a session that a full disk would not take', async () => {
  device.connection.runAsync = () => Promise.reject(new Error('database or disk is full'));
  await device.play(mina);
  await settle();
  expect([device.state().cannotSave, mina.attempts.length]).toEqual([true, 10]);
});
