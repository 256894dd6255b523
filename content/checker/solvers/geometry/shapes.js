import { sumOf } from '@tenleaf/rules/figures/reading';
import { onFigure, onPrompt } from '../reading.js';
import {
  cornerKinds,
  foldsOnto,
  hasEqualSides,
  lineRelation,
  parallelPairs,
  symmetryLines,
} from './measuring.js';

const SIDES = {
  triangle: 3,
  quadrilateral: 4,
  square: 4,
  rectangle: 4,
  rhombus: 4,
  parallelogram: 4,
  pentagon: 5,
  hexagon: 6,
};
const SHAPE_NAMES = new RegExp(Object.keys(SIDES).join('|'), 'g');

const cornersLike = (kind, points) => cornerKinds(points).filter((each) => each === kind).length;

const FEATURES = {
  '4 right angles': (points) => cornersLike('right', points) === 4,
  'exactly 2 right angles': (points) => cornersLike('right', points) === 2,
  'no right angles': (points) => cornersLike('right', points) === 0,
  'perpendicular sides': (points) => cornersLike('right', points) > 0,
  '4 equal sides': hasEqualSides,
  '2 pairs of parallel sides': (points) => parallelPairs(points) === 2,
  'exactly 1 pair of parallel sides': (points) => parallelPairs(points) === 1,
  'no parallel sides': (points) => parallelPairs(points) === 0,
};

const DEFINITIONS = {
  square: '4 equal sides and 4 right angles',
  rectangle: '4 right angles',
  rhombus: '4 equal sides',
  parallelogram: '2 pairs of parallel sides',
};

const has = (features, points) =>
  features.split(' and ').every((feature) => FEATURES[feature](points));
const isA = (name, points) =>
  points?.length === SIDES[name] && (!DEFINITIONS[name] || has(DEFINITIONS[name], points));
const triangleKind = (points) => cornerKinds(points).find((kind) => kind !== 'acute') ?? 'acute';
const sidesNamedIn = (text) => sumOf(text.match(SHAPE_NAMES).map((name) => SIDES[name]));

const onShapes = (pattern, solve) =>
  onFigure('drawing', pattern, (seen) =>
    solve(
      seen.figure.polygons.map(({ points }) => points),
      seen.match,
      seen.choices,
    ),
  );
const countShapes = (pattern, fits) =>
  onShapes(pattern, (shapes, match) => shapes.filter((points) => fits(points, match)).length);

export const onTiles = (pattern, fits) =>
  onPrompt(pattern, ({ choices, choiceFigures, match }) =>
    choices.filter((_, index) => fits(choiceFigures[index], match)),
  );

// Quadrilaterals of every sort, on one base, to try a claim on.
const SPECIMENS = [
  [5, 5, 0, 5],
  [5, 2, 0, 2],
  [8, 4, 3, 4],
  [6, 2, 1, 2],
  [3, 2, 0, 2],
  [4, 3, 1, 2],
].map((top) => [[0, 0], [5, 0], top.slice(0, 2), top.slice(2)]);

function howOften({ match: [, family, name, features] }) {
  const verdicts = SPECIMENS.filter((points) => isA(family, points)).map((points) =>
    name ? isA(name, points) : has(features, points),
  );
  if (verdicts.every(Boolean)) return 'always';
  return verdicts.some(Boolean) ? 'sometimes' : 'never';
}

export default [
  onPrompt(/^How often is this true\?\sA (\w+) (?:is also a (\w+)|has (.+))\./, howOften),
  onShapes(/How many (side|corner|angle)s (does it have|in all)/, (shapes) => shapes.flat().length),
  onShapes(/does A have than B/, ([first, second]) => first.length - second.length),
  onShapes(/pairs of parallel sides does/, ([points]) => parallelPairs(points)),
  onShapes(/How many (\w+) angles are inside/, ([points], [, kind]) => cornersLike(kind, points)),
  onShapes(/How many lines of symmetry/, ([points]) => symmetryLines(points)),
  onShapes(/What kind of triangle/, ([points]) => triangleKind(points)),
  onShapes(/shape called/, ([points], _, choices) => choices.filter((name) => isA(name, points))),
  onShapes(/^Why is this/, ([points], _, choices) =>
    choices.filter((reason) => reason.includes(points.length)),
  ),
  onShapes(/tells the most/, ([points]) =>
    [...Object.keys(DEFINITIONS), 'quadrilateral'].find((name) => isA(name, points)),
  ),
  onShapes(
    /names fit the shape: (.+)\?/,
    ([points], [, names]) => names.split(', ').filter((name) => isA(name, points)).length,
  ),
  countShapes(
    /How many are (acute|right|obtuse)/,
    (points, [, kind]) => triangleKind(points) === kind,
  ),
  onFigure('drawing', /How many are (not )?(\w+)/, ({ figure, match: [, not, names] }) => {
    const [name] = names.match(SHAPE_NAMES);
    return [...figure.polygons, ...(figure.circles ?? [])].filter(
      ({ points }) => isA(name, points) !== Boolean(not),
    ).length;
  }),
  countShapes(/these shapes have (.+)\?/, (points, [, features]) => has(features, points)),
  onShapes(/How many small \w+ make this/, (shapes) => shapes.length),
  onFigure(
    'drawing',
    /will fill it in/,
    ({ figure }) => figure.polygons.filter(({ fill }) => fill === 'none').length,
  ),
  onFigure(
    'drawing',
    /these are (?:line )?(segment|ray|line)s/,
    ({ figure, match }) => figure.lines.filter(({ kind }) => kind === match[1]).length,
  ),
  onFigure(
    'drawing',
    /What is this called/,
    ({ figure }) => ['line', 'ray', 'line segment'][figure.dots.length],
  ),
  onFigure('drawing', /Are these lines/, ({ figure }) => lineRelation(figure.lines)),
  onTiles(/Which one is an? (\w+)/, (tile, [, name]) => isA(name, tile.polygons?.[0].points)),
  onTiles(/Which shape has (.+)\?/, (tile, [, features]) => has(features, tile.polygons[0].points)),
  onTiles(/Which dashed line/, (tile) => foldsOnto(tile.polygons[0].points, tile.lines[0])),
  onPrompt(/sticks are left/, ({ prompt, numbers }) => numbers[0].sub(sidesNamedIn(prompt))),
  onPrompt(/sticks is that/, ({ prompt }) => sidesNamedIn(prompt)),
  onPrompt(/How long is each side/, ({ prompt, numbers }) => numbers[0].div(sidesNamedIn(prompt))),
  onPrompt(/isosceles.*each of the other two/, ({ numbers: [around, base] }) =>
    around.sub(base).div(2),
  ),
  onPrompt(/^\d+ [a-z ]+ make an? |rows and \d+ columns/, ({ numbers: [each, times] }) =>
    each.mul(times),
  ),
];
