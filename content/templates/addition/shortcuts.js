// Mental methods for three-digit numbers. The second number of each fact is just under a round one.
import { roundTo } from '../placeValue/roundingMethod.js';
import { template } from './facts.js';
import { minus, plus } from './methods.js';

function friendlyWork({ first, second, total }, isSum) {
  const friendly = roundTo(second, 10);
  const extra = friendly - second;
  const [start, answer] = isSum ? [first, total] : [total, first];
  const rough = isSum ? start + friendly : start - friendly;
  return {
    question: `${start} ${isSum ? '+' : '−'} ${second}`,
    roughly: (isSum ? plus : minus)(start, friendly),
    rough,
    extra,
    answer,
    mending: isSum
      ? `That adds ${extra} too many, so take ${extra} off: ${minus(rough, extra)}.`
      : `That takes ${extra} too many, so put ${extra} back: ${plus(rough, extra)}.`,
    mistakes: { adjustsWrongWay: 2 * rough - answer, forgetsToAdjust: rough },
  };
}

export const friendlyNumber = template((fact, random, difficulty) => {
  const { question, roughly, answer, mending, mistakes } = friendlyWork(fact, random.chance());
  return {
    prompt: `${difficulty === 1 ? roughly : 'Use a friendly number, then adjust.'}\n${question} = ?`,
    answer,
    steps: [`Start with ${roughly}.`, mending],
    mistakes,
  };
});

export const nextMove = template((fact, random) => {
  const isSum = random.chance();
  const { question, roughly, rough, extra, mending } = friendlyWork(fact, isSum);
  const who = random.person();
  const [add, subtract] = [`${rough} + ${extra}`, `${rough} − ${extra}`];
  return {
    prompt: `To find ${question}, ${who} starts with ${roughly}. What should ${who.they} do next?`,
    answer: isSum ? subtract : add,
    tiles: [`${rough} + ${10 - extra}`, `${rough} − ${10 - extra}`],
    steps: [`${who} used ${fact.second + extra} in place of ${fact.second}.`, mending],
    mistakes: { adjustsWrongWay: isSum ? add : subtract },
  };
});
