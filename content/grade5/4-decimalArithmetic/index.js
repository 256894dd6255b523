export default {
  key: 'g5-u4',
  grade: 5,
  order: 4,
  chapter: 'Decimals',
  title: 'Decimal arithmetic',
  buildsOn: 'g4-u6',
  lessons: {},
};
