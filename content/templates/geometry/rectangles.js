import { level, range } from '../../kit/index.js';
import { drawingOf, rectangleOutline, shifted } from './outlines.js';

export const anyUnit = (random) => random.pick(['cm', 'm', 'in', 'ft']);

/** Labels for lengths. Null and `?` stay as they are. */
export const inUnit = (unit, lengths) =>
  lengths.map((length) => (length === null || length === '?' ? length : `${length} ${unit}`));

/** A rectangle with `labels` on its bottom and its right side. */
export const labelledRectangle = (size, unit, labels = size) =>
  drawingOf({
    points: rectangleOutline(...size),
    sides: inUnit(unit, labels),
    rightAngles: [0, 1, 2, 3],
  });

export const tiledRectangle = (columns, rows, color) => ({
  ...drawingOf({ points: rectangleOutline(columns, rows), color }),
  grid: [columns, rows],
});

/** A rectangle whose squares are drawn only along its top row and its left column. */
export function partlyTiled(columns, rows) {
  const across = range(1, columns - 1).map((x) => ({
    from: [x, rows],
    to: [x, x === 1 ? 0 : rows - 1],
  }));
  const down = range(1, rows - 1).map((y) => ({
    from: [0, y],
    to: [y === rows - 1 ? columns : 1, y],
  }));
  const tiled = [
    [0, 0],
    [1, 0],
    [1, rows - 1],
    [columns, rows - 1],
    [columns, rows],
    [0, rows],
  ];
  return {
    ...drawingOf({ points: rectangleOutline(columns, rows), fill: 'none' }, { points: tiled }),
    lines: [...across, ...down],
    alt: `A rectangle with ${columns} squares along its top row and ${rows} down its left column. The rest is empty.`,
  };
}

/** A rectangle with its top right corner cut away, leaving a tall part `arm` wide and a `foot` high. */
export function anyLShape(random, longest, tallest) {
  const [width, height] = [random.int(5, longest), random.int(4, tallest)];
  const [arm, foot] = [random.int(2, width - 3), random.int(2, height - 2)];
  const points = [
    [0, 0],
    [width, 0],
    [width, foot],
    [arm, foot],
    [arm, height],
    [0, height],
  ];
  return { width, height, arm, foot, points, tall: arm * height, low: (width - arm) * foot };
}

/** Polygons on squared paper, with a border of one square. */
export function onGrid(...polygons) {
  const corners = polygons.flatMap(({ points }) => points);
  return {
    ...drawingOf(
      ...polygons.map((polygon) => ({ ...polygon, points: shifted(polygon.points, [1, 1]) })),
    ),
    grid: [0, 1].map((axis) => Math.max(...corners.map((corner) => corner[axis])) + 2),
  };
}

/** A length and a shorter width, within the times tables. */
export function anySize(random, difficulty) {
  const length = random.int(...level(difficulty, [3, 6], [5, 9], [7, 10]));
  return [length, random.int(level(difficulty, 2, 3, 6), length - 1)];
}

export const FLAT_THINGS = [
  { thing: 'rug', unit: 'ft', edge: 'trim' },
  { thing: 'garden', unit: 'm', edge: 'fence' },
  { thing: 'photo', unit: 'in', edge: 'ribbon' },
  { thing: 'card', unit: 'cm', edge: 'tape' },
  { thing: 'sandbox', unit: 'ft', edge: 'wood' },
];

/** Right triangles with whole sides: across, up and the slope. */
export const RIGHT_TRIANGLES = [
  [3, 4, 5],
  [4, 3, 5],
  [6, 8, 10],
  [8, 6, 10],
];

export const houseOutline = (width, wall, roof) => [
  [0, 0],
  [width, 0],
  [width, wall],
  [width / 2, wall + roof],
  [0, wall],
];
