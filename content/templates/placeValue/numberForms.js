// Kinds that pass between a number and its blocks, places, words and expanded form.
import { count, digitAt, inWords, list, plural, sum } from '../../kit/index.js';
import { story } from '../addition/changeStories.js';
import { template } from '../addition/facts.js';
import { blocksOf, expanded, inPlaces, pileOf, placeName, placesOf } from './places.js';

const asSum = (number) => `${expanded(number).join(' + ')} = ${number}`;
const digitsOf = (number) => [...String(number)].map(Number);

/** The working and the slips for writing a number from its parts. */
const writing = (number) => ({
  answer: number,
  steps: [
    `That is ${inPlaces(number)}.`,
    expanded(number).length > 1 ? asSum(number) : `A 0 holds each empty place: ${number}.`,
  ],
  mistakes: {
    dropsPlaceholderZero: Number(String(number).replaceAll('0', '')),
    reversesDigits: Number(digitsOf(number).reverse().join('')),
    writesNumberAsSaid:
      number > 20 && Number(`${expanded(number)[0]}${number - expanded(number)[0] || ''}`),
    countsTensAsOnes: sum(digitsOf(number)),
  },
});

/** The same number with one ten shown as ten ones. */
function regrouped(number) {
  const ones = (number % 10) + 10;
  const pile = { ...pileOf(number - 10), ones };
  return {
    pile,
    work: {
      answer: number,
      steps: [
        `${ones} ones make 1 more ten, with ${ones - 10} left.`,
        `Now we have ${inPlaces(number)}.`,
        `${number - ones} + ${ones} = ${number}`,
      ],
      mistakes: { dropsCarry: number - 10, writesColumnTotals: (number - ones) * 10 + ones },
    },
  };
}

export const readBlocks = template((number, _random, difficulty) => {
  const prompt = 'What number do the blocks show?';
  if (difficulty < 3) return { prompt, figure: blocksOf(number), ...writing(number) };
  const { pile, work } = regrouped(number);
  return { prompt, figure: { type: 'baseTen', piles: [pile] }, ...work };
});

/** A number's filled places, greatest first or, at the hardest difficulty, out of order. */
function filledPlaces(number, random, difficulty) {
  const places = placesOf(number).filter((place) => digitAt(number, place));
  return difficulty === 3 ? [...random.shuffle(places.slice(1)), places[0]] : places;
}

export const fromPlaces = template((number, random, difficulty) => {
  const parts = filledPlaces(number, random, difficulty).map((place) =>
    count(digitAt(number, place), placeName(place)),
  );
  if (difficulty > 1 && parts.length < 2) return null;
  const work = writing(number);
  const worths = placesOf(number)
    .filter((place) => digitAt(number, place))
    .map((place) => [digitAt(number, place), place])
    .map(([digit, place]) => `${count(digit, placeName(place))} is ${digit * place}.`);
  return {
    prompt: `What number is ${list(parts)}?`,
    figure: difficulty === 1 && blocksOf(number),
    ...work,
    steps: [worths.join(' '), work.steps[1]],
  };
});

export const fromWords = template((number) => {
  const work = writing(number);
  const worths = expanded(number).map((part) => `${inWords(part)} is ${part}`);
  const isTeen = digitAt(number, 10) === 1;
  return {
    prompt: `Write the number.\n${inWords(number)}`,
    ...work,
    steps: [
      isTeen || worths.length < 2 ? work.steps[0] : `Read it in parts: ${list(worths)}.`,
      work.steps[1],
    ],
  };
});

export const expandedForm = template((number, random, difficulty) => {
  const parts = expanded(number);
  if (parts.length < 2) return null;
  if (difficulty < 3) {
    const figure = difficulty === 1 && blocksOf(number);
    return { prompt: `${parts.join(' + ')} = ?`, figure, ...writing(number) };
  }
  const answer = random.pick(parts.filter((part) => part >= 10));
  return {
    prompt: `${number} = ${parts.map((part) => (part === answer ? '?' : part)).join(' + ')}`,
    answer,
    steps: [`${number} is ${inPlaces(number)}.`, asSum(number)],
    mistakes: { givesDigitNotValue: digitsOf(answer)[0] },
  };
});

export const digitValue = template((number, random, difficulty) => {
  const place = random.pick(placesOf(number));
  // The ones digit is worth itself, so copying it from the question should seldom pay.
  if (place === 1 && random.chance(0.75)) return null;
  const digit = digitAt(number, place);
  if (!digit || digitsOf(number).filter((other) => other === digit).length > 1) return null;
  const backward = digitsOf(number).reverse().join('');
  if (difficulty === 3 && (backward.startsWith('0') || digitAt(backward, place) === digit))
    return null;
  return {
    prompt:
      difficulty === 3
        ? `${backward} is read backward. What is the ${digit} worth now?`
        : `What is the ${digit} worth in ${number}?`,
    figure: difficulty === 1 && blocksOf(number),
    answer: digit * place,
    steps: [
      difficulty === 3 && `${backward} backward is ${number}.`,
      `${number} is ${inPlaces(number)}.`,
      `The ${digit} is in the ${placeName(place)}s place, so it is worth ${digit * place}.`,
    ],
    mistakes: {
      givesDigitNotValue: digit,
      readsWrongPlace: placesOf(number).map((other) => digit * other),
    },
  };
});

export const bundleStory = template((number, random, difficulty) => {
  const noun = random.thing();
  const holdings = filledPlaces(number, random, difficulty).map((place, index) => {
    const digit = digitAt(number, place);
    if (place === 1) return count(digit, `loose ${noun}`);
    return `${count(digit, place === 10 ? 'bag' : 'box')} of ${index ? place : count(place, noun)}`;
  });
  return {
    ...story(`${random.person()} has ${list(holdings)}.`, `How many ${plural(noun)} is that?`),
    ...writing(number),
  };
});
