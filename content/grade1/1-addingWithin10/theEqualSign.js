import { count } from '../../kit/index.js';
import { story } from '../../templates/addition/changeStories.js';
import { balancedSums, judgeSum, otherPart } from '../../templates/addition/equations.js';
import { template, WITHIN_10 } from '../../templates/addition/facts.js';

const sameAmountStory = template(({ first, total }, random, difficulty) => {
  const [ahead, behind] = random.people(2);
  const toy = random.thing('toy');
  const groups = [
    { count: total, label: ahead.name },
    { count: first, label: behind.name },
  ];
  return {
    ...story(
      `${ahead} has ${count(total, toy)}. ${behind} has ${first}.`,
      `How many must ${behind} get to have the same?`,
    ),
    figure: difficulty < 3 && { type: 'counters', groups },
    ...otherPart(first, total),
  };
});

export default {
  title: 'The equal sign',
  standards: ['1.OA.D.7', '1.OA.D.8'],
  kinds: {
    balance: balancedSums(WITHIN_10),
    sameAmountStory: sameAmountStory(WITHIN_10),
    trueOrFalse: judgeSum(WITHIN_10),
  },
};
