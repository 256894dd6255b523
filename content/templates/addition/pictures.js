import { count, range } from '../../kit/index.js';
import { expanded } from '../placeValue/places.js';
import { bond, otherPart } from './equations.js';
import { template } from './facts.js';
import { adding, differencePicture, minus, plus, subtracting, sumPicture } from './methods.js';

export const picturedSum = template((fact) => ({
  prompt:
    fact.total > 20 ? 'Add the two piles. What number do they make?' : 'How many dots in all?',
  figure: sumPicture(fact),
  ...adding(fact.first, fact.second),
}));

export const picturedDifference = template((fact) => {
  const work = subtracting(fact.total, fact.second);
  const figure = differencePicture(fact);
  // Beside blocks, "how many" could mean how many rods.
  const question = figure.type === 'baseTen' ? 'What number is left?' : 'How many are left?';
  return {
    prompt: `Take ${fact.second} away from ${fact.total}. ${question}`,
    figure,
    answer: fact.first,
    steps:
      fact.total > 10
        ? work.steps
        : [
            `Cross out ${fact.second} of the ${fact.total} dots.`,
            `Count the rest: ${range(1, fact.first).join(', ')}.`,
            minus(fact.total, fact.second),
          ],
    mistakes: { givesKnownPart: fact.second, ...work.mistakes },
  };
});

export const bondPart = template(({ first, total }, random) => ({
  prompt: 'Find the missing part.',
  figure: bond(total, ...random.shuffle([first, '?'])),
  ...otherPart(first, total),
}));

/** A bar cut into two parts, with "?" on the one of `first`, `second` and `total` that is asked. */
export function partsTape(fact, asked) {
  const label = (name) => (name === asked ? '?' : fact[name]);
  const parts = ['first', 'second'].map((name) => ({ size: fact[name], label: label(name) }));
  return { type: 'tape', rows: [{ parts, total: label('total') }] };
}

const jumpsThrough = (stops) => stops.slice(1).map((to, index) => ({ from: stops[index], to }));

/** Hops of one on a line to 10. They are drawn only at the easiest difficulty. */
function hopping(start, end, difficulty) {
  const line = { type: 'numberLine', min: 0, max: 10, step: 1, labels: range(0, 10) };
  const [way, hops] = [end > start ? 'forward' : 'back', Math.abs(end - start)];
  if (difficulty < 3) {
    const jumps = difficulty === 1 && { jumps: jumpsThrough(range(start, end)) };
    return {
      prompt: `Start at ${start}. Make ${count(hops, 'hop')} ${way}.\nWhere do you land?`,
      figure: { ...line, points: [{ at: start }], ...jumps },
      answer: end,
      steps: [
        `Say each number you land on: ${range(start, end).slice(1).join(', ')}.`,
        end > start ? plus(start, hops) : minus(start, hops),
      ],
      mistakes: {
        ...(end > start ? { countsStartingNumber: end - 1 } : { countsBackFromStart: end + 1 }),
        countsWrongWay: 2 * start - end,
      },
    };
  }
  return {
    prompt: `Hop ${way} from ${start} to ${end}, by ones.\nHow many hops is that?`,
    figure: { ...line, points: [{ at: start }, { at: end }] },
    answer: hops,
    steps: [
      `You land on ${range(start, end).slice(1).join(', ')}. Do not count the ${start}.`,
      `That is ${hops} hops: ${end > start ? plus(start, hops) : minus(start, hops)}.`,
    ],
    mistakes: { countsMarksNotHops: hops + 1, givesKnownPart: end },
  };
}

export const hopsOn = template((fact, _, difficulty) =>
  hopping(fact.first, fact.total, difficulty),
);

export const hopsBack = template((fact, _, difficulty) =>
  hopping(fact.total, fact.first, difficulty),
);

/** A jump of tens and then a jump of ones. At the hardest difficulty the distance is asked. */
function jumping(start, end, difficulty) {
  const [distance, direction] = [Math.abs(end - start), Math.sign(end - start)];
  const [tens, ones] = expanded(distance);
  const min = Math.floor(Math.min(start, end) / 10) * 10;
  const max = Math.ceil(Math.max(start, end) / 10) * 10;
  if (!(ones > 3) || max - min > 40) return null;

  const [sign, move] = direction > 0 ? ['+', plus] : ['−', minus];
  const rest = start + direction * tens;
  const line = { type: 'numberLine', min, max, step: 1, labels: range(min, max, 10) };
  const steps = [`Jump the tens: ${move(start, tens)}.`, `Jump the ones: ${move(rest, ones)}.`];
  if (difficulty === 3) {
    return {
      prompt: `How far is the jump?\n${start} ${sign} ? = ${end}`,
      figure: { ...line, labels: [start, end], jumps: [{ from: start, to: end, label: '?' }] },
      ...subtracting(Math.max(start, end), Math.min(start, end)),
      steps: [...steps, `The two jumps make ${plus(tens, ones)}.`],
    };
  }
  const jumps = [
    { from: start, to: rest, label: sign + tens },
    { from: rest, to: end, label: sign + ones },
  ];
  return {
    prompt: `Follow the jumps.\n${start} ${sign} ${distance} = ?`,
    figure: { ...line, points: [{ at: start }], jumps },
    ...(direction > 0 ? adding : subtracting)(start, distance),
    steps,
  };
}

export const jumpsOn = template((fact, _, difficulty) =>
  jumping(fact.first, fact.total, difficulty),
);

export const jumpsBack = template((fact, _, difficulty) =>
  jumping(fact.total, fact.first, difficulty),
);
