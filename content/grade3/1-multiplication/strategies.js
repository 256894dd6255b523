import { level, plural, range } from '../../kit/index.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { minusFact, sumFact, timesFact } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 4), range(6, 8)],
  [range(4, 8), range(7, 9)],
  [range(6, 9), range(7, 12)],
);

function breakApart(random, difficulty) {
  const [rows, columns] = draw(random, difficulty);
  const first = columns > 10 ? 10 : 5;
  const rest = columns - first;
  return {
    prompt: `Multiply each part, then add.\n${rows} × ${columns} = ?`,
    figure: { type: 'array', rows, columns, splitAfter: first },
    answer: rows * columns,
    steps: [
      `The ${columns} columns are split into ${first} and ${rest}.`,
      `${timesFact(rows, first)} and ${timesFact(rows, rest)}.`,
      `Add the parts: ${sumFact(rows * first, rows * rest)}.`,
    ],
    mistakes: { multipliesOnePart: [rows * first + rest, rows * first] },
  };
}

function missingPart(random, difficulty) {
  const [rows, columns] = draw(random, difficulty);
  const first = difficulty === 3 ? random.int(2, columns - 2) : 5;
  const rest = columns - first;
  const asksForProduct = difficulty === 3;
  return {
    prompt: `${rows} × ${columns} = (${rows} × ${first}) + ${asksForProduct ? '?' : `(${rows} × ?)`}`,
    figure: !asksForProduct && { type: 'array', rows, columns, splitAfter: first },
    answer: asksForProduct ? rows * rest : rest,
    steps: [
      `${columns} is split into ${first} and another part: ${minusFact(columns, first)}.`,
      `Both parts are multiplied by ${rows}, so the other one is ${rows} × ${rest}.`,
      `The missing number is ${asksForProduct ? timesFact(rows, rest) : rest}.`,
    ],
    mistakes: { equalsMeansResult: rows * columns, multipliesOnePart: rest },
  };
}

function threeFactorStory(random, difficulty) {
  const boxes = random.int(2, level(difficulty, 2, 3, 4));
  const bags = random.int(2, 3);
  const size = random.int(...level(difficulty, [2, 5], [4, 6], [7, 9]));
  if (boxes * bags > 9) return null;
  const items = plural(random.thing());
  return {
    story: true,
    prompt: `${random.person()} has ${boxes} boxes. Each box holds ${bags} bags. Each bag holds ${size} ${items}. How many ${items} are there?`,
    answer: boxes * bags * size,
    steps: [
      `Count the bags: ${timesFact(boxes, bags)}.`,
      `Then the ${items}: ${timesFact(boxes * bags, size)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: [bags * size, boxes * bags],
      addsInsteadOfMultiplying: boxes + bags + size,
    },
  };
}

function threeFactors(random, difficulty) {
  const friendly = level(
    difficulty,
    [
      [2, 2],
      [2, 3],
    ],
    [
      [2, 5],
      [2, 3],
    ],
    [
      [2, 4],
      [3, 3],
    ],
  );
  const [first, last] = random.shuffle(random.pick(friendly));
  const middle = random.int(...level(difficulty, [2, 5], [4, 9], [6, 9]));
  return {
    prompt: `${first} × ${middle} × ${last} = ?`,
    answer: first * middle * last,
    steps: [
      `Multiply in any order. Start with an easy pair: ${timesFact(first, last)}.`,
      `Then ${timesFact(first * last, middle)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: first * middle,
      addsInsteadOfMultiplying: [first * middle + last, first + middle + last],
    },
  };
}

function zeroAndOne(random, difficulty) {
  if (difficulty === 3) return null;
  const groups = random.int(3, 9);
  const size = random.int(0, 1);
  const total = groups * size;
  return {
    prompt: difficulty === 1 ? `${groups} × ${size} = ?` : `${groups} × ? = ${total}`,
    answer: difficulty === 1 ? total : size,
    steps: [
      `${groups} groups with ${size ? 'one' : 'nothing'} in each make ${total}.`,
      `So ${timesFact(groups, size)}.`,
    ],
    mistakes: { mixesZeroAndOneRules: difficulty === 1 ? groups + size : [1 - size, groups] },
  };
}

export default {
  title: 'Break apart and regroup',
  standards: ['3.OA.B.5', '3.OA.C.7'],
  kinds: { breakApart, threeFactorStory, missingPart, threeFactors, zeroAndOne },
};
