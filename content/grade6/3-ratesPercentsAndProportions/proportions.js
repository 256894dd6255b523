import { capitalize, plural } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { sideTable } from '../../templates/multiplication/scenes.js';
import { timesFact } from '../../templates/multiplication/working.js';
import { rateScene } from '../../templates/ratios/rates.js';
import { drawProportion } from '../../templates/ratios/scaling.js';

/** A rate carried to a later time. At difficulty 3 it is the time that is missing. */
function extendRate(random, difficulty) {
  const scene = rateScene(random, difficulty);
  const { rate, time, per, amounts } = scene;
  const later = time + random.int(1, 2 + difficulty);
  const asksForTime = difficulty === 3;
  const solution = {
    answer: asksForTime ? later : rate * later,
    steps: [
      `Find the ${amounts} per ${per}: ${divideFact(rate * time, time)}.`,
      asksForTime
        ? `Divide by that rate: ${divideFact(rate * later, rate)}.`
        : `Multiply by the time: ${timesFact(later, rate)}.`,
    ],
    mistakes: {
      addsInsteadOfScaling: asksForTime ? time + rate * (later - time) : rate * time + later - time,
      stopsAfterOneStep: rate,
    },
  };
  return { ...scene, later, asksForTime, solution };
}

function steadyRateStory(random, difficulty) {
  const { opening, rate, amounts, times, later, asksForTime, solution } = extendRate(
    random,
    difficulty,
  );
  const question = asksForTime
    ? `${times} do ${rate * later} ${amounts} take`
    : `${amounts} is that in ${later} ${times}`;
  return { story: true, prompt: `${opening} At the same rate, how many ${question}?`, ...solution };
}

function rateTable(random, difficulty) {
  const { rate, time, amounts, times, later, asksForTime, solution } = extendRate(
    random,
    difficulty,
  );
  return {
    prompt: 'The rate stays the same. What number is missing?',
    figure: sideTable(
      [capitalize(times), time, asksForTime ? '?' : later],
      [capitalize(amounts), rate * time, asksForTime ? rate * later : '?'],
    ),
    ...solution,
  };
}

function solveProportion(random, difficulty) {
  const { known, given, solution } = drawProportion(random, difficulty);
  return { prompt: `Complete the proportion.\n${known.join('/')} = ${given}/?`, ...solution };
}

function shoppingStory(random, difficulty) {
  const { known, given, solution } = drawProportion(random, difficulty);
  const goods = plural(random.pick(['pen', 'postcard', 'bagel', 'peach', 'candle']));
  return {
    story: true,
    prompt: `A stand sells ${known[0]} ${goods} for $${known[1]}. At that rate, how much does ${random.person()} pay for ${given} ${goods}?`,
    unit: '$',
    ...solution,
  };
}

export default {
  title: 'Rates and proportions',
  standards: ['6.RP.A.3'],
  kinds: { steadyRateStory, rateTable, solveProportion, shoppingStory },
};
