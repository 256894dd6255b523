// Fractions to compare, drawn to suit one method. templates/calculations/comparing.js poses them.
import { exact, lcm, level, list, mixed, range } from '../../kit/index.js';
import { barsFor } from './pictures.js';
import { anyFractions, fraction, FRACTION_PAD, pieceName, renamed } from './written.js';

const MISREADINGS = {
  biggerBottomIsBigger: ({ bottom }) => bottom,
  comparesTopsOnly: ({ top }) => top,
  comparesMissingPieces: ({ top, bottom }) => top - bottom,
};

const lineup = (numbers, steps, misreadings = MISREADINGS) => ({
  numbers,
  steps,
  misreadings,
  keys: FRACTION_PAD,
  picture: barsFor(numbers),
});

const rising = (numbers) => numbers.toSorted((one, other) => one - other);

/** At difficulty 3 the fractions may pass one whole. */
export function sameBottoms(random, difficulty, size) {
  const bottom = random.pick([4, 6, 8]);
  if (bottom <= size) return null;
  const tops = random.sample(range(1, difficulty === 3 ? bottom + 3 : bottom - 1), size);
  const steps = [
    `The pieces are all ${pieceName(bottom)}, so they are the same size.`,
    `More pieces make a greater amount: ${rising(tops).join(' < ')}.`,
  ];
  return lineup(
    tops.map((top) => fraction(top, bottom)),
    steps,
    {},
  );
}

export function sameTops(random, difficulty, size) {
  const top = random.int(...level(difficulty, [1, 2], [1, 3], [2, 5]));
  const bottoms = random.sample([2, 3, 4, 6, 8], size);
  if (top > Math.min(...bottoms) + (difficulty === 3 ? 2 : -1)) return null;
  return lineup(
    bottoms.map((bottom) => fraction(top, bottom)),
    [
      `Each numerator is ${top}, so look at the size of the pieces.`,
      `Cutting a whole into more parts makes smaller pieces: ${pieceName(Math.max(...bottoms))} are smaller than ${pieceName(Math.min(...bottoms))}.`,
    ],
  );
}

const HALF = exact(1, 2);
const RELATIONS = ['less than', 'equal to', 'more than'];

/** How a fraction stands to 1/2, in words. */
export const relationToHalf = ({ value }) => RELATIONS[value.compare(HALF) + 1];

export const halfStep = (number) =>
  `Half of ${number.bottom} is ${mixed(number.bottom, 2)}, so ${number} is ${relationToHalf(number)} 1/2.`;

/** Up to three fractions, each standing differently to 1/2. */
export function aroundAHalf(random, difficulty, size) {
  const draw = anyFractions(level(difficulty, [4, 6, 8, 10], [4, 6, 8, 10, 12], [3, 5, 8, 10, 12]));
  const numbers = range(1, Math.min(size, RELATIONS.length)).map(() => draw(random));
  const differIn = (trait) => new Set(numbers.map(trait)).size === numbers.length;
  const isClose = ({ top, bottom }) => Math.abs(2 * top - bottom) <= 2;
  const suits = differIn(relationToHalf) && differIn(({ bottom }) => bottom);
  return suits && (difficulty < 3 || numbers.every(isClose))
    ? lineup(numbers, numbers.map(halfStep))
    : null;
}

export function unlikeFractions(random, difficulty, size) {
  const limit = random.pick(level(difficulty, [6, 8, 10, 12], [12, 20, 24], [24, 30, 40]));
  const possible = [2, 3, 4, 5, 6, 8, 10, 12].filter((bottom) => limit % bottom === 0);
  if (possible.length < size) return null;
  const bottoms = random.sample(possible, size);
  const numbers = bottoms.map((bottom) => anyFractions([bottom])(random));
  const common = bottoms.reduce((one, other) => lcm(one, other));
  if (common < level(difficulty, 4, 10, 20)) return null;
  const tops = rising(numbers.map((number) => renamed(number, common).top));
  // Fractions that lie far apart can be told at a glance, with no need to rename them.
  if ((tops.at(-1) - tops[0]) * level(difficulty, 3, 5, 8) > common * (size - 1)) return null;
  const changes = numbers
    .filter(({ bottom }) => bottom !== common)
    .map((number) => `${number} = ${renamed(number, common)}`);
  return lineup(numbers, [
    `Use the common denominator ${common}: ${list(changes)}.`,
    `Now the pieces are the same size, so compare the numerators ${list(tops)}.`,
  ]);
}

export const RIVALS = [
  [
    'mile',
    '{who} runs {A}, bikes {B} and skates {C}.[ {They} rests for {n} minutes.] What is the {which} distance?',
    'longest',
    'shortest',
  ],
  [
    'yard',
    'Three ribbons are {A}, {B} and {C} long. What is the {which} length?',
    'longest',
    'shortest',
  ],
  ['pound', 'Three yams weigh {A}, {B} and {C}. What is the {which} weight?', 'greatest', 'least'],
  [
    'cup',
    'A snack takes {A} of nuts, {B} of oats and {C} of raisins.[ It bakes for {n} minutes.] What is the {which} amount?',
    'greatest',
    'least',
  ],
];

export const RECORDS = [
  [
    'mile',
    'The table shows each walk to school, in miles. What is the {which} distance?',
    'longest',
    'shortest',
  ],
  [
    'pound',
    'The table shows the pounds of berries each child picked. What is the {which} weight?',
    'greatest',
    'least',
  ],
  [
    'inch',
    'The table shows how many inches long each bean sprout is. What is the {which} length?',
    'longest',
    'shortest',
  ],
  [
    'hour',
    'The table shows how many hours each child read. What is the {which} time?',
    'longest',
    'shortest',
  ],
];
