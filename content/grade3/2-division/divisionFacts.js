import { range } from '../../kit/index.js';
import { missingInDivision, quotient } from '../../templates/division/facts.js';
import { spendStory } from '../../templates/division/stories.js';
import { divideFact } from '../../templates/division/working.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { timesFact } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [[2, 3, 5], range(6, 10)],
  [range(6, 10), range(3, 6)],
  [range(6, 9), range(6, 9)],
);

function equalQuotients(random, difficulty) {
  const [divisor, value] = draw(random, difficulty);
  const other = random.int(2, 3 * difficulty);
  if (difficulty === 1 || other === divisor) return null;
  return {
    prompt: `${divisor * value} ÷ ${divisor} = ? ÷ ${other}`,
    answer: other * value,
    steps: [
      `${divideFact(divisor * value, divisor)}, so the other side must be ${value} too.`,
      `${timesFact(other, value)}, so ${divideFact(other * value, other)}.`,
    ],
    mistakes: { equalsMeansResult: value },
  };
}

function divideZeroAndOne(random, difficulty) {
  if (difficulty === 3) return null;
  const number = random.int(2, 5) + (difficulty - 1) * 4;
  const [total, divisor, reason] = random.pick([
    [number, 1, `Put all ${number} in one group, and that group has ${number}.`],
    [number, number, `Share ${number} among ${number}, and each gets one.`],
    [0, number, `Share nothing among ${number}, and each gets nothing.`],
  ]);
  return {
    prompt: `${total} ÷ ${divisor} = ?`,
    answer: total / divisor,
    steps: [reason, `Check: ${timesFact(divisor, total / divisor)}.`],
    mistakes: { mixesZeroAndOneRules: [0, 1, number] },
  };
}

export default {
  title: 'Division facts',
  standards: ['3.OA.C.7', '3.OA.A.4', '3.OA.A.3'],
  kinds: {
    quotient: quotient(draw),
    spendStory: spendStory(draw),
    missingInDivision: missingInDivision(draw),
    equalQuotients,
    divideZeroAndOne,
  },
  weights: { spendStory: 1.4, divideZeroAndOne: 0.7 },
};
