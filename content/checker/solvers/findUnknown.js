import { Fraction } from 'fraction.js';
import { evaluate } from '../evaluate.js';

// Single digits, so that a probe also fits a missing digit, as in "2?3".
const PROBES = [1, 2, 3, 4, 5, 6, 7, 8, 9];

// The gap between two sides is a straight line in the unknown or, under a bar, in its reciprocal.
const SCALES = [(value) => value, (value) => (value.equals(0) ? null : value.inverse())];

function crossing(gaps, scale) {
  const points = PROBES.map((probe) => scale(new Fraction(probe)));
  const slope = gaps[1].sub(gaps[0]).div(points[1].sub(points[0]));
  const isOnLine = (gap, index) => gap.equals(points[index].sub(points[0]).mul(slope).add(gaps[0]));
  if (slope.equals(0) || !gaps.every(isOnLine)) return null;
  return scale(points[0].sub(gaps[0].div(slope)));
}

/** The number that makes an equation true in place of each "?". Null if it can't be found. */
export function findUnknown(equation) {
  const sides = equation.split('=');
  const open = sides.findIndex((side) => side.includes('?'));
  if (sides.length < 2 || open < 0) return null;

  const gaps = PROBES.map((probe) => {
    const [one, other] = [sides[open], sides[open ? open - 1 : 1]].map((side) =>
      evaluate(side.replaceAll('?', probe)),
    );
    return one && other && one.sub(other);
  });
  if (gaps.includes(null)) return null;

  const hits = PROBES.filter((_, index) => gaps[index].equals(0));
  if (hits.length) return hits.length === 1 ? new Fraction(hits[0]) : null;
  return SCALES.map((scale) => crossing(gaps, scale)).find(Boolean) ?? null;
}
