export default {
  key: 'g4-u4',
  grade: 4,
  order: 4,
  chapter: 'Fractions',
  title: 'Comparing fractions',
  buildsOn: 'g3-u4',
  lessons: {},
};
