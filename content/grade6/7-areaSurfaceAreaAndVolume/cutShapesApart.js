import { exact, level, num } from '../../kit/index.js';
import { drawingOf } from '../../templates/geometry/outlines.js';
import { anyUnit, inUnit } from '../../templates/geometry/rectangles.js';
import { halved, heightLine } from './heights.js';

function anyTrapezoid(random, difficulty) {
  const top = random.int(...level(difficulty, [3, 6], [5, 9], [8, 15]));
  const base = top + random.int(3, level(difficulty, 4, 7, 11));
  const height = difficulty === 1 ? 4 : random.int(Math.ceil(base / 3), top + 1);
  const [lower, upper] = [base, top].map((side) => halved(side * height));
  const area = exact((base + top) * height, 2);
  return {
    sizes: { top, base, height },
    keys: ['point'],
    answer: area,
    steps: [
      `Cut it from corner to corner into two triangles, each with a height of ${height}.`,
      `${base} × ${height} ÷ 2 = ${lower} and ${top} × ${height} ÷ 2 = ${upper}.`,
      `${lower} + ${upper} = ${num(area)}`,
    ],
    mistakes: { forgetsToHalve: area.mul(2), usesOneBase: [base * height, top * height] },
  };
}

function trapezoidArea(random, difficulty) {
  const {
    sizes: { top, base, height },
    ...worked
  } = anyTrapezoid(random, difficulty);
  const [lean, unit] = [random.int(2, base - top), anyUnit(random)];
  return {
    prompt: 'What is the area of the trapezoid?',
    figure: {
      ...drawingOf({
        points: [
          [0, 0],
          [base, 0],
          [lean + top, height],
          [lean, height],
        ],
        sides: inUnit(unit, [base, null, top]),
      }),
      lines: [heightLine([lean, height], `${height} ${unit}`)],
    },
    unit: `${unit}²`,
    ...worked,
  };
}

function plotStory(random, difficulty) {
  const {
    sizes: { top, base, height },
    ...worked
  } = anyTrapezoid(random, difficulty);
  const [place, unit] = random.pick([
    ['garden', 'm'],
    ['deck', 'ft'],
    ['lawn', 'yd'],
  ]);
  return {
    story: true,
    prompt: `${random.person()}’s ${place} is a trapezoid. Its parallel sides are ${top} ${unit} and ${base} ${unit} long, and ${height} ${unit} apart. What is its area?`,
    unit: `${unit}²`,
    ...worked,
  };
}

function rectangleAndTriangle(random, difficulty) {
  const height = random.int(...level(difficulty, [3, 5], [5, 8], [6, 10]));
  const width = height + random.int(1, level(difficulty, 3, 4, 6));
  const reach = level(
    difficulty,
    4,
    random.int(height - 1, height + 1),
    random.int(Math.ceil(height * 0.6), height - 1),
  );
  const isNotch = difficulty === 3;
  const tip = [width + (isNotch ? -reach : reach), height / 2];
  const [whole, triangle, unit] = [width * height, exact(height * reach, 2), anyUnit(random)];
  const signed = isNotch ? triangle.neg() : triangle;
  return {
    prompt: 'What is the area of the filled-in shape?',
    figure: {
      ...drawingOf({
        points: [[0, 0], [width, 0], tip, [width, height], [0, height]],
        sides: inUnit(unit, [width, null, null, null, height]),
        rightAngles: [0, 4],
      }),
      lines: [
        { from: [width, 0], to: [width, height], dashed: true },
        {
          from: tip,
          to: [width, height / 2],
          dashed: true,
          rightAngle: true,
          label: `${reach} ${unit}`,
        },
      ],
      alt: `A rectangle ${width} ${unit} long and ${height} ${unit} high. A triangle as tall as the rectangle ${isNotch ? 'is cut' : 'sticks out'} ${reach} ${unit} ${isNotch ? 'into' : 'from'} its right end.`,
    },
    keys: ['point'],
    unit: `${unit}²`,
    answer: signed.add(whole),
    steps: [
      `The rectangle: ${width} × ${height} = ${whole}.`,
      `The triangle that is ${isNotch ? 'cut out' : 'added'}: ${height} × ${reach} ÷ 2 = ${num(triangle)}.`,
      `${whole} ${isNotch ? '−' : '+'} ${num(triangle)} = ${num(signed.add(whole))}`,
    ],
    mistakes: {
      forgetsToHalve: signed.mul(2).add(whole),
      [isNotch ? 'fillsInTheGap' : 'stopsAfterOneStep']: whole,
    },
  };
}

export default {
  title: 'Cut shapes apart',
  standards: ['6.G.A.1'],
  kinds: { trapezoidArea, rectangleAndTriangle, plotStory },
};
