import {
  calculate,
  carryOn,
  pairs,
  readTheTape,
  story,
  twoStepStory,
} from '../../templates/calculations/index.js';
import {
  decimal,
  decimalDifference,
  decimalProduct,
  decimals,
  REPEATING,
} from '../../templates/decimals/index.js';

const products = pairs(
  decimalProduct,
  [decimals('2', '5'), decimals('0.2', '0.9')],
  [decimals('3', '6'), decimals('1.3', '8.9')],
  [decimals('6', '15'), decimals('1.15', '6.95')],
);

const purchases = pairs(
  decimalProduct,
  [decimals('2', '3'), decimals('0.4', '1.5')],
  [decimals('2', '4'), decimals('1.15', '2.45')],
  [decimals('4', '8'), decimals('1.65', '5.95')],
);

const smallestBill = (_, { result }) =>
  decimal(
    [5, 10, 20, 50].find((bill) => result.value.lt(bill)),
    0,
  );

const changeStory = twoStepStory([
  {
    work: carryOn(
      purchases,
      smallestBill,
      (cost, bill) => cost.places > 0 && decimalDifference(bill, cost),
    ),
    reasons: ['Find the cost', 'Take it from the bill'],
    scenes: [
      ['dollar', '{who} buys {a} pens at {B} each and pays with a {C} bill. What is the change?'],
      [
        'dollar',
        '{who} pays for {a} muffins with a {C} bill. They cost {B} each. What is the change?',
      ],
    ],
  },
]);

export default {
  title: 'Multiply a decimal by a whole number',
  standards: ['5.NBT.B.7'],
  kinds: {
    repeatStory: story(products, [REPEATING]),
    repeatedTape: readTheTape(products),
    multiplyByWhole: calculate(products),
    changeStory,
  },
  weights: { repeatStory: 0.8, changeStory: 0.6 },
};
