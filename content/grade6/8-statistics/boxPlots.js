import { level, num, range } from '../../kit/index.js';
import {
  DECIMAL_PAD,
  drawValues,
  medianOf,
  middleStep,
  sorted,
  sortingStep,
  tableOf,
} from './dataSets.js';

const TITLES = [
  'Minutes of practice',
  'Points in each game',
  'Plant heights in cm',
  'Pages read each night',
];

const PARTS = [
  ['least value', 'the end of the left whisker'],
  ['first quartile', 'the left edge of the box'],
  ['median', 'the line inside the box'],
  ['third quartile', 'the right edge of the box'],
  ['greatest value', 'the end of the right whisker'],
];

const onBoxPlot = (ask) => (random, difficulty) => {
  const [min, step, steps] = level(
    difficulty,
    [0, 1, 10],
    [10, 1, 20],
    random.pick([
      [20, 2, 20],
      [10, 5, 16],
    ]),
  );
  const summary = sorted(random.sample(range(1, steps - 1), 5)).map((tick) => min + tick * step);
  const figure = {
    type: 'boxPlot',
    title: random.pick(TITLES),
    min,
    max: min + steps * step,
    step,
    summary,
  };
  return { figure, ...ask(summary, random, difficulty) };
};

const readThePart = onBoxPlot((summary, random, difficulty) => {
  const place = random.pick(level(difficulty, [0, 2, 2, 4], [1, 2, 3], [1, 3]));
  const [name, where] = PARTS[place];
  return {
    prompt: `What is the ${name} of this data?`,
    answer: summary[place],
    steps: [`The ${name} is at ${where}.`, `Follow it down to the number line: ${summary[place]}.`],
    mistakes: { misreadsBoxPlotParts: summary },
  };
});

const spreadOfBoxPlot = onBoxPlot(([least, lower, median, upper, greatest], random, difficulty) => {
  const asksBox = random.chance(level(difficulty, 0.3, 0.6, 0.8));
  const [low, high] = asksBox ? [lower, upper] : [least, greatest];
  return {
    prompt: `What is the ${asksBox ? 'interquartile ' : ''}range of this data?`,
    answer: high - low,
    steps: [
      asksBox
        ? `The interquartile range is the width of the box, from ${low} to ${high}.`
        : `The range runs from one whisker’s end to the other’s, from ${low} to ${high}.`,
      `${high} − ${low} = ${high - low}`,
    ],
    mistakes: {
      swapsRangeAndQuartileRange: [greatest - least, upper - lower],
      givesGreatestAsRange: high,
      swapsCenterAndSpread: median,
    },
  };
});

const shareOfBoxPlot = onBoxPlot((summary, random, difficulty) => {
  const place = random.int(1, 3);
  const isAbove = difficulty > 1 && random.chance();
  const quarters = isAbove ? 4 - place : place;
  const size = difficulty === 3 ? random.int(6, 15) * 4 : 100;
  const answer = (size / 4) * quarters;
  const side = `${isAbove ? 'above' : 'below'} ${summary[place]}`;
  return {
    prompt:
      difficulty === 3
        ? `This plot shows ${size} values. About how many of them are ${side}?`
        : `About what percent of the values are ${side}?`,
    answer,
    unit: difficulty === 3 ? null : '%',
    steps: [
      'Each whisker and each part of the box holds about 1/4 of the values.',
      `${summary[place]} is the ${PARTS[place][0]}, so about ${quarters}/4 of the values are ${side}.`,
      difficulty === 3 ? `${quarters}/4 × ${size} = ${answer}` : `${quarters}/4 = ${answer}%`,
    ],
    mistakes: { countsWrongWay: size - answer, misreadsBoxPlotParts: [size / 2, size / 4] },
  };
});

function buildTheBox(random, difficulty) {
  const values = drawValues(
    random,
    level(difficulty, 6, 10, 8),
    level(difficulty, [1, 12], [5, 30], [12, 60]),
  );
  if (new Set(values).size < values.length) return null;
  const place = random.pick([1, 3]);
  const halves = [
    sorted(values).slice(0, values.length / 2),
    sorted(values).slice(values.length / 2),
  ];
  const [half, otherHalf] = place === 1 ? halves : halves.toReversed();
  const [name, where] = PARTS[place];
  return {
    ...DECIMAL_PAD,
    story: true,
    prompt: `${random.person()} draws a box plot of these scores. At what number is ${where}?`,
    figure: tableOf(difficulty === 1 ? sorted(values) : values),
    answer: num(medianOf(half)),
    steps: [
      difficulty > 1 && sortingStep(values),
      `That edge is the ${name}, the median of this half: ${half.join(', ')}.`,
      middleStep(half),
    ],
    mistakes: {
      misreadsBoxPlotParts: [
        place === 1 ? half[0] : half.at(-1),
        medianOf(values),
        medianOf(otherHalf),
      ],
    },
  };
}

export default {
  title: 'Box plots',
  standards: ['6.SP.B.4', '6.SP.B.5'],
  kinds: { spreadOfBoxPlot, readThePart, shareOfBoxPlot, buildTheBox },
};
