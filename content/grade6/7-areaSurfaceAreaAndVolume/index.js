export default {
  key: 'g6-u7',
  grade: 6,
  order: 7,
  chapter: 'Geometry',
  title: 'Area, surface area and volume',
  buildsOn: 'g5-u6',
  lessons: {},
};
