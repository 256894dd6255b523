import { lengthsOf } from '../../templates/data/linePlots.js';

export const PLOTS = {
  scenes: [
    lengthsOf('pencil', 2, 2),
    lengthsOf('leaf', 2, 4),
    lengthsOf('worm', 2, 3),
    lengthsOf('ribbon', 6, 12),
    lengthsOf('carrot', 3, 5),
  ],
  steps: [1, 1, 1],
  ticks: [4, 5, 7],
  sizes: [6, 10, 14],
};
