// How a quotient is explained, and how it tends to go wrong, for numbers of any size.
import { num } from '../../kit/index.js';
import {
  added,
  countBy,
  digitsOf,
  minusFact,
  placeParts,
  sumFact,
  timesFact,
  withoutZeros,
} from '../multiplication/working.js';

export const divideFact = (total, divisor) =>
  `${num(total)} ÷ ${num(divisor)} = ${num(total / divisor)}`;

export function howToDivide(divisor, quotient) {
  const total = divisor * quotient;
  const parts = placeParts(quotient);
  if (quotient <= 5 && quotient > 1) {
    return `Count by ${divisor}s: ${countBy(divisor, quotient)}. That is ${quotient} times, so ${divideFact(total, divisor)}.`;
  }
  if (parts.length > 1) {
    return `Split ${num(total)} into ${added(parts.map((part) => part * divisor))}. Divide each part by ${divisor}, then add: ${sumFact(...parts)}.`;
  }
  const basicFact = quotient > 10 ? `${timesFact(divisor, withoutZeros(quotient))}, and ` : '';
  return `Think of multiplying: ${basicFact}${timesFact(divisor, quotient)}. So ${divideFact(total, divisor)}.`;
}

export function howToFindRemainder(divisor, quotient, remainder) {
  const chunks = placeParts(quotient).map((part) => timesFact(part, divisor));
  return `From ${num(divisor * quotient + remainder)}, take ${chunks.join(', then ')}. That is ${num(quotient)} groups of ${divisor}, with ${remainder} left over.`;
}

/** One step for each digit of the quotient, which may have up to four. */
export function longDivisionSteps(dividend, divisor) {
  const steps = [];
  let left = 0;
  for (const digit of digitsOf(dividend)) {
    const part = left * 10 + digit;
    const fits = Math.floor(part / divisor);
    left = part % divisor;
    if (!fits && !steps.length) continue;
    const broughtDown = `Bring down ${digit}${part > digit ? ` to make ${part}` : ''}.`;
    const start = steps.length ? broughtDown : `Start with ${part}.`;
    steps.push(
      fits
        ? `${start} ${timesFact(divisor, fits)}, so write ${fits}. ${minusFact(part, part - left)}.`
        : `${start} ${divisor} does not fit, so write 0.`,
    );
  }
  const ending = left ? ` and the remainder is ${left}` : '';
  return steps.with(
    -1,
    `${steps.at(-1)} The quotient is ${num((dividend - left) / divisor)}${ending}.`,
  );
}

export function quotientMistakes(divisor, quotient) {
  const total = divisor * quotient;
  if (quotient <= 10) {
    return {
      offByOneGroup: [quotient - 1, quotient + 1],
      subtractsInsteadOfDividing: total - divisor,
    };
  }
  if (placeParts(quotient).length === 1)
    return { losesTrackOfZeros: [quotient / 10, quotient * 10] };
  const digitByDigit = Number(
    digitsOf(total)
      .map((digit) => Math.floor(digit / divisor))
      .join(''),
  );
  return {
    dropsZeroInQuotient: Number(String(quotient).replaceAll('0', '')),
    dropsWhatIsLeft: digitsOf(total)[0] >= divisor && digitByDigit,
    offByOneGroup: [quotient - 1, quotient + 1],
  };
}
