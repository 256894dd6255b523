import addLike from './addLike.js';
import mixedSumsAndDifferences from './mixedSumsAndDifferences.js';
import pastOneWhole from './pastOneWhole.js';
import subtractLike from './subtractLike.js';
import wholeTimesFraction from './wholeTimesFraction.js';

export default {
  key: 'g4-u5',
  grade: 4,
  order: 5,
  chapter: 'Fractions',
  title: 'Adding and multiplying fractions',
  buildsOn: 'g3-u4',
  lessons: { addLike, subtractLike, pastOneWhole, mixedSumsAndDifferences, wholeTimesFraction },
};
