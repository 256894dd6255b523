import { exact, num, range, sum } from '../../kit/index.js';

const TOPICS = [
  { unit: 'points', each: 'game', verb: 'scored' },
  { unit: 'pages', each: 'day', verb: 'read' },
  { unit: 'laps', each: 'week', verb: 'swam' },
  { unit: 'birds', each: 'day', verb: 'spotted' },
  { unit: 'tickets', each: 'hour', verb: 'sold' },
];

const DOT_TOPICS = [
  { title: 'Books read by each student', starts: [0, 3] },
  { title: 'Age of each camper', starts: [7, 9] },
  { title: 'Goals in each game', starts: [0, 0] },
  { title: 'Peas in each pod', starts: [2, 4] },
  { title: 'Minutes for each bus trip', starts: [12, 20] },
];

export const DECIMAL_PAD = { keys: ['point'] };

export const sorted = (values) => values.toSorted((one, other) => one - other);
export const meanOf = (values) => exact(sum(values), values.length);

/** The middle value of a list as it stands, or its two middle values. */
export const middleOf = (values) =>
  values.slice(Math.ceil(values.length / 2) - 1, Math.floor(values.length / 2) + 1);
export const medianOf = (values) => meanOf(middleOf(sorted(values)));

export const sortingStep = (values) => `Put the values in order: ${sorted(values).join(', ')}.`;

export function middleStep(values) {
  const [low, high] = middleOf(sorted(values));
  return high === undefined
    ? `The one in the middle is ${low}.`
    : `The middle two are ${low} and ${high}. Go halfway: (${low} + ${high}) ÷ 2 = ${num(medianOf(values))}.`;
}

export const drawTopic = (random) => ({ ...random.pick(TOPICS), who: random.person() });

export const drawValues = (random, size, [least, most]) =>
  range(1, size).map(() => random.int(least, most));

export function tableOf(cells) {
  const half = cells.length / 2;
  return {
    type: 'table',
    rows: cells.length > 7 ? [cells.slice(0, half), cells.slice(half)] : [cells],
  };
}

/** A story that introduces a table of values and asks something about them. */
export function aboutList(random, cells, question) {
  const { who, unit, each, verb } = drawTopic(random);
  return {
    ...DECIMAL_PAD,
    story: true,
    prompt: `${who} noted how many ${unit} ${who.they} ${verb} each ${each}. ${question}`,
    figure: tableOf(cells),
  };
}

/** A dot plot with these counts, and the values that its dots stand for. */
export function dotPlot(random, counts) {
  const { title, starts } = random.pick(DOT_TOPICS);
  const min = random.int(...starts);
  return {
    figure: { type: 'linePlot', mark: 'dot', title, min, step: 1, counts },
    values: counts.flatMap((size, index) => Array(size).fill(min + index)),
    stacks: counts.map((size, index) => ({ size, value: min + index })).filter(({ size }) => size),
  };
}

/** `size` dots dropped at random on a line of `ticks`. */
export function scatteredDots(random, size, ticks) {
  const places = drawValues(random, size, [1, ticks]);
  return dotPlot(
    random,
    range(1, ticks).map((tick) => places.filter((place) => place === tick).length),
  );
}
