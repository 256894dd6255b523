import { digitAt } from '../../kit/index.js';
import { template } from '../../templates/addition/facts.js';
import { counts, moreOrLess, packStory, stepping } from '../../templates/placeValue/counting.js';

const rollsOver = ({ start, step }) => digitAt(start, 100) !== digitAt(start + step, 100);

const byTenOrHundred = counts(
  { start: [211, 369], steps: [10, 100, -10, -100] },
  { start: [411, 889], steps: [10, 100, -10, -100], where: ({ start }) => digitAt(start, 10) % 9 },
  { start: [190, 909], steps: [10, -10], where: rollsOver },
);

const fillTheTable = template(({ start, step }) => ({
  prompt: 'What number finishes the table?',
  figure: {
    type: 'table',
    header: [`${Math.abs(step)} less`, 'Number', `${Math.abs(step)} more`],
    rows: [step > 0 ? [start - step, start, '?'] : ['?', start, start - step]],
  },
  ...stepping(start, step),
}));

export default {
  title: '10 or 100 more and less',
  standards: ['2.NBT.B.8'],
  kinds: {
    moreOrLess: moreOrLess(byTenOrHundred),
    packStory: packStory(byTenOrHundred),
    fillTheTable: fillTheTable(byTenOrHundred),
  },
};
