import { level, plural } from '../../kit/index.js';
import { equalPartsTape, measured } from '../../templates/measurement/amounts.js';
import { bestEstimate } from '../../templates/measurement/estimates.js';

const repeated = (amount, times) => `${Array(times).fill(amount).join(' + ')} = ${amount * times}`;

function measureTwice(random, difficulty) {
  const [big, small, size] =
    difficulty === 1 || random.chance(0.3) ? ['yard', 'foot', 3] : ['foot', 'inch', 12];
  const wholes = random.int(2, size === 3 ? 5 : 4);
  const extra = difficulty === 3 ? random.int(2, size - 1) : 0;
  const thing = random.pick(['rug', 'rope', 'bench', 'board']);
  const length = measured(wholes, big) + (extra ? ` ${measured(extra, small)}` : '');
  const answer = wholes * size + extra;
  return {
    story: true,
    prompt: `1 ${big} is ${measured(size, small)}. A ${thing} is ${length} long. How many ${plural(small)} is that in all?`,
    figure: !extra && equalPartsTape(wholes, `1 ${big}`, '?'),
    answer,
    unit: plural(small),
    steps: [
      `Count ${measured(size, small)} for each ${big}: ${repeated(size, wholes)}.`,
      extra
        ? `Add the rest: ${wholes * size} + ${extra} = ${answer}.`
        : 'The unit is smaller, so it takes more of them.',
    ],
    mistakes: {
      skipsConverting: wholes + extra,
      stopsAfterOneStep: wholes * size,
      picksWrongMeasureOperation: wholes + size + extra,
    },
  };
}

function estimateFromAnother(random, difficulty) {
  const times = random.int(...level(difficulty, [2, 2], [2, 3], [3, 4]));
  const drawn = Math.floor(14 / times);
  const unit = random.pick(['inch', 'cm']);
  const known = random.pick(
    level(difficulty, [2, 3, 4, 5, 10], [5, 6, 7, 10, 20], [6, 8, 12, 15, 25]),
  );
  return {
    prompt: `Ribbon B is ${measured(known, unit)} long. About how long is ribbon A?`,
    figure: {
      type: 'lengths',
      objects: [
        { length: drawn * times, label: 'A' },
        { length: drawn, label: 'B' },
      ],
    },
    answer: measured(known * times, unit),
    // Estimates are far enough apart that an honest one can't land on a wrong tile.
    tiles: random
      .sample([times - 2, times + 2, times + 4, times + 7].filter(Boolean), 2)
      .map((other) => measured(known * other, unit)),
    steps: [`Picture B laid along A. It fits about ${times} times.`, repeated(known, times)],
    mistakes: { givesKnownPart: measured(known, unit) },
  };
}

function blocksToUnits(random, difficulty) {
  const size = random.int(2, level(difficulty, 2, 4, 4));
  const blocks = random.int(level(difficulty, 2, 3, 3), Math.floor(14 / size));
  const length = blocks * size;
  const look = random.pick(['pencil', 'crayon', 'ribbon']);
  const asksBlock = difficulty === 3;
  return {
    prompt: asksBlock
      ? `The ${look} is ${length} cm long. How long is each block?`
      : `Each block is ${size} cm long. How many centimeters long is the ${look}?`,
    figure: { type: 'lengths', objects: [{ length, look, unitSize: size }] },
    answer: asksBlock ? size : length,
    unit: 'cm',
    steps: [
      `The ${look} is ${blocks} blocks long.`,
      asksBlock
        ? `Find the number that makes ${length} when you add it ${blocks} times.`
        : `Add ${size} cm for each block.`,
      repeated(size, blocks),
    ],
    mistakes: {
      skipsConverting: blocks,
      picksWrongMeasureOperation: asksBlock ? length - blocks : blocks + size,
    },
  };
}

const UNIT_PAIRS = [
  ['inch', 'foot'],
  ['centimeter', 'meter'],
  ['foot', 'yard'],
  ['centimeter', 'inch'],
];

function whoCountsMore(random, difficulty) {
  if (difficulty === 1) return null;
  const [small, big] = random.pick(UNIT_PAIRS.slice(...level(difficulty, [], [0, 2], [2])));
  const [bySmall, byBig] = random.people(2).map(String);
  const [first, second] = random.shuffle([
    [bySmall, small],
    [byBig, big],
  ]);
  const asksBigger = random.chance();
  return {
    story: true,
    prompt: `${first[0]} measures a ${random.pick(['wall', 'sofa', 'hall'])} in ${plural(first[1])}. ${second[0]} measures it in ${plural(second[1])}. Who gets the ${asksBigger ? 'bigger' : 'smaller'} number?`,
    answer: asksBigger ? bySmall : byBig,
    tiles: [],
    steps: [
      `1 ${small} is shorter than 1 ${big}.`,
      `It takes more ${plural(small)} and fewer ${plural(big)} to cover the same length.`,
    ],
    mistakes: {
      biggerUnitBiggerCount: asksBigger ? byBig : bySmall,
      skipsConverting: 'Both get the same',
    },
  };
}

const estimateLength = bestEstimate([
  ['long is a new pencil', 7, 'inch', 'foot'],
  ['tall is a door', 7, 'foot', 'inch'],
  ['long is a spoon', 6, 'inch', 'foot'],
  ['long is a bed', 2, 'meter', 'centimeter'],
  ['long is a new crayon', 9, 'centimeter', 'meter'],
  ['long is a car', 4, 'meter', 'centimeter'],
  ['long is a house key', 5, 'centimeter', 'meter'],
  ['long is a bathtub', 5, 'foot', 'inch'],
  ['long is a hen’s egg', 2, 'inch', 'foot'],
  ['tall is a giraffe', 5, 'meter', 'centimeter'],
]);

export default {
  title: 'Units and estimates',
  standards: ['2.MD.A.2', '2.MD.A.3'],
  kinds: { measureTwice, blocksToUnits, estimateLength, estimateFromAnother, whoCountsMore },
  weights: { estimateFromAnother: 0.6, whoCountsMore: 0.6 },
};
