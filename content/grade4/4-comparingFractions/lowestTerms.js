import { frac, level, list } from '../../kit/index.js';
import {
  barsFor,
  fraction,
  FRACTION_PAD,
  fractions,
  SHAPES,
  shapes,
} from '../../templates/fractions/index.js';
import { factorsOf } from '../../templates/division/factors.js';

/** At difficulty 3 the common factor is not prime, so one halving doesn't finish the job. */
function drawUnreduced(random, difficulty, largest = 60) {
  const lowest = fractions(level(difficulty, [2, 3, 4, 5], [3, 4, 5, 6, 8], [3, 4, 5, 6, 8]))(
    random,
  );
  const factor = random.pick(level(difficulty, [2, 2, 3], [2, 3, 3, 5], [4, 6, 8, 9]));
  const given = fraction(lowest.top * factor, lowest.bottom * factor);
  const suits = given.bottom <= largest && given.bottom <= 12 === (difficulty === 1);
  return suits ? { given, lowest, factor } : null;
}

const reduce = ({ given, lowest, factor }, lead) => ({
  answer: `${lowest}`,
  keys: FRACTION_PAD,
  form: 'lowestTerms',
  steps: [
    lead,
    `The greatest number that goes into both ${given.top} and ${given.bottom} is ${factor}.`,
    `${given.top} ÷ ${factor} = ${lowest.top} and ${given.bottom} ÷ ${factor} = ${lowest.bottom}, so ${given} = ${lowest}.`,
  ],
  mistakes: {
    changesOneTerm: [`${lowest.top}/${given.bottom}`, `${given.top}/${lowest.bottom}`],
    comparesPartWithRest: lead && frac(lowest.top, lowest.bottom - lowest.top),
    namesTheOtherParts: lead && frac(lowest.bottom - lowest.top, lowest.bottom),
  },
});

function simplify(random, difficulty) {
  const drawn = drawUnreduced(random, difficulty);
  return (
    drawn && {
      prompt: `Write ${drawn.given} in lowest terms.`,
      figure: difficulty === 1 && barsFor([drawn.given]),
      ...reduce(drawn),
    }
  );
}

const GROUPS = [
  { things: 'seeds', opening: 'plants', some: 'sprout', others: 'do not sprout' },
  { things: 'shots', opening: 'takes', some: 'go in', others: 'do not go in' },
  { things: 'muffins', opening: 'bakes', some: 'have nuts', others: 'do not have nuts' },
  { things: 'shells', opening: 'finds', some: 'are white', others: 'are not white' },
  { things: 'books', opening: 'owns', some: 'are comics', others: 'are not comics' },
];

function simplifyStory(random, difficulty) {
  const drawn = drawUnreduced(random, difficulty);
  if (!drawn) return null;
  const { top, bottom } = drawn.given;
  const { things, opening, some, others } = random.pick(GROUPS);
  const asksForOthers = difficulty === 3;
  const told = asksForOthers ? bottom - top : top;
  const counted = asksForOthers ? `${bottom} − ${told} = ${top}, and ` : '';
  return {
    story: true,
    prompt: `${random.person()} ${opening} ${bottom} ${things}, and ${told} of them ${some}. What fraction of the ${things} ${asksForOthers ? others : some}? Use lowest terms.`,
    ...reduce(drawn, `${counted}${top} out of ${bottom} is ${drawn.given}.`),
  };
}

function simplifyThePicture(random, difficulty) {
  const drawn = drawUnreduced(random, difficulty, 24);
  if (!drawn) return null;
  const { top, bottom } = drawn.given;
  const shape = difficulty === 1 ? random.pick(SHAPES) : 'square';
  return {
    prompt: `What fraction of the ${shape} is filled in? Use lowest terms.`,
    figure: shapes(shape, [{ parts: bottom, filled: top }]),
    ...reduce(drawn, `${top} of the ${bottom} equal parts are filled in: ${drawn.given}.`),
  };
}

function findTheDivisor(random, difficulty) {
  const drawn = drawUnreduced(random, difficulty);
  if (!drawn) return null;
  const { given, factor } = drawn;
  const factors = factorsOf(given.top);
  return {
    prompt: `To put ${given} in lowest terms in one step, what do you divide the top and the bottom by?`,
    answer: factor,
    steps: reduce(drawn, `The factors of ${given.top} are ${list(factors)}.`).steps,
    mistakes: {
      settlesForSmallerFactor: factors.filter((number) => number > 1 && factor % number === 0),
    },
  };
}

export default {
  title: 'Lowest terms',
  standards: ['4.NF.A.1'],
  kinds: { simplify, simplifyStory, simplifyThePicture, findTheDivisor },
  weights: { findTheDivisor: 0.6 },
};
