import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runScript } from '../../test/support/runScript.js';
import { createScratchFolder } from '../../test/support/scratchFolder.js';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const SAMPLE = 'docs/sample-unit.csv';
const folder = createScratchFolder();
const run = (args, variables) => runScript(['server/commands/content.js', ...args], variables);
const content = (...args) => run(args, { DATABASE_URL: server.databaseUrl });

test('check needs no database, and load says that it does', async () => {
  assert.match((await run(['check', SAMPLE])).stdout, /sound: 1 unit, 1 lesson, 50 problems/);
  const { code, stderr } = await run(['load', SAMPLE]);
  assert.equal(code, 1);
  assert.match(stderr, /^DATABASE_URL must be/);
});

test('check points at an answer that was not changed along with its sum', async () => {
  const { stdout: csv } = await content('export', '--unit', 'g1-u1', '--csv');
  const rows = csv.replace(/,\d \+ \d = \?,\d+,/, ',40 + 5 = ?,44,');
  const { code, stdout } = await run(['check', folder.write('slip.csv', rows)]);
  assert.equal(code, 0);
  const doubts = stdout.match(/^Look again.*/gm).map((line) => line.replace(/row \d+/, 'row N'));
  assert.deepEqual(doubts, [
    'Look again at row N, column answer: it is 44, but a second way gives 45',
  ]);
});

test('the whole built-in course is exported as JSON, with no database', async () => {
  const [builtIn, stored] = await Promise.all([run(['export', '--built-in']), content('export')]);
  const { units } = JSON.parse(builtIn.stdout);
  assert.equal(units.length, (await server.context.catalog.current()).units.length);
  assert.deepEqual(units, JSON.parse(stored.stdout).units);
});

test('the whole course goes through CSV and comes back unchanged', async () => {
  const path = folder.write('course.csv', (await content('export', '--csv')).stdout);
  const { stdout, stderr } = await content('load', path);
  assert.match(stdout, /Nothing changed/, stderr);
});

test('a new unit loads once, and a running server shows it', async () => {
  assert.match((await content('load', SAMPLE)).stdout, /50 of 50\n.*Added unit.*50 added/s);
  assert.match((await content('load', SAMPLE)).stdout, /Nothing changed/);
  const { body } = await (await server.signUp()).api.get('/units');
  assert.equal(body.units.findLast(({ grade }) => grade === 3).title, 'Fractions at the table');
});

test('one bad unit keeps the whole file out', async () => {
  const course = JSON.parse((await content('export', '--unit', 'g1-u1')).stdout);
  const [unit] = course.units;
  unit.title = 'Never saved';
  course.units.push({ ...unit, key: 'copy', order: 50, lessons: [unit.lessons.pop()] });

  const { code, stderr } = await content('load', folder.write('bad.json', JSON.stringify(course)));
  assert.equal(code, 1);
  assert.match(stderr, /^units\[1\]\.lessons\[0\]\.key: belongs to a lesson of another unit/);
  assert.equal(await server.database.models.Unit.count({ where: { title: unit.title } }), 0);
});

test('a session cached before an edit is marked by what the child saw', async () => {
  const device = await deviceOfNewChild(server, { schoolGrade: 1 });
  const cached = await device.next();

  const course = JSON.parse((await content('export', '--unit', 'g1-u1')).stdout);
  for (const lesson of course.units[0].lessons) {
    lesson.problems = lesson.problems.map(({ key, difficulty }, at) => ({
      key,
      difficulty,
      type: 'numeric',
      prompt: `900 + ${at} = ?`,
      answer: `${900 + at}`,
    }));
  }
  await content('load', folder.write('edited.json', JSON.stringify(course)));

  assert.equal((await device.send(cached)).session.correct, 10);
  assert.match((await device.next()).problems[0].prompt, /^900 \+/);
});
