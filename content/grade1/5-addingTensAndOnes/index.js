import addOnes from './addOnes.js';
import addTens from './addTens.js';
import addTensAndOnes from './addTensAndOnes.js';
import subtractTens from './subtractTens.js';

export default {
  key: 'g1-u5',
  grade: 1,
  order: 5,
  chapter: 'Addition and subtraction',
  title: 'Adding tens and ones',
  buildsOn: null,
  lessons: { addTens, subtractTens, addOnes, addTensAndOnes },
};
