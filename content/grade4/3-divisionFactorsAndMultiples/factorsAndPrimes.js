import {
  countFactors,
  equalPilesStory,
  factorPairs,
  pickFactor,
  pickPrime,
} from '../../templates/division/factors.js';

export default {
  title: 'Factors and primes',
  standards: ['4.OA.B.4'],
  kinds: { factorPairs, pickPrime, countFactors, equalPilesStory, pickFactor },
  weights: { factorPairs: 1.3, pickFactor: 0.7 },
};
