import { list, range, sum } from '../../kit/index.js';
import { anyOf } from '../../templates/calculations/index.js';
import {
  byLevel,
  decimal,
  DECIMAL_PAD,
  decimals,
  digitsIn,
  inUnits,
  placeChart,
  readTheLine,
  shortest,
  smallUnitStory,
  wordsToDecimal,
} from '../../templates/decimals/index.js';

const thousandths = byLevel(
  decimals('0.111', '0.999'),
  anyOf(decimals('0.011', '0.099'), decimals('1.101', '4.999')),
  (random) =>
    decimal(
      random.int(1, 9) * 1000 + random.pick([0, random.int(1, 9)]) * 10 + random.int(1, 9),
      3,
    ),
);

/** Each amount with the place that it counts, leaving out zeros. */
const termsOf = (amounts) =>
  amounts.map((amount, places) => ({ amount, places })).filter(({ amount }) => amount);

const worthOf = ({ amount, places }) => shortest(amount, places);

function expandedForm(random, difficulty) {
  const number = thousandths(random, difficulty);
  const terms = termsOf(digitsIn(number));
  if (terms.length > 3 || terms.length < difficulty) return null;
  const write = (term) =>
    difficulty === 1 || !term.places ? worthOf(term) : `${term.amount} × 1/${10 ** term.places}`;
  const [ones, ...rest] = digitsIn(number);
  return {
    prompt: `Write ${(difficulty === 3 ? random.shuffle(terms) : terms).map(write).join(' + ')} as a decimal.`,
    answer: `${number}`,
    keys: DECIMAL_PAD,
    form: 'decimal',
    steps: [
      `The parts are ${list(terms.map(({ amount, places }) => inUnits({ units: amount, places })))}.`,
      `Put each digit in its place, with a 0 in any empty place: ${number}.`,
    ],
    mistakes: {
      skipsZeroAfterPoint: `${ones}.${rest.filter(Boolean).join('')}`,
      linesUpLastDigits: `${decimal(sum(digitsIn(number)), 3)}`,
    },
  };
}

/** Past difficulty 1 some place holds ten or more, so the digits can't just be copied. */
function readTheChart(random, difficulty) {
  const crowded = random.sample([1, 2, 3], difficulty - 1);
  const amounts = range(0, 3).map((places) =>
    crowded.includes(places) ? random.int(11, 19) : random.int(0, 8),
  );
  const worths = termsOf(amounts).map(worthOf);
  if (!amounts[3] || worths.length < 3) return null;
  const total = shortest(sum(amounts.map((amount, places) => amount * 10 ** (3 - places))), 3);
  const [ones, ...rest] = amounts;
  return {
    prompt: 'The chart counts ones, tenths, hundredths and thousandths. What number do they make?',
    figure: placeChart(amounts, 3),
    answer: `${total}`,
    keys: DECIMAL_PAD,
    steps: [
      ...crowded.map(
        (places) =>
          `${inUnits({ units: amounts[places], places })} is ${shortest(amounts[places], places)}.`,
      ),
      `Add what each column is worth: ${worths.join(' + ')} = ${total}.`,
    ],
    mistakes: {
      keepsTenthsPastTen: `${ones}.${rest.join('')}`,
      skipsZeroAfterPoint: difficulty === 1 && `${ones}.${rest.filter(Boolean).join('')}`,
    },
  };
}

export default {
  title: 'Read and write thousandths',
  standards: ['5.NBT.A.3'],
  kinds: {
    wordsToDecimal: wordsToDecimal(thousandths),
    readTheLine: readTheLine(thousandths),
    smallUnitStory: smallUnitStory(thousandths),
    expandedForm,
    readTheChart,
  },
  weights: { smallUnitStory: 1.2 },
};
