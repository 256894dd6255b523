// The built-in course passes the checks for any course file, and then the house standards.
import { COURSE_STANDARDS } from './courseStandards.js';
import { problemsOf } from './measure.js';
import { PROBLEM_STANDARDS } from './problemStandards.js';
import { checkProblem } from './structure.js';
import { LESSON_STANDARDS, UNIT_STANDARDS } from './unitStandards.js';

const holdTo = (standards, subject, unit) =>
  standards
    .flatMap((standard) => [...standard(subject, unit)])
    .map(([field, message]) => ({ path: subject.key ?? 'course', field, message }));

export function auditProblem(problem, unit) {
  const faults = checkProblem(problem, problem.key);
  return faults.length ? faults : holdTo(PROBLEM_STANDARDS, problem, unit);
}

/** Every fault in a unit, its lessons and its problems. A fault's `path` is its subject's key. */
export const auditUnit = (unit) => [
  ...holdTo(UNIT_STANDARDS, unit),
  ...unit.lessons.flatMap((lesson) => holdTo(LESSON_STANDARDS, lesson)),
  ...problemsOf(unit).flatMap((problem) => auditProblem(problem, unit)),
];

/** The faults that show only across units: totals, shares, coverage and links. */
export const auditTotals = (course) => holdTo(COURSE_STANDARDS, course);
