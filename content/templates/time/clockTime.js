// A time is a number of minutes after 12:00.
import { clockText } from '@tenleaf/rules/figures/reading';
import { range } from '../../kit/index.js';

export const HOUR = 60;

export const onDial = (number) => ((number + 11) % 12) + 1;
export const hourOf = (time) => onDial(Math.floor(time / HOUR));
export const clockAt = (time) => ({ type: 'clock', hour: hourOf(time), minute: time % HOUR });
export const timeText = (time) => clockText(clockAt(time));

export const drawTime = (random, minutes) => random.int(1, 12) * HOUR + random.pick(minutes);

export function hourHandStep(time) {
  const hour = hourOf(time);
  return time % HOUR
    ? `The short hand is past ${hour} but not yet at ${onDial(hour + 1)}, so the hour is ${hour}.`
    : `The short hand tells the hour. It points to ${hour}.`;
}

export function minuteHandSteps(time) {
  const minute = time % HOUR;
  if (minute === 0) return ['The long hand points up to 12. That means o’clock.'];
  if (minute === 30) return ['The long hand is at 6, halfway around. That is 30 minutes.'];
  const fives = minute - (minute % 5);
  return [
    fives > 0 &&
      `For the long hand, count by fives to the ${fives / 5}: ${range(5, fives, 5).join(', ')}.`,
    minute > fives &&
      `Count on by ones at the small marks: ${range(fives + 1, minute).join(', ')}.`,
  ];
}
