import { randomUUID } from 'node:crypto';

const BATCH = 500;

function compare(stored, wanted) {
  const unmatched = new Map(stored.map((row) => [`${row.lessonId} ${row.hash}`, row]));
  const fresh = [];
  const moved = [];
  for (const problem of wanted) {
    const identity = `${problem.lessonId} ${problem.hash}`;
    const row = unmatched.get(identity);
    unmatched.delete(identity);
    if (!row) fresh.push(problem);
    else if (row.position !== problem.position) moved.push({ ...row, position: problem.position });
  }
  return { fresh, moved, outdated: [...unmatched.values()] };
}

/** Makes these the lessons' live problems. One that changed is retired, and a new row replaces it. */
export async function saveProblems(database, lessons, { origin, transaction, onProgress }) {
  const { Problem } = database.models;
  const stored = await Problem.findAll({
    attributes: ['id', 'key', 'lessonId', 'hash', 'position'],
    where: { lessonId: lessons.map(({ id }) => id), retiredAt: null },
    raw: true,
    transaction,
  });
  const wanted = lessons.flatMap(({ id, problems }) =>
    problems.map((problem, index) => ({ ...problem, lessonId: id, position: index + 1 })),
  );
  const { fresh, moved, outdated } = compare(stored, wanted);

  await database.query(
    'UPDATE problems SET retired_at = now() WHERE id = ANY ($ids)',
    { ids: outdated.map(({ id }) => id) },
    transaction,
  );
  await database.query(
    `UPDATE problems SET position = moved.position
     FROM json_to_recordset($moved) AS moved (id uuid, position integer) WHERE problems.id = moved.id`,
    { moved: JSON.stringify(moved) },
    transaction,
  );
  for (let start = 0; start < fresh.length; start += BATCH) {
    const rows = fresh
      .slice(start, start + BATCH)
      .map((problem) => ({ ...problem, id: randomUUID(), origin }));
    await database.insertMany(Problem, rows, transaction);
    onProgress?.(start + rows.length, fresh.length);
  }

  const outdatedKeys = new Set(outdated.map(({ key }) => key));
  const changed = fresh.filter(({ key }) => outdatedKeys.has(key)).length;
  return { added: fresh.length - changed, changed, removed: outdated.length - changed };
}
