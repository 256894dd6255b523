export default {
  key: 'g6-u1',
  grade: 6,
  order: 1,
  chapter: 'Fractions',
  title: 'Dividing fractions',
  buildsOn: 'g5-u5',
  lessons: {},
};
