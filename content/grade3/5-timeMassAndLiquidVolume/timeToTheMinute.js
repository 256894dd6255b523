import { level, range } from '../../kit/index.js';
import {
  HOUR,
  clockAt,
  drawTime,
  hourOf,
  minuteHandSteps,
} from '../../templates/time/clockTime.js';
import {
  chooseTheClock,
  chooseTheTime,
  minutesPast,
  minutesToTheHour,
} from '../../templates/time/readingClocks.js';

const betweenFives = (first, last) => range(first, last).filter((minute) => minute % 5);

const MINUTES = [betweenFives(6, 17), betweenFives(18, 38), betweenFives(39, 54)];

function wrongClockStory(random, difficulty) {
  if (difficulty === 1) return null;
  const time = drawTime(random, level(difficulty, [], range(15, 45, 5), betweenFives(21, 48)));
  const minute = time % HOUR;
  const error = random.int(3, 9);
  const isAhead = random.chance();
  const change = isAhead ? -error : error;
  return {
    story: true,
    prompt: `This clock is ${error} minutes ${isAhead ? 'ahead of' : 'behind'} the real time. How many minutes past ${hourOf(time)} is it really?`,
    figure: clockAt(time),
    answer: minute + change,
    unit: 'minutes',
    steps: [
      ...minuteHandSteps(time),
      `The real time is ${isAhead ? 'earlier' : 'later'}: ${minute} ${isAhead ? '−' : '+'} ${error} = ${minute + change}.`,
    ],
    mistakes: { countsWrongWay: minute - change, stopsAfterOneStep: minute },
  };
}

export default {
  title: 'Time to the minute',
  standards: ['3.MD.A.1'],
  kinds: {
    minutesPast: minutesPast(MINUTES),
    chooseTheTime: chooseTheTime(MINUTES),
    minutesToTheHour: minutesToTheHour([[40, 45, 50], betweenFives(41, 57), betweenFives(11, 38)]),
    wrongClockStory,
    chooseTheClock: chooseTheClock([
      betweenFives(6, 14),
      betweenFives(16, 23),
      betweenFives(37, 53),
    ]),
  },
  weights: { chooseTheTime: 0.7, chooseTheClock: 0.5 },
};
