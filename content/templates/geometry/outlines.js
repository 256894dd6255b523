import { level, list, range, sum } from '../../kit/index.js';

// An outline is a list of [x, y] corners, counterclockwise.

export const POLYGON_NAMES = { 3: 'triangle', 4: 'quadrilateral', 5: 'pentagon', 6: 'hexagon' };

export const anyColor = (random) => random.pick(['mint', 'sky', 'lilac']);

const radians = (degrees) => (degrees * Math.PI) / 180;

// Rounded, so that the course is the same whatever last digit a machine's sine gives.
const rounded = (point) => point.map((value) => Math.round(value * 1000) / 1000 + 0);

export const toward = (degrees, length = 1, [x, y] = [0, 0]) =>
  rounded([x + length * Math.cos(radians(degrees)), y + length * Math.sin(radians(degrees))]);

export const shifted = (points, [across, up]) =>
  points.map(([x, y]) => rounded([x + across, y + up]));

export const turned = (points, degrees) =>
  points.map(([x, y]) => toward(degrees + 90, y, toward(degrees, x)));

/** Upright at first, then tilted a little, then any way round. */
export const anyTurn = (random, difficulty) =>
  level(difficulty, 0, random.int(-3, 3) * 10, random.int(1, 23) * 15);

/** The same shape, centered in a square 2 wide. */
function normalized(points) {
  const spans = [0, 1]
    .map((axis) => points.map((point) => point[axis]))
    .map((values) => [Math.min(...values), Math.max(...values)]);
  const half = Math.max(...spans.map(([low, high]) => high - low)) / 2;
  return points.map((point) => point.map((value, axis) => (value - sum(spans[axis]) / 2) / half));
}

/** The center of place `index` when `total` shapes are set out in one or two rows. */
export function placeAmong(index, total) {
  const columns = total > 4 ? Math.ceil(total / 2) : total;
  return rounded([(index % columns) * 2.6, Math.floor(index / columns) * -2.4]);
}

export const setOut = (outline, index, { length }) =>
  shifted(normalized(outline), placeAmong(index, length));

export const rectangleOutline = (width, height, corner = [0, 0]) =>
  shifted(
    [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
    ],
    corner,
  );

export const regularOutline = (sides) =>
  range(1, sides).map((corner) => toward(-90 + (360 * (corner - 1.5)) / sides));

/** A triangle with these two angles on its base. */
export const triangleOutline = ([left, right]) => [
  [0, 0],
  [4, 0],
  toward(left, (4 * Math.sin(radians(right))) / Math.sin(radians(left + right))),
];

const edgesOf = (points) =>
  points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return {
      length: Math.hypot(nextX - x, nextY - y),
      heading: Math.atan2(nextY - y, nextX - x) / radians(1),
    };
  });

/** The inside angle at each corner, to the nearest degree. */
export const anglesOf = (points) =>
  edgesOf(points).map(
    ({ heading }, index, edges) => Math.round(540 + edges.at(index - 1).heading - heading) % 360,
  );

/** Regular at first, then uneven, then with a dent. Every corner is plain to see. */
export function anyPolygon(random, sides, difficulty) {
  if (difficulty === 1) return turned(regularOutline(sides), random.int(0, 3) * 90);
  const points = range(1, sides).map((corner) => {
    const isDent = difficulty === 3 && corner === 1 && sides > 4;
    return toward(
      (360 * corner + random.int(-70, 70)) / sides,
      isDent ? 0.1 : random.int(8, 12) / 10,
    );
  });
  const isPlain = anglesOf(points).every((angle) => Math.abs(angle - 180) > 28 && angle > 25);
  return isPlain ? turned(points, anyTurn(random, 3)) : anyPolygon(random, sides, difficulty);
}

/** A polygon with its right angles and its equal sides marked. */
export function marked(points) {
  const lengths = edgesOf(points).map(({ length }) => length);
  const twins = lengths.map((length) =>
    lengths.findIndex((other) => Math.abs(other / length - 1) < 0.01),
  );
  const repeated = [...new Set(twins.filter((first, index) => first !== index))];
  return {
    points,
    rightAngles: anglesOf(points).flatMap((angle, index) => (angle === 90 ? [index] : [])),
    ticks: twins.map((first) => repeated.indexOf(first) + 1),
  };
}

export const drawingOf = (...polygons) => ({ type: 'drawing', polygons });

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];

/** Says which of several shapes are the ones to count. */
export function whichOnes(matches) {
  const places = matches.flatMap((isMatch, index) => (isMatch ? [ORDINALS[index]] : []));
  const which = places.length === 1 ? `only the ${places[0]} one` : `the ${list(places)}`;
  return `Check each one, left to right. Count ${which}. That makes ${places.length}.`;
}

export const howMany = (items, fits) => items.filter(fits).length;
