import { lossStory } from '../../templates/addition/changeStories.js';
import { blankInDifference, differenceOf } from '../../templates/addition/equations.js';
import { facts } from '../../templates/addition/facts.js';
import { picturedDifference } from '../../templates/addition/pictures.js';

const wholeTens = facts(
  { first: [10, 50, 10], second: [10, 30, 10], total: [30, 60] },
  { first: [10, 70, 10], second: [10, 40, 10], total: [60, 90] },
  { first: [10, 50, 10], second: [40, 80, 10], total: [60, 90] },
);

export default {
  title: 'Subtract tens',
  standards: ['1.NBT.C.6'],
  kinds: {
    tensDifference: differenceOf(wholeTens),
    tensLossStory: lossStory(wholeTens),
    missingTens: blankInDifference(wholeTens),
    crossOutTens: picturedDifference(wholeTens),
  },
};
