import { exact, level, num, sum } from '../../kit/index.js';
import {
  DECIMAL_PAD,
  aboutList,
  drawTopic,
  drawValues,
  meanOf,
  medianOf,
  scatteredDots,
  tableOf,
} from './dataSets.js';

const meanWorking = (
  values,
  adding = `Add the values: ${values.join(' + ')} = ${sum(values)}.`,
) => ({
  answer: meanOf(values),
  steps: [
    adding,
    `Share the total among all ${values.length}: ${sum(values)} ÷ ${values.length} = ${num(meanOf(values))}.`,
  ],
  mistakes: { givesTotalForMean: sum(values), swapsMeanAndMedian: medianOf(values) },
});

function meanOfList(random, difficulty) {
  const values = drawValues(
    random,
    level(difficulty, 3, 5, random.int(4, 6)),
    level(difficulty, [2, 10], [4, 20], [11, 40]),
  );
  const mean = meanOf(values);
  if (!mean.divisible(1, 10) || mean.divisible(1) === (difficulty === 3)) return null;
  return { ...aboutList(random, values, 'What is the mean?'), ...meanWorking(values) };
}

function levelTheBars(random, difficulty) {
  const step = level(difficulty, 1, 2, 5);
  const values = drawValues(random, level(difficulty, 3, 4, 5), [1, 8]).map(
    (steps) => steps * step,
  );
  if (!meanOf(values).divisible(1) || new Set(values).size < 3) return null;
  const bars = random
    .people(values.length)
    .map(({ name }, index) => ({ label: name, value: values[index] }));
  const things = random.pick(['Shells', 'Marbles', 'Stamps']);
  return {
    story: true,
    prompt: `These friends pool their ${things.toLowerCase()} and share them equally. How many does each get?`,
    figure: { type: 'barGraph', title: things, step, max: 8 * step, bars },
    ...meanWorking(values),
  };
}

function meanOfDots(random, difficulty) {
  const { figure, values, stacks } = scatteredDots(random, level(difficulty, 4, 6, 10), 5);
  if (stacks.length < 3 || Math.max(...figure.counts) > 6) return null;
  const ofStacks = meanOf(stacks.map(({ value }) => value));
  if (ofStacks.equals(meanOf(values)) || (difficulty < 3 && !meanOf(values).divisible(1)))
    return null;
  const terms = stacks.map(({ size, value }) => (size > 1 ? `${size} × ${value}` : value));
  const working = meanWorking(
    values,
    `Add the value of every dot: ${terms.join(' + ')} = ${sum(values)}.`,
  );
  return {
    ...DECIMAL_PAD,
    ...working,
    prompt: 'What is the mean of this data?',
    figure,
    mistakes: { ...working.mistakes, countsEachStackOnce: ofStacks },
  };
}

function missingValue(random, difficulty) {
  const values = drawValues(random, difficulty + 2, level(difficulty, [2, 9], [5, 20], [12, 40]));
  const mean = meanOf(values);
  const place = random.int(0, values.length - 1);
  const known = values.toSpliced(place, 1);
  if (!mean.divisible(1) || mean.equals(values[place])) return null;
  return {
    prompt: `The mean of these ${values.length} numbers is ${mean}. What is the missing number?`,
    figure: tableOf(values.with(place, '?')),
    answer: values[place],
    steps: [
      `The total must be ${values.length} × ${mean} = ${sum(values)}.`,
      `The others make ${known.join(' + ')} = ${sum(known)}.`,
      `${sum(values)} − ${sum(known)} = ${values[place]}`,
    ],
    mistakes: { givesKnownPart: mean, stopsAfterOneStep: [sum(values), sum(known)] },
  };
}

function newMeanStory(random, difficulty) {
  if (difficulty === 1) return null;
  const { who, unit, each, verb } = drawTopic(random);
  const size = random.int(3, level(difficulty, 3, 4, 7));
  const mean = random.int(...level(difficulty, [], [5, 10], [12, 20]));
  const answer = mean + random.pick(level(difficulty, [], [1, 2], [-1, 2, 3]));
  const total = answer * (size + 1);
  const next = total - mean * size;
  return {
    story: true,
    prompt: `${who} ${verb} a mean of ${mean} ${unit} per ${each} for ${size} ${each}s. The next ${each} ${who.they} ${verb} ${next}. What is the mean for all ${size + 1} ${each}s?`,
    answer,
    unit,
    steps: [
      `The first ${size} ${each}s total ${size} × ${mean} = ${mean * size}.`,
      `Add the new value: ${mean * size} + ${next} = ${total}.`,
      `${total} ÷ ${size + 1} = ${answer}`,
    ],
    mistakes: { givesTotalForMean: total, averagesMeanWithNewValue: exact(mean + next, 2) },
  };
}

export default {
  title: 'The mean',
  standards: ['6.SP.A.3', '6.SP.B.5'],
  kinds: { meanOfList, missingValue, levelTheBars, meanOfDots, newMeanStory },
};
