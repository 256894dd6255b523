// Patterns that grow by the same step. A `draw` gives [step, position].
import { capitalize, level, plural, range } from '../../kit/index.js';
import { pickIcon, sideTable } from '../multiplication/scenes.js';
import { sumFact, timesFact } from '../multiplication/working.js';

export const termsOf = (start, step, howMany) =>
  range(0, howMany - 1).map((jumps) => start + jumps * step);

/** Positions from 4 to 20, which all end in "th". */
const nth = (position) => `${position}th`;

function reachTerm(start, step, position) {
  const jumps = position - 1;
  const answer = start + jumps * step;
  return {
    answer,
    steps: [
      `The pattern starts at ${start} and grows by ${step} each time.`,
      position <= 6
        ? `Keep adding ${step}: ${termsOf(start, step, position).join(', ')}.`
        : `The ${nth(position)} number is ${jumps} jumps on: ${timesFact(jumps, step)}, and ${sumFact(start, jumps * step)}.`,
    ],
    mistakes: {
      offByOneTerm: [answer + step, answer - step],
      ignoresStartingValue: [position * step, jumps * step],
    },
  };
}

export const ruleTerm = (draw) => (random, difficulty) => {
  const [step, position] = draw(random, difficulty);
  const start = random.int(1, level(difficulty, 5, 12, 25));
  return {
    prompt: `The first number of a pattern is ${start}. The rule is “add ${step}”. What is the ${nth(position)} number?`,
    ...reachTerm(start, step, position),
  };
};

export const growingPicture = (draw) => (random, difficulty) => {
  const position = draw(random, difficulty)[1];
  const [start, step] = [random.int(1, 5), random.int(2, 2 + difficulty)];
  const icon = pickIcon(random);
  const groups = termsOf(start, step, 3).map((count, index) => ({
    count,
    icon,

    label: `Step ${index + 1}`,
  }));
  return {
    prompt: `The pattern keeps growing the same way. How many ${plural(icon)} are in step ${position}?`,
    figure: { type: 'counters', ringed: true, groups },
    ...reachTerm(start, step, position),
  };
};

const HABITS = [
  { verb: 'read', period: 'Day', amount: 'Pages', at: 'on' },
  { verb: 'swim', period: 'Week', amount: 'Laps', at: 'in' },
  { verb: 'plant', period: 'Row', amount: 'Seeds', at: 'in' },
  { verb: 'score', period: 'Round', amount: 'Points', at: 'in' },
];

export const growingStory = (draw) => (random, difficulty) => {
  const [step, position] = draw(random, difficulty);
  const start = random.int(3, 12);
  const { verb, period, amount, at } = random.pick(HABITS);
  const [time, things] = [period, amount].map((word) => word.toLowerCase());
  const when = `${at} ${time} ${position}`;
  const who = random.person();
  return {
    story: true,
    prompt:
      difficulty === 1
        ? `${who} keeps to this pattern. How many ${things} will ${who.they} ${verb} ${when}?`
        : `${who} ${verb}s ${start} ${things} ${at} ${time} 1. ${capitalize(at)} each ${time} after that, ${who.they} ${verb}s ${step} more than ${at} the one before. How many will ${who.they} ${verb} ${when}?`,
    figure: difficulty === 1 && sideTable([period, 1, 2, 3], [amount, ...termsOf(start, step, 3)]),
    ...reachTerm(start, step, position),
  };
};
