import { level, list, range, sum } from '../../kit/index.js';

const blockOf = (length, depth, height) => ({
  type: 'cubes',
  heights: Array(depth).fill(Array(length).fill(height)),
});

const onBlock = (ask) => (random, difficulty) => {
  const length = random.int(...level(difficulty, [2, 4], [3, 6], [5, 7]));
  const depth = random.int(...level(difficulty, [2, 3], [2, 3], [3, 4]));
  const height = random.int(...level(difficulty, [2, 2], [3, 4], [3, 5]));
  const layer = length * depth;
  const layerStep = `One layer has ${depth} rows of ${length}: ${depth} × ${length} = ${layer} cubes.`;
  return ask(
    { length, depth, height, layer, layerStep, volume: layer * height },
    random,
    difficulty,
  );
};

const countTheBlock = onBlock(({ length, depth, height, layer, layerStep, volume }) => ({
  prompt: 'Each cube is 1 cubic unit. What is the volume of this solid block?',
  figure: blockOf(length, depth, height),
  answer: volume,
  unit: 'cubic units',
  steps: [layerStep, `There are ${height} layers: ${height} × ${layer} = ${volume}.`],
  mistakes: {
    countsVisibleCubes: volume - (length - 1) * (depth - 1) * (height - 1),
    countsOneLayer: [layer, length * height],
    addsEdgesForVolume: length + depth + height,
  },
}));

const stackLayers = onBlock(({ length, depth, height, layer, layerStep }, random, difficulty) => {
  const layers = height + random.int(0, 3);
  const who = random.person();
  const asksLayers = difficulty === 3;
  return {
    story: true,
    prompt: asksLayers
      ? `${who} packs ${layers * layer} cubes in layers just like this one. How many layers are there?`
      : `${who} fills a box with ${layers} layers just like this one. How many cubes are in the box?`,
    figure: blockOf(length, depth, 1),
    answer: asksLayers ? layers : layers * layer,
    steps: [
      layerStep,
      asksLayers
        ? `Divide to find the layers: ${layers * layer} ÷ ${layer} = ${layers}.`
        : `Multiply by the layers: ${layers} × ${layer} = ${layers * layer}.`,
    ],
    mistakes: asksLayers
      ? { stopsAfterOneStep: layer, picksWrongMeasureOperation: layers * layer - layer }
      : { countsOneLayer: layer, picksWrongMeasureOperation: layer + layers },
  };
});

const cubesLeftOver = onBlock(({ length, depth, height, layer, layerStep, volume }, random) => {
  const owned = (Math.floor(volume / 10) + random.int(1, 3)) * 10;
  return {
    story: true,
    prompt: `${random.person()} had ${owned} cubes and built this solid block. How many cubes are left over?`,
    figure: blockOf(length, depth, height),
    answer: owned - volume,
    steps: [
      layerStep,
      `The block uses ${height} × ${layer} = ${volume} cubes.`,
      `${owned} − ${volume} = ${owned - volume}`,
    ],
    mistakes: {
      stopsAfterOneStep: volume,
      countsOneLayer: [owned - layer, owned - length * height],
    },
  };
});

// Stairs fall toward the viewer's right, so that the top of every stack is in sight.
function countTheStairs(random, difficulty) {
  const depth = level(difficulty, 1, 2, random.int(3, 4));
  const row = range(1, random.int(3, level(difficulty, 4, 4, 5)))
    .map(() => random.int(1, 4))
    .sort((one, other) => other - one);
  if (row[0] === row.at(-1)) return null;
  const slice = sum(row);
  return {
    prompt: 'Each cube is 1 cm³, and there are no gaps. What is the volume?',
    figure: { type: 'cubes', heights: Array(depth).fill(row) },
    answer: slice * depth,
    unit: 'cm³',
    steps: [
      `Volume is the number of cubes. The front stacks are ${list(row)} high.`,
      `${row.join(' + ')} = ${slice}`,
      depth > 1 &&
        `There are ${depth} slices like that from front to back: ${depth} × ${slice} = ${slice * depth}.`,
    ],
    mistakes: { countsOneLayer: [slice, row.length * depth] },
  };
}

const MEASURES = {
  volume: [
    'the space inside a box',
    'the sand that fills a pit',
    'the water in a full tank',
    'the air in a tent',
  ],
  area: ['the surface of a tabletop', 'the floor that a rug covers'],
  length: ['the height of a box', 'the distance around a tank'],
};

function pickTheUnit(random, difficulty) {
  if (difficulty === 3) return null;
  const measure = difficulty === 1 ? 'volume' : random.pick(Object.keys(MEASURES));
  const unit = random.pick(['inches', 'feet', 'meters']);
  const units = { length: unit, area: `square ${unit}`, volume: `cubic ${unit}` };
  return {
    prompt: `Which unit measures ${random.pick(MEASURES[measure])}?`,
    answer: units[measure],
    tiles: Object.values(units),
    steps: [
      'A length runs along a line, squares cover an area, and cubes fill a volume.',
      `This asks for ${measure}, so use ${units[measure]}.`,
    ],
  };
}

export default {
  title: 'Count unit cubes',
  standards: ['5.MD.C.3', '5.MD.C.4'],
  kinds: { countTheStairs, stackLayers, countTheBlock, cubesLeftOver, pickTheUnit },
  weights: { pickTheUnit: 0.5, cubesLeftOver: 0.7 },
};
