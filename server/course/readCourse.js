import { LESSON_FIELDS, PROBLEM_FIELDS, UNIT_FIELDS } from './fields.js';

/** Gives each parent a list, under `name`, of the rows that point at it. */
function nest(parents, name, rows, foreignKey) {
  const lists = new Map(parents.map(({ id }) => [id, []]));
  for (const { [foreignKey]: parentId, ...row } of rows) lists.get(parentId).push(row);
  return parents.map((parent) => ({ ...parent, [name]: lists.get(parent.id) }));
}

/** The live course as `{ revision, units }`, in textbook order. */
export async function readCourse(database, transaction) {
  if (!transaction) return database.snapshot((own) => readCourse(database, own));

  const { CourseState, Unit, Lesson, Problem } = database.models;
  const read = (Model, fields, order, where) =>
    Model.findAll({ attributes: ['id', ...fields], where, order, raw: true, transaction });

  const { revision } = await CourseState.findOne({ transaction });
  const units = await read(Unit, UNIT_FIELDS, ['grade', 'order', 'key']);
  const lessons = await read(Lesson, ['unitId', ...LESSON_FIELDS], ['order', 'key']);
  const course = nest(units, 'lessons', lessons, 'unitId');

  // A unit at a time, so that a server which is reading it again goes on answering in between.
  for (const unit of course) {
    const where = { lessonId: unit.lessons.map(({ id }) => id), retiredAt: null };
    const problems = await read(Problem, ['lessonId', ...PROBLEM_FIELDS], ['position'], where);
    unit.lessons = nest(unit.lessons, 'problems', problems, 'lessonId');
  }
  return { revision, units: course };
}
