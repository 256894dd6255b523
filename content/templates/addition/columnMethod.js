// Column addition and subtraction of whole numbers: the working, and what each known slip gives.
import { capitalize, digitAt, num, range, sum } from '../../kit/index.js';
import { placeName, placesOf } from '../placeValue/places.js';

const heading = (place) => `${capitalize(placeName(place))}s:`;

/** A sentence for each column, in three steps at most, and then the result. */
function asSteps(sentences, result) {
  const size = Math.ceil(sentences.length / 3);
  const starts = range(0, sentences.length - 1, size);
  return [...starts.map((start) => sentences.slice(start, start + size).join(' ')), result];
}

const carryInto = (numbers, place) =>
  Math.floor(sum(numbers.map((number) => number % place)) / place);

/** How many columns carry when these are added, which is also how many trade to undo the sum. */
export const carriesIn = (numbers) =>
  placesOf(sum(numbers)).filter((place) => carryInto(numbers, place)).length;

export function columnSum(numbers) {
  const answer = sum(numbers);
  const places = placesOf(Math.max(...numbers));
  const digitsIn = (place) =>
    numbers.filter((number) => number >= place).map((number) => digitAt(number, place));

  const sentences = places.toReversed().map((place) => {
    const carry = carryInto(numbers, place);
    const terms = carry ? [carry, ...digitsIn(place)] : digitsIn(place);
    const total = sum(terms);
    if (terms.length === 1) return `${heading(place)} bring down the ${total}.`;
    const adding = `${heading(place)} ${terms.join(' + ')} = ${total}.`;
    const carries = total > 9 && place !== places[0];
    return carries ? `${adding} Write ${total % 10} and carry ${digitAt(total, 10)}.` : adding;
  });

  const columnTotals = places.map((place) => sum(digitsIn(place)));
  return {
    answer,
    steps: asSteps(sentences, `${numbers.map((it) => num(it)).join(' + ')} = ${num(answer)}`),
    mistakes: {
      dropsCarry: Number(columnTotals.map((total, at) => (at ? total % 10 : total)).join('')),
      writesColumnTotals: Number(columnTotals.join('')),
    },
  };
}

function subtractColumn(top, bottom, place) {
  const hasLent = top % place < bottom % place;
  const digit = (digitAt(top, place) + (hasLent ? 9 : 0)) % 10;
  const taken = digitAt(bottom, place);
  const opening =
    heading(place) + (hasLent ? ` the ${digitAt(top, place)} is now ${digit}, so` : '');
  if (place > bottom && digit) return `${opening} bring down the ${digit}.`;
  if (digit >= taken) return `${opening} ${digit} − ${taken} = ${digit - taken}.`;

  const lender = placesOf(top).findLast((other) => other > place && digitAt(top, other));
  const onward = lender > place * 10 ? ', step by step' : '';
  const subtracting = `${digit + 10} − ${taken} = ${digit + 10 - taken}`;
  return `${opening} trade 1 ${placeName(lender)}${onward}. ${subtracting}.`;
}

export function columnDifference(top, bottom) {
  const answer = top - bottom;
  const places = placesOf(top);
  const sentences = places.toReversed().map((place) => subtractColumn(top, bottom, place));
  const byColumn = (subtract) =>
    Number(places.map((place) => subtract(digitAt(top, place), digitAt(bottom, place))).join(''));

  const shortColumns = places.filter((place) => digitAt(top, place) < digitAt(bottom, place));
  const isOnlyZeros = shortColumns.every((place) => !digitAt(top, place));
  const crossedZero = places.find((place) => !digitAt(top, place) && top % place < bottom % place);
  const flipped = byColumn((upper, lower) => Math.abs(upper - lower));
  return {
    answer,
    steps: asSteps(sentences, `${num(top)} − ${num(bottom)} = ${num(answer)}`),
    mistakes: {
      [isOnlyZeros ? 'zeroMinusDigit' : 'smallerFromLarger']: flipped,
      zeroBecomesNine: crossedZero && answer + crossedZero * 10,
      borrowsWithoutReducing: byColumn((upper, lower) => (upper + 10 - lower) % 10),
    },
  };
}
