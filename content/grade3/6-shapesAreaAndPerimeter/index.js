export default {
  key: 'g3-u6',
  grade: 3,
  order: 6,
  chapter: 'Geometry',
  title: 'Shapes, area and perimeter',
  buildsOn: 'g2-u8',
  lessons: {},
};
