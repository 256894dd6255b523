// Writing amounts with their units, and the working and tapes that measurement stories share.
import { count, num, plural } from '../../kit/index.js';

const SYMBOLS = new Set(['mm', 'cm', 'm', 'km', 'g', 'kg', 'mL', 'L', 'ft']);

/** "45 cm", "1 foot" or "2 1/2 inches". */
export function measured(amount, unit) {
  if (!SYMBOLS.has(unit)) return count(amount, unit);
  return `${typeof amount === 'string' ? amount : num(amount)} ${unit}`;
}

/** What is printed beside the answer box. */
export const unitLabel = (unit) => (SYMBOLS.has(unit) ? unit : plural(unit));

/** Adds `change`, or takes it away if negative, biggest place first as a child does mentally. */
export function inParts(start, change) {
  const hop = (from, by) =>
    `${num(from)} ${by < 0 ? '−' : '+'} ${num(Math.abs(by))} = ${num(from + by)}`;
  const rest = change % 10 ** (String(Math.abs(change)).length - 1);
  if (!rest || Math.max(start, start + change) <= 20) return hop(start, change);
  return `Work in parts: ${hop(start, change - rest)}, then ${hop(start + change - rest, rest)}.`;
}

const shown = (amount, unknown) => (amount === unknown ? '?' : num(amount));

/** Parts end to end under their total. The amount equal to `unknown` is hidden. */
export function partsTape(sizes, unknown) {
  const total = sizes.reduce((soFar, size) => soFar + size);
  const parts = sizes.map((size) => ({ size, label: shown(size, unknown) }));
  return { type: 'tape', rows: [{ parts, total: shown(total, unknown) }] };
}

/** Two named amounts, the greater first, with the gap between them to be found. */
export const gapTape = (names, [greater, lesser]) => ({
  type: 'tape',
  rows: [
    { name: `${names[0]}`, parts: [{ size: greater, label: num(greater) }] },
    {
      name: `${names[1]}`,
      parts: [
        { size: lesser, label: num(lesser) },
        { size: greater - lesser, label: '?', empty: true },
      ],
    },
  ],
});

export const equalPartsTape = (parts, label, total) => ({
  type: 'tape',
  rows: [{ parts: Array(parts).fill({ label }), total }],
});
