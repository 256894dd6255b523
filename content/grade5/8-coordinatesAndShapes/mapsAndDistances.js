import { level, range } from '../../kit/index.js';
import {
  FIRST_QUADRANT,
  missingCorner,
  pairText,
  planeWith,
} from '../../templates/geometry/coordinates.js';

const gapStep = (way, ends) =>
  `${way}: ${Math.max(...ends)} − ${Math.min(...ends)} = ${Math.abs(ends[0] - ends[1])}.`;

/** A trip along the grid: straight at difficulty 1, and round a corner after that. */
function anyTrip(random, difficulty, [widest, tallest]) {
  const [xs, ys] = [widest, tallest].map((most) => random.sample(range(1, most), 2));
  if (difficulty === 1) random.pick([xs, ys]).copyWithin(1, 0);
  const [across, up] = [xs, ys].map(([from, to]) => Math.abs(to - from));
  return {
    ends: [0, 1].map((end) => [xs[end], ys[end]]),
    answer: across + up,
    steps: [
      'Subtract the coordinates that differ.',
      across && gapStep('Across', xs),
      up && gapStep('Up or down', ys),
      across && up && `${across} + ${up} = ${across + up}`,
    ],
    mistakes: {
      stopsAfterOneStep: difficulty > 1 && [across, up],
      countsGridLines: across + up + Math.min(difficulty, 2),
    },
  };
}

function gridDistance(random, difficulty) {
  const isDrawn = difficulty < 3;
  const { ends, ...trip } = anyTrip(random, difficulty, isDrawn ? [9, 6] : [15, 15]);
  return {
    prompt: `How far is it from ${isDrawn ? 'A to B' : ends.map(pairText).join(' to ')} by the shortest way along the grid lines?`,
    figure: isDrawn && planeWith(FIRST_QUADRANT, ends),
    unit: 'units',
    ...trip,
  };
}

function townStory(random, difficulty) {
  const { ends, ...trip } = anyTrip(
    random,
    difficulty,
    level(difficulty, [9, 9], [9, 9], [20, 20]),
  );
  const [from, to] = random.sample(['park', 'pool', 'school', 'library', 'store'], 2);
  return {
    story: true,
    prompt: `On a street grid, the ${from} is at ${pairText(ends[0])} and the ${to} is at ${pairText(ends[1])}. Each unit is a block. How many blocks is the shortest walk?`,
    ...trip,
  };
}

export default {
  title: 'Maps and distances',
  standards: ['5.G.A.1', '5.G.A.2'],
  kinds: { gridDistance, missingCorner: missingCorner(FIRST_QUADRANT), townStory },
};
