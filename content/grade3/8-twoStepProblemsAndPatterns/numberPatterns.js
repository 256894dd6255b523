import { level, range } from '../../kit/index.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { sideTable } from '../../templates/multiplication/scenes.js';
import { minusFact, sumFact, timesFact } from '../../templates/multiplication/working.js';
import { growingPicture, growingStory, termsOf } from '../../templates/patterns/growing.js';

const draw = pairsFrom([range(2, 5), [4]], [range(3, 6), range(4, 5)], [range(4, 9), range(6, 8)]);

function missingTerm(random, difficulty) {
  const [step] = draw(random, difficulty);
  const rising = termsOf(random.int(1, level(difficulty, 6, 30, 60)), step, 5);
  const falls = difficulty === 3;
  const terms = falls ? rising.toReversed() : rising;
  const gap = difficulty === 1 ? 4 : random.int(2, 4);
  const [before, direction] = [terms[gap - 1], falls ? -1 : 1];
  return {
    prompt: `What number is missing from the pattern?\n${terms.with(gap, '?').join(', ')}`,
    answer: terms[gap],
    steps: [
      `From ${terms[0]} to ${terms[1]}, the pattern goes ${falls ? 'down' : 'up'} by ${step}.`,
      `Do the same after ${before}: ${(falls ? minusFact : sumFact)(before, step)}.`,
    ],
    mistakes: { countsByOnes: before + direction, countsWrongWay: before - direction * step },
  };
}

function ruleTable(random, difficulty) {
  const [factor] = draw(random, difficulty);
  const inputs = termsOf(random.int(1, difficulty + 1), 1, 3);
  const last = random.int(inputs[2] + 2, 10);
  const isBackward = difficulty === 3;
  const outputs = inputs.map((input) => input * factor);
  return {
    prompt: 'One rule turns each In number into its Out number. What number is missing?',
    figure: sideTable(
      ['In', ...inputs, isBackward ? '?' : last],
      ['Out', ...outputs, isBackward ? last * factor : '?'],
    ),
    answer: isBackward ? last : last * factor,
    steps: [
      `${timesFact(inputs[1], factor)} and ${timesFact(inputs[2], factor)}, so the rule is “times ${factor}”.`,
      `In the last column, ${timesFact(last, factor)}.`,
    ],
    mistakes: isBackward
      ? { continuesTheRow: inputs[2] + 1 }
      : { continuesTheRow: outputs[2] + factor, addsInsteadOfMultiplying: last + factor },
  };
}

export default {
  title: 'Number patterns',
  standards: ['3.OA.D.9'],
  kinds: {
    ruleTable,
    missingTerm,
    growingPicture: growingPicture(draw),
    growingStory: growingStory(draw),
  },
};
