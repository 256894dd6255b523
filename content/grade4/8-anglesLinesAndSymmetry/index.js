export default {
  key: 'g4-u8',
  grade: 4,
  order: 8,
  chapter: 'Geometry',
  title: 'Angles, lines and symmetry',
  buildsOn: 'g3-u6',
  lessons: {},
};
