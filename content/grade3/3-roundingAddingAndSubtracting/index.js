export default {
  key: 'g3-u3',
  grade: 3,
  order: 3,
  chapter: 'Addition and subtraction',
  title: 'Rounding, adding and subtracting',
  buildsOn: 'g2-u4',
  lessons: {},
};
