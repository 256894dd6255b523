import addInAnyOrder from './addInAnyOrder.js';
import countOn from './countOn.js';
import partsOfANumber from './partsOfANumber.js';
import putTogether from './putTogether.js';
import theEqualSign from './theEqualSign.js';

export default {
  key: 'g1-u1',
  grade: 1,
  order: 1,
  chapter: 'Addition and subtraction',
  title: 'Adding within 10',
  buildsOn: null,
  lessons: { putTogether, countOn, partsOfANumber, addInAnyOrder, theEqualSign },
};
