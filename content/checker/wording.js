// Checks on every text that a child reads or hears.
import { toSpeech } from '@tenleaf/rules/text';
import pluralize from 'pluralize';
import { THINGS } from '../kit/cast.js';
import { an, plural } from '../kit/words.js';

const MEASURES = `inch foot yard mile millimeter centimeter meter kilometer gram kilogram pound ounce
  liter milliliter cup pint quart gallon minute hour day week month year dollar cent penny nickel dime`;
const COUNTED = `one ten hundred thousand tenth hundredth thousandth box bag group row part piece page
  jump dot counter side child student`;
const NOUNS = new Set([...`${MEASURES} ${COUNTED}`.split(/\s+/), ...Object.values(THINGS).flat()]);

// Verbs and the like that may follow a 1: "adding 1 makes 10".
const NOT_PLURALS = new Set(
  `is was has as does goes plus minus times less its his this equals makes gives leaves means stays
  becomes comes gets moves shows fits keeps lands rounds stands counts sits lies needs takes adds
  works across always changes tells uses costs holds belongs carries appears them they we these
  those their are`.split(/\s+/),
);

const AMOUNT = /(?<![\d.,/:$^])(?<![+−×÷] )\b(\d[\d,]*) ([a-z]+)\b(?!-)/g;
// After these the noun ends its phrase, so it is not a describing word as in "3 apple pies".
const PHRASE_END = /^(?:[.,?!]|$| (?:and|or|of|in|on|to|is|are|left|each|long|tall|wide|[=+−]) )/;

function* pluralFaults(text) {
  for (const { 0: phrase, 1: amount, 2: word, index } of text.matchAll(AMOUNT)) {
    const disagrees =
      amount === '1'
        ? !NOT_PLURALS.has(word) && !pluralize.isSingular(word) && plural(word) === word
        : NOUNS.has(word) && PHRASE_END.test(text.slice(index + phrase.length));
    if (disagrees) yield `"${phrase}" does not agree in number`;
  }
  const [clash] = /\b[Tt]here (?:are 1 (?![\d+−×÷]|and )|is (?!1\b)\d+ [a-z]+s\b)/.exec(text) ?? [];
  if (clash) yield `"${clash.trim()}" does not agree in number`;
}

// A capital A inside a sentence is a label, and "a is" or "a and" is a letter in algebra.
const ARTICLE =
  /(?:(?<=^|[.?!]\s)An?|(?<=\s)an?) (?!(?:is|and|or|in|on|at|as|equals?|if|of)\b)\w[\w,]*/g;

function* articleFaults(text) {
  for (const [phrase] of text.matchAll(ARTICLE)) {
    const word = phrase.split(' ')[1];
    const isLetter = /^[a-z],?$/i.test(word);
    if (!isLetter && an(word).toLowerCase() !== phrase.toLowerCase()) {
      yield `"${phrase}" should be "${an(word)}"`;
    }
  }
}

const SLIPS = [
  [/undefined|NaN|\bnull\b|Infinity|\[object|\$\{/, 'a value that was never filled in'],
  [/\.\d{7}|\de[+-]\d|\.\d*\(\d+\)/, 'an inexact number'],
  [/\*|(?:^|[\s(])-[\s\d]|\d x \d|\d \/ \d/, 'a keyboard sign in place of ×, ÷ or −'],
  [/ {2}|^\s|\s$| [.,](?!\.)| \n|\n /, 'a stray space'],
];

const UNSPOKEN = /[^\p{L}\d\s.,?!:;'’"“”-]/u;

export function* textFaults(text) {
  for (const [pattern, slip] of SLIPS) if (pattern.test(text)) yield `has ${slip}`;
  yield* pluralFaults(text);
  yield* articleFaults(text);
  const [symbol] = UNSPOKEN.exec(toSpeech(text)) ?? [];
  if (symbol) yield `leaves "${symbol}" unread when it is spoken`;
}

/** Floats and unfilled values among a figure's numbers and labels. */
export function* labelFaults(value) {
  if (value && typeof value === 'object') {
    for (const part of Object.values(value)) yield* labelFaults(part);
  } else if (typeof value === 'string') {
    for (const [pattern, slip] of SLIPS.slice(0, 2)) if (pattern.test(value)) yield `has ${slip}`;
    yield* pluralFaults(value);
  } else if (typeof value === 'number' && !Number.isFinite(value)) {
    yield `has the number ${value}`;
  }
}
