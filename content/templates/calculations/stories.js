import { count, exact, money, num, plural } from '../../kit/index.js';
import { expressionOf, posing } from './draws.js';

const LONGEST_BESIDE_FIGURE = 90;

// Short forms suit any answer, where "miles" would be wrong after 3/4. Cups and acres have none.
const SHORT_UNITS = {
  cup: null,
  acre: null,
  dollar: '$',
  inch: 'in',
  foot: 'ft',
  yard: 'yd',
  mile: 'mi',
  pound: 'lb',
  quart: 'qt',
  gallon: 'gal',
  hour: 'hr',
  centimeter: 'cm',
  meter: 'm',
  kilometer: 'km',
  gram: 'g',
  kilogram: 'kg',
  liter: 'L',
};

export const shortUnit = (unit) => (unit in SHORT_UNITS ? SHORT_UNITS[unit] : plural(unit));

/** Money is keyed as 2.50, not 2.5. */
export const keyIn = (unit, answer) => (unit === '$' ? num(answer, 2) : answer);

// Nobody measures in sevenths of a cup.
const EVERYDAY_BOTTOMS = { cup: [1, 2, 3, 4, 8], inch: [1, 2, 4, 8, 10, 16] };

export const suitsUnit = (unit, numbers) =>
  numbers.every(({ bottom = 1 }) => EVERYDAY_BOTTOMS[unit]?.includes(bottom) ?? true);

/** An easy story keeps its picture if the words leave room for it. */
export const withPicture = (told, picture, difficulty) => ({
  ...told,
  figure: difficulty === 1 && told.prompt.length <= LONGEST_BESIDE_FIGURE && picture,
});

const measured = (amount, unit) => (unit === 'dollar' ? money(amount) : count(`${amount}`, unit));

/**
 * Tells a scene, `[unit, text, answerUnit]`. In its text {a}, {b} and {c} are the numbers, and {A},
 * {B} and {C} the same with the unit. A [bracketed] aside holds {n}, a number that is not needed.
 */
export function tell(random, [unit, text, answerUnit = unit], numbers, hasAside = false) {
  const [who, friend] = random.people(2);
  const words = { ...who, who, friend, n: random.int(3, 9) * 5 };
  numbers.forEach((number, index) => {
    words['abc'[index]] = number;
    words['ABC'[index]] = text.includes(`{${'ABC'[index]}}`) && measured(number, unit);
  });
  const prompt = text
    .replace(/\[(.*?)\]/g, hasAside ? '$1' : '')
    .replace(/\{(\w+)\}/g, (_, name) => words[name]);
  return { story: true, prompt, unit: answerUnit && shortUnit(answerUnit) };
}

/** Without this, a child could fairly round 2 1/2 bags up to 3 or down to 2. */
const askForThePart = ([, , counted], answer) =>
  counted && exact(answer).d > 1n ? ` Do not round to whole ${plural(counted)}.` : '';

const plotFor = (random, plots, { sign }) => random.pick(plots.filter((it) => it.sign === sign));

/**
 * Takes a draw and its plots, at least one for each sign drawn. A plot is `{ sign, reason, scenes }`,
 * and may turn down a working with `suits`, write it another way with `rework` or replace its
 * picture with `pictureOf`.
 */
export const story = posing((drawn, { random, difficulty, options: plots }) => {
  const { reason, scenes, suits, rework, pictureOf } = plotFor(random, plots, drawn);
  const working = rework?.(drawn) ?? drawn;
  const scene = random.pick(scenes);
  const numbers = [working.first, working.second];
  if (suits?.(working) === false || !suitsUnit(scene[0], numbers)) return null;
  const told = tell(random, scene, numbers, difficulty > 1 && random.chance(0.6));
  const prompt = told.prompt + askForThePart(scene, working.answer);
  return {
    ...withPicture({ ...told, prompt }, pictureOf?.(working) ?? working.picture, difficulty),
    answer: keyIn(told.unit, working.answer),
    steps: [`${reason}: ${expressionOf(working)}.`, ...working.steps],
    mistakes: working.mistakes,
  };
});

/**
 * Takes plots of `{ scenes, reasons, work }`. `work(random, difficulty)` gives the story's three
 * `numbers` and its two `workings`, of which the second may be null to draw again.
 */
export const twoStepStory = (plots) => (random, difficulty) => {
  const { scenes, reasons, work } = random.pick(plots);
  const { numbers, workings } = work(random, difficulty) ?? {};
  if (!workings?.every(Boolean)) return null;
  const [opening, closing] = workings;
  const scene = random.pick(scenes);
  if (!suitsUnit(scene[0], numbers)) return null;
  const told = tell(random, scene, numbers);
  return {
    ...told,
    answer: keyIn(told.unit, closing.answer),
    keys: closing.keys,
    steps: workings.map((working, index) => {
      const chain = [expressionOf(working), working.rewritten, working.answer];
      return `${reasons[index]}: ${[...new Set(chain.filter(Boolean))].join(' = ')}.`;
    }),
    mistakes: { stopsAfterOneStep: opening.answer, ...closing.mistakes },
  };
};

/** The `work` of a two-step plot: `finish(result, third)` carries on from the drawn working. */
export const carryOn = (draw, drawThird, finish) => (random, difficulty) => {
  const opening = draw(random, difficulty);
  if (!opening) return null;
  const third = drawThird(random, opening);
  return {
    numbers: [opening.first, opening.second, third],
    workings: [opening, finish(opening.result, third)],
  };
};
