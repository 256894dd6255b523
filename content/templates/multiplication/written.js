// Multiplying on paper: area models and columns.
import { num, sum } from '../../kit/index.js';
import {
  digitsOf,
  howToMultiply,
  placeParts,
  productMistakes,
  sumFact,
  timesFact,
  withoutZeros,
} from './working.js';

const PLACES = ['Ones', 'Tens', 'Hundreds', 'Thousands'];

function carrySteps(factor, top) {
  let carry = 0;
  return digitsOf(top)
    .reverse()
    .map((digit, place, digits) => {
      const total = factor * digit + carry;
      const working = `${PLACES[place]}: ${factor} × ${digit}${carry ? ` + ${carry}` : ''} = ${total}.`;
      carry = Math.floor(total / 10);
      return place === digits.length - 1
        ? `${working} Write ${total} to make ${num(factor * top)}.`
        : `${working} Write ${total % 10}${carry ? ` and carry ${carry}` : ''}.`;
    });
}

function rowSteps(factor, top) {
  const parts = placeParts(factor).reverse();
  return [
    ...parts.map((part) => `${PLACES[String(part).length - 1]} row: ${timesFact(top, part)}.`),
    `Add the rows: ${sumFact(...parts.map((part) => part * top))}.`,
  ];
}

const columnSteps = (factor, top) => (factor < 10 ? carrySteps : rowSteps)(factor, top);

const columnFigure = (factor, top, result) => ({
  type: 'column',
  operator: '×',
  numbers: [String(top), String(factor)],
  result: result && String(result),
});

export const columnProduct = (draw) => (random, difficulty) => {
  const [factor, top] = draw(random, difficulty);
  return {
    prompt: 'Multiply.',
    figure: columnFigure(factor, top),
    answer: factor * top,
    steps: columnSteps(factor, top),
    mistakes: productMistakes(factor, top),
  };
};

export const fixProduct = (draw) => (random, difficulty) => {
  const [factor, top] = draw(random, difficulty);
  const mistakes = productMistakes(factor, top);
  const wrong = random.pick(Object.values(mistakes).flat());
  if (!wrong || wrong === factor * top) return null;
  return {
    prompt: `${random.person()} made a mistake here. What is the correct product?`,
    figure: columnFigure(factor, top, wrong),
    answer: factor * top,
    steps: columnSteps(factor, top),
    mistakes,
  };
};

export const missingDigit = (draw) => (random, difficulty) => {
  const [factor, top] = draw(random, difficulty);
  const digits = digitsOf(top);
  const place = difficulty === 3 ? 10 : 1;
  const hiddenAt = digits.length - String(place).length;
  const digit = digits[hiddenAt];
  const [total, known] = [factor * top, top - digit * place];
  if (digit < 2) return null;
  return {
    prompt: 'What is the missing digit?',
    figure: columnFigure(factor, digits.with(hiddenAt, '?').join(''), total),
    answer: digit,
    steps: [
      `With 0 in the gap, the product would be ${timesFact(known, factor)}.`,
      `The missing digit makes the rest: ${num(total)} − ${num(known * factor)} = ${num(total - known * factor)}.`,
      `${timesFact(digit * place, factor)}, so the digit is ${digit}.`,
    ],
    mistakes: { offByOneGroup: [digit - 1, digit < 9 && digit + 1] },
  };
};

function areaModel(factor, top, labelCell) {
  const [rows, columns] = [factor, top].map(placeParts);
  const cells = rows.map((row) => columns.map((column) => labelCell(row, column)));
  return { type: 'areaModel', rows, columns: columns.map((column) => num(column)), cells };
}

/** The model shows how to split the factors. At difficulty 1 its first box is filled in. */
export const areaProduct = (draw) => (random, difficulty) => {
  const [factor, top] = draw(random, difficulty);
  const [rows, columns] = [factor, top].map(placeParts);
  const boxes = rows.flatMap((row) => columns.map((column) => row * column));
  const isGiven = (row, column) => difficulty === 1 && row === rows[0] && column === columns[0];
  return {
    prompt: `Use the area model.\n${factor} × ${num(top)} = ?`,
    figure: areaModel(factor, top, (row, column) => (isGiven(row, column) ? num(boxes[0]) : null)),
    answer: factor * top,
    steps: [
      ...rows.map(
        (row) =>
          `Multiply each part by ${row}: ${columns.map((column) => timesFact(row, column)).join('; ')}.`,
      ),
      `Add the boxes: ${sumFact(...boxes)}.`,
    ],
    mistakes: {
      missesCrossProducts: rows.length > 1 && boxes[0] + boxes.at(-1),
      multipliesOnePart: [sum(boxes.slice(0, -1)), sum(boxes.slice(0, -1)) + columns.at(-1)],
      losesTrackOfZeros: boxes[0] / 10 + sum(boxes.slice(1)),
    },
  };
};

export const areaBox = (draw) => (random, difficulty) => {
  const [factor, top] = draw(random, difficulty);
  const side = random.pick(placeParts(factor));
  const head = random.pick(placeParts(top).slice(0, -1));
  if (side === 1) return null;
  return {
    prompt: `This area model shows ${factor} × ${num(top)}. What number is missing?`,
    figure: areaModel(factor, top, (row, column) =>
      row === side && column === head ? '?' : num(row * column),
    ),
    answer: side * head,
    steps: [
      `The box is in the row for ${side} and the column for ${num(head)}.`,
      howToMultiply(side, head),
    ],
    mistakes: { ...productMistakes(side, head), addsInsteadOfMultiplying: side + head },
  };
};

function roundToLeadingPlace(number) {
  const place = 10 ** (String(number).length - 1);
  return Math.round(number / place) * place;
}

export const estimateProduct = (draw) => (random, difficulty) => {
  const [factor, top] = draw(random, difficulty);
  const [nearFactor, nearTop] = [factor, top].map(roundToLeadingPlace);
  if (withoutZeros(nearTop) === 1) return null;
  const estimate = nearFactor * nearTop;
  const rounded = factor < 10 ? num(top) : 'each factor';
  return {
    prompt: `Estimate ${factor} × ${num(top)}. Round ${rounded} to its greatest place, then multiply.`,
    answer: estimate,
    steps: [
      factor > 9 && `${factor} rounds to ${nearFactor}.`,
      `${num(top)} rounds to ${num(nearTop)}.`,
      howToMultiply(nearFactor, nearTop),
    ],
    mistakes: {
      losesTrackOfZeros: [estimate / 10, estimate * 10],
      alwaysRoundsDown: placeParts(factor)[0] * placeParts(top)[0],
    },
  };
};
