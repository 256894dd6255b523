import { count, level, range } from '../../kit/index.js';
import {
  HOUR,
  clockAt,
  hourHandStep,
  minuteHandSteps,
  onDial,
} from '../../templates/time/clockTime.js';
import { chooseTheClock } from '../../templates/time/readingClocks.js';

const countHours = (from, to) => range(from, to).slice(1).map(onDial).join(', ');

function readTheHour(random, difficulty) {
  if (difficulty === 3) return null;
  const hour = random.int(1, 12);
  return {
    prompt: level(
      difficulty,
      'What time is it?',
      `The long hand is on 12.\nThe short hand is on ${hour}.\nWhat time is it?`,
    ),
    figure: difficulty === 1 && clockAt(hour * HOUR),
    answer: hour,
    unit: 'o’clock',
    steps: [...minuteHandSteps(0), hourHandStep(hour * HOUR)],
    mistakes: { swapsClockHands: 12 },
  };
}

function hoursLater(random, difficulty) {
  const now = random.int(...level(difficulty, [1, 6], [1, 5], [13, 19]));
  const hours = random.int(...level(difficulty, [1, 1], [2, 3], [2, 4]));
  const who = random.person();
  const place = random.pick(['park', 'pool', 'shop', 'farm']);
  const isPast = difficulty === 3;
  const change = isPast ? -hours : hours;
  return {
    story: true,
    prompt: isPast
      ? `This is the time now. ${who} went to the ${place} ${hours} hours ago. What time was it?`
      : `This is the time now. ${who} goes to the ${place} in ${count(hours, 'hour')}. What time will it be?`,
    figure: clockAt(now * HOUR),
    answer: onDial(now + change),
    unit: 'o’clock',
    steps: [
      `The short hand shows ${onDial(now)} o’clock.`,
      `Count ${isPast ? 'back' : 'on'} ${count(hours, 'hour')}: ${countHours(now, now + change)}.`,
    ],
    mistakes: { stopsAfterOneStep: onDial(now), countsWrongWay: onDial(now - change) },
  };
}

function hoursUntil(random, difficulty) {
  const now = random.int(...level(difficulty, [1, 4], [2, 8], [9, 11]));
  const hours = random.int(...level(difficulty, [2, 3], [2, 4], [4, 6]));
  const then = onDial(now + hours);
  return {
    prompt: `How many hours until ${then} o’clock?`,
    figure: { ...clockAt(now * HOUR), digital: difficulty === 1 },
    answer: hours,
    unit: 'hours',
    steps: [
      `It is ${now} o’clock now.`,
      `Count on to ${then}: ${countHours(now, now + hours)}.`,
      `You counted ${hours} hours.`,
    ],
    mistakes: { countsMarksNotHops: hours + 1, givesKnownPart: [then, now] },
  };
}

function placeTheHand(random, difficulty) {
  const hour = random.int(1, 11);
  const later = level(difficulty, 0, 1, random.int(2, 3));
  const answer = onDial(hour + later);
  return {
    prompt: later
      ? `Think of a clock with hands. Where will the short hand be in ${count(later, 'hour')}?`
      : 'Think of a clock with hands. Where is the short hand at this time?',
    figure: { ...clockAt(hour * HOUR), digital: true },
    answer,
    steps: [
      `${hour}:00 means ${hour} o’clock.`,
      later && `In ${count(later, 'hour')} it will be ${answer} o’clock.`,
      `The short hand tells the hour, so it goes on ${answer}.`,
    ],
    mistakes: { swapsClockHands: 12, stopsAfterOneStep: hour },
  };
}

const findHourClock = chooseTheClock([[0], [0]]);

export default {
  title: 'Time to the hour',
  standards: ['1.MD.B.3'],
  kinds: { readTheHour, hoursLater, hoursUntil, placeTheHand, findHourClock },
  weights: { readTheHour: 1.5, placeTheHand: 0.7, findHourClock: 0.7 },
};
