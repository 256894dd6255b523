import { count, digitAt, inWords, level, num, sum } from '../../kit/index.js';
import { expanded, placeName, placesOf } from '../../templates/placeValue/places.js';
import { chartOf, drawLarge } from './largeNumbers.js';

const drawWithZeros = (random, difficulty) =>
  drawLarge(random, difficulty, level(difficulty, random.int(0, 1), 1, random.int(2, 3)));

const withoutZeros = (number) => Number(String(number).replaceAll('0', ''));

function wordsToDigits(random, difficulty) {
  const number = drawWithZeros(random, difficulty);
  const [thousands, rest] = [Math.floor(number / 1000), number % 1000];
  const [opening, things] = random.pick([
    ['A library has', 'books'],
    ['A plane has flown', 'miles'],
    ['A forest has', 'trees'],
  ]);
  if (difficulty === 3 && rest >= 100) return null;
  return {
    story: true,
    prompt: `${opening} ${inWords(number)} ${things}. Write that number with digits.`,
    answer: number,
    steps: [
      `The words before “thousand” go before the comma: ${thousands}.`,
      `The rest must fill three places, so ${inWords(rest)} is written ${String(rest).padStart(3, '0')}.`,
      `Together they make ${num(number)}.`,
    ],
    mistakes: {
      dropsPlaceholderZero: [Number(`${thousands}${rest}`), withoutZeros(number)],
      writesNumberAsSaid: Number(`${thousands}000${rest}`),
    },
  };
}

function expandedToDigits(random, difficulty) {
  const number = drawWithZeros(random, difficulty);
  const places = placesOf(number);
  const products = places
    .filter((place) => digitAt(number, place))
    .map((place) => `(${digitAt(number, place)} × ${num(place)})`);
  const parts = expanded(number).map((part) => num(part));
  const empty = places
    .filter((place) => !digitAt(number, place))
    .map((place) => `${placeName(place)}s`);
  return {
    prompt: `Write ${(difficulty === 3 ? random.shuffle(products) : parts).join(' + ')} as one number.`,
    answer: number,
    steps: [
      'Put each digit in its own place, starting from the greatest.',
      empty.length && `Write 0 for the ${empty.join(' and the ')}.`,
      `${parts.join(' + ')} = ${num(number)}`,
    ],
    mistakes: { dropsPlaceholderZero: withoutZeros(number) },
  };
}

function missingPart(random, difficulty) {
  const number = drawWithZeros(random, difficulty);
  const parts = expanded(number);
  const hidden = difficulty === 3 ? 1 : random.int(0, parts.length - 2);
  // At its hardest the first part is one unit short, which has to be regrouped into the blank.
  const moved = difficulty === 3 ? placesOf(number)[0] : 0;
  const shown = parts.with(0, parts[0] - moved);
  const answer = parts[hidden] + moved;
  if (!shown[0] || parts[hidden] < moved / 10) return null;
  const others = shown.toSpliced(hidden, 1);
  return {
    prompt: `Find the missing part: ${num(number)} = ${shown
      .map((part) => num(part))
      .with(hidden, '?')
      .join(' + ')}`,
    figure: difficulty < 3 && chartOf(number),
    answer,
    steps: [
      `In full, ${num(number)} = ${parts.map((part) => num(part)).join(' + ')}.`,
      moved
        ? `The parts shown make only ${num(sum(others))}.`
        : `The part that is not shown is ${num(answer)}.`,
      moved && `${num(number)} − ${num(sum(others))} = ${num(answer)}`,
    ],
    mistakes: moved
      ? { stopsAfterOneStep: parts[hidden] }
      : { givesDigitNotValue: withoutZeros(answer), miscountsZeros: [answer / 10, answer * 10] },
  };
}

function stepByPlace(random, difficulty) {
  const place = random.pick(level(difficulty, [100, 1000], [100, 1000, 10000], [100, 1000]));
  const isMore = random.chance();
  const drawn = drawLarge(random, difficulty);
  // The hardest have 99 or 00 at the place that changes, so that the step runs on to a third digit.
  const cleared = drawn - (Math.floor(drawn / place) % 100) * place;
  const start = difficulty === 3 ? cleared + (isMore ? 99 * place : 0) : drawn;
  const change = isMore ? place : -place;
  const units = Math.floor(start / place);
  if (units < 3) return null;
  return {
    prompt: `What number is ${num(place)} ${isMore ? 'more' : 'less'} than the number in the chart?`,
    figure: chartOf(start),
    answer: start + change,
    steps: [
      `Read ${num(start)} up to the ${placeName(place)}s place: it has ${count(units, placeName(place))}.`,
      `One ${isMore ? 'more' : 'fewer'} makes ${num(units + Math.sign(change))}. The other digits stay, so it is ${num(start + change)}.`,
    ],
    mistakes: {
      changesWrongPlace: [start + change * 10, start + change / 10],
      countsWrongWay: start - change,
    },
  };
}

export default {
  title: 'Read and write large numbers',
  standards: ['4.NBT.A.2'],
  kinds: { wordsToDigits, missingPart, expandedToDigits, stepByPlace },
};
