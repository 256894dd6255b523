import { range } from '../../kit/index.js';
import { quotient } from '../../templates/division/facts.js';
import { sharePicture, tapeShare } from '../../templates/division/pictures.js';
import { shareStory } from '../../templates/division/stories.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [range(2, 4), range(2, 5)],
  [range(3, 5), range(4, 8)],
  [range(4, 8), range(6, 9)],
);

export default {
  title: 'Share equally',
  standards: ['3.OA.A.2', '3.OA.A.3'],
  kinds: {
    sharePicture: sharePicture(draw),
    shareStory: shareStory(draw),
    tapeShare: tapeShare(draw),
    quotient: quotient(draw),
  },
};
