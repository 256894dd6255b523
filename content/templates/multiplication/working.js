// How a product is explained, and how it tends to go wrong, for factors of any size.
import { num, range, sum } from '../../kit/index.js';

export const digitsOf = (number) => [...String(number)].map(Number);

/** 3,042 is [3000, 40, 2]. */
export const placeParts = (number) =>
  digitsOf(number)
    .map((digit, index, digits) => digit * 10 ** (digits.length - 1 - index))
    .filter(Boolean);

/** 4,500 is 45. */
export const withoutZeros = (number) => Number(String(number).replace(/0+$/, ''));

export const added = (numbers) => numbers.map((number) => num(number)).join(' + ');
export const sumFact = (...numbers) => `${added(numbers)} = ${num(sum(numbers))}`;
export const minusFact = (from, taken) => `${num(from)} − ${num(taken)} = ${num(from - taken)}`;
export const timesFact = (one, other) => `${num(one)} × ${num(other)} = ${num(one * other)}`;

/** "4, 8, 12". */
export const countBy = (size, howMany) =>
  range(1, howMany)
    .map((times) => num(times * size))
    .join(', ');

const isTableFact = (groups, size) => groups <= 10 && size <= 10;
const isRoundFact = (groups, size) => isTableFact(withoutZeros(groups), withoutZeros(size));

function tableFactWorking(groups, size) {
  if (groups <= 5 || [2, 5, 10].includes(size)) {
    return `Count by ${size}s: ${countBy(size, groups)}. So ${timesFact(groups, size)}.`;
  }
  const rest = groups - 5;
  return `Split ${groups} into 5 and ${rest}. ${timesFact(5, size)} and ${timesFact(rest, size)}. Then ${sumFact(5 * size, rest * size)}.`;
}

export function howToMultiply(groups, size) {
  if (isTableFact(groups, size)) return tableFactWorking(groups, size);
  const product = `${num(groups)} × ${num(size)}`;
  if (isRoundFact(groups, size) || (groups > 10 && withoutZeros(groups) < 10)) {
    const [one, other] = [groups, size].map(withoutZeros);
    return `${timesFact(one, other)}, so ${product} = ${timesFact(one * other, (groups * size) / (one * other))}.`;
  }
  const pieces =
    placeParts(groups).length > 1
      ? placeParts(groups).map((part) => [part, size])
      : placeParts(size).map((part) => [groups, part]);
  const spread = pieces.map(([one, other]) => `${num(one)} × ${num(other)}`).join(' + ');
  return `${product} = ${spread} = ${sumFact(...pieces.map(([one, other]) => one * other))}.`;
}

/** For children who have not met the × sign. */
export const howToAddGroups = (groups, size) =>
  `Add them: ${sumFact(...Array(groups).fill(size))}.`;

/** Column multiplication with a faulty rule for each column. */
function multiplyBadly(top, workColumn) {
  const [first, ...rest] = digitsOf(top);
  let carry = 0;
  let written = '';
  for (const digit of rest.reverse()) {
    const total = workColumn(digit, carry);
    written = `${total % 10}${written}`;
    carry = Math.floor(total / 10);
  }
  return Number(`${workColumn(first, carry)}${written}`);
}

export function productMistakes(groups, size) {
  const total = groups * size;
  if (isTableFact(groups, size)) {
    return {
      addsInsteadOfMultiplying: groups + size,
      offByOneGroup: [total - size, total + size, total - groups, total + groups],
    };
  }
  if (isRoundFact(groups, size) || groups % 10 === 0) {
    return { losesTrackOfZeros: [total / 10, total * 10] };
  }
  if (groups < 10) {
    return {
      dropsCarriedTens: multiplyBadly(size, (digit) => digit * groups),
      addsCarryFirst: multiplyBadly(size, (digit, carry) => (digit + carry) * groups),
      multipliesOnePart: total - (groups - 1) * (size % 10),
    };
  }
  const [ones, otherOnes] = [groups % 10, size % 10];
  return {
    forgetsToShift: size * sum(digitsOf(groups)),
    missesCrossProducts: size < 100 && (groups - ones) * (size - otherOnes) + ones * otherOnes,
  };
}
