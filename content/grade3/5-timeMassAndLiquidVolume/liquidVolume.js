import { equalAmountsStory } from '../../templates/measurement/equalAmounts.js';
import { bestEstimate } from '../../templates/measurement/estimates.js';
import {
  changeTheAmount,
  reachTheAmount,
  readTheGauge,
} from '../../templates/measurement/gauges.js';

const JUGS = {
  tool: 'jug',
  stuffs: ['water', 'juice', 'milk', 'soup'],
  scales: [
    [
      [10, 2, 1, 'L'],
      [10, 5, 1, 'L'],
    ],
    [
      [500, 100, 50, 'mL'],
      [1000, 200, 100, 'mL'],
      [200, 50, 10, 'mL'],
    ],
    [
      [500, 100, 25, 'mL'],
      [1000, 250, 50, 'mL'],
      [400, 100, 20, 'mL'],
    ],
  ],
};

const equalVolumeStory = equalAmountsStory([
  { holder: 'bucket', stuff: 'rainwater', unit: 'L' },
  { holder: 'can', stuff: 'paint', unit: 'L' },
  { holder: 'cooler', stuff: 'lemonade', unit: 'L' },
]);

const estimateVolume = bestEstimate([
  ['much does a teaspoon hold', 5, 'milliliter', 'liter'],
  ['much does a mop bucket hold', 10, 'liter', 'milliliter'],
  ['much does a mug hold', 300, 'milliliter', 'liter'],
  ['much does a bathtub hold', 150, 'liter', 'milliliter'],
  ['much does a small juice box hold', 200, 'milliliter', 'liter'],
  ['much does a big milk jug hold', 4, 'liter', 'milliliter'],
  ['much does a cereal bowl hold', 500, 'milliliter', 'liter'],
  ['much does a watering can hold', 8, 'liter', 'milliliter'],
]);

export default {
  title: 'Liters and milliliters',
  standards: ['3.MD.A.2'],
  kinds: {
    readTheJug: readTheGauge(JUGS),
    pourStory: changeTheAmount(JUGS),
    fillUpStory: reachTheAmount(JUGS),
    equalVolumeStory,
    estimateVolume,
  },
  weights: { estimateVolume: 0.7 },
};
