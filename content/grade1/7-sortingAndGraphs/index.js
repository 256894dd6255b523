export default {
  key: 'g1-u7',
  grade: 1,
  order: 7,
  chapter: 'Data',
  title: 'Sorting and graphs',
  buildsOn: null,
  lessons: {},
};
