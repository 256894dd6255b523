// Decimals to compare. templates/calculations/comparing.js poses them.
import { level, list, num, range } from '../../kit/index.js';
import { digitsIn, grids, placeChart } from './pictures.js';
import { decimal, DECIMAL_PAD, decimalPlace, mostPlaces, padded } from './written.js';

const MISREADINGS = {
  longerDecimalIsLarger: ({ tail }) => tail,
  shorterDecimalIsLarger: ({ tail, places }) => tail - places * 1000,
};

function pictureOf(numbers, places) {
  if (places < 3) {
    return grids(numbers.map((it) => ({ parts: it.scale, filled: it.tail, label: `${it}` })));
  }
  const rows = numbers.map((number) => range(0, places).map((at) => digitsIn(number)[at] ?? ''));
  return { ...placeChart(rows[0], places), rows };
}

/**
 * Decimals of up to `finest` places with one whole part, and not all of one length. They lie closer
 * together as the difficulty rises.
 */
export const closeDecimals = (finest) => (random, difficulty, size) => {
  const scale = 10 ** finest;
  const spread = level(difficulty, scale / 2, scale / 5, finest === 2 ? 14 : 40);
  const start =
    level(difficulty, 0, random.int(0, 4), random.int(2, 9)) * scale +
    random.int(1, scale - spread - 1);
  const numbers = range(1, size).map(() => {
    const places = random.int(1, finest);
    return decimal(Math.floor((start + random.int(0, spread)) / 10 ** (finest - places)), places);
  });
  const places = mostPlaces(numbers);
  const shorter = numbers.filter((number) => number.places < places);
  if (places < finest || !shorter.length || numbers.some(({ tail }) => !tail)) return null;
  const tails = numbers.map((number) => num(padded(number, places).tail));
  return {
    numbers,
    keys: DECIMAL_PAD,
    misreadings: MISREADINGS,
    picture: pictureOf(numbers, places),
    steps: [
      `A zero on the end changes nothing: ${list(shorter.map((it) => `${it} = ${padded(it, places)}`))}.`,
      `The wholes match, so compare the ${decimalPlace(places)}: ${list(tails)}.`,
    ],
  };
};

export const RIVALS = [
  [
    'meter',
    '{who}’s toy cars roll {A}, {B} and {C}. What is the {which} distance?',
    'longest',
    'shortest',
  ],
  [
    'kilogram',
    'Three bags weigh {a}, {b} and {C}. What is the {which} weight?',
    'greatest',
    'least',
  ],
  ['liter', 'Three jugs hold {a}, {b} and {C}. What is the {which} amount?', 'greatest', 'least'],
  [
    'mile',
    '{who} hikes {A}, bikes {B} and skates {C}[ in {n} days]. What is the {which} distance?',
    'longest',
    'shortest',
  ],
];

export const RECORDS = [
  [
    'meter',
    'The table shows how many meters each paper plane flew. What is the {which} distance?',
    'longest',
    'shortest',
  ],
  [
    'kilogram',
    'The table shows what each pumpkin weighs, in kilograms. What is the {which} weight?',
    'greatest',
    'least',
  ],
  [
    'kilometer',
    'The table shows each trip to school, in kilometers. What is the {which} distance?',
    'longest',
    'shortest',
  ],
];
