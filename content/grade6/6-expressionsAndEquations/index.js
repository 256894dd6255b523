export default {
  key: 'g6-u6',
  grade: 6,
  order: 6,
  chapter: 'Patterns and equations',
  title: 'Expressions and equations',
  buildsOn: 'g5-u7',
  lessons: {},
};
