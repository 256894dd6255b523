const OWN = 'parent_id = $parentId';
const LIVE_CHILDREN = `FROM children WHERE ${OWN} AND deleted_at IS NULL`;
const OF_CHILDREN = `child_id IN (SELECT id ${LIVE_CHILDREN})`;
const ATTEMPTS = `FROM attempts JOIN sessions ON sessions.id = session_id WHERE ${OF_CHILDREN}`;

// A list for each table that holds the family's data, without the hashes of secrets.
const LISTS = {
  tokens: `SELECT signed_in_at, last_used_at FROM tokens WHERE ${OWN} ORDER BY signed_in_at`,
  resetCodes: `SELECT expires_at, tries FROM reset_codes WHERE ${OWN}`,
  feedback: `SELECT id, text, created_at FROM feedback WHERE ${OWN} ORDER BY created_at`,
  slots: `SELECT * FROM slots WHERE ${OWN} ORDER BY serial`,
  children: `SELECT * ${LIVE_CHILDREN} ORDER BY serial`,
  sessions: `SELECT * FROM sessions WHERE ${OF_CHILDREN} ORDER BY serial`,
  attempts: `SELECT attempts.* ${ATTEMPTS} ORDER BY serial, position`,
  gradeAdjustments: `SELECT * FROM grade_adjustments WHERE ${OF_CHILDREN} ORDER BY at`,
  unitResults: `SELECT * FROM unit_results WHERE ${OF_CHILDREN} ORDER BY at`,
  plannedSessions: `SELECT * FROM planned_sessions WHERE ${OF_CHILDREN} ORDER BY issued_at`,
  unitHistories: `SELECT * FROM unit_histories WHERE ${OF_CHILDREN}`,
  lessonTallies: `SELECT * FROM lesson_tallies WHERE ${OF_CHILDREN}`,

  // What the ids above stand for, so that the file can be read by itself.
  units: 'SELECT id, grade, "order", chapter, title FROM units ORDER BY grade, "order"',
  lessons: 'SELECT id, unit_id, "order", title FROM lessons ORDER BY unit_id, "order"',
  problems: `SELECT id, lesson_id, prompt, figure, choices, answer FROM problems
             WHERE id IN (SELECT problem_id ${ATTEMPTS}) ORDER BY key`,
};

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function presentRows(rows) {
  // `serial` counts the rows of all families.
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'serial');
  const names = columns.map((column) => [camelCase(column), column]);
  return rows.map((row) => Object.fromEntries(names.map(([name, column]) => [name, row[column]])));
}

/** Everything that is kept about a family. */
export function exportFamily({ database, clock }, parentId) {
  return database.snapshot(async (transaction) => {
    const read = async (sql) => presentRows(await database.query(sql, { parentId }, transaction));
    const [parent] = await read(
      'SELECT id, auth_subject AS email, created_at FROM parents WHERE id = $parentId',
    );
    const exported = { exportedAt: clock.now(), parent };
    for (const [name, sql] of Object.entries(LISTS)) exported[name] = await read(sql);
    return exported;
  });
}
