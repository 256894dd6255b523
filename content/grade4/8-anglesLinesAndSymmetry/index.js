import addAngles from './addAngles.js';
import anglesAndTurns from './anglesAndTurns.js';
import linesAndRays from './linesAndRays.js';
import sortShapes from './sortShapes.js';
import symmetry from './symmetry.js';
import useAProtractor from './useAProtractor.js';

export default {
  key: 'g4-u8',
  grade: 4,
  order: 8,
  chapter: 'Geometry',
  title: 'Angles, lines and symmetry',
  buildsOn: 'g3-u6',
  lessons: { linesAndRays, anglesAndTurns, useAProtractor, addAngles, sortShapes, symmetry },
};
