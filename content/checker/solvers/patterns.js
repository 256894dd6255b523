// Patterns, tables and graphs whose points lie on one straight line.
import { amountOf, byFormula } from './formulas.js';
import { onFigure, onPrompt } from './reading.js';

/** Fills the "?" among [x, y] pairs, once from each known pair, so that a stray pair shows up. */
export function alongLine(pairs) {
  const gap = pairs.find((pair) => pair.includes('?'));
  const facing = (pair) => (gap[0] === '?' ? pair.toReversed() : pair).map(amountOf);
  const [[firstX, firstY], ...others] = pairs.map(facing).filter((pair) => pair.every(Boolean));
  const run = facing(gap)[0].sub(firstX);
  const readings = others.map(([x, y]) => y.sub(firstY).div(x.sub(firstX)).mul(run).add(firstY));
  return [...new Set(readings.map((reading) => reading.toFraction()))];
}

export const columnsOf = ([upper, lower]) => upper.map((label, at) => [label, lower[at]]);

const extendTo = (pairs, x) => alongLine([...pairs, [x, '?']]);

export default [
  onFigure('coordinatePlane', /points/, ({ figure, numbers }) =>
    extendTo(
      figure.points.map(({ at }) => at),
      numbers[0],
    ),
  ),
  onFigure('counters', /in step (\d+)/, ({ figure, match }) =>
    extendTo(
      figure.groups.map(({ label, count }) => [label, count]),
      match[1],
    ),
  ),
  onFigure('table', /keeps to this pattern/, ({ figure, numbers }) =>
    extendTo(columnsOf(figure.rows), numbers[0]),
  ),
  onFigure('table', /One rule turns|table skips ahead|table follows/, ({ figure }) =>
    alongLine(columnsOf(figure.rows)),
  ),
  onFigure('table', /piece of the/, ({ figure }) =>
    alongLine([...figure.rows.find((row) => row.includes('?')).entries()]),
  ),
  onFigure('icons', /How many (\w+)s are in the first (\d+)/, ({ figure, match, numbers }) => {
    const shapes = Array.from({ length: match[2] }, (_, at) => figure.items[at % numbers[0]]);
    return shapes.filter(({ icon }) => icon === match[1]).length;
  }),
  byFormula(/^The first number of a pattern/, 'a + b × (c − 1)'),
  byFormula(/more than \w+ the one before/, 'a + c × (d − b)'),
  byFormula(/How far apart are their/, '(c − b) × (d − 1)'),
  onPrompt(/start with no money.* how much (more)?/, ({ match, numbers: [slow, fast, saved] }) =>
    saved.div(slow).mul(match[1] ? fast.sub(slow) : fast),
  ),
];
