import { level, sum } from '../../kit/index.js';
import {
  anyColor,
  drawingOf,
  marked,
  rectangleOutline,
  regularOutline,
  toward,
  turned,
} from '../../templates/geometry/outlines.js';
import { houseOutline, inUnit, RIGHT_TRIANGLES } from '../../templates/geometry/rectangles.js';

const mirrored = (half) => [
  ...half,
  ...half
    .filter(([x]) => x > 0)
    .map(([x, y]) => [-x, y])
    .reverse(),
];

// Each outline is upright around the y-axis, with its lines of symmetry: [straight, slanted].
const FOLDED = [
  [
    [rectangleOutline(6, 4, [-3, -2]), [2, 0]],
    [
      mirrored([
        [2, -3],
        [0, 3],
      ]),
      [1, 0],
    ],
    [
      mirrored([
        [4, -2],
        [2, 2],
      ]),
      [1, 0],
    ],
    [
      mirrored([
        [2, -3],
        [2, 1],
        [0, 3],
      ]),
      [1, 0],
    ],
    [
      mirrored([
        [1, -3],
        [1, 0],
        [3, 0],
        [0, 3],
      ]),
      [1, 0],
    ],
  ],
  [
    [regularOutline(4), [2, 2]],
    [regularOutline(3), [1, 2]],
    [
      mirrored([
        [0, -2],
        [4, 0],
        [0, 2],
      ]),
      [2, 0],
    ],
    [
      mirrored([
        [0, -4],
        [2, 1],
        [0, 3],
      ]),
      [1, 0],
    ],
    [
      [
        [-3, -2],
        [4, -2],
        [0, 2],
        [-3, 2],
      ],
      [0, 0],
    ],
  ],
  [
    [regularOutline(5), [1, 4]],
    [regularOutline(6), [2, 4]],
    [
      mirrored([
        [1, -3],
        [1, -1],
        [3, -1],
        [3, 1],
        [1, 1],
        [1, 3],
      ]),
      [2, 2],
    ],
    [
      mirrored([
        [3, -2],
        [4, 0],
        [3, 2],
      ]),
      [2, 0],
    ],
    [
      [
        [-4, -2],
        [2, -2],
        [4, 2],
        [-2, 2],
      ],
      [0, 0],
    ],
  ],
];

const FOLD_TEST = 'A line of symmetry folds a shape so that its halves match exactly.';

function countFolds(random, difficulty) {
  const [outline, [straight, slanted]] = random.pick(level(difficulty, ...FOLDED));
  const points = turned(outline, random.int(0, 3) * 90);
  return {
    prompt: 'How many lines of symmetry does it have?',
    figure: drawingOf({
      points,
      color: anyColor(random),
      ...(points.length < 7 && { ticks: marked(points).ticks }),
    }),
    answer: straight + slanted,
    steps: [
      FOLD_TEST,
      `Folds straight up or across that work: ${straight}. Slanted folds that work: ${slanted}.`,
      slanted && `${straight} + ${slanted} = ${straight + slanted}`,
    ],
    mistakes: slanted
      ? { missesSlantedFolds: straight }
      : { takesAnyHalfAsSymmetry: straight === 1 ? 2 : straight + 2 },
  };
}

function mirrorLengths(random, difficulty) {
  const [run, rise, slope] = random.pick(RIGHT_TRIANGLES);
  const wall = random.int(rise, rise + 5);
  if (wall === slope) return null;
  const unit = random.pick(['cm', 'in']);
  const asksForWall = random.chance();
  const matching = asksForWall ? wall : slope;
  const lengths = [2 * run, wall, slope, slope, wall];
  const shown = level(
    difficulty,
    [null, wall, slope, ...(asksForWall ? [null, '?'] : ['?'])],
    lengths.slice(0, 3),
    ['?', wall, slope],
  );
  const question = level(
    difficulty,
    'What is the missing length?',
    'What is the perimeter?',
    `The perimeter is ${sum(lengths)} ${unit}. What is the missing length?`,
  );
  return {
    story: true,
    prompt: `${random.person()} cuts out a symmetric shape. ${question}`,
    figure: {
      ...drawingOf({ points: houseOutline(2 * run, wall, rise), sides: inUnit(unit, shown) }),
      lines: [{ from: [run, 0], to: [run, wall + rise], dashed: true }],
    },
    unit,
    answer: level(difficulty, matching, sum(lengths), 2 * run),
    steps: [
      `Each side matches the one across the fold, so two sides are ${wall} ${unit} and two are ${slope} ${unit}.`,
      level(
        difficulty,
        `The missing side folds onto the one that is ${matching} ${unit}.`,
        `${lengths.join(' + ')} = ${sum(lengths)}`,
        `${sum(lengths)} − ${2 * wall} − ${2 * slope} = ${2 * run}`,
      ),
    ],
    mistakes: {
      missesUnlabeledSides: level(
        difficulty,
        false,
        2 * run + wall + slope,
        sum(lengths) - wall - slope,
      ),
    },
  };
}

function pickTheFold(random, difficulty) {
  const plain = FOLDED.slice(0, difficulty)
    .flat()
    .filter(([, [straight, slanted]]) => straight && !slanted);
  const tile = ([outline], degrees) => {
    const turn = random.int(0, 3) * level(difficulty, 90, 90, 45);
    const [from, to] = [-4.6, 4.6].map((reach) => toward(degrees + turn, reach));
    return {
      ...drawingOf({ points: turned(outline, turn) }),
      lines: [{ from, to, dashed: true }],
      alt: `A shape with ${outline.length} sides. Folded on the dashed line, its corners ${degrees === 90 ? 'land on each other' : 'stick out'}.`,
    };
  };
  const [right, ...wrong] = random.sample(plain.slice(1), 3);
  const rectangleDiagonal = 33.7;
  return {
    prompt: 'Which dashed line is a line of symmetry?',
    answer: tile(right, 90),
    tiles: wrong.map((shape) => tile(shape, shape[1][0] === 1 ? 0 : 45)),
    steps: [FOLD_TEST, 'Picture each fold. On only one does every corner land on a corner.'],
    mistakes: { takesAnyHalfAsSymmetry: tile(plain[0], rectangleDiagonal) },
  };
}

export default {
  title: 'Lines of symmetry',
  standards: ['4.G.A.3'],
  kinds: { countFolds, pickTheFold, mirrorLengths },
  weights: { countFolds: 1.4, pickTheFold: 0.7 },
};
