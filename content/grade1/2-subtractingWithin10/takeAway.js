import { count, plural } from '../../kit/index.js';
import { lossStory } from '../../templates/addition/changeStories.js';
import { template, WITHIN_10 } from '../../templates/addition/facts.js';
import { minus } from '../../templates/addition/methods.js';
import { picturedDifference } from '../../templates/addition/pictures.js';

const matchThePicture = template((fact, random) => {
  const { first, second, total } = fact;
  const icon = random.pick(['star', 'heart', 'leaf']);
  return {
    prompt: `Which one shows how many ${plural(icon)} are left?`,
    figure: { type: 'counters', groups: [{ count: total, crossed: second, icon }] },
    answer: `${total} − ${second}`,
    tiles: [
      first >= second && `${first} − ${second}`,
      `${total} − ${second + 1}`,
      `${total + 1} − ${second}`,
    ],
    steps: [
      `We start with ${count(total, icon)} and cross out ${second}.`,
      `That is taking away: ${minus(total, second)}.`,
    ],
    mistakes: { addsInsteadOfSubtracting: `${total} + ${second}` },
  };
});

export default {
  title: 'Take away',
  standards: ['1.OA.A.1', '1.OA.C.6'],
  kinds: {
    crossOut: picturedDifference(WITHIN_10),
    lossStory: lossStory(WITHIN_10),
    matchThePicture: matchThePicture(WITHIN_10),
  },
  weights: { matchThePicture: 0.5 },
};
