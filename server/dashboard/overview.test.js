import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import seedrandom from 'seedrandom';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

// The recount shares no code with the server: its days come from Intl, its scores from raw attempts.
const dayNumber = (time, timeZone) =>
  Date.parse(time.toLocaleDateString('en-CA', { timeZone })) / DAY;
const weekNumber = (day) => Math.floor((day + 3) / 7);
const scoreOf = (rows) => ({
  correct: rows.filter((row) => row.is_correct).length,
  total: rows.length,
});
const onlyScore = ({ correct, total }) => ({ correct, total });
const distinct = (rows, column) => [...new Set(rows.map((row) => row[column]))];

const rawAttempts = ({ child }) =>
  server.database.query(
    `SELECT attempts.*, ended_at, status, sessions.kind, problems.lesson_id, chapter
     FROM attempts JOIN sessions ON sessions.id = session_id JOIN problems ON problems.id = problem_id
     JOIN lessons ON lessons.id = problems.lesson_id JOIN units ON units.id = lessons.unit_id
     WHERE child_id = $id ORDER BY serial, attempts.position`,
    child,
  );

async function assertMatchesRecount(device, timeZone) {
  const today = dayNumber(server.clock.now(), timeZone);
  const all = (await rawAttempts(device)).map((row) => ({
    ...row,
    day: dayNumber(row.ended_at, timeZone),
  }));
  const completed = all.filter(({ status }) => status === 'completed');
  const scoreWhere = (column, value) => scoreOf(completed.filter((row) => row[column] === value));
  const between = (nearest, farthest) =>
    completed.filter(({ day }) => today - day >= nearest && today - day <= farthest);
  const { accuracy, week, chapters, chart } = await device.read('dashboard');

  assert.deepEqual(onlyScore(accuracy.last7Days), scoreOf(between(0, 6)));
  assert.deepEqual(onlyScore(accuracy.previous7Days), scoreOf(between(7, 13)));
  assert.deepEqual(onlyScore(accuracy.last30Days), scoreOf(between(0, 29)));
  assert.deepEqual(onlyScore(accuracy.previous30Days), scoreOf(between(30, 59)));

  const thisWeek = all.filter(({ day }) => weekNumber(day) === weekNumber(today));
  assert.equal(
    week.seconds,
    thisWeek.reduce((sum, { ms }) => sum + ms / 1000, 0),
  );
  for (const kind of ['daily', 'extra', 'review', 'unitCheck']) {
    const ofKind = thisWeek.filter((row) => row.kind === kind && row.status === 'completed');
    assert.equal(week[kind], distinct(ofKind, 'session_id').length);
  }

  assert.deepEqual(
    chart.map(({ id }) => id),
    distinct(between(0, 29), 'session_id'),
  );
  chart.forEach((point) => assert.deepEqual(onlyScore(point), scoreWhere('session_id', point.id)));

  assert.deepEqual(distinct(chapters, 'chapter').sort(), distinct(completed, 'chapter').sort());
  const shares = chapters.map(({ correct, total }) => correct / total);
  assert.deepEqual(
    shares,
    [...shares].sort((a, b) => a - b),
  );
  for (const { chapter: name, isThin, ...score } of chapters) {
    assert.deepEqual(score, scoreWhere('chapter', name));
    assert.equal(isThin, score.total < 20);
    const { units, misses } = await device.read('chapter', { name });
    for (const lesson of units.flatMap(({ lessons }) => lessons)) {
      assert.deepEqual(onlyScore(lesson), scoreWhere('lesson_id', lesson.id));
    }
    const missed = completed.filter((row) => row.chapter === name && !row.is_correct);
    assert.deepEqual(distinct(misses, 'id'), distinct(missed, 'id').reverse().slice(0, 8));
  }
}

// Each starts at a local midnight, some weeks before that zone's clocks change.
for (const [timeZone, start] of [
  ['America/New_York', '2026-10-05T00:00-04:00'],
  ['Europe/London', '2027-03-01T00:00Z'],
  ['Australia/Lord_Howe', '2027-03-08T00:00+11:00'],
]) {
  test(`every figure equals a recount of a random history around midnights in ${timeZone}`, async () => {
    const random = seedrandom(timeZone);
    const pick = (...options) => options[Math.floor(random() * options.length)];
    server.clock.set(start);
    const device = await deviceOfNewChild(server, { timeZone, schoolGrade: 4 });

    let share;
    for (let played = 0, days = 0; played < 36; played += 1) {
      days += pick(1, 1, 2, 4);
      server.clock.set(
        Date.parse(start) + days * DAY + pick(-61, -59, -1, 0, 29, 31, 59, 61) * MINUTE,
      );
      if (played % 4 === 0) share = pick(0.3, 0.7, 0.8, 1);
      const planned = await device.next();
      await device.send(planned, {
        correct: share * planned.problems.length,
        answered: random() < 0.12 ? 4 : undefined,
        answer: () => ({ ms: pick(3000, 12_000, 45_000) }),
      });
      if (played % 4 === 3) await assertMatchesRecount(device, timeZone);
    }
  });
}

test('a child with no sessions has empty figures, from as many queries as a busy child', async (t) => {
  const device = await deviceOfNewChild(server);
  const { mock } = t.mock.method(server.database.sequelize, 'query');
  async function countedRead() {
    mock.resetCalls();
    return [await device.read('dashboard'), mock.callCount()];
  }

  const [empty, queriesWhenEmpty] = await countedRead();
  assert.deepEqual(onlyScore(empty.accuracy.last30Days), { correct: 0, total: 0 });
  assert.deepEqual(
    [empty.chapters, empty.adjustments, empty.sessions, empty.signals],
    [[], [], [], []],
  );
  await device.play(10, 10, 10, 7, 8, 3, 8, 8);
  assert.equal((await countedRead())[1], queriesWhenEmpty);
});
