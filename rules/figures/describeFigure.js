import * as arithmetic from './descriptions/arithmetic.js';
import * as counting from './descriptions/counting.js';
import * as fractions from './descriptions/fractions.js';
import * as geometry from './descriptions/geometry.js';
import * as graphs from './descriptions/graphs.js';
import * as measurement from './descriptions/measurement.js';
import { sentences } from './descriptions/words.js';

const DESCRIPTIONS = {
  ...counting,
  ...arithmetic,
  ...fractions,
  ...measurement,
  ...geometry,
  ...graphs,
};

/**
 * A sound figure's label for screen readers. It says what is there to see, and leaves the reading of
 * scales and the arithmetic to the listener.
 */
export const describeFigure = (figure) =>
  sentences(DESCRIPTIONS[figure.type](figure)).replace(/\?/g, 'unknown');
