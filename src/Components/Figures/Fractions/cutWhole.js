import { filledIndexes, partSizes, runningTotals, upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { label } from '../parts/label';
import { cellAt, fitted, inStack, wrapped } from '../parts/layout';
import { crossOut, polygon, rectangle } from '../parts/marks';
import { pen } from '../parts/paint';
import { along, clamp, ORIGIN, polar, sectorPoints } from '../parts/vectors';

/** What has been done to each part of a whole: `filled`, `added`, `crossed` or `empty`. */
function partStates(whole) {
  const { added = 0, crossed = 0 } = whole;
  const filled = filledIndexes(whole);
  return partSizes(whole).map((_, index) => {
    if (filled.includes(index))
      return crossed && index >= filled.length - crossed ? 'crossed' : 'filled';
    return added && index < filled.length + added ? 'added' : 'empty';
  });
}

const FILLS = { filled: colors.mint, added: colors.lilac, crossed: colors.mintWash, empty: 'none' };

/** Each part's start and end, as shares of the whole. */
function sharesOf(whole) {
  const edges = runningTotals(partSizes(whole));
  return edges.slice(1).map((edge, index) => [edges[index] / edges.at(-1), edge / edges.at(-1)]);
}

const block = (corner, size) => ({
  draw: (paint) => rectangle(corner, size, paint),
  center: along(corner, size, 0.5),
  room: Math.min(...size),
});

export const strips = (whole, [width, height]) =>
  sharesOf(whole).map(([from, to]) => block([from * width, 0], [(to - from) * width, height]));

/** Equal cells of a square, counted down each column in turn, so that ten hundredths make a tenth. */
export function squareCells(count, rows, side) {
  const size = [(side * rows) / count, side / rows];
  return upTo(count).map((index) => block(cellAt(index, rows, size[1], size[0]).reverse(), size));
}

export const slices = (whole, radius) =>
  sharesOf(whole).map((shares) => {
    const [from, to] = shares.map((share) => 90 - share * 360);
    return {
      draw: (paint) => polygon(sectorPoints(ORIGIN, radius, from, to), paint),
      center: polar((from + to) / 2, radius * 0.66),
      room: radius * Math.min(0.5, (from - to) / 100),
    };
  });

export function cutWhole(whole, pieces) {
  const room = Math.min(...pieces.map((piece) => piece.room));
  const edge = pen(colors.mintEdge, clamp(room / 8, 1, 3.5));
  return partStates(whole).map((state, index) => [
    pieces[index].draw({ ...edge, fill: FILLS[state] }),
    state === 'crossed' && crossOut(pieces[index].center, Math.min(12, room * 0.28)),
  ]);
}

/** Wholes side by side, each over its label, as large as the box allows. */
export const wholesInRows = (wholes, box, draw) =>
  fitted(box, [24, 230], (side) => {
    const drawn = wholes.map((whole) =>
      inStack([draw(whole, side), label(whole.label ?? '', ORIGIN, box.largeFont)], 6),
    );
    return wrapped(drawn, box.width, clamp(side / 6, 6, 28), true);
  });
