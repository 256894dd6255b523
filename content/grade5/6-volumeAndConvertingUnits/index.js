export default {
  key: 'g5-u6',
  grade: 5,
  order: 6,
  chapter: 'Measurement',
  title: 'Volume and converting units',
  buildsOn: 'g4-u7',
  lessons: {},
};
