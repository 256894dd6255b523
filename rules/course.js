export const LOWEST_GRADE = 1;
export const HIGHEST_GRADE = 6;

const byOrder = (a, b) => a.order - b.order;
const mapById = (records) => new Map(records.map((record) => [record.id, record]));

/** Puts units (with lessons and problems) in textbook order, with look-ups for the other rules. */
export function indexCourse(unorderedUnits) {
  const units = unorderedUnits
    .map((unit) => ({
      ...unit,
      lessons: [...unit.lessons].sort(byOrder).map((lesson) => ({
        ...lesson,
        unitId: unit.id,
        problems: lesson.problems.map((problem) => ({ ...problem, lessonId: lesson.id })),
      })),
    }))
    .sort((a, b) => a.grade - b.grade || byOrder(a, b));
  const lessons = units.flatMap((unit) => unit.lessons);

  return {
    units,
    unitById: mapById(units),
    lessonById: mapById(lessons),
    problemById: mapById(lessons.flatMap((lesson) => lesson.problems)),
  };
}

export const unitsOfGrade = (course, grade) => course.units.filter((unit) => unit.grade === grade);

export const problemsOfUnit = (unit) => [].concat(...unit.lessons.map(({ problems }) => problems));
