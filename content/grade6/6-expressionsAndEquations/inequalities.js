import { level, list, range } from '../../kit/index.js';
import { smallNumber } from '../../templates/expressions/letters.js';
import { minusFact } from '../../templates/multiplication/working.js';

const SIGNS = [
  { sign: '>', words: 'greater than', limit: 'more than', direction: 1, closed: false },
  { sign: '≥', words: 'greater than or equal to', limit: 'at least', direction: 1, closed: true },
  { sign: '<', words: 'less than', limit: 'fewer than', direction: -1, closed: false },
  { sign: '≤', words: 'less than or equal to', limit: 'at most', direction: -1, closed: true },
];

const extreme = ({ direction }) => (direction > 0 ? 'least' : 'greatest');

/** The integer solution that is nearest to the boundary. */
function nearestSolution(relation, boundary) {
  const { direction, closed } = relation;
  const answer = closed ? boundary : boundary + direction;
  return {
    answer,
    step: `${boundary} itself ${closed ? 'counts' : 'does not count'}, so the ${extreme(relation)} whole number that works is ${answer}.`,
    mistakes: {
      misjudgesBoundary: closed ? boundary + direction : boundary,
      flipsComparisonSign: boundary - direction,
    },
  };
}

/** At difficulty 3 only every fifth tick has a number. */
function drawGraph(random, difficulty) {
  const relation = random.pick(SIGNS);
  const min = difficulty === 1 ? 0 : 5 * random.int(1, 8);
  const boundary = min + random.int(2, 8);
  const figure = {
    type: 'numberLine',
    min,
    max: min + 10,
    step: 1,
    labels: range(min, min + 10, difficulty === 3 ? 5 : 1),
    ray: {
      from: boundary,
      toward: relation.direction > 0 ? 'right' : 'left',
      closed: relation.closed,
    },
  };
  const reading = `The circle at ${boundary} is ${relation.closed ? 'filled in' : 'open'} and the arrow points ${figure.ray.toward}, so x is ${relation.words} ${boundary}.`;
  return { relation, boundary, figure, reading };
}

function solutionOnGraph(random, difficulty) {
  const { relation, boundary, figure, reading } = drawGraph(random, difficulty);
  const { step, ...key } = nearestSolution(relation, boundary);
  return {
    prompt: `The graph shows the values of x. What is the ${extreme(relation)} whole number x can be?`,
    figure,
    steps: [reading, step],
    ...key,
  };
}

function inequalityTiles(relation, write) {
  const tilesFor = (keep) => SIGNS.filter(keep).map(({ sign }) => write(sign));
  return {
    answer: write(relation.sign),
    tiles: [],
    mistakes: {
      misjudgesBoundary: tilesFor(({ direction }) => direction === relation.direction),
      flipsComparisonSign: tilesFor(({ direction }) => direction !== relation.direction),
    },
  };
}

function matchGraph(random, difficulty) {
  const { relation, boundary, figure, reading } = drawGraph(random, difficulty);
  const tiles = inequalityTiles(relation, (sign) => `x ${sign} ${boundary}`);
  return {
    prompt: 'Which inequality does the graph show?',
    figure,
    steps: [reading, `That is written ${tiles.answer}.`],
    ...tiles,
  };
}

// Rules that set a floor, and rules that set a ceiling.
const RULES = {
  least: [
    ['A club must have', 'members'],
    ['A band must have', 'players'],
    ['A tour must have', 'guests'],
  ],
  greatest: [
    ['A ferry must carry', 'cars'],
    ['A class must have', 'students'],
    ['A poem must have', 'words'],
  ],
};

function drawRule(random, difficulty) {
  const relation = random.pick(SIGNS);
  const boundary = random.int(...level(difficulty, [10, 20], [20, 35], [30, 45]));
  const [opening, things] = random.pick(RULES[extreme(relation)]);
  const reading = `Here “${relation.limit} ${boundary}” means ${relation.words} ${boundary}.`;
  return {
    relation,
    boundary,
    things,
    rule: `${opening} ${relation.limit} ${boundary} ${things}.`,
    reading,
  };
}

function limitStory(random, difficulty) {
  const { relation, boundary, things, rule, reading } = drawRule(random, difficulty);
  const { answer, step, mistakes } = nearestSolution(relation, boundary);
  const already = difficulty === 1 ? 0 : random.int(5, boundary - 8);
  return {
    story: true,
    prompt: `${rule}${already ? ` It has ${already} now.` : ''} What is the ${extreme(relation)} number of ${things} it ${already ? `${relation.direction > 0 ? 'must' : 'can'} add` : 'can have'}?`,
    answer: answer - already,
    steps: [reading, step, already && `It has ${already} already: ${minusFact(answer, already)}.`],
    mistakes: {
      misjudgesBoundary: mistakes.misjudgesBoundary - already,
      stopsAfterOneStep: answer,
    },
  };
}

function writeInequality(random, difficulty) {
  if (difficulty === 3) return null;
  const { relation, boundary, things, rule, reading } = drawRule(random, difficulty);
  const tiles = inequalityTiles(relation, (sign) => `n ${sign} ${boundary}`);
  return {
    story: true,
    prompt: `${rule} Which inequality fits the number of ${things}, n?`,
    steps: [reading, `That is written ${tiles.answer}.`],
    ...tiles,
  };
}

function countSolutions(random, difficulty) {
  const { sign, words, direction, closed } = random.pick(SIGNS);
  const values = random.sample(range(1, 12), 5).sort((one, other) => one - other);
  const boundary = random.pick(values.slice(1, -1));
  const known = smallNumber(random, difficulty);
  const [left, work] = level(
    difficulty,
    ['x', (x) => x],
    [`x + ${known}`, (x) => x + known],
    [`${known}x`, (x) => known * x],
  );
  const solutions = values.filter((value) =>
    value === boundary ? closed : Math.sign(value - boundary) === direction,
  );
  return {
    prompt: `How many of the values ${list(values)} make this true?\n${left} ${sign} ${work(boundary)}`,
    answer: solutions.length,
    steps: [
      difficulty > 1 && `Put each value in. The left side becomes ${list(values.map(work))}.`,
      `The left side is ${words} ${work(boundary)} when x is ${list(solutions, 'or')}.`,
      `That is ${solutions.length} of the values.`,
    ],
    mistakes: {
      misjudgesBoundary: solutions.length + (closed ? -1 : 1),
      flipsComparisonSign: values.length - solutions.length + (closed ? 1 : -1),
    },
  };
}

export default {
  title: 'Inequalities',
  standards: ['6.EE.B.8', '6.EE.B.5'],
  kinds: { solutionOnGraph, limitStory, matchGraph, countSolutions, writeInequality },
  weights: { solutionOnGraph: 1.4, writeInequality: 0.7 },
};
