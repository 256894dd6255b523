import { num, plural } from '../../kit/index.js';
import { jumpsFigure } from '../multiplication/pictures.js';
import { equalParts, pickIcon } from '../multiplication/scenes.js';
import { minusFact } from '../multiplication/working.js';
import { howToDivide, quotientMistakes } from './working.js';

/** Counters in piles of ten, so that the picture does not do the dividing. */
export function looseCounters(total, icon) {
  const piles = [...Array(Math.floor(total / 10)).fill(10), total % 10].filter(Boolean);
  return { type: 'counters', groups: piles.map((count) => ({ count, icon, color: 'mint' })) };
}

const dividePicture = (ask) => (draw) => (random, difficulty) => {
  const [divisor, quotient] = draw(random, difficulty);
  const used = divisor * quotient;
  const removed = difficulty === 3 ? random.int(2, 9) : 0;
  const total = used + removed;
  if (total > 50) return null;
  const icon = pickIcon(random);
  return {
    prompt: removed
      ? `Take ${removed} of the ${total} ${plural(icon)} away. ${ask('the rest', divisor)}`
      : ask(`${total} ${plural(icon)}`, divisor),
    figure: looseCounters(total, icon),
    answer: quotient,
    steps: [
      removed && `First take ${removed} away: ${minusFact(total, removed)}.`,
      `Equal groups mean dividing: find ${used} ÷ ${divisor}.`,
      howToDivide(divisor, quotient),
    ],
    mistakes: {
      stopsAfterOneStep: removed > 0 && used,
      swapsGroupsAndSize: divisor,
      ...quotientMistakes(divisor, quotient),
    },
  };
};

export const sharePicture = dividePicture(
  (things, groups) => `Put ${things} into ${groups} equal groups. How many are in each?`,
);

export const groupPicture = dividePicture(
  (things, size) => `Put ${things} into groups of ${size}. How many groups are there?`,
);

export const tapeShare = (draw) => (random, difficulty) => {
  const [parts, size] = draw(random, difficulty);
  const total = num(parts * size);
  return {
    prompt: 'The bar is cut into equal parts. How much is one part?',
    figure: { type: 'tape', rows: [{ parts: equalParts(parts).with(0, { label: '?' }), total }] },
    answer: size,
    steps: [`${total} is shared among ${parts} equal parts.`, howToDivide(parts, size)],
    mistakes: { ...quotientMistakes(parts, size), swapsGroupsAndSize: parts },
  };
};

export const jumpSize = (draw) => (random, difficulty) => {
  const [jumps, size] = draw(random, difficulty);
  return {
    prompt: 'The jumps are all the same size. How long is each jump?',
    figure: { ...jumpsFigure(jumps, size), labels: [0, jumps * size] },
    answer: size,
    steps: [`${jumps} equal jumps reach ${jumps * size}.`, howToDivide(jumps, size)],
    mistakes: { swapsGroupsAndSize: jumps, ...quotientMistakes(jumps, size) },
  };
};
