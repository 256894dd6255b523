export default {
  key: 'g6-u4',
  grade: 6,
  order: 4,
  chapter: 'Decimals',
  title: 'Decimals, factors and multiples',
  buildsOn: 'g5-u4',
  lessons: {},
};
