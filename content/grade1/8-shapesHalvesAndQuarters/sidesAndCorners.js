import {
  countSides,
  FIRST_SHAPES,
  sidesOfTwoShapes,
  stickStory,
} from '../../templates/geometry/sides.js';

export default {
  title: 'Sides and corners',
  standards: ['1.G.A.1'],
  kinds: {
    countSides: countSides(FIRST_SHAPES),
    sidesOfTwoShapes: sidesOfTwoShapes(FIRST_SHAPES),
    stickStory: stickStory(FIRST_SHAPES),
  },
};
