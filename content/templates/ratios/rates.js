import { capitalize, level, plural, range } from '../../kit/index.js';

// `rates` holds a believable range for each difficulty.
const RATES = [
  {
    subject: 'A printer',
    verb: 'prints',
    amount: 'page',
    per: 'minute',
    rates: [
      [4, 10],
      [12, 25],
      [18, 45],
    ],
  },
  {
    subject: 'A cyclist',
    verb: 'rides',
    amount: 'mile',
    per: 'hour',
    rates: [
      [7, 10],
      [11, 15],
      [13, 19],
    ],
  },
  {
    subject: 'A hose',
    verb: 'sprays',
    amount: 'gallon',
    per: 'minute',
    rates: [
      [3, 8],
      [9, 14],
      [12, 18],
    ],
  },
  {
    subject: 'A snail',
    verb: 'crawls',
    amount: 'foot',
    per: 'hour',
    rates: [
      [3, 9],
      [11, 16],
      [14, 28],
    ],
  },
  {
    subject: 'A machine',
    verb: 'fills',
    amount: 'jar',
    per: 'minute',
    rates: [
      [5, 10],
      [12, 24],
      [26, 48],
    ],
  },
];

export function rateScene(random, difficulty) {
  const { subject, verb, amount, per, rates } = random.pick(RATES);
  const rate = random.int(...level(difficulty, ...rates));
  const time = random.int(...level(difficulty, [2, 4], [3, 5], [4, 8]));
  const [amounts, times] = [amount, per].map((noun) => plural(noun));
  return {
    rate,
    time,
    per,
    amounts,
    times,
    opening: `${subject} ${verb} ${rate * time} ${amounts} in ${time} ${times}.`,
  };
}

/** Two lines of `lastTick` steps. Each is [name, its labels by tick], and starts from 0. */
export const doubleLine = (lastTick, ...lines) => ({
  type: 'doubleNumberLine',
  lines: lines.map(([name, labels]) => ({
    name: capitalize(name),
    labels: range(0, lastTick).map((tick) => ({ 0: 0, ...labels })[tick] ?? null),
  })),
});
