export default {
  key: 'g1-u8',
  grade: 1,
  order: 8,
  chapter: 'Geometry',
  title: 'Shapes, halves and quarters',
  buildsOn: null,
  lessons: {},
};
