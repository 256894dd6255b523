import {
  chooseTheSign,
  comparePiles,
  greatestOrLeast,
  whoHasMostStory,
} from '../../templates/placeValue/comparing.js';
import { numbers } from '../../templates/placeValue/counting.js';

const threeDigits = numbers([111, 399], [201, 999], [203, 987]);

export default {
  title: 'Compare numbers',
  standards: ['2.NBT.A.4'],
  kinds: {
    chooseTheSign: chooseTheSign(threeDigits),
    greatestOrLeast: greatestOrLeast(threeDigits),
    comparePiles: comparePiles(numbers([111, 299], [201, 399], [102, 435])),
    whoHasMostStory: whoHasMostStory(threeDigits),
  },
};
