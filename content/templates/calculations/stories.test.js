import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCourse } from '../../index.js';

const { units } = await buildCourse({ only: ['g5-u4', 'g6-u1', 'g6-u4'] });
const problems = units.flatMap(({ lessons }) => lessons.flatMap((lesson) => lesson.problems));

test('a count of bags or laps says not to round exactly when its key is not whole', () => {
  const counts = problems.filter(({ kind }) => kind.startsWith('fitIn'));
  const hasPart = ({ answer }) => /[./]/.test(answer);
  assert.ok(counts.some(hasPart));
  for (const problem of counts) {
    assert.equal(problem.prompt.includes('Do not round'), hasPart(problem), problem.prompt);
  }
});

test('prices are added and subtracted as they are shown, with both digits of the cents', () => {
  const sums = problems.filter(({ steps }) => steps[0].includes('of money'));
  assert.ok(sums.some(({ prompt }) => /\$\d+\.\d0/.test(prompt)));
  for (const { steps } of sums) assert.doesNotMatch(steps[0], /\d\.\d\b/);
});
