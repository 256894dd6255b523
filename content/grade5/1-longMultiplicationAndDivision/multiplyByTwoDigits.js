import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';
import { groupsStory } from '../../templates/multiplication/stories.js';
import {
  areaProduct,
  columnProduct,
  estimateProduct,
  fixProduct,
} from '../../templates/multiplication/written.js';

const draw = pairsFrom(
  [unround(11, 24), unround(21, 45)],
  [unround(12, 39), unround(102, 399)],
  [unround(36, 89), unround(346, 899)],
);

export default {
  title: 'Multiply by two digits',
  standards: ['5.NBT.B.5'],
  kinds: {
    columnProduct: columnProduct(draw),
    groupsStory: groupsStory(draw),
    areaProduct: areaProduct(draw),
    fixProduct: fixProduct(draw),
    estimateProduct: estimateProduct(draw),
  },
  weights: { columnProduct: 1.5, groupsStory: 1.5 },
};
