import divisionFacts from './divisionFacts.js';
import factFamilies from './factFamilies.js';
import grouping from './grouping.js';
import sharing from './sharing.js';

export default {
  key: 'g3-u2',
  grade: 3,
  order: 2,
  chapter: 'Multiplication and division',
  title: 'Division',
  buildsOn: 'g2-u5',
  lessons: { sharing, grouping, factFamilies, divisionFacts },
};
