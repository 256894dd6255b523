import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUnit } from './buildUnit.js';

/** A kind whose problems can be told from every other kind's by their `offset`. */
const adding =
  (offset, most = 500) =>
  (random) => {
    const start = random.int(1, most);
    return { prompt: `${start} + ${offset} = ?`, answer: start + offset, steps: ['Count on.'] };
  };

const lessonOf = (kinds, weights) => ({ title: 'Adding', standards: ['1.OA.C.5'], kinds, weights });

const threeKinds = (first) =>
  Object.fromEntries([0, 1, 2].map((index) => [`add${first + index}`, adding(first + index)]));

const LESSONS = {
  countOn: lessonOf(threeKinds(1)),
  second: lessonOf(threeKinds(4)),
  third: lessonOf(threeKinds(7)),
  fourth: lessonOf(threeKinds(10)),
};

const build = (changes) => buildUnit({ key: 'g1-u1', lessons: { ...LESSONS, ...changes } }).lessons;

function tally(problems, nameOf) {
  const counts = {};
  for (const name of problems.map(nameOf)) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

test('draws 50 distinct problems, level across kinds and difficulties, from easy to hard', () => {
  const [{ key, problems }] = build();
  assert.equal(key, 'g1-u1-count-on');
  assert.equal(problems[6].key, 'g1-u1-count-on-07');
  assert.equal(new Set(problems.map(({ prompt }) => prompt)).size, 50);
  assert.deepEqual(Object.values(tally(problems, ({ kind }) => kind)).sort(), [16, 17, 17]);
  assert.match(problems.map(({ difficulty }) => difficulty).join(''), /^1{17}2{17}3{16}$/);
});

test('draws the same numbers on every run and machine', () => {
  assert.deepEqual(build(), build());
  assert.equal(build()[0].problems[0].prompt, '74 + 1 = ?');
});

test('an edit to one lesson changes only that lesson and its own run of the mixed one', () => {
  const before = build();
  const after = build({ second: lessonOf({ ...threeKinds(4), add4: adding(4, 900) }) });

  assert.notDeepEqual(after[1], before[1]);
  for (const index of [0, 2, 3]) assert.deepEqual(after[index], before[index]);

  const untouched = ({ problems }) => problems.filter(({ kind }) => kind !== 'add4');
  assert.deepEqual(untouched(after[1]), untouched(before[1]));
  assert.deepEqual(untouched(after[4]), untouched(before[4]));
});

test('the mixed lesson revisits every lesson with fresh numbers', () => {
  const lessons = build();
  const mixed = lessons.pop();
  const taught = new Set(lessons.flatMap(({ problems }) => problems.map(({ prompt }) => prompt)));
  const counts = Object.values(tally(mixed.problems, ({ kind }) => kind));

  assert.equal(mixed.problems.length, 50);
  assert.equal(counts.length, 12);
  assert.equal(Math.min(...counts), 4);
  assert.ok(mixed.problems.every(({ prompt }) => !taught.has(prompt)));
});

test('a kind that runs dry or sits out a difficulty gives its turns to the others', () => {
  const hardOnly = (random, difficulty) => (difficulty === 3 ? adding(21)(random) : null);
  const kinds = { ...threeKinds(1), scarce: adding(20, 5), hardOnly };
  const [{ problems }] = build({ countOn: lessonOf(kinds) });
  const counts = tally(problems, ({ kind }) => kind);

  assert.equal(problems.length, 50);
  assert.equal(counts.scarce, 5);
  assert.ok(counts.hardOnly >= 4);
});

test('weights set the share of each kind', () => {
  const [{ problems }] = build({ countOn: lessonOf(threeKinds(1), { add3: 0.4 }) });
  assert.equal(tally(problems, ({ kind }) => kind).add3, 9);
});

test('the right tile takes each position equally often', () => {
  const choosing = (random) => ({ ...adding(30)(random), tiles: [1, 2, 3] });
  const [{ problems }] = build({ countOn: lessonOf({ choosing }) });
  const positions = tally(problems, ({ choices, answer }) => choices.indexOf(answer));
  assert.deepEqual(Object.values(positions).sort(), [12, 12, 13, 13]);
});

test('names the lesson that has too few problems to give', () => {
  assert.throws(
    () => build({ countOn: lessonOf({ scarce: adding(1, 20) }) }),
    /g1-u1-count-on ran out of distinct problems/,
  );
});
