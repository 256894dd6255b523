import { num, sum } from '../../kit/index.js';
import { columnSum } from '../../templates/addition/columnMethod.js';
import { addInColumns, fixColumnSum, missingSumDigit } from '../../templates/addition/columns.js';
import { template } from '../../templates/addition/facts.js';
import { partsTape } from '../../templates/measurement/amounts.js';
import { LARGE_FACTS } from './largeFacts.js';
import { RECORDS, recordTable } from './largeNumbers.js';

const totalFromTable = template(({ first, second }, random, difficulty) => {
  const numbers = [first, random.int(Math.floor(second / 4), second), second];
  const record = random.pick(RECORDS);
  const { names, things, did } = record;
  const usesAll = difficulty === 3;
  const working = columnSum(usesAll ? numbers : [first, second]);
  if (sum(numbers) >= 1000000) return null;
  return {
    ...working,
    story: true,
    prompt: `How many ${things} ${did} ${names[0]}${usesAll ? `, ${names[1]}` : ''} and ${names[2]} in all?`,
    figure: recordTable(record, numbers),
    mistakes: { ...working.mistakes, usesUnneededNumber: sum(numbers) },
  };
});

const findTheStartStory = template(({ first, second, total }, random, difficulty) => {
  const [place, gave, things] = random.pick([
    ['A warehouse', 'shipped', 'boxes'],
    ['A tree farm', 'sold', 'seedlings'],
    ['A print shop', 'used', 'sheets'],
  ]);
  const working = columnSum([first, second]);
  return {
    ...working,
    story: true,
    prompt: `${place} ${gave} ${num(first)} ${things} and has ${num(second)} left. How many did it have at first?`,
    figure: difficulty === 1 && partsTape([first, second], total),
    steps: [
      'Add what is gone to what is left, starting with the ones.',
      ...working.steps.slice(0, -2),
      `${working.steps.slice(-2).join(' So ')}.`,
    ],
    mistakes: { followsKeyWord: Math.abs(first - second), ...working.mistakes },
  };
});

export default {
  title: 'Add large numbers',
  standards: ['4.NBT.B.4'],
  kinds: {
    addInColumns: addInColumns(LARGE_FACTS),
    findTheStartStory: findTheStartStory(LARGE_FACTS),
    totalFromTable: totalFromTable(LARGE_FACTS),
    missingSumDigit: missingSumDigit(LARGE_FACTS),
    fixColumnSum: fixColumnSum(LARGE_FACTS),
  },
  weights: { fixColumnSum: 0.6 },
};
