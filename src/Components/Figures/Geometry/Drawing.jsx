import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import {
  arrowhead,
  boundsOf,
  dot,
  lattice,
  line,
  polygon,
  rectangle,
  squareCorner,
} from '../parts/marks';
import { AXIS, DASHED, GRID, pen } from '../parts/paint';
import { placeLabels, spotsAround, spotsAwayFrom, spotsBeside } from '../parts/placeLabels';
import {
  along,
  directionTo,
  distanceBetween,
  leftOf,
  reversed,
  sectorPoints,
} from '../parts/vectors';
import { cornerMarkSize, polygonLabels, polygonMarks, shapePaint } from './polygonMarks';

const LARGEST_SQUARE = 52;

/** The same drawing in pixels, with y running down. */
function scaled({ polygons = [], circles = [], lines = [], dots = [], grid }, scale) {
  const place = ([x, y]) => [x * scale, -y * scale];
  return {
    polygons: polygons.map((each) => ({ ...each, points: each.points.map(place) })),
    circles: circles.map(({ center, radius, from = 0, to = 360, ...paint }) => ({
      ...paint,
      points: sectorPoints(place(center), radius * scale, from, to),
    })),
    lines: lines.map((each) => ({ ...each, from: place(each.from), to: place(each.to) })),
    dots: dots.map((each) => ({ ...each, at: place(each.at) })),
    paper: grid && [place([0, grid[1]]), grid.map((cells) => cells * scale)],
  };
}

function drawLine({ from, to, kind = 'segment', dashed, rightAngle }, middle) {
  const paint = dashed ? DASHED : pen(colors.mint, 3.5);
  const back = directionTo(to, from);
  // The mark goes on the side that faces the middle of the drawing, where the base is.
  const [inward] = [leftOf(back), reversed(leftOf(back))].sort(
    (first, second) =>
      distanceBetween(along(to, first), middle) - distanceBetween(along(to, second), middle),
  );
  return [
    rightAngle &&
      squareCorner(to, back, inward, cornerMarkSize(distanceBetween(from, to) * 0.6), AXIS),
    line([from, to], paint),
    kind !== 'segment' && arrowhead(from, to, paint.stroke, 12),
    kind === 'line' && arrowhead(to, from, paint.stroke, 12),
  ];
}

function drawShapes({ polygons, circles, lines, dots, paper }, grid) {
  const shapes = [...circles, ...polygons].map((shape) => polygon(shape.points, shapePaint(shape)));
  const { left, top, width, height } = boundsOf([
    shapes,
    lines.map(({ from, to }) => line([from, to], AXIS)),
  ]);
  return [
    paper && rectangle(...paper, GRID),
    shapes,
    paper && lattice(...paper, grid, { ...pen(colors.mintEdge, 1.5), strokeOpacity: 0.8 }),
    polygons.map(polygonMarks),
    lines.map((each) => drawLine(each, [left + width / 2, top + height / 2])),
    dots.map(({ at }) => dot(at, 'text', 6)),
  ];
}

function drawLabelled(figure, scale, font) {
  const drawing = scaled(figure, scale);
  const requests = [
    ...drawing.lines.map(({ from, to, label: text }) => ({
      text,
      spots: [...spotsBeside(from, to), ...spotsAwayFrom(from, to)],
    })),
    ...drawing.polygons.flatMap(polygonLabels),
    ...drawing.dots.map(({ at, label: text }) => ({ text, spots: spotsAround(at) })),
  ];
  return placeLabels(drawShapes(drawing, figure.grid), requests, font);
}

// Measured at this scale, the width of a stroke is too small to matter.
const TRIAL_SCALE = 1000;

export default function Drawing({ figure, box }) {
  const { width, height } = boundsOf(drawShapes(scaled(figure, TRIAL_SCALE), figure.grid));
  const filling = TRIAL_SCALE * Math.min(box.width / width, Math.min(box.height, 300) / height);
  const most = Math.min(filling, figure.grid ? LARGEST_SQUARE : Infinity);
  return (
    <Canvas
      marks={fitted(box, [most / 4, most], (scale) => drawLabelled(figure, scale, box.largeFont))}
      box={box}
    />
  );
}
