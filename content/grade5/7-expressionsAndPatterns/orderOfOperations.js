import { count, level } from '../../kit/index.js';
import {
  drawExpression,
  evaluateShapes,
  valueOf,
  workExpression,
} from '../../templates/expressions/workedExpression.js';

const SHAPES = [
  ['{a} + {b} × {c}', '{N} − {a} × {b}', '{a} + {N} ÷ {b}'],
  ['{N} ÷ {a} × {b}', '{N} − {a} + {b}', '{a} × {b} + {c} × {d}', '{N} + {a} × {b} − {c}'],
  ['{N} − {a} × {b} + {c} ÷ {d}', '{a} + {N} ÷ {b} × {c} − {d}', '{a} × {b} − {N} ÷ {c} + {d}'],
];

function ticketStory(random, difficulty) {
  const childPrice = random.int(3, level(difficulty, 5, 8, 12));
  const adultPrice = childPrice + random.int(2, 3 * difficulty);
  const adults = difficulty === 1 ? 1 : random.int(2, 4);
  const children = random.int(adults + 1, adults + 4);
  const coupon = difficulty === 3 && random.pick([5, 10, 15]);
  const adultCost = adults > 1 ? `${adults} × ${adultPrice}` : adultPrice;
  const expression = `${adultCost} + ${children} × ${childPrice}${coupon ? ` − ${coupon}` : ''}`;
  const { answer, mistakes } = workExpression(expression);
  const afterProducts = expression.replace(/\d+ × \d+/g, (product) => valueOf(product));
  const outing = random.pick(['zoo', 'pool', 'museum', 'fair']);
  return {
    story: true,
    prompt: `${count(adults, 'adult')} and ${children} children go to the ${outing}${coupon ? ` with one coupon for $${coupon} off` : ''}. What do they pay?`,
    figure: {
      type: 'table',
      header: ['Ticket', 'Price'],
      rows: [
        ['Adult', `$${adultPrice}`],
        ['Child', `$${childPrice}`],
      ],
    },
    unit: '$',
    answer,
    steps: [
      `Write one expression: ${expression}.`,
      `Multiply first. That leaves ${afterProducts} = ${answer}.`,
    ],
    mistakes: { ...mistakes, stopsAfterOneStep: children * childPrice },
  };
}

function fixTheOrder(random, difficulty) {
  const { expression, solution } = drawExpression(
    random,
    difficulty,
    random.pick(level(difficulty, ...SHAPES)),
  );
  const wrong = Object.values(solution.mistakes).find(
    (value) => value && value !== solution.answer,
  );
  return (
    wrong && {
      prompt: `${random.person()} used the wrong order and got ${wrong}. Find the right value.\n${expression} = ?`,
      ...solution,
    }
  );
}

function matchTheBar(random, difficulty) {
  if (difficulty === 3) return null;
  const [groups, size] = [random.int(2, 2 + difficulty), random.int(5, 5 + 3 * difficulty)];
  const extra = size + random.int(3, 9);
  return {
    prompt: 'Which expression gives the total of the bar?',
    figure: {
      type: 'tape',
      rows: [
        {
          parts: [
            { size: extra, label: extra, color: 'amber' },
            ...Array(groups).fill({ size, label: size }),
          ],
        },
      ],
    },
    answer: `${extra} + ${groups} × ${size}`,
    tiles: [`${extra} × ${groups} + ${size}`],
    steps: [
      `The bar is one ${extra} and ${groups} parts of ${size}.`,
      `Multiplying comes before adding, so ${extra} + ${groups} × ${size} needs no parentheses.`,
    ],
    mistakes: {
      worksLeftToRight: `(${extra} + ${groups}) × ${size}`,
      addsInsteadOfMultiplying: `${extra} + ${groups} + ${size}`,
    },
  };
}

export default {
  title: 'Order of operations',
  standards: ['5.OA.A.1', '5.OA.A.2'],
  kinds: { evaluate: evaluateShapes(...SHAPES), ticketStory, fixTheOrder, matchTheBar },
  weights: { evaluate: 1.3, ticketStory: 1.3 },
};
