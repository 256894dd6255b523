import { gcd, lcm, range } from '../../kit/index.js';
import { pairs, posing } from '../../templates/calculations/index.js';
import {
  addition,
  areRelated,
  areUnrelated,
  fractions,
  matchTheShapes,
  missingTerm,
  sameAmountStory,
} from '../../templates/fractions/index.js';

const SIZES = [
  [4, 6, 8, 10],
  [9, 10, 12, 15, 16],
  [18, 20, 24],
];

const shareAFactor = (first, second) => gcd(first.bottom, second.bottom) > 1;

const sums = pairs(
  addition,
  [fractions([2, 3, 4, 5]), fractions([4, 6, 8, 10]), areRelated],
  [fractions([2, 3, 4, 5]), fractions([3, 4, 5, 7]), areUnrelated],
  [fractions([4, 6, 8, 10]), fractions([6, 9, 10, 12, 15]), areUnrelated, shareAFactor],
);

const leastCommonBottom = posing(({ first, second, picture }, { difficulty }) => {
  const [smaller, larger] = [first.bottom, second.bottom].sort((one, other) => one - other);
  const common = lcm(smaller, larger);
  return {
    prompt: `What is the least common denominator of ${first} and ${second}?`,
    figure: difficulty < 3 && picture,
    answer: common,
    keys: [],
    steps: [
      `Count by the larger denominator: ${range(larger, Math.max(common, 3 * larger), larger).join(', ')}.`,
      `The first of these that ${smaller} goes into is ${common}, since ${smaller} × ${common / smaller} = ${common}.`,
    ],
    mistakes: { missesLeastCommonBottom: smaller * larger, addsForCommonBottom: smaller + larger },
  };
});

const pickTheRenamedSum = posing(({ first, second, rewritten, steps: [renameStep] }) => {
  const common = lcm(first.bottom, second.bottom);
  const over = (bottom, topOf) =>
    [first, second].map((number) => `${topOf(number)}/${bottom}`).join(' + ');
  return {
    prompt: `Which has the same value as ${first} + ${second}?`,
    answer: rewritten,
    tiles: [],
    steps: [`Both ${first.bottom} and ${second.bottom} go into ${common}.`, renameStep],
    mistakes: {
      keepsTopsWhenRenaming: over(common, ({ top }) => top),
      addsToMakeEquivalent: over(common, ({ top, bottom }) => top + common - bottom),
      addsForCommonBottom: over(first.bottom + second.bottom, ({ top }) => top),
    },
  };
});

export default {
  title: 'Find a common denominator',
  standards: ['5.NF.A.1'],
  kinds: {
    leastCommonBottom: leastCommonBottom(sums),
    matchTheShapes: matchTheShapes(SIZES),
    sameAmountStory: sameAmountStory(SIZES),
    missingTerm: missingTerm(SIZES),
    pickTheRenamedSum: pickTheRenamedSum(sums),
  },
};
