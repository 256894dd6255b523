export default {
  key: 'g4-u1',
  grade: 4,
  order: 1,
  chapter: 'Numbers and place value',
  title: 'Large numbers',
  buildsOn: 'g3-u3',
  lessons: {},
};
