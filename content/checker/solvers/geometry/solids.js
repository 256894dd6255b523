import { sumOf } from '@tenleaf/rules/figures/reading';
import { numbersIn, onFigure, onPrompt } from '../reading.js';

const FULL_NAMES = { box: 'rectangular prism', prism: 'triangular prism' };
const FACES_AND_CORNERS = { cube: [6, 8], box: [6, 8], pyramid: [5, 5], prism: [5, 6] };

/** The edges come from Euler's formula. */
function partsOf(solid) {
  const [face, corner] = FACES_AND_CORNERS[solid];
  return { face, corner, edge: face + corner - 2 };
}

const productOf = (values) => values.reduce((product, value) => product.mul(value));

const labelledEdges = ({ boxes: [{ labels }] }) => numbersIn(labels.join(', '));

// A prism's surface is its two ends and the band around it.
const SURFACES = {
  box: ([length, width, height]) => 2 * length * width + 2 * (length + width) * height,
  prism: ([rise, base, slope, length]) => rise * base + (rise + base + slope) * length,
  pyramid: ([side, slant]) => side * (side + 2 * slant),
};

export default [
  onFigure('solid', /called|(on top)|on the bottom/, ({ figure, match }) => {
    const name = match[1] ? figure.top : figure.name;
    return FULL_NAMES[name] ?? name;
  }),
  onFigure(
    'solid',
    /more (\w+)s than (\w+)s/,
    ({ figure, match }) => partsOf(figure.name)[match[1]] - partsOf(figure.name)[match[2]],
  ),
  onFigure('solid', /How many (\w+)s/, ({ figure, match }) => partsOf(figure.name)[match[1]]),
  onPrompt(/on every (\w+) of/, ({ match, numbers: [cubes, owned = 0] }) =>
    cubes.mul(partsOf('cube')[match[1]]).sub(owned),
  ),
  onFigure('net', /Which solid/, ({ figure }) => FULL_NAMES[figure.solid] ?? 'square pyramid'),
  onFigure('net', /surface area/, ({ figure }) => SURFACES[figure.solid](figure.size)),
  onFigure('boxes', /surface area/, ({ figure }) => {
    const [length, width = length, height = length] = labelledEdges(figure).map(Number);
    return SURFACES.box([length, width, height]);
  }),
  onFigure('boxes', /What is the volume/, ({ figure }) => productOf(labelledEdges(figure))),
  onFigure('boxes', /missing height/, ({ figure, numbers: [volume] }) =>
    volume.div(productOf(labelledEdges(figure))),
  ),
  onFigure('cubes', /has edges of/, ({ figure, numbers: [edge] }) =>
    edge.pow(3).mul(sumOf(figure.heights.flat())),
  ),
  onPrompt(/measures.*its volume/, ({ numbers }) => productOf(numbers)),
  onPrompt(
    /paints every face( but)?/,
    ({ match, numbers }) =>
      SURFACES.box(numbers.map(Number)) - (match[1] ? numbers[0] * numbers[1] : 0),
  ),
  onPrompt(/cube has a surface area/, ({ numbers: [area] }) => Math.sqrt(area / 6)),
];
