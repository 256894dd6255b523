import { range } from '../../kit/index.js';
import { shapeRule } from '../../templates/geometry/namingShapes.js';
import {
  anyColor,
  anyPolygon,
  drawingOf,
  POLYGON_NAMES,
} from '../../templates/geometry/outlines.js';
import { countSides, NAMED_POLYGONS, sidesOfTwoShapes } from '../../templates/geometry/sides.js';

function namePolygon(random, difficulty) {
  const sides = random.int(3, 6);
  return {
    prompt: 'What is this shape called?',
    figure: drawingOf({ points: anyPolygon(random, sides, difficulty), color: anyColor(random) }),
    answer: POLYGON_NAMES[sides],
    choices: Object.values(POLYGON_NAMES),
    steps: [`Count the sides: ${range(1, sides).join(', ')}.`, shapeRule(POLYGON_NAMES[sides])],
    mistakes: { miscountsAround: [POLYGON_NAMES[sides + 1], POLYGON_NAMES[sides - 1]] },
  };
}

export default {
  title: 'Sides and angles',
  standards: ['2.G.A.1'],
  kinds: {
    countSides: countSides(NAMED_POLYGONS),
    sidesOfTwoShapes: sidesOfTwoShapes(NAMED_POLYGONS),
    namePolygon,
  },
  weights: { namePolygon: 0.7 },
};
