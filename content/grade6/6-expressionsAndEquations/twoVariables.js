import { level, range } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { smallNumber } from '../../templates/expressions/letters.js';
import { sideTable } from '../../templates/multiplication/scenes.js';
import { minusFact, sumFact, timesFact } from '../../templates/multiplication/working.js';

function equationTable(random, difficulty) {
  const rate = smallNumber(random, difficulty);
  const start = difficulty === 1 ? 0 : random.int(1, 9);
  const x = random.int(...level(difficulty, [5, 8], [5, 10], [11, 20]));
  const yAt = (input) => rate * input + start;
  return {
    prompt: `The table follows y = ${rate}x${start ? ` + ${start}` : ''}. What number is missing?`,
    figure: sideTable(['x', 1, 2, 3, x], ['y', ...[1, 2, 3].map(yAt), '?']),
    answer: yAt(x),
    steps: [
      `In the last column x is ${x}, so ${rate}x is ${timesFact(rate, x)}.`,
      start && `Then add ${start}: ${sumFact(rate * x, start)}.`,
    ],
    mistakes: {
      continuesTheRow: yAt(4),
      ignoresStartingValue: rate * x,
      joinsDigits: Number(`${rate}${x}`) + start,
    },
  };
}

const RELATIONSHIPS = [
  {
    letters: ['p', 'h'],
    meaning: 'the pay p in dollars for h hours of work',
    input: 'Hours worked',
    output: 'Total pay',
    rates: [9, 18],
  },
  {
    letters: ['d', 't'],
    meaning: 'the distance d in miles that a boat sails in t hours',
    input: 'Time sailing',
    output: 'Distance',
    rates: [6, 15],
  },
  {
    letters: ['c', 'n'],
    meaning: 'the cost c in dollars of n tickets',
    input: 'Ticket count',
    output: 'Total cost',
    rates: [5, 16],
  },
  {
    letters: ['w', 'b'],
    meaning: 'the weight w in pounds of b bricks',
    input: 'Brick count',
    output: 'Total weight',
    rates: [3, 7],
  },
];

function drawRelationship(random) {
  const relationship = random.pick(RELATIONSHIPS);
  const [output, input] = relationship.letters;
  const rate = random.int(...relationship.rates);
  return {
    ...relationship,
    rate,
    opening: `The equation ${output} = ${rate}${input} gives ${relationship.meaning}.`,
  };
}

function relationshipStory(random, difficulty) {
  const {
    opening,
    rate,
    letters: [output, input],
  } = drawRelationship(random);
  const amount = random.int(...level(difficulty, [2, 4], [5, 9], [6, 12]));
  const total = rate * amount;
  if (difficulty === 3) {
    return {
      story: true,
      prompt: `${opening} What is ${input} when ${output} is ${total}?`,
      answer: amount,
      steps: [
        `Put ${total} in place of ${output}: ${total} = ${rate}${input}.`,
        `Divide both sides by ${rate}: ${divideFact(total, rate)}.`,
      ],
      mistakes: { swapsVariables: total * rate, subtractsInsteadOfDividing: total - rate },
    };
  }
  return {
    story: true,
    prompt: `${opening} What is ${output} when ${input} is ${amount}?`,
    answer: total,
    steps: [
      `${rate}${input} means ${rate} × ${input}.`,
      `Put ${amount} in place of ${input}: ${timesFact(rate, amount)}.`,
    ],
    mistakes: { joinsDigits: Number(`${rate}${amount}`), addsInsteadOfMultiplying: rate + amount },
  };
}

function nameTheVariable(random, difficulty) {
  if (difficulty === 3) return null;
  const { opening, input, output, rate } = drawRelationship(random);
  const [role, answer, other] = random.pick([
    ['dependent', output, input],
    ['independent', input, output],
  ]);
  return {
    story: true,
    prompt: `${opening} Which is the ${role} variable?`,
    answer,
    tiles: [`The number ${rate}`],
    steps: [
      `The ${output.toLowerCase()} depends on the ${input.toLowerCase()}, and the ${rate} never changes.`,
      `So the ${role} variable is the ${answer.toLowerCase()}.`,
    ],
    mistakes: { swapsVariables: other },
  };
}

function ruleFromTable(random, difficulty) {
  const [rate, start] = [1, 2].map(() => smallNumber(random, difficulty));
  const inputs = range(0, 3).map((column) => 2 + column * (difficulty === 1 ? 1 : 2));
  const first = inputs[0];
  const [rule, yAt, working, wrong] = level(
    difficulty,
    ['x + ?', (x) => x + start, minusFact(first + start, first), first + start],
    ['? × x', (x) => start * x, divideFact(start * first, first), start * first],
    [
      `${rate}x + ?`,
      (x) => rate * x + start,
      `${timesFact(rate, first)}, and ${minusFact(rate * first + start, rate * first)}`,
      rate * first + start,
    ],
  );
  return {
    prompt: `Complete the equation for this table.\ny = ${rule}`,
    figure: sideTable(['x', ...inputs], ['y', ...inputs.map(yAt)]),
    answer: start,
    steps: [
      `When x is ${first}, y is ${yAt(first)}.`,
      `${working}.`,
      `Check another column: y = ${rule.replace('?', start)} gives ${yAt(inputs[1])} when x is ${inputs[1]}.`,
    ],
    mistakes: {
      givesKnownPart: wrong,
      addsInsteadOfMultiplying: difficulty === 2 && yAt(first) - first,
    },
  };
}

function extendGraph(random, difficulty) {
  const rate = random.int(difficulty === 1 ? 2 : 1, 3);
  const start = difficulty === 1 ? 0 : random.int(1, 5 - rate);
  const x = random.int(...level(difficulty, [4, 7], [5, 8], [10, 20]));
  const yAt = (input) => rate * input + start;
  return {
    prompt: `The points follow one rule. What is y when x is ${x}?`,
    figure: {
      type: 'coordinatePlane',
      x: [0, 8],
      y: [0, 8],
      points: range(0, 2).map((input) => ({ at: [input, yAt(input)] })),
      join: 'path',
    },
    answer: yAt(x),
    steps: [
      `The graph starts at ${start}, and y goes up by ${rate} for each step in x.`,
      `When x is ${x}, y is ${rate} × ${x}${start ? ` + ${start}` : ''} = ${yAt(x)}.`,
    ],
    mistakes: {
      ignoresStartingValue: rate * x,
      continuesTheRow: yAt(3),
      swapsVariables: (x - start) / rate,
    },
  };
}

export default {
  title: 'Two amounts that change together',
  standards: ['6.EE.C.9'],
  kinds: { equationTable, relationshipStory, ruleFromTable, extendGraph, nameTheVariable },
  weights: { nameTheVariable: 0.7 },
};
