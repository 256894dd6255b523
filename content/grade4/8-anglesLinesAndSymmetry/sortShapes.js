import { an, capitalize, level, range } from '../../kit/index.js';
import {
  anyTurn,
  drawingOf,
  howMany,
  marked,
  setOut,
  triangleOutline,
  turned,
  whichOnes,
} from '../../templates/geometry/outlines.js';
import {
  countByRule,
  FAMILIES,
  ONE_PARALLEL_PAIR,
  pickByRule,
} from '../../templates/geometry/quadrilaterals.js';

const RULES = [
  FAMILIES.parallelogram,
  ONE_PARALLEL_PAIR,
  { rule: 'no parallel sides', has: ({ parallel }) => parallel === 0 },
  { rule: 'perpendicular sides', has: ({ right }) => right > 0 },
];

const TRIANGLES = {
  acute: {
    rule: '3 angles smaller than a square corner',
    bases: [
      [60, 60],
      [70, 70],
      [50, 65],
      [55, 55],
    ],
  },
  right: {
    rule: '1 square corner',
    bases: [
      [90, 45],
      [90, 35],
      [30, 90],
      [50, 90],
    ],
  },
  obtuse: {
    rule: '1 angle wider than a square corner',
    bases: [
      [30, 30],
      [115, 30],
      [25, 40],
      [30, 120],
    ],
  },
};
const KINDS = Object.keys(TRIANGLES);

const triangleRule = (kind) => `${capitalize(an(kind))} triangle has ${TRIANGLES[kind].rule}.`;

const anyTriangle = (random, kind, difficulty) =>
  turned(triangleOutline(random.pick(TRIANGLES[kind].bases)), anyTurn(random, difficulty));

const withSquareCorners = (points) => ({ points, rightAngles: marked(points).rightAngles });

function countTriangles(random, difficulty) {
  const kinds = range(1, level(difficulty, 3, 4, 6)).map(() => random.pick(KINDS));
  const wanted = random.pick(kinds);
  const matches = kinds.map((kind) => kind === wanted);
  return {
    prompt: `How many are ${wanted} triangles?`,
    figure: drawingOf(
      ...kinds
        .map((kind) => anyTriangle(random, kind, difficulty))
        .map(setOut)
        .map(withSquareCorners),
    ),
    answer: howMany(matches, Boolean),
    steps: [triangleRule(wanted), whichOnes(matches)],
    mistakes: {
      mixesAngleKinds:
        wanted !== 'right' && howMany(kinds, (kind) => kind !== wanted && kind !== 'right'),
    },
  };
}

function nameTheTriangle(random, difficulty) {
  const kind = random.pick(KINDS);
  return {
    prompt: 'What kind of triangle is this?',
    figure: drawingOf(withSquareCorners(anyTriangle(random, kind, difficulty))),
    answer: kind,
    choices: KINDS,
    steps: ['Look at its widest angle.', triangleRule(kind)],
    mistakes: { mixesAngleKinds: kind !== 'right' && ['acute', 'obtuse'] },
  };
}

export default {
  title: 'Sort shapes by sides and angles',
  standards: ['4.G.A.2'],
  kinds: {
    countByRule: countByRule(RULES),
    countTriangles,
    pickByRule: pickByRule(RULES),
    nameTheTriangle,
  },
  weights: { pickByRule: 0.5, nameTheTriangle: 0.5 },
};
