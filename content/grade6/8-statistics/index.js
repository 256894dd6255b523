export default {
  key: 'g6-u8',
  grade: 6,
  order: 8,
  chapter: 'Data',
  title: 'Statistics',
  buildsOn: 'g5-u1',
  lessons: {},
};
