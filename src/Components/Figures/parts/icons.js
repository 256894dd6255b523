import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { circle, crossOut, polygon } from './marks';
import { pen, solid, washed } from './paint';
import { along, arcPoints, ORIGIN, polar } from './vectors';

// Icons are small and many, so their curves make do with fewer points.
const curve = (...arc) =>
  arcPoints(...arc).filter((_, index, all) => index % 4 === 0 || index === all.length - 1);

// Each outline fills a circle of radius 1, near enough, and its two halves match.
const OUTLINES = {
  circle: curve(ORIGIN, 1, 90, 450),
  square: upTo(4).map((corner) => polar(45 + corner * 90, 1.2)),
  triangle: [
    [0, -0.9],
    [1, 0.85],
    [-1, 0.85],
  ],
  diamond: [
    [0, -1.05],
    [0.8, 0],
    [0, 1.05],
    [-0.8, 0],
  ],
  hexagon: upTo(6).map((corner) => polar(30 + corner * 60, 1.03)),
  star: upTo(10).map((corner) => polar(90 + corner * 36, corner % 2 ? 0.52 : 1.08, [0, 0.08])),
  heart: [...curve([0.5, -0.38], 0.5, -42, 180), ...curve([-0.5, -0.38], 0.5, 0, 222), [0, 0.92]],
  leaf: [
    ...curve([-0.35, -0.12], 1, -66, 69),
    ...curve([0.35, -0.12], 1, 111, 246),
    [-0.05, 1.15],
    [0.05, 1.15],
  ].map(([x, y]) => [(x - y) * 0.78, (x + y) * 0.78]),
};

const placed = (outline, center, radius) => outline.map((point) => along(center, point, radius));

const shape = (name, center, radius, paint) =>
  name === 'circle'
    ? circle(center, radius, paint)
    : polygon(placed(OUTLINES[name], center, radius), paint);

export function icon({ icon: name = 'circle', color = 'mint', isCrossed }, center, radius) {
  if (!isCrossed) return shape(name, center, radius, { ...washed(color, 1.5), ...solid(color) });
  return [shape(name, center, radius, washed(color, 1.5)), crossOut(center, radius * 0.85)];
}

export function halfIcon({ icon: name = 'circle', color = 'mint' }, center, radius) {
  const leftHalf = OUTLINES[name].map(([x, y]) => [Math.min(x, 0), y]);
  return [
    shape(name, center, radius, pen(colors.line, 1.5)),
    polygon(placed(leftHalf, center, radius + 0.75), solid(color)),
  ];
}
