// A bar of equal parts and one odd part. A `draw` gives [groups, size].
import { howToDivide } from '../division/working.js';
import { howToMultiply, minusFact, sumFact } from '../multiplication/working.js';

const MAX_EQUAL_PARTS = 7;

const withOddPart = (write) => (draw) => (random, difficulty) => {
  const [groups, size] = draw(random, difficulty);
  const extra = random.int(Math.ceil(size * 1.5), size * 3);
  const tape = (label, total) => ({
    type: 'tape',
    rows: [
      {
        parts: [
          ...Array(groups).fill({ size, label }),
          { size: extra, label: extra, color: 'amber' },
        ],
        total,
      },
    ],
  });
  return groups > MAX_EQUAL_PARTS ? null : write({ groups, size, extra, tape });
};

export const tapeTotal = withOddPart(({ groups, size, extra, tape }) => ({
  prompt: 'What is the total of the whole bar?',
  figure: tape(size, '?'),
  answer: groups * size + extra,
  steps: [
    `Start with the ${groups} equal parts.`,
    howToMultiply(groups, size),
    `Add the last part: ${sumFact(groups * size, extra)}.`,
  ],
  mistakes: {
    stopsAfterOneStep: groups * size,
    offByOneGroup: [(groups - 1) * size + extra, (groups + 1) * size + extra],
  },
}));

export const tapePart = withOddPart(({ groups, size, extra, tape }) => {
  const total = groups * size + extra;
  return {
    prompt: 'The missing parts are equal. How much is each one?',
    figure: tape('?', total),
    answer: size,
    steps: [
      `Take off the known part: ${minusFact(total, extra)}.`,
      `Share that among the ${groups} equal parts.`,
      howToDivide(groups, size),
    ],
    mistakes: { stopsAfterOneStep: [total - extra, total / groups] },
  };
});
