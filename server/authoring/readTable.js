import Papa from 'papaparse';
import { OperatorError } from '../operatorError.js';
import { countOf } from '../wording.js';
import { columnForHeading, COLUMNS } from './columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_COLUMNS = 500;
const MAX_PROBLEM_ROWS = 100_000;
// A spreadsheet may save every empty row that it has.
const MAX_SHEET_ROWS = 1_100_000;

/** The row that names the most columns, and the delimiter with which it does. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_ROWS_ABOVE_HEADER }).data.map((cells, index) => {
      const headings = cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim());
      const columns = headings.map(columnForHeading);
      return { delimiter, number: index + 1, headings, columns, known: columns.filter(Boolean) };
    }),
  );
  return candidates.reduce((best, each) => (each.known.length > best.known.length ? each : best));
}

function checkHeader({ number, known }) {
  const names = known.map(({ name }) => name);
  const missing = COLUMNS.filter(({ name, isRequired }) => isRequired && !names.includes(name));
  if (missing.length) {
    const start = known.length ? `The header in row ${number} lacks` : 'No header row names';
    throw new OperatorError(
      `${start} these columns: ${missing.map(({ name }) => name).join(', ')}.`,
    );
  }
  const repeated = names.find((name, index) => names.indexOf(name) !== index);
  if (repeated)
    throw new OperatorError(`The header in row ${number} has column ${repeated} twice.`);
}

/** A CSV file's header and its rows with anything in them, numbered as a spreadsheet numbers them. */
export function readTable(fileText) {
  // Text pasted from a page brings no-break spaces, which an author can't tell from spaces.
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
  const header = findHeader(text);
  checkHeader(header);

  const { data, errors, meta } = Papa.parse(text, {
    delimiter: header.delimiter,
    preview: MAX_SHEET_ROWS,
  });
  // Past a stray quote the rows run together, so nothing that follows can be trusted.
  if (errors.length) {
    throw new OperatorError(
      `Row ${errors[0].row + 1} has a quote that is not closed or not doubled.`,
    );
  }

  const isHeaderAgain = (cells) => header.headings.every((heading, at) => heading === cells[at]);
  const rows = data
    .map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .slice(header.number)
    .filter(({ cells }) => cells.some(Boolean) && !isHeaderAgain(cells));

  if (meta.truncated || rows.length > MAX_PROBLEM_ROWS) {
    throw new OperatorError(
      `There are over ${countOf(MAX_PROBLEM_ROWS, 'row')}. Load a few units at a time.`,
    );
  }
  if (!rows.length) throw new OperatorError('There are no problems under the header.');
  return { header, rows };
}
