export default {
  key: 'g2-u2',
  grade: 2,
  order: 2,
  chapter: 'Addition and subtraction',
  title: 'Subtracting within 100',
  buildsOn: 'g1-u4',
  lessons: {},
};
