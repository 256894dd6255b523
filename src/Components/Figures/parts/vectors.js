import { upTo } from '@tenleaf/rules/figures/reading';

// Points are [x, y] in pixels, with y running down the screen. Degrees run counterclockwise.
export const [UP, DOWN, LEFT, RIGHT] = [
  [0, -1],
  [0, 1],
  [-1, 0],
  [1, 0],
];
export const ORIGIN = [0, 0];

export const clamp = (number, least, most) => Math.max(least, Math.min(most, number));

export const along = ([x, y], [across, down], distance = 1) => [
  x + across * distance,
  y + down * distance,
];

export const between = (from, to, share = 0.5) => along(from, along(to, from, -1), share);

export const distanceBetween = (from, to) => Math.hypot(...along(to, from, -1));

export const directionTo = (from, to) =>
  along(ORIGIN, along(to, from, -1), 1 / distanceBetween(from, to));

export const reversed = ([x, y]) => [-x, -y];

/** A quarter turn to the left of someone heading this way. */
export const leftOf = ([x, y]) => [y, -x];

export function heading(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), -Math.sin(radians)];
}

export const polar = (degrees, radius, center = ORIGIN) => along(center, heading(degrees), radius);

/** Points along an arc, close enough to look smooth. `squash` flattens it into an ellipse. */
export function arcPoints(center, radius, from, to, squash = 1) {
  const pieces = Math.ceil(Math.abs(to - from) / 4);
  return upTo(pieces + 1).map((index) => {
    const [x, y] = polar(from + ((to - from) * index) / pieces, radius);
    return along(center, [x, y * squash]);
  });
}

export const sectorPoints = (center, radius, from, to) => [
  ...(Math.abs(to - from) < 360 ? [center] : []),
  ...arcPoints(center, radius, from, to),
];
