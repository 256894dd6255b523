import { array, boolean, mixed, number, object, string } from 'yup';
import { readNumber } from '../../answers/readNumber.js';
import { roughValue, stepCount } from '../values.js';

const ICONS = ['circle', 'square', 'triangle', 'star', 'heart', 'diamond', 'hexagon', 'leaf'];

export const record = (fields) => object(fields).noUnknown().required();
export const list = (item, min, max) => array(item).min(min).max(max).required();
export const integer = (min, max) => number().integer().min(min).max(max).required();
export const word = (...words) => string().oneOf(words).required();

export const flag = boolean();
export const color = word('mint', 'amber', 'sky', 'lilac').optional();
export const icon = word(...ICONS);

const field = (message, accepts) =>
  mixed()
    .required()
    .test({ message: `\${path} must be ${message}`, skipAbsent: true, test: accepts });

const isValue = (given) => Number.isSafeInteger(given) || readNumber(given) !== null;

export const value = field('an integer, or exact text such as "2.5" or "3/4"', isValue);

export const size = field(
  'an integer or exact text, above 0',
  (given) => isValue(given) && roughValue(given) > 0,
);

export const label = (longest) =>
  field(
    `an integer or text of up to ${longest} characters`,
    (given) =>
      (typeof given === 'string' || Number.isSafeInteger(given)) && String(given).length <= longest,
  );

/** Labels by position, where null leaves a place bare. */
export const labels = (longest, min, max) => list(label(longest).nullable(), min, max);

/**
 * The format of one type of figure. `crossCheck` sees only figures whose fields are each valid, and
 * gives a list, nested or not, of faults and falsy values.
 */
export const format = (fields, crossCheck = () => []) => ({
  schema: record({ type: string(), ...fields }).label('the figure'),
  crossCheck,
});

/** The faults of a scale of ticks, and of the values that are placed on it. */
export function scaleFaults(scale, mostSteps, placed = []) {
  const steps = stepCount(scale);
  const [min, max] = [scale.min ?? 0, scale.max].map(roughValue);
  return [
    !(Number.isInteger(steps) && steps >= 1 && steps <= mostSteps) &&
      `the scale must be 1 to ${mostSteps} whole steps of ${scale.step}`,
    placed.map((at) => (roughValue(at) < min || roughValue(at) > max) && `${at} is off the scale`),
  ];
}
