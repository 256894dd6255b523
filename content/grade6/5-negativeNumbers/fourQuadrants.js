import { level, num } from '../../kit/index.js';
import { MINUS_PAD, drawPoint, moveText, pairText, planeWith } from './signed.js';

const AXES = ['x', 'y'];
const QUADRANTS = ['Quadrant I', 'Quadrant II', 'Quadrant III', 'Quadrant IV'];

const routeTo = ([x, y]) => `From the origin, go ${moveText(x, 0)} and ${moveText(y, 1)}`;

function readACoordinate(random, difficulty) {
  const step = level(difficulty, 1, 1, 2);
  const points = Array.from({ length: level(difficulty, 1, 3, 3) }, () =>
    drawPoint(random).map((part) => part * step),
  );
  const [place, axis] = [random.int(0, points.length - 1), random.int(0, 1)];
  const point = points[place];
  const quadrants = new Set(points.map((each) => each.map(Math.sign).join()));
  if (point[axis] > 0 || quadrants.size < points.length) return null;
  return {
    ...MINUS_PAD,
    prompt: `${step > 1 ? `Each square is ${step} units wide. ` : ''}What is the ${AXES[axis]}-coordinate of point ${'ABC'[place]}?`,
    figure: { ...planeWith(points), x: [-6 * step, 6 * step], y: [-4 * step, 4 * step], step },
    answer: point[axis],
    steps: [
      `${routeTo(point)}, to ${pairText(point)}.`,
      `The ${AXES[axis]}-coordinate comes ${axis ? 'second' : 'first'}: ${num(point[axis])}.`,
    ],
    mistakes: { dropsNegativeSign: -point[axis], mixesUpTheAxes: point[1 - axis] },
  };
}

function findThePoint(random, difficulty) {
  const [x, y] = drawPoint(random, [4, 4]);
  if (difficulty === 3 || (x > 0 && y > 0)) return null;
  const [target, swapped, unsigned] = [
    [x, y],
    [y, x],
    [Math.abs(x), Math.abs(y)],
  ];
  const points = random.shuffle([
    target,
    swapped,
    unsigned,
    ...(difficulty === 2 ? [[x * Math.sign(x * y), -y]] : []),
  ]);
  const labelOf = (point) => 'ABCD'[points.indexOf(point)];
  return {
    prompt: `Which point is at ${pairText(target)}?`,
    figure: planeWith(points),
    answer: labelOf(target),
    choices: points.map(labelOf),
    steps: [
      'The first number moves left or right. The second moves down or up.',
      `${routeTo(target)}, to point ${labelOf(target)}.`,
    ],
    mistakes: { mixesUpTheAxes: labelOf(swapped), dropsNegativeSign: labelOf(unsigned) },
  };
}

function reflectThePoint(random, difficulty) {
  const point = drawPoint(random, level(difficulty, [5, 4], [5, 4], [15, 15]));
  const mirror = random.int(0, 1);
  const axis = difficulty === 1 ? 1 - mirror : random.int(0, 1);
  const isTwice = difficulty === 3 && random.chance();
  const image = point.map((part, index) => (index === mirror && !isTwice ? part : -part));
  const across = `the ${AXES[mirror]}-axis${isTwice ? `, then across the ${AXES[1 - mirror]}-axis` : ''}`;
  return {
    ...MINUS_PAD,
    prompt: `Reflect ${difficulty < 3 ? 'point A' : pairText(point)} across ${across}. What is the new ${AXES[axis]}-coordinate?`,
    figure: difficulty < 3 && planeWith([point]),
    answer: image[axis],
    steps: [
      isTwice
        ? 'Each reflection changes one sign, so both signs change.'
        : `Across the ${AXES[mirror]}-axis, the point flips ${mirror ? 'left or right' : 'up or down'}. Only ${AXES[1 - mirror]} changes its sign.`,
      `${pairText(point)} lands on ${pairText(image)}, where ${AXES[axis]} is ${num(image[axis])}.`,
    ],
    mistakes: { [isTwice ? 'stopsAfterOneStep' : 'mixesUpTheAxes']: -image[axis] },
  };
}

const quadrantOf = ([x, y]) => QUADRANTS[y > 0 ? Number(x < 0) : 2 + Number(x > 0)];

function nameTheQuadrant(random, difficulty) {
  if (difficulty === 1) return null;
  const [x, y] = drawPoint(random, [9, 9]);
  const isReflected = difficulty === 3;
  const [mirror, before] = random.pick([
    ['x', [x, -y]],
    ['y', [-x, y]],
  ]);
  return {
    prompt: `In which quadrant is ${isReflected ? `the reflection of ${pairText(before)} across the ${mirror}-axis` : pairText([x, y])}?`,
    answer: quadrantOf([x, y]),
    choices: QUADRANTS,
    steps: [
      isReflected && `Across the ${mirror}-axis, ${pairText(before)} lands on ${pairText([x, y])}.`,
      `${num(x)} means ${x < 0 ? 'left' : 'right'} of the origin, and ${num(y)} means ${y < 0 ? 'below' : 'above'} it.`,
      `The quadrants count counterclockwise from the top right, so this is ${quadrantOf([x, y])}.`,
    ],
    mistakes: isReflected
      ? { mixesUpTheAxes: quadrantOf([-x, -y]) }
      : { mixesUpTheAxes: quadrantOf([y, x]), dropsNegativeSign: QUADRANTS[0] },
  };
}

function robotStory(random, difficulty) {
  const [start, end] = [0, 1].map(() =>
    drawPoint(random, level(difficulty, [3, 3], [5, 4], [14, 14])),
  );
  const axis = random.int(0, 1);
  const moves = end.map((part, index) => part - start[index]);
  if (moves.includes(0) || start[axis] * end[axis] > 0) return null;
  const route = difficulty === 1 ? moveText(moves[axis], axis) : moves.map(moveText).join(' and ');
  return {
    ...MINUS_PAD,
    story: true,
    prompt: `A ${random.pick(['robot', 'bug', 'ship'])} at ${difficulty < 3 ? 'point A' : pairText(start)} goes ${route}. Find its new ${AXES[axis]}-coordinate.`,
    figure: difficulty < 3 && planeWith([start]),
    answer: end[axis],
    steps: [
      `It starts at ${pairText(start)}. Only a move ${axis ? 'up or down' : 'left or right'} changes ${AXES[axis]}.`,
      `From ${num(start[axis])}, going ${moveText(moves[axis], axis)} passes 0 and ends at ${num(end[axis])}.`,
    ],
    mistakes: {
      countsWrongWay: start[axis] - moves[axis],
      mixesUpTheAxes: (difficulty === 1 ? start : end)[1 - axis],
      dropsNegativeSign: Math.abs(end[axis]),
    },
  };
}

export default {
  title: 'The four quadrants',
  standards: ['6.NS.C.6', '6.NS.C.8'],
  kinds: { readACoordinate, reflectThePoint, robotStory, findThePoint, nameTheQuadrant },
  weights: { findThePoint: 0.8, nameTheQuadrant: 0.8 },
};
