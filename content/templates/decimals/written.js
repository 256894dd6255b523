// A decimal as it is written, so that 0.50 stays apart from 0.5.
import { exact, num, plural } from '../../kit/index.js';

export const DECIMAL_PAD = ['point'];

/** `decimal(305, 2)` is 3.05: its `units` count its last place, and `tail` is what follows the point. */
export function decimal(units, places) {
  const scale = 10 ** places;
  const value = exact(units, scale);
  const [whole, tail] = [Math.floor(units / scale), units % scale];
  return { units, places, scale, whole, tail, value, toString: () => num(value, places) };
}

/** Without the zeros that end it. Negative `places` add zeros before the point. */
export function shortest(units, places) {
  if (places < 0) return decimal(units * 10 ** -places, 0);
  return places && units % 10 === 0 ? shortest(units / 10, places - 1) : decimal(units, places);
}

export const padded = (number, places) =>
  decimal(number.units * 10 ** (places - number.places), places);

export const mostPlaces = (numbers) => Math.max(...numbers.map(({ places }) => places));

/** A draw from `least` to `most`, given as text with as many places as the numbers should have. */
export function decimals(least, most) {
  const places = least.split('.')[1]?.length ?? 0;
  const [low, high] = [least, most].map((text) => Number(text.replace('.', '')));
  return function draw(random) {
    const units = random.int(low, high);
    return places && units % 10 === 0 ? draw(random) : decimal(units, places);
  };
}

const PLACE_NAMES = ['one', 'tenth', 'hundredth', 'thousandth'];

export const decimalPlace = (places, amount) => plural(PLACE_NAMES[places], amount);

/** "305 hundredths". */
export const inUnits = ({ units, places }) => `${num(units)} ${decimalPlace(places, units)}`;

/** What a child writes who drops the zeros just after the point. */
export const withoutHoldingZeros = (number) => `${number}`.replace(/\.0+(?=\d)/, '.');
