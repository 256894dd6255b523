import { countShapes, pickShape } from '../../templates/geometry/namingShapes.js';
import { NAMED_POLYGONS, stickStory } from '../../templates/geometry/sides.js';

export default {
  title: 'Find shapes by name',
  standards: ['2.G.A.1'],
  kinds: {
    countShapes: countShapes(NAMED_POLYGONS),
    stickStory: stickStory(NAMED_POLYGONS),
    pickShape: pickShape(NAMED_POLYGONS),
  },
  weights: { pickShape: 0.6 },
};
