import { level } from '../../kit/index.js';
import {
  DECIMAL_PAD,
  aboutList,
  drawValues,
  meanOf,
  medianOf,
  middleOf,
  middleStep,
  scatteredDots,
  sorted,
  sortingStep,
  tableOf,
} from './dataSets.js';

const SPANS = [
  [2, 12],
  [5, 30],
  [11, 60],
];

function medianOfList(random, difficulty) {
  const values = drawValues(
    random,
    level(difficulty, 5, 7, random.pick([6, 8])),
    level(difficulty, ...SPANS),
  );
  const unsorted = meanOf(middleOf(values));
  if (unsorted.equals(medianOf(values))) return null;
  return {
    ...aboutList(random, values, 'What is the median?'),
    answer: medianOf(values),
    steps: [sortingStep(values), middleStep(values)],
    mistakes: {
      medianOfUnsorted: unsorted,
      picksOneMiddleValue: middleOf(sorted(values)),
      swapsMeanAndMedian: meanOf(values),
    },
  };
}

function rangeOfList(random, difficulty) {
  const values = drawValues(random, level(difficulty, 4, 6, 10), level(difficulty, ...SPANS));
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  if (greatest - least < 3) return null;
  return {
    ...aboutList(random, values, 'What is the range?'),
    answer: greatest - least,
    steps: [
      `The greatest value is ${greatest} and the least is ${least}.`,
      `The range is the gap between them: ${greatest} − ${least} = ${greatest - least}.`,
    ],
    mistakes: {
      givesGreatestAsRange: greatest,
      addsInsteadOfSubtracting: greatest + least,
      swapsCenterAndSpread: medianOf(values),
    },
  };
}

function medianOfDots(random, difficulty) {
  const { figure, values, stacks } = scatteredDots(
    random,
    level(difficulty, 7, 11, 14),
    level(difficulty, 5, 7, 7),
  );
  const ofStacks = medianOf(stacks.map(({ value }) => value));
  if (ofStacks.equals(medianOf(values)) || Math.max(...figure.counts) > 6) return null;
  if (difficulty === 3 && new Set(middleOf(values)).size === 1) return null;
  return {
    ...DECIMAL_PAD,
    prompt: 'What is the median of this data?',
    figure,
    answer: medianOf(values),
    steps: [`Write one value for each dot: ${values.join(', ')}.`, middleStep(values)],
    mistakes: {
      picksOneMiddleValue: middleOf(values),
      countsEachStackOnce: ofStacks,
      swapsMeanAndMedian: meanOf(values),
    },
  };
}

function workBackward(random, difficulty) {
  const values = sorted(
    drawValues(random, level(difficulty, 4, 5, 6), level(difficulty, ...SPANS)),
  );
  if (new Set(values).size < values.length) return null;
  const spread = values.at(-1) - values[0];
  const place = level(difficulty, 3, 0, 3);
  const [measure, given] =
    difficulty === 3 ? ['median', medianOf(values).valueOf()] : ['range', spread];
  return {
    prompt: `These go from least to greatest. Their ${measure} is ${given}. What is the missing number?`,
    figure: tableOf(values.with(place, '?')),
    answer: values[place],
    steps: level(
      difficulty,
      [
        `The greatest value is ${spread} more than the least.`,
        `${values[0]} + ${spread} = ${values.at(-1)}`,
      ],
      [
        `The least value is ${spread} less than the greatest.`,
        `${values.at(-1)} − ${spread} = ${values[0]}`,
      ],
      [
        `The median is halfway between the middle two, so they add up to 2 × ${given} = ${2 * given}.`,
        `${2 * given} − ${values[2]} = ${values[3]}`,
      ],
    ),
    mistakes: { [difficulty === 1 ? 'givesGreatestAsRange' : 'givesKnownPart']: given },
  };
}

export default {
  title: 'Median and range',
  standards: ['6.SP.A.3', '6.SP.B.5'],
  kinds: { medianOfList, rangeOfList, medianOfDots, workBackward },
};
