import { label, labelBeside, onPlate } from './label';
import { boundsOf, flatMarks, line } from './marks';
import { LEADER } from './paint';
import { along, between, directionTo, heading, leftOf, reversed } from './vectors';

const MARGIN = 2;
const LARGEST_DOT = 10;
const COST_OF_COVERING = 10;

const overlaps = (first, second) =>
  first.left < second.right + 2 * MARGIN &&
  second.left < first.right + 2 * MARGIN &&
  first.top < second.bottom &&
  second.top < first.bottom;

/** Whether some stretch of a segment is inside the bounds both across and down. */
function passesThrough([from, to], { left, right, top, bottom }) {
  const stretches = [
    [left, right],
    [top, bottom],
  ].map(([low, high], axis) =>
    [low - MARGIN, high + MARGIN].map((edge) => (edge - from[axis]) / (to[axis] - from[axis])),
  );
  const enters = Math.max(0, ...stretches.map((stretch) => Math.min(...stretch)));
  const leaves = Math.min(1, ...stretches.map((stretch) => Math.max(...stretch)));
  return enters < leaves;
}

function segmentsOf({ kind, points }) {
  if (kind !== 'line' && kind !== 'polygon') return [];
  const segments = points.map((point, index) => [points.at(index - 1), point]);
  return kind === 'line' ? segments.slice(1) : segments;
}

/** What a label must not cover: other text, and the middle of a dot. */
function keptVisible(mark) {
  if (mark.kind === 'text') return boundsOf(mark);
  const isDot = mark.kind === 'circle' && mark.radius <= LARGEST_DOT;
  return isDot ? boundsOf({ ...mark, reach: [mark.radius / 2, mark.radius * 0.8] }) : [];
}

/**
 * Adds labels to marks. Each request is `{ text, spots, ink }`, and takes the first of its spots that
 * is clear of lines and earlier labels, or else the least crowded. A spot is
 * `[point, direction?, subject?]`; a thin line leads to a subject that is too far off to go without.
 */
export function placeLabels(marks, requests, size) {
  const drawn = flatMarks(marks);
  const segments = drawn.flatMap(segmentsOf);
  const taken = drawn.flatMap(keptVisible);
  const costOf = (bounds) =>
    segments.filter((segment) => passesThrough(segment, bounds)).length +
    taken.filter((other) => overlaps(other, bounds)).length * COST_OF_COVERING;

  function place({ text, spots, ink }) {
    let best = { cost: Infinity };
    for (const [point, direction, subject] of spots) {
      const placed = direction
        ? labelBeside(text, point, direction, size, ink)
        : label(text, point, size, ink);
      const cost = costOf(boundsOf(placed));
      if (cost < best.cost)
        best = { cost, placed, leader: subject && line([subject, point], LEADER) };
      if (cost === 0) break;
    }
    taken.push(boundsOf(best.placed));
    return [best.leader, best.cost ? onPlate(best.placed) : best.placed];
  }

  return [drawn, requests.filter(({ text }) => text != null && text !== '').map(place)];
}

/** Spots beside a segment, best first: its middle, and on the left of the way it runs. */
export function spotsBeside(from, to) {
  const side = leftOf(directionTo(from, to));
  return [0.5, 0.62, 0.38, 0.74, 0.26].flatMap((share) =>
    [side, reversed(side)].map((direction) => [
      along(between(from, to, share), direction, 2),
      direction,
    ]),
  );
}

/** Spots further and further from a segment that has no room beside it. */
export function spotsAwayFrom(from, to) {
  const [middle, side] = [between(from, to), leftOf(directionTo(from, to))];
  return [14, 24, 36, 50, 70].flatMap((distance) =>
    [side, reversed(side)].map((way) => [along(middle, way, distance), way, middle]),
  );
}

export const spotsAround = (point) =>
  [90, 45, 135, 270, 315, 225, 0, 180].map(heading).map((way) => [along(point, way, 5), way]);
