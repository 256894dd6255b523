import { level } from '../../kit/index.js';
import { HOUR, clockAt, hourOf, timeText } from '../../templates/time/clockTime.js';

const EVENTS = [
  'Art class',
  'Soccer practice',
  'A puppet show',
  'A bus ride',
  'A swim lesson',
  'Chess club',
];

/** Two afternoon times: in one hour, then across an hour in fives, then across it to the minute. */
function drawSpan(random, difficulty) {
  const grain = level(difficulty, 5, 5, 1);
  const start = random.int(1, 5) * HOUR + random.int(5 / grain, 55 / grain) * grain;
  const length = random.int(15 / grain, 55 / grain) * grain;
  const end = start + length;
  const [toHour, pastHour] = [HOUR - (start % HOUR), end % HOUR];
  const crosses = length > toHour;
  if (pastHour < 2 || crosses === (difficulty === 1)) return null;
  return { start, end, length, crosses, toHour, pastHour, onTheHour: timeText(end - pastHour) };
}

const onSpan = (ask) => (random, difficulty) => {
  const span = drawSpan(random, difficulty);
  return (
    span && {
      story: true,
      unit: 'minutes',
      ...ask({ ...span, event: random.pick(EVENTS) }, difficulty),
    }
  );
};

const lengthWorking = ({ start, end, length, crosses, toHour, pastHour, onTheHour }) => ({
  answer: length,
  steps: crosses
    ? [
        `From ${timeText(start)} to ${onTheHour} is ${toHour} minutes.`,
        `From ${onTheHour} to ${timeText(end)} is ${pastHour} minutes.`,
        `${toHour} + ${pastHour} = ${length}`,
      ]
    : [
        `${timeText(start)} and ${timeText(end)} are in the same hour, so subtract the minutes.`,
        `${pastHour} − ${start % HOUR} = ${length}`,
      ],
  mistakes: crosses
    ? { usesHundredMinuteHour: length + 40, stopsAfterOneStep: [toHour, pastHour] }
    : { givesKnownPart: pastHour, addsInsteadOfSubtracting: pastHour + (start % HOUR) },
});

const howLongItLasts = onSpan((span, difficulty) => {
  const { event, start, end } = span;
  return {
    prompt: `${event} starts at ${timeText(start)} and ends at ${timeText(end)}. How long does it last?`,
    figure: difficulty < 3 && {
      type: 'numberLine',
      min: start,
      max: end,
      step: 5,
      labels: [start, end].map((at) => ({ at, text: timeText(at) })),
      jumps: [{ from: start, to: end, label: '?' }],
    },
    ...lengthWorking(span),
  };
});

const howLongToWait = onSpan((span) => ({
  prompt: `${span.event} starts at ${timeText(span.end)}. The clock shows the time now. How long is the wait?`,
  figure: clockAt(span.start),
  ...lengthWorking(span),
}));

const whenItEnds = onSpan(
  ({ event, start, end, length, crosses, toHour, pastHour, onTheHour }) => ({
    prompt: `${event} starts at this time and lasts ${length} minutes. When does it end?`,
    figure: clockAt(start),
    answer: timeText(end),
    tiles: [end + HOUR, end + 10, end - 10].map(timeText),
    steps: [
      `The clock shows ${timeText(start)}.`,
      crosses
        ? `It takes ${toHour} minutes to reach ${onTheHour}. That leaves ${length} − ${toHour} = ${pastHour} minutes.`
        : `Add the minutes: ${start % HOUR} + ${length} = ${pastHour}.`,
      `It ends at ${timeText(end)}.`,
    ],
    mistakes: { countsWrongWay: timeText(start - length), stopsAfterOneStep: crosses && onTheHour },
  }),
);

const whenItStarted = onSpan(
  ({ event, start, end, length, crosses, toHour, pastHour, onTheHour }) => ({
    prompt: `${event} lasted ${length} minutes and ended at ${timeText(end)}. How many minutes after ${hourOf(start)}:00 did it start?`,
    answer: start % HOUR,
    steps: [
      crosses &&
        `Go back ${pastHour} minutes to ${onTheHour}. That leaves ${length} − ${pastHour} = ${toHour} minutes to go back.`,
      crosses
        ? `An hour has 60 minutes: 60 − ${toHour} = ${start % HOUR}.`
        : `Go back ${length} minutes: ${pastHour} − ${length} = ${start % HOUR}.`,
      `It started at ${timeText(start)}.`,
    ],
    mistakes: {
      usesHundredMinuteHour: crosses && 100 - toHour,
      mixesPastAndTo: crosses && toHour,
      countsWrongWay: pastHour + length,
    },
  }),
);

function timeLeftStory(random, difficulty) {
  const grain = level(difficulty, 10, 5, 1);
  const [first, second] = [0, 1].map(() => random.int(10 / grain, 30 / grain) * grain);
  const [chore, nextChore] = random.sample(['reads', 'draws', 'cleans', 'bakes', 'skates'], 2);
  const isTwoStep = difficulty > 1;
  const spent = isTwoStep ? first + second : first + random.pick([0, 5, 20]);
  if (spent > 55) return null;
  const who = random.person();
  return {
    story: true,
    prompt: `${who} has 1 hour before dinner. ${who.They} ${chore} for ${isTwoStep ? `${first} minutes, then ${nextChore} for ${second}` : spent} minutes. How much of the hour is left?`,
    answer: HOUR - spent,
    unit: 'minutes',
    steps: [
      isTwoStep && `The time used is ${first} + ${second} = ${spent} minutes.`,
      `An hour has 60 minutes: 60 − ${spent} = ${HOUR - spent}.`,
    ],
    mistakes: { usesHundredMinuteHour: 100 - spent, stopsAfterOneStep: isTwoStep && spent },
  };
}

export default {
  title: 'Elapsed time',
  standards: ['3.MD.A.1'],
  kinds: { howLongItLasts, whenItEnds, howLongToWait, whenItStarted, timeLeftStory },
  weights: { whenItEnds: 0.7, timeLeftStory: 0.7 },
};
