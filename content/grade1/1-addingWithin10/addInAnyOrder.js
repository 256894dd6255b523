import { sumOfThree } from '../../templates/addition/equations.js';
import { addends, template, WITHIN_10 } from '../../templates/addition/facts.js';
import { plus } from '../../templates/addition/methods.js';
import { severalPartsStory } from '../../templates/addition/partStories.js';

const threeSmall = addends(
  {
    spans: [
      [1, 3],
      [1, 2],
      [1, 3],
    ],
    most: 7,
  },
  {
    spans: [
      [3, 5],
      [2, 3],
      [1, 3],
    ],
    most: 9,
  },
  {
    spans: [
      [4, 6],
      [2, 4],
      [2, 4],
    ],
    most: 10,
  },
);

const turnAround = template(({ first, second, total }, _random, difficulty) => {
  if (first === second) return null;
  const steps = [
    'You can add two numbers in any order.',
    `${first} + ${second} and ${second} + ${first} both make ${total}.`,
  ];
  if (difficulty === 3) {
    return {
      prompt: `${first} + ${second} = ? + ${first}`,
      answer: second,
      steps,
      mistakes: { equalsMeansResult: [total, total + first] },
    };
  }
  return {
    prompt: `${plus(first, second)}\n${second} + ${first} = ?`,
    figure: difficulty === 1 && { type: 'counters', groups: [{ count: first }, { count: second }] },
    answer: total,
    steps,
    mistakes: { countsOnePart: [first, second] },
  };
});

export default {
  title: 'Add in any order',
  standards: ['1.OA.B.3', '1.OA.A.2'],
  kinds: {
    sumOfThree: sumOfThree(threeSmall),
    threePartStory: severalPartsStory(threeSmall),
    turnAround: turnAround(WITHIN_10),
  },
};
