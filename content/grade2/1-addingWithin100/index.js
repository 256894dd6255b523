import additionFacts from './additionFacts.js';
import carryATen from './carryATen.js';
import missingParts from './missingParts.js';
import severalNumbers from './severalNumbers.js';
import tensThenOnes from './tensThenOnes.js';

export default {
  key: 'g2-u1',
  grade: 2,
  order: 1,
  chapter: 'Addition and subtraction',
  title: 'Adding within 100',
  buildsOn: 'g1-u5',
  lessons: { additionFacts, tensThenOnes, carryATen, severalNumbers, missingParts },
};
