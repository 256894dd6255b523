// The workings of decimal calculations: each is done on whole numbers, and then given its point.
import { count, list, num } from '../../kit/index.js';
import { carriesIn, columnDifference, columnSum } from '../addition/columnMethod.js';
import { firstJump, tapeFor } from '../calculations/index.js';
import { howToDivide } from '../division/working.js';
import { howToMultiply, timesFact } from '../multiplication/working.js';
import { grids } from './pictures.js';
import {
  decimal,
  DECIMAL_PAD,
  decimalPlace,
  inUnits,
  mostPlaces,
  padded,
  shortest,
  withoutHoldingZeros,
} from './written.js';

const finish = (working) => ({ ...working, answer: `${working.result}`, keys: DECIMAL_PAD });

const lineUp = (...numbers) => numbers.map((number) => padded(number, mostPlaces(numbers)));

export const carries = (...numbers) => carriesIn(lineUp(...numbers).map(({ units }) => units)) > 0;

export function borrows(first, second) {
  const [top, bottom] = lineUp(first, second).map(({ units }) => units);
  return top > bottom && carriesIn([top - bottom, bottom]) > 0;
}

function inColumns(first, sign, second, workColumns) {
  const [top, bottom] = lineUp(first, second);
  const { places } = top;
  const { answer: units, mistakes } = workColumns(top.units, bottom.units);
  const result = shortest(units, places);
  const shorter = [first, second].find((number) => number.places < places);
  const slips = Object.entries(mistakes).filter(([, wrong]) => wrong);
  return {
    first,
    sign,
    second,
    result,
    rewritten: `${top} ${sign} ${bottom}`,
    steps: [
      shorter && `Line up the points, and write ${shorter} as ${padded(shorter, places)}.`,
      `Count both numbers in ${decimalPlace(places)}: ${num(top.units)} ${sign} ${num(bottom.units)} = ${num(units)}.`,
      `${inUnits({ units, places })} is ${result}.`,
    ],
    mistakes: Object.fromEntries(slips.map(([slip, wrong]) => [slip, `${decimal(wrong, places)}`])),
  };
}

const fitsOneGrid = ({ places, units, scale }) => places < 3 && units <= scale;

export function decimalSum(first, second) {
  const working = inColumns(first, '+', second, (...units) => columnSum(units));
  const [top, bottom] = lineUp(first, second);
  const tails = top.tail + bottom.tail;
  return finish({
    ...working,
    picture: fitsOneGrid(padded(working.result, top.places))
      ? grids([{ parts: top.scale, filled: top.units, added: bottom.units }])
      : tapeFor(working),
    mistakes: {
      linesUpLastDigits: `${decimal(first.units + second.units, top.places)}`,
      keepsTenthsPastTen: tails >= top.scale && `${top.whole + bottom.whole}.${tails}`,
      dropsCarry: working.mistakes.dropsCarry,
    },
  });
}

export function decimalDifference(first, second) {
  if (first.value.lte(second.value)) return null;
  const working = finish(inColumns(first, '−', second, columnDifference));
  const [top, bottom] = lineUp(first, second);
  const unmatched = bottom.units % 10 ** (top.places - first.places);
  const inPlaces = (units) => units > 0 && `${decimal(units, top.places)}`;
  return {
    ...working,
    picture: fitsOneGrid(top)
      ? grids([{ parts: top.scale, filled: top.units, crossed: bottom.units }])
      : tapeFor(working),
    mistakes: {
      copiesUnmatchedDigits: inPlaces(top.units - bottom.units + 2 * unmatched),
      linesUpLastDigits: inPlaces(first.units - second.units),
      addsInsteadOfSubtracting: inPlaces(top.units + bottom.units),
      ...working.mistakes,
    },
  };
}

const isTenths = ({ whole, places }) => !whole && places === 1;

function productPicture(first, second) {
  if (!isTenths(first) || !isTenths(second)) return tapeFor({ first, sign: '×', second });
  const [markedRows, markedColumns] = [first.units, second.units];
  return { type: 'productGrid', rows: 10, columns: 10, markedRows, markedColumns };
}

export function decimalProduct(first, second) {
  const full = decimal(first.units * second.units, first.places + second.places);
  const result = shortest(full.units, full.places);
  const factors = [first.units, second.units].sort((one, other) => one - other);
  const explain =
    factors[0] > 1 && factors[1] > 12 ? howToMultiply : (...fact) => `${timesFact(...fact)}.`;
  const placeCounts = [first, second]
    .filter(({ places }) => places)
    .map((it) => `${it} has ${it.places}`);
  return finish({
    first,
    sign: '×',
    second,
    result,
    picture: productPicture(first, second),
    steps: [
      `Leave out the points. ${explain(...factors)}`,
      `Count the decimal places: ${list(placeCounts)}.`,
      `Give the product ${count(full.places, 'decimal place')}: ${[...new Set([full, result].map(String))].join(' = ')}.`,
    ],
    mistakes: {
      miscountsProductPlaces: [-1, 1].map((slip) => `${shortest(full.units, full.places + slip)}`),
      multipliesSidesSeparately:
        second.whole > 0 &&
        `${first.whole * second.whole}.${(first.tail || first.whole) * second.tail}`,
    },
  });
}

function quotientSteps(first, second, result) {
  const scaled = shortest(first.units, first.places - second.places);
  const { units } = padded(scaled, result.places);
  const dividing = howToDivide(second.units, result.units);
  return [
    second.places > 0 &&
      `Multiply both numbers by ${num(second.scale)} to make the divisor whole: ${first} ÷ ${second} = ${scaled} ÷ ${second.units}.`,
    result.places ? `${scaled} is ${inUnits({ ...result, units })}. ${dividing}` : dividing,
    result.places > 0 && `${inUnits(result)} is ${result}.`,
  ];
}

/** Works back from the quotient, so that the division always ends. */
export function decimalQuotient(result, second) {
  const first = shortest(result.units * second.units, result.places + second.places);
  const areWhole = !first.places && !second.places;
  return finish({
    first,
    sign: '÷',
    second,
    result,
    picture: second.places
      ? firstJump(first, second, second.places === 1 ? '0.1' : num(second.value.gcd(1)))
      : tapeFor({ first, sign: '÷', second }),
    steps: quotientSteps(first, second, result),
    mistakes: {
      movesOnePointOnly: `${shortest(result.units, result.places + second.places)}`,
      skipsZeroAfterPoint: withoutHoldingZeros(result),
      putsRemainderAfterPoint: areWhole && `${result.whole}.${first.units % second.units}`,
      misplacesQuotientPoint: [-1, 1].map(
        (slip) => `${shortest(result.units, result.places + slip)}`,
      ),
    },
  });
}
