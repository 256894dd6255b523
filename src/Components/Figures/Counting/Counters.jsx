import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { icon } from '../parts/icons';
import { labelBeside } from '../parts/label';
import { cellAt, fitted, wrapped } from '../parts/layout';
import { moved, rectangle } from '../parts/marks';
import { colorInTurn, DASHED, pen } from '../parts/paint';
import { DOWN, LEFT } from '../parts/vectors';

function columnsFor(count, { ringed, paired }) {
  if (paired) return Math.ceil(count / 2);
  return ringed ? Math.ceil(Math.sqrt(count)) : Math.min(count, 5);
}

const drawCounters = ({ count, crossed = 0, ...look }, columns, cell) =>
  upTo(count).map((index) =>
    icon(
      { ...look, isCrossed: index >= count - crossed },
      cellAt(index, columns, cell),
      cell * 0.38,
    ),
  );

function drawGroup(group, figure, cell, font) {
  const { count } = group;
  const columns = Math.max(1, columnsFor(count, figure));
  const rows = Math.max(1, Math.ceil(count / columns));
  const rim = figure.ringed ? cell * 0.22 : 0;
  const plate = (paint) =>
    rectangle(
      [-cell / 2 - rim, -cell / 2 - rim],
      [columns * cell + 2 * rim, rows * cell + 2 * rim],
      paint,
      cell * 0.6,
    );
  return [
    figure.ringed
      ? plate({ ...pen(colors.mintEdge), fill: colors.card })
      : count === 0 && plate(DASHED),
    drawCounters(group, columns, cell),
    labelBeside(group.label, [((columns - 1) * cell) / 2, (rows - 0.5) * cell + rim], DOWN, font),
  ];
}

/** Small groups of different things lie in lines, one under another, so that they can be matched. */
function liesInLines({ groups, ringed, paired }) {
  const kinds = new Set(groups.map((group) => group.label ?? group.icon));
  const isFew = groups.length <= 3 && groups.every(({ count }) => count >= 1 && count <= 10);
  return !ringed && !paired && isFew && kinds.size > 1;
}

const drawLine = (group, index, cell, font) =>
  moved(
    [labelBeside(group.label, [-cell / 2, 0], LEFT, font), drawCounters(group, group.count, cell)],
    [0, index * cell * 1.3],
  );

export default function Counters({ figure, box }) {
  const groups = figure.groups.map((group, index) => ({
    ...group,
    color: group.color ?? colorInTurn(figure.ringed ? 0 : index),
  }));
  const marks = fitted(box, [8, 54], (cell) => {
    if (liesInLines(figure))
      return groups.map((group, index) => drawLine(group, index, cell, box.largeFont));
    const drawn = groups.map((group) => drawGroup(group, figure, cell, box.font));
    return wrapped(drawn, box.width, cell * (figure.ringed ? 0.35 : 0.8), true);
  });
  return <Canvas marks={marks} box={box} />;
}
