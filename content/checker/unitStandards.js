// The house standards for a lesson and for a unit. Each yields `[field, message]`.
import { appearanceOf } from '../kit/likeness.js';
import { DIFFICULTIES, MIN_PER_KIND } from '../kit/sizes.js';
import { STANDARDS } from '../standards.js';
import { guessingFaults } from './guessing.js';
import { groupBy, problemsOf } from './measure.js';

const MIN_KINDS = 3;
const MIN_PER_DIFFICULTY = 12;
const LESSONS_PER_UNIT = { min: 5, max: 7 };

// There are only so many sums within 10, so two lessons may share a few.
const MAX_REPEATED_SHARE = 0.05;

function* hasVariedKinds({ problems }) {
  const kinds = groupBy(problems, ({ kind }) => kind);
  if (kinds.length < MIN_KINDS) yield ['problems', `are of fewer than ${MIN_KINDS} kinds`];
  for (const [kind, { length }] of kinds) {
    if (length > problems.length / 2) yield ['problems', `are over half of the kind ${kind}`];
    if (length < MIN_PER_KIND) yield ['problems', `hold only ${length} of the kind ${kind}`];
  }
}

function* hasEveryDifficulty({ problems }) {
  for (const difficulty of DIFFICULTIES) {
    const { length } = problems.filter((problem) => problem.difficulty === difficulty);
    if (length < MIN_PER_DIFFICULTY) {
      yield ['problems', `hold only ${length} at difficulty ${difficulty}`];
    }
  }
}

const lookalikes = (problems) =>
  groupBy(problems, appearanceOf).flatMap(([, [first, ...rest]]) =>
    rest.map((repeat) => ({ first, repeat })),
  );

function* hasNoTwoAlike({ problems }) {
  for (const { first, repeat } of lookalikes(problems)) {
    yield ['problems', `${first.key} and ${repeat.key} are alike`];
  }
}

function* namesItsStandards({ standards }) {
  if (!standards.length) yield ['standards', 'are missing'];
  for (const code of standards) {
    if (!Object.hasOwn(STANDARDS, code)) yield ['standards', `name the unknown ${code}`];
  }
}

export const LESSON_STANDARDS = [
  hasVariedKinds,
  hasEveryDifficulty,
  hasNoTwoAlike,
  namesItsStandards,
];

function* endsWithMixedPractice({ lessons }) {
  const { min, max } = LESSONS_PER_UNIT;
  if (lessons.length < min || lessons.length > max) {
    yield ['lessons', `must be ${min} to ${max} with the mixed one, not ${lessons.length}`];
  }
  const mixedKinds = new Set(lessons.at(-1).problems.map(({ kind }) => kind));
  for (const { key, problems } of lessons) {
    const isRevisited = problems.some(({ kind }) => mixedKinds.has(kind));
    if (!isRevisited) yield ['lessons', `end with one that leaves out ${key}`];
  }
}

function* rarelyRepeats(unit) {
  const problems = problemsOf(unit);
  const repeats = lookalikes(problems).map(({ repeat }) => repeat.kind);
  if (repeats.length > problems.length * MAX_REPEATED_SHARE) {
    yield ['lessons', `repeat ${repeats.length} problems, of ${[...new Set(repeats)].join(', ')}`];
  }
}

function* keepsOnePadPerKind(unit) {
  const typed = problemsOf(unit).filter(({ type }) => type === 'numeric');
  for (const [kind, problems] of groupBy(typed, (problem) => problem.kind)) {
    const pads = new Set(problems.map(({ keys }) => keys.toSorted().join()));
    if (pads.size > 1) yield ['keys', `differ within ${kind}, which hints at the answer`];
  }
}

export const UNIT_STANDARDS = [
  endsWithMixedPractice,
  rarelyRepeats,
  keepsOnePadPerKind,
  (unit) => guessingFaults(problemsOf(unit)),
];
