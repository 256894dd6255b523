export default {
  key: 'g2-u6',
  grade: 2,
  order: 6,
  chapter: 'Measurement',
  title: 'Length, time and money',
  buildsOn: 'g1-u6',
  lessons: {},
};
