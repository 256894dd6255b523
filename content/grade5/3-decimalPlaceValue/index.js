export default {
  key: 'g5-u3',
  grade: 5,
  order: 3,
  chapter: 'Decimals',
  title: 'Decimal place value',
  buildsOn: 'g4-u6',
  lessons: {},
};
