import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { guessingFaults } from './checker/guessing.js';
import { auditTotals, auditUnit } from './checker/index.js';
import { percent, problemsOf, unsolvedIn } from './checker/measure.js';
import { buildCourse } from './index.js';
import { MISTAKES } from './mistakes/index.js';
import { listUnits } from './registry.js';

const { units } = await buildCourse();
const problems = units.flatMap(problemsOf);

for (const unit of units) {
  test(`${unit.key}, ${unit.title}, has no fault`, () => assert.deepEqual(auditUnit(unit), []));
}

test('the course is large and varied enough, and covers every standard', () => {
  assert.deepEqual(auditTotals({ units }), []);
});

test('every unit is where its folder says, and every key is used once', () => {
  const folders = listUnits().map(({ key }) => key);
  assert.deepEqual(
    units.map(({ key }) => key),
    folders,
  );
  assert.deepEqual(
    units.map(({ grade, order }) => `g${grade}-u${order}`),
    folders,
  );
  assert.equal(new Set(problems.map(({ key }) => key)).size, problems.length);
});

test('no habit of picking tiles pays off over the whole course', () => {
  const asOneKind = problems.map((problem) => ({ ...problem, kind: 'any' }));
  assert.deepEqual([...guessingFaults(asOneKind)], []);
});

test('nine keys in ten are worked out a second way', (context) => {
  const solved = problems.length - units.flatMap(unsolvedIn).length;
  context.diagnostic(`${solved} of ${problems.length}: ${percent(solved / problems.length)}`);
  assert.ok(solved >= problems.length * 0.9);
});

test('every named mistake is defined once, explained to the parent and met in a problem', async () => {
  const folder = new URL('mistakes/', import.meta.url);
  const subjects = readdirSync(folder).filter((name) => name !== 'index.js');
  const modules = await Promise.all(subjects.map((name) => import(new URL(name, folder))));
  const defined = modules.flatMap((module) => Object.entries(module.default));
  const met = new Set(problems.flatMap(({ mistakes }) => mistakes.map(({ mistake }) => mistake)));

  const twice = defined.filter(([key, mistake]) => MISTAKES[key] !== mistake);
  const unused = Object.keys(MISTAKES).filter((key) => !met.has(key));
  assert.deepEqual({ twice, unused }, { twice: [], unused: [] });
  for (const { title, explanation, tryAtHome } of Object.values(MISTAKES)) {
    assert.match(title, /^[A-Z]/);
    for (const sentence of [explanation, tryAtHome]) assert.match(sentence, /[.?!]["”]?$/);
  }
});
