// Ways to reach a fact within 20 from an easier one.
import { template } from './facts.js';
import { adding, differencePicture, minus, plus, sumPicture } from './methods.js';

export const throughTenSum = template((fact, _random, difficulty) => {
  const { first, second, total } = fact;
  return {
    prompt: `Make a ten.\n${first} + ${second} = 10 + ?`,
    figure: difficulty < 3 && sumPicture(fact),
    answer: total - 10,
    steps: [adding(first, second).steps[0], `${first} + ${second} = 10 + ${total - 10}`],
    mistakes: { equalsMeansResult: total, forgetsToAdjust: Math.min(first, second) },
  };
});

export const throughTenDifference = template((fact, _random, difficulty) => {
  const { first, second, total } = fact;
  const [toTen, rest] = [total - 10, 10 - first];
  return {
    prompt: `Go down to 10 first.\n${total} − ${second} = ${difficulty === 3 ? 10 : `${total} − ${toTen}`} − ?`,
    figure: difficulty < 3 && differencePicture(fact),
    answer: rest,
    steps: [
      `Take ${toTen} to get to 10: ${minus(total, toTen)}.`,
      `We must take ${second} in all, and ${plus(toTen, rest)}. So take ${rest} more.`,
    ],
    mistakes: { equalsMeansResult: first, forgetsToAdjust: second },
  };
});

export function nearDouble(random, difficulty) {
  const double = random.int(...(difficulty === 1 ? [3, 8] : [5, 9]));
  const other = double + random.pick(difficulty === 3 ? [-2, -1, 1, 2] : [-1, 1]);
  if (other > 10) return null;
  const [gap, twice] = [Math.abs(other - double), double * 2];
  const hint = difficulty === 3 ? 'Use a double.' : plus(double, double);
  return {
    prompt: `${hint}\n${double} + ${other} = ?`,
    figure: difficulty === 1 && { type: 'tenFrames', counts: [double, other], apart: true },
    answer: double + other,
    steps: [
      `Start with the double: ${plus(double, double)}.`,
      other > double
        ? `${other} is ${gap} more than ${double}: ${plus(twice, gap)}.`
        : `${other} is ${gap} less than ${double}: ${minus(twice, gap)}.`,
    ],
    mistakes: { forgetsToAdjust: twice, adjustsWrongWay: twice + double - other },
  };
}
