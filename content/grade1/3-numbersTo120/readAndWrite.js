import { numbers } from '../../templates/placeValue/counting.js';
import { digitValue, expandedForm, fromWords } from '../../templates/placeValue/numberForms.js';

const twoDigits = numbers([12, 39], [41, 79], [61, 99]);

export default {
  title: 'Read and write numbers',
  standards: ['1.NBT.A.1', '1.NBT.B.2'],
  kinds: {
    fromWords: fromWords(numbers([11, 25], [30, 99], [101, 120])),
    expandedForm: expandedForm(twoDigits),
    digitValue: digitValue(twoDigits),
  },
};
