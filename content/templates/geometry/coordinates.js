import { list, num, range } from '../../kit/index.js';
import { rectangleOutline } from './outlines.js';

export const pairText = ([x, y]) => `(${num(x)}, ${num(y)})`;

export const FIRST_QUADRANT = { x: [0, 9], y: [0, 6] };
export const FOUR_QUADRANTS = { x: [-7, 7], y: [-4, 4] };

export const planeWith = (plane, points, more) => ({
  type: 'coordinatePlane',
  ...plane,
  points: points.map((at, index) => ({ at, label: 'ABCD'[index] })),
  ...more,
});

/** The corners of a rectangle off the axes, counterclockwise from its bottom left. Null if it is thin. */
export function anyCorners(random, plane) {
  const [[left, right], [bottom, top]] = [plane.x, plane.y].map((ends) =>
    random.sample(range(...ends).filter(Boolean), 2).sort((one, other) => one - other),
  );
  const [width, height] = [right - left, top - bottom];
  return width > 2 && height > 1 ? rectangleOutline(width, height, [left, bottom]) : null;
}

export const missingCorner = (plane) => (random, difficulty) => {
  const corners = anyCorners(random, plane);
  if (!corners) return null;
  const start = difficulty === 1 ? 0 : random.int(0, 3);
  const known = range(0, 2).map((index) => corners[(start + index) % 4]);
  const missing = corners[(start + 3) % 4];
  const axis = random.int(0, 1);
  const partner = known.find((corner) => corner[axis] === missing[axis]);
  const isDrawn = difficulty < 3;
  return {
    prompt: `A rectangle has corners ${isDrawn ? 'A, B and C' : list(known.map(pairText))}. What is the ${'xy'[axis]}-coordinate of its fourth corner?`,
    figure: isDrawn && planeWith(plane, known, { join: 'path' }),
    keys: plane.x[0] < 0 ? ['minus'] : [],
    answer: missing[axis],
    steps: [
      `The fourth corner is straight ${axis ? 'across' : 'up or down'} from ${pairText(partner)}, so they share their ${'xy'[axis]}-coordinate.`,
      `It is at ${pairText(missing)}.`,
    ],
    mistakes: {
      mixesUpTheAxes: missing[1 - axis],
      dropsNegativeSign: missing[axis] < 0 && -missing[axis],
    },
  };
};
