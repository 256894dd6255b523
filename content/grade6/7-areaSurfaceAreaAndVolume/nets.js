import { an, level, sum } from '../../kit/index.js';
import { anyUnit } from '../../templates/geometry/rectangles.js';
import { halved } from './heights.js';
import { anyBoxSize, boxSurface } from './surfaces.js';

function pyramidNet(random, difficulty) {
  const side = random.int(...level(difficulty, [3, 6], [6, 9], [10, 14]));
  const slant = random.int(Math.ceil(side * 0.65), side - 1);
  const [base, face] = [side * side, halved(side * slant)];
  const answer = base + 2 * side * slant;
  return {
    size: [side, slant],
    answer,
    steps: [
      `The square: ${side} × ${side} = ${base}.`,
      `Each triangle: ${side} × ${slant} ÷ 2 = ${face}.`,
      `${base} + 4 × ${face} = ${answer}`,
    ],
    mistakes: { forgetsToHalve: base + 4 * side * slant, stopsAfterOneStep: answer - base },
  };
}

function prismNet(random, difficulty) {
  const ends = level(
    difficulty,
    [3, 4, 5],
    [6, 8, 10],
    random.pick([
      [9, 12, 15],
      [8, 15, 17],
    ]),
  );
  const length = random.int(ends[0] - 1, ends[1] + 1);
  const [triangles, rectangles] = [ends[0] * ends[1], sum(ends) * length];
  return {
    size: [...ends, length],
    answer: triangles + rectangles,
    steps: [
      `The 2 triangles: 2 × (${ends[0]} × ${ends[1]} ÷ 2) = ${triangles}.`,
      `The 3 rectangles: (${ends.join(' + ')}) × ${length} = ${rectangles}.`,
      `${triangles} + ${rectangles} = ${triangles + rectangles}`,
    ],
    mistakes: {
      forgetsToHalve: 2 * triangles + rectangles,
      stopsAfterOneStep: rectangles,
      swapsVolumeAndSurface: (triangles * length) / 2,
    },
  };
}

function boxNet(random, difficulty) {
  const size = anyBoxSize(random, difficulty);
  return { size, ...boxSurface(size) };
}

const NETS = {
  box: { any: boxNet, name: 'rectangular prism', faces: '6 rectangles' },
  pyramid: { any: pyramidNet, name: 'square pyramid', faces: '1 square and 4 triangles' },
  prism: { any: prismNet, name: 'triangular prism', faces: '3 rectangles and 2 triangles' },
};

const netArea = (solids) => (random, difficulty) => {
  const [solid, unit] = [random.pick(solids), anyUnit(random)];
  const { size, ...worked } = NETS[solid].any(random, difficulty);
  return {
    prompt: `This net folds into ${an(NETS[solid].name)}. What is its surface area?`,
    figure: { type: 'net', solid, size, unit },
    unit: `${unit}²`,
    ...worked,
  };
};

function foldTheNet(random, difficulty) {
  if (difficulty === 3) return null;
  const solid = random.pick(Object.keys(NETS));
  const { any, name, faces } = NETS[solid];
  return {
    prompt: 'Which solid does this net fold into?',
    figure: { type: 'net', solid, size: any(random, difficulty).size },
    answer: name,
    tiles: [...Object.values(NETS).map((net) => net.name), 'triangular pyramid'],
    steps: [`The net has ${faces}.`, `Those are the faces of ${an(name)}.`],
  };
}

export default {
  title: 'Nets',
  standards: ['6.G.A.4'],
  kinds: {
    boxNetArea: netArea(['box']),
    netWithTriangles: netArea(['pyramid', 'prism']),
    foldTheNet,
  },
  weights: { netWithTriangles: 1.2, foldTheNet: 0.7 },
};
