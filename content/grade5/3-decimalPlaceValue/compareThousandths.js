import { level } from '../../kit/index.js';
import {
  chooseTheSign,
  compareInTable,
  pickTheOrder,
  typeTheExtreme,
} from '../../templates/calculations/index.js';
import {
  closeDecimals,
  decimal,
  DECIMAL_PAD,
  decimalLine,
  decimalPlace,
  decimals,
  padded,
  RECORDS,
  shortest,
  stretchAround,
} from '../../templates/decimals/index.js';

const lineups = closeDecimals(3);

function halfwayBetween(random, difficulty) {
  const low = level(
    difficulty,
    decimals('0.1', '0.8'),
    decimals('0.11', '4.98'),
    decimals('1.09', '6.99'),
  )(random);
  if (difficulty === 3 && low.units % 10 < 9) return null;
  const high = shortest(low.units + 1, low.places);
  const middle = decimal(low.units * 10 + 5, low.places + 1);
  const [start, end] = [low, high].map((number) => padded(number, middle.places));
  return {
    prompt: `What number is exactly halfway between ${low} and ${high}?`,
    figure: difficulty < 3 && decimalLine(stretchAround(middle)),
    answer: `${middle}`,
    keys: DECIMAL_PAD,
    steps: [
      `Write both in ${decimalPlace(middle.places)}: ${start} and ${end}.`,
      `They are 10 ${decimalPlace(middle.places)} apart, so go 5 past ${start} to reach ${middle}.`,
    ],
    mistakes: { mixesDecimalPlaces: `${decimal(low.units + 5, low.places)}` },
  };
}

export default {
  title: 'Compare decimals to thousandths',
  standards: ['5.NBT.A.3'],
  kinds: {
    chooseTheSign: chooseTheSign(lineups),
    compareInTable: compareInTable(lineups, RECORDS),
    typeTheExtreme: typeTheExtreme(lineups),
    halfwayBetween,
    pickTheOrder: pickTheOrder(lineups),
  },
  weights: { halfwayBetween: 0.7, pickTheOrder: 0.6 },
};
