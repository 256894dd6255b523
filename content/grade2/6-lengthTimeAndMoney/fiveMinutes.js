import { level, range } from '../../kit/index.js';
import {
  HOUR,
  clockAt,
  drawTime,
  hourHandStep,
  hourOf,
  minuteHandSteps,
  timeText,
} from '../../templates/time/clockTime.js';
import {
  chooseTheClock,
  minutesPast,
  minutesToTheHour,
} from '../../templates/time/readingClocks.js';

const MINUTES = [
  [5, 10, 15, 30],
  [20, 25, 35],
  [40, 45, 50, 55],
];

const ROUTINES = [
  ['eats breakfast', 7],
  ['wakes up for school', 6],
  ['walks to school', 8],
  ['gets home from school', 15],
  ['eats dinner', 18],
  ['goes to bed', 20],
];

function morningOrEvening(random, difficulty) {
  const [does, hour] = random.pick(ROUTINES);
  const time = hour * HOUR + random.pick(level(difficulty, ...MINUTES));
  const [half, otherHalf] = hour < 12 ? ['a.m.', 'p.m.'] : ['p.m.', 'a.m.'];
  return {
    story: true,
    prompt: `${random.person()} ${does} at this time. What time is it?`,
    figure: clockAt(time),
    answer: `${timeText(time)} ${half}`,
    tiles: [`${timeText(time + HOUR)} ${otherHalf}`],
    steps: [
      hourHandStep(time),
      ...minuteHandSteps(time),
      `This happens ${hour < 12 ? 'before' : 'after'} noon, so it is ${timeText(time)} ${half}`,
    ],
    mistakes: {
      mixesAmAndPm: `${timeText(time)} ${otherHalf}`,
      readsNextHour: `${timeText(time + HOUR)} ${half}`,
    },
  };
}

function placeTheLongHand(random, difficulty) {
  const time = drawTime(random, level(difficulty, MINUTES[0], range(20, 55, 5), range(5, 35, 5)));
  const wait = difficulty === 3 ? random.pick([10, 15, 20]) : 0;
  const minute = (time % HOUR) + wait;
  return {
    prompt: wait
      ? `On a clock with hands, what number will the long hand be on in ${wait} minutes?`
      : 'On a clock with hands, what number is the long hand on at this time?',
    figure: { ...clockAt(time), digital: true },
    answer: minute / 5,
    steps: [
      wait && `In ${wait} minutes it will be ${timeText(time + wait)}.`,
      `The long hand moves on one number every 5 minutes. Count by fives: ${range(5, minute, 5).join(', ')}.`,
      `That takes it to the ${minute / 5}.`,
    ],
    mistakes: {
      readsDialAsMinutes: minute,
      stopsAfterOneStep: (time % HOUR) / 5,
      swapsClockHands: hourOf(time),
    },
  };
}

export default {
  title: 'Time to five minutes',
  standards: ['2.MD.C.7'],
  kinds: {
    minutesPast: minutesPast(MINUTES),
    morningOrEvening,
    placeTheLongHand,
    minutesToTheHour: minutesToTheHour([
      [30, 50, 55],
      [35, 40, 45],
      [5, 15, 25],
    ]),
    chooseTheClock: chooseTheClock([
      [15, 30],
      [10, 15, 20],
      [40, 45, 45, 50],
    ]),
  },
  weights: { minutesPast: 1.3, morningOrEvening: 0.7, chooseTheClock: 0.5 },
};
