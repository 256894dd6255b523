import { level, sum } from '../../kit/index.js';
import { drawingOf, rectangleOutline } from '../../templates/geometry/outlines.js';
import { anyLShape, anySize, anyUnit, inUnit } from '../../templates/geometry/rectangles.js';

const product = ([length, width]) => `${length} × ${width} = ${length * width}`;

function splitRectangle(random, difficulty) {
  const height = random.int(...level(difficulty, [2, 4], [4, 7], [6, 9]));
  const [first, second] = [
    level(difficulty, random.int(3, 5), 5, 10),
    random.int(level(difficulty, 2, 2, 3), level(difficulty, 3, 4, 8)),
  ];
  const [unit, area] = [anyUnit(random), height * (first + second)];
  return {
    prompt: 'What is the area of both rectangles together?',
    figure: drawingOf(
      { points: rectangleOutline(first, height), sides: inUnit(unit, [first, null, null, height]) },
      {
        points: rectangleOutline(second, height, [first, 0]),
        sides: inUnit(unit, [second]),
        color: 'sky',
      },
    ),
    unit: `${unit}²`,
    answer: area,
    steps: [
      `The left part: ${product([height, first])}.`,
      `The right part: ${product([height, second])}.`,
      `${height * first} + ${height * second} = ${area}`,
    ],
    mistakes: {
      multipliesOnePart: height * first + second,
      stopsAfterOneStep: height * first,
      givesPerimeterForArea: 2 * (height + first + second),
    },
  };
}

function lShapeArea(random, difficulty) {
  const { width, height, arm, foot, points, tall, low } = anyLShape(
    random,
    level(difficulty, 6, 9, 10),
    level(difficulty, 5, 6, 7),
  );
  const unit = anyUnit(random);
  const isCut = difficulty < 3;
  const lengths = isCut
    ? [null, foot, width - arm, null, arm, height]
    : [width, foot, null, null, arm, height];
  return {
    prompt: 'What is the area of the shape?',
    figure: {
      ...drawingOf({ points, sides: inUnit(unit, lengths) }),
      lines: isCut ? [{ from: [arm, 0], to: [arm, foot], dashed: true }] : [],
    },
    unit: `${unit}²`,
    answer: tall + low,
    steps: [
      !isCut &&
        `Cut it into a tall part and a low part. The low part’s length is ${width} − ${arm} = ${width - arm}.`,
      `The tall part: ${product([arm, height])}.`,
      `The low part: ${product([width - arm, foot])}.`,
      `${tall} + ${low} = ${tall + low}`,
    ],
    mistakes: {
      fillsInTheGap: width * height,
      givesPerimeterForArea: 2 * (width + height),
      stopsAfterOneStep: [tall, low],
    },
  };
}

function twoPartsStory(random, difficulty) {
  const sizes = [anySize(random, difficulty), anySize(random, 1)];
  const [first, second] = sizes.map(([length, width]) => length * width);
  const [place, hole, unit] = random.pick([
    ['lawn', 'pond', 'm'],
    ['patio', 'sandbox', 'ft'],
    ['garden', 'shed', 'yd'],
  ]);
  const [big, small] = sizes.map((size) => inUnit(unit, size).join(' by '));
  const takesAway = difficulty === 3;
  const answer = takesAway ? first - second : first + second;
  return {
    story: true,
    prompt: takesAway
      ? `${random.person()}’s ${place} is ${big}. A ${hole} takes up ${small} of it. What area is left?`
      : `${random.person()}’s ${place} is made of two rectangles. One is ${big}. The other is ${small}. What is the area in all?`,
    unit: `${unit}²`,
    answer,
    steps: [
      `Find each area: ${product(sizes[0])} and ${product(sizes[1])}.`,
      `${first} ${takesAway ? '−' : '+'} ${second} = ${answer}`,
    ],
    mistakes: {
      stopsAfterOneStep: first,
      addsInsteadOfMultiplying: sum(sizes.flat()),
      addsInsteadOfSubtracting: first + second,
    },
  };
}

export default {
  title: 'Add areas together',
  standards: ['3.MD.C.7'],
  kinds: { lShapeArea, splitRectangle, twoPartsStory },
};
