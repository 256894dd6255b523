import { level } from '../../kit/index.js';
import { blankInSum } from '../../templates/addition/equations.js';
import { drawFrom, WITHIN_100 } from '../../templates/addition/facts.js';
import { plus } from '../../templates/addition/methods.js';
import { partStory } from '../../templates/addition/partStories.js';

function makeAHundred(random, difficulty) {
  const start = drawFrom(random, level(difficulty, [10, 90, 10], [15, 85, 10], [12, 78]));
  const ones = (100 - start) % 10;
  const tens = 100 - start - ones;
  if (difficulty === 3 && ones % 5 === 0) return null;
  return {
    prompt: `Make 100.\n${start} + ? = 100`,
    figure: difficulty < 3 && { type: 'hundredGrids', wholes: [{ parts: 100, filled: start }] },
    answer: 100 - start,
    steps: [
      ones && `Go to the next ten: ${plus(start, ones)}.`,
      `Count by tens to 100: ${plus(start + ones, tens)}.`,
      ones && `We added ${plus(ones, tens)}.`,
    ],
    mistakes: { dropsCarry: ones > 0 && 110 - start, addsTheNumbersShown: 100 + start },
  };
}

export default {
  title: 'Missing parts',
  standards: ['2.OA.A.1', '2.NBT.B.5'],
  kinds: {
    missingAddend: blankInSum(WITHIN_100),
    partStory: partStory(WITHIN_100),
    makeAHundred,
  },
};
