// A figure is a nested list of marks. A mark is plain data in real pixels, so that figures can be
// measured, moved and kept clear of each other before Canvas draws them.

import { colors } from '@/theme';
import { pen, solid } from './paint';
import { along, directionTo, leftOf } from './vectors';

/** `reach` is how far the ink goes beyond the points, across and down. */
function mark(kind, points, paint, radius = 0) {
  const reach = radius + (paint.strokeWidth ?? 0) / 2;
  return { kind, points, paint, radius, reach: [reach, reach] };
}

export const line = (points, paint) => mark('line', points, paint);
export const polygon = (points, paint) => mark('polygon', points, paint);
export const circle = (center, radius, paint) => mark('circle', [center], paint, radius);

export const rectangle = (corner, size, paint, rounding = 0) => ({
  ...mark('rectangle', [corner, along(corner, size)], paint),
  rounding,
});

/** The inner lines that cut a rectangle into `[columns, rows]`. */
export const lattice = (corner, size, cells, paint) => ({
  ...mark('lattice', [corner, along(corner, size)], paint),
  cells,
});

export const dot = (center, color = 'mint', radius = 7) =>
  circle(center, radius, { ...solid(color), ...pen(colors.background) });

export function arrowhead(from, tip, color, size = 10) {
  const forward = directionTo(from, tip);
  const wing = (side) => along(along(tip, forward, -size), leftOf(forward), side * size * 0.45);
  return polygon([tip, wing(1), wing(-1)], { ...pen(color), fill: color });
}

export const arrow = (points, paint, size) => [
  line(points, paint),
  arrowhead(points.at(-2), points.at(-1), paint.stroke, size),
];

export const cross = (center, arm, paint) =>
  [1, -1].map((slope) =>
    line([along(center, [1, slope], -arm), along(center, [1, slope], arm)], paint),
  );

export const crossOut = (center, arm) => cross(center, arm, pen(colors.text, arm > 6 ? 3 : 1.5));

export const squareCorner = (corner, first, second, size, paint) =>
  line(
    [first, along(first, second), second].map((way) => along(corner, way, size)),
    paint,
  );

export const flatMarks = (marks) => [marks].flat(Infinity).filter(Boolean);

export function boundsOf(marks) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { points, reach } of flatMarks(marks)) {
    for (const [x, y] of points) {
      left = Math.min(left, x - reach[0]);
      right = Math.max(right, x + reach[0]);
      top = Math.min(top, y - reach[1]);
      bottom = Math.max(bottom, y + reach[1]);
    }
  }
  return { left, top, right, bottom, width: right - left, height: bottom - top };
}

export const moved = (marks, offset) =>
  flatMarks(marks).map((each) => ({
    ...each,
    points: each.points.map((point) => along(point, offset)),
  }));
