import { sum } from '../../kit/index.js';
import { template } from './facts.js';
import {
  adding,
  because,
  countingUp,
  differencePicture,
  minus,
  plus,
  subtracting,
  sumPicture,
} from './methods.js';

export const bond = (whole, ...parts) => ({ type: 'numberBond', whole, parts });

export const sumOf = template((fact, _random, difficulty) => ({
  prompt: `${fact.first} + ${fact.second} = ?`,
  figure: difficulty === 1 && sumPicture(fact),
  ...adding(fact.first, fact.second),
}));

export const differenceOf = template((fact, _random, difficulty) => ({
  prompt: `${fact.total} − ${fact.second} = ?`,
  figure: difficulty === 1 && differencePicture(fact),
  ...subtracting(fact.total, fact.second),
}));

/** The working for the part that goes with `known` to make `total`. */
export function otherPart(known, total) {
  const answer = total - known;
  const mistakes = { addsTheNumbersShown: total + known, givesKnownPart: total <= 20 && total };
  if (known < 10 && total > 10 && answer > 3) {
    const steps = [
      `Go up to 10 first: ${plus(known, 10 - known)}.`,
      `Go on to ${total}: ${plus(10, total - 10)}.`,
      `In all we added ${plus(10 - known, total - 10)}.`,
    ];
    return { answer, steps, mistakes };
  }
  return total <= 20 && answer < 10
    ? { answer, steps: [countingUp(known, total), plus(known, answer)], mistakes }
    : because(`The missing part is ${total} − ${known}.`, subtracting(total, known), mistakes);
}

export const blankInSum = template(({ first, total }, random, difficulty) => {
  const turned = [`${total} = ${first} + ?`, `${total} = ? + ${first}`, `? + ${first} = ${total}`];
  return {
    prompt: difficulty === 3 ? random.pick(turned) : `${first} + ? = ${total}`,
    figure: difficulty === 1 && bond(total, first, '?'),
    ...otherPart(first, total),
  };
});

export const blankInDifference = template(({ first, second, total }, _random, difficulty) => {
  if (difficulty === 3) {
    return {
      prompt: `? − ${second} = ${first}`,
      ...because(`Put the ${second} back with the ${first}.`, adding(first, second), {
        subtractsInsteadOfAdding: Math.abs(first - second),
      }),
    };
  }
  return {
    prompt: `${total} − ? = ${first}`,
    figure: difficulty === 1 && bond(total, '?', first),
    ...because(`The part that was taken is ${total} − ${first}.`, subtracting(total, first), {
      givesKnownPart: first,
    }),
  };
});

export const balancedSums = template(({ first, second, total }, random, difficulty) => {
  const other = random.int(Math.ceil(total / 5), total - 1);
  if (other === first || other === second) return null;
  return {
    prompt: `Make both sides the same.\n${first} + ${second} = ? + ${other}`,
    figure: difficulty < 3 && { type: 'balance', left: [first, second], right: ['?', other] },
    answer: total - other,
    steps: [
      `The left side is ${plus(first, second)}.`,
      `The right side must make ${total} too.`,
      `${plus(total - other, other)}, so the blank is ${total - other}.`,
    ],
    mistakes: { equalsMeansResult: [total, total + other] },
  };
});

const judged = (pose) =>
  template((fact, random, difficulty) => {
    const { left, value } = pose(fact);
    const claimed = value + random.pick([0, 0, -1, 1]);
    const part = random.int(1, 4);
    if (difficulty === 3 && claimed <= part) return null;
    const right = difficulty === 3 ? `${claimed - part} + ${part}` : claimed;
    if (right === left) return null;
    const holds = claimed === value;
    return {
      prompt: `True or false?\n${difficulty === 2 ? `${right} = ${left}` : `${left} = ${right}`}`,
      answer: holds ? 'True' : 'False',
      choices: ['True', 'False'],
      steps: [
        `Work out ${left} = ${value}.`,
        difficulty === 3 && `Work out ${right} = ${claimed}.`,
        holds ? `Both sides are ${value}. It is true.` : `${value} is not ${claimed}. It is false.`,
      ],
      mistakes: { equalsMeansResult: difficulty > 1 && 'False' },
    };
  });

export const judgeSum = judged((fact) => ({
  left: `${fact.first} + ${fact.second}`,
  value: fact.total,
}));

export const judgeDifference = judged((fact) => ({
  left: `${fact.total} − ${fact.second}`,
  value: fact.first,
}));

export const subtractByAdding = template(({ first, second, total }, _random, difficulty) => ({
  prompt:
    difficulty === 3
      ? `${second} and how many make ${total}?\n${total} − ${second} = ?`
      : `${plus(second, first)}\n${total} − ${second} = ?`,
  figure: difficulty === 1 && sumPicture({ first: second, second: first, total }),
  answer: first,
  steps: [
    `${second} and ${first} make ${total}.`,
    `Take away the ${second}, and the ${first} is left: ${minus(total, second)}.`,
  ],
  mistakes: { givesKnownPart: [second, total], addsInsteadOfSubtracting: total + second },
}));

/** The working for three small addends: a pair that makes 10 goes first, or else a double. */
export function addingThree(numbers) {
  const orders = numbers.map((last, index) => [...numbers.toSpliced(index, 1), last]);
  const makingTen = orders.find(([one, other]) => one + other === 10);
  const doubling = orders.find(([one, other]) => one === other);
  const [first, second, last] = makingTen ?? doubling ?? numbers;
  const start = (makingTen && 'Make 10') || (doubling && 'Add the double') || 'Add two of them';
  return {
    answer: sum(numbers),
    steps: [`${start} first: ${plus(first, second)}.`, `Then ${plus(first + second, last)}.`],
    mistakes: { leavesOutAddend: numbers.map((number) => sum(numbers) - number) },
  };
}

export const sumOfThree = template((drawn, random, difficulty) => {
  const numbers = difficulty === 1 ? drawn : random.shuffle(drawn);
  return {
    prompt: `${numbers.join(' + ')} = ?`,
    figure: difficulty === 1 && { type: 'tenFrames', counts: numbers },
    ...addingThree(numbers),
  };
});
