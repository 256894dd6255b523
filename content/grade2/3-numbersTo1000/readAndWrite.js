import { level } from '../../kit/index.js';
import { numbers } from '../../templates/placeValue/counting.js';
import { digitValue, expandedForm, fromWords } from '../../templates/placeValue/numberForms.js';

const threeDigits = numbers([121, 359], [401, 799], [601, 999]);

/** The hardest names hide an empty place or a teen. */
function spokenNumber(random, difficulty) {
  const hundreds = 100 * random.int(...level(difficulty, [1, 3], [4, 9], [2, 9]));
  return hundreds + random.int(...(difficulty === 3 ? [1, 19] : [20, 99]));
}

export default {
  title: 'Read and write numbers',
  standards: ['2.NBT.A.3', '2.NBT.A.1'],
  kinds: {
    expandedForm: expandedForm(threeDigits),
    fromWords: fromWords(spokenNumber),
    digitValue: digitValue(threeDigits),
  },
};
