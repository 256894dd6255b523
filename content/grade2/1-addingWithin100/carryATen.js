import { addInColumns, fixColumnSum, missingSumDigit } from '../../templates/addition/columns.js';
import { REGROUP_WITHIN_100, WITHIN_100 } from '../../templates/addition/facts.js';
import { wholeStory } from '../../templates/addition/partStories.js';

export default {
  title: 'Carry a ten',
  standards: ['2.NBT.B.5', '2.NBT.B.9', '2.OA.A.1'],
  kinds: {
    columns: addInColumns(REGROUP_WITHIN_100),
    wholeStory: wholeStory(REGROUP_WITHIN_100),
    fixTheError: fixColumnSum(REGROUP_WITHIN_100),
    missingDigit: missingSumDigit(WITHIN_100),
  },
  weights: { columns: 1.5 },
};
