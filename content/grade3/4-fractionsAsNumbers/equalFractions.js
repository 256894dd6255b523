import {
  matchTheShapes,
  missingTerm,
  pickTheEquivalent,
  renameThePoint,
  sameAmountStory,
} from '../../templates/fractions/index.js';

const SIZES = [
  [4, 6, 8],
  [4, 6, 8],
  [6, 8, 12],
];

export default {
  title: 'Fractions that are equal',
  standards: ['3.NF.A.3'],
  kinds: {
    matchTheShapes: matchTheShapes(SIZES),
    sameAmountStory: sameAmountStory(SIZES),
    renameThePoint: renameThePoint(SIZES),
    missingTerm: missingTerm(SIZES),
    pickTheEquivalent: pickTheEquivalent(SIZES),
  },
  weights: { renameThePoint: 0.7, missingTerm: 0.7, pickTheEquivalent: 0.5 },
};
