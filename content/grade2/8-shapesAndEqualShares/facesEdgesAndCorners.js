import { an, count, level, list, plural, sum } from '../../kit/index.js';
import { nameTheSolid, SOLIDS } from '../../templates/geometry/solids.js';

const BOX_PARTS = {
  face: { 'on the bottom': 1, 'around the sides': 4, 'on top': 1 },
  edge: { 'around the bottom': 4, 'going up': 4, 'around the top': 4 },
  corner: { 'on the bottom': 4, 'on top': 4 },
};

const PARTS = {
  cube: BOX_PARTS,
  box: BOX_PARTS,
  pyramid: {
    face: { 'on the bottom': 1, 'around the sides': 4 },
    edge: { 'around the bottom': 4, 'going up': 4 },
    corner: { 'on the bottom': 4, 'on top': 1 },
  },
  prism: {
    face: { 'on the bottom': 1, 'at the ends': 2, 'that slope': 2 },
    edge: { 'around the bottom': 4, 'going up': 4, 'along the top': 1 },
    corner: { 'on the bottom': 4, 'on top': 2 },
  },
};

const PART_NAMES = Object.keys(BOX_PARTS);

const totalOf = (solid, part) => sum(Object.values(PARTS[solid][part]));

function countingStep(solid, part) {
  const places = Object.entries(PARTS[solid][part]).map(([where, amount]) => `${amount} ${where}`);
  return `Count the ${part}s, hidden ones too: ${list(places)}. That makes ${totalOf(solid, part)}.`;
}

function countSolidParts(random, difficulty) {
  const name = random.pick(Object.keys(PARTS));
  const part = level(difficulty, 'face', 'corner', 'edge');
  return {
    prompt: `How many ${part}s does this ${random.pick(['solid', SOLIDS[name].name])} have?`,
    figure: { type: 'solid', name },
    answer: totalOf(name, part),
    steps: [
      level(
        difficulty,
        'A face is a flat side.',
        'A corner is a point where edges meet.',
        'An edge is where two faces meet.',
      ),
      countingStep(name, part),
    ],
    mistakes: {
      countsVisibleFaces: part === 'face' && (PARTS[name] === BOX_PARTS ? 3 : 2),
      mixesSolidParts: PART_NAMES.map((other) => totalOf(name, other)),
    },
  };
}

const SUPPLIES = { face: 'sticker', corner: 'bead', edge: 'straw' };

function craftStory(random, difficulty) {
  const [who, part] = [random.person(), random.pick(PART_NAMES)];
  const each = totalOf('cube', part);
  const cubes = level(difficulty, 1, random.int(2, 3), 2);
  const owned = difficulty === 3 ? random.int(3, 9) : 0;
  const supply = SUPPLIES[part];
  const question = owned
    ? `${who.They} has ${count(owned, supply)}. How many more`
    : `How many ${plural(supply)}`;
  return {
    story: true,
    prompt: `${who} wants ${an(supply)} on every ${part} of ${count(cubes, 'cube')}. ${question} does ${who.they} need?`,
    answer: each * cubes - owned,
    steps: [
      countingStep('cube', part),
      cubes > 1 && `${Array(cubes).fill(each).join(' + ')} = ${each * cubes}`,
      owned && `${each * cubes} − ${owned} = ${each * cubes - owned}`,
    ],
    mistakes: {
      stopsAfterOneStep: [each * cubes, each],
      mixesSolidParts: PART_NAMES.map((other) => totalOf('cube', other) * cubes - owned),
    },
  };
}

function compareSolidParts(random, difficulty) {
  if (difficulty === 1) return null;
  const name = random.pick(difficulty === 2 ? ['cube', 'box'] : ['pyramid', 'prism']);
  const parts = random.sample(PART_NAMES, 2);
  const [more, fewer] = parts.map((part) => totalOf(name, part));
  if (more <= fewer) return null;
  return {
    prompt: `How many more ${parts[0]}s than ${parts[1]}s does it have?`,
    figure: { type: 'solid', name },
    answer: more - fewer,
    steps: [
      ...parts.map((part) => countingStep(name, part)),
      `${more} − ${fewer} = ${more - fewer}`,
    ],
    mistakes: { stopsAfterOneStep: more, addsInsteadOfSubtracting: more + fewer },
  };
}

export default {
  title: 'Faces, edges and corners',
  standards: ['2.G.A.1'],
  kinds: { countSolidParts, craftStory, compareSolidParts, nameTheSolid },
  weights: { nameTheSolid: 0.5 },
};
