import { count, exact, num } from '../../kit/index.js';

export const MINUS_PAD = { keys: ['minus'] };
export const DECIMAL_PAD = { keys: ['minus', 'point'] };

export const eitherSign = (random, size) => size * random.pick([1, -1]);

/** Two different integers that are not 0, least first. At least one is negative. */
export function drawEnds(random, [least, most], acrossZero) {
  const low = -random.int(least, most);
  const high = random.int(least, most) * (acrossZero ? 1 : -1);
  return low < high - 1 && low !== -high ? [low, high] : null;
}

/** The working for the distance between two numbers, by their distances from 0. */
export function distanceBetween(one, other) {
  const [far, near] = [one, other]
    .map((end) => exact(end).abs())
    .sort((first, second) => second.compare(first));
  const isAcross = exact(one).mul(exact(other)).lt(0);
  const answer = isAcross ? far.add(near) : far.sub(near);
  return {
    answer,
    steps: [
      `${num(one)} and ${num(other)} are on ${isAcross ? 'opposite sides of 0, so add' : 'the same side of 0, so subtract'} their distances from 0.`,
      `${num(far)} ${isAcross ? '+' : '−'} ${num(near)} = ${num(answer)}`,
    ],
    mistakes: {
      subtractsAcrossZero: far.sub(near),
      addsOnSameSide: far.add(near),
      keepsSignInDistance: answer.neg(),
    },
  };
}

export const lineTo = (reach, points) => ({
  type: 'numberLine',
  min: -reach,
  max: reach,
  step: 1,
  labels: [-reach, -reach / 2, 0, reach / 2, reach],
  points,
});

export const pairText = ([x, y]) => `(${num(x)}, ${num(y)})`;

/** A point off both axes, whose coordinates differ in size. The default reach fits `planeWith`. */
export function drawPoint(random, [across, up] = [5, 4]) {
  const x = random.int(1, across);
  const y = random.int(1, up - 1);
  return [eitherSign(random, x), eitherSign(random, y < x ? y : y + 1)];
}

export const planeWith = (points, join) => ({
  type: 'coordinatePlane',
  x: [-6, 6],
  y: [-4, 4],
  points: points.map((at, index) => ({ at, label: 'ABCD'[index] })),
  join,
});

const DIRECTIONS = [
  ['left', 'right'],
  ['down', 'up'],
];

/** "3 units left", for a move of −3 along axis 0. */
export const moveText = (amount, axis) =>
  `${count(Math.abs(amount), 'unit')} ${DIRECTIONS[axis][Number(amount > 0)]}`;
