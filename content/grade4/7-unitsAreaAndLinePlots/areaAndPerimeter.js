import { level } from '../../kit/index.js';

const onRectangle = (ask) => (random, difficulty) => {
  const length = random.int(...level(difficulty, [4, 9], [9, 15], [14, 28]));
  const width = random.int(Math.max(2, Math.ceil(length / 4)), Math.min(9, length - 1));
  const unit = random.pick(['m', 'ft']);
  const [area, perimeter] = [length * width, 2 * (length + width)];
  if (area === perimeter) return null;
  const labelOf = (side, hidden) => (side === hidden ? '?' : `${side} ${unit}`);
  const draw = (hidden) => ({
    type: 'drawing',
    polygons: [
      {
        points: [
          [0, 0],
          [length, 0],
          [length, width],
          [0, width],
        ],
        sides: [labelOf(length, hidden), labelOf(width, hidden), null, null],
      },
    ],
  });
  return { unit, ...ask({ length, width, unit, area, perimeter, draw }, random, difficulty) };
};

const findTheArea = onRectangle(({ length, width, unit, area, perimeter, draw }) => ({
  prompt: 'What is the area of this rectangle?',
  figure: draw(),
  answer: area,
  unit: `${unit}²`,
  steps: ['Area is length times width.', `${length} × ${width} = ${area}`],
  mistakes: { givesPerimeterForArea: perimeter },
}));

const findThePerimeter = onRectangle(({ length, width, area, perimeter, draw }) => ({
  prompt: 'What is the perimeter of this rectangle?',
  figure: draw(),
  answer: perimeter,
  steps: [
    `A length and a width go halfway around: ${length} + ${width} = ${length + width}.`,
    `Double that: 2 × ${length + width} = ${perimeter}.`,
  ],
  mistakes: { givesAreaForPerimeter: area, addsTwoSidesOnly: length + width },
}));

const widthFromArea = onRectangle(({ length, width, unit, area, draw }) => ({
  prompt: `The area of this rectangle is ${area} ${unit}². How long is the missing side?`,
  figure: draw(length),
  answer: length,
  steps: [
    `Area is length times width, so ? × ${width} = ${area}.`,
    `Divide to undo that: ${area} ÷ ${width} = ${length}.`,
  ],
  mistakes: { picksWrongMeasureOperation: area - width, givesPerimeterForArea: area / 2 - width },
}));

const widthFromPerimeter = onRectangle(({ length, width, unit, perimeter, draw }) => ({
  prompt: `The perimeter of this rectangle is ${perimeter} ${unit}. How long is the missing side?`,
  figure: draw(width),
  answer: width,
  steps: [
    `A length and a width go halfway around: ${perimeter} ÷ 2 = ${length + width}.`,
    `Take away the length: ${length + width} − ${length} = ${width}.`,
  ],
  mistakes: {
    addsTwoSidesOnly: perimeter - length,
    stopsAfterOneStep: [2 * width, length + width],
  },
}));

const gardenStory = onRectangle(({ length, width, unit, area, perimeter }, random, difficulty) => {
  const place = `${random.person()}’s ${random.pick(['garden', 'lawn', 'dog run'])} is a rectangle`;
  const needsLength = difficulty === 3;
  if (needsLength || random.chance()) {
    return {
      story: true,
      prompt: `${place} ${needsLength ? `${width} ${unit} wide, with an area of ${area} ${unit}²` : `${length} ${unit} long and ${width} ${unit} wide`}. How long is a fence all the way around it?`,
      answer: perimeter,
      steps: [
        needsLength && `First find the length: ${area} ÷ ${width} = ${length}.`,
        'A fence goes around the edge, so find the perimeter.',
        `2 × (${length} + ${width}) = ${perimeter}`,
      ],
      mistakes: {
        givesAreaForPerimeter: area,
        addsTwoSidesOnly: length + width,
        stopsAfterOneStep: needsLength && length,
      },
    };
  }
  return {
    story: true,
    prompt: `${place} ${length} ${unit} long and ${width} ${unit} wide, with a fence 2 ${unit} high. How much ground is inside the fence?`,
    answer: area,
    unit: `${unit}²`,
    steps: [
      'The ground inside is the area. The height of the fence does not matter.',
      `${length} × ${width} = ${area}`,
    ],
    mistakes: { givesPerimeterForArea: perimeter, usesUnneededNumber: area * 2 },
  };
});

export default {
  title: 'Area and perimeter formulas',
  standards: ['4.MD.A.3'],
  kinds: { findTheArea, widthFromPerimeter, gardenStory, findThePerimeter, widthFromArea },
};
