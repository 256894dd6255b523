export default {
  key: 'g5-u8',
  grade: 5,
  order: 8,
  chapter: 'Geometry',
  title: 'Coordinates and shapes',
  buildsOn: 'g4-u8',
  lessons: {},
};
