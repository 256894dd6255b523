import { level } from '../../kit/index.js';
import { carriesIn } from '../../templates/addition/columnMethod.js';
import { fixColumnDifference, subtractInColumns } from '../../templates/addition/columns.js';
import { partStory } from '../../templates/addition/partStories.js';

/** Totals that end in a zero, then in two, and then that have one in the middle. */
function withZeros(random, difficulty) {
  const total =
    100 * random.int(3, 9) + level(difficulty, 10 * random.int(4, 9), 0, random.int(1, 6));
  const second = random.int(111, total - 101);
  const first = total - second;
  const isFit =
    second % 10 > total % 10 && carriesIn([first, second]) === level(difficulty, 1, 2, 2);
  return isFit ? { first, second, total } : null;
}

export default {
  title: 'Subtract across zeros',
  standards: ['2.NBT.B.7', '2.NBT.B.9'],
  kinds: {
    zerosInColumns: subtractInColumns(withZeros),
    zerosStory: partStory(withZeros),
    fixTheZeros: fixColumnDifference(withZeros),
  },
};
