// Works out which stored unit or lesson each one in a file stands for, and what may not be done.
import { completeProblems } from './completeProblems.js';

export const lessonsOf = (units) => units.flatMap(({ lessons }) => lessons);
export const problemsOf = (lessons) => lessons.flatMap(({ problems }) => problems);
const keysOf = (records) => new Set(records.map(({ key }) => key));

/** Hands out `prefix01`, `prefix02`…, skipping those that any of `records` has. */
function keyMaker(records) {
  const taken = keysOf(records);
  return (prefix) => {
    for (let number = 1; ; number += 1) {
      const key = prefix + String(number).padStart(2, '0');
      if (taken.has(key)) continue;
      taken.add(key);
      return key;
    }
  };
}

/** The stored sibling at this one's place, unless the file names it by key, and so places it itself. */
const holderOfPlace = (given, siblings, namedKeys) =>
  siblings.find(({ order, key }) => order === given.order && !namedKeys.has(key));

function fitUnit(given, { storedUnits, namedUnits, newUnitKey }, report) {
  const sameGrade = storedUnits.filter(({ grade }) => grade === given.grade);
  const holder = holderOfPlace(given, sameGrade, namedUnits);
  // With no key, only the same place and title make it the same unit, so none is replaced by a slip.
  const stored = storedUnits.find((unit) =>
    given.key ? unit.key === given.key : unit === holder && unit.title === given.title,
  );

  if (holder && stored?.order !== given.order) {
    report(
      'order',
      `is taken by "${holder.title}". Choose another, or give its key, ${holder.key}, to change that unit`,
    );
  }
  if (stored && stored.grade !== given.grade) {
    report(
      'grade',
      `must stay ${stored.grade} for unit ${stored.key}. For a new unit, leave out the keys`,
    );
  }
  const key = given.key ?? stored?.key ?? newUnitKey(`g${given.grade}-own`);
  return { ...given, key, buildsOn: given.buildsOn ?? stored?.buildsOn, stored };
}

function fitLesson(given, unit, { storedLessonKeys, namedLessons, newLessonKey }, report) {
  const siblings = unit.stored?.lessons ?? [];
  const holder = holderOfPlace(given, siblings, namedLessons);
  const stored = given.key ? siblings.find(({ key }) => key === given.key) : holder;

  if (holder && stored?.order !== given.order) report('order', `is taken by "${holder.title}"`);
  if (!stored && storedLessonKeys.has(given.key)) {
    report('key', 'belongs to a lesson of another unit. For a new lesson, leave out the keys');
  }
  return {
    ...given,
    key: given.key ?? stored?.key ?? newLessonKey(`${unit.key}-lesson`),
    title: given.title ?? stored?.title ?? unit.title,
    standards: given.standards ?? stored?.standards ?? [],
  };
}

/** Gives the file's `units` with every key and default filled in, and the `faults` in loading them. */
export function fitToCourse(givenUnits, storedUnits) {
  const faults = [];
  const reporter = (path) => (field, message) => faults.push({ path, field, message });
  const storedLessons = lessonsOf(storedUnits);
  const known = {
    storedUnits,
    storedLessonKeys: keysOf(storedLessons),
    namedUnits: keysOf(givenUnits),
    namedLessons: keysOf(lessonsOf(givenUnits)),
    newUnitKey: keyMaker([...storedUnits, ...givenUnits]),
    newLessonKey: keyMaker([...storedLessons, ...lessonsOf(givenUnits)]),
  };

  const units = givenUnits.map((givenUnit, unitAt) => {
    const report = reporter(`units[${unitAt}]`);
    const unit = fitUnit(givenUnit, known, report);
    const isFoundation = ({ key, grade }) => key === unit.buildsOn && grade === unit.grade - 1;
    const isNewLink = unit.buildsOn && unit.buildsOn !== unit.stored?.buildsOn;
    if (isNewLink && ![...storedUnits, ...givenUnits].some(isFoundation)) {
      report('buildsOn', 'must be the key of a unit in the grade below');
    }
    const lessons = unit.lessons.map((lesson, lessonAt) => {
      const path = `units[${unitAt}].lessons[${lessonAt}]`;
      return { ...fitLesson(lesson, unit, known, reporter(path)), path };
    });
    return { ...unit, lessons };
  });

  const lessons = lessonsOf(units);
  const replaced = keysOf(lessons);
  const untouched = problemsOf(storedLessons.filter(({ key }) => !replaced.has(key)));
  const usedElsewhere = keysOf(untouched);
  const newProblemKey = keyMaker([...untouched, ...problemsOf(lessons)]);
  for (const lesson of lessons) {
    lesson.problems = completeProblems(lesson.problems, lesson.key, newProblemKey);
    lesson.problems.forEach(({ key }, at) => {
      if (!usedElsewhere.has(key)) return;
      reporter(`${lesson.path}.problems[${at}]`)('key', 'belongs to a problem of another lesson');
    });
  }
  return { units, faults };
}
