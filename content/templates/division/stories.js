import { num, plural } from '../../kit/index.js';
import { packScene, priceList, rowScene, unneededMinutes } from '../multiplication/scenes.js';
import { minusFact } from '../multiplication/working.js';
import { howToDivide, quotientMistakes } from './working.js';

/** Difficulty 2 may carry a number that is not needed, and difficulty 3 sets some aside first. */
const packingStory = (sizeOf, ask) => (draw) => (random, difficulty) => {
  const [divisor, quotient] = draw(random, difficulty);
  const packed = divisor * quotient;
  const kept = difficulty === 3 ? random.int(2, 3 * divisor) : 0;
  const minutes = unneededMinutes(random, difficulty, packed);
  if ([divisor, quotient].includes(minutes)) return null;
  const total = packed + kept;
  const scene = packScene(random, sizeOf({ divisor, quotient }), total);
  const [packing, question] = ask(scene, divisor);
  const action = kept ? `sets ${kept} aside and puts the rest` : 'puts them';
  const aside = minutes ? ` It takes ${minutes} minutes.` : '';
  return {
    story: true,
    prompt: `${scene.owner} has ${num(total)} ${scene.items}. ${scene.They} ${action} ${packing}.${aside} ${question}`,
    answer: quotient,
    steps: [
      minutes && `The ${minutes} minutes do not matter here.`,
      kept && `Take off the ones set aside: ${minusFact(total, kept)}.`,
      `The groups are equal, so find ${num(packed)} ÷ ${divisor}.`,
      howToDivide(divisor, quotient),
    ],
    mistakes: {
      ...quotientMistakes(divisor, quotient),
      stopsAfterOneStep: kept > 0 && packed,
      swapsMultiplyAndDivide: packed * divisor,
      usesUnneededNumber: minutes && packed / minutes,
    },
  };
};

export const shareStory = packingStory(
  ({ quotient }) => quotient,
  ({ at, holder, holders }, groups) => [
    `${at} ${groups} ${holders}, the same number ${at} each`,
    `How many are ${at} each ${holder}?`,
  ],
);

export const packStory = packingStory(
  ({ divisor }) => divisor,
  ({ at, holders }, size) => [
    `${at} ${holders}, ${size} ${at} each`,
    `How many ${holders} are filled?`,
  ],
);

export const rowLengthStory = (draw) => (random, difficulty) => {
  const [rows, size] = draw(random, difficulty);
  const { place, items } = rowScene(random, Math.max(rows, size));
  const asked = difficulty === 3 ? random.int(2, 3) : 1;
  if (asked >= rows) return null;
  return {
    story: true,
    prompt: `${place} has ${num(rows * size)} ${items} in ${rows} equal rows. How many ${items} are in ${asked > 1 ? `${asked} rows` : 'each row'}?`,
    answer: asked * size,
    steps: [
      `Divide by the ${rows} rows to find one row.`,
      howToDivide(rows, size),
      asked > 1 && `For ${asked} rows: ${asked} × ${num(size)} = ${num(asked * size)}.`,
    ],
    mistakes: asked > 1 ? { stopsAfterOneStep: size } : quotientMistakes(rows, size),
  };
};

export const spendStory = (draw) => (random, difficulty) => {
  const [price, amount] = draw(random, difficulty);
  const [otherPrice] = draw(random, difficulty);
  if (price === otherPrice) return null;

  const extra = difficulty === 3 ? otherPrice : 0;
  const spent = price * amount + extra;
  const { buyer, goods, figure } = priceList(random, [price, otherPrice], spent);
  const wanted = plural(goods[0]);
  return {
    story: true,
    prompt: `${buyer} spends $${num(spent)} on ${extra ? `one ${goods[1]} and some ` : ''}${wanted}. How many ${wanted} is that?`,
    figure,
    answer: amount,
    steps: [
      extra && `Take off the price of the ${goods[1]}: ${minusFact(spent, extra)}.`,
      `Each ${goods[0]} costs $${price}, so divide by ${price}.`,
      howToDivide(price, amount),
    ],
    mistakes: { ...quotientMistakes(price, amount), stopsAfterOneStep: extra > 0 && spent - extra },
  };
};
