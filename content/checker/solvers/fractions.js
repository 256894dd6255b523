import { partSizes } from '@tenleaf/rules/figures/reading';
import { addAll, byFormula } from './formulas.js';
import comparing from './parts/comparing.js';
import diagrams, { filledPart } from './parts/diagrams.js';
import stories from './parts/stories.js';
import { evaluate, onFigure, onPrompt } from './reading.js';

const PARTS_IN = { halves: 2, thirds: 3, fourths: 4, sixths: 6, eighths: 8 };

const drawnTiles = ({ choices, choiceFigures }, passes) =>
  choices.filter((_, index) => passes(choiceFigures[index].wholes[0]));

const widthOf = ({ points }) => points[1][0] - points[0][0];

const shapes = [
  onPrompt(/^Which \w+ is cut into (\w+)/, (seen) =>
    drawnTiles(seen, (whole) => {
      const sizes = partSizes(whole);
      return sizes.length === PARTS_IN[seen.match[1]] && new Set(sizes).size === 1;
    }),
  ),
  onPrompt(/^Which \w+ has .* (?:(empty)|filled in)\?/, (seen) => {
    const [named] = seen.numbers;
    return drawnTiles(seen, (whole) =>
      filledPart(whole).equals(seen.match[1] ? named.neg().add(1) : named),
    );
  }),
  onFigure('fractions', /^Cut each part/, ({ figure, numbers: [cuts] }) =>
    cuts.mul(figure.wholes[0].parts).inverse(),
  ),
  onFigure(
    'drawing',
    /area of the whole/,
    ({ figure: { polygons } }) => widthOf(polygons[0]) / widthOf(polygons[1]),
  ),
];

const equalShares = [
  byFormula(/What fraction of it is one piece/, '1 ÷ a'),
  onPrompt(/share one .* each child/, ({ numbers }) => addAll(numbers).add(1).inverse()),
  onPrompt(/is split into .* (is left|does)/, ({ numbers: [parts, ...used], match }) =>
    (match[1] === 'does' ? addAll(used) : parts.sub(addAll(used))).div(parts),
  ),
  byFormula(/more\. .* from the start/, '(c + d) ÷ b'),
  byFormula(/back\. .* from the start/, '(c − d) ÷ b'),
  byFormula(/from the start/, 'c ÷ b'),
  onPrompt(/into (\w+).* How many pieces does/, ({ match, numbers: [wholes, given = 0] }) =>
    wholes.mul(PARTS_IN[match[1]]).sub(given),
  ),
  byFormula(/same-size/, 'a × b'),
  byFormula(/of them .* not .*lowest terms/, '(a − b) ÷ a'),
  byFormula(/of them .*lowest terms/, 'b ÷ a'),
];

const bareFractions = [
  byFormula(/more pieces of size/, '(c − a) ÷ b'),
  byFormula(/pieces of size/, 'b ÷ a'),
  onPrompt(/least common denominator/, ({ numbers: [one, other] }) => one.gcd(other).d),
  onPrompt(/(\d+)\/(\d+) in lowest terms in one step/, ({ match }) =>
    evaluate(match[1]).gcd(match[2]),
  ),
  onPrompt(/nearest whole\.\n.* ([+−]) /, ({ numbers, match }) =>
    evaluate(numbers.map((number) => number.round()).join(` ${match[1]} `)),
  ),
];

export default [...shapes, ...diagrams, ...comparing, ...equalShares, ...bareFractions, ...stories];
