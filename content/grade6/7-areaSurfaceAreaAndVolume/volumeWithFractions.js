import { exact, frac, level, mixed } from '../../kit/index.js';
import { anyUnit, inUnit } from '../../templates/geometry/rectangles.js';

const productOf = (edges) => edges.reduce((product, edge) => product.mul(edge));
const written = (edges) => edges.map((edge) => mixed(edge));

/** Length, depth and height, with as many fractions among them as the difficulty. */
function anyEdges(random, difficulty) {
  const fractional = random.sample([0, 1, 2], difficulty);
  const wholes = [
    random.int(2, level(difficulty, 5, 4, 3)),
    random.int(difficulty === 3 ? 1 : 2, level(difficulty, 4, 3, 2)),
    random.int(1, level(difficulty, 4, 3, 2)),
  ];
  const bottomFor = (index) => (difficulty > 1 && index === fractional[0] ? random.int(2, 4) : 2);
  return wholes.map((whole, index) =>
    fractional.includes(index) ? exact(1, bottomFor(index)).add(whole) : exact(whole),
  );
}

function volumeOf(edges, unit) {
  const volume = productOf(edges);
  return {
    keys: ['fraction'],
    unit: `${unit}³`,
    answer: mixed(volume),
    steps: [
      'Volume is length times width times height. Write each mixed number as a fraction.',
      `${edges.map((edge) => frac(edge)).join(' × ')} = ${[...new Set([frac(volume), mixed(volume)])].join(' = ')}`,
    ],
    mistakes: {
      addsEdgesForVolume: edges.reduce((total, edge) => total.add(edge)),
      dropsFractionsOfEdges: productOf(edges.map((edge) => edge.floor())),
      countsOneLayer: edges[0].mul(edges[1]),
    },
  };
}

const boxFigure = (edges, unit, labels = written(edges)) => ({
  type: 'boxes',
  boxes: [{ size: written(edges), labels: inUnit(unit, labels) }],
});

function boxVolume(random, difficulty) {
  const [edges, unit] = [anyEdges(random, difficulty), anyUnit(random)];
  return {
    prompt: 'What is the volume of the box?',
    figure: boxFigure(edges, unit),
    ...volumeOf(edges, unit),
  };
}

function containerStory(random, difficulty) {
  const edges = anyEdges(random, difficulty);
  const [thing, unit] = random.pick([
    ['toy chest', 'ft'],
    ['planter', 'ft'],
    ['gift box', 'in'],
    ['block of clay', 'in'],
  ]);
  return {
    story: true,
    prompt: `${random.person()}’s ${thing} measures ${inUnit(unit, written(edges)).join(' by ')}. What is its volume?`,
    ...volumeOf(edges, unit),
  };
}

function smallCubes(random, difficulty) {
  const bottom = level(difficulty, 2, random.int(2, 3), random.int(3, 4));
  const [length, depth, height] = [
    level(difficulty, 4, 5, 6),
    level(difficulty, 2, 3, 4),
    level(difficulty, 3, 4, 4),
  ].map((most) => random.int(2, most));
  const [cubes, unit] = [length * depth * height, random.pick(['in', 'ft', 'cm'])];
  return {
    prompt: `Each small cube has edges of 1/${bottom} ${unit}. What is the volume of the whole block?`,
    figure: { type: 'cubes', heights: Array(depth).fill(Array(length).fill(height)) },
    keys: ['fraction'],
    unit: `${unit}³`,
    answer: mixed(cubes, bottom ** 3),
    steps: [
      `Count the cubes: ${length} × ${depth} × ${height} = ${cubes}.`,
      `Each has a volume of 1/${bottom} × 1/${bottom} × 1/${bottom} = 1/${bottom ** 3}.`,
      `${cubes} × 1/${bottom ** 3} = ${mixed(cubes, bottom ** 3)}`,
    ],
    mistakes: { stopsAfterOneStep: cubes, takesEdgeAsVolume: exact(cubes, bottom) },
  };
}

function missingEdge(random, difficulty) {
  if (difficulty === 1) return null;
  const [edges, unit] = [anyEdges(random, difficulty - 1), anyUnit(random)];
  const [length, depth, height] = written(edges);
  const [volume, base] = written([productOf(edges), edges[0].mul(edges[1])]);
  return {
    prompt: `The volume is ${volume} ${unit}³. What is the missing height?`,
    figure: boxFigure(edges, unit, [length, depth, '?']),
    keys: ['fraction'],
    unit,
    answer: height,
    steps: [
      `The area of the base is ${length} × ${depth} = ${base}.`,
      `Divide the volume by it: ${volume} ÷ ${base} = ${height}.`,
    ],
    mistakes: {
      stopsAfterOneStep: base,
      subtractsInsteadOfDividing: exact(volume).sub(exact(base)),
    },
  };
}

export default {
  title: 'Volume with fractions',
  standards: ['6.G.A.2'],
  kinds: { boxVolume, smallCubes, containerStory, missingEdge },
};
