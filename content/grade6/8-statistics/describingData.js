import { level, sum } from '../../kit/index.js';
import { dotPlot, scatteredDots } from './dataSets.js';

// A question whose answers vary, what varies, and a question on the same subject with one answer.
const QUESTIONS = [
  ['How tall are the students in my class?', 'student', 'How tall is my teacher?'],
  ['How many pets do sixth graders have?', 'student', 'How many pets does my aunt have?'],
  ['How old are the trees in the park?', 'tree', 'How many trees are in the park today?'],
  ['How long do songs on the radio last?', 'song', 'How long is the song playing now?'],
  ['How much do newborn puppies weigh?', 'puppy', 'How much did my puppy weigh at birth?'],
  [
    'How long does my trip to school usually take?',
    'day',
    'How long did my trip to school take today?',
  ],
  [
    'How many pages does a typical library book have?',
    'book',
    'How many books did the library lend yesterday?',
  ],
  [
    'How many hours do I sleep on school nights?',
    'night',
    'How many students are in the school band?',
  ],
];

function spotStatisticalQuestion(random, difficulty) {
  const [varied, source, fixed] = random.pick(
    QUESTIONS.slice(...level(difficulty, [0, 3], [2, 6], [5])),
  );
  const isStatistical = random.chance();
  return {
    prompt: `Is this a statistical question?\n“${isStatistical ? varied : fixed}”`,
    answer: isStatistical ? 'Yes' : 'No',
    choices: ['Yes', 'No'],
    steps: [
      'A statistical question is answered with data that you expect to vary.',
      isStatistical
        ? `Here the answer changes from one ${source} to the next, so it is statistical.`
        : 'One count or measurement settles this one, so it is not statistical.',
    ],
    mistakes: { takesAnyQuestionAsStatistical: 'Yes' },
  };
}

function nameTheShape(random, difficulty) {
  if (difficulty === 1) return null;
  const [peak, shoulder, foot] = [random.int(5, 6), random.int(3, 4), random.int(1, 2)];
  const tailing = [random.int(2, 4), peak, shoulder, 2, 1, difficulty === 3 ? 0 : 1, 1];
  const shapes = {
    'Skewed left': [
      tailing.toReversed(),
      'The dots trail off far to the left of it. A skew is named for its tail.',
      'Skewed right',
    ],
    Symmetric: [
      [1, foot, shoulder, peak, shoulder, foot, 1],
      'The two sides of it are mirror images.',
    ],
    'Skewed right': [
      tailing,
      'The dots trail off far to the right of it. A skew is named for its tail.',
      'Skewed left',
    ],
  };
  const answer = random.pick(Object.keys(shapes));
  const [counts, reason, opposite] = shapes[answer];
  const { figure } = dotPlot(random, counts);
  return {
    prompt: 'What is the shape of this data?',
    figure,
    answer,
    choices: Object.keys(shapes),
    steps: [`The peak is at ${figure.min + counts.indexOf(peak)}.`, reason],
    mistakes: { namesSkewByPeak: opposite },
  };
}

function rangeOfDots(random, difficulty) {
  const { figure, values, stacks } = scatteredDots(
    random,
    level(difficulty, 6, 10, 12),
    level(difficulty, 6, 8, 11),
  );
  const [least, greatest] = [values[0], values.at(-1)];
  const fillsTheLine = greatest - least === figure.counts.length - 1;
  if (stacks.length < 4 || Math.max(...figure.counts) > 6 || (difficulty > 1 && fillsTheLine))
    return null;
  return {
    prompt: 'The range tells how spread out data is. What is the range here?',
    figure,
    answer: greatest - least,
    steps: [
      `Use the dots, not the ends of the line. They run from ${least} to ${greatest}.`,
      `${greatest} − ${least} = ${greatest - least}`,
    ],
    mistakes: {
      givesGreatestAsRange: greatest,
      addsInsteadOfSubtracting: greatest + least,
      countsTheStartMark: greatest - least + 1,
    },
  };
}

function shareOfDots(random, difficulty) {
  const size = level(difficulty, random.int(7, 12), 10, 20);
  const { figure, stacks } = scatteredDots(random, size, 7);
  if (stacks.length < 4 || Math.max(...figure.counts) > 6) return null;
  const edge = random.pick(stacks.slice(0, -2));
  const above = stacks.filter(({ value }) => value > edge.value).map((stack) => stack.size);
  const isPercent = difficulty > 1;
  const scale = isPercent ? 100 / size : 1;
  return {
    prompt: `${isPercent ? 'What percent' : 'How many'} of the values are greater than ${edge.value}?`,
    figure,
    answer: sum(above) * scale,
    unit: isPercent ? '%' : null,
    steps: [
      `Each dot is one value. Count those to the right of ${edge.value}: ${above.join(' + ')} = ${sum(above)}.`,
      isPercent &&
        `There are ${size} dots in all, and ${sum(above)}/${size} = ${sum(above) * scale}%.`,
    ],
    mistakes: {
      includesTheBoundary: (sum(above) + edge.size) * scale,
      stopsAfterOneStep: sum(above),
      countsEachStackOnce: above.length * scale,
    },
  };
}

function peakOrOutlier(random, difficulty) {
  const cluster = random.shuffle([random.int(4, 6), random.int(2, 3), random.int(1, 3)]);
  const counts = [1, ...cluster, 0, 0, 0, 0, 1];
  const { figure, stacks } = dotPlot(random, random.chance() ? counts : counts.toReversed());
  const peak = stacks.find(({ size }) => size > 3);
  const outlier = (figure.counts[1] ? stacks.at(-1) : stacks[0]).value;
  const [low, high] = [Math.min(peak.value, outlier), Math.max(peak.value, outlier)];
  return {
    prompt: level(
      difficulty,
      'At what value is the peak of this data?',
      'An outlier lies far from the rest of the data. Which value is an outlier?',
      'How far is the outlier from the peak of this data?',
    ),
    figure,
    answer: level(difficulty, peak.value, outlier, high - low),
    steps: [
      difficulty !== 2 &&
        `The peak is the tallest stack. Its ${peak.size} dots are above ${peak.value}.`,
      difficulty > 1 && `A wide gap cuts off the dot at ${outlier}, so that is the outlier.`,
      difficulty === 3 && `${high} − ${low} = ${high - low}`,
    ],
    mistakes: {
      swapsValueAndCount: level(difficulty, peak.size, 1, peak.size - 1),
      stopsAfterOneStep: difficulty === 3 && [outlier, peak.value],
    },
  };
}

export default {
  title: 'Statistical questions and dot plots',
  standards: ['6.SP.A.1', '6.SP.A.2', '6.SP.B.4'],
  kinds: { shareOfDots, spotStatisticalQuestion, rangeOfDots, peakOrOutlier, nameTheShape },
  weights: { nameTheShape: 0.8 },
};
