import addition from './addition.js';
import data from './data.js';
import decimals from './decimals.js';
import equations from './equations.js';
import fractions from './fractions.js';
import general from './general.js';
import geometry from './geometry.js';
import measurement from './measurement.js';
import multiplication from './multiplication.js';
import numbers from './numbers.js';
import placeValue from './placeValue.js';
import ratios from './ratios.js';

const SOLVERS_BY_CHAPTER = {
  'Numbers and place value': [...numbers, ...placeValue],
  'Addition and subtraction': addition,
  'Multiplication and division': multiplication,
  Fractions: fractions,
  Decimals: decimals,
  Measurement: measurement,
  Geometry: geometry,
  Data: data,
  'Ratios and proportions': ratios,
  'Patterns and equations': equations,
};

/** Works a problem out from what the child sees alone. Undefined when no solver can read it. */
export function solveAsSeen({ prompt, figure, choices, choiceFigures, unit }, chapter) {
  const seen = { prompt, figure, choices, choiceFigures, unit };
  for (const solve of [...(SOLVERS_BY_CHAPTER[chapter] ?? []), ...general]) {
    const result = solve(seen);
    if (result != null) return result;
  }
  return undefined;
}
