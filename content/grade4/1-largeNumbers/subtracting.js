import { num } from '../../kit/index.js';
import { columnDifference } from '../../templates/addition/columnMethod.js';
import {
  fixColumnDifference,
  missingDifferenceDigit,
  subtractInColumns,
} from '../../templates/addition/columns.js';
import { template } from '../../templates/addition/facts.js';
import { partsTape } from '../../templates/measurement/amounts.js';
import { ACROSS_ZEROS, LARGE_FACTS } from './largeFacts.js';
import { RECORDS, recordTable } from './largeNumbers.js';

const gapFromTable = template(({ first, second, total }, random) => {
  const numbers = random.shuffle([total, second, second + random.int(100, first - 100)]);
  const record = random.pick(RECORDS);
  const [greater, lesser] = [total, second].map((number) => record.names[numbers.indexOf(number)]);
  return {
    story: true,
    prompt: `How many more ${record.things} ${record.did} ${greater} than ${record.did.split(' ').at(-1)} ${lesser}?`,
    figure: recordTable(record, numbers),
    ...columnDifference(total, second),
  };
});

const stillToGoStory = template(({ first, second, total }, random, difficulty) => {
  const [who, verb, past, things] = random.pick([
    ['A city', 'plant', 'planted', 'trees'],
    ['A club', 'collect', 'collected', 'cans'],
    ['A class', 'walk', 'walked', 'steps'],
  ]);
  const goal = `${who} wants to ${verb} ${num(total)} ${things}.`;
  if (difficulty < 3) {
    return {
      story: true,
      prompt: `${goal} It has ${past} ${num(second)}. How many are still to go?`,
      figure: difficulty === 1 && partsTape([second, first], first),
      ...columnDifference(total, second),
    };
  }
  const early = random.int(Math.floor(second / 4), Math.floor(second / 2));
  const late = second - early;
  return {
    story: true,
    prompt: `${goal} It ${past} ${num(early)} last month and ${num(late)} this month. How many are still to go?`,
    answer: first,
    steps: [
      `Add the two months in columns: ${num(early)} + ${num(late)} = ${num(second)}.`,
      `Subtract that from the goal, regrouping across the zeros: ${num(total)} − ${num(second)} = ${num(first)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: [second, total - early, total - late],
      ...columnDifference(total, second).mistakes,
    },
  };
});

/** A goal is a round number. */
function towardGoal(random, difficulty) {
  const fact = LARGE_FACTS(random, difficulty);
  if (!fact) return null;
  const total = Math.ceil(fact.total / 10 ** (difficulty + 1)) * 10 ** (difficulty + 1);
  return { first: total - fact.second, second: fact.second, total };
}

export default {
  title: 'Subtract large numbers',
  standards: ['4.NBT.B.4'],
  kinds: {
    subtractInColumns: subtractInColumns(ACROSS_ZEROS),
    stillToGoStory: stillToGoStory(towardGoal),
    gapFromTable: gapFromTable(LARGE_FACTS),
    missingDifferenceDigit: missingDifferenceDigit(LARGE_FACTS),
    fixColumnDifference: fixColumnDifference(ACROSS_ZEROS),
  },
  weights: { fixColumnDifference: 0.6 },
};
