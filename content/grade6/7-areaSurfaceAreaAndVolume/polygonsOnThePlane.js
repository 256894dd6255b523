import { exact, level, list, num, sum } from '../../kit/index.js';
import {
  anyCorners,
  FOUR_QUADRANTS,
  missingCorner,
  pairText,
  planeWith,
} from '../../templates/geometry/coordinates.js';
import { howMany } from '../../templates/geometry/outlines.js';

function spanStep(way, low, high) {
  const [near, far] = [low, high].map(Math.abs).sort((one, other) => one - other);
  const working =
    low * high < 0
      ? `cross 0, so add: ${-low} + ${high}`
      : `stay on one side of 0, so subtract: ${far} − ${near}`;
  return `${way} from ${num(low)} to ${num(high)}, you ${working} = ${high - low}.`;
}

/** A rectangle that crosses no axis at first, then one, then both. */
function anyRectangle(random, difficulty, plane = FOUR_QUADRANTS) {
  const corners = anyCorners(random, plane);
  const spans = corners && [0, 1].map((axis) => [corners[0][axis], corners[2][axis]]);
  if (!spans || howMany(spans, ([low, high]) => low * high < 0) !== difficulty - 1)
    return anyRectangle(random, difficulty, plane);
  return {
    corners,
    size: spans.map(([low, high]) => high - low),
    unsignedSize: spans.map(([low, high]) => Math.abs(Math.abs(high) - Math.abs(low))),
    measuring: [spanStep('Going across', ...spans[0]), spanStep('Going up', ...spans[1])],
  };
}

function plottedArea(random, difficulty) {
  const {
    corners,
    size: [width, height],
    unsignedSize,
    measuring,
  } = anyRectangle(random, difficulty);
  const isTriangle = random.chance(level(difficulty, 0, 0.4, 0.7));
  const share = isTriangle ? 2 : 1;
  const area = exact(width * height, share);
  return {
    prompt: `What is the area of ${isTriangle ? 'triangle ABC' : 'rectangle ABCD'}?`,
    figure: planeWith(
      FOUR_QUADRANTS,
      isTriangle ? corners.toSpliced(random.int(0, 3), 1) : corners,
      { join: 'polygon' },
    ),
    keys: ['point'],
    unit: 'square units',
    answer: area,
    steps: [...measuring, `${width} × ${height}${isTriangle ? ' ÷ 2' : ''} = ${num(area)}`],
    mistakes: {
      forgetsToHalve: width * height,
      givesPerimeterForArea: !isTriangle && 2 * (width + height),
      subtractsAcrossZero: exact(unsignedSize[0] * unsignedSize[1], share),
    },
  };
}

function fenceOnAMap(random, difficulty) {
  const {
    corners,
    size: [width, height],
    unsignedSize,
    measuring,
  } = anyRectangle(random, difficulty, { x: [-9, 9], y: [-9, 9] });
  return {
    story: true,
    prompt: `On a map in meters, ${random.pick(['a garden', 'a dog run', 'a playground'])} has corners at ${list(corners.map(pairText))}. How long is a fence around it?`,
    unit: 'm',
    answer: 2 * (width + height),
    steps: [...measuring, `2 × (${width} + ${height}) = ${2 * (width + height)}`],
    mistakes: {
      subtractsAcrossZero: 2 * sum(unsignedSize),
      addsTwoSidesOnly: width + height,
      givesAreaForPerimeter: width * height,
    },
  };
}

export default {
  title: 'Polygons on the coordinate plane',
  standards: ['6.G.A.3'],
  kinds: { plottedArea, fenceOnAMap, missingCorner: missingCorner(FOUR_QUADRANTS) },
};
