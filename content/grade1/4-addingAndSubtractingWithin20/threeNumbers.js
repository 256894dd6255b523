import { sum } from '../../kit/index.js';
import { bond, otherPart, sumOfThree } from '../../templates/addition/equations.js';
import { template } from '../../templates/addition/facts.js';
import { because, plus } from '../../templates/addition/methods.js';
import { severalPartsStory } from '../../templates/addition/partStories.js';

/** Three numbers to 20. Below the hardest difficulty, two of them make 10. */
function threeAddends(random, difficulty) {
  const first = random.int(2, 8);
  const second = difficulty === 3 ? random.int(4, 8) : 10 - first;
  const numbers = [first, second, random.int(2, 9)];
  return sum(numbers) > 11 && sum(numbers) <= 20 ? numbers : null;
}

const missingThird = template(([first, second, third], _random, difficulty) => {
  const total = first + second + third;
  return {
    prompt: difficulty === 3 ? `${first} + ? + ${second} = ${total}` : 'Find the missing part.',
    figure:
      difficulty < 3 && bond(total, first, ...(difficulty === 1 ? [second, '?'] : ['?', second])),
    ...because(`Add the parts we know: ${plus(first, second)}.`, otherPart(first + second, total), {
      stopsAfterOneStep: first + second,
      leavesOutAddend: [total - first, total - second],
    }),
  };
});

export default {
  title: 'Add three numbers',
  standards: ['1.OA.A.2', '1.OA.B.3'],
  kinds: {
    sumOfThree: sumOfThree(threeAddends),
    threePartStory: severalPartsStory(threeAddends),
    missingThird: missingThird(threeAddends),
  },
};
