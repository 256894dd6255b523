import { digitAt, num } from '../../kit/index.js';
import { placeName, placesOf } from '../placeValue/places.js';
import { columnDifference, columnSum } from './columnMethod.js';
import { template } from './facts.js';

export const column = (operator, numbers, result) => ({
  type: 'column',
  operator,
  numbers: numbers.map(String),
  ...(result !== undefined && { result: String(result) }),
});

const asSum = ({ first, second }) => ({
  operator: '+',
  numbers: [first, second],
  work: columnSum([first, second]),
});

const asDifference = ({ second, total }) => ({
  operator: '−',
  numbers: [total, second],
  work: columnDifference(total, second),
});

const inColumns = (prompt, pose) =>
  template((fact) => {
    const { operator, numbers, work } = pose(fact);
    return { prompt, figure: column(operator, numbers), ...work };
  });

export const addInColumns = inColumns('Add.', asSum);
export const subtractInColumns = inColumns('Subtract.', asDifference);

const fixColumns = (pose) =>
  template((fact, random) => {
    const { operator, numbers, work } = pose(fact);
    const isBelievable = (slip) => slip && slip !== work.answer && slip < work.answer * 100;
    const slips = Object.values(work.mistakes).filter(isBelievable);
    if (!slips.length) return null;
    return {
      prompt: `${random.person()} made a mistake. What is the right answer?`,
      figure: column(operator, numbers, random.pick(slips)),
      ...work,
    };
  });

export const fixColumnSum = fixColumns(asSum);
export const fixColumnDifference = fixColumns(asDifference);

const missingDigit = (pose) =>
  template((fact, random) => {
    const { first, second, total } = fact;
    const { operator, numbers, work } = pose(fact);
    const place = random.pick(placesOf(second));
    const hidden = placesOf(second).map((other) =>
      other === place ? '?' : digitAt(second, other),
    );
    const answer = digitAt(second, place);
    const isRegrouped = (first % place) + (second % place) >= place;
    const slip = operator === '+' ? 'dropsCarry' : 'borrowsWithoutReducing';
    return {
      prompt: 'Which digit is missing?',
      figure: column(operator, [numbers[0], hidden.join('')], work.answer),
      answer,
      steps: [
        `The second number is the gap between ${num(first)} and ${num(total)}.`,
        `${num(total)} − ${num(first)} = ${num(second)}`,
        `The ${placeName(place)}s digit of ${num(second)} is ${answer}.`,
      ],
      mistakes: { [slip]: isRegrouped && (answer + 1) % 10 },
    };
  });

export const missingSumDigit = missingDigit(asSum);
export const missingDifferenceDigit = missingDigit(asDifference);
