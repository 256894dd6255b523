import {
  chooseTheSign,
  compareInTable,
  compareStory,
  pickTheOrder,
  typeTheExtreme,
} from '../../templates/calculations/index.js';
import { closeDecimals, RECORDS, RIVALS } from '../../templates/decimals/index.js';

const lineups = closeDecimals(2);

export default {
  title: 'Compare decimals',
  standards: ['4.NF.C.7'],
  kinds: {
    chooseTheSign: chooseTheSign(lineups),
    compareInTable: compareInTable(lineups, RECORDS),
    typeTheExtreme: typeTheExtreme(lineups),
    compareStory: compareStory(lineups, RIVALS),
    pickTheOrder: pickTheOrder(lineups),
  },
  weights: { compareStory: 0.7, pickTheOrder: 0.6 },
};
