import { level, range } from '../../kit/index.js';
import { LOOKS, countTo, overBlocks, twoOverBlocks } from './blocks.js';

function countBlocks(random, difficulty) {
  if (difficulty === 3) return null;
  const length = random.int(...level(difficulty, [3, 7], [8, 14]));
  const look = random.pick(LOOKS);
  return {
    prompt: `How many blocks long is the ${look}?`,
    figure: overBlocks(length, look),
    answer: length,
    unit: 'blocks',
    steps: [
      'The blocks go from end to end, with no gaps.',
      `Touch each block and count: ${countTo(length)}.`,
    ],
    mistakes: { countsTheStartMark: length + 1 },
  };
}

function endToEnd(random, difficulty) {
  const [first, second] = [0, 1].map(() =>
    random.int(...level(difficulty, [3, 5], [4, 7], [6, 10])),
  );
  return {
    prompt: 'Put A and B end to end. How long are they in all?',
    figure: twoOverBlocks([first, second], random.sample(LOOKS, 2)),
    answer: first + second,
    unit: 'blocks',
    steps: [
      `Count ${first} blocks for A and ${second} blocks for B.`,
      `Add them: ${first} + ${second} = ${first + second}.`,
    ],
    mistakes: { countsOnePart: [first, second], countsStartingNumber: first + second - 1 },
  };
}

function cutTheRibbon(random, difficulty) {
  const length = random.int(...level(difficulty, [5, 7], [8, 12], [6, 12]));
  const cut = random.int(2, level(difficulty, 3, 5, 7));
  const who = random.person();
  const wasCut = difficulty === 3;
  const answer = wasCut ? length + cut : length - cut;
  return {
    story: true,
    prompt: wasCut
      ? `${who} cut ${cut} blocks of ribbon off. You see what is left. How long was it at first?`
      : `${who} will cut off a piece ${cut} blocks long. How long will this ribbon be?`,
    figure: overBlocks(length, 'ribbon'),
    answer,
    unit: 'blocks',
    steps: [
      `The ribbon is ${length} blocks long now.`,
      wasCut
        ? `Put the piece back: ${length} + ${cut} = ${answer}.`
        : `Take the piece away: ${length} − ${cut} = ${answer}.`,
    ],
    mistakes: {
      stopsAfterOneStep: length,
      followsKeyWord: wasCut && length - cut,
      addsInsteadOfSubtracting: length + cut,
    },
  };
}

function smallerBlocks(random, difficulty) {
  if (difficulty === 1) return null;
  const big = difficulty === 2 ? random.int(2, 4) : random.int(5, 7);
  const look = random.pick(LOOKS);
  return {
    prompt: `Each block is as long as 2 clips. How many clips long is the ${look}?`,
    figure: overBlocks(big * 2, look, 2),
    answer: big * 2,
    unit: 'clips',
    steps: [
      `The ${look} is ${big} blocks long.`,
      `Count 2 clips for each block: ${range(2, big * 2, 2).join(', ')}.`,
    ],
    mistakes: { skipsConverting: big, biggerUnitBiggerCount: big / 2 },
  };
}

function finishMeasuring(random, difficulty) {
  const length = random.int(...level(difficulty, [4, 6], [7, 10], [11, 18]));
  const laid = random.int(2, Math.min(9, length - 2));
  const who = random.person();
  const thing = random.pick(['book', 'shoe', 'box', 'mat']);
  return {
    story: true,
    prompt: `A ${thing} is ${length} clips long. ${who} lays ${laid} clips along it. How many more to get to the end?`,
    answer: length - laid,
    unit: 'clips',
    steps: [
      `Count up from ${laid} to ${length}.`,
      `${laid} + ${length - laid} = ${length}, so ${who} needs ${length - laid} more.`,
    ],
    mistakes: { followsKeyWord: length + laid, givesKnownPart: [length, laid] },
  };
}

export default {
  title: 'Measure with blocks',
  standards: ['1.MD.A.2'],
  kinds: { countBlocks, endToEnd, cutTheRibbon, smallerBlocks, finishMeasuring },
  weights: { countBlocks: 1.5 },
};
