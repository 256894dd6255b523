import { an, level, plural } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { minusFact, sumFact } from '../../templates/multiplication/working.js';
import { tapePart } from '../../templates/patterns/twoStepTapes.js';
import { drawFact } from './facts.js';

function poolAndPackStory(random, difficulty) {
  const [size, bags] = drawFact(random, difficulty);
  const total = size * bags;
  const first = random.int(Math.ceil(total / 3), total - 2);
  const people = random.people(2).map(String);
  const fruit = plural(random.thing('fruit'));
  return {
    story: true,
    prompt: `${people.join(' and ')} put all their ${fruit} in bags of ${size}. How many bags do they fill?`,
    figure: {
      type: 'table',
      header: ['Name', 'Picked'],
      rows: [
        [people[0], first],
        [people[1], total - first],
      ],
    },
    answer: bags,
    steps: [
      `Put the ${fruit} together: ${sumFact(first, total - first)}.`,
      `Make groups of ${size}: ${divideFact(total, size)}.`,
    ],
    mistakes: { stopsAfterOneStep: total, subtractsInsteadOfDividing: total - size },
  };
}

function savingStory(random, difficulty) {
  const [weeks, weekly] = drawFact(random, difficulty);
  const saved = random.int(...level(difficulty, [2, 6], [5, 15], [13, 19]));
  const price = saved + weeks * weekly;
  const who = random.person();
  const wish = random.pick(
    level(difficulty, ['kite', 'book'], ['game', 'backpack'], ['scooter', 'tent']),
  );
  return {
    story: true,
    prompt: `${who} wants ${an(wish)} that costs $${price}. ${who.They} has $${saved} and saves $${weekly} each week. How many weeks until ${who.they} has enough?`,
    answer: weeks,
    steps: [
      `Find what is still needed: ${minusFact(price, saved)}.`,
      `Each week brings $${weekly}: ${divideFact(price - saved, weekly)}.`,
    ],
    mistakes: { stopsAfterOneStep: price - saved, ignoresStartingValue: Math.ceil(price / weekly) },
  };
}

function numberRiddle(random, difficulty) {
  const [factor, secret] = drawFact(random, difficulty);
  const product = factor * secret;
  const change = random.int(2, level(difficulty, 5, 12, 25));
  const subtracts = difficulty === 3;
  const result = subtracts ? product - change : product + change;
  return {
    prompt: `I think of a number. I multiply it by ${factor}, then ${subtracts ? 'subtract' : 'add'} ${change}. I get ${result}. What is my number?`,
    answer: secret,
    steps: [
      `Work backward. Undo the last step: ${(subtracts ? sumFact : minusFact)(result, change)}.`,
      `Undo the multiplying: ${divideFact(product, factor)}.`,
    ],
    mistakes: { stopsAfterOneStep: product, repeatsOperation: result * factor + result - product },
  };
}

export default {
  title: 'Two steps with division',
  standards: ['3.OA.D.8'],
  kinds: { poolAndPackStory, tapePart: tapePart(drawFact), savingStory, numberRiddle },
};
