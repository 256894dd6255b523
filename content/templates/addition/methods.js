// The method that a teacher would show for two numbers: counting, going through a ten, tens and
// ones, or columns. Each gives `{ answer, steps, mistakes }`.
import { count, digitAt, range } from '../../kit/index.js';
import { blocksOf, expanded, pileOf, placeName, placesOf } from '../placeValue/places.js';
import { columnDifference, columnSum } from './columnMethod.js';

const onesOf = (number) => number % 10;
const tensOf = (number) => number - onesOf(number);
const isRound = (number) => number >= 10 && expanded(number).length === 1;

export const plus = (first, second) => `${first} + ${second} = ${first + second}`;
export const minus = (total, part) => `${total} − ${part} = ${total - part}`;

/** "Start at 34 and count on 2 tens: 44, 54." */
function counting(from, to) {
  const distance = Math.abs(to - from);
  const [place] = placesOf(distance);
  const amount = place === 1 ? distance : count(distance / place, placeName(place));
  const numbers = range(from, to, place).slice(1).join(', ');
  return `Start at ${from} and count ${to > from ? 'on' : 'back'} ${amount}: ${numbers}.`;
}

function addingSteps(first, second) {
  const [big, small] = [Math.max(first, second), Math.min(first, second)];
  if (small >= 10) {
    return [
      `Add the tens: ${plus(tensOf(first), tensOf(second))}.`,
      `Add the ones: ${plus(onesOf(first), onesOf(second))}.`,
      `Put them together: ${plus(tensOf(big) + tensOf(small), onesOf(big) + onesOf(small))}.`,
    ];
  }
  if (!onesOf(big)) {
    return [`Put ${count(small, 'one')} with ${count(big / 10, 'ten')}.`, plus(big, small)];
  }
  const toTen = 10 - onesOf(big);
  if (small > toTen) {
    return [
      `${big} needs ${toTen} to make ${big + toTen}. Split ${small} into ${toTen} and ${small - toTen}.`,
      plus(big, toTen),
      plus(big + toTen, small - toTen),
    ];
  }
  return [
    `${big} is ${tensOf(big)} and ${onesOf(big)}.`,
    `Add the ones: ${plus(onesOf(big), small)}.`,
    plus(tensOf(big), onesOf(big) + small),
  ];
}

export function adding(first, second) {
  const answer = first + second;
  const [big, small] = [Math.max(first, second), Math.min(first, second)];
  const jump = [small, big].find((number) => small >= 10 && isRound(number));
  if (jump) {
    const steps = [counting(answer - jump, answer), plus(first, second)];
    return { answer, steps, mistakes: { mixesTensAndOnes: answer - jump + jump / 10 } };
  }
  const columns = columnSum([first, second]);
  if (big >= 100) return columns;

  const isCounted = answer <= 10;
  return {
    answer,
    steps: isCounted ? [counting(big, answer), plus(first, second)] : addingSteps(first, second),
    mistakes:
      answer <= 20
        ? { countsStartingNumber: answer - 1, subtractsInsteadOfAdding: big - small }
        : {
            ...columns.mistakes,
            mixesTensAndOnes: small < 10 && big + small * 10,
            subtractsInsteadOfAdding: big - small,
          },
  };
}

export const countingUp = (part, total) =>
  total - part === 1
    ? `${total} comes right after ${part}. That is 1 more.`
    : `Count up from ${part} to ${total}: ${range(part + 1, total).join(', ')}. That is ${total - part} more.`;

function takingOnes(total, ones) {
  const toTen = onesOf(total);
  if (!toTen) return [`Take the ${ones} from one ten: ${minus(10, ones)}.`, minus(total, ones)];
  if (ones <= toTen) return [`Subtract the ones: ${minus(toTen, ones)}.`, minus(total, ones)];
  return [
    `Take ${toTen} of the ${ones} to get to ${total - toTen}: ${minus(total, toTen)}.`,
    `Take the other ${ones - toTen}: ${minus(total - toTen, ones - toTen)}.`,
  ];
}

function subtractingSteps(total, part) {
  const left = total - part;
  if (total <= 10 && part <= left) return [counting(total, left), minus(total, part)];
  if (total <= 10 || (total <= 20 && part > 10))
    return [countingUp(part, total), minus(total, part)];
  if (part < 10) return takingOnes(total, part);
  return [
    `Take away the tens: ${minus(total, tensOf(part))}.`,
    ...takingOnes(total - tensOf(part), onesOf(part)),
  ];
}

export function subtracting(total, part) {
  const answer = total - part;
  const added = { addsInsteadOfSubtracting: total + part };
  if (isRound(part)) {
    const steps = [counting(total, answer), minus(total, part)];
    return { answer, steps, mistakes: { mixesTensAndOnes: total - part / 10, ...added } };
  }
  const columns = columnDifference(total, part);
  return {
    answer,
    steps: total > 100 ? columns.steps : subtractingSteps(total, part),
    mistakes: {
      ...(total <= 20 && { countsBackFromStart: answer + 1 }),
      ...(total > 10 && columns.mistakes),
      ...added,
    },
  };
}

/** Puts the reason for an operation before its working, and the slips that it invites first. */
export const because = (reason, { answer, steps, mistakes }, likeliest = {}) => ({
  answer,
  steps: [
    reason,
    ...(steps.length < 4 ? steps : [steps[0], steps[1], `${steps[2]} That makes ${answer}.`]),
  ],
  mistakes: { ...likeliest, ...mistakes },
});

export function sumPicture({ first, second, total }) {
  if (total > 20) return blocksOf(first, second);
  const apart = total > 10 && Math.max(first, second) <= 10;
  return { type: 'tenFrames', counts: [first, second], apart };
}

/** The total with the second part crossed out. A ten is already traded where one is needed. */
export function differencePicture({ second, total }) {
  if (total <= 20) return { type: 'tenFrames', counts: [total], crossed: second };
  const traded = onesOf(total) < onesOf(second) ? 10 : 0;
  const pile = { ...pileOf(total - traded), ones: digitAt(total, 1) + traded };
  return { type: 'baseTen', piles: [{ ...pile, crossed: pileOf(second) }] };
}
