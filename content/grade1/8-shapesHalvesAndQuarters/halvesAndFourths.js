import { equalShares } from '../../templates/geometry/shares.js';

export default { title: 'Halves and fourths', standards: ['1.G.A.3'], ...equalShares([2, 4]) };
