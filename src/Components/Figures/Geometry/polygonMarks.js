import { sumOf, upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { line, squareCorner } from '../parts/marks';
import { AXIS, CUT, pen, solid, washed } from '../parts/paint';
import { spotsBeside } from '../parts/placeLabels';
import {
  along,
  between,
  clamp,
  directionTo,
  distanceBetween,
  leftOf,
  ORIGIN,
} from '../parts/vectors';

export function shapePaint({ fill = 'wash', color = 'mint' }) {
  if (fill === 'solid') return { ...CUT, ...solid(color) };
  return fill === 'none'
    ? pen(color === 'mint' ? colors.mintEdge : colors[color], 3)
    : washed(color, 3.5);
}

export const cornerMarkSize = (...lengths) => clamp(Math.min(...lengths) / 4, 6, 14);

const sidesOf = (points) =>
  points.map((point, index) => [point, points[(index + 1) % points.length]]);

const runsClockwise = (points) =>
  sumOf(sidesOf(points).map(([from, to]) => from[0] * to[1] - to[0] * from[1])) > 0;

function equalLengthTicks([from, to], count) {
  const forward = directionTo(from, to);
  return upTo(count).map((index) => {
    const center = along(between(from, to), forward, (index - (count - 1) / 2) * 5);
    return line(
      [-5, 5].map((reach) => along(center, leftOf(forward), reach)),
      pen(colors.text),
    );
  });
}

/** The right-angle and equal-length marks of a polygon whose points are in pixels. */
export function polygonMarks({ points, rightAngles = [], ticks = [] }) {
  const sides = sidesOf(points);
  return [
    rightAngles.map((index) => {
      const [corner, next] = sides[index];
      const neighbors = [points.at(index - 1), next];
      const size = cornerMarkSize(...neighbors.map((point) => distanceBetween(corner, point)));
      return squareCorner(
        corner,
        ...neighbors.map((point) => directionTo(corner, point)),
        size,
        AXIS,
      );
    }),
    ticks.map((count, index) => equalLengthTicks(sides[index], count)),
  ];
}

/** Where a polygon's labels would like to be: lengths and letters outside, angles and its name in. */
export function polygonLabels({ points, label: name, sides: lengths = [], corners = [] }) {
  const isClockwise = runsClockwise(points);
  const sides = sidesOf(points).map((side) => (isClockwise ? side : [side[1], side[0]]));
  const outward = sides.map((side) => leftOf(directionTo(...side)));
  const middle = points.reduce((sum, point) => along(sum, point, 1 / points.length), ORIGIN);
  return [
    ...lengths.map((text, index) => ({
      text,
      spots: spotsBeside(...sides[index]),
    })),
    ...corners.map((text, index) => {
      const out = directionTo(ORIGIN, along(outward[index], outward.at(index - 1)));
      const inside = /[°?]/.test(text) ? [24, 32, 42, 54] : [];
      return {
        text,
        spots: [
          ...inside.map((depth) => [along(points[index], out, -depth)]),
          [points[index], out],
        ],
      };
    }),
    { text: name, spots: [[middle], ...points.map((point) => [between(middle, point, 0.4)])] },
  ];
}
