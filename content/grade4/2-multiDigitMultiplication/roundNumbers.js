import { range } from '../../kit/index.js';
import { missingFactor, product } from '../../templates/multiplication/facts.js';
import {
  HUNDREDS,
  pairsFrom,
  TENS,
  THOUSANDS,
  unround,
} from '../../templates/multiplication/pairs.js';
import { tapeProduct } from '../../templates/multiplication/pictures.js';
import { groupsStory } from '../../templates/multiplication/stories.js';
import { estimateProduct } from '../../templates/multiplication/written.js';

const draw = pairsFrom([range(2, 5), TENS], [range(3, 8), HUNDREDS], [range(4, 9), THOUSANDS]);
const nearlyRound = pairsFrom(
  [range(2, 5), unround(18, 72)],
  [range(3, 8), unround(180, 920)],
  [range(6, 9), unround(1800, 9200)],
);

export default {
  title: 'Multiply tens, hundreds and thousands',
  standards: ['4.NBT.B.5', '4.OA.A.3'],
  kinds: {
    roundProduct: product(draw),
    roundStory: groupsStory(draw),
    tapeProduct: tapeProduct(draw),
    missingFactor: missingFactor(draw),
    estimateProduct: estimateProduct(nearlyRound),
  },
};
