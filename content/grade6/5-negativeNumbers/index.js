export default {
  key: 'g6-u5',
  grade: 6,
  order: 5,
  chapter: 'Numbers and place value',
  title: 'Negative numbers',
  buildsOn: 'g5-u8',
  lessons: {},
};
