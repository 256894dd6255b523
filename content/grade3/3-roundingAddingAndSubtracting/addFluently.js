import { gainStory } from '../../templates/addition/changeStories.js';
import { addInColumns, fixColumnSum, missingSumDigit } from '../../templates/addition/columns.js';
import { blankInSum } from '../../templates/addition/equations.js';
import { REGROUP_WITHIN_1000, WITHIN_1000 } from '../../templates/addition/facts.js';

export default {
  title: 'Add within 1,000',
  standards: ['3.NBT.A.2'],
  kinds: {
    columnSum: addInColumns(REGROUP_WITHIN_1000),
    gainStory: gainStory(REGROUP_WITHIN_1000),
    missingAddend: blankInSum(WITHIN_1000),
    missingSumDigit: missingSumDigit(WITHIN_1000),
    fixTheSum: fixColumnSum(REGROUP_WITHIN_1000),
  },
};
