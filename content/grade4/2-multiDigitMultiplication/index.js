export default {
  key: 'g4-u2',
  grade: 4,
  order: 2,
  chapter: 'Multiplication and division',
  title: 'Multi-digit multiplication',
  buildsOn: 'g3-u1',
  lessons: {},
};
