import { range } from '../../kit/index.js';
import { missingInDivision } from '../../templates/division/facts.js';
import { jumpSize } from '../../templates/division/pictures.js';
import { rowLengthStory } from '../../templates/division/stories.js';
import { divideFact, howToDivide, quotientMistakes } from '../../templates/division/working.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { pickIcon } from '../../templates/multiplication/scenes.js';
import { timesFact } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 5), range(2, 5)],
  [range(3, 6), range(5, 10)],
  [range(6, 9), range(6, 9)],
);

function finishArray(random, difficulty) {
  const [columns, rows] = draw(random, difficulty);
  const shown = difficulty === 3 ? random.int(2, 3) : 1;
  const total = rows * columns;
  return {
    prompt:
      shown > 1
        ? `This array needs ${total} in all. How many more rows does it need?`
        : `This is the first row of an array of ${total}. How many rows does the whole array have?`,
    figure: { type: 'array', rows: shown, columns, icon: pickIcon(random) },
    answer: shown > 1 ? rows - shown : rows,
    steps: [
      `Each row has ${columns}, so find ? × ${columns} = ${total}.`,
      howToDivide(columns, rows),
      shown > 1 && `${shown} rows are there already: ${rows} − ${shown} = ${rows - shown}.`,
    ],
    mistakes:
      shown > 1
        ? { stopsAfterOneStep: [rows, total - shown * columns] }
        : quotientMistakes(columns, rows),
  };
}

function relatedFact(random, difficulty) {
  if (difficulty === 3) return null;
  const [divisor, quotient] = draw(random, difficulty);
  const total = divisor * quotient;
  return {
    prompt: `Which equation has the same missing number?\n${total} ÷ ${divisor} = ?`,
    answer: random.pick([`${divisor} × ? = ${total}`, `? × ${divisor} = ${total}`]),
    tiles: [],
    steps: [
      `Dividing asks: ${divisor} times what number makes ${total}?`,
      `${timesFact(divisor, quotient)}, so ${divideFact(total, divisor)}.`,
    ],
    mistakes: {
      swapsMultiplyAndDivide: [`${total} × ${divisor} = ?`, `? ÷ ${divisor} = ${total}`],
      subtractsInsteadOfDividing: `${divisor} + ? = ${total}`,
    },
  };
}

export default {
  title: 'Multiply to divide',
  standards: ['3.OA.B.6', '3.OA.A.4'],
  kinds: {
    missingInDivision: missingInDivision(draw),
    rowLengthStory: rowLengthStory(draw),
    finishArray,
    jumpSize: jumpSize(draw),
    relatedFact,
  },
};
