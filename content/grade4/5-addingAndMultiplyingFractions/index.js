export default {
  key: 'g4-u5',
  grade: 4,
  order: 5,
  chapter: 'Fractions',
  title: 'Adding and multiplying fractions',
  buildsOn: 'g3-u4',
  lessons: {},
};
