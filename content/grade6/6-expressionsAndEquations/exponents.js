import { level, num, range } from '../../kit/index.js';
import { evaluateShapes } from '../../templates/expressions/workedExpression.js';

const writtenOut = (base, exponent) => Array(exponent).fill(base).join(' × ');

function drawPower(random, difficulty) {
  const exponent = level(difficulty, 2, 3, random.int(4, 5));
  return [
    random.pick(level(difficulty, range(3, 10), [2, 3, 4, 5, 6, 10], [2, 3, 4, 10])),
    exponent,
  ];
}

const workPower = (base, exponent) => ({
  answer: base ** exponent,
  steps: [
    `${base}^${exponent} uses ${base} as a factor ${exponent} times.`,
    `${writtenOut(base, exponent)} = ${num(base ** exponent)}.`,
  ],
  mistakes: {
    multipliesByExponent: base * exponent,
  },
});

function power(random, difficulty) {
  const [base, exponent] = drawPower(random, difficulty);
  return { prompt: `${base}^${exponent} = ?`, ...workPower(base, exponent) };
}

function squareOrCube(random, difficulty) {
  const side = random.int(...level(difficulty, [3, 8], [2, 5], [6, 12]));
  const exponent = difficulty === 1 ? 2 : 3;
  const { steps, ...key } = workPower(side, exponent);
  const edges = Array(3).fill(side);
  const [prompt, figure] = level(
    difficulty,
    [
      'This array is a square. Use a power to find how many dots it has.',
      { type: 'array', rows: side, columns: side },
    ],
    [
      'This cube is solid. Use a power to find how many small cubes it has.',
      { type: 'cubes', heights: Array(side).fill(Array(side).fill(side)) },
    ],
    [
      'Use a power to find the volume of this cube in cubic centimeters.',
      { type: 'boxes', boxes: [{ size: edges, labels: edges.map((edge) => `${edge} cm`) }] },
    ],
  );
  return {
    prompt,
    figure,
    steps: [`Each edge is ${side} long, so find ${side}^${exponent}.`, steps[1]],
    ...key,
  };
}

function findExponent(random, difficulty) {
  const base = random.pick(level(difficulty, [2, 3, 10], [2, 3, 4, 5, 10], [2, 3, 10]));
  const exponent = random.int(...level(difficulty, [2, 3], [3, 4], [5, 6]));
  const value = base ** exponent;
  return {
    prompt: `What exponent n makes this true?\n${base}^n = ${num(value)}`,
    answer: exponent,
    steps: [
      `List the powers of ${base}: ${range(1, exponent)
        .map((each) => num(base ** each))
        .join('; ')}.`,
      `It takes ${exponent} factors, so ${base}^${exponent} = ${num(value)}.`,
    ],
    mistakes: { multipliesByExponent: value / base },
  };
}

function growthStory(random, difficulty) {
  const [base, verb] = random.pick([
    [2, 'doubles'],
    [3, 'triples'],
  ]);
  const exponent = random.int(difficulty + 1, difficulty + 2) + (base === 2 ? 1 : 0);
  const start = difficulty === 1 ? 1 : random.int(2, 5);
  const [place, thing, period] = random.pick([
    ['A pond', 'lily pad', 'week'],
    ['A dish', 'cell', 'hour'],
    ['A lawn', 'weed', 'month'],
  ]);
  const growth = base ** exponent;
  return {
    story: true,
    prompt: `${place} has ${start} ${thing}${start > 1 ? 's' : ''}. The number ${verb} every ${period}. How many are there after ${exponent} ${period}s?`,
    answer: start * growth,
    steps: [
      `The number is multiplied by ${base} a total of ${exponent} times: ${base}^${exponent} = ${growth}.`,
      `Starting from ${start}, that makes ${start} × ${growth} = ${num(start * growth)}.`,
    ],
    mistakes: {
      multipliesByExponent: start * base * exponent,
      offByOneTerm: (start * growth) / base,
      ignoresStartingValue: growth,
    },
  };
}

const withPowers = evaluateShapes(
  ['{a}^2 + {b}', '{N} − {a}^2'],
  ['{a} × {b}^2', '({a} + {b})^2', '{a}^3 − {N}'],
  ['{N} + {a} × ({b} − {c})^2', '{a}^3 − {b} × {c}^2', '({a} + {b})^2 ÷ {c} − {d}'],
);

export default {
  title: 'Exponents',
  standards: ['6.EE.A.1'],
  kinds: { withPowers, power, squareOrCube, growthStory, findExponent },
  weights: { squareOrCube: 1.3, findExponent: 0.7 },
};
