import { level } from '../../kit/index.js';
import {
  drawFiller,
  evaluateShapes,
  valueOf,
  workExpression,
} from '../../templates/expressions/workedExpression.js';
import { divideFact } from '../../templates/division/working.js';
import { priceList } from '../../templates/multiplication/scenes.js';
import { minusFact } from '../../templates/multiplication/working.js';

const evaluateGroups = evaluateShapes(
  ['({a} + {b}) × {c}', '{a} × ({b} + {c})', '{N} − ({a} + {b})'],
  [
    '{N} ÷ ({a} + {b}) × {c}',
    '({a} + {b}) × ({c} − {d})',
    '{N} − {a} × ({b} − {c})',
    '({N} − {a}) ÷ {b} + {c}',
  ],
  [
    '{a} × [{N} − ({b} + {c})]',
    '[{N} − ({a} + {b}) × {c}] ÷ {d}',
    '{N} ÷ [{a} × ({b} − {c})] + {d}',
    '[({a} + {b}) × {c} − {d}] × {e}',
  ],
);

function setsStory(random, difficulty) {
  const prices = [random.int(2, 3 * difficulty + 2), random.int(3, 3 * difficulty + 3)];
  const friends = random.int(difficulty + 1, 2 * difficulty + 2);
  const cost = `${friends} × (${prices.join(' + ')})`;
  const paysWithBill = difficulty === 3;
  const expression = paysWithBill ? `100 − [${cost}]` : cost;
  const solution = workExpression(expression);
  if (!solution) return null;
  const { buyer, goods, figure } = priceList(random, prices);
  return {
    ...solution,
    story: true,
    prompt: `${buyer} buys a ${goods.join(' and a ')} for each of ${friends} friends. What is ${paysWithBill ? 'the change from $100' : 'the cost'}?`,
    figure,
    unit: '$',
    steps: [`Group what one friend gets: ${expression}.`, ...solution.steps],
  };
}

function missingInGroup(random, difficulty) {
  const factor = random.int(...level(difficulty, [2, 5], [4, 9], [6, 12]));
  const known = level(difficulty, 10, random.pick([20, 30]), random.int(11, 19));
  const missing = random.int(2, 9);
  const total = factor * (known + missing);
  return {
    prompt: `${factor} × (${known} + ?) = ${total}`,
    figure: difficulty < 3 && {
      type: 'areaModel',
      rows: [factor],
      columns: [known, '?'],
      cells: [[factor * known, null]],
    },
    answer: missing,
    steps: [
      `The parentheses must be worth ${divideFact(total, factor)}.`,
      `So the missing number is ${minusFact(known + missing, known)}.`,
    ],
    mistakes: { ignoresParentheses: factor * missing, stopsAfterOneStep: known + missing },
  };
}

const GROUPINGS = [
  ['({a} + {b}) × {c} + {d}', '{a} + {b} × ({c} + {d})', '{a} + ({b} × {c}) + {d}'],
  [
    '({N} − {a}) × {b} + {c}',
    '{N} − {a} × ({b} + {c})',
    '{N} − ({a} × {b} + {c})',
    '{N} − ({a} × {b}) + {c}',
  ],
];

function placeParentheses(random, difficulty) {
  const tiles = GROUPINGS[difficulty === 3 ? 1 : 0].map(drawFiller(random, difficulty));
  const values = tiles.map((tile) => valueOf(tile));
  const answer = random.pick(tiles);
  const solution = workExpression(answer);
  if (!solution || new Set(values.filter(Boolean)).size < tiles.length) return null;
  return {
    prompt: `Which expression is equal to ${solution.answer}?`,
    answer,
    tiles,
    steps: [`Try ${answer}.`, ...solution.steps],
  };
}

export default {
  title: 'Parentheses and brackets',
  standards: ['5.OA.A.1'],
  kinds: { evaluateGroups, setsStory, missingInGroup, placeParentheses },
  weights: { evaluateGroups: 1.4, setsStory: 1.2, placeParentheses: 0.6 },
};
