import { count, level, list, sum } from '../../kit/index.js';
import { inParts } from '../../templates/measurement/amounts.js';

const COINS = { 25: 'quarter', 10: 'dime', 5: 'nickel', 1: 'penny' };
const SWAPPED = { 5: 10, 10: 5 };

const drawPieces = (random, values, size) =>
  Array.from({ length: size }, () => random.pick(values)).sort((one, other) => other - one);

const drawCoins = (random, difficulty) =>
  drawPieces(
    random,
    difficulty === 1 ? [10, 5, 1] : [25, 10, 5, 1],
    random.int(3, 4) + difficulty - 1,
  );

const countUp = (values) =>
  `Start with what is worth the most, and count on: ${values.map((_, index) => sum(values.slice(0, index + 1))).join(', ')}.`;

function countTheCoins(random, difficulty) {
  const coins = drawCoins(random, difficulty);
  if (sum(coins) > 99) return null;
  const pieces = difficulty === 3 ? [100, ...coins] : coins;
  return {
    prompt: 'How many cents is this in all?',
    figure: { type: 'money', pieces },
    answer: sum(pieces),
    unit: '¢',
    steps: [difficulty === 3 && 'A dollar is 100 cents.', countUp(pieces)],
    mistakes: {
      countsDollarAsCent: difficulty === 3 && sum(coins) + 1,
      countsCoinsNotValue: pieces.length,
    },
  };
}

function shopStory(random, difficulty) {
  const pieces = drawCoins(random, difficulty);
  const has = sum(pieces);
  const price = random.int(...level(difficulty, [5, 20], [15, 60], [55, 99]));
  const isShort = difficulty === 3;
  const [greater, lesser] = isShort ? [price, has] : [has, price];
  if (greater - lesser < 2 || has > 99) return null;
  const who = random.person();
  const item = random.pick(['sticker', 'pencil', 'plum', 'balloon', 'stamp']);
  return {
    story: true,
    prompt: isShort
      ? `${who} has these coins. A ${item} costs ${price}¢. How much more does ${who.they} need?`
      : `${who} has these coins. ${who.They} buys a ${item} for ${price}¢. How much money is left?`,
    figure: { type: 'money', pieces },
    answer: greater - lesser,
    unit: '¢',
    steps: [
      countUp(pieces),
      `Find the gap between ${has}¢ and the price.`,
      inParts(greater, -lesser),
    ],
    mistakes: {
      stopsAfterOneStep: has,
      addsInsteadOfSubtracting: has + price,
    },
  };
}

function coinsInWords(random, difficulty) {
  const values = random.sample(
    difficulty === 1 ? [10, 1] : [25, 10, 5, 1],
    level(difficulty, 2, 2, 3),
  );
  const piles = values.map((value) => ({ value, size: random.int(1, value === 25 ? 3 : 5) }));
  const worths = piles.map(({ value, size }) => value * size);
  if (sum(worths) > 100) return null;
  const names = piles.map(({ value, size }) => count(size, COINS[value]));
  return {
    story: true,
    prompt: `${random.person()} finds ${list(names)} ${random.pick(['in a jar', 'under the sofa', 'in a coat'])}. How many cents is that?`,
    answer: sum(worths),
    unit: '¢',
    steps: [
      `Find what each kind is worth: ${list(names.map((name, index) => `${worths[index]}¢ for ${name}`))}.`,
      `${worths.join(' + ')} = ${sum(worths)}`,
    ],
    mistakes: {
      countsCoinsNotValue: sum(piles.map(({ size }) => size)),
      swapsNickelAndDime: sum(piles.map(({ value, size }) => size * (SWAPPED[value] ?? value))),
    },
  };
}

function countTheBills(random, difficulty) {
  const bills = drawPieces(
    random,
    difficulty === 1 ? [1, 5, 10] : [1, 5, 10, 20],
    level(difficulty, 3, 4, 4),
  );
  const total = sum(bills);
  const spent = difficulty === 3 ? random.int(7, 29) : 0;
  if (spent >= total) return null;
  return {
    story: spent > 0,
    prompt: spent
      ? `${random.person()} has these bills and spends $${spent} on a ${random.pick(['game', 'robot', 'backpack', 'puzzle'])}. How much money is left?`
      : 'How many dollars is this in all?',
    figure: { type: 'money', pieces: bills.map((bill) => bill * 100) },
    answer: total - spent,
    unit: '$',
    steps: [countUp(bills), spent && `Take away the $${spent}.`, spent && inParts(total, -spent)],
    mistakes: spent
      ? { stopsAfterOneStep: total, addsInsteadOfSubtracting: total + spent }
      : { countsCoinsNotValue: bills.length },
  };
}

function tradeCoins(random, difficulty) {
  const value = level(difficulty, 5, random.pick([5, 10]), random.pick([10, 25]));
  const pieces = drawPieces(
    random,
    level(difficulty, [10, 5], [25, 10, 5], [100, 25, 10, 5]),
    random.int(2, difficulty + 2),
  );
  const total = sum(pieces);
  const answer = total / value;
  if (!Number.isInteger(answer) || answer < 2 || answer > 12 || answer === pieces.length)
    return null;
  return {
    prompt: `How many ${COINS[value]}s are worth the same as all this money?`,
    figure: { type: 'money', pieces },
    answer,
    steps: [
      countUp(pieces),
      `A ${COINS[value]} is ${value}¢. Count by ${value} up to ${total}.`,
      `It takes ${count(answer, COINS[value])}.`,
    ],
    mistakes: { stopsAfterOneStep: total, countsCoinsNotValue: pieces.length },
  };
}

export default {
  title: 'Coins and dollars',
  standards: ['2.MD.C.8'],
  kinds: { countTheCoins, shopStory, coinsInWords, countTheBills, tradeCoins },
  weights: { tradeCoins: 0.6 },
};
