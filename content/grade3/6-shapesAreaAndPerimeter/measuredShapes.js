import { level } from '../../kit/index.js';
import { toward } from '../../templates/geometry/outlines.js';
import { houseOutline, RIGHT_TRIANGLES } from '../../templates/geometry/rectangles.js';

function anyTriangle(random) {
  const base = random.int(6, 12);
  const [right, left] = [0, 1].map(() => random.int(Math.ceil(base * 0.6), base - 1));
  const corner = Math.acos((base ** 2 + left ** 2 - right ** 2) / (2 * base * left));
  return {
    lengths: [base, right, left],
    points: [[0, 0], [base, 0], toward((corner * 180) / Math.PI, left)],
  };
}

function anyTrapezoid(random) {
  const [run, rise, slope] = random.pick(RIGHT_TRIANGLES);
  const top = random.int(5, 12);
  return {
    lengths: [top + run, slope, top, rise],
    points: [
      [0, 0],
      [top + run, 0],
      [top, rise],
      [0, rise],
    ],
  };
}

function anyPentagon(random) {
  const [run, rise, slope] = random.pick(RIGHT_TRIANGLES);
  const wall = random.int(rise, rise + 4);
  return {
    lengths: [2 * run, wall, slope, slope, wall],
    points: houseOutline(2 * run, wall, rise),
  };
}

/** A shape of 3, 4 or 5 sides, each of a whole length. */
export const anyMeasuredShape = (random, difficulty) =>
  level(difficulty, anyTriangle, anyTrapezoid, anyPentagon)(random);
