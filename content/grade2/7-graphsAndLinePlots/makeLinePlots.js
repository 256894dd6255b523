import { count, level, list } from '../../kit/index.js';
import { marksFromList, onLinePlot } from '../../templates/data/linePlots.js';
import { PLOTS } from './plots.js';

function measureAndPlot(random, difficulty) {
  const length = random.int(...level(difficulty, [2, 6], [5, 12], [4, 9]));
  const from = difficulty === 3 ? random.int(1, 3) : 0;
  const to = from + length;
  const look = random.pick(['pencil', 'crayon', 'ribbon']);
  return {
    story: true,
    prompt: `${random.person()} puts this ${look}’s length on a line plot. Above which number does the X go?`,
    figure: {
      type: 'ruler',
      unit: difficulty === 1 ? 'in' : 'cm',
      length: difficulty === 1 ? 7 : 12,
      objects: [{ from, to, look }],
    },
    answer: length,
    steps: [
      `The ${look} runs from ${from} to ${to}. That is ${length} spaces.`,
      `Its X goes above the ${length}.`,
    ],
    mistakes: { ignoresRulerStart: to, countsTheStartMark: length + 1 },
  };
}

const findTheMissingMark = onLinePlot(({ stacks }, random, difficulty) => {
  const missing = random.pick(stacks);
  const lengths = [missing.text, ...stacks.flatMap(({ text, size }) => Array(size).fill(text))];
  if (lengths.length > level(difficulty, 6, 8, 10) || lengths.length < level(difficulty, 4, 7, 9))
    return null;
  return {
    prompt: `Which length still needs its X?\nLengths: ${random.shuffle(lengths).join(', ')}`,
    answer: missing.text,
    unit: 'inches',
    steps: [
      'Match each length in the list with one X.',
      `The list has ${missing.text} in it ${missing.size + 1} times, but the plot has only ${count(missing.size, 'mark')} there.`,
    ],
    mistakes: { swapsValueAndCount: missing.size + 1 },
  };
});

const addMoreMarks = onLinePlot(({ stacks, things }, random, difficulty) => {
  const asked = random.pick(stacks);
  const others = Array.from({ length: difficulty }, () => random.pick(stacks));
  const added = random.shuffle([asked, ...others]);
  const more = added.filter((stack) => stack === asked).length;
  return {
    prompt: `Add marks for ${list(added.map(({ text }) => text))} inches. Now how many marks are at ${count(asked.text, 'inch')}?`,
    answer: asked.size + more,
    steps: [
      `The plot has ${count(asked.size, 'mark')} above ${asked.text}. The new ${things} put ${more} more there.`,
      `${asked.size} + ${more} = ${asked.size + more}`,
    ],
    mistakes: {
      stopsAfterOneStep: [asked.size, more],
      usesUnneededNumber: asked.size + added.length,
    },
  };
});

export default {
  title: 'Make a line plot',
  standards: ['2.MD.D.9'],
  kinds: {
    marksFromList: marksFromList(PLOTS),
    measureAndPlot,
    findTheMissingMark: findTheMissingMark(PLOTS),
    addMoreMarks: addMoreMarks(PLOTS),
  },
};
