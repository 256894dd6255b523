import { level, num } from '../../kit/index.js';
import { distanceBetween, drawEnds, eitherSign, pairText, planeWith } from './signed.js';

/** Two points on one grid line. Those of difficulty 3 are too far out to be drawn. */
const onSegment = (ask) => (random, difficulty) => {
  const ends = drawEnds(
    random,
    level(difficulty, [1, 3], [1, 4], [4, 19]),
    difficulty === 1 || random.chance(0.65),
  );
  if (!ends || (difficulty === 3 && ends[1] - ends[0] < 7)) return null;
  const shared = eitherSign(random, random.int(1, level(difficulty, 3, 4, 15)));
  const isLevel = random.chance();
  const points = random.shuffle(ends).map((end) => (isLevel ? [end, shared] : [shared, end]));
  const { steps, ...working } = distanceBetween(...ends);
  return {
    figure: difficulty < 3 && planeWith(points),
    ...working,
    steps: [
      `${points.map(pairText).join(' and ')} differ only in ${isLevel ? 'x' : 'y'}.`,
      ...steps,
    ],
    ...ask(difficulty < 3 ? ['A', 'B'] : points.map(pairText), random),
  };
};

const distanceOnPlane = onSegment(([from, to]) => ({
  prompt: `How far is it from point ${from} to point ${to}?`,
  unit: 'units',
}));

const townMapStory = onSegment(([from, to], random) => {
  const [start, end] = random.sample(['park', 'pool', 'school', 'store', 'bakery'], 2);
  return {
    story: true,
    prompt: `Each unit is a block. How far is ${random.person()}’s walk from the ${start} at ${from} to the ${end} at ${to}?`,
    unit: 'blocks',
  };
});

/** A rectangle around the origin, by its corners counterclockwise from the top left. */
const onRectangle = (ask) => (random, difficulty) => {
  const [across, up] = [5, 4].map((most) =>
    drawEnds(random, [1, level(difficulty, 3, most, most + 4)], true),
  );
  if (!across || !up) return null;
  const [[left, right], [bottom, top]] = [across, up];
  const [width, height] = [right - left, top - bottom];
  const corners = [
    [left, top],
    [left, bottom],
    [right, bottom],
    [right, top],
  ];
  const sideSteps = [
    `Across, from ${num(left)} to ${right}, is ${-left} + ${right} = ${width}.`,
    `Up and down, from ${num(bottom)} to ${top}, is ${-bottom} + ${top} = ${height}.`,
  ];
  const slipped = Math.abs(left + right) + Math.abs(bottom + top);
  return ask({ corners, width, height, sideSteps, slipped }, random, difficulty);
};

const perimeterOnPlane = onRectangle(
  ({ corners, width, height, sideSteps, slipped }, random, difficulty) => ({
    prompt:
      difficulty < 3
        ? 'What is the perimeter of this rectangle?'
        : `A rectangle has corners at ${corners.map(pairText).join(', ')}. What is its perimeter?`,
    figure: difficulty < 3 && planeWith(corners, 'polygon'),
    answer: 2 * (width + height),
    unit: 'units',
    steps: [...sideSteps, `2 × (${width} + ${height}) = ${2 * (width + height)}`],
    mistakes: { subtractsAcrossZero: 2 * slipped, stopsAfterOneStep: width + height },
  }),
);

const taxiStory = onRectangle(
  ({ corners, width, height, sideSteps, slipped }, random, difficulty) => {
    const first = random.int(0, 3);
    const points = [corners[first], corners[(first + 2) % 4]];
    const [from, to] = difficulty < 3 ? ['A', 'B'] : points.map(pairText);
    return {
      story: true,
      prompt: `A ${random.pick(['taxi', 'bus', 'van'])} must stay on the grid lines. How long is its shortest trip from ${from} to ${to}?`,
      figure: difficulty < 3 && planeWith(points),
      answer: width + height,
      unit: 'units',
      steps: [...sideSteps, `${width} + ${height} = ${width + height}`],
      mistakes: { subtractsAcrossZero: slipped, stopsAfterOneStep: [width, height] },
    };
  },
);

export default {
  title: 'Distances on the plane',
  standards: ['6.NS.C.8'],
  kinds: { distanceOnPlane, taxiStory, townMapStory, perimeterOnPlane },
};
