import {
  anySize,
  anyUnit,
  FLAT_THINGS,
  labelledRectangle,
} from '../../templates/geometry/rectangles.js';

const areaOf = ([length, width], unit) => ({
  unit: `${unit}²`,
  answer: length * width,
  steps: [
    `It holds ${width} rows of ${length} unit squares.`,
    `${width} × ${length} = ${length * width}`,
  ],
  mistakes: {
    givesPerimeterForArea: 2 * (length + width),
    addsInsteadOfMultiplying: length + width,
  },
});

function rectangleArea(random, difficulty) {
  const [size, unit] = [anySize(random, difficulty), anyUnit(random)];
  return {
    prompt: 'What is the area of the rectangle?',
    figure: { ...labelledRectangle(size, unit), ...(difficulty === 1 && { grid: size }) },
    ...areaOf(size, unit),
  };
}

function areaStory(random, difficulty) {
  const [size, { thing, unit }] = [anySize(random, difficulty), random.pick(FLAT_THINGS)];
  return {
    story: true,
    prompt: `${random.person()}’s ${thing} is a rectangle ${size[0]} ${unit} long and ${size[1]} ${unit} wide. What is its area?`,
    ...areaOf(size, unit),
  };
}

function sideFromArea(random, difficulty) {
  if (difficulty === 1) return null;
  const [[length, width], unit] = [anySize(random, difficulty), anyUnit(random)];
  const area = length * width;
  return {
    prompt: `The area is ${area} ${unit}². What is the missing length?`,
    figure: labelledRectangle([length, width], unit, [length, '?']),
    unit,
    answer: width,
    steps: [`${length} times the missing length makes ${area}.`, `${area} ÷ ${length} = ${width}`],
    mistakes: { subtractsInsteadOfDividing: area - length, offByOneGroup: [width - 1, width + 1] },
  };
}

export default {
  title: 'Multiply to find area',
  standards: ['3.MD.C.7'],
  kinds: { rectangleArea, areaStory, sideFromArea },
};
