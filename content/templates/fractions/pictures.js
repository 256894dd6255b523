import { range } from '../../kit/index.js';

export const SHAPES = ['bar', 'circle', 'square'];

export const shapes = (shape, wholes) => ({ type: 'fractions', shape, wholes });

/** As many wholes as it takes to hold a number's pieces. */
export const wholesFor = ({ pieces, bottom }) =>
  range(1, Math.ceil(pieces / bottom)).map((nth) => ({
    parts: bottom,
    filled: Math.min(bottom, pieces - (nth - 1) * bottom),
  }));

/** One labelled bar for each fraction under 1. */
export const barsFor = (numbers) =>
  shapes(
    'bar',
    numbers.map((number) => ({ parts: number.bottom, filled: number.top, label: `${number}` })),
  );

/** Two tapes of equal parts. Each is `[parts, total, name]`. */
export const twoTapes = (...tapes) => ({
  type: 'tape',
  rows: tapes.map(([parts, total, name]) => ({
    name,
    parts: Array(parts).fill({}),
    total: `${total}`,
  })),
});

/** A number line in unit fractions with only its whole numbers labelled. */
export const fractionLine = (bottom, max, marks) => ({
  type: 'numberLine',
  min: 0,
  max,
  step: `1/${bottom}`,
  labels: range(0, max),
  ...marks,
});
