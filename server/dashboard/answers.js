import { MISTAKES } from '@tenleaf/content/mistakes';
import { presentProblem } from '@tenleaf/rules';
import { ApiError } from '../http/errors.js';
import { listSessions } from './sessionLog.js';

// The problem comes from its row, not the course in memory, because it may have been retired.
export const ANSWER_COLUMNS = `attempts.id, session_id AS "sessionId", attempts.position, given,
  is_correct AS "isCorrect", skipped, ms, attempts.mistake,
  (SELECT to_jsonb(problems) FROM problems WHERE id = problem_id) AS problem`;

export function presentAnswer({ problem, mistake, ...answer }) {
  return {
    ...answer,
    problem: presentProblem({ ...problem, choiceFigures: problem.choice_figures }),
    mistake: Object.hasOwn(MISTAKES, mistake) ? { key: mistake, ...MISTAKES[mistake] } : null,
  };
}

/** One session, with each problem as the child saw it. */
export async function readSessionAnswers(report, sessionId) {
  const [session] = await listSessions(report, { ids: [sessionId], limit: 1 });
  if (!session) throw new ApiError('notFound');
  const answers = await report.query(
    `SELECT ${ANSWER_COLUMNS} FROM attempts WHERE session_id = $sessionId ORDER BY position`,
    { sessionId },
  );
  return { session, answers: answers.map(presentAnswer) };
}
