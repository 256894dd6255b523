import { lazy, string } from 'yup';
import { lineLabel, roughValue } from '../values.js';
import {
  color,
  flag,
  format,
  integer,
  label,
  labels,
  list,
  record,
  scaleFaults,
  size,
  value,
  word,
} from './fields.js';

const plainOr = (plain, detailed) =>
  lazy((given) => (typeof given === 'object' ? detailed : plain));

const digits = (longest) =>
  string()
    .max(longest)
    .matches(/^[\d?]+(\.[\d?]+)?$/)
    .required();

const unknownDigitFaults = (texts) => [
  texts.join('').split('?').length > 2 && 'only one digit may be ?',
];

export const numberLine = format(
  {
    min: value,
    max: value,
    step: size,
    labels: list(plainOr(value, record({ at: value, text: label(9) })), 0, 13).optional(),
    points: list(record({ at: value, label: label(9).optional() }), 0, 6).optional(),
    jumps: list(record({ from: value, to: value, label: label(8).optional() }), 0, 12).optional(),
    ray: record({ from: value, toward: word('left', 'right'), closed: flag.required() }).optional(),
  },
  ({ labels: given = [], points = [], jumps = [], ray, ...scale }) => [
    scaleFaults(scale, 40, [
      ...[...given.map(lineLabel), ...points].map(({ at }) => at),
      ...jumps.flatMap(({ from, to }) => [from, to]),
      ...(ray ? [ray.from] : []),
    ]),
    jumps.some(({ from, to }) => roughValue(from) === roughValue(to)) && 'a jump goes nowhere',
  ],
);

export const doubleNumberLine = format(
  { lines: list(record({ name: label(16), labels: labels(5, 2, 6) }), 2, 2) },
  ({ lines: [upper, lower] }) => [
    upper.labels.length !== lower.labels.length && 'the lines need the same number of labels',
  ],
);

export const column = format(
  { operator: word('+', '−', '×'), numbers: list(digits(8), 2, 4), result: digits(9).optional() },
  ({ numbers, result }) => [
    unknownDigitFaults([...numbers, result]),
    !result && numbers.join('').includes('?') && 'a missing digit needs a result',
  ],
);

export const longDivision = format(
  {
    dividend: digits(7),
    divisor: digits(4),
    quotient: string().matches(/^[\d?.]{1,7}( R [\d?]{1,3})?$/),
  },
  ({ dividend, divisor, quotient }) => unknownDigitFaults([dividend, divisor, quotient]),
);

export const areaModel = format(
  {
    columns: list(label(6), 1, 4),
    rows: list(label(6), 1, 3),
    cells: list(labels(6, 1, 4), 1, 3).optional(),
  },
  ({ columns, rows, cells }) => [
    cells &&
      (cells.length !== rows.length || cells.some((row) => row.length !== columns.length)) &&
      'cells must match the rows and columns',
  ],
);

const tapePart = record({ size: size.optional(), label: label(10).optional(), color, empty: flag });
const total = label(14).optional();

export const tape = format({
  rows: list(record({ name: label(10).optional(), parts: list(tapePart, 1, 12), total }), 1, 3),
  total,
});

// A bundle of five tally marks is about as wide as four characters.
const cellLength = (cell) =>
  cell.tally == null ? String(cell).length : Math.ceil(cell.tally / 5) * 4;

function tableFaults({ header, rows }) {
  const lines = header ? [header, ...rows] : rows;
  if (lines.some((line) => line.length !== rows[0].length)) return ['the rows differ in length'];
  const mostLines = lines.flat().some((cell) => /\d\/\d/.test(cell)) ? 4 : 5;
  const width = rows[0].reduce(
    (sum, _, index) => sum + 1 + Math.max(...lines.map((line) => cellLength(line[index]))),
    0,
  );
  return [
    lines.length > mostLines && `there are over ${mostLines} lines`,
    width > 32 && `the table is ${width} characters wide, and 32 fit`,
  ];
}

export const table = format(
  {
    header: list(label(24), 1, 7).optional(),
    rows: list(list(plainOr(label(24), record({ tally: integer(0, 20) })), 1, 7), 1, 5),
    rowHeaders: flag,
  },
  tableFaults,
);
