import addition from './addition.js';
import data from './data.js';
import decimals from './decimals.js';
import equations from './equations.js';
import fractions from './fractions.js';
import geometry from './geometry.js';
import measurement from './measurement.js';
import multiplication from './multiplication.js';
import numbers from './numbers.js';
import placeValue from './placeValue.js';
import ratios from './ratios.js';

/** Every named mistake, as `{ key: { title, explanation, tryAtHome } }`, written for the parent. */
export const MISTAKES = {
  ...addition,
  ...data,
  ...decimals,
  ...equations,
  ...fractions,
  ...geometry,
  ...measurement,
  ...multiplication,
  ...numbers,
  ...placeValue,
  ...ratios,
};
