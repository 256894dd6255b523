import { count, mixed } from '../../kit/index.js';
import {
  expressionOf,
  firstIsLarger,
  goesEvenly,
  not,
  pairs,
  posing,
  readTheTape,
  story,
} from '../../templates/calculations/index.js';
import {
  fraction,
  FRACTION_PAD,
  shapes,
  SHARING,
  simplified,
  wholes,
} from '../../templates/fractions/index.js';

/** The working of one whole number shared by another. */
function sharing(first, second) {
  const quotient = fraction(first.whole, second.whole);
  const answer = mixed(quotient);
  return {
    first,
    sign: '÷',
    second,
    answer,
    keys: FRACTION_PAD,
    picture: first.whole <= 6 && shapes('circle', Array(first.whole).fill({ parts: second.whole })),
    steps: [
      `Cut every whole into ${second} equal parts. One share takes 1/${second} from each whole.`,
      `With ${count(first.whole, 'whole')}, one share is ${simplified(quotient)}.`,
    ],
    mistakes: { dividesLargerBySmaller: `${second}/${first}`, stopsAfterOneStep: `1/${second}` },
  };
}

const shares = pairs(
  sharing,
  [wholes(2, 4), wholes(3, 6), not(firstIsLarger), not(goesEvenly)],
  [wholes(3, 9), wholes(3, 10), not(goesEvenly)],
  [wholes(13, 45), wholes(4, 9), not(goesEvenly)],
);

const writeTheQuotient = posing((working, { difficulty }) => {
  const asMixed = difficulty === 3;
  return {
    prompt: `Write ${expressionOf(working)} as a ${asMixed ? 'mixed number' : 'fraction'}.`,
    figure: difficulty === 1 && working.picture,
    form: asMixed ? 'mixed' : 'fraction',
    answer: asMixed ? working.answer : `${working.first}/${working.second}`,
  };
});

const missingDividend = posing(({ first, second, answer: quotient }, { difficulty }) => {
  const written = `${first}/${second}`;
  const shown = difficulty === 1 ? written : quotient;
  if (difficulty > 1 && shown === written) return null;
  return {
    prompt: `? ÷ ${second} = ${shown}`,
    answer: first.whole,
    keys: [],
    steps: [
      shown !== written &&
        `Write the result with a denominator of ${second}: ${shown} = ${written}.`,
      `A fraction is its numerator divided by its denominator: ${written} = ${first} ÷ ${second}.`,
    ],
    mistakes: {
      losesFractionPart: first.whole > second.whole && first.whole - (first.whole % second.whole),
    },
  };
});

export default {
  title: 'A fraction is a division',
  standards: ['5.NF.B.3'],
  kinds: {
    shareWholesStory: story(shares, [SHARING]),
    shareTheTape: readTheTape(shares),
    writeTheQuotient: writeTheQuotient(shares),
    missingDividend: missingDividend(shares),
  },
  weights: { missingDividend: 0.5 },
};
