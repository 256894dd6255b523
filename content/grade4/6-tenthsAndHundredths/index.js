export default {
  key: 'g4-u6',
  grade: 4,
  order: 6,
  chapter: 'Decimals',
  title: 'Tenths and hundredths',
  buildsOn: 'g3-u4',
  lessons: {},
};
