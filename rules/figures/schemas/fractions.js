import { lazy, number } from 'yup';
import { filledIndexes, partSizes } from '../values.js';
import { format, integer, label, list, record, word } from './fields.js';

const countOrList = (count, items) => lazy((given) => (Array.isArray(given) ? items : count));

const changes = {
  added: integer(0, 100).optional(),
  crossed: integer(0, 100).optional(),
  label: label(8).optional(),
};

function wholeFaults(whole) {
  const { added = 0, crossed = 0 } = whole;
  const [parts, filled] = [partSizes(whole).length, filledIndexes(whole)];
  return [
    (filled.length + added > parts || filled.some((index) => index >= parts)) &&
      'more parts are filled in than there are',
    new Set(filled).size < filled.length && 'a part is filled in twice',
    crossed > filled.length && 'more parts are crossed out than are filled in',
    Array.isArray(whole.filled) && added + crossed > 0 && 'added and crossed follow a count',
  ];
}

const cutWhole = record({
  parts: countOrList(integer(1, 24), list(integer(1, 12), 2, 8)),
  filled: countOrList(integer(0, 24).optional(), list(integer(0, 23), 0, 24)),
  ...changes,
});

export const fractions = format(
  { shape: word('bar', 'circle', 'square'), wholes: list(cutWhole, 1, 6) },
  ({ shape, wholes }) => [
    shape === 'bar' && wholes.length > 4 && 'there are over 4 bars',
    wholes.map(wholeFaults),
  ],
);

export const productGrid = format(
  {
    rows: integer(1, 12),
    columns: integer(1, 12),
    markedRows: integer(0, 12),
    markedColumns: integer(0, 12),
  },
  ({ rows, columns, markedRows, markedColumns }) => [
    (markedRows > rows || markedColumns > columns) && 'more are marked than there are',
  ],
);

const decimalWhole = record({
  parts: number().oneOf([10, 100]).required(),
  filled: integer(0, 100),
  ...changes,
});

export const hundredGrids = format({ wholes: list(decimalWhole, 1, 3) }, ({ wholes }) =>
  wholes.map(wholeFaults),
);
