import { counted, listed, named } from './words.js';

/** The way from one point to another, such as "right and up". On a grid it counts the squares. */
function way(from, to, isOnGrid) {
  const moves = [
    ['left', 'right'],
    ['down', 'up'],
  ].map((words, axis) => {
    const change = to[axis] - from[axis];
    const squares = isOnGrid && Number.isInteger(change) ? `${Math.abs(change)} ` : '';
    return Math.abs(change) > 0.01 && squares + words[Number(change > 0)];
  });
  return listed(moves);
}

// The sides are traced and not counted, since their number is often what is asked.
function describePolygon(polygon, isOnGrid) {
  const { points, label, fill, sides = [], corners = [], rightAngles = [], ticks = [] } = polygon;
  const traced = points.map((from, index) => {
    const heading = way(from, points[(index + 1) % points.length], isOnGrid);
    return sides[index] == null ? heading : `${heading} for ${sides[index]}`;
  });
  const matching = (count) => ticks.filter((each) => each === count).length;
  return [
    named(
      label,
      `a ${fill === 'solid' ? 'filled-in ' : ''}shape whose sides run ${traced.join(', then ')}`,
    ),
    listed(corners) && `its corners are labeled ${listed(corners)}`,
    rightAngles.length > 0 && `it has ${counted(rightAngles.length, 'square corner mark')}`,
    [1, 2, 3].filter(matching).map((count) => `${matching(count)} sides have matching marks`),
  ];
}

function describeCircle({ from = 0, to = 360, fill }) {
  const shape = to - from === 360 ? 'round shape' : `${to - from} degree slice of a round shape`;
  return `a ${fill === 'solid' ? 'filled-in ' : ''}${shape}`;
}

const ENDS = { segment: '', ray: ' with an arrow at one end', line: ' with arrows at both ends' };

function describeLine(line) {
  const { kind = 'segment', dashed, label, rightAngle } = line;
  return [
    `a ${dashed ? 'dashed ' : ''}path that runs ${way(line.from, line.to)}${ENDS[kind]}`,
    label != null && `it is labeled ${label}`,
    rightAngle && 'it ends at a square corner',
  ];
}

export function drawing({ alt, polygons = [], circles = [], lines = [], dots = [], grid }) {
  if (alt) return [alt.replace(/\.$/, '')];
  return [
    grid && `a grid of squares, ${grid[0]} across and ${grid[1]} up`,
    polygons.map((polygon) => describePolygon(polygon, Boolean(grid))),
    circles.map(describeCircle),
    lines.map(describeLine),
    listed(dots.map(({ label }) => (label ? `dot ${label}` : 'a dot'))),
  ];
}
