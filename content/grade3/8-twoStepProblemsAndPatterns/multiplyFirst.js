import { count, level } from '../../kit/index.js';
import { packScene, priceList } from '../../templates/multiplication/scenes.js';
import { minusFact, sumFact, timesFact } from '../../templates/multiplication/working.js';
import { tapeTotal } from '../../templates/patterns/twoStepTapes.js';
import { drawFact } from './facts.js';

function packsAndLooseStory(random, difficulty) {
  const [groups, size] = drawFact(random, difficulty);
  const loose = random.int(...level(difficulty, [2, 9], [11, 25], [15, 19]));
  const packed = groups * size;
  const { owner, They, holders, items } = packScene(random, size, packed);
  return {
    story: true,
    prompt: `${owner} fills ${groups} ${holders} with ${size} ${items} each. ${They} has ${loose} ${items} left over. How many ${items} are there in all?`,
    answer: packed + loose,
    steps: [
      `First the full ${holders}: ${timesFact(groups, size)}.`,
      `Then add the rest: ${sumFact(packed, loose)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: packed,
      addsInsteadOfMultiplying: groups + size + loose,
      followsKeyWord: packed - loose,
    },
  };
}

function changeStory(random, difficulty) {
  const [amount, price] = drawFact(random, difficulty);
  const cost = amount * price;
  const paid = [10, 20, 50, 100].find((bill) => bill > cost);
  const { buyer, goods, figure } = priceList(random, [price, price + random.pick([-1, 1, 2])]);
  return {
    story: true,
    prompt: `${buyer} buys ${count(amount, goods[0])} and pays with $${paid}. How much is the change?`,
    figure,
    unit: '$',
    answer: paid - cost,
    steps: [
      `First find the cost: ${timesFact(amount, price)}.`,
      `Take it from what was paid: ${minusFact(paid, cost)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: [cost, paid - price],
      addsInsteadOfMultiplying: paid - amount - price,
    },
  };
}

function twoStepSum(random, difficulty) {
  const [groups, size] = drawFact(random, difficulty);
  const product = groups * size;
  const other = difficulty === 3 ? random.int(product + 5, 100) : random.int(2, product - 1);
  const inside = `(${groups} × ${size})`;
  const [expression, lastStep, answer] = level(
    difficulty,
    [`${inside} + ${other}`, sumFact(product, other), product + other],
    [`${inside} − ${other}`, minusFact(product, other), product - other],
    [`${other} − ${inside}`, minusFact(other, product), other - product],
  );
  return {
    prompt: `${expression} = ?`,
    answer,
    steps: [`Start inside the parentheses: ${timesFact(groups, size)}.`, `Then ${lastStep}.`],
    mistakes: { stopsAfterOneStep: product },
  };
}

export default {
  title: 'Multiply, then add or subtract',
  standards: ['3.OA.D.8'],
  kinds: { changeStory, tapeTotal: tapeTotal(drawFact), packsAndLooseStory, twoStepSum },
};
