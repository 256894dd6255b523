import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { buildCourse } from '@tenleaf/content';
import { createTestDatabase } from '../../test/support/testDatabase.js';
import { migrate } from '../database/migrate.js';
import { openDatabase } from '../database/openDatabase.js';
import { createCatalog } from './catalog.js';
import { saveCourse, withCourseLock } from './saveCourse.js';

const { url, drop } = await createTestDatabase({ empty: true });
const database = openDatabase({ databaseUrl: url });
after(() => database.close().then(drop));
await migrate(database);

const catalog = createCatalog(database);
const [shipped] = (await buildCourse({ only: ['g1-u1'] })).units;
const liveUnit = async () => (await catalog.current()).units[0];

function save(origin, edit) {
  const unit = structuredClone(shipped);
  edit?.(unit);
  return withCourseLock(database, (transaction) =>
    saveCourse(database, [unit], { origin, transaction }),
  );
}

beforeEach(async () => {
  await database.query('DELETE FROM units');
  await save('builtIn');
});

test('saving the same course again changes nothing, and the catalog is not read again', async () => {
  const before = await catalog.current();
  assert.deepEqual((await save('builtIn')).problems, { added: 0, changed: 0, removed: 0 });
  assert.equal(await catalog.current(), before);
});

test('a changed problem is retired and replaced, and the others keep their ids', async () => {
  const [old, ...others] = (await liveUnit()).lessons[0].problems;
  const changes = await save('builtIn', ({ lessons }) => (lessons[0].problems[0].prompt = 'New?'));
  const [replacement, ...kept] = (await liveUnit()).lessons[0].problems;

  assert.deepEqual(changes.problems, { added: 0, changed: 1, removed: 0 });
  assert.deepEqual(kept, others);
  assert.deepEqual(replacement, { ...old, id: replacement.id, prompt: 'New?' });
  const retired = await database.models.Problem.findByPk(old.id);
  assert.equal(retired.prompt, old.prompt);
  assert.ok(retired.retiredAt);
});

test('problems that only move keep their ids', async () => {
  const { problems } = (await liveUnit()).lessons[0];
  await save('author', ({ lessons }) => lessons[0].problems.reverse());
  assert.deepEqual((await liveUnit()).lessons[0].problems, problems.toReversed());
});

const rewordEveryLesson = (unit) => {
  unit.title = 'Release 2';
  for (const { problems } of unit.lessons) problems[0].prompt = 'Release 2';
};

async function firstWords() {
  const { title, lessons } = await liveUnit();
  return [title, lessons[0].problems[0].prompt, lessons[1].problems[0].prompt];
}

const editAsAuthor = () =>
  save('author', (unit) => {
    unit.title = 'Mine';
    unit.lessons[0].problems[0].prompt = 'Mine';
  });

test("a new release updates the course around an author's edits", async () => {
  await editAsAuthor();
  await save('builtIn', rewordEveryLesson);
  assert.deepEqual(await firstWords(), ['Mine', 'Mine', 'Release 2']);
});

test('an author who loads the built-in version hands it back to future releases', async () => {
  await editAsAuthor();
  await save('author');
  await save('builtIn', rewordEveryLesson);
  assert.deepEqual(await firstWords(), ['Release 2', 'Release 2', 'Release 2']);
});

test('a save that fails part way leaves the course as it was', async () => {
  const failing = save('author', (unit) => {
    unit.title = 'Half done';
    unit.lessons[0].problems[0].difficulty = 9;
  });
  await assert.rejects(failing, /problems_difficulty_check/);
  assert.equal((await database.models.Unit.findOne()).title, shipped.title);
  assert.equal(await database.models.Problem.max('retiredAt'), null);
});
