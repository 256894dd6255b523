import numberToWords from 'number-to-words';
import pluralize from 'pluralize';
import { exact, isShortDecimal, mixed, num } from './numbers.js';

// The library takes these for the plurals of "cooky", "browny" and "smoothy".
for (const noun of ['cookie', 'brownie', 'smoothie']) pluralize.addIrregularRule(noun, `${noun}s`);

/** "boxes", or "box" when `amount` is 1. */
export const plural = (noun, amount = 2) => pluralize(noun, amount);

/** "1 box", "2 feet", "0.5 liters", "3/4 cup" or "1 1/2 cups". */
export function count(amount, noun) {
  const value = exact(amount);
  const write = isShortDecimal(value) ? num : mixed;
  const text = typeof amount === 'string' ? amount : write(value);
  const isSingular = /^−?1$/.test(text) || (text.includes('/') && value.abs().lte(1));
  return `${text} ${plural(noun, isSingular ? 1 : 2)}`;
}

/** The word that agrees with an amount: `agree(birds, 'flies', 'fly')`. */
export const agree = (amount, one, many) => (amount === 1 ? one : many);

const VOWEL_SOUND = /^(?:(?!uni|use|one|eu)[aeiou]|hour|x\b|8|1[18](?:,\d{3})*(?!,?\d))/i;

/** "an apple", "a 7" or "an 8-inch ribbon". */
export const an = (words) => `${VOWEL_SOUND.test(words) ? 'an' : 'a'} ${words}`;

export const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

/** "3, 4 and 5". */
export const list = (items, joiner = 'and') =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}` : `${items[0]}`;

/** A whole number in words: "four thousand, two hundred thirty-one". */
export const inWords = (number) => numberToWords.toWords(number);
