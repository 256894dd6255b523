import { mixed } from '../../kit/index.js';
import {
  carryOn,
  goesEvenly,
  missingSide,
  not,
  pairs,
  posing,
  story,
  twoStepStory,
} from '../../templates/calculations/index.js';
import {
  areAlike,
  division,
  FINDING_THE_WHOLE,
  fraction,
  fractions,
  hasNoUnitFraction,
  mixedNumbers,
  multiplication,
  needsATrade,
  subtraction,
  twoTapes,
  wholes,
} from '../../templates/fractions/index.js';

const partsOfWholes = pairs(
  division,
  [wholes(2, 9), fractions([2, 3, 4, 5]), goesEvenly],
  [fractions([2, 3, 4, 5, 8]), fractions([3, 4, 5])],
  [
    mixedNumbers([2, 3, 4, 8], 1, 7),
    fractions([3, 4, 5, 6, 8]),
    hasNoUnitFraction,
    not(goesEvenly),
  ],
);

const areas = pairs(
  division,
  [wholes(1, 2), fractions([2, 3, 4, 5, 6])],
  [mixedNumbers([2, 3, 4], 1, 2), fractions([3, 4, 5, 6, 8])],
  [mixedNumbers([2, 3, 4, 6, 8], 4, 12), mixedNumbers([2, 3, 4, 5], 1, 4), not(goesEvenly)],
);

const findTheWholeTape = posing(({ first: amount, second: part, answer }) => {
  const onePart = mixed(amount, part.top);
  return {
    prompt: `Tape A is ${part} as long as tape B. How long is tape B?`,
    figure: twoTapes([part.top, amount, 'A'], [part.bottom, '?', 'B']),
    steps: [
      part.top > 1
        ? `Tape A has ${part.top} equal parts. Each is ${amount} ÷ ${part.top} = ${onePart}.`
        : `Tape A is a single part, so each part is ${amount}.`,
      `Tape B has ${part.bottom} of those parts: ${part.bottom} × ${onePart} = ${answer}.`,
      `That is the same as ${amount} ÷ ${part}.`,
    ],
  };
});

const remainders = pairs(
  subtraction,
  [wholes(4, 9), wholes(1, 3)],
  [wholes(4, 9), mixedNumbers([2, 4], 1, 2)],
  [mixedNumbers([2, 3, 4], 6, 12), mixedNumbers([2, 4, 6, 8], 1, 3), not(areAlike), needsATrade],
);

const totals = pairs(
  multiplication,
  [wholes(2, 4), mixedNumbers([2], 1, 1)],
  [wholes(2, 5), mixedNumbers([2, 4], 1, 2)],
  [wholes(3, 7), mixedNumbers([3, 4, 8], 2, 4)],
);

const portions = (random, { result }) =>
  result.top
    ? random.pick([fraction(2, 3), fraction(3, 4), fraction(3, 8), fraction(5, 8)])
    : fractions([2, 3, 4])(random);

const intoPortions = (amount, size) => (goesEvenly(amount, size) ? division(amount, size) : null);

const portionStory = twoStepStory([
  {
    work: carryOn(remainders, portions, intoPortions),
    reasons: ['Find the rest', 'Divide the rest by the size of one'],
    scenes: [
      [
        'yard',
        '{who} has {A} of rope and uses {B}. {They} cuts the rest into pieces {C} long. How many pieces is that?',
        'piece',
      ],
      [
        'pound',
        'A baker has {A} of dough and freezes {B}. The rest makes loaves of {C} each. How many loaves is that?',
        'loaf',
      ],
    ],
  },
  {
    work: carryOn(totals, portions, intoPortions),
    reasons: ['Find the total', 'Divide the total by the size of one'],
    scenes: [
      [
        'cup',
        '{who} has {a} tubs with {B} of yogurt in each. A serving is {C}. How many servings does {they} have?',
        'serving',
      ],
      [
        'quart',
        '{who} makes {a} pots of jam with {B} in each. A jar holds {C}. How many jars can {they} fill?',
        'jar',
      ],
    ],
  },
]);

export default {
  title: 'Solve problems by dividing',
  standards: ['6.NS.A.1'],
  kinds: {
    findTheWholeStory: story(partsOfWholes, [FINDING_THE_WHOLE]),
    missingSide: missingSide(areas, ['ft', 'yd', 'm']),
    findTheWholeTape: findTheWholeTape(partsOfWholes),
    portionStory,
  },
};
