export default {
  key: 'g1-u4',
  grade: 1,
  order: 4,
  chapter: 'Addition and subtraction',
  title: 'Adding and subtracting within 20',
  buildsOn: null,
  lessons: {},
};
