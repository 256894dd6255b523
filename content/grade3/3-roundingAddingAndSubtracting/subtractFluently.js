import {
  fixColumnDifference,
  missingDifferenceDigit,
  subtractInColumns,
} from '../../templates/addition/columns.js';
import { blankInDifference } from '../../templates/addition/equations.js';
import { REGROUP_WITHIN_1000, WITHIN_1000 } from '../../templates/addition/facts.js';
import { gapStory } from '../../templates/addition/partStories.js';

export default {
  title: 'Subtract within 1,000',
  standards: ['3.NBT.A.2'],
  kinds: {
    columnDifference: subtractInColumns(REGROUP_WITHIN_1000),
    gapStory: gapStory(REGROUP_WITHIN_1000),
    missingNumber: blankInDifference(WITHIN_1000),
    missingDifferenceDigit: missingDifferenceDigit(WITHIN_1000),
    fixTheDifference: fixColumnDifference(REGROUP_WITHIN_1000),
  },
};
