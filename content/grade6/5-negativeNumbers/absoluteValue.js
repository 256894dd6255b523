import { exact, level, list, num, range } from '../../kit/index.js';
import { DECIMAL_PAD, MINUS_PAD, distanceBetween, drawEnds, eitherSign, lineTo } from './signed.js';

function findAbsoluteValue(random, difficulty) {
  const size = exact(
    random.int(...level(difficulty, [1, 9], [11, 99], [41, 99])),
    level(difficulty, 1, 10, 10),
  );
  const value = difficulty === 2 || random.chance(0.7) ? size.neg() : size;
  const taken = difficulty === 3 ? exact(random.int(11, 39), 10) : exact(0);
  const answer = size.sub(taken);
  return {
    ...DECIMAL_PAD,
    prompt: level(
      difficulty,
      'What is the absolute value of the number at point A?',
      `|${num(value)}| = ?`,
      `|${num(value)}| − |${num(taken.neg())}| = ?`,
    ),
    figure: difficulty === 1 && lineTo(10, [{ at: value.valueOf(), label: 'A' }]),
    answer,
    steps: [
      'Absolute value is distance from 0, so it is never negative.',
      `The distance from ${num(value)} to 0 is ${num(size)}.`,
      difficulty === 3 && `The distance from ${num(taken.neg())} to 0 is ${num(taken)}.`,
      difficulty === 3 && `${num(size)} − ${num(taken)} = ${num(answer)}`,
    ],
    mistakes: { keepsSignInDistance: [value.add(taken), answer.neg()] },
  };
}

function distanceOnLine(random, difficulty) {
  const ends = drawEnds(
    random,
    level(difficulty, [1, 6], [1, 10], [11, 79]),
    difficulty === 1 || random.chance(),
  );
  if (!ends) return null;
  const [low, high] = ends.map((end) => exact(end, level(difficulty, 1, 1, 10)));
  return {
    ...DECIMAL_PAD,
    prompt:
      difficulty < 3
        ? 'How far apart are points A and B?'
        : `How far apart are ${num(low)} and ${num(high)} on a number line?`,
    figure:
      difficulty < 3 &&
      lineTo(
        level(difficulty, 6, 10),
        ends.map((at, index) => ({ at, label: 'AB'[index] })),
      ),
    unit: 'units',
    ...distanceBetween(low, high),
  };
}

function heightGapStory(random, difficulty) {
  const ends = drawEnds(
    random,
    level(difficulty, [2, 9], [8, 40], [25, 95]),
    difficulty === 1 || random.chance(),
  );
  if (!ends) return null;
  const [low, high] = ends;
  const upper = random.pick(high > 0 ? ['gull', 'kite', 'pelican'] : ['diver', 'seal']);
  const lower = random.pick(['crab', 'shark', 'squid']);
  const rows = [
    [upper, num(high)],
    [lower, num(low)],
    ...(difficulty > 1 ? [['whale', num(low - random.int(5, 30))]] : []),
  ];
  return {
    ...MINUS_PAD,
    story: true,
    prompt: `Sea level is at 0 feet. How much higher is the ${upper} than the ${lower}?`,
    figure: {
      type: 'table',
      header: ['Seen at sea', 'Elevation (feet)'],
      rows: random.shuffle(rows),
    },
    unit: 'feet',
    ...distanceBetween(high, low),
  };
}

function farthestFromZero(random, difficulty) {
  const sizes = random
    .sample(range(...level(difficulty, [1, 9], [10, 60], [11, 49])), 4)
    .sort((one, other) => other - one);
  const signs = [random.pick([-1, -1, 1]), ...random.shuffle([1, -1, eitherSign(random, 1)])];
  const values = sizes.map((size, index) =>
    exact(size * signs[index], level(difficulty, 1, 1, 10)),
  );
  return {
    prompt: 'Which number has the greatest absolute value?',
    answer: num(values[0]),
    tiles: values.map((value) => num(value)),
    steps: [
      `Leave off the signs to get the distances from 0: ${list(values.map((value) => num(value.abs())))}.`,
      `${num(values[0])} is the farthest from 0.`,
    ],
    mistakes: { takesGreatestAsFarthest: num(values.find((value) => value.gt(0))) },
  };
}

function debtStory(random, difficulty) {
  const debt = random.int(...level(difficulty, [3, 15], [12, 60], [35, 95]));
  const goal = level(difficulty, 0, random.int(1, 4) * 10, random.int(16, 75));
  const who = random.person();
  return {
    ...MINUS_PAD,
    story: true,
    prompt: `${who}’s lunch account has a balance of ${num(-debt)} dollars. ${goal ? `How much must ${who.they} pay in to have a balance of ${goal} dollars?` : `How much does ${who.they} owe?`}`,
    answer: debt + goal,
    unit: 'dollars',
    steps: [
      `A negative balance is a debt. Its size is |${num(-debt)}| = ${debt} dollars.`,
      goal && `Paying that reaches 0. Then add ${goal} more: ${debt} + ${goal} = ${debt + goal}.`,
    ],
    mistakes: {
      keepsSignInDistance: -debt - goal,
      subtractsAcrossZero: Math.abs(debt - goal),
      stopsAfterOneStep: debt,
    },
  };
}

export default {
  title: 'Absolute value',
  standards: ['6.NS.C.7', '6.NS.C.5'],
  kinds: { findAbsoluteValue, heightGapStory, distanceOnLine, debtStory, farthestFromZero },
  weights: { farthestFromZero: 0.5, debtStory: 0.7 },
};
