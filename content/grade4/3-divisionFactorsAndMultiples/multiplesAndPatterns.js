import { count, level, plural, range } from '../../kit/index.js';
import { nextMultiple } from '../../templates/division/factors.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';
import { sumFact, timesFact } from '../../templates/multiplication/working.js';
import { growingPicture, growingStory, ruleTerm } from '../../templates/patterns/growing.js';

const draw = pairsFrom(
  [range(3, 6), range(4, 5)],
  [range(4, 9), range(6, 9)],
  [range(3, 9), range(12, 20)],
);

function repeatingShapes(random, difficulty) {
  const icons = random.sample(['star', 'heart', 'circle', 'triangle'], 3);
  const core = random.pick([
    [0, 1, 2],
    [0, 0, 1],
    [0, 1, 1],
    [0, 0, 1, 2],
    [0, 1, 1, 2],
  ]);
  const repeats = random.int(...level(difficulty, [4, 5], [6, 9], [8, 15]));
  const extra = difficulty === 3 ? random.int(1, core.length - 1) : 0;
  const wantedIn = (shapes) => shapes.filter((shape) => shape === 0).length;
  const [each, inExtra] = [core, core.slice(0, extra)].map(wantedIn);
  const length = repeats * core.length + extra;
  return {
    prompt: `The first ${core.length} shapes keep repeating. How many ${plural(icons[0])} are in the first ${length} shapes?`,
    figure: { type: 'icons', items: [...core, ...core].map((shape) => ({ icon: icons[shape] })) },
    answer: repeats * each + inExtra,
    steps: [
      `${length} shapes make ${repeats} full groups of ${core.length}${extra ? `, with ${extra} more` : ''}.`,
      `Each group has ${count(each, icons[0])}: ${timesFact(repeats, each)}.`,
      extra && `The unfinished group adds ${inExtra}: ${sumFact(repeats * each, inExtra)}.`,
    ],
    mistakes: {
      misreadsRemainder: repeats * each,
      stopsAfterOneStep: repeats,
      offByOneGroup: (repeats - 1) * each + inExtra,
    },
  };
}

export default {
  title: 'Multiples and patterns',
  standards: ['4.OA.B.4', '4.OA.C.5'],
  kinds: {
    nextMultiple,
    growingPicture: growingPicture(draw),
    ruleTerm: ruleTerm(draw),
    repeatingShapes,
    growingStory: growingStory(draw),
  },
};
