import { count, level, plural } from '../../kit/index.js';
import { equalPartsTape, measured } from './amounts.js';

function findTheTotal({ holder, stuff, unit, holders, each, total }) {
  return {
    prompt: `Each ${holder} holds ${measured(each, unit)} of ${stuff}. How much is in ${count(holders, holder)}?`,
    figure: equalPartsTape(holders, measured(each, unit), '?'),
    answer: total,
    steps: [`There are ${holders} equal amounts, so multiply.`, `${holders} × ${each} = ${total}`],
    mistakes: { picksWrongMeasureOperation: holders + each },
  };
}

function findEach({ who, holder, stuff, unit, holders, each, total }) {
  return {
    prompt: `${who} shares ${measured(total, unit)} of ${stuff} equally among ${count(holders, holder)}. It takes ${each + 12} minutes. How much is in each ${holder}?`,
    answer: each,
    steps: [
      'The minutes do not matter. Sharing equally means dividing.',
      `${total} ÷ ${holders} = ${each}, because ${holders} × ${each} = ${total}.`,
    ],
    mistakes: { picksWrongMeasureOperation: [total - holders, total + holders] },
  };
}

function findHowMany({ who, holder, stuff, unit, holders, each, total, used }) {
  return {
    prompt: `${who} has ${measured(total + used, unit)} of ${stuff} and uses ${measured(used, unit)}. The rest fills ${plural(holder)} that hold ${measured(each, unit)} each. How many ${plural(holder)} does it fill?`,
    answer: holders,
    unit: plural(holder),
    steps: [
      `Find the rest: ${total + used} − ${used} = ${total}.`,
      `Split it into groups of ${each}: ${total} ÷ ${each} = ${holders}.`,
    ],
    mistakes: { stopsAfterOneStep: total, picksWrongMeasureOperation: total - each },
  };
}

/** Multiplying and dividing a measure. Scenes are `{ holder: 'bag', stuff: 'soil', unit: 'kg' }`. */
export const equalAmountsStory = (scenes) => (random, difficulty) => {
  const scene = random.pick(scenes);
  const holders = random.int(...level(difficulty, [2, 5], [3, 9], [4, 9]));
  const each = random.int(...level(difficulty, [2, 6], [3, 9], [3, 8]));
  const tell = level(difficulty, findTheTotal, findEach, findHowMany);
  const facts = {
    ...scene,
    who: random.person(),
    holders,
    each,
    total: holders * each,
    used: random.int(5, 19),
  };
  return { story: true, unit: scene.unit, ...tell(facts) };
};
