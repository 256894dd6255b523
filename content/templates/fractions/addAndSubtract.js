// The workings of sums and differences, and the tests that sort them by difficulty.
import { lcm, list, mixed } from '../../kit/index.js';
import { barsFor, shapes, wholesFor } from './pictures.js';
import { fractionWorking, inLowestTerms } from './working.js';
import { fraction, renamed, simplified, withWholesOut } from './written.js';

const MAX_CIRCLES = 6;

export const areAlike = (first, second) => first.bottom === second.bottom;

/** Only one of the two needs renaming, as with halves and eighths. */
export const areRelated = (first, second) =>
  !areAlike(first, second) && !areUnrelated(first, second);

export const areUnrelated = (first, second) =>
  first.bottom % second.bottom > 0 && second.bottom % first.bottom > 0;

export const reachesAWhole = (first, second) =>
  first.top * second.bottom + second.top * first.bottom >= first.bottom * second.bottom;

export const needsATrade = (first, second) => first.top * second.bottom < second.top * first.bottom;

function makeAlike(first, second) {
  const bottom = lcm(first.bottom, second.bottom);
  const changes = [first, second]
    .filter((number) => number.top && number.bottom !== bottom)
    .map((number) => `${number} = ${renamed(number, bottom)}`);
  const renameStep = changes.length > 0 && `Make the pieces the same size: ${list(changes)}.`;
  return { bottom, left: renamed(first, bottom), right: renamed(second, bottom), renameStep };
}

const circlesFor = (wholes) => wholes.length <= MAX_CIRCLES && shapes('circle', wholes);

function sumPicture(first, second) {
  if (first.whole || second.whole) return circlesFor([first, second].flatMap(wholesFor));
  if (!areAlike(first, second) || reachesAWhole(first, second)) return barsFor([first, second]);
  return shapes('bar', [{ parts: first.bottom, filled: first.top, added: second.top }]);
}

const chain = (...forms) => [...new Set(forms.map(String))].join(' = ');

function sumSteps(left, right, result) {
  const { bottom } = left;
  const parts = fraction(left.top + right.top, bottom);
  const partSum = `${left.top}/${bottom} + ${right.top}/${bottom}`;
  if (!left.whole && !right.whole) {
    return [`Add the numerators and keep the denominator: ${chain(partSum, parts, result)}.`];
  }
  const carried = withWholesOut(parts.top, bottom);
  const addends = [left.whole, right.whole, `${carried}`].filter(Boolean).join(' + ');
  const total = withWholesOut(left.pieces + right.pieces, bottom);
  return [
    `Add the fractions: ${chain(partSum, parts, carried)}.`,
    `Add that to the wholes: ${chain(addends, total, result)}.`,
  ];
}

export function addition(first, second) {
  const { bottom, left, right, renameStep } = makeAlike(first, second);
  const total = withWholesOut(left.pieces + right.pieces, bottom);
  // Like fractions keep their denominator, as a child who has just met them would write it.
  const result = renameStep ? inLowestTerms(total.value) : total;
  const [tops, whole] = [first.top + second.top, first.whole + second.whole];
  return fractionWorking({
    first,
    sign: '+',
    second,
    result,
    rewritten: `${left} + ${right}`,
    picture: sumPicture(first, second),
    steps: [renameStep, ...sumSteps(left, right, result)],
    mistakes: {
      addsTopsAndBottoms: `${fraction(tops, first.bottom + second.bottom, whole)}`,
      keepsTopsWhenRenaming: `${fraction(tops, bottom, whole)}`,
      losesTheExtraWhole: whole > 0 && `${fraction(total.top, bottom, whole)}`,
    },
  });
}

function differencePicture(first, second, left, right) {
  if (!first.whole && !areAlike(first, second)) return barsFor([first, second]);
  if (left.bottom > 12) return null;
  const kept = left.pieces - right.pieces;
  const wholes = wholesFor(left).map((whole, index) => ({
    ...whole,
    crossed: whole.filled - Math.min(whole.filled, Math.max(0, kept - index * left.bottom)),
  }));
  return wholes.length === 1 ? shapes('bar', wholes) : circlesFor(wholes);
}

function tradeMistakes(left, right, difference) {
  const { bottom } = left;
  const whole = left.whole - right.whole;
  const borrowedTen = left.top + 10 - right.top;
  return {
    reversesFractionParts: `${fraction(right.top - left.top, bottom, whole)}`,
    keepsTradedWhole: `${fraction(difference.top, bottom, whole)}`,
    tradesWholeForTen: borrowedTen > 0 && `${fraction(borrowedTen, bottom, whole - 1)}`,
  };
}

export function subtraction(first, second) {
  if (first.value.lte(second.value)) return null;
  const { bottom, left, right, renameStep } = makeAlike(first, second);
  const trades = needsATrade(first, second);
  const start = trades ? fraction(left.top + bottom, bottom, left.whole - 1) : left;
  const difference = withWholesOut(left.pieces - right.pieces, bottom);
  const method = right.whole
    ? 'Subtract the wholes, and then the fractions'
    : 'Subtract the numerators and keep the denominator';
  const [tops, whole] = [first.top - second.top, first.whole - second.whole];
  const bottoms = Math.abs(first.bottom - second.bottom);
  const ignoresSizes = renameStep && tops > 0;
  return fractionWorking({
    first,
    sign: '−',
    second,
    result: renameStep ? inLowestTerms(difference.value) : difference,
    rewritten: `${start} − ${right}`,
    picture: differencePicture(first, second, left, right),
    steps: [
      renameStep,
      trades && `Trade 1 whole for ${bottom}/${bottom}: ${left} = ${start}.`,
      `${method}: ${start} − ${right} = ${renameStep ? simplified(difference) : difference}.`,
    ],
    mistakes: {
      ...(trades && tradeMistakes(left, right, difference)),
      subtractsTopsAndBottoms: ignoresSizes && `${fraction(tops, bottoms, whole)}`,
      keepsTopsWhenRenaming: ignoresSizes && `${fraction(tops, bottom, whole)}`,
      addsInsteadOfSubtracting: mixed(first.value.add(second.value)),
    },
  });
}
