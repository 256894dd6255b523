export default {
  key: 'g3-u2',
  grade: 3,
  order: 2,
  chapter: 'Multiplication and division',
  title: 'Division',
  buildsOn: 'g2-u5',
  lessons: {},
};
