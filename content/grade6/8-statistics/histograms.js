import { binText } from '@tenleaf/rules/figures/reading';
import { level, list, sum } from '../../kit/index.js';
import { drawValues, sorted, tableOf } from './dataSets.js';

const TOPICS = [
  {
    title: 'Minutes spent reading',
    who: 'students',
    did: 'read for',
    unit: 'minutes',
    min: 10,
    width: 10,
  },
  { title: 'Points scored', who: 'players', did: 'scored', unit: 'points', min: 0, width: 5 },
  { title: 'Dog weights in pounds', who: 'dogs', did: 'weigh', unit: 'pounds', min: 0, width: 20 },
  { title: 'Miles biked in a week', who: 'riders', did: 'biked', unit: 'miles', min: 5, width: 5 },
];

const onHistogram = (ask) => (random, difficulty) => {
  const { title, min, width, ...topic } = random.pick(TOPICS);
  const counts = drawValues(random, level(difficulty, 3, 4, 5), [1, 8]);
  const figure = { type: 'histogram', title, min, width, counts };
  const bins = counts.map((_, index) => binText(figure, index).replace('–', ' to '));
  const draft = ask({ ...topic, ...figure, bins, total: sum(counts) }, random, difficulty);
  return draft && { figure, ...draft };
};

/** The bars on one side of a boundary, and the words that ask for them. */
function splitBars({ counts, bins, min, width, who, did, unit }, random) {
  const cut = random.int(1, counts.length - 1);
  const isAbove = random.chance();
  const side = (items) => (isAbove ? items.slice(cut) : items.slice(0, cut));
  const heights = side(counts);
  const edge = min + cut * width;
  return {
    heights,
    group: `${who} ${did} ${isAbove ? `${edge} ${unit} or more` : `less than ${edge} ${unit}`}`,
    step:
      heights.length > 1
        ? `Add the bars for ${list(side(bins))}: ${heights.join(' + ')} = ${sum(heights)}.`
        : `Only the bar for ${side(bins)} counts. Its height is ${heights}.`,
  };
}

const countAcrossBars = onHistogram((histogram, random) => {
  const { heights, group, step } = splitBars(histogram, random);
  if (heights.length < 2) return null;
  return {
    prompt: `How many ${group}?`,
    answer: sum(heights),
    steps: [`A bar’s height tells how many ${histogram.who} are in its interval.`, step],
    mistakes: {
      countsOnePart: heights,
      countsEachStackOnce: heights.length,
      countsWrongWay: histogram.total - sum(heights),
    },
  };
});

const countOrPercent = onHistogram((histogram, random, difficulty) => {
  const { who, counts, total } = histogram;
  const totalStep = `Add every bar to count the ${who}: ${counts.join(' + ')} = ${total}.`;
  if (difficulty === 1) {
    return {
      prompt: `How many ${who} does this histogram show in all?`,
      answer: total,
      steps: [totalStep],
      mistakes: { countsEachStackOnce: counts.length, countsOnePart: Math.max(...counts) },
    };
  }
  if (100 % total) return null;
  const { heights, group, step } = splitBars(histogram, random);
  const answer = (sum(heights) * 100) / total;
  return {
    prompt: `What percent of the ${group}?`,
    answer,
    unit: '%',
    steps: [step, totalStep, `${sum(heights)}/${total} = ${answer}/100 = ${answer}%`],
    mistakes: { stopsAfterOneStep: sum(heights), countsWrongWay: 100 - answer },
  };
});

const intervalOfMedian = onHistogram(({ counts, bins, total, who }, random, difficulty) => {
  if (difficulty === 1 || total % 2 === 0) return null;
  const middle = (total + 1) / 2;
  const running = counts.map((_, index) => sum(counts.slice(0, index + 1)));
  const place = running.findIndex((soFar) => soFar >= middle);
  return {
    prompt: 'Which interval holds the median?',
    answer: bins[place],
    tiles: random.shuffle(bins),
    steps: [
      `There are ${total} ${who}, so the median is number ${middle} in order.`,
      `Keep a running total of the bars from the left: ${running.slice(0, place + 1).join(', ')}.`,
      `Number ${middle} falls in the bar for ${bins[place]}.`,
    ],
    mistakes: { countsEachStackOnce: counts.length === 5 && bins[2] },
  };
});

function buildABar(random, difficulty) {
  const width = level(difficulty, 10, 10, 5);
  const values = drawValues(random, level(difficulty, 6, 10, 14), [10, 9 + width * 4]);
  const low = 10 + width * random.int(0, 2);
  const inside = sorted(values.filter((value) => value >= low && value < low + width));
  const onEdge = values.filter((value) => value === low + width).length;
  if (inside.length < 2 || (difficulty > 1 && !onEdge)) return null;
  return {
    story: true,
    prompt: `${random.person()} makes a histogram of these scores. How high is the bar for ${low} to ${low + width - 1}?`,
    figure: tableOf(values),
    answer: inside.length,
    steps: [
      `Pick out the scores from ${low} to ${low + width - 1}: ${list(inside)}.`,
      `The height is how many there are: ${inside.length}.`,
    ],
    mistakes: { includesTheBoundary: inside.length + onEdge, swapsValueAndCount: inside.at(-1) },
  };
}

export default {
  title: 'Histograms',
  standards: ['6.SP.B.4', '6.SP.B.5'],
  kinds: { countAcrossBars, buildABar, countOrPercent, intervalOfMedian },
  weights: { intervalOfMedian: 0.7 },
};
