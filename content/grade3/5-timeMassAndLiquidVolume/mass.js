import { level, sum } from '../../kit/index.js';
import { compareStory } from '../../templates/measurement/amountStories.js';
import { inParts } from '../../templates/measurement/amounts.js';
import { equalAmountsStory } from '../../templates/measurement/equalAmounts.js';
import { bestEstimate } from '../../templates/measurement/estimates.js';
import { readTheGauge } from '../../templates/measurement/gauges.js';

const readTheScale = readTheGauge({
  tool: 'scale',
  stuffs: ['flour', 'rice', 'clay', 'sand'],
  scales: [
    [
      [10, 2, 1, 'kg'],
      [20, 5, 1, 'kg'],
    ],
    [
      [500, 100, 50, 'g'],
      [100, 20, 10, 'g'],
      [200, 50, 10, 'g'],
    ],
    [
      [400, 100, 20, 'g'],
      [500, 100, 25, 'g'],
      [800, 200, 50, 'g'],
    ],
  ],
});

function balanceThePans(random, difficulty) {
  const weigh = () =>
    level(difficulty, random.int(1, 9) * 10, random.int(5, 45) * 10, random.int(11, 59) * 5);
  const missing = weigh();
  const known = difficulty === 3 ? [weigh(), weigh()] : [weigh()];
  const total = missing + sum(known);
  return {
    prompt: 'The pans balance. What is the missing mass?',
    figure: {
      type: 'balance',
      left: [...known.map((mass) => `${mass} g`), '?'],
      right: [`${total} g`],
    },
    answer: missing,
    unit: 'g',
    steps: [
      `The pans balance, so the left side must also make ${total} g.`,
      known.length > 1 && `It already has ${known.join(' + ')} = ${sum(known)} g.`,
      inParts(total, -sum(known)),
    ],
    mistakes: {
      addsTheNumbersShown: total + sum(known),
      givesKnownPart: total,
      stopsAfterOneStep: known.length > 1 && [sum(known), total - known[0]],
    },
  };
}

const heavierStory = compareStory({
  ranges: [
    [3, 9],
    [8, 45],
    [15, 70],
  ],
  step: 5,
  scenes: ['rock', 'toy boat', 'potato', 'shell'].map((thing) => ({
    thing,
    unit: 'g',
    quality: 'heavy',
  })),
});

const equalMassStory = equalAmountsStory([
  { holder: 'bag', stuff: 'soil', unit: 'kg' },
  { holder: 'box', stuff: 'clay', unit: 'kg' },
  { holder: 'sack', stuff: 'bird seed', unit: 'kg' },
]);

const estimateMass = bestEstimate([
  ['heavy is a grape', 5, 'gram', 'kilogram'],
  ['heavy is a pet cat', 4, 'kilogram', 'gram'],
  ['heavy is an apple', 200, 'gram', 'kilogram'],
  ['heavy is a bicycle', 12, 'kilogram', 'gram'],
  ['heavy is a hen’s egg', 60, 'gram', 'kilogram'],
  ['heavy is a third grader', 28, 'kilogram', 'gram'],
  ['heavy is a slice of bread', 30, 'gram', 'kilogram'],
  ['heavy is a watermelon', 7, 'kilogram', 'gram'],
]);

export default {
  title: 'Grams and kilograms',
  standards: ['3.MD.A.2'],
  kinds: { readTheScale, equalMassStory, balanceThePans, heavierStory, estimateMass },
  weights: { estimateMass: 0.7 },
};
