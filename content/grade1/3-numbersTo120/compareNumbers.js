import {
  chooseTheSign,
  comparePiles,
  greatestOrLeast,
  whoHasMostStory,
} from '../../templates/placeValue/comparing.js';
import { numbers } from '../../templates/placeValue/counting.js';

const twoDigits = numbers([11, 49], [21, 99], [23, 98]);

export default {
  title: 'Compare numbers',
  standards: ['1.NBT.B.3'],
  kinds: {
    chooseTheSign: chooseTheSign(twoDigits),
    comparePiles: comparePiles(twoDigits),
    greatestOrLeast: greatestOrLeast(twoDigits),
    whoHasMostStory: whoHasMostStory(twoDigits),
  },
};
