import {
  fixColumnDifference,
  missingDifferenceDigit,
  subtractInColumns,
} from '../../templates/addition/columns.js';
import { REGROUP_WITHIN_100, WITHIN_100 } from '../../templates/addition/facts.js';
import { gapStory } from '../../templates/addition/partStories.js';

export default {
  title: 'Trade a ten',
  standards: ['2.NBT.B.5', '2.NBT.B.9', '2.OA.A.1'],
  kinds: {
    columns: subtractInColumns(REGROUP_WITHIN_100),
    gapStory: gapStory(REGROUP_WITHIN_100),
    fixTheError: fixColumnDifference(REGROUP_WITHIN_100),
    missingDigit: missingDifferenceDigit(WITHIN_100),
  },
  weights: { columns: 1.5 },
};
