import { problemsOfUnit } from '@tenleaf/rules';
import { presentProblems } from '../../../dev/gallery/galleryRoutes.js';
import { inspectProblems } from './inspectProblems.js';

const LEAST_SIZES = { prompt: 22, other: 16 };

// Words cost a screen more room than the same length of a figure's data does.
const lengthOf = ({ prompt, choices, answer, unit, figure }) =>
  [prompt, choices, answer, unit].join('').length + JSON.stringify(figure).length / 10;

export function longestOfEachKind(course) {
  return course.units.flatMap((unit) => {
    const shortestFirst = problemsOfUnit(unit).sort((a, b) => lengthOf(a) - lengthOf(b));
    const byKind = new Map(shortestFirst.map((problem) => [problem.kind, problem]));
    return presentProblems(course, unit, [...byKind.values()]);
  });
}

/** The keys for two turns: the right answer typed, then a miss, whose feedback is the longer. */
export function turnsOf({ type, choices, answer }) {
  if (type === 'choice') return [[choices[0] === answer ? '2' : '1']];
  return [[...answer], ['Backspace', answer.endsWith('9') ? '8' : '9', 'Enter']];
}

/** Plays these problems as one lesson of the gallery, and gives a line for each misfit. */
export async function findMisfits(page, problems) {
  await page.route('**/api/gallery/lessons/chosen', (route) =>
    route.fulfill({ json: { title: 'Chosen', problems } }),
  );
  await page.goto('/gallery?lesson=chosen&problem=1');
  await page.getByTestId(problems[0].id).waitFor();
  await page.evaluate(() => document.fonts.ready);
  return page.evaluate(inspectProblems, {
    leastSizes: LEAST_SIZES,
    problems: problems.map((problem) => ({
      id: problem.id,
      name: `${problem.key} ${problem.kind}`,
      hasFigure: Boolean(problem.figure),
      turns: turnsOf(problem),
    })),
  });
}
