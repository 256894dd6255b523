import { ValidationError } from 'yup';
import * as arithmetic from './schemas/arithmetic.js';
import * as counting from './schemas/counting.js';
import * as fractions from './schemas/fractions.js';
import * as geometry from './schemas/geometry.js';
import * as graphs from './schemas/graphs.js';
import * as measurement from './schemas/measurement.js';

const FORMATS = new Map(
  [counting, arithmetic, fractions, measurement, geometry, graphs].flatMap(Object.entries),
);

export const FIGURE_TYPES = [...FORMATS.keys()];

function faultsAgainst({ schema, crossCheck }, figure) {
  try {
    schema.validateSync(figure, { strict: true, abortEarly: false });
  } catch (error) {
    if (ValidationError.isError(error)) return error.errors;
    throw error;
  }
  return crossCheck(figure).flat(Infinity).filter(Boolean);
}

/** Everything that is wrong with a figure, in words for its author. Empty for a sound one. */
export function figureFaults(figure) {
  const format = FORMATS.get(figure?.type);
  if (!format) return [`unknown figure type ${JSON.stringify(figure?.type)}`];
  return [...new Set(faultsAgainst(format, figure))].map((fault) => `${figure.type}: ${fault}`);
}
