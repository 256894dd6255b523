import { level, range } from '../../kit/index.js';

/** A line of ones between the tens around some stops, numbered only at the `labels`. */
function lineAround(stops, labels) {
  const min = Math.floor(Math.min(...stops) / 10) * 10;
  return { type: 'numberLine', min, max: Math.ceil(Math.max(...stops) / 10) * 10, step: 1, labels };
}

/** A start and one or two jumps the same way. Only the hardest cross a ten with their ones. */
function drawTrip(random, difficulty) {
  const direction = random.pick([1, -1]);
  const start = random.int(...level(difficulty, [3, 19], [21, 79], [21, 79]));
  const sizes = [...level(difficulty, [], [10], [random.pick([10, 20])]), random.int(4, 9)];
  const stops = sizes.reduce((made, size) => [...made, made.at(-1) + direction * size], [start]);
  const [before, end] = stops.slice(-2);
  const crossesTen = Math.floor(before / 10) !== Math.floor(end / 10);
  if (end < 1 || end > 99 || (difficulty > 1 && crossesTen !== (difficulty === 3))) return null;
  const sign = direction > 0 ? '+' : '−';
  const jumps = sizes.map((size, index) => ({
    from: stops[index],
    to: stops[index + 1],
    label: `${sign}${size}`,
  }));
  return { start, end, stops, sizes, sign, jumps, distance: Math.abs(end - start) };
}

const onTrip = (ask) => (random, difficulty) => {
  const trip = drawTrip(random, difficulty);
  return trip && ask(trip);
};

const whereJumpsEnd = onTrip(({ start, end, stops, sizes, sign, jumps }) => ({
  prompt: `Start at ${start} and jump. Where do you land?`,
  figure: { ...lineAround(stops, [start, { at: end, text: '?' }]), jumps },
  answer: end,
  steps: [
    sign === '+' ? 'A jump to the right adds.' : 'A jump to the left subtracts.',
    ...jumps.map(({ from, to }, index) => `${from} ${sign} ${sizes[index]} = ${to}`),
  ],
  mistakes: { stopsAfterOneStep: stops[1], countsWrongWay: 2 * start - end },
}));

const whereJumpsStart = onTrip(({ start, end, stops, sizes, sign, jumps }) => ({
  prompt: `You jump and land on ${end}. Where did you start?`,
  figure: { ...lineAround(stops, [end, { at: start, text: '?' }]), jumps },
  answer: start,
  steps: [
    `Go backward from ${end} and undo each jump.`,
    ...jumps
      .map(({ from, to }, index) => `${to} ${sign === '+' ? '−' : '+'} ${sizes[index]} = ${from}`)
      .reverse(),
  ],
  mistakes: { countsWrongWay: 2 * end - start, stopsAfterOneStep: jumps.length > 1 && stops[1] },
}));

const lengthOfJump = onTrip(({ start, end, stops, distance }) => {
  const [low, high] = [Math.min(start, end), Math.max(start, end)];
  const ten = Math.ceil(low / 10) * 10;
  const passesTen = low < ten && ten < high;
  return {
    prompt: 'How long is the jump?',
    figure: { ...lineAround(stops, [low, high]), jumps: [{ from: start, to: end, label: '?' }] },
    answer: distance,
    steps: [
      `Count the spaces between ${low} and ${high}.`,
      passesTen &&
        `From ${low} to ${ten} is ${ten - low}. From ${ten} to ${high} is ${high - ten}.`,
      passesTen ? `${ten - low} + ${high - ten} = ${distance}` : `${high} − ${low} = ${distance}`,
    ],
    mistakes: {
      ignoresRulerStart: end,
      countsTheStartMark: distance + 1,
      addsInsteadOfSubtracting: low + high,
    },
  };
});

function nameThePoint(random, difficulty) {
  const step = random.pick(level(difficulty, [1], [5, 10], [2, 5]));
  const min = random.int(0, 10 - step) * 10;
  const marks = random.int(level(difficulty, 1, 1, 2), 4);
  const labels = range(min, min + 10 * step, 5 * step);
  const from = random.pick(labels.slice(0, 2));
  const at = from + marks * step;
  return {
    prompt: 'What number is at the dot?',
    figure: { type: 'numberLine', min, max: labels[2], step, labels, points: [{ at, label: '?' }] },
    answer: at,
    steps: [
      `It takes 5 spaces to go from ${min} to ${labels[1]}, so the marks count by ${step}.`,
      `Count on from ${from}: ${range(from + step, at, step).join(', ')}.`,
    ],
    mistakes: { countsMarksAsOnes: from + marks, countsTheStartMark: at + step },
  };
}

export default {
  title: 'Jumps on a number line',
  standards: ['2.MD.B.6'],
  kinds: { whereJumpsEnd, lengthOfJump, nameThePoint, whereJumpsStart },
};
