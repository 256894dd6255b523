export default {
  key: 'g4-u3',
  grade: 4,
  order: 3,
  chapter: 'Multiplication and division',
  title: 'Division, factors and multiples',
  buildsOn: 'g3-u2',
  lessons: {},
};
