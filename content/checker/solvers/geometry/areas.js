import { sumOf } from '@tenleaf/rules/figures/reading';
import { numbersIn, onFigure, onPrompt } from '../reading.js';
import { distance, enclosedArea, sideLengths } from './measuring.js';

const toHundredths = (measured) => Math.round(measured * 100) / 100;

const labelledLengths = ({ polygons, lines = [] }) =>
  [
    ...polygons.flatMap(({ points, sides = [] }) =>
      sides.map((label, index) => ({ label, length: sideLengths(points)[index] })),
    ),
    ...lines.map(({ from, to, label }) => ({ label, length: distance(from, to) })),
  ].filter(({ label }) => label);

const areasIn = ({ polygons }) => polygons.map(({ points }) => enclosedArea(points));

const MEASURES = {
  area: (figure) => sumOf(areasIn(figure)),
  perimeter: (figure) => sumOf(sideLengths(figure.polygons[0].points)),
};

function isToScale({ figure, prompt }) {
  const [, measure, stated] = /(area|perimeter) is (\d+(?:\.\d+)?)/.exec(prompt) ?? [];
  return (
    (!measure || toHundredths(MEASURES[measure](figure)) === Number(stated)) &&
    labelledLengths(figure).every(
      ({ label, length }) =>
        label === '?' || numbersIn(label)[0].valueOf() === toHundredths(length),
    )
  );
}

/** Measures the drawing itself. One that disagrees with its labels or its prompt has no answer. */
const byMeasuring = (pattern, measure) =>
  onFigure('drawing', pattern, (seen) =>
    isToScale(seen) ? toHundredths(measure(seen.figure, seen.numbers)) : [],
  );

export default [
  byMeasuring(
    /What is the missing/,
    (figure) => labelledLengths(figure).find(({ label }) => label === '?').length,
  ),
  byMeasuring(/What is the area/, MEASURES.area),
  byMeasuring(/What is the perimeter/, MEASURES.perimeter),
  byMeasuring(/cover the whole shape/, (figure) => areasIn(figure)[0]),
  byMeasuring(/A cover than B/, (figure) => areasIn(figure)[0] - areasIn(figure)[1]),
  byMeasuring(/the same area/, (figure, [width]) => MEASURES.area(figure) / width),
  byMeasuring(
    /the same perimeter/,
    (figure, [width]) => (MEASURES.perimeter(figure) - 2 * width) / 2,
  ),
  onPrompt(
    /(\d+) rows of (\d+) tiles(?: and (\d+))?/,
    ({ match: [, rows, each, more = 0] }) => rows * each + Number(more),
  ),
  onPrompt(/is a rectangle.*its area/, ({ numbers: [length, width] }) => length.mul(width)),
  onPrompt(/is a rectangle.*around it/, ({ numbers: [length, width] }) => length.add(width).mul(2)),
  onPrompt(/two rectangles|(takes up)/, ({ match, numbers: [length, width, ...second] }) =>
    length.mul(width).add(second[0].mul(second[1]).mul(match[1] ? -1 : 1)),
  ),
  onPrompt(/triangle with a base/, ({ numbers: [pieces, base, height] }) =>
    base.div(2).mul(height).mul(pieces),
  ),
  onPrompt(/is a trapezoid/, ({ numbers: [top, base, height] }) =>
    top.add(base).div(2).mul(height),
  ),
];
