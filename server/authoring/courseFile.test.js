import assert from 'node:assert/strict';
import { readFileSync, truncateSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { createScratchFolder } from '../../test/support/scratchFolder.js';
import { readCourseFile } from './courseFile.js';
import { writeCsv } from './writeCsv.js';

const SAMPLE = readFileSync(new URL('../../docs/sample-unit.csv', import.meta.url), 'utf8');
const [HEADER, ...ROWS] = Papa.parse(SAMPLE.trim()).data;

const folder = createScratchFolder();
const read = async (content, name = 'unit.csv') =>
  (await readCourseFile(folder.write(name, content))).course;
const errorsIn = (...file) => read(...file).then(assert.fail, ({ message }) => message.split('\n'));
const problemsIn = (course) => course.units[0].lessons[0].problems;
const clean = await read(SAMPLE);

/** The sample, with `{ rowNumber: { column: cell } }` written over it. */
function sampleWith(edits, options) {
  const rows = ROWS.map((cells, at) =>
    HEADER.map((name, index) => edits[at + 2]?.[name] ?? cells[index]),
  );
  return Papa.unparse([HEADER, ...rows], options);
}

const withCells = (change) =>
  Papa.unparse([
    HEADER,
    ...ROWS.map((cells, row) => cells.map((cell, column) => change(cell, row, column))),
  ]);

const SAVED_FORMS = {
  semicolons: sampleWith({}, { delimiter: ';' }),
  tabs: sampleWith({}, { delimiter: '\t' }),
  'a sep= line': `sep=;\r\n${sampleWith({}, { delimiter: ';' })}`,
  'a byte-order mark, CRLF and quotes everywhere': `\ufeff${sampleWith({}, { quotes: true })}`,
  'mixed line ends': sampleWith({}).replace('\r\n', '\n'),
  'a title above the header': `Grade 3; fractions, draft\n\n${sampleWith({})}`,
  'headings in capitals, with spaces': Papa.unparse([
    HEADER.map((name) => ` ${name.toUpperCase().replace('_', ' ')}`),
    ...ROWS,
  ]),
  'empty rows': Papa.unparse([HEADER, ...ROWS.flatMap((cells) => [HEADER.map(() => ''), cells])]),
  'columns in another order, and notes': Papa.unparse(
    [HEADER, ...ROWS].map((cells) => ['notes', ...cells.toReversed()]),
  ),
  'spaces around cells': withCells((cell) => ` ${cell} `),
  'no-break spaces': withCells((cell) => cell.replaceAll(' ', '\u00a0')),
  'no apostrophes': withCells((cell) => cell.replace(/^'/, '')),
  "the unit's cells merged": withCells((cell, row, column) => (row > 0 && column < 6 ? '' : cell)),
};

test('the sample is read as it is written', () => {
  const { type, difficulty, answer, choices } = problemsIn(clean)[36];
  assert.deepEqual([type, difficulty, answer, choices], ['choice', 3, '=', ['<', '=', '>']]);
  assert.deepEqual(problemsIn(clean)[0].figure.wholes, [{ parts: 2, filled: 1 }]);
});

for (const [form, text] of Object.entries(SAVED_FORMS)) {
  test(`a file with ${form} is read the same`, async () =>
    assert.deepEqual(await read(text), clean));
}

test('every error comes at once, with its row and column', async () => {
  const edits = {
    2: { answer: '2-Jan' },
    3: { figure: '{"type":"fractions"' },
    4: { figure: '{"type":"hologram"}' },
    5: { answer: 'a quarter' },
    6: { answer: '1234567890123' },
    7: { difficulty: 'hard', prompt: '' },
    10: { unit_title: 'Another title' },
    40: { answer: '≥' },
  };
  const errors = await errorsIn(`A title row\n${sampleWith(edits)}\n${Papa.unparse([ROWS[0]])}`);
  const expected = [
    /^row 3, column answer: is the date "2-Jan"/,
    /^row 3, column lesson_order .*row 53.*exactly 50 problems, not 51/,
    /^row 4, column figure: is not JSON/,
    /^row 5, column figure: /,
    /^row 6, column answer: must be a number/,
    /^row 7, column answer: cannot be typed/,
    /^row 8, column difficulty: must be one of 1, 2, 3/,
    /^row 8, column prompt: is missing/,
    /^row 11, column unit_title: is "Another title", but row 3/,
    /^row 41, column answer: must be one of the choices/,
    /^$/,
    /^10 errors/,
  ];
  expected.forEach((pattern, line) => assert.match(errors[line], pattern));
});

test('a fraction that became a date is caught in any spelling, among the choices too', async () => {
  for (const date of [
    '8-Mar',
    'Mar-08',
    '08. Mär',
    '3/8/2026',
    '2026-03-08 00:00:00',
    '08.03.26',
  ]) {
    const [error] = await errorsIn(sampleWith({ 40: { choice_3: date } }));
    assert.match(error, /^row 40, column choice_3: is the date/);
  }
});

test('beside semicolons a decimal comma is read, unless it could mean thousands', async () => {
  const withAnswer = (answer) => sampleWith({ 2: { answer } }, { delimiter: ';' });
  assert.equal(problemsIn(await read(withAnswer('0,125')))[0].answer, '0.125');
  assert.match(
    (await errorsIn(withAnswer('1,250')))[0],
    /^row 2, column answer: could be two numbers/,
  );
});

test('exported cells cannot run as formulas or turn into dates, and come back unchanged', async () => {
  const piece = fc.constantFrom(...'=+-@\t\n\'",; ×', '3/8', '0.50', '8-Mar', 'TRUE', 'SUM(A1)');
  const prompts = fc.array(
    fc.string({ unit: piece, maxLength: 4 }).map((text) => text.trimEnd() || '3/8'),
    { minLength: 50, maxLength: 50 },
  );
  const property = fc.asyncProperty(prompts, async (texts) => {
    const course = structuredClone(clean);
    problemsIn(course).forEach((problem, at) => (problem.prompt = texts[at]));
    const csv = writeCsv(course);
    const risky = Papa.parse(csv)
      .data.flat()
      .filter((cell) => /^[\s=+\-@]|^(\d+\/\d+|0\.50)$/.test(cell));
    assert.deepEqual(risky, []);
    assert.deepEqual(await read(csv), course);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

const UNUSABLE = [
  ['', /is empty/],
  [Buffer.from(SAMPLE, 'latin1'), /save it as "CSV UTF-8"/],
  ['Dear team,\nhere is the unit.', /No header row names these columns: grade, /],
  [SAMPLE.replace('answer', 'solution'), /row 1 lacks these columns: answer\./],
  [SAMPLE.replace('choice_1', 'Answer'), /column answer twice/],
  [HEADER.join(), /no problems under the header/],
  [SAMPLE.replace('What', '"What'), /Row 2 has a quote/],
  [SAMPLE.replace('What', 'So, what'), /row 2: has more cells than the header/],
  ['{\n "units": [1 2]}', /not valid JSON.*line 2,? column 14/, 'unit.json'],
  ['[]', /the file: must be an object/, 'unit.json'],
  ['{"units":[{"grade":9}]}', /units\[0\]\.grade: must be a whole number from 1 to 6/, 'unit.json'],
];

test("a file that can't be used says why", async () => {
  for (const [content, reason, name] of UNUSABLE) await assert.rejects(read(content, name), reason);
  await assert.rejects(readCourseFile(folder.path), /Can't read the file/);
});

test('a file over 50 MB is refused', async () => {
  const path = folder.write('huge.csv', SAMPLE);
  truncateSync(path, 50_000_001);
  await assert.rejects(readCourseFile(path), /over 50 MB/);
});
