import { number, string } from 'yup';
import { exactValue, roughValue } from '../values.js';
import {
  color,
  flag,
  format,
  integer,
  label,
  labels,
  list,
  record,
  scaleFaults,
  size,
  value,
  word,
} from './fields.js';

const point = list(number().min(-10000).max(10000).required(), 2, 2);
const degrees = integer(0, 360);
const name = label(12).optional();
const paint = { fill: word('wash', 'solid', 'none').optional(), color };

const polygon = record({
  points: list(point, 3, 24),
  ...paint,
  label: name,
  sides: labels(12, 0, 24).optional(),
  corners: labels(8, 0, 24).optional(),
  rightAngles: list(integer(0, 23), 0, 24).optional(),
  ticks: list(integer(0, 3), 0, 24).optional(),
});

const circle = record({
  center: point,
  radius: number().positive().max(10000).required(),
  from: degrees.optional(),
  to: degrees.optional(),
  ...paint,
});

const line = record({
  from: point,
  to: point,
  kind: word('segment', 'ray', 'line').optional(),
  dashed: flag,
  label: name,
  rightAngle: flag,
});

// Points may be rounded, so a mark has to be true only to within what an eye can tell.
const TOLERANCE = 0.02;

function polygonFaults({ points, sides = [], corners = [], rightAngles = [], ticks = [] }) {
  const marked = [sides, corners, ticks].map(({ length }) => length - 1);
  if (Math.max(...marked, ...rightAngles) >= points.length) return ['a mark has no side or corner'];
  const edges = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return { length: Math.hypot(nextX - x, nextY - y), heading: Math.atan2(nextY - y, nextX - x) };
  });
  const isRight = (index) =>
    Math.abs(Math.cos(edges[index].heading - edges.at(index - 1).heading)) < TOLERANCE;
  const differs = (count, index) =>
    count > 0 && Math.abs(edges[index].length / edges[ticks.indexOf(count)].length - 1) > TOLERANCE;
  return [
    edges.some(({ length }) => length === 0) && 'a side has no length',
    !rightAngles.every(isRight) && 'a corner marked as a right angle is not one',
    ticks.some(differs) && 'sides marked as equal are not',
  ];
}

export const drawing = format(
  {
    polygons: list(polygon, 0, 12).optional(),
    circles: list(circle, 0, 4).optional(),
    lines: list(line, 0, 16).optional(),
    dots: list(record({ at: point, label: name }), 0, 8).optional(),
    grid: list(integer(1, 14), 2, 2).optional(),
    alt: string().max(300),
  },
  ({ polygons = [], circles = [], lines = [], dots = [], grid }) => [
    [...polygons, ...circles, ...lines, ...dots].length === 0 && !grid && 'nothing is drawn',
    grid?.[1] > 8 && 'the grid has over 8 rows',
    polygons.map(polygonFaults),
    circles.some(({ from = 0, to = 360 }) => from >= to) && 'a sector must end after it starts',
    lines.some(({ from, to }) => String(from) === String(to)) && 'a line has no length',
  ],
);

export const angles = format(
  {
    rays: list(integer(0, 359), 2, 5),
    names: labels(2, 0, 5).optional(),
    arcs: list(record({ from: degrees, to: degrees, label: label(6).optional() }), 0, 4).optional(),
    protractor: flag,
  },
  ({ rays, arcs = [], protractor }) => [
    rays.some((ray, index) => ray <= rays[index - 1]) && 'the rays must rise',
    arcs.some(({ from, to }) => !rays.includes(from) || !rays.includes(to % 360)) &&
      'an arc must run from one ray to another',
    protractor &&
      !(rays.length === 2 && rays[1] <= 180 && (rays[0] === 0 || rays[1] === 180)) &&
      'a protractor takes two rays within 0 to 180, one of them on its edge',
  ],
);

export const cubes = format({ heights: list(list(integer(0, 6), 1, 8), 1, 5) }, ({ heights }) => [
  heights.some((row) => row.length !== heights[0].length) && 'the rows differ in length',
  !heights.flat().some(Boolean) && 'there are no cubes',
  heights.some((row, depth) => row.some((height, index) => height > heights[depth - 1]?.[index])) &&
    'a stack hides the one behind it',
]);

export const boxes = format({
  boxes: list(record({ size: list(size, 3, 3), labels: labels(9, 3, 3).optional() }), 1, 2),
});

const BASES_FOR_TOP = { cone: ['cylinder'], pyramid: ['cube', 'box'], prism: ['cube', 'box'] };

export const solid = format(
  {
    name: word('cube', 'box', 'cylinder', 'cone', 'sphere', 'pyramid', 'prism'),
    top: word(...Object.keys(BASES_FOR_TOP)).optional(),
  },
  ({ name: base, top }) => [
    top && !BASES_FOR_TOP[top].includes(base) && `a ${top} does not fit on a ${base}`,
  ],
);

const NET_SIZES = { box: 3, pyramid: 2, prism: 4 };

function netFaults({ solid: kind, size: edges }) {
  if (edges.length !== NET_SIZES[kind]) return [`a ${kind} takes ${NET_SIZES[kind]} sizes`];
  const [first, second, third] = edges.map((edge) => exactValue(edge).pow(2));
  return [
    kind === 'prism' && !first.add(second).equals(third) && 'the ends must be right triangles',
    kind === 'pyramid' && second.mul(4).lte(first) && 'the faces are too short to meet',
  ];
}

export const net = format(
  { solid: word(...Object.keys(NET_SIZES)), size: list(size, 2, 4), unit: label(3).optional() },
  netFaults,
);

export const coordinatePlane = format(
  {
    x: list(value, 2, 2),
    y: list(value, 2, 2),
    step: size.optional(),
    points: list(record({ at: list(value, 2, 2), label: label(10).optional() }), 0, 6).optional(),
    join: word('path', 'polygon').optional(),
    axes: list(label(14), 2, 2).optional(),
  },
  ({ x, y, step = 1, points = [] }) =>
    [x, y].map(([min, max], axis) => {
      const placed = points.map(({ at }) => at[axis]);
      return [
        scaleFaults({ min, max, step }, axis === 0 ? 20 : 12, [0, ...placed]),
        roughValue(max) > 0 && scaleFaults({ max, step }, 20),
      ];
    }),
);
