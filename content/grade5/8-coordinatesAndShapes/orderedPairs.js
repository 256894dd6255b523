import { level, list, range, sum } from '../../kit/index.js';
import { FIRST_QUADRANT, pairText, planeWith } from '../../templates/geometry/coordinates.js';

const route = ([x, y]) => `From the origin, go ${x} right and ${y} up.`;

/** Distinct points. The second is the first with its coordinates swapped; at difficulty 3 both are on an axis. */
function anyPoints(random, difficulty) {
  const [x, y] = random.sample(range(1, level(difficulty, 4, 6, 6)), 2);
  const first = difficulty === 3 ? random.shuffle([0, y + Number(y === 1)]) : [x, y];
  return [first, first.toReversed(), [7, random.int(1, 6)], [9, random.int(1, 6)]];
}

function readCoordinate(random, difficulty) {
  const points = anyPoints(random, difficulty).slice(0, level(difficulty, 1, 3, 4));
  const [asked, shown, axis] = [points[0], random.shuffle(points), random.int(0, 1)];
  return {
    prompt: `What is the ${'xy'[axis]}-coordinate of point ${'ABCD'[shown.indexOf(asked)]}?`,
    figure: planeWith(FIRST_QUADRANT, shown),
    answer: asked[axis],
    steps: [
      `${route(asked)} The point is ${pairText(asked)}.`,
      `The ${'xy'[axis]}-coordinate is the ${axis ? 'second' : 'first'} number, ${asked[axis]}.`,
    ],
    mistakes: { mixesUpTheAxes: asked[1 - axis], countsGridLines: asked[axis] + 1 },
  };
}

function robotStory(random, difficulty) {
  const ways = level(
    difficulty,
    random.shuffle(['right', 'up']),
    random.pick([
      ['right', 'up', 'right'],
      ['up', 'right', 'up'],
    ]),
    ['up', 'right', 'down', 'left'],
  );
  const moves = ways.map((way) => ({
    way,
    size: random.int(2, 9),
    axis: Number(way === 'up' || way === 'down'),
    sign: way === 'left' || way === 'down' ? -1 : 1,
  }));
  const along = (axis) => moves.filter((move) => move.axis === axis);
  const end = [0, 1].map((axis) => sum(along(axis).map(({ size, sign }) => size * sign)));
  if (Math.min(...end) < 0 || end[0] === end[1]) return null;
  const axis = difficulty === 2 ? moves[0].axis : random.int(0, 1);
  const [first, second] = along(axis);
  return {
    story: true,
    prompt: `${random.person()}’s robot starts at the origin. It goes ${list(moves.map(({ way, size }) => `${size} ${way}`))}. What is its ${'xy'[axis]}-coordinate now?`,
    answer: end[axis],
    steps: [
      `The origin is (0, 0). Only moves ${axis ? 'up and down change y' : 'right and left change x'}.`,
      second && `${first.size} ${second.sign > 0 ? '+' : '−'} ${second.size} = ${end[axis]}`,
      `The robot ends at ${pairText(end)}.`,
    ],
    mistakes: {
      mixesUpTheAxes: end[1 - axis],
      usesUnneededNumber: sum(moves.map(({ size }) => size)),
    },
  };
}

function findThePoint(random, difficulty) {
  const points = anyPoints(random, difficulty);
  const shown = random.shuffle(points);
  const [answer, swapped] = points.map((point) => 'ABCD'[shown.indexOf(point)]);
  return {
    prompt: `Which point is at ${pairText(points[0])}?`,
    figure: planeWith(FIRST_QUADRANT, shown),
    answer,
    choices: [...'ABCD'],
    steps: [
      'The first number goes across, and the second goes up.',
      `${route(points[0])} That is point ${answer}.`,
    ],
    mistakes: { mixesUpTheAxes: swapped },
  };
}

export default {
  title: 'Ordered pairs',
  standards: ['5.G.A.1'],
  kinds: { readCoordinate, robotStory, findThePoint },
  weights: { readCoordinate: 1.3, findThePoint: 0.7 },
};
