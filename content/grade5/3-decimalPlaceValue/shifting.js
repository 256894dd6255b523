// Multiplying and dividing by powers of ten, which two of the unit's lessons share.
import { count, num, range } from '../../kit/index.js';
import { DECIMAL_PAD, digitsIn, placeChart, shortest } from '../../templates/decimals/index.js';

const MAX_PLACES = 3;

/** A draw of 10, 100 and so on, written with an exponent if `isPower`. */
export const tens = (least, most, isPower) => (random) => {
  const exponent = random.int(least, most);
  const text = isPower ? `10^${exponent}` : num(10 ** exponent);
  return { exponent, isPower, sign: random.pick(['×', '÷']), toString: () => text };
};

/** A chart from hundreds to thousandths, with empty places for the digits to move into. */
function roomyChart(number) {
  const digits = digitsIn(number);
  const onesAt = digits.length - 1 - number.places;
  return placeChart(
    range(-2, MAX_PLACES).map((place) => digits[onesAt + place] ?? ''),
    MAX_PLACES,
  );
}

/** The working of a number times or divided by a power of ten. */
export function shifting(first, second) {
  const { exponent, sign, isPower } = second;
  const grows = sign === '×';
  const moved = (distance) => shortest(first.units, first.places + (grows ? -distance : distance));
  const result = moved(exponent);
  if (result.places > MAX_PLACES) return null;
  return {
    first,
    sign,
    second,
    moved,
    answer: `${result}`,
    keys: DECIMAL_PAD,
    picture: roomyChart(first),
    steps: [
      isPower && `The exponent counts the tens: ${second} = ${num(10 ** exponent)}.`,
      `Each ${sign} 10 makes every digit worth ${grows ? '10 times' : '1/10'} as much, so it moves one place ${grows ? 'left' : 'right'}.`,
      `Move the digits ${count(exponent, 'place')}, with a 0 in any gap: ${first} ${sign} ${second} = ${result}.`,
    ],
    mistakes: {
      addsZerosToDecimal: grows && first.places > 0 && `${first}`,
      shiftsWrongWay: `${moved(-exponent)}`,
      shiftsWrongDistance: [exponent + 1, exponent - 1].filter(Boolean).map((it) => `${moved(it)}`),
    },
  };
}

export const BATCHES = [
  {
    sign: '×',
    reason: 'Multiply the amount for one by how many there are',
    scenes: [
      ['gram', 'Each pebble weighs {A}. What do {b} of them weigh?'],
      ['centimeter', 'Each step of a tiny robot is {A}. How far does it go in {b} steps?'],
      ['liter', 'Each stroke of a pump moves {A} of water. How much do {b} strokes move?'],
    ],
  },
  {
    sign: '÷',
    reason: 'Divide the total by how many there are',
    scenes: [
      ['meter', 'A machine cuts {A} of wire into {b} equal pieces. How long is each?'],
      ['kilogram', 'A shop packs {A} of tea equally into {b} bags. How much is in each?'],
      ['liter', 'A lab pours {A} of dye equally into {b} jars. How much is in each?'],
    ],
  },
];
