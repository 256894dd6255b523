import { range } from '../../kit/index.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { countGroups, countJumps } from '../../templates/multiplication/pictures.js';
import { groupsStory } from '../../templates/multiplication/stories.js';
import { added, countBy, howToAddGroups } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 3), range(2, 5)],
  [range(3, 5), [2, 3, 5, 10]],
  [range(4, 5), range(3, 6)],
);

function repeatedSum(random, difficulty) {
  const [groups, size] = draw(random, difficulty);
  return {
    prompt: `${added(Array(groups).fill(size))} = ?`,
    answer: groups * size,
    steps: [
      `The number ${size} is there ${groups} times.`,
      `Count by ${size}s: ${countBy(size, groups)}.`,
    ],
    mistakes: { offByOneGroup: [(groups - 1) * size, (groups + 1) * size] },
  };
}

export default {
  title: 'Add equal groups',
  standards: ['2.OA.C.4'],
  kinds: {
    countGroups: countGroups(draw, howToAddGroups),
    groupsStory: groupsStory(draw, howToAddGroups),
    countJumps: countJumps(draw, howToAddGroups),
    repeatedSum,
  },
};
