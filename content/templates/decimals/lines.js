import { count } from '../../kit/index.js';
import { decimalLine, stretchAround } from './pictures.js';
import { decimal, DECIMAL_PAD, shortest } from './written.js';

/** The figure, key, steps and mistakes for reading a number at point A. */
export function readOffLine(number, tens = 1) {
  const { units, places } = number;
  const spaces = units % 10;
  const [before, after] = [0, 10].map((gap) => shortest(units - spaces + gap, places));
  return {
    figure: decimalLine(stretchAround(number, tens), { A: units }),
    answer: `${number}`,
    keys: DECIMAL_PAD,
    steps: [
      `There are 10 equal spaces from ${before} to ${after}, so each is ${decimal(1, places)}.`,
      `A is ${count(spaces, 'space')} past ${before}: ${before} + ${decimal(spaces, places)} = ${number}.`,
    ],
    mistakes: {
      mixesDecimalPlaces: [-1, 1].map((slip) =>
        before.value.add(shortest(spaces, places + slip).value),
      ),
      countsTicksAsParts: `${decimal(units + 1, places)}`,
    },
  };
}

export const readTheLine = (draw) => (random, difficulty) => ({
  prompt: 'What decimal is at point A?',
  ...readOffLine(draw(random, difficulty), difficulty === 3 ? 2 : 1),
});
