import { isDeepStrictEqual } from 'node:util';
import { CellError, headingForField } from './columns.js';
import { readTable } from './readTable.js';

function place(record, { field, index, part }, value) {
  if (index === undefined) {
    record[field] = value;
    return;
  }
  const items = (record[field] ??= []);
  items[index] = part ? { ...items[index], [part]: value } : value;
}

/** One row as its `unit`, `lesson` and `problem`, without the cells that are blank or unreadable. */
function readRow({ number, cells }, header, report) {
  const row = { number, unit: {}, lesson: {}, problem: {} };
  const dialect = { mayHaveDecimalCommas: header.delimiter !== ',' };

  if (cells.slice(header.columns.length).some(Boolean)) {
    report(number, null, 'has more cells than the header. Put quotes around text with a delimiter');
  }
  header.columns.forEach((column, at) => {
    if (!column || !cells[at]) return;
    try {
      place(row[column.level], column, column.kind.read(cells[at], dialect));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      report(number, column.name, error.message);
    }
  });
  // A blank cell in the middle of a list leaves no gap.
  for (const field of ['choices', 'steps', 'mistakes'])
    row.problem[field] &&= row.problem[field].flat();
  return row;
}

/** A merged cell is saved in its first row alone. */
function fillPlacesDown(rows) {
  rows.forEach(({ unit, lesson }, index) => {
    const above = rows[index - 1];
    unit.grade ??= above?.unit.grade;
    unit.order ??= above?.unit.order;
    lesson.order ??= above?.lesson.order;
  });
}

/** Groups rows by unit or by lesson, each with the `fields` that its rows must agree on. */
function groupRows(rows, level, report) {
  const groups = new Map();
  for (const row of rows) {
    const identity = `${row.unit.grade} ${row[level].order}`;
    if (!groups.has(identity)) groups.set(identity, { rows: [], fields: {}, rowOfField: {} });
    const { fields, rowOfField, rows: members } = groups.get(identity);
    members.push(row);

    for (const [field, value] of Object.entries(row[level])) {
      fields[field] ??= value;
      rowOfField[field] ??= row.number;
      const isNewHere = !isDeepStrictEqual(value, members.at(-2)?.[level][field]);
      if (isNewHere && !isDeepStrictEqual(value, fields[field])) {
        const message = `is "${value}", but row ${rowOfField[field]} of the same ${level} has "${fields[field]}"`;
        report(row.number, headingForField(level, field), message);
      }
    }
  }
  return [...groups.values()];
}

const cellName = (row, column) => (column ? `row ${row}, column ${column}` : `row ${row}`);

/** Turns a fault's place in the course, such as `units[0].lessons[1]`, into its place in the file. */
const locateIn = (units) => (fault) => {
  const [unitAt, lessonAt, problemAt] = fault.path.match(/\d+/g);
  const unit = units[unitAt];
  const lesson = unit.lessons[lessonAt];
  if (problemAt)
    return cellName(lesson.rows[problemAt].number, headingForField('problem', fault.field));

  const { rows, rowOfField } = lesson ?? unit;
  if (fault.field === 'problems') {
    return `${cellName(rows[0].number, 'lesson_order')} (the lesson that ends at row ${rows.at(-1).number})`;
  }
  const heading = headingForField(lesson ? 'lesson' : 'unit', fault.field);
  return cellName(rowOfField[fault.field] ?? rows[0].number, heading);
};

export function readCsv(text) {
  const { header, rows: tableRows } = readTable(text);
  const faults = [];
  const report = (row, column, message) => faults.push({ where: cellName(row, column), message });

  const rows = tableRows.map((row) => readRow(row, header, report));
  fillPlacesDown(rows);
  const groups = groupRows(rows, 'unit', report).map((unit) => ({
    ...unit,
    lessons: groupRows(unit.rows, 'lesson', report),
  }));

  const units = groups.map((unit) => ({
    ...unit.fields,
    lessons: unit.lessons.map((lesson) => ({
      ...lesson.fields,
      problems: lesson.rows.map(({ problem }) => problem),
    })),
  }));
  const ignored = header.headings.filter((heading, at) => heading && !header.columns[at]);
  return { course: { units }, faults, ignored, locate: locateIn(groups) };
}
