import { num, plural } from '../../kit/index.js';
import { packScene, pickIcon } from '../multiplication/scenes.js';
import { howToMultiply, sumFact } from '../multiplication/working.js';
import { looseCounters } from './pictures.js';
import { howToFindRemainder, longDivisionSteps } from './working.js';
import { divisionFigure } from './written.js';

/** A template that is handed a division that does not come out even. */
const withRemainder = (write) => (draw) => (random, difficulty) => {
  const [divisor, quotient] = draw(random, difficulty);
  const remainder = random.int(1, divisor - 1);
  // A child who mixes the two up would be marked right.
  if (remainder === quotient) return null;
  const dividend = divisor * quotient + remainder;
  const working = howToFindRemainder(divisor, quotient, remainder);
  return write({ dividend, divisor, quotient, remainder, working }, random, difficulty);
};

const askForRemainder = ({ divisor, quotient, remainder }) => ({
  answer: remainder,
  mistakes: { swapsQuotientAndRemainder: quotient, countsUpForRemainder: divisor - remainder },
});

export const leftoverPicture = withRemainder((division, random) => {
  const { dividend, divisor, working } = division;
  if (dividend > 50) return null;
  const icon = pickIcon(random);
  return {
    prompt: `Make as many groups of ${divisor} as you can from ${dividend} ${plural(icon)}. How many are left over?`,
    figure: looseCounters(dividend, icon),
    steps: [`Count by ${divisor}s as far as you can without passing ${dividend}.`, working],
    ...askForRemainder(division),
  };
});

export const longRemainder = withRemainder((division) => ({
  prompt: 'Divide. What is the remainder?',
  figure: divisionFigure(division.dividend, division.divisor),
  steps: longDivisionSteps(division.dividend, division.divisor),
  ...askForRemainder(division),
}));

export const findDividend = withRemainder(({ dividend, divisor, quotient, remainder }) => ({
  prompt: `A number is divided by ${divisor}. The quotient is ${num(quotient)} and the remainder is ${remainder}. What is the number?`,
  answer: dividend,
  steps: [
    'Work backward: multiply the divisor by the quotient.',
    howToMultiply(divisor, quotient),
    `Add the remainder: ${sumFact(divisor * quotient, remainder)}.`,
  ],
  mistakes: {
    stopsAfterOneStep: divisor * quotient,
    swapsQuotientAndRemainder: divisor * remainder + quotient,
    subtractsInsteadOfAdding: divisor * quotient - remainder,
  },
}));

export const leftoverStory = withRemainder((division, random, difficulty) => {
  const { dividend, divisor, quotient, remainder, working } = division;
  const { owner, holder, holders, items } = packScene(random, divisor, dividend);
  const questions = [
    {
      question: `How many ${holders} are full?`,
      meaning: `The remainder does not fill another ${holder}, so ${num(quotient)} are full.`,
      answer: quotient,
      mistakes: { misreadsRemainder: quotient + 1, swapsQuotientAndRemainder: remainder },
    },
    {
      question: `How many ${items} are left over?`,
      meaning: `What is left is the remainder, ${remainder}.`,
      ...askForRemainder(division),
    },
    {
      question: `How many more ${items} are needed to fill another ${holder}?`,
      meaning: `The next ${holder} has ${remainder} so far, and ${divisor} − ${remainder} = ${divisor - remainder}.`,
      answer: divisor - remainder,
      mistakes: { stopsAfterOneStep: remainder },
    },
  ];
  const { question, meaning, ...key } = random.pick(questions.slice(0, difficulty === 3 ? 3 : 2));
  return {
    story: true,
    prompt: `${owner} has ${num(dividend)} ${items} and fills as many ${holders} of ${divisor} as possible. ${question}`,
    steps: [working, meaning],
    ...key,
  };
});

const CARRIERS = [
  { carrier: 'canoe', outing: 'go out on a lake', seats: [2, 4] },
  { carrier: 'tent', outing: 'go camping', seats: [2, 8] },
  { carrier: 'van', outing: 'go to a game', seats: [6, 14] },
  { carrier: 'table', outing: 'come to a dinner', seats: [4, 16] },
  { carrier: 'boat', outing: 'take a river tour', seats: [8, 99] },
  { carrier: 'bus', outing: 'go to a festival', seats: [20, 72] },
];

export const roundUpStory = withRemainder((division, random, difficulty) => {
  const { dividend, divisor, quotient, remainder, working } = division;
  const { carrier, outing } = random.pick(
    CARRIERS.filter(({ seats }) => divisor >= seats[0] && divisor <= seats[1]),
  );
  const adults = difficulty === 3 ? random.int(2, Math.ceil(dividend / 3)) : 0;
  const crowd = adults
    ? `${num(dividend - adults)} children and ${num(adults)} adults`
    : `${num(dividend)} people`;
  return {
    story: true,
    prompt: `${crowd} ${outing}. Each ${carrier} has room for ${divisor} people. How many ${plural(carrier)} are needed?`,
    answer: quotient + 1,
    steps: [
      adults && `Count everyone: ${sumFact(dividend - adults, adults)}.`,
      working,
      `Nobody is left out, so one more ${carrier} is needed: ${sumFact(quotient, 1)}.`,
    ],
    mistakes: { misreadsRemainder: quotient, swapsQuotientAndRemainder: remainder },
  };
});
