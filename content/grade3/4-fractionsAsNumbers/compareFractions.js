import {
  anyOf,
  chooseTheSign,
  compareInTable,
  compareStory,
  pickTheOrder,
  typeTheExtreme,
} from '../../templates/calculations/index.js';
import { RECORDS, RIVALS, sameBottoms, sameTops } from '../../templates/fractions/index.js';

const lineups = anyOf(sameTops, sameTops, sameBottoms);

export default {
  title: 'Compare fractions',
  standards: ['3.NF.A.3'],
  kinds: {
    chooseTheSign: chooseTheSign(lineups),
    typeTheExtreme: typeTheExtreme(lineups),
    compareStory: compareStory(lineups, RIVALS),
    compareInTable: compareInTable(lineups, RECORDS),
    pickTheOrder: pickTheOrder(lineups),
  },
  weights: { compareStory: 0.7, pickTheOrder: 0.5 },
};
