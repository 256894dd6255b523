import amounts from './measures/amounts.js';
import conversions from './measures/conversions.js';
import length from './measures/length.js';
import space from './measures/space.js';
import time from './measures/time.js';
import values from './statistics/values.js';

export default [...values, ...length, ...time, ...space, ...conversions, ...amounts];
