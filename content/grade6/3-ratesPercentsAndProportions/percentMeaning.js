import { exact, level, num } from '../../kit/index.js';

import { minusFact } from '../../templates/multiplication/working.js';

/** At difficulty 3 the whole does not go into 100, so the fraction is reduced first. */
function drawShare(
  random,
  difficulty,
  wholes = level(difficulty, [10, 50], [4, 5, 20, 25], [4, 5, 10, 20]),
) {
  const bottom = random.pick(wholes);
  const top = random.int(2, bottom - 1);
  const scale = difficulty === 3 ? random.pick([3, 6]) : 1;
  const [part, whole, percent] = [top * scale, bottom * scale, (top * 100) / bottom];
  const solution = {
    unit: '%',
    answer: percent,
    steps: [
      `${part} out of ${whole} is ${part}/${whole}.`,
      scale > 1 && `Divide the top and bottom by ${scale}: ${part}/${whole} = ${top}/${bottom}.`,
      `Multiply the top and bottom by ${100 / bottom}: ${top}/${bottom} = ${percent}/100, which is ${percent}%.`,
    ],
    mistakes: { treatsPercentAsAmount: part, findsOtherPercent: 100 - percent },
  };
  return { part, whole, solution };
}

function scoreStory(random, difficulty) {
  const { part, whole, solution } = drawShare(random, difficulty);
  const who = random.person();
  const prompt = random.pick([
    `${who} takes ${whole} shots and makes ${part} of them. What percent of the shots does ${who.they} make?`,
    `${who} plants ${whole} seeds, and ${part} of them sprout. What percent of the seeds sprout?`,
    `A ferry has ${whole} riders, and ${part} of them are children. What percent of the riders are children?`,
  ]);
  return { story: true, prompt, ...solution };
}

function barPercent(random, difficulty) {
  const { part, whole, solution } = drawShare(
    random,
    difficulty,
    level(difficulty, [10], [4, 5, 20], [4, 5]),
  );
  if (whole > 20) return null;
  return {
    prompt: 'What percent of the bar is filled in?',
    figure: { type: 'fractions', shape: 'bar', wholes: [{ parts: whole, filled: part }] },
    ...solution,
  };
}

function gridPercent(random, difficulty) {
  if (difficulty === 3) return null;
  const filled = random.int(6, 94);
  const asksForRest = difficulty === 2;
  const answer = asksForRest ? 100 - filled : filled;
  return {
    prompt: `What percent of the grid is ${asksForRest ? 'not ' : ''}filled in?`,
    figure: { type: 'hundredGrids', wholes: [{ parts: 100, filled }] },
    unit: '%',
    answer,
    steps: [
      `Count by tens, then ones: ${filled} of the 100 squares are filled in.`,
      asksForRest && `The rest is ${minusFact(100, filled)}.`,
      `${answer} out of 100 is ${answer}%.`,
    ],
    mistakes: { findsOtherPercent: 100 - answer },
  };
}

function fractionAsPercent(random, difficulty) {
  const { part, whole, solution } = drawShare(random, difficulty);
  return {
    ...solution,
    prompt: `What is ${part}/${whole} as a percent?`,
    steps: solution.steps.with(0, 'A percent is a number of hundredths.'),
  };
}

function percentAsDecimal(random, difficulty) {
  const percent = level(
    difficulty,
    random.int(11, 99),
    random.int(1, 9) * random.pick([1, 10]),
    5 * random.int(21, 50),
  );
  const answer = exact(percent, 100);
  return {
    prompt: `Write ${percent}% as a decimal.`,
    keys: ['point'],
    form: 'decimal',
    answer,
    steps: [`${percent}% means ${percent}/100.`, `${percent} ÷ 100 = ${num(answer)}.`],
    mistakes: {
      misplacesPercentPoint: [answer.mul(10), answer.div(10)],
      treatsPercentAsAmount: percent,
    },
  };
}

export default {
  title: 'Out of a hundred',
  standards: ['6.RP.A.3'],
  kinds: { scoreStory, barPercent, gridPercent, fractionAsPercent, percentAsDecimal },
};
