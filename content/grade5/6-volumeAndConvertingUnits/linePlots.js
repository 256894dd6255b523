import { capitalize, plural } from '../../kit/index.js';
import {
  levelThePlot,
  totalOfOneStack,
  totalOfThePlot,
} from '../../templates/data/linePlotTotals.js';
import { greatestMinusLeast } from '../../templates/data/linePlots.js';

const amountsIn = (thing, stuff, unit, symbol) => ({
  thing,
  stuff,
  unit,
  symbol,
  title: `${capitalize(plural(unit))} of ${stuff} in each ${thing}`,
  starts: [0, 0],
  tallest: 4,
  measure: (amount) => `hold ${amount}`,
  gap: `How much more is in the ${thing} with the most ${stuff} than in the one with the least?`,
});

const PLOTS = {
  scenes: [
    amountsIn('jar', 'water', 'pint', 'pt'),
    amountsIn('bag', 'rice', 'pound', 'lb'),
    amountsIn('can', 'paint', 'quart', 'qt'),
    amountsIn('bottle', 'juice', 'liter', 'L'),
  ],
  steps: ['1/4', '1/8', '1/8'],
  ticks: [5, 5, 9],
};

export default {
  title: 'Calculate from line plots',
  standards: ['5.MD.B.2'],
  kinds: {
    totalOfThePlot: totalOfThePlot(PLOTS),
    levelThePlot: levelThePlot(PLOTS),
    totalOfOneStack: totalOfOneStack(PLOTS),
    greatestMinusLeast: greatestMinusLeast(PLOTS),
  },
};
