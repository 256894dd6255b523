import { count, exact, level, mixed, num, range } from '../../kit/index.js';
import { DECIMAL_PAD, MINUS_PAD, eitherSign, lineTo, moveText } from './signed.js';

const asValue = (text) => text.replace('−', '-');

function nameTheInteger(random, difficulty) {
  const step = random.pick(level(difficulty, [1], [2, 10], [3, 4, 25]));
  const marks = random.pick([1, 2, 3, 4, 6, 7, 8, 9]);
  const at = -marks * step;
  return {
    ...MINUS_PAD,
    prompt: 'What number is at point A?',
    figure: {
      type: 'numberLine',
      min: -10 * step,
      max: 5 * step,
      step,
      labels: [-10, -5, 0, 5].map((mark) => mark * step),
      points: [{ at, label: 'A' }],
    },
    answer: at,
    steps: [
      `There are 5 spaces from 0 to ${5 * step}, so each is worth ${step}.`,
      `The point is ${count(marks, 'space')} to the left of 0, so it is ${num(at)}.`,
    ],
    mistakes: {
      dropsNegativeSign: -at,
      countsNegativesBackward: Math.abs(marks - 5) < 3 && -10 * step - at,
      countsMarksAsOnes: -marks,
    },
  };
}

function nameTheFraction(random, difficulty) {
  const parts = random.pick(level(difficulty, [2], [3, 4], [5, 6]));
  const reach = level(difficulty, 5, 3, 2);
  const size = random.int(1, reach * parts - 1);
  const [wholes, extra] = [Math.floor(size / parts), size % parts];
  if (!extra || (difficulty > 1 && extra * 2 === parts)) return null;
  const answer = mixed(-size, parts);
  return {
    keys: ['minus', 'fraction'],
    prompt: 'What number is at point P?',
    figure: {
      type: 'numberLine',
      min: -reach,
      max: 1,
      step: `1/${parts}`,
      labels: range(-reach, 1),
      points: [{ at: asValue(answer), label: 'P' }],
    },
    answer,
    steps: [
      `Each whole is cut into ${parts} parts, so one space is 1/${parts}.`,
      `P is ${count(extra, 'space')} to the left of ${num(-wholes)}, at ${answer}.`,
    ],
    mistakes: {
      dropsNegativeSign: mixed(size, parts),
      countsNegativesBackward: mixed(-((wholes + 2) * parts - extra), parts),
    },
  };
}

function findTheOpposite(random, difficulty) {
  const size = level(difficulty, random.int(1, 9), random.int(11, 99), random.int(11, 99));
  const value = exact(eitherSign(random, size), level(difficulty, 1, random.pick([1, 10]), 10));
  const isTwice = difficulty === 3;
  const answer = isTwice ? value : value.neg();
  return {
    ...DECIMAL_PAD,
    prompt: `What is the opposite of ${level(difficulty, 'the number at point A', num(value), `−(${num(value)})`)}?`,
    figure: difficulty === 1 && lineTo(10, [{ at: value.valueOf(), label: 'A' }]),
    answer,
    steps: [
      level(
        difficulty,
        `The point is at ${num(value)}.`,
        null,
        `−(${num(value)}) means the opposite of ${num(value)}, which is ${num(value.neg())}.`,
      ),
      'Opposites are the same distance from 0, on different sides.',
      `So the opposite of ${num(answer.neg())} is ${num(answer)}.`,
    ],
    mistakes: { [answer.lt(0) ? 'dropsNegativeSign' : 'addsNeedlessMinus']: answer.neg() },
  };
}

function findTheMiddle(random, difficulty) {
  const middle = -random.int(1, level(difficulty, 6, 5, 12));
  const half = random.int(...level(difficulty, [1, 3], [3, 6], [7, 18]));
  const [low, high] = [middle - half, middle + half];
  if (difficulty < 3 && low < -10) return null;
  return {
    ...MINUS_PAD,
    prompt: `What number is halfway between ${num(low)} and ${num(high)}?`,
    figure: difficulty < 3 && { ...lineTo(10, [{ at: low }, { at: high }]), labels: [-10, 0, 10] },
    answer: middle,
    steps: [
      `From ${num(low)} to ${num(high)} is ${2 * half} units, and half of that is ${half}.`,
      `Go ${moveText(half, 0)} from ${num(low)} to reach ${num(middle)}.`,
    ],
    mistakes: { dropsNegativeSign: -middle, stopsAfterOneStep: [half, 2 * half] },
  };
}

export default {
  title: 'Opposites and the number line',
  standards: ['6.NS.C.6'],
  kinds: { nameTheInteger, findTheOpposite, nameTheFraction, findTheMiddle },
};
