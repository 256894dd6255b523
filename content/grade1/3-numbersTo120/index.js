export default {
  key: 'g1-u3',
  grade: 1,
  order: 3,
  chapter: 'Numbers and place value',
  title: 'Numbers to 120',
  buildsOn: null,
  lessons: {},
};
