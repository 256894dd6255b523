import { stepCount } from '../values.js';
import { counted, listed, marksFrom } from './words.js';

export { drawing } from './drawing.js';

function opening(degrees) {
  if (degrees === 90) return 'makes a square corner';
  if (degrees === 180) return 'makes a straight line';
  if (degrees > 180) return 'opens past a straight line';
  return `opens ${degrees < 90 ? 'less' : 'more'} than a square corner`;
}

export function angles({ rays, names = [], arcs = [], protractor }) {
  const spread = rays.at(-1) - rays[0];
  if (protractor) {
    const reading = marksFrom((spread % 30) / 5, 'past', spread - (spread % 30));
    return [
      'a protractor with a mark every 5 degrees',
      `one ray is at 0, and the other is ${reading}`,
    ];
  }
  return [
    `${rays.length} rays from one point`,
    listed(names) && `they are named ${listed(names)}`,
    `from the first to the last, the angle ${opening(spread)}`,
    arcs.map(({ from, to, label }) =>
      label == null
        ? rays.length > 2 && `a marked angle ${opening((to - from + 360) % 360)}`
        : `an angle is labeled ${label}`,
    ),
  ];
}

export const cubes = ({ heights }) => [
  `stacks of cubes in ${counted(heights.length, 'row')}`,
  heights.map((row, index) => `row ${index + 1} has stacks of ${listed(row.filter(Boolean))}`),
];

const EXTENTS = ['long', 'deep', 'high'];

export const boxes = (figure) =>
  figure.boxes.map(({ labels = [] }, index) => {
    const edges = listed(labels.map((label, edge) => label != null && `${label} ${EXTENTS[edge]}`));
    return `${index ? 'joined to it is ' : ''}a box ${edges}`.trim();
  });

const SOLID_LOOKS = {
  cube: 'a solid whose faces are all squares',
  box: 'a solid shaped like a brick',
  cylinder: 'a solid shaped like a can',
  cone: 'a solid with a round base and one point',
  sphere: 'a solid shaped like a ball',
  pyramid: 'a solid with a square base and triangles that meet at a point',
  prism: 'a solid shaped like a tent, with a triangle at each end',
};

export const solid = ({ name, top }) => [SOLID_LOOKS[name], top && `on top is ${SOLID_LOOKS[top]}`];

const NET_LOOKS = {
  box: (edges) => ['6 rectangles in matching pairs', `their edges are ${listed(edges)}`],
  pyramid: ([side, height]) => [
    'a square with a triangle on each side',
    `the square's side is ${side}, and each triangle is ${height} high`,
  ],
  prism: (edges) => [
    '3 rectangles and 2 right triangles',
    `each triangle has sides of ${listed(edges.slice(0, 3))}, and the rectangles are ${edges[3]} long`,
  ],
};

export function net({ solid: kind, size, unit }) {
  const [faces, edges] = NET_LOOKS[kind](size.map((edge) => `${edge} ${unit}`));
  return [`a net of ${faces}`, unit && edges];
}

export function coordinatePlane({ step = 1, points = [], join, axes }) {
  const move = (to, forward, backward) => {
    const steps = stepCount({ max: to, step });
    return `${counted(Math.abs(steps), 'square')} ${steps < 0 ? backward : forward}`;
  };
  return [
    `a coordinate plane where each square is ${step} wide`,
    axes && `${axes[0]} runs across, and ${axes[1]} runs up`,
    points.map(
      ({ at: [x, y], label = 'a point' }) =>
        `from the origin, ${label} is ${move(x, 'right', 'left')} and ${move(y, 'up', 'down')}`,
    ),
    join && 'the points are joined in order',
  ];
}
