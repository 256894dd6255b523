import largeNumbers from './largeNumbers.js';
import signedNumbers from './signedNumbers.js';

export default [...largeNumbers, ...signedNumbers];
