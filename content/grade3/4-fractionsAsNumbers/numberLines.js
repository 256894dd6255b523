import { count, level, range } from '../../kit/index.js';
import {
  fraction,
  FRACTION_PAD,
  fractionLine,
  nameTheParts,
} from '../../templates/fractions/index.js';

const LETTERS = ['A', 'B', 'C', 'D'];

/** A place on a line, which at difficulty 3 lies past 1. */
function drawPlace(random, difficulty) {
  const bottom = random.pick(level(difficulty, [2, 3, 4, 6], [6, 8], [3, 4, 6]));
  const max = difficulty === 3 ? random.int(2, bottom > 4 ? 2 : 3) : 1;
  const top = (max - 1) * bottom + random.int(1, bottom - 1);
  return { top, bottom, max };
}

const spacesStep = (bottom) =>
  `There are ${bottom} equal spaces from 0 to 1, so each space is 1/${bottom}.`;

function readThePoint(random, difficulty) {
  const { top, bottom, max } = drawPlace(random, difficulty);
  const letter = random.pick(LETTERS);
  return {
    prompt: `What fraction is at point ${letter}?`,
    figure: fractionLine(bottom, max, { points: [{ at: `${top}/${bottom}`, label: letter }] }),
    answer: `${top}/${bottom}`,
    keys: FRACTION_PAD,
    steps: [
      spacesStep(bottom),
      `Point ${letter} is ${count(top, 'space')} from 0, at ${top}/${bottom}.`,
    ],
    mistakes: {
      treatsAllAsOneWhole: `${top}/${bottom * max}`,
      countsTicksAsParts: [
        `${top + 1}/${bottom + 1}`,
        `${top}/${bottom + 1}`,
        `${top}/${bottom - 1}`,
      ],
    },
  };
}

const ROUTES = [
  ['trail', 'Signs', 'hikes'],
  ['road', 'Cones', 'runs'],
  ['path', 'Posts', 'bikes'],
  ['beach', 'Flags', 'walks'],
];

function routeStory(random, difficulty) {
  const bottom = random.pick(level(difficulty, [3, 4, 6], [6, 8], [6, 8]));
  const out = random.int(2, bottom - 1);
  const turn = level(difficulty, 0, 1, -1) * random.int(1, 3);
  const top = out + turn;
  if (top < 1 || top >= bottom) return null;
  const [route, markers, goes] = random.pick(ROUTES);
  const who = random.person();
  const then = level(difficulty, '', `, then ${turn} more`, `, then turns and goes ${-turn} back`);
  const moves = `${out} ${turn > 0 ? '+' : '−'} ${Math.abs(turn)}`;
  const solution = nameTheParts(
    fraction(top, bottom),
    turn && `Count the parts from the start: ${moves} = ${top}.`,
  );
  return {
    story: true,
    prompt: `${markers} split a 1-mile ${route} into ${bottom} equal parts. ${who} ${goes} ${out} parts${then}. What fraction of a mile is ${who.they} from the start?`,
    ...solution,
    mistakes: { stopsAfterOneStep: `${out}/${bottom}`, ...solution.mistakes },
  };
}

function distanceOnLine(random, difficulty) {
  const { top: end, bottom, max } = drawPlace(random, difficulty);
  const to = difficulty === 1 ? bottom : end;
  const from = difficulty === 1 ? end : random.int(1, bottom - 1);
  if (from >= to) return null;
  const stops = difficulty === 1 ? [from] : [from, to];
  const goal = difficulty === 1 ? '1' : 'point B';
  return {
    prompt: `How far is it from point A to ${goal}?`,
    figure: fractionLine(bottom, max, {
      points: stops.map((top, index) => ({ at: `${top}/${bottom}`, label: LETTERS[index] })),
    }),
    answer: `${to - from}/${bottom}`,
    keys: FRACTION_PAD,
    steps: [
      spacesStep(bottom),
      `From point A to ${goal} is ${count(to - from, 'space')}, or ${to - from}/${bottom}.`,
    ],
    mistakes: {
      countsTicksAsParts: `${to - from + 1}/${bottom}`,
      treatsAllAsOneWhole: `${to - from}/${bottom * max}`,
      namesTheOtherParts: difficulty === 1 && `${from}/${bottom}`,
    },
  };
}

function findThePoint(random, difficulty) {
  const { top, bottom, max } = drawPlace(random, difficulty);
  const others = range(1, bottom * max).filter((other) => other !== top);
  const letters = LETTERS.slice(0, level(difficulty, 3, 4, 4));
  if (others.length < letters.length) return null;
  const tops = [top, ...random.sample(others, letters.length - 1)].sort(
    (one, other) => one - other,
  );
  const letterAt = (place) => letters[tops.indexOf(place)];
  if (!letterAt(top - 1) && tops[0] !== top) return null;
  return {
    prompt: `Which point is at ${top}/${bottom}?`,
    figure: fractionLine(bottom, max, {
      points: tops.map((place) => ({ at: `${place}/${bottom}`, label: letterAt(place) })),
    }),
    choices: letters,
    answer: letterAt(top),
    steps: [
      spacesStep(bottom),
      `Start at 0 and move ${count(top, 'space')}. You land on point ${letterAt(top)}.`,
    ],
    mistakes: { countsTicksAsParts: letterAt(top - 1) },
  };
}

export default {
  title: 'Fractions on a number line',
  standards: ['3.NF.A.2'],
  kinds: { readThePoint, routeStory, distanceOnLine, findThePoint },
  weights: { findThePoint: 0.6 },
};
