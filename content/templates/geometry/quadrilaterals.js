import { an, level, range } from '../../kit/index.js';
import {
  anyColor,
  anyTurn,
  drawingOf,
  howMany,
  marked,
  rectangleOutline,
  setOut,
  shifted,
  toward,
  turned,
  whichOnes,
} from './outlines.js';

export function leaning(base, side, degrees) {
  const top = toward(degrees, side);
  return [[0, 0], [base, 0], ...shifted([top], [base, 0]), top];
}

/** Each has `parallel` pairs of sides and `right` angles, and is never a more special shape. */
export const QUADRILATERALS = {
  square: { parallel: 2, right: 4, isEven: true, outline: () => rectangleOutline(4, 4) },
  rectangle: { parallel: 2, right: 4, outline: (random) => rectangleOutline(random.int(6, 8), 4) },
  rhombus: {
    parallel: 2,
    right: 0,
    isEven: true,
    outline: (random) => leaning(4, 4, random.int(11, 13) * 5),
  },
  parallelogram: {
    parallel: 2,
    right: 0,
    outline: (random) => leaning(random.int(6, 7), 4, random.int(11, 13) * 5),
  },
  trapezoid: {
    parallel: 1,
    right: 0,
    outline: (random) => [
      [0, 0],
      [9, 0],
      ...shifted(
        [
          [6, 0],
          [2, 0],
        ],
        [0, random.int(5, 6)],
      ),
    ],
  },
  'right trapezoid': {
    parallel: 1,
    right: 2,
    outline: (random) => [
      [0, 0],
      [random.int(7, 8), 0],
      [3, 4],
      [0, 4],
    ],
  },
  kite: {
    parallel: 0,
    right: 0,
    outline: (random) => [
      [0, -random.int(7, 8)],
      [3, 0],
      [0, 4],
      [-3, 0],
    ],
  },
};

export const quadrilateralOutline = (random, name, difficulty) =>
  turned(QUADRILATERALS[name].outline(random), anyTurn(random, difficulty));

export const FAMILIES = {
  quadrilateral: { rule: '4 sides', has: () => true },
  parallelogram: { rule: '2 pairs of parallel sides', has: ({ parallel }) => parallel === 2 },
  rectangle: { rule: '4 right angles', has: ({ right }) => right === 4 },
  rhombus: { rule: '4 equal sides', has: ({ isEven }) => Boolean(isEven) },
  square: {
    rule: '4 equal sides and 4 right angles',
    has: ({ isEven, right }) => Boolean(isEven) && right === 4,
  },
};

export const ONE_PARALLEL_PAIR = {
  rule: 'exactly 1 pair of parallel sides',
  has: ({ parallel }) => parallel === 1,
};

const familyPlural = (family) => (family === 'rhombus' ? 'rhombuses' : `${family}s`);

const READ_THE_MARKS = 'Small squares mark right angles. Sides with matching marks are equal.';
export const PARALLEL_MEANS = 'Parallel sides run the same way and would never meet.';

const hintFor = (rule) => {
  if (rule.includes('perpendicular')) return 'Perpendicular sides meet at a right angle.';
  return rule.includes('parallel') ? PARALLEL_MEANS : READ_THE_MARKS;
};

/** Some quadrilaterals to sort by a rule, or null if none of them fits it. */
function sortedBy({ has }, random, difficulty) {
  const names = range(1, level(difficulty, 3, 4, 6)).map(() =>
    random.pick(Object.keys(QUADRILATERALS)),
  );
  const matches = names.map((name) => has(QUADRILATERALS[name]));
  if (!matches.includes(true) || new Set(names).size < names.length * 0.6) return null;
  const outlines = names.map((name) => quadrilateralOutline(random, name, difficulty)).map(setOut);
  return {
    names,
    figure: drawingOf(...outlines.map(marked)),
    answer: howMany(matches, Boolean),
    found: whichOnes(matches),
  };
}

export const countByRule = (rules) => (random, difficulty) => {
  const wanted = random.pick(rules);
  const sorted = sortedBy(wanted, random, difficulty);
  return (
    sorted && {
      ...sorted,
      prompt: `How many of these shapes have ${wanted.rule}?`,
      steps: [hintFor(wanted.rule), sorted.found],
      mistakes: { goesByLooks: difficulty > 1 && sorted.answer - 1 },
    }
  );
};

export const countFamily = (families) => (random, difficulty) => {
  const family = random.pick(families);
  const sorted = sortedBy(FAMILIES[family], random, difficulty);
  return (
    sorted && {
      ...sorted,
      prompt: `How many are ${familyPlural(family)}?`,
      steps: [
        `Any quadrilateral with ${FAMILIES[family].rule} is ${an(family)}, even if it has another name too.`,
        sorted.found,
      ],
      mistakes: { keepsShapeNamesApart: howMany(sorted.names, (name) => name === family) },
    }
  );
};

export const markedQuadrilateral = (random, name, difficulty) =>
  drawingOf({ ...marked(quadrilateralOutline(random, name, difficulty)), color: anyColor(random) });

export const pickByRule = (rules) => (random, difficulty) => {
  const { rule, has } = random.pick(rules);
  const names = random.shuffle(Object.keys(QUADRILATERALS));
  const right = names.find((name) => has(QUADRILATERALS[name]));
  const tile = (name) => markedQuadrilateral(random, name, difficulty);
  return {
    prompt: `Which shape has ${rule}?`,
    answer: tile(right),
    tiles: names
      .filter((name) => !has(QUADRILATERALS[name]))
      .slice(0, 3)
      .map(tile),
    steps: [hintFor(rule), `Check each shape. Only the ${right} has ${rule}.`],
  };
};

export const bestName = (names) => (random, difficulty) => {
  const name = random.pick(names);
  const drawn =
    name === 'quadrilateral' ? random.pick(['kite', 'trapezoid', 'right trapezoid']) : name;
  return {
    prompt: 'Which name fits this shape and tells the most about it?',
    figure: markedQuadrilateral(random, drawn, difficulty),
    answer: name,
    choices: names,
    steps: [
      READ_THE_MARKS,
      `It has ${FAMILIES[name].rule}, so it is ${an(name)}.`,
      'Each other name either does not fit or tells less about it.',
    ],
    mistakes: { goesByLooks: names.filter((other) => !FAMILIES[other].has(QUADRILATERALS[drawn])) },
  };
};
