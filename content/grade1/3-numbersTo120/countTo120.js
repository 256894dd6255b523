import { digitAt, level, range } from '../../kit/index.js';
import { story } from '../../templates/addition/changeStories.js';
import { drawFrom } from '../../templates/addition/facts.js';
import { counts, missingInCount, pointOnLine } from '../../templates/placeValue/counting.js';

const passesATen = ({ start, step }) => digitAt(start, 10) !== digitAt(start + 3 * step, 10);

const byOnes = counts(
  { start: [8, 36], steps: [1] },
  { start: [37, 99], steps: [1], where: passesATen },
  { start: [88, 117], steps: [1, -1], where: passesATen },
);

const stretches = counts(
  { start: [10, 30, 10], steps: [1] },
  { start: [40, 80, 10], steps: [1] },
  { start: [90, 110, 10], steps: [1] },
);

const SETTINGS = [
  (who, number, side) => [`${who} is on page ${number}.`, `What page comes just ${side} it?`],
  (who, number, side) => [`${who} has ticket ${number}.`, `What ticket comes just ${side} it?`],
  (who, number, side) => [`${who} is on step ${number}.`, `What step comes just ${side} it?`],
];

function nextDoorStory(random, difficulty) {
  const later = drawFrom(random, level(difficulty, [12, 29], [30, 90, 10], [70, 120, 10]));
  const goesBack = difficulty === 3 && (later < 100 || random.chance());
  const [given, answer] = goesBack ? [later, later - 1] : [later - 1, later];
  return {
    ...story(...random.pick(SETTINGS)(random.person(), given, goesBack ? 'before' : 'after')),
    answer,
    steps: [
      `Count: ${range(later - 3, later).join(', ')}.`,
      `${answer} is 1 ${goesBack ? 'less' : 'more'} than ${given}.`,
    ],
    mistakes: {
      countsWrongWay: 2 * given - answer,
      stumblesAtNextTen: later % 10 === 0 && [answer + 10, answer - 10],
    },
  };
}

export default {
  title: 'Count to 120',
  standards: ['1.NBT.A.1'],
  kinds: {
    missingInCount: missingInCount(byOnes),
    pointOnLine: pointOnLine(stretches),
    nextDoorStory,
  },
};
