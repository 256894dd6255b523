import { count } from '../../kit/index.js';
import { FRACTION_PAD } from './written.js';

/** The key, steps and mistakes for naming `top` of `bottom` equal parts. */
export const nameTheParts = ({ top, bottom }, lead) => ({
  answer: `${top}/${bottom}`,
  keys: FRACTION_PAD,
  steps: [
    lead,
    `The whole has ${bottom} equal parts, so each part is 1/${bottom}.`,
    top > 1 && `${count(top, 'part')} of that size make ${top}/${bottom}.`,
  ],
  mistakes: {
    comparesPartWithRest: `${top}/${bottom - top}`,
    namesTheOtherParts: `${bottom - top}/${bottom}`,
    swapsTopAndBottom: `${bottom}/${top}`,
  },
});
