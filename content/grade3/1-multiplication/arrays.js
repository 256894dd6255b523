import { range } from '../../kit/index.js';
import { equalProducts, product } from '../../templates/multiplication/facts.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { countArray } from '../../templates/multiplication/pictures.js';
import { rowsStory } from '../../templates/multiplication/stories.js';

const easy = [range(2, 4), range(2, 5)];
const middle = [range(3, 9), [2, 3, 4, 5, 10]];
const draw = pairsFrom(easy, middle, [range(6, 9), range(6, 9)]);

export default {
  title: 'Arrays and first facts',
  standards: ['3.OA.A.1', '3.OA.A.3', '3.OA.B.5'],
  kinds: {
    countArray: countArray(draw),
    rowsStory: rowsStory(draw),
    product: product(draw),
    equalProducts: equalProducts(pairsFrom(easy, middle, [range(3, 9), range(4, 9)])),
  },
};
