import { level } from '../../kit/index.js';
import { anyUnit, inUnit } from '../../templates/geometry/rectangles.js';
import { anyBoxSize, boxSurface } from './surfaces.js';

function surfaceOfABox(random, difficulty) {
  const [size, unit] = [anyBoxSize(random, difficulty), anyUnit(random)];
  return {
    prompt: 'What is the surface area of the box?',
    figure: { type: 'boxes', boxes: [{ size, labels: inUnit(unit, size) }] },
    unit: `${unit}²`,
    ...boxSurface(size),
  };
}

function paintingStory(random, difficulty) {
  const [size, unit] = [anyBoxSize(random, difficulty), random.pick(['in', 'cm'])];
  const [length, width, height] = inUnit(unit, size);
  const { answer: whole, steps, mistakes } = boxSurface(size);
  const bare = difficulty === 3 ? size[0] * size[1] : 0;
  return {
    story: true,
    prompt: `A block is ${length} long, ${width} wide and ${height} high. ${random.person()} paints every face${bare ? ' but the bottom' : ''}. What area is painted?`,
    unit: `${unit}²`,
    answer: whole - bare,
    steps: [...steps, bare && `Take away the bottom: ${whole} − ${bare} = ${whole - bare}.`],
    mistakes: { ...mistakes, stopsAfterOneStep: whole },
  };
}

function cubeSurface(random, difficulty) {
  const [edge, unit] = [
    random.int(...level(difficulty, [2, 5], [7, 12], [3, 10])),
    anyUnit(random),
  ];
  const face = edge * edge;
  if (difficulty === 3) {
    return {
      prompt: `A cube has a surface area of ${6 * face} ${unit}². How long is each edge?`,
      unit,
      answer: edge,
      steps: [
        `A cube has 6 equal faces: ${6 * face} ÷ 6 = ${face}.`,
        `Each face is a square, and ${edge} × ${edge} = ${face}, so each edge is ${edge} ${unit}.`,
      ],
      mistakes: { stopsAfterOneStep: face },
    };
  }
  return {
    prompt: 'What is the surface area of the cube?',
    figure: {
      type: 'boxes',
      boxes: [{ size: [edge, edge, edge], labels: inUnit(unit, [edge, null, null]) }],
    },
    unit: `${unit}²`,
    answer: 6 * face,
    steps: [
      `One face: ${edge} × ${edge} = ${face}.`,
      `A cube has 6 equal faces: 6 × ${face} = ${6 * face}.`,
    ],
    mistakes: {
      swapsVolumeAndSurface: face * edge,
      countsVisibleFaces: 3 * face,
      stopsAfterOneStep: face,
    },
  };
}

export default {
  title: 'Surface area',
  standards: ['6.G.A.4'],
  kinds: { surfaceOfABox, paintingStory, cubeSurface },
  weights: { cubeSurface: 0.6 },
};
