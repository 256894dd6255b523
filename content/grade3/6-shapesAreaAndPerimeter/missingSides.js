import { an, level, sum } from '../../kit/index.js';
import { drawingOf, POLYGON_NAMES } from '../../templates/geometry/outlines.js';
import {
  anySize,
  anyUnit,
  inUnit,
  labelledRectangle,
} from '../../templates/geometry/rectangles.js';
import { anyMeasuredShape } from './measuredShapes.js';

function sideFromPerimeter(random, difficulty) {
  const [{ points, lengths }, unit] = [anyMeasuredShape(random, difficulty), anyUnit(random)];
  const hidden = random.int(0, lengths.length - 1);
  const known = lengths.toSpliced(hidden, 1);
  return {
    prompt: `The perimeter is ${sum(lengths)} ${unit}. What is the missing length?`,
    figure: drawingOf({ points, sides: inUnit(unit, lengths.with(hidden, '?')) }),
    unit,
    answer: lengths[hidden],
    steps: [
      `Add the sides you know: ${known.join(' + ')} = ${sum(known)}.`,
      `${sum(lengths)} − ${sum(known)} = ${lengths[hidden]}`,
    ],
    mistakes: {
      stopsAfterOneStep: sum(known),
      addsInsteadOfSubtracting: sum(lengths) + sum(known),
    },
  };
}

function equalSidesStory(random, difficulty) {
  const sides = random.int(...level(difficulty, [3, 4], [3, 5], [5, 6]));
  const side = random.int(...level(difficulty, [2, 5], [5, 8], [6, 10]));
  const [unit, total] = [random.pick(['cm', 'in']), sides * side];
  return {
    story: true,
    prompt: `${random.person()} bends ${total} ${unit} of wire into ${sides === 4 ? 'a square' : `${an(POLYGON_NAMES[sides])} with equal sides`}. How long is each side?`,
    unit,
    answer: side,
    steps: [
      `The wire is the perimeter, shared by ${sides} equal sides.`,
      `${total} ÷ ${sides} = ${side}`,
    ],
    mistakes: { subtractsInsteadOfDividing: total - sides, offByOneGroup: [side + 1, side - 1] },
  };
}

const MEASURES = {
  perimeter: {
    of: ([length, width]) => 2 * (length + width),
    written: (size) => [...size, ...size].join(' + '),
  },
  area: { of: ([length, width]) => length * width, written: (size) => size.join(' × ') },
};

function sameButDifferent(random, difficulty) {
  const measure = level(difficulty, 'area', random.pick(['area', 'perimeter']), 'perimeter');
  const { of, written } = MEASURES[measure];
  const [size, unit] = [anySize(random, difficulty), anyUnit(random)];
  const [length, width] = [random.int(3, 14), random.int(1, 9)];
  const total = of(size);
  if (width > length || size.includes(width) || of([length, width]) !== total) return null;
  const isArea = measure === 'area';
  return {
    prompt: `Another rectangle has the same ${measure}. It is ${width} ${unit} wide. How long is it?`,
    figure: labelledRectangle(size, unit),
    unit,
    answer: length,
    steps: [
      `The ${measure} is ${written(size)} = ${total}.`,
      !isArea && `One length and one width make half of that, ${total / 2}.`,
      isArea ? `${total} ÷ ${width} = ${length}` : `${total / 2} − ${width} = ${length}`,
    ],
    mistakes: {
      stopsAfterOneStep: total,
      givesPerimeterForArea: sum(size) - width,
      givesAreaForPerimeter: MEASURES.area.of(size) / width,
    },
  };
}

export default {
  title: 'Find missing sides',
  standards: ['3.MD.D.8'],
  kinds: { sideFromPerimeter, equalSidesStory, sameButDifferent },
};
