import { clockText, roughValue, stepCount, tickText } from '../values.js';
import { counted, listed, marksFrom, named } from './words.js';

const onDial = (number) => number % 12 || 12;

export function clock({ hour, minute, digital }) {
  if (digital) return [`a digital clock that shows ${clockText({ hour, minute })}`];
  const shortHand = minute ? `between ${hour} and ${onDial(hour + 1)}` : `at ${hour}`;
  const longHand = marksFrom(minute % 5, 'past', onDial(Math.floor(minute / 5)));
  return ['a clock', `the short hand is ${shortHand}`, `the long hand is ${longHand}`];
}

const COINS = { 1: ['penny', 'pennies'], 5: ['nickel'], 10: ['dime'], 25: ['quarter'] };

export function money({ pieces }) {
  const describeKind = (cents) =>
    counted(
      pieces.filter((piece) => piece === cents).length,
      ...(COINS[cents] ?? [`$${cents / 100} bill`]),
    );
  return [listed([...new Set(pieces)].map(describeKind))];
}

export function ruler({ unit, divisions = 1, objects }) {
  const place = (at) => {
    const whole = Math.floor(roughValue(at));
    return marksFrom(stepCount({ min: whole, max: at, step: `1/${divisions}` }), 'past', whole);
  };
  return [
    unit === 'in' ? 'an inch ruler' : 'a centimeter ruler',
    divisions > 1 && `there are ${divisions} spaces from one number to the next`,
    objects.map(({ from = 0, to, look = 'ribbon', label }) =>
      named(label, `a ${look} starts ${place(from)} and ends ${place(to)}`),
    ),
  ];
}

export const lengths = ({ objects }) =>
  objects.map(({ length, look = 'ribbon', label, unitSize }) => {
    const extent = unitSize
      ? `with blocks end to end under it: ${Array(length / unitSize)
          .fill('block')
          .join(', ')}`
      : `that reaches ${counted(length, 'step')} across`;
    return named(label, `a ${look} ${extent}`);
  });

const POINTERS = { jug: 'the water', scale: 'the needle', thermometer: 'the liquid' };

export function gauge({ tool, min, step, labelStep, value, unit }) {
  const spaces = stepCount({ max: labelStep, step });
  const steps = stepCount({ min, max: value, step });
  const number = tickText({ min, step: labelStep }, Math.floor(steps / spaces));
  const reading = marksFrom(steps % spaces, tool === 'scale' ? 'past' : 'above', number);
  return [
    `a ${tool} numbered every ${labelStep} ${unit}`,
    spaces > 1 && `there are ${spaces} spaces from one number to the next`,
    `${POINTERS[tool]} is ${reading}`,
  ];
}

export const balance = ({ left, right, heavier }) => [
  heavier ? `a balance that is lower on the ${heavier}` : 'a level balance',
  `the left pan holds ${listed(left)}`,
  `the right pan holds ${listed(right)}`,
];
