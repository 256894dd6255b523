import { agree, level, range } from '../../kit/index.js';
import {
  anyFractions,
  barsFor,
  fraction,
  nameTheParts,
  pieceName,
  SHAPES,
  shapes,
} from '../../templates/fractions/index.js';

const drawPart = (random, difficulty) =>
  anyFractions(level(difficulty, [3, 4, 6], [6, 8], [6, 8]))(random);

function nameThePicture(random, difficulty) {
  const part = drawPart(random, difficulty);
  if (part.top === 1) return null;
  const shape = random.pick(SHAPES);
  const asksForEmpty = difficulty === 3;
  const filled = asksForEmpty ? part.bottom - part.top : part.top;
  const scattered = random.sample(range(0, part.bottom - 1), filled).sort();
  return {
    prompt: `What fraction of the ${shape} is ${asksForEmpty ? 'not ' : ''}filled in?`,
    figure: shapes(shape, [{ parts: part.bottom, filled: difficulty === 1 ? filled : scattered }]),
    ...nameTheParts(
      part,
      `Count the ${asksForEmpty ? 'empty' : 'filled'} parts: there are ${part.top}.`,
    ),
  };
}

const WHOLES = [
  ['pizza', 'slice', 'eats', 'eat'],
  ['fence', 'part', 'paints', 'paint'],
  ['garden', 'row', 'waters', 'water'],
  ['ribbon', 'piece', 'uses', 'use'],
  ['melon', 'slice', 'takes', 'take'],
];

function partStory(random, difficulty) {
  const part = drawPart(random, difficulty);
  const rest = part.bottom - part.top;
  const [who, friend] = random.people(2);
  const [whole, piece, does, verb] = random.pick(WHOLES);
  const opening = `A ${whole} is split into ${part.bottom} equal ${piece}s. ${who} ${does}`;
  if (difficulty === 1) {
    return {
      story: true,
      prompt: `${opening} ${part.top} of them. What fraction of the ${whole} does ${who.they} ${verb}?`,
      ...nameTheParts(part, `The ${whole} is the whole.`),
    };
  }
  if (rest < 2) return null;
  const byFriend = difficulty === 3 ? random.int(1, rest - 1) : 0;
  const used = [rest - byFriend, byFriend].filter(Boolean);
  return {
    story: true,
    prompt: `${opening} ${used.join(` and ${friend} ${does} `)} of them. What fraction of the ${whole} is left to ${verb}?`,
    ...nameTheParts(
      part,
      `Find how many are left: ${part.bottom} − ${used.join(' − ')} = ${part.top}.`,
    ),
  };
}

function countUnitFractions(random, difficulty) {
  const part = drawPart(random, difficulty);
  const { top, bottom } = part;
  const countUp = (from, to) =>
    range(from, to)
      .map((nth) => `${nth}/${bottom}`)
      .join(', ');
  if (difficulty === 3) {
    return {
      prompt: `You have ${part}. How many more pieces of size 1/${bottom} make 1 whole?`,
      answer: bottom - top,
      steps: [
        `1 whole is ${bottom}/${bottom}.`,
        `Count on from ${part}: ${countUp(top + 1, bottom)}. That is ${bottom - top} more.`,
      ],
      mistakes: { stopsAfterOneStep: bottom, namesTheOtherParts: top },
    };
  }
  if (top === 1) return null;
  return {
    prompt: `How many pieces of size 1/${bottom} make ${part}?`,
    figure: difficulty === 1 && barsFor([fraction(1, bottom)]),
    answer: top,
    steps: [
      `Count by ${pieceName(bottom)}: ${countUp(1, top)}.`,
      `The top number counts the pieces, so it takes ${top}.`,
    ],
    mistakes: { swapsTopAndBottom: bottom },
  };
}

function pickThePicture(random, difficulty) {
  const { top, bottom } = drawPart(random, difficulty);
  const shape = random.pick(['bar', 'circle']);
  const asksForEmpty = difficulty === 3;
  const state = asksForEmpty ? 'empty' : 'filled in';
  const showing = (some, parts) =>
    shapes(shape, [{ parts, filled: asksForEmpty ? parts - some : some }]);
  if (top * 2 === bottom || top + bottom > 12) return null;
  return {
    prompt: `Which ${shape} has ${top}/${bottom} of its area ${state}?`,
    answer: showing(top, bottom),
    tiles: [showing(top, bottom - 1)],
    steps: [
      `The bottom number tells you to look for ${bottom} equal parts in all.`,
      `The top number tells you that ${top} of them ${agree(top, 'is', 'are')} ${state}.`,
    ],
    mistakes: {
      comparesPartWithRest: showing(top, top + bottom),
      namesTheOtherParts: showing(bottom - top, bottom),
    },
  };
}

export default {
  title: 'Name a fraction',
  standards: ['3.NF.A.1'],
  kinds: { nameThePicture, partStory, countUnitFractions, pickThePicture },
  weights: { partStory: 1.2, countUnitFractions: 0.8, pickThePicture: 0.6 },
};
