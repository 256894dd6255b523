import { level, num } from '../../kit/index.js';
import { drawExpression, valueOf } from '../../templates/expressions/workedExpression.js';
import { equalParts } from '../../templates/multiplication/scenes.js';

// For each difficulty: the words, their expression, and two ways to misread them.
const PHRASES = [
  [
    [
      'Add {a} and {b}, then multiply by {c}',
      '({a} + {b}) × {c}',
      '({a} × {b}) + {c}',
      '({a} + {c}) × {b}',
    ],
    [
      'Subtract {a} from {N}, then multiply by {b}',
      '({N} − {a}) × {b}',
      '({N} + {a}) × {b}',
      '({N} − {b}) × {a}',
    ],
  ],
  [
    [
      '{a} times the sum of {N} and {b}',
      '{a} × ({N} + {b})',
      '({a} + {N}) × {b}',
      '{a} + ({N} × {b})',
    ],
    [
      '{N} divided by the sum of {a} and {b}',
      '{N} ÷ ({a} + {b})',
      '({a} + {b}) ÷ {N}',
      '{N} ÷ ({a} × {b})',
    ],
  ],
  [
    [
      '{a} less than {b} times the sum of {c} and {d}',
      '{b} × ({c} + {d}) − {a}',
      '{a} − {b} × ({c} + {d})',
      '{b} × ({c} + {d}) + {a}',
    ],
    [
      'The sum of {a} and {b}, subtracted from {c} times {N}',
      '{c} × {N} − ({a} + {b})',
      '({a} + {b}) − {c} × {N}',
      '{c} × {N} − ({a} × {b})',
    ],
  ],
];

function drawPhrase(random, difficulty) {
  const [words, shape, ...misread] = random.pick(level(difficulty, ...PHRASES));
  const { expression, fill, solution } = drawExpression(random, difficulty, shape);
  return { words: fill(words), expression, solution, misread: misread.map(fill) };
}

function valueOfWords(random, difficulty) {
  const { words, expression, solution } = drawPhrase(random, difficulty);
  return {
    ...solution,
    prompt: `Find the value.\n“${words}.”`,
    steps: [`Write it as ${expression}.`, ...solution.steps],
  };
}

function pickExpression(random, difficulty) {
  const { words, expression, solution, misread } = drawPhrase(random, difficulty);
  const ungrouped = expression.replace(/[()]/g, '');
  if ([ungrouped, ...misread].some((tile) => valueOf(tile) === solution.answer)) return null;
  return {
    prompt: `Which expression says this?\n“${words}.”`,
    answer: expression,
    tiles: misread,
    steps: [
      `The words treat ${/\((.+)\)/.exec(expression)[1]} as one amount, so it goes in parentheses.`,
      `That gives ${expression}.`,
    ],
    mistakes: {
      ignoresParentheses: ungrouped,
      reversesOrderOfWords: difficulty === 3 && misread[0],
    },
  };
}

const STORIES = [
  [
    [
      'Each gift bag has {a} pens and {b} pencils. How many things are in {c} bags?',
      '({a} + {b}) × {c}',
    ],
    [
      'A class of {N} splits into {a} equal teams. Then {b} parents join each team. How many people are on a team?',
      '{N} ÷ {a} + {b}',
    ],
  ],
  [
    [
      'A baker makes {N} rolls and keeps {a}. The rest go into bags of {b}. How many bags are filled?',
      '({N} − {a}) ÷ {b}',
    ],
    [
      'A ticket costs ${N}, but today each one is ${a} off. How many dollars do {b} tickets cost today?',
      '({N} − {a}) × {b}',
    ],
  ],
  [
    [
      '{a} girls and {b} boys share {c} boxes of {N} beads equally. How many beads does each child get?',
      '{c} × {N} ÷ ({a} + {b})',
    ],
    [
      'A roll has {N} feet of ribbon. Each gift takes {a} feet to wrap and {b} feet for a bow. How many feet are left after {c} gifts?',
      '{N} − {c} × ({a} + {b})',
    ],
  ],
];

function expressionStory(random, difficulty) {
  const [story, shape] = random.pick(level(difficulty, ...STORIES));
  const { expression, fill, solution } = drawExpression(random, difficulty, shape);
  return {
    ...solution,
    story: true,
    prompt: fill(story),
    steps: [`The story is ${expression}.`, ...solution.steps],
  };
}

function timesAsLarge(random, difficulty) {
  const [least, most] = level(difficulty, [11, 49], [120, 899], [1200, 8999]);
  const inside = [1, 2].map(() => num(random.int(least, most))).join(' + ');
  const times = random.int(2, level(difficulty, 3, 5, 9));
  const base = level(difficulty, 1, 2, random.int(3, 6));
  if (times === base) return null;
  const larger = `${times * base} × (${inside})`;
  const smaller = base > 1 ? `${base} × (${inside})` : inside;
  return {
    prompt: `${larger} is how many times as large as ${smaller}?`,
    figure: difficulty === 1 && {
      type: 'tape',
      rows: [{ parts: equalParts(1, inside) }, { parts: [{ size: times }], total: larger }],
    },
    answer: times,
    steps: [
      `There is no need to add. Think of ${inside} as one block.`,
      base > 1
        ? `Compare ${times * base} blocks with ${base} blocks: ${times * base} ÷ ${base} = ${times}.`
        : `The larger expression is ${times} of those blocks.`,
    ],
    mistakes: { subtractsInsteadOfDividing: times * base - base, givesKnownPart: times * base },
  };
}

export default {
  title: 'From words to expressions',
  standards: ['5.OA.A.2'],
  kinds: { valueOfWords, expressionStory, pickExpression, timesAsLarge },
};
