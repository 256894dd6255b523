// For authors: builds some units, checks them and prints samples. See docs/course.md.
import { parseArgs } from 'node:util';
import { auditTotals, auditUnit } from './checker/index.js';
import { groupBy, measure, percent, problemsOf, unsolvedIn } from './checker/measure.js';
import { buildCourse } from './index.js';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { show: { type: 'boolean' }, kind: { type: 'string' } },
});

const oneLine = (text) => text.replaceAll('\n', ' ⏎ ');

function printProblem(problem) {
  const { kind, difficulty, prompt, figure, choices, choiceFigures, answer, unit } = problem;
  const mistakes = problem.mistakes.map(({ given, mistake }) => `${given} ${mistake}`);
  const lines = [
    `${kind} ${difficulty}: ${oneLine(prompt)}  →  ${answer} ${unit ?? ''}`,
    figure && JSON.stringify(figure),
    choices && `[ ${(choiceFigures?.map((tile) => JSON.stringify(tile)) ?? choices).join(' | ')} ]`,
    oneLine(problem.steps.join(' ¶ ')),
    mistakes.length && `✗ ${mistakes.join(', ')}`,
  ];
  console.log(`  ${lines.filter(Boolean).join('\n      ')}`);
}

function printSamples({ lessons }) {
  for (const { title, standards, problems } of lessons.slice(0, -1)) {
    const kinds = groupBy(problems, ({ kind }) => kind).flatMap(([, members]) => members);
    const samples = options.kind
      ? kinds.filter(({ kind }) => kind === options.kind)
      : groupBy(kinds, ({ kind, difficulty }) => kind + difficulty).map(([, [first]]) => first);
    if (samples.length) console.log(`\n${title} (${standards.join(', ')})`);
    samples.forEach(printProblem);
  }
}

function printMeasures(name, units) {
  const { totals, shares } = measure(units);
  const secondWay = 1 - units.flatMap(unsolvedIn).length / totals.problems;
  const parts = Object.entries({ ...shares, secondWay }).map(
    ([quality, share]) => `${quality} ${percent(share)}`,
  );
  const sizes = ['lessons', 'problems', 'namedMistakes'].map(
    (total) => `${totals[total]} ${total}`,
  );
  console.log(`${name}: ${[...sizes, ...parts].join(', ')}`);
}

/** One line for each sort of fault in each kind, since a template repeats its faults. */
function printFaults(faults, problems = []) {
  const problemAt = (path) => problems.find(({ key }) => key === path);
  const sortOf = ({ path, field, message }) =>
    [problemAt(path)?.kind ?? path, field, message.replace(/".*?"|[\d/.]+/gs, '')].join();
  for (const [, [{ path, field, message }, ...more]] of groupBy(faults, sortOf)) {
    const problem = problemAt(path);
    console.log(
      oneLine(`  FAULT ${path} ${field} ${message}${more[0] ? ` (+${more.length})` : ''}`),
    );
    if (problem) console.log(`      ${problem.kind}: ${oneLine(problem.prompt)}`);
    process.exitCode = 1;
  }
}

const course = await buildCourse({
  only: positionals.length ? positionals : undefined,
  onBrokenUnit(key, error) {
    console.log(`${key} could not be built: ${error.stack}`);
    process.exitCode = 1;
  },
});

for (const unit of course.units) {
  if (options.show || options.kind) printSamples(unit);
  printMeasures(`${unit.key} ${unit.title}`, [unit]);
  const unsolved = groupBy(unsolvedIn(unit), ({ kind }) => kind).map(([kind]) => kind);
  if (unsolved.length) console.log(`  no second way for: ${unsolved.join(', ')}`);
  printFaults(auditUnit(unit), problemsOf(unit));
}
if (course.units.length > 1) printMeasures('In all', course.units);
if (!course.units.length) console.log('No unit was built. Name one as g4-u2, or a grade as g4.');
if (!positionals.length) printFaults(auditTotals(course));
