import { readNumber } from './readNumber.js';

const isWhole = ({ notation }) => notation === 'whole';
const isProper = ({ top, bottom }) => top > 0 && top < bottom;

/** The forms that a problem can ask for, each with its nudge for the right value in another form. */
export const ANSWER_FORMS = {
  lowestTerms: {
    nudge: 'Right amount! Now write it in lowest terms.',
    accepts: (number) =>
      isWhole(number) ||
      (number.bottom > 1 &&
        number.bottom === number.value.d &&
        (number.notation === 'fraction' || isProper(number))),
  },
  mixed: {
    nudge: 'Right amount! Now write it as a mixed number.',
    accepts: (number) => isWhole(number) || isProper(number),
  },
  fraction: {
    nudge: 'Right amount! Now write it as one fraction.',
    accepts: ({ notation }) => notation === 'fraction',
  },
  decimal: {
    nudge: 'Right amount! Now write it as a decimal.',
    accepts: (number) => isWhole(number) || number.notation === 'decimal',
  },
};

function markChoice({ answer, choices }, given) {
  const choice = typeof given === 'string' ? given.trim() : '';
  if (choice === answer.trim()) return 'correct';
  const isOffered = choices ? choices.includes(choice) : choice !== '';
  return isOffered ? 'wrong' : 'unreadable';
}

function markNumber({ answer, form }, given) {
  const number = readNumber(given);
  if (!number) return 'unreadable';
  if (!number.value.equals(readNumber(answer).value)) return 'wrong';
  return !form || ANSWER_FORMS[form].accepts(number) ? 'correct' : 'wrongForm';
}

/** Returns `correct`, `wrong`, `wrongForm` or `unreadable`, on the device and on the server. */
export function markAnswer(problem, given) {
  return problem.type === 'choice' ? markChoice(problem, given) : markNumber(problem, given);
}

/** The key of the named mistake that a wrong answer matches, or null. */
export function matchMistake({ type, mistakes }, given) {
  const matches = (likely) => markAnswer({ type, answer: likely.given }, given) === 'correct';
  return mistakes?.find(matches)?.mistake ?? null;
}
