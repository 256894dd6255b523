// Telling the time. Each template takes the minutes that it may show, as one list to a difficulty.
// A difficulty with no list is left out.
import { level } from '../../kit/index.js';
import {
  HOUR,
  clockAt,
  drawTime,
  hourHandStep,
  hourOf,
  minuteHandSteps,
  onDial,
  timeText,
} from './clockTime.js';

/** The times that a child takes this one for, each shown by `show`. */
function misreadings(time, show) {
  const [hour, minute] = [hourOf(time), time % HOUR];
  // Hands that lie close together look the same when they are swapped.
  const canSwap = minute % 5 === 0 && ![hour, onDial(hour + 1)].includes(onDial(minute / 5));
  return {
    readsNextHour: minute >= 30 && show(time + HOUR),
    swapsClockHands: canSwap && show(onDial(minute / 5) * HOUR + (hour % 12) * 5),
    mixesHourAndHalfHour: minute % 30 === 0 && show(hour * HOUR + 30 - minute),
    mixesPastAndTo: minute % 30 !== 0 && show(hour * HOUR + HOUR - minute),
  };
}

const readingSteps = (time) => [
  hourHandStep(time),
  ...minuteHandSteps(time),
  `That is ${timeText(time)}.`,
];

const onClock = (ask) => (minutes) => (random, difficulty) => {
  const allowed = level(difficulty, ...minutes);
  return allowed ? ask(drawTime(random, allowed), random, difficulty) : null;
};

/** Wrong times that are no finer than the right one, for when the misreadings are too few. */
const nearbyTimes = (time) => [time + (time % 30 ? 5 : HOUR + 30), time - HOUR, time + 2 * HOUR];

export const chooseTheTime = onClock((time) => ({
  prompt: 'What time is it?',
  figure: clockAt(time),
  answer: timeText(time),
  tiles: nearbyTimes(time).map(timeText),
  steps: readingSteps(time),
  mistakes: misreadings(time, timeText),
}));

function inWords(time) {
  const [hour, minute] = [hourOf(time), time % HOUR];
  const next = onDial(hour + 1);
  const named = {
    0: `${hour} o’clock`,
    15: `quarter past ${hour}`,
    30: `half past ${hour}`,
    45: `quarter to ${next}`,
  };
  return named[minute] ?? timeText(time);
}

export const chooseTheClock = onClock((time, random, difficulty) => {
  const name = difficulty > 1 ? inWords(time) : timeText(time);
  return {
    prompt: `Which clock shows ${name}?`,
    answer: clockAt(time),
    tiles: nearbyTimes(time).map(clockAt),
    steps: readingSteps(time),
    // A child who reads every clock an hour late picks the one that is an hour early.
    mistakes: {
      ...misreadings(time, clockAt),
      readsNextHour: time % HOUR >= 30 && clockAt(time - HOUR),
    },
  };
});

export const minutesPast = onClock((time) => {
  const [hour, minute] = [hourOf(time), time % HOUR];
  return {
    prompt: `How many minutes past ${hour} is it?`,
    figure: clockAt(time),
    answer: minute,
    unit: 'minutes',
    steps: [...minuteHandSteps(time), `The time is ${timeText(time)}.`],
    mistakes: {
      readsDialAsMinutes: Math.floor(minute / 5) + (minute % 5),
      mixesPastAndTo: HOUR - minute,
      swapsClockHands: (hour % 12) * 5,
    },
  };
});

export const minutesToTheHour = onClock((time, random) => {
  const minute = time % HOUR;
  const event = random.pick([
    'The bus leaves',
    'The show starts',
    'The pool opens',
    'The game starts',
  ]);
  return {
    story: true,
    prompt: `${event} at ${timeText(time - minute + HOUR)}. The clock shows the time now. How long is the wait?`,
    figure: clockAt(time),
    answer: HOUR - minute,
    unit: 'minutes',
    steps: [
      ...minuteHandSteps(time),
      `It is ${timeText(time)}, and an hour has 60 minutes.`,
      `60 − ${minute} = ${HOUR - minute}`,
    ],
    mistakes: { mixesPastAndTo: minute, usesHundredMinuteHour: 100 - minute },
  };
});
