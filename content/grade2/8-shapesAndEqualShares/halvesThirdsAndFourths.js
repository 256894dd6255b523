import { equalShares } from '../../templates/geometry/shares.js';

export default {
  title: 'Halves, thirds and fourths',
  standards: ['2.G.A.3'],
  ...equalShares([2, 3, 4]),
};
