// Changing units. A template takes `pairs` of units, and `draw(random, difficulty, pair)`, which
// gives an amount of the bigger unit as text.
import { count, exact, level, num, plural } from '../../kit/index.js';
import { equalPartsTape } from './amounts.js';

const pair = (big, small, factor, stuff) => ({ big, small, factor, stuff });

export const METRIC_PAIRS = [
  pair('meter', 'centimeter', 100, 'rope'),
  pair('centimeter', 'millimeter', 10),
  pair('kilometer', 'meter', 1000),
  pair('kilogram', 'gram', 1000, 'clay'),
  pair('liter', 'milliliter', 1000, 'paint'),
];

export const CUSTOMARY_PAIRS = [
  pair('foot', 'inch', 12, 'ribbon'),
  pair('yard', 'foot', 3, 'cloth'),
  pair('pound', 'ounce', 16, 'flour'),
  pair('gallon', 'quart', 4, 'water'),
  pair('quart', 'cup', 4, 'milk'),
  pair('hour', 'minute', 60),
  pair('minute', 'second', 60),
];

const WRONG_FACTORS = {
  3: [12],
  4: [2],
  10: [100],
  12: [10],
  16: [10, 12],
  60: [100],
  100: [10, 1000],
  1000: [100, 10],
};

/** What `work` gives when it is done with a misremembered factor. */
const factorSlips = ({ factor }, work) => ({
  usesWrongUnitFactor: WRONG_FACTORS[factor].map(work),
});

const factStep = ({ big, small, factor }) => `1 ${big} is ${count(factor, small)}.`;

const conversion =
  (ask) =>
  ({ pairs, draw, keys }) =>
  (random, difficulty) => {
    const units = random.pick(pairs);
    const text = draw(random, difficulty, units);
    const amount = exact(text);
    const inSmall = amount.mul(units.factor);
    if (inSmall.d !== 1n) return null;
    // A mixed number is easier to multiply as its whole and its fraction.
    const parts = text.split(' ').map((part) => num(exact(part).mul(units.factor)));
    const results = new Set([parts.join(' + '), num(inSmall)]);
    const multiplying = [`${text} × ${num(units.factor)}`, ...results].join(' = ');
    const draft = ask(
      { ...units, text, amount, inSmall: inSmall.valueOf(), multiplying },
      random,
      difficulty,
    );
    return (
      draft && {
        keys,
        unit: plural(units.small),
        ...draft,
        steps: [factStep(units), ...draft.steps],
      }
    );
  };

export const toSmallerUnit = conversion((facts, random, difficulty) => {
  const { big, small, factor, text, amount, inSmall, multiplying } = facts;
  const isWhole = amount.d === 1n;
  const extra = difficulty === 3 && isWhole ? random.int(1, Math.min(factor - 1, 95)) : 0;
  return {
    prompt: `How many ${plural(small)} are in ${count(text, big)}${extra ? ` ${count(extra, small)}` : ''}?`,
    figure: difficulty === 1 &&
      isWhole && {
        type: 'table',
        header: [big, small].map((unit) => plural(unit)),
        rows: [
          [1, num(factor)],
          [text, '?'],
        ],
      },
    answer: inSmall + extra,
    steps: [
      `It takes more of a smaller unit, so multiply: ${multiplying}.`,
      extra && `Add the rest: ${num(inSmall)} + ${extra} = ${num(inSmall + extra)}.`,
    ],
    mistakes: {
      ...factorSlips(facts, (wrong) => amount.mul(wrong).add(extra)),
      skipsConverting: amount.add(extra),
      stopsAfterOneStep: inSmall,
      convertsWrongWay: !extra && amount.div(factor),
    },
  };
});

export const toBiggerUnit = conversion((facts, random, difficulty) => {
  const { big, small, factor, text, inSmall } = facts;
  return {
    prompt: `How many ${plural(big)} are in ${count(inSmall, small)}?`,
    figure: difficulty < 3 && {
      type: 'table',
      header: [small, big].map((unit) => plural(unit)),
      rows: [
        [num(factor), 1],
        [num(inSmall), '?'],
      ],
    },
    answer: text,
    unit: plural(big),
    steps: [
      `It takes fewer of a bigger unit, so divide: ${num(inSmall)} ÷ ${num(factor)} = ${text}.`,
    ],
    mistakes: {
      convertsWrongWay: inSmall * factor,
      ...factorSlips(facts, (wrong) => exact(inSmall, wrong)),
    },
  };
});

export const finishTheTable = conversion((facts, random, difficulty) => {
  const { big, small, factor, amount, inSmall, multiplying } = facts;
  const given = level(difficulty, [1, 2], [1, 3], [2, 4]);
  if (amount.lte(given[1])) return null;
  const asksBig = difficulty === 3;
  const last = asksBig ? ['?', num(inSmall)] : [num(amount), '?'];
  return {
    prompt: 'What number is missing from the table?',
    figure: {
      type: 'table',
      header: [plural(big), plural(small)],
      rows: [...given.map((wholes) => [wholes, num(wholes * factor)]), last],
    },
    answer: asksBig ? amount : inSmall,
    unit: plural(asksBig ? big : small),
    steps: [`In each row, the second number is ${num(factor)} times the first.`, multiplying],
    mistakes: { followsTableDown: (2 * given[1] - given[0]) * (asksBig ? 1 : factor) },
  };
});

export const compareUnits = conversion(
  ({ big, small, factor, text, inSmall, multiplying }, random) => {
    const other = inSmall + random.int(-1, 1) * Math.ceil(factor / 10) * random.int(1, 3);
    if (other < 2) return null;
    const sign = ['<', '=', '>'][Math.sign(inSmall - other) + 1];
    return {
      prompt: `Which sign makes this true?\n${count(text, big)} ? ${count(other, small)}`,
      answer: sign,
      choices: ['<', '=', '>'],
      steps: [
        `Change to ${plural(small)} first: ${multiplying}.`,
        `${num(inSmall)} ${sign} ${num(other)}`,
      ],
      mistakes: { skipsConverting: '<' },
    };
  },
);

export const leftInSmallUnits = conversion((facts, random, difficulty) => {
  const { big, small, factor, stuff, text, amount, inSmall, multiplying } = facts;
  const grain = Math.ceil(factor / 20);
  if (!stuff || inSmall < 4 * grain) return null;
  const used =
    random.int(
      2,
      Math.floor(Math.min(difficulty === 1 ? factor : Infinity, inSmall - 2 * grain) / grain),
    ) * grain;
  if (used % factor === 0) return null;
  const who = random.person();
  return {
    story: true,
    prompt: `${who} has ${count(text, big)} of ${stuff} and uses ${count(used, small)}. How many ${plural(small)} are left?`,
    answer: inSmall - used,
    steps: [
      `Change to ${plural(small)}: ${multiplying}.`,
      `Subtract: ${num(inSmall)} − ${num(used)} = ${num(inSmall - used)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: inSmall,
      skipsConverting: amount.d === 1n && amount.sub(used).abs(),
      ...factorSlips(facts, (wrong) => amount.mul(wrong).sub(used)),
    },
  };
});

export const shareInSmallUnits = conversion((facts, random, difficulty) => {
  const { big, small, factor, stuff, text, amount, inSmall, multiplying } = facts;
  const parts = random.int(...level(difficulty, [2, 4], [3, 6], [4, 8]));
  const each = inSmall / parts;
  if (!stuff || !Number.isInteger(each) || each < 2 || amount.divisible(parts)) return null;
  // Nobody shares out a crumb, and with as many friends as the factor the answer is in the question.
  if (amount.lt('1/2') || parts === factor) return null;
  return {
    story: true,
    prompt: `${parts} friends share ${count(text, big)} of ${stuff} equally. How many ${plural(small)} does each get?`,
    figure: difficulty < 3 && equalPartsTape(parts, '?', count(text, big)),
    answer: each,
    steps: [
      `Change to ${plural(small)}: ${multiplying}.`,
      `Share them: ${num(inSmall)} ÷ ${parts} = ${num(each)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: inSmall,
      skipsConverting: amount.div(parts),
      ...factorSlips(facts, (wrong) => amount.mul(wrong).div(parts)),
    },
  };
});
