import { level, range, sum } from '../../kit/index.js';
import { calculate, fixTheError, not, pairs, story } from '../../templates/calculations/index.js';
import {
  addition,
  anyFractions,
  barsFor,
  hasNoUnitFraction,
  JOINING,
  piecesOf,
  reachesAWhole,
  readThePicture,
  withWholesOut,
} from '../../templates/fractions/index.js';
import { sharingABottom } from './likeFractions.js';

const sums = sharingABottom((bottoms) => {
  const part = anyFractions(bottoms);
  const withinOne = [part, part, not(reachesAWhole)];
  return pairs(addition, withinOne, [...withinOne, hasNoUnitFraction], [part, part, reachesAWhole]);
});

function breakApart(random, difficulty) {
  const bottom = random.pick(level(difficulty, [4, 5, 6, 8], [8, 10, 12], [5, 6, 8, 10]));
  const tops = range(1, level(difficulty, 2, 3, 3)).map(() => random.int(1, bottom - 1));
  const total = withWholesOut(sum(tops), bottom);
  if (!total.top || total.whole !== level(difficulty, 0, 0, 1)) return null;
  const [answer, ...known] = tops;
  const terms = random.shuffle(['?', ...known]).map((top) => `${top}/${bottom}`);
  return {
    prompt: `${total} = ${terms.join(' + ')}`,
    figure: difficulty === 1 && barsFor([total]),
    answer,
    steps: [
      `${total} is ${piecesOf(total.pieces, bottom)}, so the numerators must add up to ${total.pieces}.`,
      `${total.pieces} − ${known.join(' − ')} = ${answer}`,
    ],
    mistakes: {
      leavesOutAddend: known.length > 1 && known.map((top) => answer + top),
      addsTheNumbersShown: total.top + sum(known),
    },
  };
}

export default {
  title: 'Add like fractions',
  standards: ['4.NF.B.3'],
  kinds: {
    addFractions: calculate(sums),
    joinStory: story(sums, [JOINING]),
    addTheBars: readThePicture(sums),
    breakApart,
    fixTheSum: fixTheError(sums),
  },
  weights: { fixTheSum: 0.5 },
};
