export default {
  key: 'g5-u2',
  grade: 5,
  order: 2,
  chapter: 'Fractions',
  title: 'Adding and subtracting fractions',
  buildsOn: 'g4-u4',
  lessons: {},
};
