import length from './measures/length.js';
import graphs from './statistics/graphs.js';
import summaries from './statistics/summaries.js';
import values from './statistics/values.js';

export default [...graphs, ...values, ...summaries, ...length];
