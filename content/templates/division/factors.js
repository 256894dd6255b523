import { level, list, plural, range } from '../../kit/index.js';
import { sideTable } from '../multiplication/scenes.js';
import { sumFact, timesFact } from '../multiplication/working.js';
import { divideFact, howToDivide, quotientMistakes } from './working.js';

export const factorsOf = (number) => range(1, number).filter((factor) => number % factor === 0);
const smallerFactorsOf = (number) => factorsOf(number).filter((factor) => factor ** 2 <= number);
const isPrime = (number) => factorsOf(number).length === 2;
const pairsOf = (number) =>
  list(smallerFactorsOf(number).map((factor) => `${factor} × ${number / factor}`));

const numbersFor = (difficulty) => range(...level(difficulty, [6, 24], [20, 50], [45, 99]));
const compositesFor = (difficulty) => numbersFor(difficulty).filter((number) => !isPrime(number));

export function factorPairs(random, difficulty) {
  const number = random.pick(compositesFor(difficulty));
  const smaller = smallerFactorsOf(number);
  const known = random.pick(smaller.slice(1));
  return {
    prompt: `Each column is a factor pair of ${number}. What number is missing?`,
    figure: sideTable(
      ['Factor', ...smaller],
      ['Partner', ...smaller.map((factor) => (factor === known ? '?' : number / factor))],
    ),
    answer: number / known,
    steps: [`The two numbers of a pair multiply to ${number}.`, howToDivide(known, number / known)],
    mistakes: quotientMistakes(known, number / known),
  };
}

export function countFactors(random, difficulty) {
  const number = random.pick(compositesFor(difficulty));
  const factors = factorsOf(number);
  if (factors.length > 8) return null;
  return {
    prompt: `How many different factors does ${number} have, counting 1 and itself?`,
    answer: factors.length,
    steps: [
      `Try 1, 2, 3 and so on. The pairs are ${pairsOf(number)}.`,
      `That gives ${factors.length} factors: ${list(factors)}.`,
    ],
    mistakes: { missesFactorPair: [factors.length - 2, factors.length - 1] },
  };
}

export function equalPilesStory(random, difficulty) {
  const number = random.pick(compositesFor(difficulty));
  const piles = factorsOf(number)[1];
  if (difficulty > 1 && piles === 2) return null;
  const asksForSize = difficulty !== 2;
  return {
    story: true,
    prompt: `${random.person()} splits ${number} ${plural(random.thing())} into two or more equal piles, with none left. What is the ${asksForSize ? 'greatest possible number in a pile' : 'least possible number of piles'}?`,
    answer: asksForSize ? number / piles : piles,
    steps: [
      asksForSize && 'The fewer the piles, the more there are in each.',
      `Try 2, 3, 4 and so on. The first that is a factor of ${number} is ${piles}.`,
      `${divideFact(number, piles)}, so there are ${piles} piles of ${number / piles}.`,
    ],
    mistakes: {
      swapsGroupsAndSize: [piles, number / piles],
      takesOddForPrime: piles > 2 && (asksForSize ? 1 : number),
    },
  };
}

export function pickFactor(random, difficulty) {
  const number = random.pick(compositesFor(difficulty));
  const factor = random.pick(factorsOf(number).slice(1, -1));
  return {
    prompt: `Which number is a factor of ${number}?`,
    answer: factor,
    tiles: random.sample(
      range(2, Math.max(8, factor + 4)).filter((other) => number % other),
      3,
    ),
    steps: [
      `A factor divides ${number} with nothing left over.`,
      `${timesFact(factor, number / factor)}, so ${factor} is a factor.`,
    ],
    mistakes: { swapsFactorAndMultiple: number * 2 },
  };
}

export function pickPrime(random, difficulty) {
  const prime = random.pick(numbersFor(difficulty).filter(isPrime));
  const [evens, odds] = [0, 1].map((parity) =>
    compositesFor(difficulty).filter((number) => number % 2 === parity),
  );
  const [even, oddOnes] = [random.pick(evens), random.sample(odds, 2)];
  const splits = [even, ...oddOnes].map(
    (number) => `${number} = ${factorsOf(number)[1]} × ${factorsOf(number).at(-2)}`,
  );
  return {
    prompt: 'Which number is prime?',
    answer: prime,
    tiles: [even],
    steps: [
      `Three of them are composite: ${list(splits)}.`,
      `The only factors of ${prime} are 1 and ${prime}, so it is prime.`,
    ],
    mistakes: { takesOddForPrime: oddOnes },
  };
}

export function nextMultiple(random, difficulty) {
  const size = random.int(...level(difficulty, [2, 5], [4, 9], [6, 9]));
  const times = random.int(...level(difficulty, [2, 6], [5, 9], [9, 13]));
  const below = size * times;
  const limit = below + random.int(1, size - 1);
  if (below + size > 100) return null;
  return {
    prompt: `What is the first multiple of ${size} that is greater than ${limit}?`,
    answer: below + size,
    steps: [
      `${timesFact(times, size)} is a multiple just under ${limit}.`,
      `The next one is ${sumFact(below, size)}.`,
    ],
    mistakes: { offByOneGroup: [below, below + 2 * size] },
  };
}
