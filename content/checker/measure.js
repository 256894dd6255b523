import { secondOpinion } from './secondWay.js';

export const problemsOf = (unit) => unit.lessons.flatMap((lesson) => lesson.problems);

/** The items in groups, as `[name, members]`. */
export function groupBy(items, nameOf) {
  const groups = new Map();
  for (const item of items) {
    const name = nameOf(item);
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(item);
  }
  return [...groups];
}

export const percent = (share) => `${Math.round(share * 1000) / 10}%`;

/** The totals of some units, and the share of their problems that has each quality. */
export function measure(units) {
  const problems = units.flatMap(problemsOf);
  const shareOf = (has) => problems.filter(has).length / problems.length;
  const mistakes = problems.flatMap((problem) => problem.mistakes.map(({ mistake }) => mistake));
  return {
    totals: {
      units: units.length,
      lessons: units.flatMap((unit) => unit.lessons).length,
      problems: problems.length,
      namedMistakes: new Set(mistakes).size,
    },
    shares: {
      typed: shareOf((problem) => problem.type === 'numeric'),
      figure: shareOf((problem) => problem.figure || problem.choiceFigures),
      story: shareOf((problem) => problem.story),
      withMistakes: shareOf((problem) => problem.mistakes.length),
    },
  };
}

/** The problems whose key no solver works out a second way. */
export const unsolvedIn = (unit) =>
  problemsOf(unit).filter((problem) => !secondOpinion(problem, unit.chapter).solved);
