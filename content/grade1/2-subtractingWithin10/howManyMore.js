import { agree, count, plural } from '../../kit/index.js';
import { template, WITHIN_10 } from '../../templates/addition/facts.js';
import { minus } from '../../templates/addition/methods.js';
import { gapStory, moreOrFewerStory } from '../../templates/addition/partStories.js';

const compareGroups = template(({ first, second, total }, random, difficulty) => {
  const [more, fewer] = random.sample(['star', 'heart', 'circle', 'square'], 2);
  const groups = [
    { count: total, icon: more },
    { count: first, icon: fewer },
  ];
  return {
    prompt:
      difficulty === 3
        ? `How many fewer ${plural(fewer)} than ${plural(more)}?`
        : `How many more ${plural(more)} than ${plural(fewer)}?`,
    figure: { type: 'counters', groups: difficulty === 1 ? groups : random.shuffle(groups) },
    answer: second,
    steps: [
      `There are ${count(total, more)} and ${count(first, fewer)}.`,
      `Match them up. ${count(second, more)} ${agree(second, 'has', 'have')} no partner.`,
      minus(total, first),
    ],
    mistakes: { givesAmountNotDifference: [total, first], addsInsteadOfSubtracting: total + first },
  };
});

export default {
  title: 'How many more?',
  standards: ['1.OA.A.1'],
  kinds: {
    compareGroups: compareGroups(WITHIN_10),
    gapStory: gapStory(WITHIN_10),
    moreOrFewerStory: moreOrFewerStory(WITHIN_10),
  },
};
