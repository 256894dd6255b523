import { capitalize, plural, range } from '../../kit/index.js';
import { howToDivide } from '../../templates/division/working.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { equalParts } from '../../templates/multiplication/scenes.js';
import { howToMultiply, minusFact, sumFact } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 4), range(3, 8)],
  [range(4, 8), range(6, 9)],
  [range(3, 8), range(11, 16)],
);

function comparison(random, difficulty) {
  const [times, small] = draw(random, difficulty);
  const [one, other] = random.people(2);
  return { times, small, large: times * small, one, other, items: plural(random.thing()) };
}

function largerAmountStory(random, difficulty) {
  const { times, small, large, one, other, items } = comparison(random, difficulty);
  const asksForBoth = difficulty === 3;
  return {
    story: true,
    prompt: `${one} has ${small} ${items}. ${other} has ${times} times as many. How many ${asksForBoth ? 'do they have together' : `does ${other} have`}?`,
    figure: difficulty === 1 && {
      type: 'tape',
      rows: [
        { name: one.name, parts: equalParts(1, small) },
        { name: other.name, parts: equalParts(times), total: '?' },
      ],
    },
    answer: asksForBoth ? large + small : large,
    steps: [
      `${other} has ${times} groups of ${small}.`,
      howToMultiply(times, small),
      asksForBoth && `Together: ${sumFact(large, small)}.`,
    ],
    mistakes: { stopsAfterOneStep: large, addsInsteadOfMultiplying: small + times },
  };
}

function smallerAmountStory(random, difficulty) {
  const { times, small, large, one, other, items } = comparison(random, difficulty);
  const asksForGap = difficulty === 3;
  return {
    story: true,
    prompt: `${other} has ${large} ${items}, ${times} times as many as ${one}. How many ${asksForGap ? `more does ${other} have than ${one}` : `does ${one} have`}?`,
    figure: !asksForGap && {
      type: 'tape',
      rows: [
        { name: other.name, parts: equalParts(times), total: large },
        { name: one.name, parts: equalParts(1, '?') },
      ],
    },
    answer: asksForGap ? large - small : small,
    steps: [
      `${large} is ${times} groups of what ${one} has, so divide.`,
      howToDivide(times, small),
      asksForGap && `The difference is ${minusFact(large, small)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: small,
      swapsMultiplyAndDivide: large * times,
      subtractsInsteadOfDividing: large - times,
    },
  };
}

function howManyTimes(random, difficulty) {
  const { times, small, large } = comparison(random, difficulty);
  const thing = random.pick(['rope', 'ribbon', 'path', 'fence']);
  const bar = (name, size) => ({ name, parts: [{ size, label: `${size} ft` }] });
  return {
    prompt: `${capitalize(thing)} B is how many times as long as ${thing} A?`,
    figure: { type: 'tape', rows: [bar('A', small), bar('B', large)] },
    answer: times,
    steps: [`Find how many ${small}s fit into ${large}.`, howToDivide(small, times)],
    mistakes: { subtractsInsteadOfDividing: large - small },
  };
}

function comparisonInWords(random, difficulty) {
  const { times, small, large } = comparison(random, difficulty);
  if (difficulty === 1) {
    return {
      prompt: `What number is ${times} times as much as ${small}?`,
      answer: large,
      steps: [
        `“${times} times as much as ${small}” means ${times} × ${small}.`,
        howToMultiply(times, small),
      ],
      mistakes: { addsInsteadOfMultiplying: times + small },
    };
  }
  return {
    prompt: `${large} is ${times} times as much as what number?`,
    answer: small,
    steps: [`As an equation, this is ${large} = ${times} × ?`, howToDivide(times, small)],
    mistakes: { swapsMultiplyAndDivide: large * times, subtractsInsteadOfDividing: large - times },
  };
}

export default {
  title: 'Times as many',
  standards: ['4.OA.A.1', '4.OA.A.2'],
  kinds: { largerAmountStory, howManyTimes, smallerAmountStory, comparisonInWords },
};
