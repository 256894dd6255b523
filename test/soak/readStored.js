/** Numbers plans from the sessions' own sequence, in this throwaway database, to put both in order. */
export const numberPlans = (database) =>
  database.query(
    `ALTER TABLE planned_sessions
       ADD serial bigint DEFAULT nextval('sessions_serial_seq'),
       ADD request bigint DEFAULT txid_current()`,
  );

/** Each plan made for a child and each session stored, in the order that the servers took them. */
export const readEvents = (database, childId) =>
  database.query(
    `SELECT min(serial) AS serial, array_agg(id ORDER BY serial) AS "planIds",
       issued_at AS "issuedAt", NULL AS "sessionId", NULL AS "clientId"
     FROM planned_sessions WHERE child_id = $childId GROUP BY request, issued_at
     UNION ALL SELECT serial, NULL, NULL, id, client_id FROM sessions WHERE child_id = $childId
     ORDER BY serial`,
    { childId },
  );

export const readAnswers = (database) =>
  database.query(
    `SELECT child_id AS "childId", sessions.client_id AS "clientId", problem_id AS "problemId",
       given, is_correct AS "isCorrect"
     FROM attempts JOIN sessions ON sessions.id = session_id ORDER BY serial, position`,
  );

export async function readStoredChild(database, childId) {
  const rows = (columns, source, order = '') =>
    database.query(`SELECT ${columns} FROM ${source} WHERE child_id = $childId ${order}`, {
      childId,
    });
  const child = await database.models.Child.findByPk(childId);
  const histories = await rows('unit_id, answers', 'unit_histories');
  const [tally] = await rows(
    'coalesce(sum(correct), 0)::int AS correct, coalesce(sum(total), 0)::int AS total',
    'lesson_tallies',
  );
  return {
    progress: child.progress,
    place: { grade: child.recommendedGrade, unitId: child.currentUnitId },
    plans: await rows(
      'kind, unit_id AS "unitId", lesson_id AS "lessonId", problem_ids AS "problemIds"',
      'planned_sessions',
      'ORDER BY serial',
    ),
    sessions: await rows(
      'id, client_id AS "clientId", kind, status, correct, total, day',
      'sessions',
      'ORDER BY serial',
    ),
    adjustments: await rows(
      `from_grade AS "fromGrade", to_grade AS "toGrade", reason, finished_grade AS "finishedGrade",
       day, session_ids AS "sessionIds", unit_id AS "unitId"`,
      'grade_adjustments',
      'ORDER BY day',
    ),
    unitResults: await rows(
      'unit_id AS "unitId", score, passed',
      'unit_results',
      'ORDER BY (SELECT serial FROM sessions WHERE id = session_id)',
    ),
    histories: Object.fromEntries(histories.map((row) => [row.unit_id, row.answers])),
    tally,
  };
}
