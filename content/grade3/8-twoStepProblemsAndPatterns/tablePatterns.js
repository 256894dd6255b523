import { level, range } from '../../kit/index.js';
import { minusFact, sumFact, timesFact } from '../../templates/multiplication/working.js';
import { drawFact } from './facts.js';

/** A piece cut from a table, with no headings, so that only the pattern can fill the gap. */
const tablePiece = (tableName, combine) => (random, difficulty) => {
  const [top, left] = [1, 2].map(() => random.int(...level(difficulty, [1, 3], [3, 5], [5, 7])));
  const cells = range(top, top + 2).map((row) =>
    range(left, left + 3).map((column) => combine(row, column)),
  );
  const row = random.int(0, 2);
  const column = difficulty === 3 ? 0 : random.int(2, 3);
  const line = cells[row];
  const step = line[1] - line[0];
  return {
    prompt: `This is a piece of the ${tableName} table. What number is missing?`,
    figure: { type: 'table', rows: cells.with(row, line.with(column, '?')) },
    answer: line[column],
    steps: [
      `Along that row, the numbers go up by ${step}.`,
      column
        ? `Go on one step: ${sumFact(line[column - 1], step)}.`
        : `Go back one step: ${minusFact(line[1], step)}.`,
    ],
    mistakes: column
      ? { countsByOnes: line[column - 1] + 1, offByOneTerm: line[column] + step }
      : { countsByOnes: line[1] - 1, countsWrongWay: line[2] },
  };
};

const timesTablePiece = tablePiece('multiplication', (row, column) => row * column);
const sumTablePiece = tablePiece('addition', (row, column) => row + column);

function doubleAFact(random, difficulty) {
  const groups = level(difficulty, 2, random.int(3, 4), random.int(6, 8));
  const size = random.int(level(difficulty, 3, 6, 6), 9);
  const known = groups * size;
  return {
    prompt: `You know that ${timesFact(groups, size)}. Use it here.\n${2 * groups} × ${size} = ?`,
    answer: 2 * known,
    steps: [
      `${2 * groups} is double ${groups}, so the product doubles too.`,
      `${sumFact(known, known)}.`,
    ],
    mistakes: { multipliesOnePart: known + groups, offByOneGroup: 2 * known - size },
  };
}

function oneGroupLess(random, difficulty) {
  const size = random.int(...level(difficulty, [2, 6], [6, 11], [12, 19]));
  return {
    prompt: `You know that ${timesFact(10, size)}. Use it here.\n9 × ${size} = ?`,
    answer: 9 * size,
    steps: [
      `9 groups are one group fewer than 10 groups, so take away one ${size}.`,
      `${minusFact(10 * size, size)}.`,
    ],
    mistakes: { swapsGroupsAndSize: [10 * size - 1, 10 * size - 9], adjustsWrongWay: 11 * size },
  };
}

function oddProduct(random, difficulty) {
  const facts = [1, 2, 3, 4].map(() => drawFact(random, difficulty));
  const products = facts.map(([one, other]) => one * other);
  const [odd, ...evens] = facts.map((factors) => factors.join(' × '));
  const isFirstAloneOdd = products.every((product, index) => product % 2 === (index ? 0 : 1));
  if (!isFirstAloneOdd || new Set(products).size < facts.length) return null;
  return {
    prompt: 'Which product is an odd number?',
    answer: odd,
    tiles: [],
    steps: [
      'An even factor always makes an even product.',
      `Only ${odd} has two odd factors. It makes ${products[0]}.`,
    ],
    mistakes: { mixesOddAndEven: evens },
  };
}

export default {
  title: 'Patterns in the tables',
  standards: ['3.OA.D.9', '3.OA.B.5'],
  kinds: {
    timesTablePiece,
    doubleAFact,
    oneGroupLess,
    oddProduct,
    sumTablePiece: (random, difficulty) => (difficulty === 1 ? sumTablePiece(random, 2) : null),
  },
  weights: { timesTablePiece: 1.5 },
};
