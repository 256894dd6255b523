import { agree, count, level, plural, range } from '../../kit/index.js';
import { template, WITHIN_10 } from '../../templates/addition/facts.js';
import { wholeStory } from '../../templates/addition/partStories.js';

const ICONS = ['star', 'heart', 'circle', 'square', 'leaf'];

function countBothGroups(random, difficulty) {
  const total = random.int(...level(difficulty, [3, 5], [6, 9], [8, 10]));
  const second = difficulty === 3 ? random.int(3, 5) : random.int(1, total - 1);
  const first = total - second;
  const icon = random.pick(ICONS);
  const shown = difficulty === 3 ? [first] : [first, second];
  const hiding = difficulty === 3 ? `${second} more ${plural(icon)} are hiding.\n` : '';
  return {
    prompt: `${hiding}How many ${plural(icon)} in all?`,
    figure: { type: 'counters', groups: shown.map((size) => ({ count: size, icon })) },
    answer: total,
    steps: [
      `Start with ${count(first, icon)}.`,
      `Count ${second} more: ${range(first + 1, total).join(', ')}.`,
      `${first} + ${second} = ${total}`,
    ],
    mistakes: { countsOnePart: [first, second], countsStartingNumber: total - 1 },
  };
}

const matchThePicture = template(({ first, second, total }, random) => {
  if (second === 1) return null;
  const [otherFirst, otherSecond] = [first + 1, second + random.pick([1, 2])];
  return {
    prompt: 'Which one matches the dots?',
    figure: { type: 'tenFrames', counts: [first, second] },
    answer: `${first} + ${second}`,
    tiles: random.shuffle([
      `${first} + ${second - 1}`,
      `${otherFirst} + ${second}`,
      `${otherFirst} + ${otherSecond}`,
      `${total} + ${second}`,
    ]),
    steps: [
      `There ${agree(first, 'is', 'are')} ${count(first, 'dot')}, and then ${second} more.`,
      `Put them together: ${first} + ${second} = ${total}.`,
    ],
    mistakes: { subtractsInsteadOfAdding: first >= second && `${first} − ${second}` },
  };
});

export default {
  title: 'Put groups together',
  standards: ['1.OA.A.1', '1.OA.C.6'],
  kinds: {
    countBothGroups,
    wholeStory: wholeStory(WITHIN_10),
    matchThePicture: matchThePicture(WITHIN_10),
  },
  weights: { matchThePicture: 0.5 },
};
