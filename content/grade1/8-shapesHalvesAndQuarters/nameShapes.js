import { an, count } from '../../kit/index.js';
import {
  countShapes,
  namedOutline,
  pickShape,
  shapeRule,
} from '../../templates/geometry/namingShapes.js';
import { drawingOf } from '../../templates/geometry/outlines.js';
import { FIRST_SHAPES } from '../../templates/geometry/sides.js';

function whyThatName(random, difficulty) {
  const name = random.pick(['triangle', 'hexagon']);
  const sides = FIRST_SHAPES.shapes[name];
  const part = random.pick(FIRST_SHAPES.parts);
  return {
    prompt: `Why is this ${an(name)}?`,
    figure: drawingOf({ points: namedOutline(random, name, difficulty) }),
    answer: `It has ${count(sides, part)}`,
    tiles: [`It has ${count(random.int(4, 5), part)}`],
    steps: [shapeRule(name), `So it has ${sides} corners too. It can be any color or size.`],
    mistakes: { goesByLooks: ['It is colored green', 'It is big'] },
  };
}

export default {
  title: 'Name shapes',
  standards: ['1.G.A.1'],
  kinds: {
    countShapes: countShapes(FIRST_SHAPES),
    pickShape: pickShape(FIRST_SHAPES),
    countOtherShapes: countShapes(FIRST_SHAPES, true),
    whyThatName,
  },
  weights: { countShapes: 1.5, pickShape: 0.7, whyThatName: 0.25 },
};
