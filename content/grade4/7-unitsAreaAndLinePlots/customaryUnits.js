import { CUSTOMARY_PAIRS } from '../../templates/measurement/conversions.js';
import { conversionKinds } from './conversionKinds.js';

export default {
  title: 'Customary units and time',
  standards: ['4.MD.A.1', '4.MD.A.2'],
  ...conversionKinds('customary', CUSTOMARY_PAIRS),
};
