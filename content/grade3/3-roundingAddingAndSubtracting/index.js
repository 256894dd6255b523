import addFluently from './addFluently.js';
import estimatesAndShortcuts from './estimatesAndShortcuts.js';
import nearestHundred from './nearestHundred.js';
import nearestTen from './nearestTen.js';
import subtractFluently from './subtractFluently.js';

export default {
  key: 'g3-u3',
  grade: 3,
  order: 3,
  chapter: 'Addition and subtraction',
  title: 'Rounding, adding and subtracting',
  buildsOn: 'g2-u4',
  lessons: { nearestTen, nearestHundred, addFluently, subtractFluently, estimatesAndShortcuts },
};
