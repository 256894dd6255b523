import { sumOf, upTo } from '@tenleaf/rules/figures/reading';
import { boundsOf, flatMarks, moved } from './marks';

const present = (items) => items.map(flatMarks).filter((marks) => marks.length > 0);

/** Puts items side by side, centered on one line, or each at its own height with `keepLevel`. */
export function inRow(items, gap, keepLevel = false) {
  let end = -gap;
  return present(items).map((marks) => {
    const { right, width, top, height } = boundsOf(marks);
    end += gap + width;
    return moved(marks, [end - right, keepLevel ? 0 : -top - height / 2]);
  });
}

/** Puts items one under another, centered. */
export function inStack(items, gap) {
  let end = -gap;
  return present(items).map((marks) => {
    const { left, width, bottom, height } = boundsOf(marks);
    end += gap + height;
    return moved(marks, [-left - width / 2, end - bottom]);
  });
}

export const inChunks = (items, size) =>
  upTo(Math.ceil(items.length / size)).map((index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Shares items evenly among the fewest rows that fit a width. */
export function wrapped(items, width, gap, keepLevel) {
  const widths = items.map((marks) => boundsOf(marks).width + gap);
  const fits = (perRow) => inChunks(widths, perRow).every((row) => sumOf(row) - gap <= width);
  const perRow = items.map((_, index) => Math.ceil(items.length / (index + 1))).find(fits) ?? 1;
  return inStack(
    inChunks(items, perRow).map((row) => inRow(row, gap, keepLevel)),
    gap,
  );
}

/** The corner of cell `index` in a grid that fills row by row. */
export const cellAt = (index, columns, across, down = across) => [
  (index % columns) * across,
  Math.floor(index / columns) * down,
];

const HALVINGS = 7;

export function largestFitting(box, [least, most], draw) {
  const fits = (size) => {
    const { width, height } = boundsOf(draw(size));
    return width <= box.width && height <= box.height;
  };
  if (fits(most)) return most;
  let [low, high] = [least, most];
  for (let halving = 0; halving < HALVINGS; halving += 1) {
    const middle = (low + high) / 2;
    if (fits(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/**
 * Draws at the largest size in `[least, most]` that fits the box, labels and all. Given several ways
 * to draw, it takes the one that comes out largest.
 */
export function fitted(box, range, ...ways) {
  const sizes = ways.map((draw) => largestFitting(box, range, draw));
  const largest = Math.max(...sizes);
  return ways[sizes.indexOf(largest)](largest);
}
