export default {
  key: 'g5-u7',
  grade: 5,
  order: 7,
  chapter: 'Patterns and equations',
  title: 'Expressions and patterns',
  buildsOn: 'g4-u3',
  lessons: {},
};
