import { range } from '../../kit/index.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { countArray } from '../../templates/multiplication/pictures.js';
import { pickIcon } from '../../templates/multiplication/scenes.js';
import { rowsStory } from '../../templates/multiplication/stories.js';
import { added, countBy, howToAddGroups } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 3), range(2, 4)],
  [range(3, 5), range(2, 5)],
  [range(4, 5), range(3, 5)],
);

const repeated = (times, number) => added(Array(times).fill(number));

function countRows(random, difficulty) {
  const [rows, columns] = draw(random, difficulty);
  return {
    prompt: `How many rows like this one make ${rows * columns} in all?`,
    figure: { type: 'array', rows: 1, columns, icon: pickIcon(random) },
    answer: rows,
    steps: [
      `One row has ${columns}. Count by ${columns}s: ${countBy(columns, rows)}.`,
      `You said ${rows} numbers, so it takes ${rows} rows.`,
    ],
    mistakes: {
      offByOneGroup: rows - 1,
      swapsGroupsAndSize: columns,
      subtractsInsteadOfDividing: (rows - 1) * columns,
    },
  };
}

function matchSum(random, difficulty) {
  const [rows, columns] = draw(random, difficulty);
  if (rows === columns) return null;
  const [lines, size, name] =
    difficulty === 3 ? [columns, rows, 'columns'] : [rows, columns, 'rows'];
  const miscounted = lines === 2 || (lines < 5 && random.chance()) ? lines + 1 : lines - 1;
  return {
    prompt: 'Which sum tells how many there are in all?',
    figure: { type: 'array', rows, columns, icon: pickIcon(random) },
    answer: repeated(lines, size),
    tiles: [],
    steps: [`There are ${lines} ${name} with ${size} in each.`, howToAddGroups(lines, size)],
    mistakes: {
      addsInsteadOfMultiplying: `${rows} + ${columns}`,
      swapsGroupsAndSize: repeated(lines, lines),
      offByOneGroup: repeated(miscounted, size),
    },
  };
}

export default {
  title: 'Rows and columns',
  standards: ['2.OA.C.4'],
  kinds: {
    countArray: countArray(draw, howToAddGroups),
    rowsStory: rowsStory(draw, howToAddGroups),
    countRows,
    matchSum,
  },
  weights: { matchSum: 0.7 },
};
