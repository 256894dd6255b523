import { level, list, plural, range } from '../../kit/index.js';
import { pickIcon } from '../../templates/multiplication/scenes.js';
import { countBy, sumFact } from '../../templates/multiplication/working.js';

const PARITY = ['even', 'odd'];

const drawAmount = (random, difficulty) =>
  random.int(...level(difficulty, [4, 10], [9, 15], [13, 20]));

function pairing(amount) {
  const pairs = Math.floor(amount / 2);
  return {
    answer: pairs,
    steps: [
      `Count by 2s: ${countBy(2, pairs)}.`,
      `That is ${pairs} pairs, with ${amount % 2 ? 'one' : 'none'} left over. So ${amount} is ${PARITY[amount % 2]}.`,
    ],
    mistakes: {
      misreadsRemainder: amount % 2 === 1 && pairs + 1,
      swapsGroupsAndSize: 2,
      offByOneGroup: [pairs - 1, pairs + 1],
    },
  };
}

function makePairs(random, difficulty) {
  const count = drawAmount(random, difficulty);
  const icon = pickIcon(random);
  return {
    prompt: `A pair is 2. How many pairs of ${plural(icon)} can you make?`,
    figure: { type: 'counters', groups: [{ count, icon }], paired: difficulty === 1 },
    ...pairing(count),
  };
}

function partnerStory(random, difficulty) {
  const amount = drawAmount(random, difficulty);
  const girls = difficulty === 3 && random.int(5, 9);
  const { steps, ...key } = pairing(amount);
  const activity = random.pick(['dance', 'play catch', 'read', 'race']);
  return {
    story: true,
    prompt: `${girls ? `${girls} girls and ${amount - girls} boys` : `${amount} children`} get into teams of 2 to ${activity}. How many full teams can they make?`,
    steps: [girls && `Count the children: ${sumFact(girls, amount - girls)}.`, ...steps],
    ...key,
  };
}

function oddOrEven(random, difficulty) {
  const amount = drawAmount(random, difficulty);
  const part = difficulty === 3 && random.int(6, 9);
  const choices = ['Even', 'Odd'];
  return {
    prompt: `Is ${part ? `${part} + ${amount - part}` : amount} even or odd?`,
    figure: !part && { type: 'counters', groups: [{ count: amount }], paired: difficulty === 1 },
    choices,
    answer: choices[amount % 2],
    steps: [part && `${sumFact(part, amount - part)}.`, ...pairing(amount).steps],
    mistakes: { mixesOddAndEven: choices },
  };
}

function nextOddOrEven(random, difficulty) {
  const start = drawAmount(random, difficulty);
  const parity = difficulty === 1 ? start % 2 : random.int(0, 1);
  const direction = difficulty === 3 ? -1 : 1;
  const distance = start % 2 === parity ? 2 : 1;
  const answer = start + direction * distance;
  const side = direction > 0 ? 'after' : 'before';
  return {
    prompt: `What ${PARITY[parity]} number comes just ${side} ${start}?`,
    answer,
    steps: [
      `An ${PARITY[parity]} number ends in ${list(range(parity, 8 + parity, 2), 'or')}.`,
      `The nearest one ${side} ${start} is ${answer}.`,
    ],
    mistakes: {
      mixesOddAndEven: start + direction * (3 - distance),
      countsWrongWay: start - direction * distance,
    },
  };
}

function findTheOddOne(random, difficulty) {
  const parity = random.int(0, 1);
  const numbers = range(...level(difficulty, [1, 9], [5, 16], [10, 20]));
  const answer = random.pick(numbers.filter((number) => number % 2 === parity));
  const others = random.sample(
    numbers.filter((number) => number % 2 !== parity),
    3,
  );
  return {
    prompt: `Type the number that is ${PARITY[parity]}.\n${random.shuffle([answer, ...others]).join(', ')}`,
    answer,
    steps: [
      'Look at the ones digit of each number.',
      `${answer} has ${answer % 10} in the ones place, so it is ${PARITY[parity]}. The others are ${PARITY[1 - parity]}.`,
    ],
    mistakes: { mixesOddAndEven: others },
  };
}

export default {
  title: 'Odd and even',
  standards: ['2.OA.C.3'],
  kinds: { makePairs, partnerStory, oddOrEven, nextOddOrEven, findTheOddOne },
};
