// Adding and subtracting stories for any measure. `ranges` bound the amounts at each difficulty,
// counted in `step`s.
import { level, plural } from '../../kit/index.js';
import { gapTape, inParts, measured, partsTape, unitLabel } from './amounts.js';

function drawAmounts(random, difficulty, { ranges, step = 1 }) {
  const amounts = [0, 1, 2].map(() => random.int(...level(difficulty, ...ranges)) * step);
  return new Set(amounts).size === amounts.length ? amounts : null;
}

/** Makes a kind from one telling for each difficulty. */
const storyKind = (tellings) => (options) => (random, difficulty) => {
  const amounts = drawAmounts(random, difficulty, options);
  if (!amounts) return null;
  const scene = random.pick(options.scenes);
  const [who, other] = random.people(2);
  const say = (amount) => measured(amount, scene.unit);
  const tell = level(difficulty, ...tellings);
  return {
    story: true,
    unit: unitLabel(scene.unit),
    ...tell({ ...scene, who, other, say, isMore: random.chance() }, amounts),
  };
};

function findWhatIsLeft({ who, say, stuff, uses }, [used, left]) {
  const start = used + left;
  return {
    prompt: `${who} has ${say(start)} of ${stuff}. ${who.They} ${uses} ${say(used)}. How much is left?`,
    figure: partsTape([used, left], left),
    answer: left,
    steps: [`Take the ${say(used)} away from the whole ${say(start)}.`, inParts(start, -used)],
    mistakes: { addsInsteadOfSubtracting: start + used, givesKnownPart: used },
  };
}

const findTheStart = ({ who, say, stuff, uses }, [used, left]) => ({
  prompt: `${who} ${uses} ${say(used)} of ${stuff}. Now ${who.they} has ${say(left)} left. How much did ${who.they} have at first?`,
  answer: used + left,
  steps: ['Put the part that is gone back with the part that is left.', inParts(left, used)],
  mistakes: { followsKeyWord: Math.abs(used - left) },
});

function findLeftAfterTwo({ who, other, say, stuff, uses }, [used, given, left]) {
  const start = used + given + left;
  return {
    prompt: `${who} has ${say(start)} of ${stuff}. ${who.They} ${uses} ${say(used)} and gives another ${say(given)} to ${other}. How much does ${who} have left?`,
    answer: left,
    steps: [
      `First find how much is gone: ${used} + ${given} = ${used + given}.`,
      `Take that from the ${say(start)}.`,
      inParts(start, -used - given),
    ],
    mistakes: { stopsAfterOneStep: [start - used, used + given, start - given] },
  };
}

/** Scenes are `{ stuff: 'ribbon', unit: 'inch', uses: 'cuts off' }`. */
export const leftOverStory = storyKind([findWhatIsLeft, findTheStart, findLeftAfterTwo]);

const QUALITIES = {
  long: { more: 'longer', less: 'shorter', is: (amount) => `is ${amount} long` },
  tall: { more: 'taller', less: 'shorter', is: (amount) => `is ${amount} tall` },
  heavy: { more: 'heavier', less: 'lighter', is: (amount) => `weighs ${amount}` },
};

function findTheGap({ who, other, say, thing, quality }, [lesser, gap]) {
  const { more, is } = QUALITIES[quality];
  const greater = lesser + gap;
  return {
    prompt: `${who}’s ${thing} ${is(say(greater))}. ${other}’s is ${say(lesser)}. How much ${more} is ${who}’s?`,
    figure: gapTape([who, other], [greater, lesser]),
    answer: gap,
    steps: [
      `Subtract to find the gap between ${lesser} and ${greater}.`,
      inParts(greater, -lesser),
    ],
    mistakes: { addsInsteadOfSubtracting: greater + lesser, givesAmountNotDifference: greater },
  };
}

/** With `isTurned`, the story says "longer" where the child has to subtract, or the reverse. */
const findTheOther = (isTurned) => (scene, amounts) => {
  const { who, other, say, thing, quality, isMore } = scene;
  const { more, less, is } = QUALITIES[quality];
  const [gap, lesser] = [Math.min(...amounts), Math.max(...amounts)];
  const [known, change] = isMore ? [lesser, gap] : [lesser + gap, -gap];
  const clue = isTurned
    ? `It is ${say(gap)} ${isMore ? less : more} than ${other}’s.`
    : `${other}’s is ${say(gap)} ${isMore ? more : less}.`;
  return {
    prompt: `${who}’s ${thing} ${is(say(known))}. ${clue} How ${quality} is ${other}’s ${thing}?`,
    answer: known + change,
    steps: [
      `Of the two ${plural(thing)}, ${other}’s is ${isMore ? `${more}, so add` : `${less}, so subtract`}.`,
      inParts(known, change),
    ],
    mistakes: {
      [isTurned ? 'followsKeyWord' : 'countsWrongWay']: known - change,
      givesKnownPart: gap,
    },
  };
};

/** Scenes are `{ thing: 'scarf', unit: 'inch', quality: 'long' }`. */
export const compareStory = storyKind([findTheGap, findTheOther(false), findTheOther(true)]);
