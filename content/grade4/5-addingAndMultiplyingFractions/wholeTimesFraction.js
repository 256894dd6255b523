import {
  calculate,
  pairs,
  posing,
  readTheTape,
  story,
} from '../../templates/calculations/index.js';
import {
  fraction,
  fractions,
  hasNoUnitFraction,
  multiplication,
  piecesOf,
  REPEATING,
  wholes,
  withWholesOut,
} from '../../templates/fractions/index.js';

const products = pairs(
  multiplication,
  [wholes(2, 4), fractions([2, 3, 4, 5])],
  [wholes(3, 6), fractions([3, 4, 5, 8, 10]), hasNoUnitFraction],
  [wholes(6, 12), fractions([5, 6, 8, 10, 12]), hasNoUnitFraction],
);

const countUnitFractions = posing(({ first: times, second: part, picture }, { difficulty }) => {
  const answer = times.whole * part.top;
  const unit = `1/${part.bottom}`;
  return (
    part.top > 1 && {
      prompt: `${times} × ${part} = ? × ${unit}`,
      figure: difficulty === 1 && picture,
      answer,
      keys: [],
      steps: [
        `${part} is ${part.top} pieces of size ${unit}.`,
        `${times} groups of ${part.top} pieces make ${answer} pieces: ${answer} × ${unit}.`,
      ],
      mistakes: { addsWholeToTop: times.whole + part.top, ignoresTheNumerator: times.whole },
    }
  );
});

const missingMultiplier = posing(({ first: times, second: part }, { difficulty }) => {
  if (difficulty > 1 && part.top === 1) return null;
  const pieces = times.whole * part.top;
  const total = (difficulty === 3 ? withWholesOut : fraction)(pieces, part.bottom);
  return {
    prompt: `? × ${part} = ${total}`,
    answer: times.whole,
    keys: [],
    steps: [
      `${total} is ${piecesOf(pieces, part.bottom)}, and each group has ${part.top}.`,
      `${pieces} ÷ ${part.top} = ${times}, so there are ${times} groups.`,
    ],
    mistakes: { ignoresTheNumerator: pieces, addsWholeToTop: pieces - part.top },
  };
});

export default {
  title: 'Multiply a fraction by a whole number',
  standards: ['4.NF.B.4'],
  kinds: {
    multiplyByWhole: calculate(products),
    repeatStory: story(products, [REPEATING]),
    repeatedTape: readTheTape(products),
    countUnitFractions: countUnitFractions(products),
    missingMultiplier: missingMultiplier(products),
  },
  weights: { repeatedTape: 0.8, countUnitFractions: 0.6, missingMultiplier: 0.5 },
};
