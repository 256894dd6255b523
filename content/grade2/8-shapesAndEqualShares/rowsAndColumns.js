import { level } from '../../kit/index.js';
import { anyColor } from '../../templates/geometry/outlines.js';
import { partlyTiled, tiledRectangle } from '../../templates/geometry/rectangles.js';

const anyGrid = (random, difficulty) => [
  random.int(...level(difficulty, [2, 4], [3, 5], [4, 6])),
  random.int(...level(difficulty, [2, 3], [3, 4], [4, 5])),
];

const byRows = (columns, rows) => ({
  answer: columns * rows,
  steps: [
    `There are ${rows} rows with ${columns} in each.`,
    `${Array(rows).fill(columns).join(' + ')} = ${columns * rows}`,
  ],
  mistakes: {
    addsInsteadOfMultiplying: columns + rows,
    offByOneGroup: [columns * (rows - 1), columns * (rows + 1)],
  },
});

function countSquares(random, difficulty) {
  const grid = anyGrid(random, difficulty);
  return {
    prompt: 'How many small squares cover the whole shape?',
    figure: tiledRectangle(...grid, anyColor(random)),
    ...byRows(...grid),
  };
}

function imagineTheSquares(random, difficulty) {
  const grid = anyGrid(random, difficulty);
  return {
    prompt: 'Picture the rest of the squares. How many cover the whole shape?',
    figure: partlyTiled(...grid),
    ...byRows(...grid),
  };
}

function squaresStory(random, difficulty) {
  const [columns, rows] = anyGrid(random, difficulty);
  const whole = random.pick([
    'a pan of cornbread',
    'a sheet of paper',
    'a cake',
    'a piece of felt',
  ]);
  return {
    story: true,
    prompt: `${random.person()} cuts ${whole} into ${rows} rows and ${columns} columns of squares. How many squares are there?`,
    ...byRows(columns, rows),
  };
}

export default {
  title: 'Rows and columns of squares',
  standards: ['2.G.A.2'],
  kinds: { countSquares, squaresStory, imagineTheSquares },
};
