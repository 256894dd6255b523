import { roughValue } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { thinned, tickTexts } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { labelBeside, widestLabel } from '../parts/label';
import { fitted } from '../parts/layout';
import { arrow, dot, lattice, line, polygon, rectangle } from '../parts/marks';
import { GRID, pen, solid } from '../parts/paint';
import { placeLabels, spotsAround } from '../parts/placeLabels';
import { along, clamp, DOWN, LEFT, RIGHT } from '../parts/vectors';

function drawPlane({ x, y, step = 1, points = [], join, axes = ['x', 'y'] }, cell, font) {
  const place = (at) => [
    (roughValue(at[0]) / roughValue(step)) * cell,
    (-roughValue(at[1]) / roughValue(step)) * cell,
  ];
  const [[left, bottom], [right, top]] = [0, 1].map((end) => place([x[end], y[end]]));
  const [across, up] = [x, y].map(([min, max]) => tickTexts({ min, max, step }));
  const paper = [
    [left, top],
    [right - left, bottom - top],
  ];
  const spots = points.map(({ at }) => place(at));
  const numbered = { ...pen(colors.mintEdge, 1), strokeOpacity: 0.7 };
  const axis = pen(colors.text);
  const marks = [
    rectangle(...paper, { ...GRID, fill: colors.card }),
    lattice(...paper, [across.length - 1, up.length - 1], GRID),
  ];
  // The numbers run along the outer edges, where no point or side can cover them.
  const numbers = [
    thinned(across, cell, widestLabel(across, font) + 3).map((text, index) => {
      const foot = [left + index * cell, bottom];
      if (text) marks.push(line([foot, [foot[0], top]], numbered));
      return labelBeside(text, along(foot, DOWN, 2), DOWN, font, colors.muted);
    }),
    thinned(up, cell, font).map((text, index) => {
      const foot = [left, bottom - index * cell];
      if (text) marks.push(line([foot, [right, foot[1]]], numbered));
      return labelBeside(text, along(foot, LEFT, 4), LEFT, font, colors.muted);
    }),
  ];
  const isNamed = String(axes[0]).length > 6;
  const plotted = [
    numbers,
    arrow(
      [
        [left, 0],
        [right + 10, 0],
      ],
      axis,
      6,
    ),
    arrow(
      [
        [0, bottom],
        [0, top - 12],
      ],
      axis,
      6,
    ),
    isNamed
      ? labelBeside(axes[0], [(left + right) / 2, bottom + font + 4], DOWN, font)
      : labelBeside(axes[0], [right + 10, -2], RIGHT, font),
    labelBeside(axes[1], [3, top - font * 0.7], RIGHT, font),
    join === 'path' && line(spots, pen(colors.mint, 3)),
    join === 'polygon' && polygon(spots, { ...pen(colors.mint, 3), ...solid(), fillOpacity: 0.18 }),
    spots.map((spot) => dot(spot, 'mint', clamp(cell * 0.35, 5.5, 8))),
  ];
  const requests = points.map(({ label: text }, index) => ({
    text,
    ink: colors.mint,
    spots: spotsAround(spots[index]),
  }));
  return [marks, placeLabels(plotted, requests, font)];
}

export default function CoordinatePlane({ figure, box }) {
  return (
    <Canvas marks={fitted(box, [8, 44], (cell) => drawPlane(figure, cell, box.font))} box={box} />
  );
}
