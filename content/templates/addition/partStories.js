// Stories in which nothing changes: parts make a whole, or two amounts are compared.
import { agree, count, list, plural, sum } from '../../kit/index.js';
import { story } from './changeStories.js';
import { columnSum } from './columnMethod.js';
import { addingThree, bond, otherPart } from './equations.js';
import { template } from './facts.js';
import { adding, because, subtracting } from './methods.js';
import { partsTape } from './pictures.js';
import { setFor } from './scenes.js';

export const wholeStory = template((fact, random, difficulty) => {
  const { first, second, total } = fact;
  const [holder, noun, oneSort, otherSort] = setFor(random, total);
  return {
    ...story(
      `${holder} has ${count(first, `${oneSort} ${noun}`)} and ${count(second, `${otherSort} ${noun}`)}.`,
      `How many ${plural(noun)} in all?`,
    ),
    figure: difficulty === 1 && (total > 20 ? partsTape(fact, 'total') : bond('?', first, second)),
    ...because(`Put the two parts together: ${first} + ${second}.`, adding(first, second)),
  };
});

export const partStory = template((fact, random, difficulty) => {
  const { first, total } = fact;
  const [holder, noun, oneSort, otherSort] = setFor(random, total);
  return {
    ...story(
      `${holder} has ${count(total, noun)}.`,
      `${first} ${agree(first, 'is', 'are')} ${oneSort}. The rest are ${otherSort}.`,
      `How many are ${otherSort}?`,
    ),
    figure: difficulty === 1 && (total > 20 ? partsTape(fact, 'second') : bond(total, first, '?')),
    ...otherPart(first, total),
  };
});

const thingsToCompare = (random, total) =>
  total > 20 ? random.thing() : random.thing(random.pick(['toy', 'fruit', 'collected']));

/** Two bars, one for each child. The shorter has a dashed gap up to the longer. */
function compareTape([more, fewer], fact, asked) {
  const part = (name) => ({ size: fact[name], label: name === asked ? '?' : fact[name] });
  const rows = [
    { name: more.name, parts: [part('total')] },
    { name: fewer.name, parts: [part('first'), { ...part('second'), empty: true }] },
  ];
  return { type: 'tape', rows };
}

export const gapStory = template((fact, random, difficulty) => {
  const { first, total } = fact;
  const [more, fewer] = random.people(2);
  const noun = thingsToCompare(random, total);
  const question = difficulty === 3 ? `fewer does ${fewer}` : `more does ${more}`;
  return {
    ...story(
      ...random.shuffle([
        `${more} has ${count(total, noun)}.`,
        `${fewer} has ${count(first, noun)}.`,
      ]),
      `How many ${question} have?`,
    ),
    figure: difficulty === 1 && compareTape([more, fewer], fact, 'second'),
    ...because(`Find the gap between ${first} and ${total}.`, subtracting(total, first), {
      followsKeyWord: difficulty < 3 && total + first,
      givesKnownPart: difficulty === 3 ? first : total,
    }),
  };
});

/** The gap is known. At the hardest difficulty "more" means subtract, and "fewer" means add. */
export const moreOrFewerStory = template((fact, random, difficulty) => {
  const { first, second, total } = fact;
  const [more, fewer] = random.people(2);
  const noun = thingsToCompare(random, total);
  const asksLarger = random.chance();
  const [known, asked] = asksLarger ? [fewer, more] : [more, fewer];
  const gapOf = (who) => `${second} ${who === more ? 'more' : 'fewer'}`;
  return {
    ...story(
      `${known} has ${count(asksLarger ? first : total, noun)}.`,
      difficulty === 3
        ? `That is ${gapOf(known)} than ${asked} has.`
        : `${asked} has ${gapOf(asked)} than ${known}.`,
      `How many does ${asked} have?`,
    ),
    figure: difficulty === 1 && compareTape([more, fewer], fact, asksLarger ? 'total' : 'first'),
    ...because(
      `${asked} is the one with ${asksLarger ? 'more, so add' : 'fewer, so take away'} ${second}.`,
      asksLarger ? adding(first, second) : subtracting(total, second),
      { followsKeyWord: difficulty === 3 && (asksLarger ? first - second : total + second) },
    ),
  };
});

const ROUNDS = [
  { does: 'picks', noun: 'apple' },
  { does: 'finds', noun: 'shell' },
  { does: 'makes', noun: 'card' },
  { does: 'plants', noun: 'seed' },
  { does: 'reads', noun: 'page' },
  { does: 'scores', noun: 'point' },
];

export const severalPartsStory = template((numbers, random) => {
  const { does, noun } = random.pick(ROUNDS);
  const turns = random
    .people(numbers.length)
    .map((who, at) => `${who} ${does} ${at ? numbers[at] : count(numbers[at], noun)}`);
  return {
    ...story(`${list(turns)}.`, `How many ${plural(noun)} in all?`),
    ...(sum(numbers) > 20 ? columnSum(numbers) : addingThree(numbers)),
  };
});
