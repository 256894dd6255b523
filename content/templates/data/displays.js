// Ways to show a survey. Given a difficulty, a display has the `values` that it can hold, the
// `figure` for some rows, how to `read` one row, and what each misreading `slips` a value to.
import { count, level, range } from '../../kit/index.js';

export const tallyChart = (random, difficulty) => ({
  values: range(...level(difficulty, [1, 6], [3, 10], [6, 14])),
  figure: ({ header }, rows) => ({
    type: 'table',
    header,
    rows: rows.map(({ label, value }) => [label, { tally: value }]),
  }),
  read(value) {
    if (value <= 5) return value === 5 ? 'one bundle is 5' : `count ${count(value, 'mark')}`;
    const parts = [...Array(Math.floor(value / 5)).fill(5), value % 5].filter(Boolean);
    return `a bundle is 5, so ${parts.join(' + ')} = ${value}`;
  },
  slips: { miscountsTallyBundle: (value) => value - Math.floor(value / 5) },
});

/** A display that counts by one of `scales` at each difficulty, with half steps at the hardest. */
const scaled =
  (describe) =>
  (
    scales,
    reach = [
      [1, 6],
      [2, 8],
      [2, 9],
    ],
  ) =>
  (random, difficulty) => {
    const scale = random.pick(level(difficulty, ...scales));
    const [least, most] = level(difficulty, ...reach);
    const hasHalves = difficulty === 3 && scale % 2 === 0;
    return {
      values: range(least * scale, most * scale, hasHalves ? scale / 2 : scale),
      ...describe(scale),
      slips: {
        ignoresGraphScale: (value) => Math.ceil(value / scale),
        misreadsHalfStep: (value) => value - (value % scale),
      },
    };
  };

export const pictureGraph = scaled((each) => ({
  figure: ({ title, icon }, rows) => ({ type: 'pictureGraph', title, each, icon, rows }),
  read(value) {
    if (each === 1) return `count ${count(value, 'picture')}`;
    const [wholes, half] = [Math.floor(value / each), value % each];
    const reading = `each picture is ${each}, and ${wholes} × ${each} = ${value - half}`;
    return half ? `${reading}. The half adds ${half} to make ${value}` : reading;
  },
}));

export const barGraph = scaled((step) => ({
  figure({ title }, bars) {
    const longest = Math.max(...bars.map(({ value }) => value));
    return { type: 'barGraph', title, step, max: (Math.floor(longest / step) + 1) * step, bars };
  },
  read: (value) =>
    value % step
      ? `the bar ends halfway from ${value - step / 2} to ${value + step / 2}, at ${value}`
      : `the bar ends at ${value}`,
}));
