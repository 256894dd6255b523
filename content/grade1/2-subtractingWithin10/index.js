export default {
  key: 'g1-u2',
  grade: 1,
  order: 2,
  chapter: 'Addition and subtraction',
  title: 'Subtracting within 10',
  buildsOn: null,
  lessons: {},
};
