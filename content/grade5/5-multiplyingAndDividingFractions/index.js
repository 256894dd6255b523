export default {
  key: 'g5-u5',
  grade: 5,
  order: 5,
  chapter: 'Fractions',
  title: 'Multiplying and dividing fractions',
  buildsOn: 'g4-u5',
  lessons: {},
};
