import { sumOf } from '@tenleaf/rules/figures/reading';
import { onPrompt } from '../reading.js';
import { enclosedArea, sideLengths } from './measuring.js';

const pairsIn = (text) =>
  [...text.replaceAll('−', '-').matchAll(/\((-?\d+), (-?\d+)\)/g)].map((pair) =>
    pair.slice(1).map(Number),
  );

/** A solver that gets the points, plotted or written, and the axis that the prompt asks about. */
const onPoints = (pattern, solve) =>
  onPrompt(pattern, (seen) =>
    solve({
      ...seen,
      points: seen.figure?.points.map(({ at }) => at) ?? pairsIn(seen.prompt),
      axis: Number(seen.prompt.includes('y-coordinate')),
    }),
  );

const MOVES = { right: [1, 0], left: [-1, 0], up: [0, 1], down: [0, -1] };

const heightAt = (points, time) => points.find(([x]) => time.equals(x))[1];

export default [
  onPoints(
    /coordinate of point (\w)/,
    ({ figure, match, axis }) => figure.points.find(({ label }) => label === match[1]).at[axis],
  ),
  onPoints(/Which point is at/, ({ figure, prompt }) =>
    figure.points
      .filter(({ at }) => String(at) === String(pairsIn(prompt)))
      .map(({ label }) => label),
  ),
  onPoints(/starts at the origin/, ({ prompt, axis }) =>
    sumOf([...prompt.matchAll(/(\d+) (\w+)/g)].map(([, size, way]) => size * MOVES[way][axis])),
  ),
  onPoints(
    /fourth corner/,
    ({ points: [first, middle, last], axis }) => first[axis] + last[axis] - middle[axis],
  ),
  onPoints(
    /shortest/,
    ({ points: [from, to] }) => Math.abs(from[0] - to[0]) + Math.abs(from[1] - to[1]),
  ),
  onPoints(/area of \w+ ABC/, ({ points }) => enclosedArea(points)),
  onPoints(/corners at.*fence/, ({ points }) => sumOf(sideLengths(points))),
  onPoints(
    /^After how many/,
    ({ points, numbers: [amount] }) => points.find(([, y]) => amount.equals(y))[0],
  ),
  onPoints(
    /than after/,
    ({ points, numbers: [late, early] }) => heightAt(points, late) - heightAt(points, early),
  ),
  onPoints(/had \w+ \w+ after/, ({ points, numbers: [time] }) => heightAt(points, time)),
  onPoints(/pattern goes on/, ({ points: [first, next], numbers: [time] }) =>
    time
      .sub(first[0])
      .mul(next[1] - first[1])
      .div(next[0] - first[0])
      .add(first[1]),
  ),
];
