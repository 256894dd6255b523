import { level, range } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { sideTable } from '../../templates/multiplication/scenes.js';
import { minusFact, timesFact } from '../../templates/multiplication/working.js';
import { termsOf } from '../../templates/patterns/growing.js';

/** Two patterns from 0, where each term of the faster is `times` the matching term of the slower. */
function drawPatterns(random, difficulty) {
  const slow = random.int(...level(difficulty, [2, 4], [3, 6], [4, 9]));
  const times = random.int(2, level(difficulty, 3, 4, 6));
  const jumps = random.int(...level(difficulty, [5, 6], [6, 9], [8, 12]));
  return { slow, times, fast: slow * times, reached: slow * jumps };
}

const relation = (slow, times) =>
  `Adding ${slow * times} is ${times} times as much as adding ${slow}, so each matching number is ${times} times as large.`;

function matchingTerm(random, difficulty) {
  const { slow, times, fast, reached } = drawPatterns(random, difficulty);
  const isBackward = difficulty === 3;
  return {
    prompt: `Pattern A adds ${slow} and pattern B adds ${fast}. The table skips ahead. What is missing?`,
    figure: sideTable(
      ['A', ...termsOf(0, slow, 3), '…', isBackward ? '?' : reached],
      ['B', ...termsOf(0, fast, 3), '…', isBackward ? reached * times : '?'],
    ),
    answer: isBackward ? reached : reached * times,
    steps: [
      relation(slow, times),
      `${isBackward ? divideFact(reached * times, times) : timesFact(times, reached)}.`,
    ],
    mistakes: {
      continuesTheRow: 3 * (isBackward ? slow : fast),
      addsInsteadOfScaling: isBackward ? reached * times - fast + slow : reached + fast - slow,
    },
  };
}

function twoSaversStory(random, difficulty) {
  const { slow, times, fast, reached } = drawPatterns(random, difficulty);
  const [one, other] = random.people(2);
  const asksForGap = difficulty === 3;
  const larger = reached * times;
  return {
    story: true,
    prompt: `${one} and ${other} start with no money. Each week ${one} saves $${slow} and ${other} saves $${fast}. When ${one} has $${reached}, how much ${asksForGap ? 'more ' : ''}does ${other} have?`,
    unit: '$',
    answer: asksForGap ? larger - reached : larger,
    steps: [
      relation(slow, times),
      `${other} has ${timesFact(times, reached)}.`,
      asksForGap && `The difference is ${minusFact(larger, reached)}.`,
    ],
    mistakes: {
      addsInsteadOfScaling: fast - slow + (asksForGap ? 0 : reached),
      stopsAfterOneStep: [larger, reached / slow],
    },
  };
}

function patternGraph(random, difficulty) {
  const [across, up] = [random.int(1, 3), random.int(2, 4)];
  const jumps = random.int(...level(difficulty, [4, 4], [5, 7], [9, 12]));
  if (across === up) return null;
  return {
    prompt: `These points follow a pattern. So does this one. What is missing?\n(${across * jumps}, ?)`,
    figure: {
      type: 'coordinatePlane',
      x: [0, 8],
      y: [0, 8],
      points: range(0, 2).map((jump) => ({ at: [jump * across, jump * up] })),
    },
    answer: up * jumps,
    steps: [
      `From (0, 0), each jump adds ${across} to x and ${up} to y.`,
      `It takes ${jumps} jumps for x to reach ${across * jumps}.`,
      `By then y is ${timesFact(jumps, up)}.`,
    ],
    mistakes: {
      continuesTheRow: 3 * up,
      addsInsteadOfScaling: across * jumps + up - across,
      offByOneTerm: up * (jumps + 1),
    },
  };
}

function compareTerms(random, difficulty) {
  const { slow, fast } = drawPatterns(random, difficulty);
  const start = difficulty === 1 ? 0 : random.int(1, 9);
  const position = difficulty + 3;
  const [lower, upper] = [slow, fast].map((step) => termsOf(start, step, position));
  return {
    prompt: `Two patterns have ${start} as their first number. One adds ${slow} each time and the other adds ${fast}. How far apart are their ${position}th numbers?`,
    answer: upper.at(-1) - lower.at(-1),
    steps: [
      `Add ${slow}: ${lower.join(', ')}.`,
      `Add ${fast}: ${upper.join(', ')}.`,
      `Subtract: ${minusFact(upper.at(-1), lower.at(-1))}.`,
    ],
    mistakes: {
      offByOneTerm: position * (fast - slow),
      stopsAfterOneStep: [upper.at(-1), fast - slow],
    },
  };
}

export default {
  title: 'Two patterns side by side',
  standards: ['5.OA.B.3'],
  kinds: { matchingTerm, twoSaversStory, patternGraph, compareTerms },
  weights: { matchingTerm: 1.4, patternGraph: 1.3, compareTerms: 0.7 },
};
