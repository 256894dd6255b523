import { level, list, range } from '../../kit/index.js';
import { tapePart, tell } from '../../templates/calculations/index.js';
import { drawWithCommonFactor, withNumbers } from './sharedFactors.js';

const LARGEST = 12;

const kind = withNumbers((random, difficulty) => {
  const drawn = drawWithCommonFactor(random, [1, 2, 3, 4], [1, random.pick([5, LARGEST])]);
  const [least, most] = level(difficulty, [6, 15], [18, 30], [36, 90]);
  const fits = drawn?.numbers.every((number) => number > 1 && number <= LARGEST);
  return fits && drawn.multiple >= least && drawn.multiple <= most ? drawn : null;
});

function findLeast({ numbers, factor, multiple }, lead) {
  const [smaller, larger] = [Math.min(...numbers), Math.max(...numbers)];
  return {
    answer: multiple,
    steps: [
      lead,
      multiple === larger
        ? `Try the larger number first: ${smaller} goes into ${larger} evenly.`
        : `Count by ${larger}s until ${smaller} goes in evenly: ${range(larger, multiple, larger).join(', ')}.`,
      `${smaller} × ${multiple / smaller} = ${multiple}, so ${multiple} is the least common multiple.`,
    ],
    mistakes: { multipliesForLcm: smaller * larger, swapsGcfAndLcm: factor },
  };
}

const leastCommonMultiple = kind((drawn) => ({
  prompt: `What is the least common multiple of ${list(drawn.numbers)}?`,
  ...findLeast(drawn),
}));

const CYCLES = [
  [
    'minute',
    'One bus leaves every {A} and another every {B}. Both leave now. How soon will they next leave together?',
  ],
  [
    'day',
    '{who} swims every {A} and skates every {B}. {They} does both today. How soon will {they} next do both?',
  ],
  [
    'second',
    'A red light blinks every {A} and a green one every {B}. Both blink now. How soon will they next blink together?',
  ],
  [
    null,
    'Cups come in packs of {a} and lids in packs of {b}. {who} buys as many cups as lids. What is the least number of cups {they} can buy?',
    'cup',
  ],
];

const togetherAgainStory = kind((drawn, random) => ({
  ...tell(random, random.pick(CYCLES), drawn.numbers),
  ...findLeast(
    drawn,
    `You need the first number that is a multiple of both ${list(drawn.numbers)}.`,
  ),
}));

const rowsOfBlocks = kind((drawn) => {
  const [shorter, longer] = drawn.numbers.toSorted((one, other) => one - other);
  if (drawn.multiple === longer) return null;
  const row = (length) => ({ parts: Array(2).fill(tapePart(length)) });
  return {
    prompt: 'Each row keeps repeating its own blocks. At what length do their ends first line up?',
    figure: { type: 'tape', rows: drawn.numbers.map(row) },
    ...findLeast(drawn, `The rows end on multiples of ${shorter} and of ${longer}.`),
  };
});

const pickCommonMultiple = kind(({ numbers, factor, multiple }, random) => {
  const answer = multiple * random.int(1, 2);
  const [first, second] = numbers;
  const nearMisses = [answer + first, answer - second, answer - first, answer + second];
  return {
    prompt: `Which number is a multiple of both ${list(numbers)}?`,
    answer,
    tiles: random.shuffle(nearMisses.filter((number) => number % multiple)),
    steps: [
      'Both numbers must go into it evenly.',
      `${first} × ${answer / first} = ${answer} and ${second} × ${answer / second} = ${answer}.`,
    ],
    mistakes: { swapsFactorAndMultiple: factor > 1 && factor },
  };
});

export default {
  title: 'Least common multiple',
  standards: ['6.NS.B.4'],
  kinds: { leastCommonMultiple, togetherAgainStory, rowsOfBlocks, pickCommonMultiple },
  weights: { rowsOfBlocks: 0.7, pickCommonMultiple: 0.5 },
};
