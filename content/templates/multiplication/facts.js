import { num } from '../../kit/index.js';
import { howToDivide, quotientMistakes } from '../division/working.js';
import { countBy, howToMultiply, productMistakes, timesFact } from './working.js';

export const product = (draw) => (random, difficulty) => {
  const [groups, size] = draw(random, difficulty);
  const isDrawn = difficulty === 1 && size <= 10;
  const factors = size <= 10 ? [groups, size] : random.shuffle([groups, size]);
  return {
    prompt: `${num(factors[0])} × ${num(factors[1])} = ?`,
    figure: isDrawn && { type: 'array', rows: groups, columns: size },
    answer: groups * size,
    steps: [howToMultiply(groups, size)],
    mistakes: productMistakes(groups, size),
  };
};

export const missingFactor = (draw) => (random, difficulty) => {
  const [known, missing] = draw(random, difficulty);
  const total = known * missing;
  const factors = random.shuffle([num(known), '?']).join(' × ');
  return {
    prompt: difficulty === 3 ? `${num(total)} = ${factors}` : `${factors} = ${num(total)}`,
    answer: missing,
    steps: [
      `Find how many ${num(known)}s make ${num(total)}.`,
      missing > 10
        ? howToDivide(known, missing)
        : `Count by ${num(known)}s: ${countBy(known, missing)}. So ${timesFact(missing, known)}.`,
    ],
    mistakes: quotientMistakes(known, missing),
  };
};

/** 4 × 6 = ? × 8. At difficulty 1 the factors only trade places. */
export const equalProducts = (draw) => (random, difficulty) => {
  const [one, other] = draw(random, difficulty);
  const total = one * other;
  const known = difficulty === 1 ? one : random.int(2, 10);
  const missing = total / known;
  const isTurnedAround = known === one || known === other;
  if (total % known || missing > 12 || missing < 2 || one === other) return null;
  if ((difficulty > 1 && isTurnedAround) || (difficulty === 3 && total < 18)) return null;
  return {
    prompt: `${one} × ${other} = ? × ${known}`,
    figure: difficulty === 1 && { type: 'array', rows: one, columns: other },
    answer: missing,
    steps: isTurnedAround
      ? [
          'Factors can trade places, and the product stays the same.',
          `${one} × ${other} = ${other} × ${one}`,
        ]
      : [
          `${timesFact(one, other)}, so the other side must make ${total} too.`,
          `${timesFact(missing, known)}, so the missing factor is ${missing}.`,
        ],
    mistakes: { equalsMeansResult: total },
  };
};
