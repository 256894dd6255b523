import { capitalize, count, inWords, level, plural, range } from '../../kit/index.js';

// Each kind takes the numbers of equal parts that its grade knows.

const SHARES = { 2: 'half', 3: 'third', 4: 'fourth' };
const FOODS = ['pizza', 'pie', 'pancake', 'waffle', 'cake', 'sandwich'];
const UNEQUAL = {
  2: [
    [1, 2],
    [3, 1],
  ],
  3: [
    [1, 1, 2],
    [3, 2, 1],
  ],
  4: [
    [1, 1, 2, 3],
    [3, 1, 1, 3],
  ],
};

const anyShape = (random) => random.pick(['circle', 'square', 'bar']);
const cut = (shape, ...wholes) => ({ type: 'fractions', shape, wholes });
const shareWord = (random, parts) =>
  parts === 4 && random.chance(0.4) ? 'quarter' : SHARES[parts];
const meaning = (word, parts) => `${capitalize(plural(word))} are ${parts} equal parts of a whole.`;
const repeatedSum = (times, each) => `${Array(times).fill(each).join(' + ')} = ${times * each}`;

const countShares = (cuts) => (random, difficulty) => {
  const parts = random.pick(cuts);
  const word = shareWord(random, parts);
  const wholes = level(difficulty, 1, 1, random.int(2, 3));
  const filled = difficulty === 2 ? random.int(1, parts - 1) : 0;
  const answer = wholes * parts - filled;
  return {
    prompt: level(
      difficulty,
      'How many equal parts?',
      `How many more ${plural(word)} will fill it in?`,
      `How many ${plural(word)} in all?`,
    ),
    figure: cut(anyShape(random), ...Array(wholes).fill({ parts, filled })),
    answer,
    steps: [
      meaning(word, parts),
      level(
        difficulty,
        `Touch each part: ${range(1, parts).join(', ')}.`,
        `Take away what is filled in: ${parts} − ${filled} = ${answer}.`,
        repeatedSum(wholes, parts),
      ),
    ],
    mistakes: level(
      difficulty,
      { countsCutsNotParts: parts - 1 },
      { namesTheOtherParts: filled },
      { countsOnePart: parts },
    ),
  };
};

const cuttingStory = (cuts) => (random, difficulty) => {
  const [who, food, parts] = [random.person(), random.pick(FOODS), random.pick(cuts)];
  const word = shareWord(random, parts);
  const wholes = level(difficulty, 1, random.int(2, 4), random.int(1, 3));
  const pieces = wholes * parts;
  const eaten = difficulty === 3 ? random.int(1, Math.min(3, pieces - 1)) : 0;
  const question = eaten
    ? `${who.They} eats ${count(eaten, 'piece')}. How many pieces are left?`
    : 'How many pieces are there?';
  return {
    story: true,
    prompt: `${who} cuts ${count(wholes, food)} into ${plural(word)}. ${question}`,
    answer: pieces - eaten,
    steps: [
      meaning(word, parts),
      wholes > 1 ? repeatedSum(wholes, parts) : `So there are ${parts} pieces.`,
      eaten && `${pieces} − ${eaten} = ${pieces - eaten}`,
    ],
    mistakes: eaten
      ? { stopsAfterOneStep: pieces }
      : { countsOnePart: parts, countsCutsNotParts: pieces - wholes },
  };
};

const pickEqualShares = (cuts) => (random, difficulty) => {
  const parts = random.pick(cuts);
  const word = shareWord(random, parts);
  const shape = anyShape(random);
  const tile = (sizes) => cut(difficulty === 1 ? shape : anyShape(random), { parts: sizes });
  return {
    prompt: `Which one shows ${plural(word)}?`,
    answer: tile(parts),
    tiles: [2, 3, 4].filter((other) => other !== parts).map(tile),
    steps: [meaning(word, parts), `Find ${parts} parts that are the same size.`],
    mistakes: {
      ignoresEqualParts: random.sample(UNEQUAL[parts], level(difficulty, 1, 1, 2)).map(tile),
    },
  };
};

function shareName(filled, parts) {
  return filled === parts ? 'the whole' : `${inWords(filled)} ${plural(SHARES[parts], filled)}`;
}

const nameTheShare = (cuts) => (random, difficulty) => {
  const parts = random.pick(cuts);
  const filled = level(difficulty, 1, random.pick([1, parts]), parts - 1);
  const others = cuts.flatMap((other) =>
    [1, other - 1, other].map((some) => shareName(some, other)),
  );
  return {
    prompt: 'How much is filled in?',
    figure: cut(anyShape(random), {
      parts,
      filled: difficulty === 1 ? [0] : random.sample(range(0, parts - 1), filled).sort(),
    }),
    answer: shareName(filled, parts),
    tiles: random.shuffle(others),
    steps: [
      `There are ${parts} equal parts, so each is one ${SHARES[parts]}.`,
      `With ${filled} filled in, that is ${shareName(filled, parts)}.`,
    ],
    mistakes: { namesTheOtherParts: filled < parts && shareName(parts - filled, parts) },
  };
};

const biggerShare = (cuts) => (random, difficulty) => {
  if (difficulty === 1) return null;
  const [people, parts] = [random.people(2), random.sample(cuts, 2)];
  const size = random.pick(['bigger', 'smaller']);
  const winner = parts[0] < parts[1] === (size === 'bigger') ? 0 : 1;
  const [first, second] = parts.map((each) => plural(SHARES[each]));
  const food = random.pick(FOODS);
  return {
    story: true,
    prompt: `Two ${plural(food)} are the same size. ${people[0]} cuts one into ${first}. ${people[1]} cuts one into ${second}. Who has ${size} pieces?`,
    answer: people[winner].name,
    choices: people.map(String),
    steps: [
      `${people[0]} makes ${parts[0]} pieces. ${people[1]} makes ${parts[1]}.`,
      `More pieces means smaller pieces, so ${people[winner]} has the ${size} ones.`,
    ],
    mistakes: { morePiecesAreBigger: people[1 - winner].name },
  };
};

export const equalShares = (cuts) => ({
  kinds: {
    countShares: countShares(cuts),
    cuttingStory: cuttingStory(cuts),
    pickEqualShares: pickEqualShares(cuts),
    nameTheShare: nameTheShare(cuts),
    biggerShare: biggerShare(cuts),
  },
  weights: { pickEqualShares: 0.5, nameTheShare: 0.4, biggerShare: 0.3 },
});
