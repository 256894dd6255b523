import { level } from '../../kit/index.js';
import { template } from '../../templates/addition/facts.js';
import { counts, moreOrLess, packStory, stepping } from '../../templates/placeValue/counting.js';

const byTen = counts(
  { start: [21, 45], steps: [10, -10] },
  { start: [41, 89], steps: [10, -10] },
  { start: [52, 89], steps: [10, -10] },
);

/** Nine squares of a hundred chart, with fewer of them filled in as it gets harder. */
const hundredChart = template(({ start, step }, _random, difficulty) => {
  if (start % 10 < 2) return null;
  const isShown = (row, column) =>
    level(difficulty, row !== step, row === 0, row === 0 && column === 0);
  const cell = (row, column) => {
    if (row === step && column === 0) return '?';
    return isShown(row, column) ? start + row + column : '';
  };
  const work = stepping(start, step);
  return {
    prompt: 'This is part of a 100 chart. What number goes where the question mark is?',
    figure: {
      type: 'table',
      rows: [-10, 0, 10].map((row) => [-1, 0, 1].map((column) => cell(row, column))),
    },
    ...work,
    steps: [step > 0 ? 'One row down is 10 more.' : 'One row up is 10 less.', ...work.steps],
  };
});

export default {
  title: 'Ten more, ten less',
  standards: ['1.NBT.C.5'],
  kinds: {
    moreOrLess: moreOrLess(byTen),
    packStory: packStory(byTen),
    hundredChart: hundredChart(byTen),
  },
};
