// Data that can be read one value at a time: a line plot, or a table that is only a list.
import { exactValue } from '@tenleaf/rules/figures/reading';
import { addUp } from '../formulaTables.js';
import { onPrompt } from '../reading.js';

const SHAPES = ['Skewed left', 'Symmetric', 'Skewed right'];

const READERS = {
  linePlot: ({ min, step, counts }) =>
    counts.flatMap((size, index) =>
      Array(size).fill(exactValue(step).mul(index).add(exactValue(min))),
    ),
  table: ({ header, rows }) =>
    !header &&
    rows
      .flat()
      .filter((cell) => cell !== '?')
      .map(exactValue),
};

/** `solve` gets the values in rising order, and the prompt's numbers. */
const onValues = (pattern, solve) =>
  onPrompt(pattern, ({ figure, numbers }) => {
    const values = READERS[figure?.type]?.(figure);
    return values
      ? solve(
          values.sort((one, other) => one.compare(other)),
          numbers,
          figure,
        )
      : undefined;
  });

const mean = (values) => addUp(values).div(values.length);
const median = (values) => (values.length > 2 ? median(values.slice(1, -1)) : mean(values));
const lowerQuartile = (values) => median(values.slice(0, values.length / 2));
const upperQuartile = (values) => median(values.slice(values.length / 2));
const timesIn = (values, wanted) => values.filter((value) => value.equals(wanted)).length;
const countOver = (values, edge) => values.filter((value) => value.gt(edge)).length;

const bestBy = (values, score) =>
  values.reduce((best, value) => (score(value) > score(best) ? value : best));
const peak = (values) => bestBy(values, (value) => timesIn(values, value));
const outlier = (values) => bestBy(values, (value) => value.sub(median(values)).abs().valueOf());

export default [
  onValues(/Their range is/, (values, [range], { rows }) =>
    rows[0][0] === '?' ? values.at(-1).sub(range) : values[0].add(range),
  ),
  onValues(/Their median is/, (values, [middle]) => middle.add(middle.sub(median(values)))),
  onValues(/^The mean of these/, (values, [size, given]) => size.mul(given).sub(addUp(values))),
  onValues(/mean absolute deviation/, (values) =>
    mean(values.map((value) => value.sub(mean(values)).abs())),
  ),
  onValues(/is the mean|shares all the/, mean),
  // A long tail pulls the mean away from the peak.
  onValues(/the shape of/, (values) => SHAPES[mean(values).compare(peak(values)) + 1]),
  onValues(/is the median/, median),
  onValues(/interquartile range/, (values) => upperQuartile(values).sub(lowerQuartile(values))),
  onValues(/left edge of the box/, lowerQuartile),
  onValues(/right edge of the box/, upperQuartile),
  onValues(/is the range|than the shortest|with the least/, (values) =>
    values.at(-1).sub(values[0]),
  ),
  onValues(/outlier from the peak/, (values) => outlier(values).sub(peak(values)).abs()),
  onValues(/is an outlier/, outlier),
  onValues(/most common|is the peak/, peak),
  onValues(/two shortest/, ([first, second]) => first.add(second)),
  onValues(/^Add up just/, (values, [wanted]) =>
    addUp(values.filter((value) => value.equals(wanted))),
  ),
  onValues(/in all the \w+ together/, addUp),
  onValues(
    /^What percent .* greater than/,
    (values, [edge]) => (100 * countOver(values, edge)) / values.length,
  ),
  onValues(/are (?:longer|greater) than/, (values, [edge]) => countOver(values, edge)),
  onValues(/are shorter than/, (values, [edge]) => values.filter((value) => value.lt(edge)).length),
  onValues(
    /How high is the bar/,
    (values, [low, high]) => values.filter((value) => value.gte(low) && value.lte(high)).length,
  ),
  onValues(/^How many .* long\?|marks go at/, (values, wanted) =>
    addUp(wanted.map((each) => timesIn(values, each))),
  ),
  onValues(/^Add marks for/, (values, numbers) =>
    timesIn([...values, ...numbers.slice(0, -1)], numbers.at(-1)),
  ),
  onValues(/still needs its X/, (values, listed) => addUp(listed).sub(addUp(values))),
  onValues(/line plot yet/, (values, [total]) => total.sub(values.length)),
  onValues(/made this line plot/, (values) => values.length),
];
