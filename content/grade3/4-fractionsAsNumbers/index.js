export default {
  key: 'g3-u4',
  grade: 3,
  order: 4,
  chapter: 'Fractions',
  title: 'Fractions as numbers',
  buildsOn: 'g2-u8',
  lessons: {},
};
