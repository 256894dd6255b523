import { level, num, sum } from '../../kit/index.js';
import {
  DECIMAL_PAD,
  aboutList,
  drawTopic,
  drawValues,
  meanOf,
  medianOf,
  scatteredDots,
  sorted,
  sortingStep,
} from './dataSets.js';

// The lists are of even length, since textbooks differ on the quartiles of an odd one.
function quartileRange(random, difficulty) {
  const drawn = drawValues(
    random,
    level(difficulty, 6, random.pick([6, 10]), 8),
    level(difficulty, [2, 12], [4, 25], [8, 45]),
  );
  const inOrder = sorted(drawn);
  const [lower, upper] = [inOrder.slice(0, drawn.length / 2), inOrder.slice(drawn.length / 2)].map(
    medianOf,
  );
  const answer = upper.sub(lower);
  if (answer.lt(2)) return null;
  return {
    ...aboutList(random, difficulty === 1 ? inOrder : drawn, 'What is the interquartile range?'),
    answer,
    steps: [
      difficulty === 1
        ? 'The values are in order. Split them into two halves.'
        : sortingStep(drawn),
      `The median of the lower half is ${num(lower)}. The median of the upper half is ${num(upper)}.`,
      `Subtract these quartiles: ${num(upper)} − ${num(lower)} = ${num(answer)}.`,
    ],
    mistakes: {
      swapsRangeAndQuartileRange: inOrder.at(-1) - inOrder[0],
      swapsCenterAndSpread: medianOf(drawn),
      stopsAfterOneStep: [upper, lower],
    },
  };
}

/** The working for a mean absolute deviation, or null where the numbers would be awkward. */
function deviationWorking(values) {
  if (!meanOf(values).divisible(1)) return null;
  const mean = meanOf(values).valueOf();
  const distances = values.map((value) => Math.abs(value - mean));
  const answer = meanOf(distances);
  if (!answer.divisible(1, 10) || answer.lt(1)) return null;
  return {
    answer,
    steps: [
      `The mean is ${sum(values)} ÷ ${values.length} = ${mean}.`,
      `Add each value’s distance from ${mean}: ${distances.join(' + ')} = ${sum(distances)}.`,
      `Find the mean of those distances: ${sum(distances)} ÷ ${values.length} = ${num(answer)}.`,
    ],
    mistakes: {
      swapsCenterAndSpread: mean,
      givesTotalForMean: sum(distances),
      keepsSignInDistance: 0,
    },
  };
}

function deviationOfList(random, difficulty) {
  const values = drawValues(random, difficulty + 2, level(difficulty, [2, 10], [3, 16], [8, 30]));
  const working = deviationWorking(values);
  return (
    working && { ...aboutList(random, values, 'Find the mean absolute deviation.'), ...working }
  );
}

function deviationOfDots(random, difficulty) {
  const { figure, values } = scatteredDots(random, level(difficulty, 4, 5, 8), 7);
  const working = deviationWorking(values);
  const hint = difficulty < 3 ? `The mean is ${meanOf(values)}. ` : '';
  return (
    working && {
      ...DECIMAL_PAD,
      prompt: `${hint}What is the mean absolute deviation of this data?`,
      figure,
      ...working,
    }
  );
}

function centerOrSpread(random, difficulty) {
  const { unit, each, verb } = drawTopic(random);
  const names = random.people(3).map(String);
  const [center, spread] = level(
    difficulty,
    ['Mean', 'Range'],
    ['Median', 'Range'],
    ['Median', 'IQR'],
  );
  const centers = random.sample([12, 14, 15, 17, 18, 20, 23], 3);
  const spreads = random.sample([2, 3, 5, 6, 8, 9, 11], 3);
  const leaderBy = (values, pick) => names[values.indexOf(pick(...values))];
  const asksSpread = random.chance(0.6);
  const [used, unused, pick] = asksSpread
    ? [spreads, centers, Math.min]
    : [centers, spreads, Math.max];
  if (leaderBy(used, pick) === leaderBy(unused, pick)) return null;
  return {
    story: true,
    prompt: `The table describes ${unit} ${verb} per ${each}. ${asksSpread ? 'Whose numbers vary the least?' : `Who typically ${verb} the most?`}`,
    figure: {
      type: 'table',
      header: ['Name', center, spread],
      rows: names.map((name, index) => [name, centers[index], spreads[index]]),
    },
    answer: leaderBy(used, pick),
    choices: names,
    steps: [
      `The ${center} column tells what is typical. The ${spread} column tells how much the numbers vary.`,
      `${leaderBy(used, pick)} has the ${asksSpread ? 'smallest spread' : 'greatest center'}, ${pick(...used)}.`,
    ],
    mistakes: { swapsCenterAndSpread: leaderBy(unused, pick) },
  };
}

export default {
  title: 'Measures of spread',
  standards: ['6.SP.A.2', '6.SP.A.3', '6.SP.B.5'],
  kinds: { quartileRange, deviationOfList, deviationOfDots, centerOrSpread },
  weights: { centerOrSpread: 0.7 },
};
