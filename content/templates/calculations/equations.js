import { exact } from '../../kit/index.js';
import { expressionOf, posing } from './draws.js';

export const calculate = posing((working, { difficulty }) => ({
  prompt: `${expressionOf(working)} = ?`,
  figure: difficulty === 1 && working.picture,
}));

// For the sign that a child sees, and then the sign that solves it: the equation and why.
const INVERSES = {
  '+': {
    '−': (total, part) => [`${part} + ? = ${total}`, 'Take the known part from the total'],
  },
  '−': {
    '+': (left, taken) => [`? − ${taken} = ${left}`, 'Put back what was taken away'],
    '−': (start, left) => [`${start} − ? = ${left}`, 'Take what is left from the start'],
  },
  '×': {
    '÷': (product, factor) => [`${factor} × ? = ${product}`, 'Dividing undoes multiplying'],
  },
  '÷': {
    '×': (quotient, divisor) => [`? ÷ ${divisor} = ${quotient}`, 'Multiplying undoes dividing'],
    '÷': (start, quotient) => [`${start} ÷ ? = ${quotient}`, 'Divide the start by the result'],
  },
};

/** `missingNumber(draw, '+')` is an addition with a blank, which the drawn working fills. */
export const missingNumber = posing((working, { options: shownSign }) => {
  const [prompt, reason] = INVERSES[shownSign][working.sign](working.first, working.second);
  return { prompt, lead: `${reason}: ${expressionOf(working)}.` };
});

const SLIPS = {
  addsTopsAndBottoms: 'added the denominators, but they only name the size of the pieces',
  subtractsTopsAndBottoms: 'subtracted the denominators, but they only name the size of the pieces',
  keepsTopsWhenRenaming: 'changed a denominator without changing its numerator',
  losesTheExtraWhole: 'lost the whole that the two fractions make',
  reversesFractionParts: 'subtracted the fractions the wrong way around',
  keepsTradedWhole: 'traded a whole for pieces but kept the whole too',
  multipliesTopAndBottom: 'multiplied the denominator too, but the pieces keep their size',
  multipliesPartsSeparately: 'multiplied only some of the parts',
  keepsBottomInProduct: 'did not multiply the denominators',
  flipsWhenMultiplying: 'flipped a fraction, which is only for dividing',
  flipsFirstFraction: 'flipped the first number, not the divisor',
  multipliesWithoutFlipping: 'multiplied without flipping the divisor',
  linesUpLastDigits: 'lined up the last digits, not the points',
  keepsTenthsPastTen: 'did not trade ten tenths for a whole',
  copiesUnmatchedDigits: 'copied down the last digits without subtracting them',
  smallerFromLarger: 'took the smaller digit from the larger in every place',
  miscountsProductPlaces: 'put the point in the wrong place',
  movesOnePointOnly: 'moved the point in only one of the numbers',
  misplacesQuotientPoint: 'put the point in the wrong place',
  skipsZeroAfterPoint: 'left out a zero that holds a place',
};

export const fixTheError = posing((working, { random }) => {
  const [slip, given] = random.pick(Object.entries(working.mistakes));
  const [wrong] = [given].flat();
  if (!SLIPS[slip] || !wrong || exact(wrong).equals(exact(working.answer))) return null;
  const who = random.person();
  return {
    prompt: `${who} made a mistake and got ${wrong}. What is the right answer?\n${expressionOf(working)} = ?`,
    lead: `${who} ${SLIPS[slip]}.`,
  };
});
