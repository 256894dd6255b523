import { exact } from '../../kit/index.js';
import { expressionOf, posing } from './draws.js';

const MAX_LABELLED_PARTS = 6;
const MAX_SIDE_RATIO = 4;

/** A part of a tape, as long as its amount. */
export const tapePart = (amount, label = amount) => ({ size: `${amount}`, label: `${label}` });

export const tapeOf = (parts, total) => ({ type: 'tape', rows: [{ parts, total: `${total}` }] });

function equalParts(times, label) {
  const fits = times.value.d === 1n && times.value.lte(MAX_LABELLED_PARTS);
  return fits && Array(times.value.valueOf()).fill({ label: `${label}` });
}

const TAPES = {
  '+': ({ first, second }) => ({
    prompt: 'How long is the whole tape?',
    reason: 'The two parts make the whole',
    parts: [tapePart(first), tapePart(second)],
    total: '?',
  }),
  '−': ({ first, second, answer }) => ({
    prompt: 'How long is the missing part of the tape?',
    reason: 'Take the known part from the whole',
    parts: [tapePart(second), tapePart(answer, '?')],
    total: first,
  }),
  '×': ({ first, second }) => ({
    prompt: 'The parts are equal. How long is the whole tape?',
    reason: `There are ${first} equal parts`,
    parts: equalParts(first, second),
    total: '?',
  }),
  '÷': ({ first, second }) => ({
    prompt: 'The parts of the tape are equal. How long is each one?',
    reason: `The whole is shared among ${second} parts`,
    parts: equalParts(second, '?'),
    total: first,
  }),
};

/** A working as a tape diagram, or false when it has too many parts to label. */
export function tapeFor(working) {
  const { parts, total } = TAPES[working.sign](working);
  return parts && tapeOf(parts, total);
}

export const readTheTape = posing((working) => {
  const { prompt, reason } = TAPES[working.sign](working);
  const figure = tapeFor(working);
  return figure && { prompt, figure, lead: `${reason}: ${expressionOf(working)}.` };
});

function rectangle(sides, labels) {
  const [width, height] = sides.map((side) => exact(side).valueOf());
  if (Math.max(width / height, height / width) > MAX_SIDE_RATIO) return null;
  const points = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
  return { type: 'drawing', polygons: [{ points, sides: [...labels, null, null] }] };
}

/** Takes a draw of products, and the units of length to choose from. */
export const rectangleArea = posing((working, { random, options: units }) => {
  const unit = random.pick(units);
  const sides = [working.first, working.second];
  const figure = rectangle(
    sides,
    sides.map((side) => `${side} ${unit}`),
  );
  const lead = `Area is length times width: ${expressionOf(working)}.`;
  return figure && { prompt: 'What is the area of the rectangle?', figure, unit: `${unit}²`, lead };
});

/** Takes a draw of quotients, and the units of length to choose from. */
export const missingSide = posing((working, { random, options: units }) => {
  const { first: area, second: side, answer } = working;
  const unit = random.pick(units);
  const figure = rectangle([side, answer], [`${side} ${unit}`, '?']);
  const prompt = `The rectangle has an area of ${area} ${unit}². How long is the missing side?`;
  const lead = `Divide the area by the side you know: ${expressionOf(working)}.`;
  return figure && { prompt, figure, unit, lead };
});

const MAX_TICKS = 40;
const MAX_JUMPS = 24;

/** A line from 0 past `end` with only the first jump drawn, or false when it is too crowded. */
export function firstJump(end, jump, step) {
  const max = end.value.ceil().valueOf();
  return (
    exact(max, step).lte(MAX_TICKS) &&
    exact(max, jump).lte(MAX_JUMPS) &&
    end.value.gt(jump.value) && {
      type: 'numberLine',
      min: 0,
      max,
      step,
      labels: [...Array(max + 1).keys()].filter((whole) => max <= 10 || whole % 2 === 0),
      points: [{ at: `${end}`, label: end.value.equals(max) ? undefined : `${end}` }],
      jumps: [{ from: 0, to: `${jump}`, label: `${jump}` }],
    }
  );
}

export const countTheJumps = posing((working, { difficulty }) => {
  const { first, second, picture, answer } = working;
  const isWhole = exact(answer).d === 1n;
  if (picture?.type !== 'numberLine' || (!isWhole && difficulty < 3)) return null;
  return {
    prompt: `How many jumps of ${second} go from 0 to ${first}?${isWhole ? '' : ' Include the fraction of a jump.'}`,
    figure: picture,
    lead: `Find how many times ${second} fits into ${first}: ${expressionOf(working)}.`,
  };
});
