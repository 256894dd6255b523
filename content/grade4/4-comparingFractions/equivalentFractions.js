import {
  matchTheShapes,
  missingTerm,
  pickTheEquivalent,
  renameThePoint,
  sameAmountStory,
} from '../../templates/fractions/index.js';

const PICTURED = [
  [6, 8, 10, 12],
  [10, 12, 15, 16],
  [18, 20, 24],
];
const WRITTEN = [
  [6, 8, 10],
  [12, 15, 16, 20],
  [24, 30, 36, 40, 100],
];

export default {
  title: 'Make equivalent fractions',
  standards: ['4.NF.A.1'],
  kinds: {
    missingTerm: missingTerm(WRITTEN),
    matchTheShapes: matchTheShapes(PICTURED),
    sameAmountStory: sameAmountStory(PICTURED),
    renameThePoint: renameThePoint(PICTURED),
    pickTheEquivalent: pickTheEquivalent(WRITTEN),
  },
  weights: { renameThePoint: 0.7, pickTheEquivalent: 0.5 },
};
