// Reading a jug or a scale. `scales` has one list of [max, labelStep, step, unit] to a difficulty.
import { level, num, range } from '../../kit/index.js';
import { inParts, measured } from './amounts.js';

const onGauge =
  (ask) =>
  ({ tool, scales, stuffs }) =>
  (random, difficulty) => {
    const [max, labelStep, step, unit] = random.pick(level(difficulty, ...scales));
    const value = random.int(2, max / step - 1) * step;
    const base = value - (value % labelStep);
    if (base === value) return null;
    const spaces = labelStep / step;
    const reading = [
      step === 1
        ? `Each space on the ${tool} is 1 ${unit}.`
        : `${spaces} spaces make ${measured(labelStep, unit)}, so each space is ${labelStep} ÷ ${spaces} = ${measured(step, unit)}.`,
      `Count on from ${base}: ${range(base + step, value, step).join(', ')}. The ${tool} shows ${measured(value, unit)}.`,
    ];
    const misread = base + (value - base) / step;
    const draft = ask(
      { tool, max, step, unit, value, misread, stuff: random.pick(stuffs) },
      random,
      difficulty,
    );
    return {
      ...draft,
      figure: { type: 'gauge', tool, max, step, labelStep, value, unit },
      unit,
      steps: [...reading, ...draft.steps],
    };
  };

export const readTheGauge = onGauge(({ tool, stuff, value, step, misread }) => ({
  prompt:
    tool === 'jug'
      ? `How much ${stuff} is in the jug?`
      : `Some ${stuff} is on the scale. What is its mass?`,
  answer: value,
  steps: [],
  mistakes: { countsMarksAsOnes: misread, countsTheStartMark: value + step },
}));

export const changeTheAmount = onGauge(
  ({ stuff, value, step, unit, misread }, random, difficulty) => {
    const size =
      difficulty === 3 ? random.int(1, value / 5 - 1) * 5 : random.int(1, value / step - 1) * step;
    const isAdded = difficulty < 3 && random.chance();
    const change = isAdded ? size : -size;
    const who = random.person();
    return {
      story: true,
      prompt: `${who} has this much ${stuff}. Then ${who.they} ${isAdded ? 'gets' : 'uses'} ${measured(size, unit)}${isAdded ? ' more. How much is that in all' : '. How much is left'}?`,
      answer: value + change,
      steps: [inParts(value, change)],
      mistakes: { stopsAfterOneStep: value, countsMarksAsOnes: misread + change },
    };
  },
);

export const reachTheAmount = onGauge(
  ({ stuff, value, step, max, unit, misread }, random, difficulty) => {
    const bigUnit = difficulty === 3 && { g: 'kg', mL: 'L' }[unit];
    const goal = bigUnit ? 1000 : random.int(value / step + 1, max / step) * step;
    const who = random.person();
    return {
      story: true,
      prompt: `${who} needs ${bigUnit ? `1 ${bigUnit}` : measured(goal, unit)} of ${stuff} and has this much. How much more does ${who.they} need?`,
      answer: goal - value,
      steps: [bigUnit && `1 ${bigUnit} is ${num(goal)} ${unit}.`, inParts(goal, -value)],
      mistakes: {
        stopsAfterOneStep: value,
        countsMarksAsOnes: goal - misread,
        followsKeyWord: goal + value,
      },
    };
  },
);
