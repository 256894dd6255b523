export default {
  key: 'g2-u8',
  grade: 2,
  order: 8,
  chapter: 'Geometry',
  title: 'Shapes and equal shares',
  buildsOn: 'g1-u8',
  lessons: {},
};
