// Solvers written as rows of `[pattern, formula]`, where a, b and so on are a prompt's numbers.
import { addAll, byFormula } from './formulas.js';
import { evaluate, onFigure } from './reading.js';

export const storyFormulas = (rows) => rows.map((row) => byFormula(...row));

/** For one type of figure. In a formula, v is the value that `read` finds in it. */
export const figureFormulas = (type, read, rows) =>
  rows.map(([pattern, formula]) =>
    onFigure(type, pattern, ({ figure, numbers: [a] }) =>
      evaluate(formula, { a, v: read(figure) }),
    ),
  );

/** The total, as a Fraction, of any mix of numbers and Fractions. */
export const addUp = (values) => addAll([evaluate('0'), ...values]);
