import { count, level, plural, range } from '../../kit/index.js';
import {
  anyColor,
  anyTurn,
  drawingOf,
  howMany,
  placeAmong,
  regularOutline,
  toward,
  turned,
  whichOnes,
} from '../../templates/geometry/outlines.js';
import { PARALLEL_MEANS, QUADRILATERALS } from '../../templates/geometry/quadrilaterals.js';
import { houseOutline } from '../../templates/geometry/rectangles.js';

const PATHS = {
  segment: { name: 'line segment', rule: 'stops at both ends, so it has no arrows' },
  ray: { name: 'ray', rule: 'starts at a point and goes on one way, so it has 1 arrow' },
  line: { name: 'line', rule: 'goes on both ways, so it has 2 arrows' },
};
const KINDS = Object.keys(PATHS);

const pathRule = (kind) => `A ${PATHS[kind].name} ${PATHS[kind].rule}.`;

const pathThrough = (center, degrees, kind, reach = 1) => ({
  from: toward(degrees, -reach, center),
  to: toward(degrees, reach, center),
  kind,
});

function withEndpoints(lines) {
  const ends = lines.flatMap(
    ({ from, to, kind }) => ({ segment: [from, to], ray: [from], line: [] })[kind],
  );
  return { type: 'drawing', lines, dots: ends.map((at) => ({ at })) };
}

function countPaths(random, difficulty) {
  const total = level(difficulty, 3, 4, 6);
  const kinds = range(1, total).map(() => random.pick(KINDS));
  const wanted = random.pick(kinds);
  const figure = withEndpoints(
    kinds.map((kind, index) => pathThrough(placeAmong(index, total), anyTurn(random, 3), kind)),
  );
  if (figure.dots.length > 8) return null;
  const amountOf = (kind) => howMany(kinds, (each) => each === kind);
  return {
    prompt: `How many of these are ${plural(PATHS[wanted].name)}${wanted === 'line' ? ', not rays or segments' : ''}?`,
    figure,
    answer: amountOf(wanted),
    steps: [pathRule(wanted), whichOnes(kinds.map((kind) => kind === wanted))],
    mistakes: { mixesLineKinds: KINDS.map(amountOf) },
  };
}

function nameThePath(random, difficulty) {
  if (difficulty === 3) return null;
  const kind = random.pick(KINDS);
  const names = KINDS.map((each) => PATHS[each].name);
  return {
    prompt: 'What is this called?',
    figure: withEndpoints([
      pathThrough([0, 0], anyTurn(random, difficulty) + random.pick([0, 180]), kind),
    ]),
    answer: PATHS[kind].name,
    choices: names,
    steps: ['An arrow means that it goes on without end.', pathRule(kind)],
    mistakes: { mixesLineKinds: names },
  };
}

const PAIRS = {
  parallel: 'They stay the same distance apart and never meet, so they are parallel.',
  perpendicular: 'The small square marks a right angle, so they are perpendicular.',
  neither: 'They meet if they go on far enough, but not at a right angle.',
};

function nameThePair(random, difficulty) {
  const answer = random.pick(Object.keys(PAIRS));
  const turn = anyTurn(random, difficulty) + random.pick([0, 90]);
  const isApart = answer === 'parallel' || (answer === 'neither' && difficulty === 3);
  const between = {
    parallel: 0,
    perpendicular: 90,
    neither: isApart ? 20 : random.pick([40, 50, 130]),
  }[answer];
  return {
    prompt: 'Are these lines parallel, perpendicular or neither?',
    figure: {
      type: 'drawing',
      lines: [
        pathThrough([0, 0], turn, 'line', 3),
        pathThrough(toward(turn + 90, isApart ? 2 : 0), turn + between, 'line', 3),
        // A right angle can't be told by eye, so a stretch of the first line carries its mark.
        ...(between === 90 ? [{ from: toward(turn, 2), to: [0, 0], rightAngle: true }] : []),
      ],
      alt: isApart
        ? `Two lines that ${between ? 'get closer at one end' : 'stay the same distance apart'}.`
        : `Two lines that cross at ${between} degrees.`,
    },
    answer,
    choices: Object.keys(PAIRS),
    steps: ['Picture both lines going on and on.', PAIRS[answer]],
    mistakes: {
      swapsParallelAndPerpendicular: { parallel: 'perpendicular', perpendicular: 'parallel' }[
        answer
      ],
    },
  };
}

function countParallelPairs(random, difficulty) {
  const name = random.pick(Object.keys(QUADRILATERALS));
  const others = [
    [regularOutline(6), 3],
    [regularOutline(8), 4],
    [regularOutline(5), 0],
    [houseOutline(6, 4, 2), 1],
  ];
  const [outline, pairs] =
    difficulty === 3
      ? random.pick(others)
      : [QUADRILATERALS[name].outline(random), QUADRILATERALS[name].parallel];
  return {
    prompt: 'How many pairs of parallel sides does it have?',
    figure: drawingOf({
      points: turned(outline, anyTurn(random, difficulty)),
      color: anyColor(random),
    }),
    answer: pairs,
    steps: [
      PARALLEL_MEANS,
      `Of its ${outline.length} sides, ${pairs * 2 || 'none'} have a partner like that. That makes ${count(pairs, 'pair')}.`,
    ],
    mistakes: { countsSidesNotPairs: pairs * 2 },
  };
}

export default {
  title: 'Lines, rays and segments',
  standards: ['4.G.A.1'],
  kinds: { countPaths, countParallelPairs, nameThePair, nameThePath },
  weights: { nameThePair: 0.7, nameThePath: 0.5 },
};
