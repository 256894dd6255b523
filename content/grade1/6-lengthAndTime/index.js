export default {
  key: 'g1-u6',
  grade: 1,
  order: 6,
  chapter: 'Measurement',
  title: 'Length and time',
  buildsOn: null,
  lessons: {},
};
