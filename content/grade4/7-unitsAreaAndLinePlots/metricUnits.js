import { METRIC_PAIRS } from '../../templates/measurement/conversions.js';
import { conversionKinds } from './conversionKinds.js';

export default {
  title: 'Metric units',
  standards: ['4.MD.A.1', '4.MD.A.2'],
  ...conversionKinds('metric', METRIC_PAIRS),
};
