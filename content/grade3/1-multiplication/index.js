export default {
  key: 'g3-u1',
  grade: 3,
  order: 1,
  chapter: 'Multiplication and division',
  title: 'Multiplication',
  buildsOn: 'g2-u5',
  lessons: {},
};
