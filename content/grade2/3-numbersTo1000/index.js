export default {
  key: 'g2-u3',
  grade: 2,
  order: 3,
  chapter: 'Numbers and place value',
  title: 'Numbers to 1,000',
  buildsOn: 'g1-u3',
  lessons: {},
};
