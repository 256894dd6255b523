import { num, range } from '../../kit/index.js';
import { wholesFor } from '../fractions/pictures.js';
import { shortest } from './written.js';

const MAX_GRIDS = 3;

export const grids = (wholes) => wholes.length <= MAX_GRIDS && { type: 'hundredGrids', wholes };

/** Tenths or hundredths as filled squares, or false when that would take too many. */
export const gridsFor = ({ units, scale, places }) =>
  places < 3 && grids(wholesFor({ pieces: units, bottom: scale }));

/** What each place is worth, over how many of it there are. `amounts` end at place `places`. */
export const placeChart = (amounts, places) => ({
  type: 'table',
  header: amounts.map((_, index) => `${shortest(1, places - amounts.length + 1 + index)}`),
  rows: [amounts],
});

export const digitsIn = ({ units, places }) =>
  [...String(units).padStart(places + 1, '0')].map(Number);

export const chartFor = (number) => placeChart(digitsIn(number), number.places);

/** A line with a tick for each unit of a place and a label at every tenth tick. All are in units. */
export function decimalLine({ from, to, places }, points = {}) {
  const at = (units) => num(shortest(units, places).value);
  return {
    type: 'numberLine',
    min: at(from),
    max: at(to),
    step: at(1),
    labels: range(from, to, 10).map(at),
    points: Object.entries(points).map(([label, units]) => ({ at: at(units), label })),
  };
}

/** The stretch of ten ticks, or `tens` of them, on which a number falls. */
export function stretchAround({ units, places }, tens = 1) {
  const from = units - (units % (10 * tens));
  return { from, to: from + 10 * tens, places };
}
