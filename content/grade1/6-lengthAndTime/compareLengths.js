import { level, range } from '../../kit/index.js';
import { compareStory } from '../../templates/measurement/amountStories.js';
import { LOOKS, twoOverBlocks } from './blocks.js';

/** Lettered things in a random order. The harder the problem, the closer their lengths. */
function lineUp(random, difficulty, size) {
  const shortest = random.int(3, 6);
  const gap = level(difficulty, 4, 2, 1);
  const look = random.pick(LOOKS);
  const objects = random
    .shuffle(range(shortest, shortest + gap * (size - 1), gap))
    .map((length, index) => ({ length, look, label: 'ABCD'[index] }));
  const rising = objects
    .toSorted((one, other) => one.length - other.length)
    .map(({ label }) => label);
  const fromLongest = random.chance();
  return {
    look,
    figure: { type: 'lengths', objects },
    order: fromLongest ? rising.toReversed() : rising,
    ends: fromLongest ? ['longest', 'shortest'] : ['shortest', 'longest'],
    steps: [
      'They all start at the same place. Look at where they end.',
      `The first to end is ${rising[0]}, the shortest. The last to end is ${rising.at(-1)}, the longest.`,
    ],
  };
}

function pickByLength(random, difficulty) {
  const { look, order, ends, ...shown } = lineUp(random, difficulty, level(difficulty, 3, 3, 4));
  return {
    ...shown,
    prompt: `Which ${look} is the ${ends[0]}?`,
    answer: order[0],
    choices: order.toSorted(),
    mistakes: { swapsLongerAndShorter: order.at(-1) },
  };
}

function orderByLength(random, difficulty) {
  const { figure, steps, order, ends } = lineUp(random, difficulty, 3);
  const [first, middle, last] = order;
  return {
    prompt: `Put them in order from ${ends[0]} to ${ends[1]}.`,
    figure,
    answer: order.join(', '),
    tiles: [`${first}, ${last}, ${middle}`, `${last}, ${first}, ${middle}`],
    steps: [...steps, `Put ${middle} in the middle.`],
    mistakes: { swapsLongerAndShorter: order.toReversed().join(', ') },
  };
}

function blocksLonger(random, difficulty) {
  const longer = random.int(...level(difficulty, [5, 7], [8, 10], [11, 14]));
  const shorter = random.int(3, longer - 2);
  const asksShorter = difficulty > 1 && random.chance();
  return {
    prompt: asksShorter ? 'How much shorter is B than A?' : 'How much longer is A than B?',
    figure: twoOverBlocks([longer, shorter], random.sample(LOOKS, 2)),
    answer: longer - shorter,
    unit: 'blocks',
    steps: [
      `Count ${longer} blocks for A and ${shorter} blocks for B.`,
      `Count the blocks that stick out: ${longer} − ${shorter} = ${longer - shorter}.`,
    ],
    mistakes: {
      givesAmountNotDifference: [longer, shorter],
      addsInsteadOfSubtracting: longer + shorter,
    },
  };
}

function heightClues(random, difficulty) {
  if (difficulty === 1) return null;
  const [tall, middle, short] = random.people(3).map(String);
  const second =
    difficulty === 2 ? `${middle} is taller than ${short}.` : `${short} is shorter than ${middle}.`;
  const asksTallest = random.chance();
  return {
    story: true,
    prompt: `${tall} is taller than ${middle}.\n${second}\nWho is the ${asksTallest ? 'tallest' : 'shortest'}?`,
    answer: asksTallest ? tall : short,
    tiles: [middle],
    steps: [
      `${middle} is shorter than ${tall} and taller than ${short}, so ${middle} is in the middle.`,
      `From tall to short: ${tall}, ${middle}, ${short}.`,
    ],
    mistakes: { swapsLongerAndShorter: asksTallest ? short : tall },
  };
}

const longerStory = compareStory({
  ranges: [
    [2, 5],
    [2, 7],
    [3, 10],
  ],
  scenes: [
    { thing: 'train', unit: 'cube', quality: 'long' },
    { thing: 'tower', unit: 'block', quality: 'tall' },
    { thing: 'stick', unit: 'clip', quality: 'long' },
    { thing: 'plant', unit: 'cube', quality: 'tall' },
  ],
});

export default {
  title: 'Longer and shorter',
  standards: ['1.MD.A.1', '1.MD.A.2'],
  kinds: { blocksLonger, pickByLength, longerStory, orderByLength, heightClues },
  weights: { pickByLength: 0.6, orderByLength: 0.5, heightClues: 0.6 },
};
