import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitToCourse } from './fitToCourse.js';

const problem = (fields) => ({
  type: 'numeric',
  difficulty: 1,
  prompt: '?',
  answer: '4',
  ...fields,
});
const lesson = (fields) => ({ order: 1, problems: [problem()], ...fields });
const unit = (fields) => ({
  grade: 3,
  order: 9,
  chapter: 'Time',
  title: 'New',
  lessons: [lesson()],
  ...fields,
});

const storedUnit = (key, grade, order) =>
  unit({
    key,
    grade,
    order,
    title: key,
    lessons: [lesson({ key: `${key}-a`, title: 'A', problems: [problem({ key: `${key}-a-01` })] })],
  });

const STORED = [
  storedUnit('hours', 2, 1),
  storedUnit('minutes', 3, 1),
  storedUnit('seconds', 3, 2),
];

const fit = (...units) => fitToCourse(units, STORED);
const faultsIn = (...units) => fit(...units).faults.map(({ path, field }) => `${path}.${field}`);
const completed = (...problems) =>
  fit(unit({ lessons: [lesson({ problems })] })).units[0].lessons[0].problems;

test('a unit with no key is the stored one only if it has the same place and title', () => {
  const [same] = fit(unit({ order: 1, title: 'minutes' })).units;
  assert.deepEqual(
    [same.key, same.lessons[0].key, same.lessons[0].title],
    ['minutes', 'minutes-a', 'A'],
  );
  assert.deepEqual(faultsIn(unit({ order: 1 })), ['units[0].order']);
});

test('two units can swap places, but one cannot take the place of another', () => {
  const moved = unit({ key: 'minutes', order: 2 });
  assert.deepEqual(faultsIn(moved), ['units[0].order']);
  assert.deepEqual(faultsIn(moved, unit({ key: 'seconds', order: 1 })), []);
});

test('a unit stays in its grade, a lesson in its unit, and a key with its problem', () => {
  assert.deepEqual(faultsIn(unit({ key: 'hours' })), ['units[0].grade']);
  assert.deepEqual(faultsIn(unit({ lessons: [lesson({ key: 'hours-a' })] })), [
    'units[0].lessons[0].key',
  ]);
  const borrowing = lesson({ problems: [problem({ key: 'hours-a-01' })] });
  assert.deepEqual(faultsIn(unit({ lessons: [borrowing] })), [
    'units[0].lessons[0].problems[0].key',
  ]);
});

test('a new lesson cannot take the place of one that the file leaves out', () => {
  const crowded = unit({ key: 'minutes', order: 1, lessons: [lesson({ key: 'fresh' })] });
  assert.deepEqual(faultsIn(crowded), ['units[0].lessons[0].order']);
});

test('a unit builds on one in the grade below', () => {
  assert.deepEqual(faultsIn(unit({ buildsOn: 'hours' })), []);
  assert.deepEqual(faultsIn(unit({ buildsOn: 'minutes' })), ['units[0].buildsOn']);
});

test('a problem with no key gets one that no other has', () => {
  const problems = completed(problem(), problem({ key: 'g3-own01-lesson01-01' }));
  assert.equal(problems[0].key, 'g3-own01-lesson01-02');
});

test("pad keys that are left out follow the kind, so they don't give an answer away", () => {
  const problems = completed(
    problem({ kind: 'shares', answer: '2' }),
    problem({ kind: 'shares', answer: '1 1/2' }),
    problem({ kind: 'counting' }),
    problem({ answer: '-0.5' }),
  );
  assert.deepEqual(
    problems.map(({ keys }) => keys),
    [['fraction'], ['fraction'], [], ['point', 'minus']],
  );
});
