// Reading and writing decimals. Each template takes `draw(random, difficulty)` for its number.
import { capitalize, count, inWords, level, plural } from '../../kit/index.js';
import { keyIn, shortUnit } from '../calculations/index.js';
import { chartFor, gridsFor } from './pictures.js';
import {
  decimal,
  DECIMAL_PAD,
  decimalPlace,
  inUnits,
  shortest,
  withoutHoldingZeros,
} from './written.js';

/** One draw from three, by difficulty. */
export const byLevel =
  (...draws) =>
  (random, difficulty) =>
    level(difficulty, ...draws)(random);

/** The key, steps and mistakes for writing a number as a decimal. */
function writeDecimal(number, lead) {
  const { units, places, whole, tail } = number;
  const part = inUnits({ units: tail, places });
  return {
    answer: `${number}`,
    keys: DECIMAL_PAD,
    steps: [
      lead,
      whole > 0 &&
        `The number has ${count(whole, 'whole')} and ${part}. The wholes go before the point.`,
      `${capitalize(decimalPlace(places))} take ${count(places, 'digit')} after the point, so ${part} is ${decimal(tail, places)}.`,
      whole > 0 && `${whole} + ${decimal(tail, places)} = ${number}`,
    ],
    mistakes: {
      skipsZeroAfterPoint: withoutHoldingZeros(number),
      mixesDecimalPlaces: [
        `${number}`.replace('.', '.0'),
        !whole && `${shortest(units, places - 1)}`,
      ],
      keepsTenthsPastTen: whole > 0 && `0.${units}`,
    },
  };
}

const regroupStep = (number) =>
  number.whole > 0 && `Every ${inUnits({ ...number, units: number.scale })} make 1 whole.`;

/** At difficulty 3 it asks for the empty part, which has to be worked out. */
export const readTheGrids = (draw) => (random, difficulty) => {
  const number = draw(random, Math.min(difficulty, 2));
  const figure = gridsFor(number);
  if (!figure) return null;
  const partSize = `A square has ${number.scale} equal parts, so each is 1 ${decimalPlace(number.places, 1)}.`;
  if (difficulty < 3) {
    const prompt = 'A big square is 1 whole. How much is filled in? Use a decimal.';
    return { prompt, figure, ...writeDecimal(number, partSize) };
  }
  const missing = decimal(number.scale - number.tail, number.places);
  const solution = writeDecimal(
    missing,
    `${partSize} The empty parts number ${number.scale} − ${number.tail} = ${missing.units}.`,
  );
  return {
    prompt: `A big square is 1 whole. How much more must be filled in to make ${number.whole + 1}? Use a decimal.`,
    figure,
    ...solution,
    mistakes: {
      namesTheOtherParts: [`${number}`, `${decimal(number.tail, number.places)}`],
      ...solution.mistakes,
    },
  };
};

export const fractionToDecimal = (draw) => (random, difficulty) => {
  const number = draw(random, difficulty);
  const { units, scale, whole, tail } = number;
  const isMixed = whole > 0 && difficulty < 3;
  const solution = writeDecimal(number, !isMixed && regroupStep(number));
  return {
    prompt: `Write ${isMixed ? `${whole} ${tail}` : units}/${scale} as a decimal.`,
    figure: difficulty === 1 && gridsFor(number),
    form: 'decimal',
    ...solution,
    mistakes: { ...solution.mistakes, readsBarAsPoint: !isMixed && `${units}.${scale}` },
  };
};

export const decimalToFraction = (draw) => (random, difficulty) => {
  const number = draw(random, difficulty);
  const { units, scale, whole, tail, places } = number;
  return {
    prompt: `${number} = ?/${scale}`,
    figure: difficulty === 1 && chartFor(number),
    answer: units,
    steps: [
      `The last digit of ${number} is in the ${decimalPlace(places)} place.`,
      whole > 0 &&
        `Each whole is ${inUnits({ units: scale, places })}: ${whole} × ${scale} + ${tail} = ${units}.`,
      `So ${number} is ${inUnits(number)}, or ${units}/${scale}.`,
    ],
    mistakes: {
      addsWholeToTop: whole + tail,
      mixesDecimalPlaces: units * 10,
      stopsAfterOneStep: tail,
    },
  };
};

export const wordsToDecimal = (draw) => (random, difficulty) => {
  const number = draw(random, difficulty);
  const { whole, tail, places } = number;
  const words = `${whole ? `${inWords(whole)} and ` : ''}${inWords(tail)} ${decimalPlace(places, tail)}`;
  return { prompt: `Write this as a decimal: ${words}.`, form: 'decimal', ...writeDecimal(number) };
};

// For tenths, hundredths and thousandths: a small unit, its large unit and what is measured.
const SMALL_UNITS = {
  1: [
    ['dime', 'dollar', (who, amount) => `${who} saves ${amount}`],
    ['millimeter', 'centimeter', (who, amount) => `${who} finds a bug ${amount} long`],
    ['lap', 'mile', (who, amount) => `${who} bikes ${amount}`],
  ],
  2: [
    ['penny', 'dollar', (who, amount) => `${who} saves ${amount}`],
    ['centimeter', 'meter', (who, amount) => `${who} cuts ${amount} of yarn`],
    ['centimeter', 'meter', (who, amount) => `${who} rolls a marble ${amount}`],
  ],
  3: [
    ['gram', 'kilogram', (who, amount) => `${who} weighs out ${amount} of sand`],
    ['meter', 'kilometer', (who, amount) => `${who} runs ${amount}`],
    ['milliliter', 'liter', (who, amount) => `${who} pours ${amount} of water`],
  ],
};

export const smallUnitStory = (draw) => (random, difficulty) => {
  const number = draw(random, difficulty);
  const [small, large, event] = random.pick(SMALL_UNITS[number.places]);
  const amount = count(number.units, small);
  const counting = `${amount} is ${inUnits(number)} of a ${large}.`;
  return {
    story: true,
    prompt: `A ${small} is 1/${number.scale} of a ${large}. ${event(random.person(), amount)}. How many ${plural(large)} is that, as a decimal?`,
    unit: shortUnit(large),
    form: 'decimal',
    ...writeDecimal(number, [counting, regroupStep(number)].filter(Boolean).join(' ')),
    answer: keyIn(shortUnit(large), `${number}`),
  };
};
