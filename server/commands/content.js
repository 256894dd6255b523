import { resolve } from 'node:path';
import { buildCourse } from '@tenleaf/content';
import { doubtedAnswers } from '@tenleaf/content/doubts';
import { Command } from 'commander';
import { readCourseFile } from '../authoring/courseFile.js';
import { exportCourse } from '../authoring/exportCourse.js';
import { lessonsOf, problemsOf } from '../authoring/fitToCourse.js';
import { loadCourse } from '../authoring/loadCourse.js';
import { readCourse } from '../course/readCourse.js';
import { runCommand } from '../operatorError.js';
import { countOf } from '../wording.js';
import { withDatabase } from './withDatabase.js';

async function check(path) {
  console.log(`Checking ${path}…`);
  // npm runs a script from the project's root, wherever it was typed.
  const file = await readCourseFile(resolve(process.env.INIT_CWD ?? '', path));
  if (file.ignored.length) console.log(`Unknown columns, ignored: ${file.ignored.join(', ')}`);

  const { units } = file.course;
  const lessons = lessonsOf(units);
  const sizes = { unit: units, lesson: lessons, problem: problemsOf(lessons) };
  const counts = Object.entries(sizes).map(([noun, { length }]) => countOf(length, noun));
  console.log(`The file is sound: ${counts.join(', ')}.`);
  // A solver can misread an author's wording, so these don't stop a load.
  for (const doubt of doubtedAnswers(file.course)) {
    console.log(`Look again at ${file.locate(doubt)}: it ${doubt.message}`);
  }
  return file;
}

function describeChanges({ units, lessons, problems }) {
  const lines = Object.entries({ unit: units, lesson: lessons }).flatMap(([noun, keys]) => [
    ...keys.added.map((key) => `Added ${noun} ${key}`),
    ...keys.changed.map((key) => `Changed ${noun} ${key}`),
  ]);
  if (!lines.length) return 'Nothing changed: the course already has all of this.';
  const { added, changed, removed } = problems;
  return `${lines.join('\n')}\nProblems: ${added} added, ${changed} changed, ${removed} removed.`;
}

async function load(path) {
  const file = await check(path);
  const showProgress = (saved, all) => console.log(`Saving problems: ${saved} of ${all}`);
  const changes = await withDatabase((database) => loadCourse(database, file, showProgress));
  console.log(describeChanges(changes));
}

async function print({ builtIn, ...options }) {
  const course = await (builtIn ? buildCourse() : withDatabase(readCourse));
  // A reader such as `head` may stop early.
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
  });
  process.stdout.write(exportCourse(course, options));
}

const program = new Command('npm run content --')
  .description('Checks, loads and exports units as JSON or CSV. The database is at DATABASE_URL.')
  .addHelpText(
    'after',
    `
Examples:
  npm run --silent content -- export --unit g3-u1 --csv > unit.csv
  npm run content -- load unit.csv

The file formats are in docs/back-office.md, and docs/sample-unit.csv is a whole new unit.`,
  );

program
  .command('check <file>')
  .description('list every error in a file; needs no database')
  .action(check);

program
  .command('load <file>')
  .description('add or change the units in a file, all or nothing')
  .action(load);

program
  .command('export')
  .description('print the course as JSON')
  .option('--built-in', "the course as it ships, without authors' edits; needs no database")
  .option('--csv', 'as CSV, for a spreadsheet')
  .option('--unit <key>', 'just one unit, such as g3-u1')
  .action(print);

await runCommand(() => program.parseAsync());
