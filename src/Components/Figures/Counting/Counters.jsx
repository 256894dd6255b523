import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { icon } from '../parts/icons';
import { labelBeside } from '../parts/label';
import { cellAt, fitted, wrapped } from '../parts/layout';
import { rectangle } from '../parts/marks';
import { colorInTurn, DASHED, pen } from '../parts/paint';
import { DOWN } from '../parts/vectors';

function columnsFor(count, { ringed, paired }) {
  if (paired) return Math.ceil(count / 2);
  return ringed ? Math.ceil(Math.sqrt(count)) : Math.min(count, 5);
}

function drawGroup(group, color, figure, cell, font) {
  const { count, crossed = 0 } = group;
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
    upTo(count).map((index) =>
      icon(
        { icon: group.icon, color, isCrossed: index >= count - crossed },
        cellAt(index, columns, cell),
        cell * 0.38,
      ),
    ),
    labelBeside(group.label, [((columns - 1) * cell) / 2, (rows - 0.5) * cell + rim], DOWN, font),
  ];
}

export default function Counters({ figure, box }) {
  const colorOf = (group, index) => group.color ?? colorInTurn(figure.ringed ? 0 : index);
  const marks = fitted(box, [8, 54], (cell) => {
    const groups = figure.groups.map((group, index) =>
      drawGroup(group, colorOf(group, index), figure, cell, box.font),
    );
    return wrapped(groups, box.width, cell * (figure.ringed ? 0.35 : 0.8), true);
  });
  return <Canvas marks={marks} box={box} />;
}
