export default {
  key: 'g2-u5',
  grade: 2,
  order: 5,
  chapter: 'Multiplication and division',
  title: 'Equal groups',
  buildsOn: 'g1-u4',
  lessons: {},
};
