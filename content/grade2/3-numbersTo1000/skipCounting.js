import { count, digitAt, level, list, range } from '../../kit/index.js';
import { story } from '../../templates/addition/changeStories.js';
import { drawFrom } from '../../templates/addition/facts.js';
import { counts, missingInCount, pointOnLine } from '../../templates/placeValue/counting.js';

const passesAHundred = ({ start, step }) => digitAt(start, 100) !== digitAt(start + 3 * step, 100);
const suitsItsStep = ({ start, step }) => Math.abs(step) !== 5 || start % 5 === 0;

const skips = counts(
  { start: [10, 160, 10], steps: [5, 10] },
  { start: [205, 665, 5], steps: [5, 10, 100] },
  {
    start: [275, 925],
    steps: [5, 10, -5, -10],
    where: (it) => passesAHundred(it) && suitsItsStep(it),
  },
);

const stretches = counts(
  { start: [0, 300, 100], steps: [10] },
  { start: [400, 800, 100], steps: [1, 10] },
  { start: [250, 850, 100], steps: [5, 10] },
);

const HABITS = [
  ['point', 'wins', 'round'],
  ['stamp', 'buys', 'week'],
  ['bead', 'gets', 'day'],
];

function everyDayStory(random, difficulty) {
  const who = random.person();
  const [noun, gets, period] = random.pick(HABITS);
  const step = noun === 'point' ? 100 : random.pick([5, 10]);
  const start = drawFrom(
    random,
    level(difficulty, [100, 200, 100], [120, 450, 10], [185, 495, 100]),
  );
  const times = random.int(...level(difficulty, [2, 3], [3, 4], [4, 5]));
  const answer = start + step * times;
  return {
    ...story(
      `${who} has ${count(start, noun)}. ${who.They} ${gets} ${step} more each ${period}.`,
      `How many will ${who.they} have after ${count(times, period)}?`,
    ),
    answer,
    steps: [
      `Count on by ${step}, once for each of the ${count(times, period)}.`,
      `After ${start} come ${list(range(start + step, answer, step))}.`,
    ],
    mistakes: { stopsAfterOneStep: start + step, countsStartingNumber: answer - step },
  };
}

export default {
  title: 'Count by 5, 10 and 100',
  standards: ['2.NBT.A.2', '2.MD.B.6'],
  kinds: {
    missingInCount: missingInCount(skips),
    pointOnLine: pointOnLine(stretches),
    everyDayStory,
  },
};
