import { hashOf, LESSON_FIELDS, pick, PROBLEM_FIELDS, UNIT_FIELDS } from './fields.js';
import { saveProblems } from './saveProblems.js';

/** Runs `work(transaction, state)` as the only change under way to the course. */
export function withCourseLock(database, work) {
  return database.transaction(async (transaction) =>
    work(transaction, await database.models.CourseState.findOne({ transaction, lock: true })),
  );
}

/** Saves units or lessons by key, and lists the keys that it `added` and `changed`. */
async function createWriter(Model, { origin, transaction }) {
  const rows = new Map((await Model.findAll({ transaction })).map((row) => [row.key, row]));
  const tally = { added: [], changed: [] };

  async function save(fields, hash) {
    const row = rows.get(fields.key) ?? Model.build();
    const isAuthors = !row.isNewRecord && row.hash !== row.builtInHash;
    const isWritten = row.hash !== hash && !(origin === 'builtIn' && isAuthors);
    if (isWritten) {
      tally[row.isNewRecord ? 'added' : 'changed'].push(fields.key);
      row.set({ ...fields, hash });
    }
    if (origin === 'builtIn') row.builtInHash = hash;
    await row.save({ transaction });
    return { id: row.id, isWritten };
  }

  return { save, tally };
}

const withHash = (problem) => ({ ...problem, hash: hashOf(pick(problem, PROBLEM_FIELDS)) });

/**
 * Saves whole units, in which everything has its key, and says what changed. With the origin
 * `builtIn`, a unit's or lesson's row that an author has edited is left as it is, problems and all.
 */
export async function saveCourse(database, units, options) {
  const unitWriter = await createWriter(database.models.Unit, options);
  const lessonWriter = await createWriter(database.models.Lesson, options);
  const writtenLessons = [];

  for (const unit of units) {
    const unitFields = pick(unit, UNIT_FIELDS);
    const { id: unitId } = await unitWriter.save(unitFields, hashOf(unitFields));

    for (const lesson of unit.lessons) {
      const fields = pick(lesson, LESSON_FIELDS);
      const problems = lesson.problems.map(withHash);
      const hash = hashOf([fields, problems.map((problem) => problem.hash)]);
      const { id, isWritten } = await lessonWriter.save({ ...fields, unitId }, hash);
      if (isWritten) writtenLessons.push({ id, problems });
    }
  }

  const problems = await saveProblems(database, writtenLessons, options);
  if (unitWriter.tally.changed.length || writtenLessons.length) {
    await database.query(
      'UPDATE course_state SET revision = revision + 1',
      {},
      options.transaction,
    );
  }
  return { units: unitWriter.tally, lessons: lessonWriter.tally, problems };
}
