import { level, sum } from '../../kit/index.js';
import { compareStory, leftOverStory } from '../../templates/measurement/amountStories.js';
import { inParts, measured, partsTape, unitLabel } from '../../templates/measurement/amounts.js';

const RANGES = [
  [4, 12],
  [12, 45],
  [14, 33],
];

const TRIPS = [
  ['A snail slides', 'inch'],
  ['An ant walks', 'cm'],
  ['A duck swims', 'meter'],
  ['A puppy runs', 'yard'],
  ['A ball rolls', 'foot'],
];

function howFarInAll(random, difficulty) {
  const [goes, unit] = random.pick(TRIPS);
  const legs = Array.from({ length: level(difficulty, 2, 2, 3) }, () =>
    random.int(...level(difficulty, ...RANGES)),
  );
  const [first, second, third] = legs;
  const rest = difficulty === 2 && random.int(3, 9);
  const pause = rest ? `, stops for ${rest} seconds, then goes ` : ', then ';
  const total = sum(legs);
  return {
    story: true,
    prompt: `${goes} ${legs.map((leg) => measured(leg, unit)).join(pause)} more. How far does it go in all?`,
    figure: difficulty === 1 && partsTape(legs, total),
    answer: total,
    unit: unitLabel(unit),
    steps: [
      rest
        ? 'The seconds are not a length. Add only the two lengths.'
        : 'Add the parts of the trip.',
      inParts(first, second),
      third && inParts(first + second, third),
    ],
    mistakes: {
      usesUnneededNumber: rest && total + rest,
      leavesOutAddend: first + second,
      dropsCarry: sum(legs.map((leg) => leg % 10)) >= 10 && total - 10,
      subtractsInsteadOfAdding: !third && Math.abs(first - second),
    },
  };
}

function howFarToGo(random, difficulty) {
  const [first, second, left] = RANGES.map(() => random.int(...level(difficulty, ...RANGES)));
  const [path, moves, unit] = random.pick([
    ['race', 'runs', 'meter'],
    ['path', 'skips', 'foot'],
    ['field', 'jogs', 'yard'],
  ]);
  const isTwoStep = difficulty === 3;
  const done = isTwoStep ? first + second : first;
  if (done === left) return null;
  const trip =
    measured(first, unit) +
    (isTwoStep ? ` of it and walks the next ${measured(second, unit)}` : ' of it');
  return {
    story: true,
    prompt: `A ${path} is ${measured(done + left, unit)} long. ${random.person()} ${moves} ${trip}. How far is left to go?`,
    figure: !isTwoStep && partsTape([done, left], left),
    answer: left,
    unit: unitLabel(unit),
    steps: [
      isTwoStep && `The part done is ${first} + ${second} = ${done}.`,
      `Take the part done from the whole ${path}.`,
      inParts(done + left, -done),
    ],
    mistakes: {
      stopsAfterOneStep: isTwoStep && [done, second + left],
      addsInsteadOfSubtracting: 2 * done + left,
    },
  };
}

const cutStory = leftOverStory({
  ranges: RANGES,
  scenes: [
    { stuff: 'ribbon', unit: 'inch', uses: 'uses' },
    { stuff: 'yarn', unit: 'foot', uses: 'uses' },
    { stuff: 'tape', unit: 'cm', uses: 'uses' },
    { stuff: 'kite string', unit: 'meter', uses: 'loses' },
  ],
});

const longerStory = compareStory({
  ranges: [
    [4, 12],
    [12, 35],
    [14, 38],
  ],
  scenes: [
    { thing: 'scarf', unit: 'inch', quality: 'long' },
    { thing: 'sunflower', unit: 'cm', quality: 'tall' },
    { thing: 'paper chain', unit: 'foot', quality: 'long' },
    { thing: 'snowman', unit: 'inch', quality: 'tall' },
  ],
});

export default {
  title: 'Length stories',
  standards: ['2.MD.B.5', '2.MD.A.4'],
  kinds: { cutStory, longerStory, howFarInAll, howFarToGo },
};
