import acrossZeros from './acrossZeros.js';
import addHundreds from './addHundreds.js';
import subtractHundreds from './subtractHundreds.js';
import tensAndHundreds from './tensAndHundreds.js';
import whyItWorks from './whyItWorks.js';

export default {
  key: 'g2-u4',
  grade: 2,
  order: 4,
  chapter: 'Addition and subtraction',
  title: 'Adding and subtracting within 1,000',
  buildsOn: 'g1-u5',
  lessons: { tensAndHundreds, addHundreds, subtractHundreds, acrossZeros, whyItWorks },
};
