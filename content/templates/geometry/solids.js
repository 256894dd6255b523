import { an, level } from '../../kit/index.js';

export const SOLIDS = {
  cube: { name: 'cube', look: 'has 6 square faces' },
  box: { name: 'rectangular prism', look: 'is like a brick, with rectangles for faces' },
  pyramid: { name: 'pyramid', look: 'has triangles that meet at one point' },
  prism: { name: 'triangular prism', look: 'is like a tent, with a triangle at each end' },
  cylinder: { name: 'cylinder', look: 'is like a can, with a circle at each end' },
  cone: { name: 'cone', look: 'has one circle and one point' },
  sphere: { name: 'sphere', look: 'is round like a ball' },
};

const STACKS = [
  ['cylinder', 'cone'],
  ['cube', 'pyramid'],
  ['box', 'pyramid'],
  ['cube', 'prism'],
  ['box', 'prism'],
];

export function nameTheSolid(random, difficulty) {
  const [base, top] = difficulty === 1 ? [random.pick(Object.keys(SOLIDS))] : random.pick(STACKS);
  const asked = difficulty === 2 ? top : base;
  // A cube is a rectangular prism too, so that name is never offered against it.
  const others = Object.keys(SOLIDS).filter((other) => !(asked === 'cube' && other === 'box'));
  return {
    prompt: level(
      difficulty,
      'What is this solid called?',
      'Which solid is on top?',
      'Which solid is on the bottom?',
    ),
    figure: { type: 'solid', name: base, ...(top && { top }) },
    answer: SOLIDS[asked].name,
    tiles: [base, top, ...random.shuffle(others)].map((other) => SOLIDS[other]?.name),
    steps: [`That solid ${SOLIDS[asked].look}.`, `So it is ${an(SOLIDS[asked].name)}.`],
  };
}
