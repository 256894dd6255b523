import { indexCourse } from '@tenleaf/rules';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));

function lessonOf(unitId, order) {
  const id = `${unitId}-l${order}`;
  const problems = times(50, (number) => ({
    id: `${id}-p${number}`,
    kind: `${id}-k${number % 4}`,
    type: 'numeric',
    difficulty: (number % 3) + 1,
    prompt: `${number} + 0`,
    answer: `${number}`,
    steps: ['Adding 0 changes nothing.'],
  }));
  return { id, order, title: `Lesson ${order}`, problems };
}

/** Three units of five lessons in each grade, with ids like `g3-u2-l1-p7`. Each builds on unit 2. */
export function abstractUnits() {
  return times(6, (grade) =>
    times(3, (order) => {
      const id = `g${grade}-u${order}`;
      return {
        id,
        key: id,
        grade,
        order,
        chapter: `Chapter ${order}`,
        title: `Unit ${order}`,
        buildsOn: grade > 1 ? `g${grade - 1}-u2` : null,
        lessons: times(5, (lessonOrder) => lessonOf(id, lessonOrder)),
      };
    }),
  ).flat();
}

export const abstractCourse = indexCourse(abstractUnits());
