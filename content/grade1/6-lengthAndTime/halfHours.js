import { level } from '../../kit/index.js';
import {
  HOUR,
  clockAt,
  drawTime,
  hourHandStep,
  hourOf,
  minuteHandSteps,
  timeText,
} from '../../templates/time/clockTime.js';
import { chooseTheClock, chooseTheTime } from '../../templates/time/readingClocks.js';

const MINUTES = [[0, 30], [30]];

function readHalfPast(random, difficulty) {
  const time = drawTime(random, [30]);
  const [hour, next] = [hourOf(time), hourOf(time + HOUR)];
  const hands = `The long hand is on 6. The short hand is between ${hour} and ${next}.\n`;
  return {
    prompt: `${difficulty === 3 ? hands : ''}It is half past what hour?`,
    figure: difficulty < 3 && { ...clockAt(time), digital: difficulty === 1 },
    answer: hour,
    steps:
      difficulty === 1
        ? [
            `In ${timeText(time)} the hour comes first.`,
            `30 minutes is half an hour, so it is half past ${hour}.`,
          ]
        : [...minuteHandSteps(time), hourHandStep(time)],
    mistakes: difficulty > 1 ? { readsNextHour: next, swapsClockHands: 6 } : {},
  };
}

function halfHourStory(random, difficulty) {
  const hour = random.int(1, 7);
  const time = hour * HOUR + 30;
  const who = random.person();
  const does = random.pick(['read', 'swim', 'paint', 'play']);
  const isLong = difficulty === 3;
  return {
    story: true,
    prompt: `${who} starts now. ${who.They} will ${does} for ${isLong ? 'an hour and a half' : 'half an hour'}. When will ${who.they} stop?`,
    figure: { ...clockAt(time), digital: difficulty === 1 },
    answer: hour + (isLong ? 2 : 1),
    unit: 'o’clock',
    steps: [
      `It is half past ${hour} now.`,
      `In half an hour the long hand is back at 12. That is ${hour + 1} o’clock.`,
      isLong && `One more hour makes ${hour + 2} o’clock.`,
    ],
    mistakes: {
      stopsAfterOneStep: [hour, hour + 1],
      readsNextHour: difficulty > 1 && hour + (isLong ? 3 : 2),
    },
  };
}

function placeTheLongHand(random, difficulty) {
  const time = drawTime(random, [0, 30, 30]);
  const asked = difficulty === 3 ? time + 30 : time;
  const isHalf = asked % HOUR === 30;
  const spoken = time % HOUR ? `half past ${hourOf(time)}` : `${hourOf(time)} o’clock`;
  return {
    prompt: level(
      difficulty,
      `It is ${spoken}. What number is the long hand on?`,
      `It is ${timeText(time)}. What number is the long hand on?`,
      `It is ${timeText(time)}. What number will the long hand be on in half an hour?`,
    ),
    answer: isHalf ? 6 : 12,
    steps: [
      difficulty === 3 && `In half an hour it will be ${timeText(asked)}.`,
      'The long hand starts each hour at the top, on 12.',
      isHalf
        ? `At ${timeText(asked)} it has gone halfway around, to 6.`
        : `At ${timeText(asked)} a new hour starts, so it is on 12.`,
    ],
    mistakes: {
      mixesHourAndHalfHour: isHalf ? 12 : 6,
      swapsClockHands: hourOf(asked),
      readsDialAsMinutes: isHalf && 30,
    },
  };
}

export default {
  title: 'Time to the half hour',
  standards: ['1.MD.B.3'],
  kinds: {
    readHalfPast,
    chooseTheTime: chooseTheTime(MINUTES),
    halfHourStory,
    placeTheLongHand,
    chooseTheClock: chooseTheClock(MINUTES),
  },
  weights: { readHalfPast: 1.3, chooseTheTime: 0.7, placeTheLongHand: 0.7, chooseTheClock: 0.5 },
};
