// The house standards for the course as a whole. Each yields `[field, message]`.
import { STANDARDS } from '../standards.js';
import { measure, percent } from './measure.js';

const MIN_TOTALS = { units: 48, lessons: 240, problems: 12000, namedMistakes: 60 };
const MIN_SHARES = { typed: 0.7, figure: 0.35, story: 0.2, withMistakes: 0.6 };

function* isLargeAndVaried({ units }) {
  const { totals, shares } = measure(units);
  for (const [name, least] of Object.entries(MIN_TOTALS)) {
    if (totals[name] < least) yield [name, `number ${totals[name]}, under ${least}`];
  }
  for (const [name, least] of Object.entries(MIN_SHARES)) {
    if (shares[name] < least) yield [name, `is ${percent(shares[name])}, under ${percent(least)}`];
  }
}

function* coversEveryStandard({ units }) {
  const named = new Set(units.flatMap((unit) => unit.lessons).flatMap((it) => it.standards));
  const missing = Object.keys(STANDARDS).filter((code) => !named.has(code));
  if (missing.length) yield ['standards', `have no lesson: ${missing.join(', ')}`];
}

function* buildsOnTheGradeBelow({ units }) {
  const gradeOf = new Map(units.map(({ key, grade }) => [key, grade]));
  for (const { key, grade, buildsOn } of units) {
    const isSound = grade === 1 ? buildsOn === null : gradeOf.get(buildsOn) === grade - 1;
    if (!isSound) yield ['buildsOn', `of ${key} is not a unit of the grade below`];
  }
}

export const COURSE_STANDARDS = [isLargeAndVaried, coversEveryStandard, buildsOnTheGradeBelow];
