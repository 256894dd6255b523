import { capitalize, count, level, plural, range } from '../../kit/index.js';
import { pairText } from '../../templates/geometry/coordinates.js';

const SUBJECTS = [
  { time: 'week', amount: 'dollar', verb: 'saved' },
  { time: 'day', amount: 'mile', verb: 'biked' },
  { time: 'day', amount: 'page', verb: 'written' },
  { time: 'week', amount: 'lap', verb: 'run' },
];

/** A running total, plotted at these places on a grid whose lines count by `step`. */
function graphOf(random, step, places) {
  const subject = random.pick(SUBJECTS);
  const points = places.map((place) => place.map((value) => value * step));
  const figure = {
    type: 'coordinatePlane',
    x: [0, 8 * step],
    y: [0, 6 * step],
    step,
    points: points.map((at) => ({ at })),
    join: 'path',
    axes: [subject.time, subject.amount].map((name) => capitalize(plural(name))),
  };
  return { ...subject, who: random.person(), points, figure };
}

function anyRisingGraph(random, difficulty) {
  const [xs, ys] = [8, 6].map((most) => random.sample(range(1, most), 4).sort());
  return graphOf(
    random,
    level(difficulty, 1, 2, 5),
    xs.map((x, index) => [x, ys[index]]),
  );
}

function readTheGraph(random, difficulty) {
  const { who, time, amount, verb, points, figure } = anyRisingGraph(random, difficulty);
  const [x, y] = random.pick(points);
  if (x === y) return null;
  const asksWhen = difficulty > 1 && random.chance();
  const [given, answer] = asksWhen ? [y, x] : [x, y];
  const swapped = points.find((point) => point[asksWhen ? 0 : 1] === given);
  return {
    story: true,
    prompt: asksWhen
      ? `After how many ${plural(time)} had ${who} ${verb} ${count(y, amount)}?`
      : `How many ${plural(amount)} had ${who} ${verb} after ${count(x, time)}?`,
    figure,
    answer,
    steps: [
      asksWhen
        ? `Find ${y} up the side, and go across to the point.`
        : `Find ${x} along the bottom, and go up to the point.`,
      `The point ${pairText([x, y])} means ${count(y, amount)} after ${count(x, time)}.`,
    ],
    mistakes: {
      mixesUpTheAxes: swapped?.[asksWhen ? 1 : 0],
      ignoresGraphScale: answer / figure.step,
    },
  };
}

function changeOnTheGraph(random, difficulty) {
  const { who, time, amount, verb, points, figure } = anyRisingGraph(random, difficulty);
  const [[early, less], [late, more]] = random
    .sample(points, 2)
    .sort(([one], [other]) => one - other);
  return {
    story: true,
    prompt: `How many more ${plural(amount)} had ${who} ${verb} after ${count(late, time)} than after ${early}?`,
    figure,
    answer: more - less,
    steps: [
      `The two points are ${pairText([late, more])} and ${pairText([early, less])}.`,
      `${more} − ${less} = ${more - less}`,
    ],
    mistakes: {
      mixesUpTheAxes: late - early,
      givesAmountNotDifference: more,
      ignoresGraphScale: (more - less) / figure.step,
    },
  };
}

function extendTheGraph(random, difficulty) {
  const [run, rise] = random.pick([
    [1, 2],
    [2, 1],
  ]);
  const start = difficulty === 3 ? random.int(1, 2) : 0;
  const { time, amount, figure } = graphOf(
    random,
    1,
    range(0, 2).map((turn) => [turn * run, start + turn * rise]),
  );
  const more = random.int(...level(difficulty, [1, 2], [3, 6], [3, 8]));
  const last = start + 2 * rise;
  return {
    story: true,
    prompt: `The pattern goes on. How many ${plural(amount)} will it show after ${count((2 + more) * run, time)}?`,
    figure,
    answer: last + more * rise,
    steps: [
      `Each point is ${run} right and ${rise} up from the one before.`,
      `From ${pairText([2 * run, last])}, take ${count(more, 'more step')}: ${last} + ${more} × ${rise} = ${last + more * rise}.`,
    ],
    mistakes: {
      ignoresStartingValue: (2 + more) * rise,
      offByOneTerm: [last + (more - 1) * rise, last + (more + 1) * rise],
    },
  };
}

export default {
  title: 'Points that tell a story',
  standards: ['5.G.A.2'],
  kinds: { readTheGraph, changeOnTheGraph, extendTheGraph },
};
