import { count, digitAt, list } from '../../kit/index.js';

const NAMES = ['one', 'ten', 'hundred', 'thousand', 'ten thousand', 'hundred thousand', 'million'];

/** A place is its size: `placeName(100)` is "hundred". */
export const placeName = (place) => NAMES[String(place).length - 1];

/** A number's places, greatest first: [100, 10, 1] for 407. */
export const placesOf = (number) => [...String(number)].map((_, index) => 10 ** index).reverse();

/** What each digit is worth, leaving out zeros: [400, 7] for 407. */
export const expanded = (number) =>
  placesOf(number)
    .map((place) => digitAt(number, place) * place)
    .filter(Boolean);

/** "4 hundreds, 0 tens and 7 ones". */
export const inPlaces = (number) =>
  list(placesOf(number).map((place) => count(digitAt(number, place), placeName(place))));

/** A number under 1,000 as a pile of base-ten blocks. */
export const pileOf = (number) => ({
  hundreds: digitAt(number, 100),
  tens: digitAt(number, 10),
  ones: digitAt(number, 1),
});

export const blocksOf = (...numbers) => ({ type: 'baseTen', piles: numbers.map(pileOf) });
