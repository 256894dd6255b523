import { exact } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { equalParts } from '../../templates/multiplication/scenes.js';
import { minusFact, sumFact, timesFact } from '../../templates/multiplication/working.js';
import { collectionScene, drawRatio } from '../../templates/ratios/scenes.js';

const ratioTape = (names, terms, [firstTotal, secondTotal, total]) => ({
  type: 'tape',
  rows: [firstTotal, secondTotal].map((rowTotal, index) => ({
    name: String(names[index]),
    parts: equalParts(terms[index]),
    total: rowTotal,
  })),
  total,
});

function shareInRatio(random, difficulty) {
  const [first, second, part] = drawRatio(random, difficulty);
  const people = random.people(2);
  const total = (first + second) * part;
  return {
    story: true,
    prompt: `${people.join(' and ')} share $${total} in the ratio ${first} : ${second}. How much does ${people[0]} get?`,
    figure: difficulty < 3 && ratioTape(people, [first, second], ['?', undefined, `$${total}`]),
    unit: '$',
    answer: first * part,
    steps: [
      `There are ${sumFact(first, second)} equal parts.`,
      `One part is ${divideFact(total, first + second)}.`,
      `${people[0]} gets ${first} parts: ${timesFact(first, part)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: part,
      reversesRatio: second * part,
      mixesPartAndWhole: (total * first) / second,
    },
  };
}

function wholeFromPart(random, difficulty) {
  const [first, second, part] = drawRatio(random, difficulty);
  const { labels, names, whole } = collectionScene(random);
  return {
    prompt: `All the parts are equal. How many ${whole} are there in all?`,
    figure: ratioTape(labels, [first, second], [first * part, undefined, '?']),
    answer: (first + second) * part,
    steps: [
      `The ${names[0]} fill ${first} parts, so one part is ${divideFact(first * part, first)}.`,
      `There are ${first + second} parts in all: ${timesFact(first + second, part)}.`,
    ],
    mistakes: { mixesPartAndWhole: second * part, stopsAfterOneStep: part },
  };
}

function differenceStory(random, difficulty) {
  const [first, second, part] = drawRatio(random, difficulty);
  if (first <= second) return null;
  const { place, names } = collectionScene(random);
  const start = `${place} has ${first} ${names[0]} for every ${second} ${names[1]}.`;
  const gap = (first - second) * part;
  if (difficulty < 3) {
    return {
      story: true,
      prompt: `${start} It has ${second * part} ${names[1]}. How many more ${names[0]} than ${names[1]} does it have?`,
      answer: gap,
      steps: [
        `One part is ${divideFact(second * part, second)}.`,
        `The ${names[0]} are ${first} parts: ${timesFact(first, part)}.`,
        `The difference is ${minusFact(first * part, second * part)}.`,
      ],
      mistakes: { addsInsteadOfScaling: first - second, stopsAfterOneStep: first * part },
    };
  }
  return {
    story: true,
    prompt: `${start} It has ${gap} more ${names[0]} than ${names[1]}. How many ${names[0]} does it have?`,
    answer: first * part,
    steps: [
      `In parts, the difference is ${minusFact(first, second)}.`,
      `So one part is ${divideFact(gap, first - second)}.`,
      `The ${names[0]} are ${first} parts: ${timesFact(first, part)}.`,
    ],
    mistakes: {
      addsInsteadOfScaling: first + gap,
      reversesRatio: second * part,
      stopsAfterOneStep: part,
    },
  };
}

function fractionOfWhole(random, difficulty) {
  if (difficulty === 3) return null;
  const [first, second] = drawRatio(random, difficulty);
  const { labels, names, whole } = collectionScene(random);
  const asked = difficulty === 1 ? 0 : random.int(0, 1);
  const [part, rest] = asked ? [second, first] : [first, second];
  return {
    prompt: `The ratio of ${names.join(' to ')} is ${first} : ${second}. What fraction of these ${whole} are ${names[asked]}?`,
    figure: difficulty === 1 && ratioTape(labels, [first, second], []),
    keys: ['fraction'],
    answer: exact(part, part + rest),
    steps: [
      `The whole is ${sumFact(first, second)} parts.`,
      `The ${names[asked]} are ${part} of them, or ${part}/${part + rest}.`,
    ],
    mistakes: { mixesPartAndWhole: exact(part, rest), reversesRatio: exact(rest, part + rest) },
  };
}

export default {
  title: 'Parts and wholes',
  standards: ['6.RP.A.1', '6.RP.A.3'],
  kinds: { shareInRatio, wholeFromPart, differenceStory, fractionOfWhole },
};
