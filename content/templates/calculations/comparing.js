// Comparing fractions or decimals. `draw(random, difficulty, size)` gives a lineup of numbers:
// `{ numbers, keys, steps, picture, misreadings }`. A misreading is the size that a child with
// that mistake sees in a number.
import { level, list } from '../../kit/index.js';
import { shortUnit, suitsUnit, tell, withPicture } from './stories.js';

const SIGNS = ['<', '=', '>'];
const signFor = (order) => SIGNS[Math.sign(order) + 1];

const rising = (numbers) => numbers.toSorted((one, other) => one.value.compare(other.value));
const allDiffer = (values) => new Set(values).size === values.length;

/** What each misreading makes of the numbers, where it tells them all apart. */
function misread({ numbers, misreadings }, answerFrom) {
  const answers = Object.entries(misreadings).map(([mistake, sizeOf]) => {
    const order = numbers.toSorted((one, other) => sizeOf(one) - sizeOf(other));
    return [mistake, allDiffer(numbers.map(sizeOf)) && answerFrom(order)];
  });
  return Object.fromEntries(answers);
}

function drawDistinct(draw, ...request) {
  const lineup = draw(...request);
  return lineup && allDiffer(lineup.numbers.map(({ value }) => value.toFraction())) ? lineup : null;
}

function solveInOrder(lineup, answerFrom) {
  const order = rising(lineup.numbers);
  return {
    answer: answerFrom(order),
    keys: lineup.keys,
    steps: [...lineup.steps, `So ${order.join(' < ')}.`],
    mistakes: misread(lineup, answerFrom),
  };
}

const lineupSize = (difficulty) => level(difficulty, 3, 3, 4);
const extreme = (wantsMost) => (order) => `${order.at(wantsMost ? -1 : 0)}`;

export const chooseTheSign = (draw) => (random, difficulty) => {
  const lineup = draw(random, difficulty, 2);
  if (!lineup) return null;
  const [left, right] = lineup.numbers;
  const order = left.value.compare(right.value);
  const misjudged = Object.entries(lineup.misreadings).map(([mistake, sizeOf]) => [
    mistake,
    signFor(sizeOf(left) - sizeOf(right)),
  ]);
  return {
    prompt: `Which sign makes it true?\n${left} ? ${right}`,
    figure: difficulty === 1 && lineup.picture,
    choices: SIGNS,
    answer: signFor(order),
    steps: [...lineup.steps, `So ${left} ${signFor(order)} ${right}.`],
    mistakes: { ...Object.fromEntries(misjudged), flipsComparisonSign: signFor(-order) },
  };
};

export const typeTheExtreme = (draw) => (random, difficulty) => {
  const lineup = drawDistinct(draw, random, difficulty, lineupSize(difficulty));
  const wantsMost = random.chance();
  return (
    lineup && {
      prompt: `Type the ${wantsMost ? 'greatest' : 'least'} of these numbers: ${list(lineup.numbers)}.`,
      figure: difficulty === 1 && lineup.picture,
      ...solveInOrder(lineup, extreme(wantsMost)),
    }
  );
};

export const pickTheOrder = (draw) => (random, difficulty) => {
  const lineup = drawDistinct(draw, random, difficulty, 3);
  if (!lineup) return null;
  const isFalling = difficulty > 1 && random.chance();
  const write = (order) => (isFalling ? order.toReversed() : order).join(', ');
  return {
    prompt: `Which list goes from ${isFalling ? 'greatest to least' : 'least to greatest'}?`,
    figure: difficulty === 1 && lineup.picture,
    ...solveInOrder(lineup, write),
    tiles: Array.from({ length: 12 }, () => random.shuffle(lineup.numbers).join(', ')),
  };
};

/** Scenes are `[unit, text, wordForMost, wordForLeast]`, and the text asks for “the {which} …”. */
const extremeStory = (sizeAt, present) => (draw, scenes) => (random, difficulty) => {
  const lineup = drawDistinct(draw, random, difficulty, sizeAt(difficulty));
  const [unit, text, most, least] = random.pick(scenes);
  if (!lineup || !suitsUnit(unit, lineup.numbers)) return null;
  // Nobody reads for 4/4 of an hour.
  if (lineup.numbers.some(({ value }) => value.d === 1n)) return null;
  const wantsMost = random.chance();
  const scene = [unit, text.replace('{which}', wantsMost ? most : least)];
  return {
    ...present(scene, lineup, random, difficulty),
    ...solveInOrder(lineup, extreme(wantsMost)),
  };
};

export const compareStory = extremeStory(
  () => 3,
  (scene, { numbers, picture }, random, difficulty) =>
    withPicture(tell(random, scene, numbers, difficulty === 3), picture, difficulty),
);

export const compareInTable = extremeStory(lineupSize, ([unit, prompt], { numbers }, random) => ({
  story: true,
  prompt,
  figure: {
    type: 'table',
    header: random.people(numbers.length).map(String),
    rows: [numbers.map(String)],
  },
  unit: shortUnit(unit),
}));
