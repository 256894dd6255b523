import { agree, count, exact, level, num } from '../../kit/index.js';
import { drawingOf } from '../../templates/geometry/outlines.js';
import { anyUnit, inUnit, RIGHT_TRIANGLES } from '../../templates/geometry/rectangles.js';
import { halved, heightLine } from './heights.js';

function triangleFigure(
  { base, height, apex, slope = null },
  unit,
  heightLabel = `${height} ${unit}`,
) {
  const baseExtended = apex > base ? [{ from: [base, 0], to: [apex, 0], dashed: true }] : [];
  return {
    ...drawingOf({
      points: [
        [0, 0],
        [base, 0],
        [apex, height],
      ],
      sides: inUnit(unit, [base, null, slope]),
    }),
    lines: [heightLine([apex, height], heightLabel), ...baseExtended],
  };
}

/** Plain at first, then with a slanted side that isn't needed, then with its height outside it. */
function anyTriangle(random, difficulty) {
  if (difficulty === 2) {
    const [apex, height, slope] = random.pick(RIGHT_TRIANGLES);
    return { base: apex + height + random.int(0, 5), height, apex, slope };
  }
  const base = level(difficulty, random.int(3, 6) * 2, null, random.int(7, 15));
  const height = random.int(
    Math.ceil(base * 0.4),
    Math.floor(base * level(difficulty, 0.7, null, 1)),
  );
  return { base, height, apex: Math.round(base * level(difficulty, 0.7, null, 1.4)) };
}

function triangleArea(random, difficulty) {
  const [triangle, unit] = [anyTriangle(random, difficulty), anyUnit(random)];
  const { base, height, slope } = triangle;
  return {
    prompt: 'What is the area of the triangle?',
    figure: triangleFigure(triangle, unit),
    keys: ['point'],
    unit: `${unit}²`,
    answer: exact(base * height, 2),
    steps: [
      `The base is ${base}. The height, at a right angle to it, is ${height}.`,
      `A triangle is half of a parallelogram: ${base} × ${height} ÷ 2 = ${halved(base * height)}.`,
    ],
    mistakes: { forgetsToHalve: base * height, usesSlantAsHeight: slope && exact(base * slope, 2) },
  };
}

function parallelogramArea(random, difficulty) {
  const [[lean, height, slope], unit] = [random.pick(RIGHT_TRIANGLES), anyUnit(random)];
  const base =
    Math.max(lean, height) +
    random.int(2, level(difficulty, 4, 9, 9)) +
    level(difficulty, 0, 0, 0.5);
  const area = exact(base).mul(height);
  return {
    prompt: 'What is the area of the parallelogram?',
    figure: {
      ...drawingOf({
        points: [
          [0, 0],
          [base, 0],
          [base + lean, height],
          [lean, height],
        ],
        sides: inUnit(unit, [base, difficulty > 1 ? slope : null]),
      }),
      lines: [heightLine([lean, height], `${height} ${unit}`)],
    },
    keys: ['point'],
    unit: `${unit}²`,
    answer: area,
    steps: [
      `Cut along the height and slide the triangle across. It makes a rectangle, ${base} by ${height}.`,
      `${base} × ${height} = ${num(area)}`,
    ],
    mistakes: {
      usesSlantAsHeight: difficulty > 1 && exact(base).mul(slope),
      addsInsteadOfMultiplying: base + height,
    },
  };
}

function missingHeight(random, difficulty) {
  if (difficulty === 1) return null;
  const [triangle, unit] = [anyTriangle(random, difficulty === 2 ? 1 : 3), anyUnit(random)];
  const { base, height } = triangle;
  return {
    prompt: `The area is ${halved(base * height)} ${unit}². What is the missing height?`,
    figure: triangleFigure(triangle, unit, '?'),
    keys: ['point'],
    unit,
    answer: height,
    steps: [
      `Base times height is twice the area: 2 × ${halved(base * height)} = ${base * height}.`,
      `${base * height} ÷ ${base} = ${height}`,
    ],
    mistakes: { forgetsToHalve: exact(height, 2), stopsAfterOneStep: base * height },
  };
}

function clothStory(random, difficulty) {
  const [thing, unit] = random.pick([
    ['sail', 'ft'],
    ['flag', 'in'],
    ['quilt patch', 'cm'],
  ]);
  const [base, height] = [
    level(difficulty, random.int(2, 5) * 2, random.int(5, 13), random.int(5, 12)),
    random.int(5, level(difficulty, 9, 15, 12)),
  ];
  const pieces = difficulty === 3 ? random.int(3, 6) : 1;
  const total = exact(base * height * pieces, 2);
  return {
    story: true,
    prompt: `${random.person()} sews ${count(pieces, thing)}. ${agree(pieces, 'It', 'Each')} is a triangle with a base of ${base} ${unit} and a height of ${height} ${unit}. How much cloth is that?`,
    keys: ['point'],
    unit: `${unit}²`,
    answer: total,
    steps: [
      `Take half of base times height: ${base} × ${height} ÷ 2 = ${halved(base * height)}.`,
      pieces > 1 && `${pieces} × ${halved(base * height)} = ${num(total)}`,
    ],
    mistakes: { forgetsToHalve: total.mul(2), stopsAfterOneStep: total.div(pieces) },
  };
}

export default {
  title: 'Parallelograms and triangles',
  standards: ['6.G.A.1'],
  kinds: { triangleArea, parallelogramArea, clothStory, missingHeight },
};
