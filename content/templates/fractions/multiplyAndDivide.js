// The workings of products and quotients.
import { exact, frac, lcm, list, mixed } from '../../kit/index.js';
import { firstJump, goesEvenly, tapeFor } from '../calculations/index.js';
import { shapes } from './pictures.js';
import { fractionWorking, inLowestTerms } from './working.js';
import { fraction, piecesOf, simplified } from './written.js';

const MAX_COPIES = 6;
const MAX_GRID_SIDE = 12;
const MAX_QUOTIENT_BOTTOM = 28;

const isWhole = ({ top }) => top === 0;
const isMixed = ({ whole, top }) => whole > 0 && top > 0;
const asOneFraction = ({ pieces, bottom }) => (bottom === 1 ? `${pieces}` : `${pieces}/${bottom}`);

export const hasNoUnitFraction = (...numbers) => numbers.every(({ pieces }) => pieces > 1);

function improperStep(...numbers) {
  const changes = numbers.filter(isMixed).map((number) => `${number} = ${asOneFraction(number)}`);
  return changes.length > 0 && `Turn the wholes into pieces: ${list([...new Set(changes)])}.`;
}

const simplifyStep = (number) =>
  `${number}` !== mixed(number) && `Simplify: ${simplified(number)}.`;

function productSteps(first, second) {
  const product = fraction(first.pieces * second.pieces, first.bottom * second.bottom);
  if (!first.whole && isWhole(second) && second.whole % first.bottom === 0) {
    const part = second.whole / first.bottom;
    return [
      `Find 1/${first.bottom} of ${second} by dividing: ${second} ÷ ${first.bottom} = ${part}.`,
      first.top > 1 &&
        `Take ${first.top} of those parts: ${first.top} × ${part} = ${mixed(product)}.`,
    ];
  }
  const times = [first, second].find(isWhole);
  const method = times
    ? `Multiply the numerator by ${times} and keep the denominator`
    : 'Multiply the numerators, and then the denominators';
  return [
    improperStep(first, second),
    `${method}: ${asOneFraction(first)} × ${asOneFraction(second)} = ${product}.`,
    simplifyStep(product),
  ];
}

/** A tape cut by a fraction's denominator, with the parts that the fraction leaves out dashed. */
const partOfTape = ({ top, bottom }, total) => ({
  type: 'tape',
  rows: [
    { parts: Array.from({ length: bottom }, (_, at) => ({ empty: at >= top })), total: `${total}` },
  ],
});

function productPicture(first, second) {
  if (isMixed(first) || Math.max(first.bottom, second.bottom) > MAX_GRID_SIDE) return null;
  if (isWhole(first)) {
    if (second.whole) return tapeFor({ first, sign: '×', second });
    const copy = { parts: second.bottom, filled: second.top };
    return first.whole <= MAX_COPIES && shapes('circle', Array(first.whole).fill(copy));
  }
  if (second.whole) return partOfTape(first, second);
  return {
    type: 'productGrid',
    rows: first.bottom,
    columns: second.bottom,
    markedRows: first.top,
    markedColumns: second.top,
  };
}

function productMistakes(first, second) {
  const times = [first, second].find(isWhole);
  const other = times === first ? second : first;
  if (times && isMixed(other)) {
    return {
      multipliesPartsSeparately: `${fraction(other.top, other.bottom, other.whole * times.whole)}`,
    };
  }
  if (times) {
    return {
      multipliesTopAndBottom: `${other.top * times.whole}/${other.bottom * times.whole}`,
      ignoresTheNumerator: mixed(times.whole, other.bottom),
      addsWholeToTop: times === first && `${times.whole + other.top}/${other.bottom}`,
      flipsWhenMultiplying: times === second && mixed(times.value.div(other.value)),
    };
  }
  const [tops, bottoms] = [first.top * second.top, first.bottom * second.bottom];
  if (first.whole || second.whole) {
    const whole = (first.whole || 1) * (second.whole || 1);
    return { multipliesPartsSeparately: `${fraction(tops, bottoms, whole)}` };
  }
  return {
    keepsBottomInProduct: first.bottom === second.bottom && `${tops}/${first.bottom}`,
    flipsWhenMultiplying: [frac(first, second), frac(second, first)],
  };
}

export const multiplication = (first, second) =>
  fractionWorking({
    first,
    sign: '×',
    second,
    result: inLowestTerms(first.value.mul(second.value)),
    rewritten: `${asOneFraction(first)} × ${asOneFraction(second)}`,
    picture: productPicture(first, second),
    steps: productSteps(first, second),
    mistakes: productMistakes(first, second),
  });

/** Where the divisor's pieces fit exactly, counting them explains more than flipping does. */
function countingSteps(first, second) {
  const { bottom, pieces: groupSize } = second;
  const pieces = (first.pieces * bottom) / first.bottom;
  const total = piecesOf(pieces, bottom);
  const renaming = [...new Set([`${first}`, asOneFraction(first), `${pieces}/${bottom}`])];
  return [
    isWhole(first)
      ? `Each whole holds ${piecesOf(bottom, bottom)}, and ${first} × ${bottom} = ${pieces}. That is ${total}.`
      : `Use pieces of one size: ${renaming.join(' = ')}. That is ${total}.`,
    groupSize > 1
      ? `Each group of ${second} takes ${groupSize} of them: ${pieces} ÷ ${groupSize} = ${pieces / groupSize}.`
      : `So ${second} fits into ${first} exactly ${pieces} times.`,
  ];
}

function quotientSteps(first, second, rewritten) {
  if (!isWhole(second) && goesEvenly(first, second)) return countingSteps(first, second);
  const quotient = fraction(first.pieces * second.bottom, first.bottom * second.pieces);
  const method = isWhole(second)
    ? `One of ${second} equal shares is 1/${second} of the amount`
    : `To divide by ${asOneFraction(second)}, multiply by its reciprocal`;
  return [
    improperStep(first, second),
    `${method}: ${rewritten} = ${quotient}.`,
    simplifyStep(quotient),
  ];
}

function quotientMistakes(first, second, quotient) {
  const groups = quotient.floor();
  const leftover = first.value.mod(second.value);
  const splitsWholes = isMixed(first) && isWhole(second) && first.whole % second.whole === 0;
  return {
    multipliesWithoutFlipping: mixed(first.value.mul(second.value)),
    flipsFirstFraction: mixed(quotient.inverse()),
    dividesPartsSeparately:
      splitsWholes && `${fraction(first.top, first.bottom, first.whole / second.whole)}`,
    ignoresTheNumerator: !second.whole && mixed(first.value.mul(second.bottom)),
    misnamesTheLeftover:
      !isWhole(second) && groups.gt(0) && leftover.lt(1) && mixed(groups.add(leftover)),
  };
}

export function division(first, second) {
  const quotient = exact(first, second);
  if (quotient.equals(1) || (!isWhole(second) && quotient.d > MAX_QUOTIENT_BOTTOM)) return null;
  const rewritten = `${asOneFraction(first)} × ${frac(second.bottom, second.pieces)}`;
  return fractionWorking({
    first,
    sign: '÷',
    second,
    result: inLowestTerms(quotient),
    rewritten,
    picture: isWhole(second)
      ? tapeFor({ first, sign: '÷', second })
      : firstJump(first, second, `1/${lcm(first.bottom, second.bottom)}`),
    steps: quotientSteps(first, second, rewritten),
    mistakes: quotientMistakes(first, second, quotient),
  });
}
