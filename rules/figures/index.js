export { describeFigure } from './describeFigure.js';
export { FIGURE_TYPES, figureFaults } from './figureFaults.js';
