import { range } from '../../kit/index.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { countGroups, countJumps } from '../../templates/multiplication/pictures.js';
import { groupsFigure, pickIcon } from '../../templates/multiplication/scenes.js';
import { groupsStory } from '../../templates/multiplication/stories.js';
import { added } from '../../templates/multiplication/working.js';

const draw = pairsFrom(
  [range(2, 4), range(2, 5)],
  [range(3, 6), range(3, 7)],
  [range(6, 9), range(6, 9)],
);

/** At difficulty 3 the last addend is two groups in one. */
function sumAsProduct(random, difficulty) {
  const size = draw(random, difficulty)[1];
  const singles = difficulty === 2 ? random.int(4, 5) : random.int(2, 3);
  const hasDouble = difficulty === 3;
  const addends = [...Array(singles).fill(size), ...(hasDouble ? [2 * size] : [])];
  const groups = singles + (hasDouble ? 2 : 0);
  return {
    prompt: `${added(addends)} = ? × ${size}`,
    answer: groups,
    steps: [
      hasDouble && `${2 * size} is two more ${size}s.`,
      `Count the ${size}s. There are ${groups} of them, so the sum is ${groups} × ${size}.`,
    ],
    mistakes: {
      equalsMeansResult: groups * size,
      offByOneGroup: groups - 1,
      swapsGroupsAndSize: size,
    },
  };
}

function matchPicture(random, difficulty) {
  const [groups, size] = draw(random, difficulty);
  if (difficulty === 3 || groups === size) return null;
  return {
    prompt: 'Which one tells how many there are in all?',
    figure: groupsFigure(groups, size, pickIcon(random)),
    answer: `${groups} × ${size}`,
    tiles: [],
    steps: [
      `There are ${groups} groups with ${size} in each.`,
      `${groups} groups of ${size} is written ${groups} × ${size}.`,
    ],
    mistakes: {
      addsInsteadOfMultiplying: `${groups} + ${size}`,
      swapsGroupsAndSize: `${size} × ${size}`,
      offByOneGroup: [`${groups + 1} × ${size}`, `${groups - 1} × ${size}`],
    },
  };
}

export default {
  title: 'Equal groups',
  standards: ['3.OA.A.1', '3.OA.A.3'],
  kinds: {
    countGroups: countGroups(draw),
    groupsStory: groupsStory(draw),
    sumAsProduct,
    countJumps: countJumps(draw),
    matchPicture,
  },
  weights: { groupsStory: 1.5 },
};
