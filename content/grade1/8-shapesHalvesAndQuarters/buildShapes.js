import { an, count, level, plural, range } from '../../kit/index.js';
import {
  anyColor,
  drawingOf,
  rectangleOutline,
  regularOutline,
  toward,
} from '../../templates/geometry/outlines.js';
import { nameTheSolid } from '../../templates/geometry/solids.js';

const stripCorner = (index) => toward(60, index % 2, [Math.floor(index / 2), 0]);

// Each way to build gives its pieces in the order that they are laid.
const BUILDS = [
  {
    piece: 'triangle',
    sizes: [2, 3, 4, 5, 6, 7],
    lay: (index) => [0, 1, 2].map((corner) => stripCorner(index + corner)),
  },
  {
    piece: 'triangle',
    sizes: [4, 6, 8],
    lay: (index, size) => [[0, 0], regularOutline(size).at(index - 1), regularOutline(size)[index]],
  },
  {
    piece: 'square',
    sizes: [3, 4, 5, 6, 7, 8, 10],
    lay: (index) => rectangleOutline(1, 1, [Math.floor(index / 2), index % 2]),
  },
  {
    piece: 'rectangle',
    sizes: [2, 3, 4, 6, 8],
    lay: (index) => rectangleOutline(2, 1, [index - (index % 2), index % 2]),
  },
];

function anyBuild(random, difficulty) {
  const { piece, sizes, lay } = random.pick(BUILDS);
  const [least, most] = level(difficulty, [2, 4], [5, 6], [7, 10]);
  const size = random.pick(sizes.filter((each) => each >= least && each <= most));
  return { piece, size, outlines: range(0, size - 1).map((index) => lay(index, size)) };
}

function countPieces(random, difficulty) {
  const { piece, size, outlines } = anyBuild(random, difficulty);
  const color = anyColor(random);
  return {
    prompt: `How many small ${plural(piece)} make this shape?`,
    figure: {
      ...drawingOf(...outlines.map((points) => ({ points, color }))),
      alt: `A shape made of pieces: ${Array(size).fill(piece).join(', ')}.`,
    },
    answer: size,
    steps: [`Touch each small ${piece} once.`, `Count: ${range(1, size).join(', ')}.`],
    mistakes: { countsCutsNotParts: size - 1 },
  };
}

function finishTheShape(random, difficulty) {
  const { piece, size, outlines } = anyBuild(random, difficulty);
  const laid = random.int(1, size - 1);
  const pieces = outlines.map((points, index) => ({
    points,
    fill: index < laid ? 'solid' : 'none',
  }));
  return {
    prompt: `How many more small ${plural(piece)} will fill it in?`,
    figure: {
      ...drawingOf(...pieces),
      alt: `A shape with spaces for ${plural(piece)}: ${pieces.map(({ fill }) => (fill === 'none' ? 'empty' : 'filled')).join(', ')}.`,
    },
    answer: size - laid,
    steps: [
      `The whole shape takes ${count(size, piece)}. It has ${laid} so far.`,
      `${size} − ${laid} = ${size - laid}`,
    ],
    mistakes: { givesKnownPart: laid, stopsAfterOneStep: size },
  };
}

const RECIPES = [
  [2, 'triangle', 'square'],
  [2, 'square', 'rectangle'],
  [2, 'half circle', 'circle'],
  [3, 'cube', 'tower'],
  [4, 'small square', 'big square'],
  [6, 'triangle', 'hexagon'],
];

function buildingStory(random, difficulty) {
  const [each, piece, whole] = random.pick(RECIPES);
  const made = random.int(2, 3);
  const total = each * made;
  const [least, most] = level(difficulty, [4, 6], [6, 9], [12, 18]);
  if (total < least || total > most) return null;
  return {
    story: true,
    prompt: `${count(each, piece)} make ${an(whole)}. ${random.person()} makes ${count(made, whole)}. How many ${plural(piece)} is that?`,
    answer: total,
    steps: [`Each ${whole} takes ${each}.`, `${Array(made).fill(each).join(' + ')} = ${total}`],
    mistakes: { addsInsteadOfMultiplying: each + made, countsOnePart: each },
  };
}

export default {
  title: 'Build with shapes',
  standards: ['1.G.A.2'],
  kinds: { countPieces, finishTheShape, buildingStory, nameTheSolid },
  weights: { nameTheSolid: 0.5 },
};
