import { addUp, figureFormulas } from '../formulaTables.js';
import { onFigure, onPrompt } from '../reading.js';

const HALF_DAY = 720;
const OFFSETS = { 'half past': 30, 'quarter past': 15, 'quarter to': -15 };
const SPANS = { 'an hour and a half': 90, 'half an hour': 30 };
const TIME = /(\d+):(\d\d)|(\d+) o’clock|(half past|quarter past|quarter to) (\d+)/g;

const wrap = (minutes) => (minutes + HALF_DAY) % HALF_DAY;
const shownOn = ({ hour, minute }) => wrap(hour * 60 + minute);
const hourAt = (minutes) => Math.floor(wrap(minutes) / 60) || 12;
const longHandAt = (minutes) => (minutes % 60) / 5 || 12;

/** Every time of day in a text, in minutes after 12:00. */
const timesIn = (text) =>
  [...text.matchAll(TIME)].map(([, hour, minute, oClock, phrase, namedHour]) =>
    wrap((hour ?? oClock ?? namedHour) * 60 + Number(minute ?? OFFSETS[phrase] ?? 0)),
  );

/** The length of time that a text names, in minutes, or 0. */
function spanIn(text) {
  const [, amount, unit] = /(\d+) (hour|minute)/.exec(text) ?? [];
  if (amount) return amount * (unit === 'hour' ? 60 : 1);
  return SPANS[Object.keys(SPANS).find((words) => text.includes(words))] ?? 0;
}

const later = ({ figure, prompt }) =>
  wrap((figure ? shownOn(figure) : timesIn(prompt)[0]) + spanIn(prompt));
const tilesAt = (choices, time) => choices.filter((tile) => timesIn(tile)[0] === time);

function timeOfRoutine({ prompt, figure, choices }) {
  const half = /breakfast|wakes|walks to school/.test(prompt) ? 'a.m.' : 'p.m.';
  return tilesAt(choices, shownOn(figure)).filter((tile) => tile.endsWith(half));
}

const minutesBetween = ([start, end]) => wrap(end - start);

export default [
  onFigure('clock', /at this time\. What time is it/, timeOfRoutine),
  onFigure('clock', /^What time is it|When does it end/, (seen) =>
    seen.choices ? tilesAt(seen.choices, later(seen)) : seen.figure.hour,
  ),
  onFigure('clock', /hours ago/, ({ figure, prompt }) => hourAt(shownOn(figure) - spanIn(prompt))),
  onFigure('clock', /When will|time will it be|the short hand|half past what hour/, (seen) =>
    hourAt(later(seen)),
  ),
  onFigure(
    'clock',
    /hours until|is the wait/,
    ({ figure, prompt, unit }) =>
      minutesBetween([shownOn(figure), ...timesIn(prompt)]) / (unit === 'hours' ? 60 : 1),
  ),
  ...figureFormulas('clock', ({ minute }) => minute, [
    [/^How many minutes past/, 'v'],
    [/ahead of the real time/, 'v − a'],
    [/behind the real time/, 'v + a'],
  ]),
  onPrompt(/^Which clock shows/, ({ prompt, choices, choiceFigures }) =>
    choices.filter((_, index) => shownOn(choiceFigures[index]) === timesIn(prompt)[0]),
  ),
  onPrompt(/The short hand is (?:on|between) (\d+)/, ({ match }) => match[1]),
  onPrompt(/number (?:is|will) the long hand/, (seen) => longHandAt(later(seen))),
  onPrompt(/How long does it last/, ({ prompt }) => minutesBetween(timesIn(prompt))),
  onPrompt(/minutes after (\d+):00 did it start/, ({ prompt, match }) =>
    wrap(timesIn(prompt)[0] - spanIn(prompt) - match[1] * 60),
  ),
  onPrompt(/How much of the hour is left/, ({ numbers: [hours, ...spent] }) =>
    hours.mul(60).sub(addUp(spent)),
  ),
  onFigure('table', /takes the (\w+) train/, ({ figure, match }) =>
    minutesBetween(timesIn(figure.rows.find(([name]) => name === match[1]).join(' '))),
  ),
];
