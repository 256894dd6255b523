// The CSV layout: one row for each problem, with its unit and lesson beside it.
import { guardCell, looksLikeDate, unguardCell } from './cells.js';

/** A cell that can't be read. The message follows the column's name. */
export class CellError extends Error {}

// Each kind of cell can `write` a value and `read` it back. What `read` doesn't know stays text,
// and the course checker says what it should have been.
const text = { write: guardCell, read: unguardCell };

const wholeNumber = {
  write: String,
  read: (cell) => (/^\d+([.,]0{1,2})?$/.test(cell) ? parseInt(cell, 10) : cell),
};

const keyword = { write: String, read: (cell) => cell.toLowerCase() };

const ANSWERS = new Map(
  Object.entries({ yes: true, true: true, 1: true, no: false, false: false, 0: false }),
);
const yesOrNo = {
  write: (value) => (value ? 'yes' : 'no'),
  read: (cell) => ANSWERS.get(cell.toLowerCase()) ?? cell,
};

const list = {
  write: (items) => guardCell(items.join(', ') || 'none'),
  read: (cell) =>
    /^none$/i.test(cell)
      ? []
      : unguardCell(cell)
          .split(',')
          .map((item) => item.trim()),
};

const json = {
  write: JSON.stringify,
  read(cell) {
    try {
      return JSON.parse(cell);
    } catch (error) {
      throw new CellError(`is not JSON (${error.message})`);
    }
  },
};

const answer = {
  write: guardCell,
  read(cell, { mayHaveDecimalCommas }) {
    if (looksLikeDate(cell)) {
      throw new CellError(
        `is the date "${cell}". Spreadsheets turn fractions into dates: type it again after an apostrophe, as in '3/8`,
      );
    }
    if (!mayHaveDecimalCommas || !/^-?\d+,\d+$/.test(cell)) return unguardCell(cell);
    const withPoint = cell.replace(',', '.');
    if (/^-?[1-9]\d{0,2},\d{3}$/.test(cell)) {
      throw new CellError(`could be two numbers: type '${cell} for thousands, or '${withPoint}`);
    }
    return withPoint;
  },
};

const column = (name, level, field, kind, options) => ({ name, level, field, kind, ...options });
const isRequired = true;

/** A # in a name stands for 1, 2, 3…, and those columns make up a list. */
export const COLUMNS = [
  column('grade', 'unit', 'grade', wholeNumber, { isRequired }),
  column('unit_order', 'unit', 'order', wholeNumber, { isRequired }),
  column('chapter', 'unit', 'chapter', text, { isRequired }),
  column('unit_title', 'unit', 'title', text, { isRequired }),
  column('lesson_order', 'lesson', 'order', wholeNumber, { isRequired }),
  column('lesson_title', 'lesson', 'title', text),
  column('type', 'problem', 'type', keyword, { isRequired }),
  column('difficulty', 'problem', 'difficulty', wholeNumber, { isRequired }),
  column('prompt', 'problem', 'prompt', text, { isRequired }),
  column('answer', 'problem', 'answer', answer, { isRequired }),
  column('choice_#', 'problem', 'choices', answer),
  column('step_#', 'problem', 'steps', text),
  column('figure', 'problem', 'figure', json),
  column('choice_figures', 'problem', 'choiceFigures', json),
  column('form', 'problem', 'form', text),
  column('pad_keys', 'problem', 'keys', list),
  column('answer_unit', 'problem', 'unit', text),
  column('story', 'problem', 'story', yesOrNo),
  column('kind', 'problem', 'kind', text),
  column('wrong_answer_#', 'problem', 'mistakes', answer, { part: 'given' }),
  column('mistake_#', 'problem', 'mistakes', text, { part: 'mistake' }),
  column('standards', 'lesson', 'standards', list),
  column('builds_on', 'unit', 'buildsOn', text),
  column('unit_key', 'unit', 'key', text),
  column('lesson_key', 'lesson', 'key', text),
  column('problem_key', 'problem', 'key', text),
];

export const isNumbered = ({ name }) => name.includes('#');

/** The column for one item of a list. */
export const itemColumn = (listColumn, index) => ({
  ...listColumn,
  name: listColumn.name.replace('#', index + 1),
  index,
});

const squeeze = (heading) => heading.toLowerCase().replace(/[\s_-]/g, '');

/** The column that a heading names, however it is spaced or capitalized. */
export function columnForHeading(heading) {
  const [, stem, number] = /^(.*?)([1-9]\d?)?$/s.exec(squeeze(heading));
  const found = COLUMNS.find(({ name }) => squeeze(name) === (number ? `${stem}#` : stem));
  if (!found || !isNumbered(found)) return found;
  return number && itemColumn(found, number - 1);
}

/** The name of the column that holds a field such as `mistakes[1].given`, if one does. */
export function headingForField(level, fieldPath) {
  const [field, index = 0, part] = fieldPath.split(/[[\].]+/).filter(Boolean);
  const found = COLUMNS.find(
    (each) => each.level === level && each.field === field && (!part || each.part === part),
  );
  return found && itemColumn(found, Number(index)).name;
}
