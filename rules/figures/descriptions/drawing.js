import { counted, listed, named } from './words.js';

const lengthOf = ({ from, to }) => Math.hypot(to[0] - from[0], to[1] - from[1]);

function direction({ from, to }) {
  const [across, up] = [to[0] - from[0], to[1] - from[1]];
  if (Math.abs(up) < 0.01) return 'straight across';
  if (Math.abs(across) < 0.01) return 'straight up';
  return `slanting up to the ${across * up > 0 ? 'right' : 'left'}`;
}

function describePolygon(polygon, isOnGrid) {
  const { points, label, fill, sides = [], corners = [], rightAngles = [], ticks = [] } = polygon;
  const lengths = points.map((from, index) =>
    lengthOf({ from, to: points[(index + 1) % points.length] }),
  );
  const sideLabels = points.map((_, index) => sides[index] ?? 'blank');
  const matching = (count) => ticks.filter((each) => each === count).length;
  return [
    named(label, `a ${fill === 'solid' ? 'filled-in ' : ''}shape with ${points.length} sides`),
    listed(sides) && `going around, they are labelled ${sideLabels.join(', ')}`,
    isOnGrid && lengths.every(Number.isInteger) && `they run along ${listed(lengths)} squares`,
    listed(corners) && `its corners are labelled ${listed(corners)}`,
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
    `a ${dashed ? 'dashed ' : ''}path ${direction(line)}${ENDS[kind]}`,
    label != null && `it is labelled ${label}`,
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
