export default {
  key: 'g6-u3',
  grade: 6,
  order: 3,
  chapter: 'Ratios and proportions',
  title: 'Rates, percents and proportions',
  buildsOn: 'g5-u4',
  lessons: {},
};
