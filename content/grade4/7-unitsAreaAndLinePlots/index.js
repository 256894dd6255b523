export default {
  key: 'g4-u7',
  grade: 4,
  order: 7,
  chapter: 'Measurement',
  title: 'Units, area and line plots',
  buildsOn: 'g3-u5',
  lessons: {},
};
