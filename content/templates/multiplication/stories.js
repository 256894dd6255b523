import { count, num, plural } from '../../kit/index.js';
import { packScene, priceList, rowScene, unneededMinutes } from './scenes.js';
import { howToMultiply, minusFact, productMistakes, sumFact, timesFact } from './working.js';

const addingWorksToo = (groups, size) => groups + size === groups * size;

/** Difficulty 2 may carry a number that is not needed, and difficulty 3 takes a second step. */
export const groupsStory =
  (draw, explain = howToMultiply) =>
  (random, difficulty) => {
    const [groups, size] = draw(random, difficulty);
    const total = groups * size;
    if (addingWorksToo(groups, size)) return null;
    const { owner, They, holders, items, at } = packScene(random, size, total);
    const start = `${owner} has ${groups} ${holders} with ${num(size)} ${items} ${at} each.`;
    const steps = [`There are ${groups} groups of ${num(size)}.`, explain(groups, size)];
    if (difficulty === 3) {
      const given = random.int(3, Math.floor(total / 2));
      return {
        story: true,
        prompt: `${start} ${They} ${total > 100 ? 'sends out' : 'gives away'} ${num(given)} ${items}. How many ${items} are left?`,
        answer: total - given,
        steps: [...steps, `Take away ${num(given)}: ${minusFact(total, given)}.`],
        mistakes: { stopsAfterOneStep: total, addsInsteadOfSubtracting: total + given },
      };
    }
    const minutes = unneededMinutes(random, difficulty, total);
    if ([groups, size, total].includes(minutes)) return null;
    return {
      story: true,
      prompt: `${start}${minutes ? ` It took ${minutes} minutes to get them ready.` : ''} How many ${items} are there in all?`,
      answer: total,
      steps: [minutes && `The ${minutes} minutes do not change how many there are.`, ...steps],
      mistakes: {
        addsInsteadOfMultiplying: groups + size,
        ...productMistakes(groups, size),
        usesUnneededNumber: minutes && [total + minutes, total * minutes],
      },
    };
  };

export const rowsStory =
  (draw, explain = howToMultiply) =>
  (random, difficulty) => {
    const [rows, size] = draw(random, difficulty);
    const total = rows * size;
    if (addingWorksToo(rows, size)) return null;
    const { place, items } = rowScene(random, Math.max(rows, size));
    const extra = difficulty === 3 ? random.int(2, size - 1) : 0;
    const lastRow = extra ? ` It also has one short row of ${num(extra)}.` : '';
    return {
      story: true,
      prompt: `${place} has ${rows} rows of ${num(size)} ${items}.${lastRow} How many ${items} are there in all?`,
      figure: difficulty === 1 &&
        size <= 10 && { type: 'array', rows, columns: size, icon: 'square' },
      answer: total + extra,
      steps: [
        `${rows} rows of ${num(size)} are ${rows} equal groups.`,
        explain(rows, size),
        extra && `Add the short row: ${sumFact(total, extra)}.`,
      ],
      mistakes: {
        addsInsteadOfMultiplying: rows + size + extra,
        ...(extra ? { stopsAfterOneStep: total } : productMistakes(rows, size)),
      },
    };
  };

export const priceStory = (draw) => (random, difficulty) => {
  const [[amount, price], [secondAmount, secondPrice], [, unusedPrice]] = [1, 2, 3].map(() =>
    draw(random, difficulty),
  );
  const prices = [price, secondPrice, unusedPrice];
  if (new Set(prices).size < prices.length) return null;
  const { buyer, goods, figure } = priceList(random, prices);
  const cost = amount * price;
  const secondCost = difficulty === 3 ? secondAmount * secondPrice : 0;
  const secondOrder = secondCost ? ` and ${count(secondAmount, goods[1])}` : '';
  return {
    story: true,
    prompt: `${buyer} buys ${count(amount, goods[0])}${secondOrder}. What is the total cost?`,
    figure,
    unit: '$',
    answer: cost + secondCost,
    steps: [
      `Each ${goods[0]} costs $${num(price)}, so find ${amount} × ${num(price)}.`,
      howToMultiply(amount, price),
      secondCost && `For the ${plural(goods[1])}: ${timesFact(secondAmount, secondPrice)}.`,
      secondCost && `Add the two costs: ${sumFact(cost, secondCost)}.`,
    ],
    mistakes: secondCost
      ? { stopsAfterOneStep: [cost, secondCost] }
      : {
          ...productMistakes(amount, price),
          usesUnneededNumber: [amount * secondPrice, amount * unusedPrice],
        },
  };
};
