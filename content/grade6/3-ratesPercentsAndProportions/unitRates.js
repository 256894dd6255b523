import { capitalize, exact, frac, level, money, plural } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { doubleLine, rateScene } from '../../templates/ratios/rates.js';
import { mixtureScene, simpleRatio } from '../../templates/ratios/scenes.js';

const findRate = ({ rate, time, per, amounts, times }) => ({
  answer: rate,
  steps: [
    `“Per ${per}” means in one ${per}, so divide the ${amounts} by the ${times}.`,
    `${divideFact(rate * time, time)}, so the rate is ${rate} ${amounts} per ${per}.`,
  ],
  mistakes: {
    swapsMultiplyAndDivide: rate * time * time,
    subtractsInsteadOfDividing: rate * time - time,
  },
});

function unitRateStory(random, difficulty) {
  const scene = rateScene(random, difficulty);
  return {
    story: true,
    prompt: `${scene.opening} How many ${scene.amounts} is that per ${scene.per}?`,
    ...findRate(scene),
  };
}

function unitRateLine(random, difficulty) {
  const scene = rateScene(random, difficulty);
  const { rate, time, per, amounts, times } = scene;
  if (time > 5) return null;
  return {
    prompt: `What is the rate in ${amounts} per ${per}?`,
    figure: doubleLine(
      time,
      [amounts, { 1: '?', [time]: rate * time }],
      [times, { 1: 1, [time]: time }],
    ),
    ...findRate(scene),
  };
}

const drawCents = (random, difficulty) =>
  level(difficulty, 50 * random.int(1, 5), 25 * random.int(2, 9), 5 * random.int(7, 29));
const dollars = (cents) => money(exact(cents, 100));

function unitPrice(random, difficulty) {
  const goods = random.sample(['pen', 'folder', 'marker', 'eraser', 'ruler'], 2);
  const packs = goods.map((name) => ({
    name,
    size: random.int(difficulty + 1, 4 * difficulty),
    cents: drawCents(random, difficulty),
  }));
  const { name, size, cents } = random.pick(packs);
  return {
    prompt: `What is the price per ${name}, in dollars?`,
    figure: {
      type: 'table',
      header: ['Pack', 'Holds', 'Price'],
      rows: packs.map((pack) => [
        capitalize(plural(pack.name)),
        pack.size,
        dollars(pack.size * pack.cents),
      ]),
    },
    unit: '$',
    keys: ['point'],
    answer: dollars(cents).slice(1),
    steps: [
      `A pack of ${size} costs ${dollars(size * cents)}. Divide the price by the number of ${plural(name)}.`,
      `${dollars(size * cents)} ÷ ${size} = ${dollars(cents)}.`,
    ],
    mistakes: {
      reversesRatio: exact(100, cents),
      swapsMultiplyAndDivide: exact(size * size * cents, 100),
    },
  };
}

function bestBuy(random, difficulty) {
  const sizes = random.pick(
    level(
      difficulty,
      [
        [2, 4, 10],
        [2, 3, 5],
      ],
      [
        [3, 5, 8],
        [4, 6, 10],
      ],
      [
        [4, 9, 12],
        [6, 8, 15],
      ],
    ),
  );
  const [lowest, gap] = [drawCents(random, difficulty), level(difficulty, 50, 25, 5)];
  const choices = ['Small', 'Medium', 'Large'];
  const each = random.shuffle([lowest, lowest + gap, lowest + 2 * gap]);
  const prices = sizes.map((size, index) => size * each[index]);
  if (prices[0] >= prices[1] || prices[1] >= prices[2]) return null;
  const baked = random.thing('baked');
  return {
    prompt: `Which box has the lowest price per ${baked}?`,
    figure: {
      type: 'table',
      header: ['Box', capitalize(plural(baked)), 'Price'],
      rows: choices.map((name, index) => [name, sizes[index], dollars(prices[index])]),
    },
    choices,
    answer: choices[each.indexOf(lowest)],
    steps: [
      ...choices.map(
        (name, index) =>
          `${name}: ${dollars(prices[index])} ÷ ${sizes[index]} = ${dollars(each[index])}.`,
      ),
      `The lowest price for one is ${dollars(lowest)}, in the ${choices[each.indexOf(lowest)].toLowerCase()} box.`,
    ],
    mistakes: { comparesTotalsOnly: ['Small', 'Large'] },
  };
}

function fractionRateStory(random, difficulty) {
  const amounts = difficulty === 1 ? [1, random.int(2, 6)] : simpleRatio(random, 3 * difficulty);
  const { mix, measure, names } = mixtureScene(random);
  const [asked, per] = difficulty === 3 ? [1, 0] : [0, 1];
  const [first, second] = names.map(
    (name, index) => `${amounts[index]} ${plural(measure, amounts[index])} of ${name}`,
  );
  return {
    story: true,
    prompt: `${mix} uses ${first} for ${second}. How many ${measure} of ${names[asked]} is that per ${plural(measure, 1)} of ${names[per]}?`,
    keys: ['fraction', 'point'],
    answer: frac(amounts[asked], amounts[per]),
    steps: [
      `Share the ${names[asked]} equally among the ${amounts[per]} ${measure} of ${names[per]}.`,
      `${amounts[asked]} ÷ ${amounts[per]} = ${frac(amounts[asked], amounts[per])}.`,
    ],
    mistakes: { reversesRatio: frac(amounts[per], amounts[asked]) },
  };
}

export default {
  title: 'Unit rates',
  standards: ['6.RP.A.2', '6.RP.A.3'],
  kinds: { unitRateStory, unitPrice, unitRateLine, bestBuy, fractionRateStory },
};
