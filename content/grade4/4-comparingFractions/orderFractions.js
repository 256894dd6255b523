import { exact, frac, gcd, level } from '../../kit/index.js';
import {
  compareInTable,
  pickTheOrder,
  typeTheExtreme,
} from '../../templates/calculations/index.js';
import { fractionLine, RECORDS, unlikeFractions } from '../../templates/fractions/index.js';

function fractionBetween(random, difficulty) {
  const bottom = random.pick(level(difficulty, [6, 8, 10], [10, 12, 16], [20, 24, 30]));
  const top = random.int(2, bottom - 2);
  const neighbors = [top - 1, top + 1];
  if (neighbors.some((neighbor) => gcd(neighbor, bottom) === 1)) return null;
  const [low, high] = neighbors.map((neighbor) => frac(neighbor, bottom));
  return {
    prompt: `What whole number makes it true?\n${low} < ?/${bottom} < ${high}`,
    figure: difficulty === 1 && { ...fractionLine(bottom, 1), labels: [0, low, high, 1] },
    answer: top,
    steps: [
      `Use the same denominator: ${low} = ${top - 1}/${bottom} and ${high} = ${top + 1}/${bottom}.`,
      `The only whole number between ${top - 1} and ${top + 1} is ${top}.`,
    ],
    mistakes: { stopsAfterOneStep: neighbors, comparesTopsOnly: Number(exact(low).n) + 1 },
  };
}

export default {
  title: 'Put fractions in order',
  standards: ['4.NF.A.2'],
  kinds: {
    compareInTable: compareInTable(unlikeFractions, RECORDS),
    typeTheExtreme: typeTheExtreme(unlikeFractions),
    fractionBetween,
    pickTheOrder: pickTheOrder(unlikeFractions),
  },
  weights: { compareInTable: 1.2, fractionBetween: 0.8, pickTheOrder: 0.8 },
};
