import { number } from 'yup';
import { roughValue, stepCount } from '../values.js';
import {
  flag,
  format,
  integer,
  label,
  list,
  record,
  scaleFaults,
  size,
  value,
  word,
} from './fields.js';

const measured = {
  look: word('ribbon', 'pencil', 'crayon').optional(),
  label: label(8).optional(),
};

export const clock = format({ hour: integer(1, 12), minute: integer(0, 59), digital: flag });

export const money = format(
  { pieces: list(number().oneOf([1, 5, 10, 25, 100, 500, 1000, 2000]).required(), 1, 12) },
  ({ pieces }) => [pieces.filter((cents) => cents >= 100).length > 4 && 'there are over 4 bills'],
);

export const ruler = format(
  {
    unit: word('in', 'cm'),
    length: integer(1, 15),
    divisions: number().oneOf([1, 2, 4, 8, 10]),
    objects: list(record({ from: value.optional(), to: value, ...measured }), 1, 2),
  },
  ({ length, divisions = 1, objects }) =>
    objects.map(({ from = 0, to }) => [
      scaleFaults({ max: length, step: `1/${divisions}` }, 50, [from, to]),
      roughValue(from) >= roughValue(to) && 'an object must end after it starts',
    ]),
);

const lined = record({ length: integer(1, 14), unitSize: integer(1, 7).optional(), ...measured });

export const lengths = format({ objects: list(lined, 1, 4) }, ({ objects }) => [
  objects.filter(({ unitSize }) => unitSize).length > 2 && 'over 2 objects have units under them',
  objects.some(({ length, unitSize = 1 }) => length % unitSize) && 'the units must fit exactly',
]);

export const gauge = format(
  {
    tool: word('jug', 'scale', 'thermometer'),
    min: value.optional(),
    max: value,
    step: size,
    labelStep: size,
    value,
    unit: label(6),
  },
  (figure) => [
    scaleFaults(figure, 20, [figure.value]),
    scaleFaults({ ...figure, step: figure.labelStep }, figure.tool === 'scale' ? 10 : 6),
    !Number.isInteger(stepCount({ max: figure.labelStep, step: figure.step })) &&
      'labelStep must be a multiple of step',
  ],
);

export const balance = format({
  left: list(label(6), 1, 4),
  right: list(label(6), 1, 4),
  heavier: word('left', 'right').optional(),
});
