import compareThousandths from './compareThousandths.js';
import neighboringPlaces from './neighboringPlaces.js';
import powersOfTen from './powersOfTen.js';
import roundDecimals from './roundDecimals.js';
import thousandths from './thousandths.js';

export default {
  key: 'g5-u3',
  grade: 5,
  order: 3,
  chapter: 'Decimals',
  title: 'Decimal place value',
  buildsOn: 'g4-u6',
  lessons: { thousandths, neighboringPlaces, powersOfTen, compareThousandths, roundDecimals },
};
