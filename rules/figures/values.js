import { readNumber } from '../answers/readNumber.js';

/** A figure's value, an integer or exact text, as a Fraction. */
export const exactValue = (value) => readNumber(String(value)).value;

/** A figure's value as a float: for placing things, never for writing them. */
export const roughValue = (value) => exactValue(value).valueOf();

export const sumOf = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The edges of lengths laid end to end: 0, the first, the first two, and so on. */
export const runningTotals = (lengths) => [
  0,
  ...lengths.map((_, index) => sumOf(lengths.slice(0, index + 1))),
];

/** 0, 1, … up to but not including `count`. */
export const upTo = (count) => Array.from({ length: count }, (_, index) => index);

/** How many steps lead from `min` to `max`. Not whole when the step doesn't fit. */
export const stepCount = ({ min = 0, max, step }) =>
  exactValue(max).sub(exactValue(min)).div(exactValue(step)).valueOf();

export const withCommas = (number) =>
  String(number).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** The text of the tick `index` steps along a scale, in the notation of its step. */
export function tickText({ min = 0, step }, index) {
  const value = exactValue(step).mul(index).add(exactValue(min));
  return String(step).includes('/') ? value.toFraction(true) : withCommas(value.toString());
}

export const binText = ({ min, width }, index) =>
  `${min + index * width}–${min + (index + 1) * width - 1}`;

/** The sizes of a whole's parts, whether it gives them or only their number. */
export const partSizes = ({ parts }) => (Array.isArray(parts) ? parts : Array(parts).fill(1));

export const filledIndexes = ({ filled = 0 }) => (Array.isArray(filled) ? filled : upTo(filled));

/** A number line's own label as `{ at, text }`. */
export const lineLabel = (label) =>
  typeof label === 'object' ? label : { at: label, text: label };

export const clockText = ({ hour, minute }) => `${hour}:${String(minute).padStart(2, '0')}`;
