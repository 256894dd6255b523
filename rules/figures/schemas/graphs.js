import { roughValue } from '../values.js';
import {
  format,
  icon,
  integer,
  label,
  list,
  record,
  scaleFaults,
  size,
  value,
  word,
} from './fields.js';

const title = label(30).optional();

const pictureRow = record({ label: label(9), value: integer(0, 1000), icon: icon.optional() });

export const pictureGraph = format(
  { title, each: integer(1, 100).optional(), icon: icon.optional(), rows: list(pictureRow, 2, 4) },
  ({ each = 1, rows }) =>
    rows.map((row) => [
      row.value > each * 10 && `${row.label} is over 10 icons long`,
      (row.value * 2) % each !== 0 && `${row.label} is not made of whole and half icons`,
    ]),
);

export const barGraph = format(
  { title, step: size, max: size, bars: list(record({ label: label(9), value }), 2, 5) },
  (figure) => {
    const values = figure.bars.map((bar) => bar.value);
    return scaleFaults(figure, 10, values);
  },
);

export const linePlot = format(
  {
    title,
    min: value,
    step: size,
    counts: list(integer(0, 6), 2, 13),
    mark: word('x', 'dot').optional(),
  },
  ({ step, counts }) => [
    String(step).includes('/') && counts.length > 9 && 'only 9 fractions fit along the line',
  ],
);

export const histogram = format(
  { title, min: integer(0, 900), width: integer(2, 100), counts: list(integer(0, 12), 2, 6) },
  ({ min, width, counts }) => [
    counts.length === 6 && min + width * 6 > 100 && 'only 5 bins fit past 2 digits',
  ],
);

export const boxPlot = format(
  { title, min: value, max: value, step: size, summary: list(value, 5, 5) },
  (figure) => [
    scaleFaults(figure, 20, figure.summary),
    figure.summary.map(roughValue).some((each, index, all) => each < all[index - 1]) &&
      'the summary must be in order',
  ],
);
