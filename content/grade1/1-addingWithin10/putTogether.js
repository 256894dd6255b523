import { count, level, plural, range } from '../../kit/index.js';

const ICONS = ['star', 'heart', 'circle', 'square', 'leaf'];

function twoParts(random, difficulty) {
  const total = random.int(...level(difficulty, [3, 5], [6, 8], [8, 10]));
  const first = random.int(1, total - 1);
  return { first, second: total - first, total };
}

function countBothGroups(random, difficulty) {
  const { first, second, total } = twoParts(random, difficulty);
  const icon = random.pick(ICONS);
  const isHidden = difficulty === 3;
  const shown = isHidden ? [first] : [first, second];
  return {
    prompt: isHidden
      ? `Draw ${second} more in your mind.\nHow many ${plural(icon)} then?`
      : `How many ${plural(icon)} in all?`,
    figure: { type: 'counters', groups: shown.map((size) => ({ count: size, icon })) },
    answer: total,
    steps: [
      `Start with ${count(first, icon)}.`,
      `Count ${second} more: ${range(first + 1, total).join(', ')}.`,
      `${first} + ${second} = ${total}`,
    ],
    mistakes: { countsOnePart: shown, countsStartingNumber: total - 1 },
  };
}

function joinStory(random, difficulty) {
  const { first, second, total } = twoParts(random, difficulty);
  const who = random.person();
  const toy = random.thing('toy');
  const hats = difficulty === 3 && random.int(2, 4);
  const has = count(first, toy) + (hats ? ` and ${hats} hats` : '');
  return {
    story: true,
    prompt: `${who} has ${has}. ${who.They} gets ${second} more ${plural(toy, second)}. How many ${plural(toy)} now?`,
    figure: difficulty === 1 && { type: 'tenFrames', counts: [first, second] },
    answer: total,
    steps: [
      hats && 'We do not need the hats.',
      `${who} gets more, so add.`,
      `${first} + ${second} = ${total}`,
    ],
    mistakes: {
      usesUnneededNumber: hats && total + hats,
      subtractsInsteadOfAdding: Math.abs(first - second),
    },
  };
}

function matchThePicture(random, difficulty) {
  const { first, second, total } = twoParts(random, difficulty);
  if (second === 1) return null;
  return {
    prompt: 'Which one tells how many dots?',
    figure: { type: 'tenFrames', counts: [first, second] },
    answer: `${first} + ${second}`,
    tiles: [`${first} + ${second - 1}`, `${first + 1} + ${second}`, `${total} + ${second}`],
    steps: [
      `There ${first === 1 ? 'is' : 'are'} ${count(first, 'dot')}, then ${second} more.`,
      `Put them together: ${first} + ${second} = ${total}.`,
    ],
    mistakes: { subtractsInsteadOfAdding: first >= second && `${first} − ${second}` },
  };
}

export default {
  title: 'Put groups together',
  standards: ['1.OA.A.1', '1.OA.C.6'],
  kinds: { countBothGroups, joinStory, matchThePicture },
  weights: { matchThePicture: 0.5 },
};
