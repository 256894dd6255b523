import { LESSON_FIELDS, pick, PROBLEM_FIELDS, UNIT_FIELDS } from '../course/fields.js';
import { OperatorError } from '../operatorError.js';
import { writeCsv } from './writeCsv.js';

const withoutIds = (unit) => ({
  ...pick(unit, UNIT_FIELDS),
  lessons: unit.lessons.map((lesson) => ({
    ...pick(lesson, LESSON_FIELDS),
    problems: lesson.problems.map((problem) => pick(problem, PROBLEM_FIELDS)),
  })),
});

function findUnit(units, wantedKey) {
  const unit = units.find(({ key }) => key === wantedKey);
  if (unit) return unit;
  const choices = units.map(({ key, title }) => `  ${key}  ${title}`).join('\n');
  throw new OperatorError(`No unit has the key ${wantedKey}. The units are:\n${choices}`);
}

/** The text of a course file, with every unit or just the one whose key is `unit`. */
export function exportCourse({ units }, { unit, csv } = {}) {
  const course = { units: (unit ? [findUnit(units, unit)] : units).map(withoutIds) };
  return csv ? writeCsv(course) : `${JSON.stringify(course, null, 2)}\n`;
}
