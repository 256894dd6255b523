import Papa from 'papaparse';
import { COLUMNS, isNumbered, itemColumn } from './columns.js';

// Without it, Excel garbles × and ÷.
const BYTE_ORDER_MARK = '\ufeff';

/** As many columns for each list as its longest needs, with the parts of one item side by side. */
function columnsFor(rows) {
  return COLUMNS.flatMap((column) => {
    if (!isNumbered(column)) return column;
    const parts = COLUMNS.filter(({ field }) => field === column.field);
    if (column !== parts[0]) return [];
    const lengths = new Set(rows.map(({ problem }) => problem[column.field]?.length ?? 0));
    const indexes = [...Array(Math.max(...lengths)).keys()];
    return indexes.flatMap((index) => parts.map((part) => itemColumn(part, index)));
  });
}

function writeCell(row, { level, field, index, part, kind }) {
  const whole = row[level][field];
  const item = index === undefined ? whole : whole?.[index];
  const value = part ? item?.[part] : item;
  return value == null ? '' : kind.write(value);
}

export function writeCsv({ units }) {
  const rows = units.flatMap((unit) =>
    unit.lessons.flatMap((lesson) => lesson.problems.map((problem) => ({ unit, lesson, problem }))),
  );
  const columns = columnsFor(rows);
  const table = Papa.unparse({
    fields: columns.map(({ name }) => name),
    data: rows.map((row) => columns.map((column) => writeCell(row, column))),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
