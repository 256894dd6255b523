import { num } from '../../kit/index.js';
import { howToMultiply, productMistakes } from '../multiplication/working.js';
import { howToDivide, quotientMistakes } from './working.js';

export const quotient = (draw) => (random, difficulty) => {
  const [divisor, answer] = draw(random, difficulty);
  const isDrawn = difficulty === 1 && Math.max(divisor, answer) <= 10;
  return {
    prompt: `${num(divisor * answer)} ÷ ${divisor} = ?`,
    figure: isDrawn && { type: 'array', rows: divisor, columns: answer },
    answer,
    steps: [howToDivide(divisor, answer)],
    mistakes: quotientMistakes(divisor, answer),
  };
};

export const missingInDivision = (draw) => (random, difficulty) => {
  const [known, other] = draw(random, difficulty);
  const total = known * other;
  const equation = (...sides) => (difficulty === 3 ? sides.reverse() : sides).join(' = ');
  if (random.chance()) {
    return {
      prompt: equation(`${num(total)} ÷ ?`, known),
      answer: other,
      steps: [`${known} times the missing number makes ${num(total)}.`, howToDivide(known, other)],
      mistakes: { swapsMultiplyAndDivide: total * known, ...quotientMistakes(known, other) },
    };
  }
  return {
    prompt: equation(`? ÷ ${known}`, num(other)),
    answer: total,
    steps: [
      `The missing number is the total: ${known} groups of ${num(other)}.`,
      howToMultiply(known, other),
    ],
    mistakes: { swapsMultiplyAndDivide: other / known, ...productMistakes(known, other) },
  };
};
