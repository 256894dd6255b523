export default {
  key: 'g3-u8',
  grade: 3,
  order: 8,
  chapter: 'Patterns and equations',
  title: 'Two-step problems and patterns',
  buildsOn: 'g2-u2',
  lessons: {},
};
