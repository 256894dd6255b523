// Stories and diagrams that are solved by putting the numbers they show into a formula.
import { evaluate, numbersIn, onFigure, onPrompt } from './reading.js';

/** The first number in a label such as "$1,200", or nothing for "?" and a blank. */
export const amountOf = (label) => numbersIn(String(label ?? ''))[0];

/** The table row for a word of the prompt: "kites" finds the row named "Kite". */
export const rowNamed = ({ rows }, word) =>
  rows.find(([name]) => word.startsWith(name.toLowerCase()));

export const priceOf = (figure, goods) => amountOf(rowNamed(figure, goods)[1]);

export const addAll = (values) => values.reduce((total, value) => total.add(value));

/** In `formula`, a, b, c and so on are the prompt's numbers in the order they are read. */
export const byFormula = (pattern, formula) =>
  onPrompt(pattern, ({ numbers }) =>
    evaluate(formula, Object.fromEntries(numbers.map((number, at) => ['abcdefgh'[at], number]))),
  );

/** Measures the "?" of a tape diagram against every length that has a number. */
export const tapeByScale = onFigure('tape', /./, ({ figure, choices }) => {
  const lengthOf = (parts) => addAll(parts.map(({ size = 1 }) => amountOf(size)));
  const allParts = figure.rows.flatMap(({ parts }) => parts);
  const spans = [
    ...allParts.map((part) => [part.label, [part]]),
    ...figure.rows.map(({ total, parts }) => [total, parts]),
    [figure.total, allParts],
  ].map(([label, parts]) => ({ label, amount: amountOf(label), length: lengthOf(parts) }));
  const wanted = spans.find(({ label }) => label === '?');
  if (!wanted || choices) return undefined;
  const readings = spans
    .filter(({ amount }) => amount)
    .map(({ amount, length }) => amount.div(length).mul(wanted.length).toFraction());
  return readings.length ? [...new Set(readings)] : undefined;
});
