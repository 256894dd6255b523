import { level, num, range } from '../../kit/index.js';
import { MINUS_PAD, eitherSign } from './signed.js';

const SITUATIONS = [
  {
    zero: 'sea level',
    asked: 'its elevation',
    unit: 'feet',
    down: (size) => `A seal swims ${size} feet below sea level.`,
    up: (size) => `A gull flies ${size} feet above sea level.`,
  },
  {
    zero: 'no change',
    asked: 'the change in the balance',
    down: (size, who) => `${who} takes $${size} out of a bank account.`,
    up: (size, who) => `${who} puts $${size} into a bank account.`,
  },
  {
    zero: 'no change',
    asked: 'the change in the score',
    unit: 'points',
    down: (size, who) => `${who} loses ${size} points in a quiz game.`,
    up: (size, who) => `${who} wins ${size} points in a quiz game.`,
  },
  {
    zero: 'no change',
    asked: 'the change in its level',
    unit: 'cm',
    down: (size) => `A lake falls ${size} cm in a dry summer.`,
    up: (size) => `A lake rises ${size} cm in a wet spring.`,
  },
];

function writeTheInteger(random, difficulty) {
  const { zero, asked, unit, down, up } = random.pick(SITUATIONS);
  const size = random.int(...level(difficulty, [2, 10], [12, 60], [25, 95]));
  const isDown = random.chance(0.65);
  const value = isDown ? -size : size;
  const isUndone = difficulty === 3;
  const answer = isUndone ? -value : value;
  const undoing =
    zero === 'sea level'
      ? 'the change that would bring it to sea level'
      : 'the change that would undo this';
  return {
    ...MINUS_PAD,
    story: true,
    prompt: `${(isDown ? down : up)(size, random.person())} What integer shows ${isUndone ? undoing : asked}?`,
    answer,
    unit,
    steps: [
      `Here 0 means ${zero}. Anything ${isDown ? 'lower is negative' : 'higher is positive'}, so this is ${num(value)}.`,
      isUndone && `Its opposite, ${num(answer)}, leads back to 0.`,
    ],
    mistakes: { [answer < 0 ? 'dropsNegativeSign' : 'addsNeedlessMinus']: -answer },
  };
}

const thermometer = (value, step) => ({
  type: 'gauge',
  tool: 'thermometer',
  min: -10 * step,
  max: 10 * step,
  step,
  labelStep: 5 * step,
  value,
  unit: '°C',
});

function readTheThermometer(random, difficulty) {
  const step = level(difficulty, 1, 1, 2);
  const marks = random.pick(level(difficulty, range(1, 4), range(6, 9), [1, 2, 3, 4, 6, 7, 8, 9]));
  const value = -marks * step;
  const from = marks > 5 ? -5 * step : 0;
  return {
    ...MINUS_PAD,
    prompt: 'What temperature does the thermometer show?',
    figure: thermometer(value, step),
    answer: value,
    unit: '°C',
    steps: [
      `The marks count by ${step}, and the liquid stops below 0.`,
      `Count down from ${num(from)}: ${range(from - step, value, step)
        .map((mark) => num(mark))
        .join(', ')}.`,
    ],
    mistakes: {
      dropsNegativeSign: -value,
      countsNegativesBackward: 2 * from - value,
      countsMarksAsOnes: from - (marks % 5),
    },
  };
}

/** The working for a move up or down that starts or ends below 0, by way of 0 if it gets there. */
function moving(start, change) {
  const end = start + change;
  const [size, way] = [Math.abs(change), change > 0 ? 'up' : 'down'];
  const [from, to] = [Math.abs(start), Math.abs(end)];
  return {
    ...MINUS_PAD,
    story: true,
    answer: end,
    steps:
      start * end < 0
        ? [
            `From ${num(start)}, go ${way} ${from} to reach 0.`,
            `That leaves ${size} − ${from} = ${to} more to go ${way}, to ${num(end)}.`,
          ]
        : [
            `${num(start)} is ${from} below 0, and going ${way} moves ${change > 0 ? 'toward' : 'away from'} 0.`,
            `${from} ${change > 0 ? '−' : '+'} ${size} = ${to}, and ${to} below 0 is ${num(end)}.`,
          ],
    mistakes: {
      [end < 0 ? 'dropsNegativeSign' : 'addsNeedlessMinus']: -end,
      countsWrongWay: start - change,
    },
  };
}

function drawMove(random, reach) {
  const [start, end] = [0, 1].map(() => eitherSign(random, random.int(1, reach)));
  return Math.min(start, end) < 0 && Math.abs(end - start) > 1
    ? { start, end, change: end - start }
    : null;
}

function temperatureStory(random, difficulty) {
  const move = drawMove(random, level(difficulty, 5, 14, 20));
  if (!move) return null;
  const { start, change } = move;
  const size = Math.abs(change);
  const working = moving(start, change);
  const isBackward = difficulty === 3;
  return {
    ...working,
    prompt: isBackward
      ? `The temperature ${change > 0 ? 'fell' : 'rose'} ${size} degrees this week, to ${num(start)}°C. What was it before?`
      : `It is ${num(start)}°C. Then it gets ${size} degrees ${change > 0 ? 'warmer' : 'colder'}. What is the temperature now?`,
    figure: difficulty === 1 && thermometer(start, 1),
    unit: '°C',
    steps: [
      isBackward &&
        `Work backward: undo the change by going ${change > 0 ? 'up' : 'down'} ${size}.`,
      ...working.steps,
    ],
  };
}

function diverStory(random, difficulty) {
  const move = drawMove(random, level(difficulty, 9, 30, 90));
  if (!move || Math.max(move.start, move.end) > -2) return null;
  const { start, change } = move;
  const swimmer = random.pick(['diver', 'turtle', 'dolphin', 'shark']);
  const minutes = difficulty === 3 ? ` in ${random.int(2, 5)} minutes` : '';
  return {
    ...moving(start, change),
    prompt: `A ${swimmer} is at an elevation of ${num(start)} feet, then swims ${change > 0 ? 'up' : 'down'} ${Math.abs(change)} feet${minutes}. What is the new elevation?`,
    unit: 'feet',
  };
}

export default {
  title: 'Above and below zero',
  standards: ['6.NS.C.5'],
  kinds: { writeTheInteger, temperatureStory, readTheThermometer, diverStory },
};
