import { markAnswer, matchMistake } from '@tenleaf/rules';
import { invalidFields } from '../http/errors.js';

function checkAgainstPlan({ problemIds }, { status, attempts }) {
  const stray = attempts.findIndex(({ problemId }) => !problemIds.includes(problemId));
  if (stray >= 0) {
    throw invalidFields({ [`attempts[${stray}].problemId`]: 'This problem is not in that plan.' });
  }
  if (status === 'completed' && attempts.length < problemIds.length) {
    throw invalidFields({
      attempts: `A completed session answers all ${problemIds.length} problems.`,
    });
  }
}

/** The plan's problems as the child saw them. Those retired since are no longer in memory. */
async function readProblems({ database }, course, { problemIds }, transaction) {
  if (problemIds.every((id) => course.problemById.has(id))) return course.problemById;
  const rows = await database.models.Problem.findAll({
    where: { id: problemIds },
    raw: true,
    transaction,
  });
  return new Map(rows.map((problem) => [problem.id, problem]));
}

/** Marks an upload's answers. No verdict from the device is trusted. */
export async function markAttempts(context, { course, planned, upload }, transaction) {
  checkAgainstPlan(planned, upload);
  const problemById = await readProblems(context, course, planned, transaction);

  return upload.attempts.map((attempt, index) => {
    const problem = problemById.get(attempt.problemId);
    const skipped = Boolean(attempt.skipped && (problem.figure || problem.choiceFigures));
    const verdict = skipped ? null : markAnswer(problem, attempt.given);
    const mistake = verdict === 'wrong' ? matchMistake(problem, attempt.given) : null;
    return { ...attempt, position: index + 1, skipped, isCorrect: verdict === 'correct', mistake };
  });
}
