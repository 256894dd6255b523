// What any course file must get right for the app to play it. The built-in course is held to more.
import {
  ANSWER_FORMS,
  EXTRA_PAD_KEYS,
  markAnswer,
  MAX_ANSWER_LENGTH,
  readNumber,
  typeOnPad,
} from '@tenleaf/rules';
import { figureFaults } from '@tenleaf/rules/figures';
import { array, boolean, mixed, number, object, string, ValidationError } from 'yup';
import { DIFFICULTIES, PROBLEMS_PER_LESSON } from '../kit/sizes.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value) =>
  typeof value === 'string'
    ? value.isWellFormed() && !value.includes('\0')
    : Object.entries(value ?? {}).every((entry) => entry.every(isStorable));

const storable = (schema) =>
  schema.test('storable', 'has a character that cannot be stored', isStorable);

const text = (max) =>
  storable(string())
    .typeError('must be text')
    .matches(/\S/, 'must not be blank')
    .max(max, `must be at most ${max} characters`);

const whole = (min, max) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
};

const needed = (schema) => schema.defined('is missing').nonNullable('is missing');
const listOf = (item) => array(item && needed(item)).typeError('must be a list');
const record = (fields) => needed(object(fields).typeError('must be an object'));
const among = (values) => mixed().oneOf(values, `must be one of ${values.join(', ')}`);

const figureShape = storable(object().typeError('must be an object'));
const keyShape = text(100).nullable();

const unitShape = record({
  key: keyShape,
  grade: needed(whole(1, 6)),
  order: needed(whole(1, 999)),
  chapter: needed(text(100)),
  title: needed(text(100)),
  buildsOn: keyShape,
  lessons: needed(listOf()).min(1, 'must hold a lesson'),
});

const lessonShape = record({
  key: keyShape,
  order: needed(whole(1, 999)),
  title: text(100).nullable(),
  standards: listOf(text(30)).nullable(),
  problems: needed(listOf()).length(
    PROBLEMS_PER_LESSON,
    ({ value }) => `must hold exactly ${PROBLEMS_PER_LESSON} problems, not ${value.length}`,
  ),
});

const problemShape = record({
  key: keyShape,
  kind: keyShape,
  type: needed(among(['numeric', 'choice'])),
  difficulty: needed(among(DIFFICULTIES)),
  prompt: needed(text(500)),
  figure: figureShape.nullable(),
  choices: listOf(text(MAX_ANSWER_LENGTH)).nullable(),
  choiceFigures: listOf(figureShape).nullable(),
  answer: needed(text(MAX_ANSWER_LENGTH)),
  form: among(Object.keys(ANSWER_FORMS)).nullable(),
  keys: listOf(among(EXTRA_PAD_KEYS)).nullable(),
  unit: text(30).nullable(),
  story: boolean().typeError('must be true or false').nullable(),
  steps: listOf(text(500)).nullable(),
  mistakes: listOf(
    record({ given: needed(text(MAX_ANSWER_LENGTH)), mistake: needed(text(100)) }),
  ).nullable(),
});

function shapeFaults(shape, value) {
  try {
    shape.validateSync(value, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path, message }) => [path, message]);
  }
}

function* typedFaults(problem) {
  const { answer, form, choices } = problem;
  if (choices?.length) yield ['choices', 'belong only to a choice problem'];
  if (!readNumber(answer)) {
    yield ['answer', 'must be a number such as 12, 22.5, 3/8, 2 1/3 or -4'];
  } else if (markAnswer(problem, answer) !== 'correct') {
    yield ['answer', `is not written in the form asked for (${form})`];
  } else {
    const pad = { keys: problem.keys ?? EXTRA_PAD_KEYS };
    if (markAnswer(problem, typeOnPad(pad, answer.trim())) !== 'correct') {
      yield ['answer', "cannot be typed on this problem's pad"];
    }
  }
}

function* tileFaults({ answer, choices, choiceFigures }) {
  if (!(choices?.length >= 2 && choices.length <= 4)) {
    yield ['choices', 'must hold 2 to 4 tiles'];
    return;
  }
  if (!choices.includes(answer)) yield ['answer', 'must be one of the choices'];
  if (choices.some((choice) => choice !== choice.trim())) {
    yield ['choices', 'must not start or end with a space'];
  }
  const values = choices.map((choice) => readNumber(choice)?.value.toFraction() ?? choice);
  if (new Set(values).size < values.length) yield ['choices', 'has two tiles of one value'];
  if (choiceFigures && choiceFigures.length !== choices.length) {
    yield ['choiceFigures', 'must hold one figure for each choice'];
  }
}

function* playFaults(problem) {
  yield* problem.type === 'choice' ? tileFaults(problem) : typedFaults(problem);
  const tiles = (problem.choiceFigures ?? []).map((tile, at) => [`choiceFigures[${at}]`, tile]);
  for (const [field, figure] of [['figure', problem.figure], ...tiles]) {
    if (figure) yield* figureFaults(figure).map((message) => [field, message]);
  }
}

const located = (path, faults) => faults.map(([field, message]) => ({ path, field, message }));

/** A problem's faults, as `{ path, field, message }`. Without `keys`, its pad has every key. */
export function checkProblem(problem, path = '') {
  const faults = shapeFaults(problemShape, problem);
  return located(path, faults.length ? faults : [...playFaults(problem)]);
}

const childrenOf = (parents, field) =>
  parents.flatMap(({ value: parent, path }) =>
    (Array.isArray(parent?.[field]) ? parent[field] : []).map((value, index) => ({
      value,
      parentPath: path,
      path: `${path && `${path}.`}${field}[${index}]`,
    })),
  );

function repeats(entries, field, scopeOf = () => '') {
  const firstPaths = new Map();
  return entries
    .filter(({ value }) => value?.[field] != null)
    .flatMap((entry) => {
      const identity = JSON.stringify([scopeOf(entry), entry.value[field]]);
      const firstPath = firstPaths.get(identity);
      if (firstPath) return located(entry.path, [[field, `is already used by ${firstPath}`]]);
      firstPaths.set(identity, entry.path);
      return [];
    });
}

/** A course file's faults, such as `{ path: 'units[0].lessons[1]', field: 'order', message }`. */
export function checkCourse(course) {
  const courseShape = record({ units: needed(listOf()).min(1, 'must hold a unit') });
  const units = childrenOf([{ value: course, path: '' }], 'units');
  const lessons = childrenOf(units, 'lessons');
  const problems = childrenOf(lessons, 'problems');
  return [
    ...located('', shapeFaults(courseShape, course)),
    ...units.flatMap(({ value, path }) => located(path, shapeFaults(unitShape, value))),
    ...lessons.flatMap(({ value, path }) => located(path, shapeFaults(lessonShape, value))),
    ...problems.flatMap(({ value, path }) => checkProblem(value, path)),
    ...[units, lessons, problems].flatMap((entries) => repeats(entries, 'key')),
    ...repeats(units, 'order', ({ value }) => value.grade),
    ...repeats(lessons, 'order', ({ parentPath }) => parentPath),
  ];
}
