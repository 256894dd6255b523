import countBack from './countBack.js';
import howManyMore from './howManyMore.js';
import missingNumbers from './missingNumbers.js';
import takeAway from './takeAway.js';
import thinkAddition from './thinkAddition.js';

export default {
  key: 'g1-u2',
  grade: 1,
  order: 2,
  chapter: 'Addition and subtraction',
  title: 'Subtracting within 10',
  buildsOn: null,
  lessons: { takeAway, countBack, thinkAddition, howManyMore, missingNumbers },
};
