import { secondOpinion } from './secondWay.js';

/**
 * Answers that a problem's own bare math contradicts, in the shape of `checkCourse`'s faults.
 * The chapters' solvers know only the built-in wording, so they are not asked.
 */
export function doubtedAnswers({ units }) {
  return units.flatMap(({ lessons }, unitAt) =>
    lessons.flatMap(({ problems }, lessonAt) =>
      problems.flatMap((problem, problemAt) => {
        const { solved, fault } = secondOpinion(problem);
        const path = `units[${unitAt}].lessons[${lessonAt}].problems[${problemAt}]`;
        return solved && fault ? [{ path, field: 'answer', message: fault }] : [];
      }),
    ),
  );
}
