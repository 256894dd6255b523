import { range, sum } from '../../kit/index.js';

export const angleKind = (degrees) => ['acute', 'right', 'obtuse'][Math.sign(degrees - 90) + 1];

/** Angles of these sizes side by side, each with its label if it has one. */
export function adjacentAngles(sizes, labels, start = 0) {
  const edges = range(0, sizes.length).map((index) => start + sum(sizes.slice(0, index)));
  return {
    type: 'angles',
    rays: edges.filter((edge) => edge < 360),
    arcs: sizes.map((_, index) => ({
      from: edges[index],
      to: edges[index + 1],
      ...(labels[index] && { label: labels[index] }),
    })),
  };
}
