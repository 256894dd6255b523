// Measures a drawing as a child with a ruler and a protractor could.
import { sumOf } from '@tenleaf/rules/figures/reading';

const isNear = (one, other) => Math.abs(one - other) < 0.02;
const minus = (to, from) => [to[0] - from[0], to[1] - from[1]];
const dot = (one, other) => one[0] * other[0] + one[1] * other[1];
const cross = (one, other) => one[0] * other[1] - one[1] * other[0];
const unit = (vector) => vector.map((part) => part / Math.hypot(...vector));

const sidesOf = (points) =>
  points.map((point, index) => minus(points[(index + 1) % points.length], point));

export const distance = (from, to) => Math.hypot(...minus(to, from));

export const sideLengths = (points) => sidesOf(points).map((side) => Math.hypot(...side));

export const enclosedArea = (points) =>
  Math.abs(sumOf(sidesOf(points).map((side, index) => cross(points[index], side)))) / 2;

/** `acute`, `right` or `obtuse` for each corner of a shape with no dents. */
export const cornerKinds = (points) =>
  sidesOf(points)
    .map(unit)
    .map((side, index, sides) => {
      const turn = dot(side, sides.at(index - 1));
      if (isNear(turn, 0)) return 'right';
      return turn > 0 ? 'obtuse' : 'acute';
    });

function relation(one, other) {
  if (isNear(cross(unit(one), unit(other)), 0)) return 'parallel';
  return isNear(dot(unit(one), unit(other)), 0) ? 'perpendicular' : 'neither';
}

export const lineRelation = (lines) => relation(...lines.map(({ from, to }) => minus(to, from)));

export const parallelPairs = (points) =>
  sidesOf(points).flatMap((side, index, sides) =>
    sides.slice(0, index).filter((other) => relation(side, other) === 'parallel'),
  ).length;

export const hasEqualSides = (points) =>
  sideLengths(points).every((length, _, [first]) => isNear(length / first, 1));

export function foldsOnto(points, { from, to }) {
  const fold = unit(minus(to, from));
  const seen = points.map((point) => [
    dot(minus(point, from), fold),
    cross(minus(point, from), fold),
  ]);
  return seen.every(([along, out]) =>
    seen.some((other) => isNear(distance(other, [along, -out]), 0)),
  );
}

/** Each line of symmetry leaves the shape twice, at a corner or in the middle of a side. */
export function symmetryLines(points) {
  const meanOf = (some) =>
    [0, 1].map((axis) => sumOf(some.map((point) => point[axis])) / some.length);
  const exits = points.flatMap((point, index) => [point, meanOf([point, points.at(index - 1)])]);
  return exits.filter((to) => foldsOnto(points, { from: meanOf(points), to })).length / 2;
}
