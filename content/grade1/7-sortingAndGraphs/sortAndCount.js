import { count, level, list, plural, range, sum } from '../../kit/index.js';

/** Shapes to sort. The easiest are already in groups, and the others are mixed up. */
const onShapes = (ask) => (random, difficulty) => {
  const icons = random.sample(
    ['star', 'heart', 'circle', 'square', 'triangle'],
    level(difficulty, 2, 3, 3),
  );
  const sizes = random.sample(range(...level(difficulty, [2, 5], [2, 5], [3, 8])), icons.length);
  const groups = icons.map((icon, index) => ({ icon, name: plural(icon), size: sizes[index] }));
  const items = random.shuffle(groups).flatMap(({ icon, size }) => Array(size).fill({ icon }));
  if (items.length > 20) return null;
  const draft = ask(groups, random, difficulty);
  return (
    draft && {
      figure: { type: 'icons', items: difficulty === 1 ? items : random.shuffle(items) },
      ...draft,
    }
  );
};

const sizesOf = (groups) => groups.map(({ size }) => size);
const sortingStep = (groups) =>
  `Count one kind at a time: ${list(groups.map(({ icon, size }) => count(size, icon)))}.`;

const countOneKind = onShapes(([{ icon, name, size }, ...others]) => ({
  prompt: `How many ${name} are there?`,
  answer: size,
  steps: [
    `Look only at the ${name}.`,
    `Touch each ${icon} and count: ${range(1, size).join(', ')}.`,
  ],
  mistakes: { readsWrongCategory: sizesOf(others) },
}));

const compareTwoKinds = onShapes(([greater, lesser]) => {
  const gap = greater.size - lesser.size;
  if (gap < 0) return null;
  return {
    prompt: `How many more ${greater.name} than ${lesser.name}?`,
    answer: gap,
    steps: [
      sortingStep([greater, lesser]),
      `Match them up, and count the extra ones: ${greater.size} − ${lesser.size} = ${gap}.`,
    ],
    mistakes: {
      givesAmountNotDifference: greater.size,
      followsKeyWord: greater.size + lesser.size,
    },
  };
});

const takeOneKindStory = onShapes(([taken, ...rest], random) => {
  const left = sum(sizesOf(rest));
  return {
    story: true,
    prompt: `${random.person()} takes all the ${taken.name}. How many shapes are left?`,
    answer: left,
    steps: [
      `Skip the ${taken.name}.`,
      sortingStep(rest),
      rest.length > 1 && `${sizesOf(rest).join(' + ')} = ${left}`,
    ],
    mistakes: { givesKnownPart: taken.size, countsOnePart: sizesOf(rest) },
  };
});

const biggestGroup = onShapes((groups, random, difficulty) => {
  if (difficulty === 3) return null;
  const asksMost = difficulty === 1 || random.chance();
  const rising = groups.toSorted((one, other) => one.size - other.size);
  const [right, opposite] = asksMost ? [rising.at(-1), rising[0]] : [rising[0], rising.at(-1)];
  const superlative = asksMost ? 'biggest' : 'smallest';
  return {
    prompt: `Sort by shape. Which group has the ${asksMost ? 'most' : 'fewest'}?`,
    answer: right.name,
    tiles: groups.map(({ name }) => name),
    steps: [
      sortingStep(groups),
      `The ${superlative} number is ${right.size}, so pick the ${right.name}.`,
    ],
    mistakes: { swapsMostAndFewest: opposite.name },
  };
});

export default {
  title: 'Sort and count',
  standards: ['1.MD.C.4'],
  kinds: { countOneKind, compareTwoKinds, takeOneKindStory, biggestGroup },
  weights: { biggestGroup: 0.7 },
};
