import { level, sum } from '../../kit/index.js';
import { drawingOf } from '../../templates/geometry/outlines.js';
import {
  anyLShape,
  anySize,
  anyUnit,
  FLAT_THINGS,
  inUnit,
  labelledRectangle,
} from '../../templates/geometry/rectangles.js';
import { anyMeasuredShape } from './measuredShapes.js';

const allAround = (lengths) => `Add every side: ${lengths.join(' + ')} = ${sum(lengths)}.`;

function addTheSides(random, difficulty) {
  const [{ points, lengths }, unit] = [anyMeasuredShape(random, difficulty), anyUnit(random)];
  return {
    prompt: 'What is the perimeter?',
    figure: drawingOf({ points, sides: inUnit(unit, lengths) }),
    unit,
    answer: sum(lengths),
    steps: ['The perimeter is the distance all the way around.', allAround(lengths)],
    mistakes: { leavesOutAddend: lengths.map((length) => sum(lengths) - length) },
  };
}

const aroundRectangle = ([length, width], unit) => ({
  unit,
  answer: 2 * (length + width),
  steps: ['Opposite sides of a rectangle are equal.', allAround([length, width, length, width])],
  mistakes: { addsTwoSidesOnly: length + width, givesAreaForPerimeter: length * width },
});

function unlabeledSides(random, difficulty) {
  const unit = anyUnit(random);
  if (difficulty < 3) {
    const size = anySize(random, difficulty);
    return {
      prompt: 'What is the perimeter of the rectangle?',
      figure: labelledRectangle(size, unit),
      ...aroundRectangle(size, unit),
    };
  }
  const { width, height, arm, foot, points, tall, low } = anyLShape(random, 10, 7);
  return {
    prompt: 'All the corners are square. What is the perimeter?',
    figure: drawingOf({ points, sides: inUnit(unit, [width, foot, null, null, arm, height]) }),
    unit,
    answer: 2 * (width + height),
    steps: [
      `Find the two sides with no number: ${width} − ${arm} = ${width - arm} and ${height} − ${foot} = ${height - foot}.`,
      allAround([width, foot, width - arm, height - foot, arm, height]),
    ],
    mistakes: {
      missesUnlabeledSides: width + foot + arm + height,
      givesAreaForPerimeter: tall + low,
    },
  };
}

function borderStory(random, difficulty) {
  const { thing, unit, edge } = random.pick(FLAT_THINGS);
  const size = anySize(random, difficulty).map((side) => side + level(difficulty, 0, 0, 4));
  return {
    story: true,
    prompt: `${random.person()}’s ${thing} is a rectangle ${size[0]} ${unit} long and ${size[1]} ${unit} wide. How much ${edge} goes all the way around it?`,
    ...aroundRectangle(size, unit),
  };
}

export default {
  title: 'Perimeter',
  standards: ['3.MD.D.8'],
  kinds: { unlabeledSides, borderStory, addTheSides },
};
