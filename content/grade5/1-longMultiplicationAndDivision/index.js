export default {
  key: 'g5-u1',
  grade: 5,
  order: 1,
  chapter: 'Multiplication and division',
  title: 'Long multiplication and division',
  buildsOn: 'g4-u2',
  lessons: {},
};
