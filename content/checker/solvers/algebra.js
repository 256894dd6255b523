// Expressions with letters, checked by putting numbers in for the letters.
import { addAll, amountOf, byFormula } from './formulas.js';
import { columnsOf } from './patterns.js';
import { evaluate, findUnknown, isTrue, numbersIn, onFigure, onPrompt } from './reading.js';

const WHOLE_NUMBERS = [...Array(100).keys()];
const LIMIT_SIGNS = { 'more than': '>', 'at least': '≥', 'fewer than': '<', 'at most': '≤' };
const LIMIT = new RegExp(`(${Object.keys(LIMIT_SIGNS).join('|')}) (\\d+)`);

const putIn = (text, value) => text.replace(/[a-z]/g, `(${value})`);
const solveFor = (equation) => findUnknown(putIn(equation, '?'));

const equivalentTiles = (choices, expression) =>
  choices.filter((tile) =>
    [11, 37].every((value) => isTrue(putIn(`${tile} = ${expression}`, value))),
  );

/** The tile that says `sign boundary`, or else the least or greatest number that can be added. */
function meetLimit({ prompt, choices }, sign, boundary, start = 0) {
  if (choices) return choices.filter((tile) => tile.endsWith(` ${sign} ${boundary}`));
  const solutions = WHOLE_NUMBERS.filter((number) =>
    isTrue(`${start} + ${number} ${sign} ${boundary}`),
  );
  return solutions.at(prompt.includes('the least') ? 0 : -1);
}

const figures = [
  onFigure('balance', /balance/, ({ figure }) =>
    solveFor(`${figure.left.join(' + ')} = ${figure.right.join(' + ')}`),
  ),
  onFigure(
    'tape',
    /What is x/,
    ({
      figure: {
        rows: [{ parts, total }],
      },
    }) => solveFor(`${parts.map(({ label }) => label).join(' + ')} = ${total}`),
  ),
  onFigure('numberLine', /graph/, (seen) => {
    const { from, toward, closed } = seen.figure.ray;
    return meetLimit(seen, { right: '>≥', left: '<≤' }[toward][Number(closed)], from);
  }),
  onFigure('drawing', /perimeter/, ({ figure, numbers: [x] }) =>
    addAll(figure.polygons[0].sides.filter(Boolean).map((side) => evaluate(side, { x }))).mul(2),
  ),
  onFigure('table', /for this table\.\ny = (.+)/, ({ figure, match }) => {
    const readings = columnsOf(figure.rows)
      .slice(1)
      .map(([x, y]) => findUnknown(`${y} = ${putIn(match[1], x)}`).toFraction());
    return [...new Set(readings)];
  }),
  onFigure('array', /a power/, ({ figure }) => figure.rows * figure.columns),
  onFigure('cubes', /a power/, ({ figure }) => addAll(figure.heights.flat().map(amountOf))),
  onFigure('boxes', /a power/, ({ figure }) =>
    evaluate(figure.boxes[0].labels.map(amountOf).join(' × ')),
  ),
];

const expressions = [
  onPrompt(/^What exponent n .*\n(.+)/, ({ match }) =>
    WHOLE_NUMBERS.slice(0, 10).filter((n) => isTrue(match[1], { n })),
  ),
  onPrompt(/constant term\?\n(.+)/, ({ match }) => evaluate(putIn(match[1], 0))),
  onPrompt(/coefficient of (\w).*\n(.+)/, ({ match: [, letter, expression] }) =>
    evaluate(putIn(expression.replaceAll(letter, '(1)'), 0)).sub(evaluate(putIn(expression, 0))),
  ),
  onPrompt(/^\d[\d(]*[a-z] .* = .*\?\)?$/, ({ prompt }) => findUnknown(putIn(prompt, 11))),
  onPrompt(/is equivalent\?\n(.+)/, ({ choices, match }) => equivalentTiles(choices, match[1])),
  onPrompt(/^Which value of x .*\n(.+)/, ({ choices, match }) =>
    choices.filter((x) => isTrue(match[1], { x })),
  ),
  onPrompt(
    /of the values (.+)\n(.+)/,
    ({ match }) => numbersIn(match[1]).filter((x) => isTrue(match[2], { x })).length,
  ),
];

const stories = [
  onPrompt(/has n .* has (\d+) fewer/, ({ choices, match }) =>
    equivalentTiles(choices, `n − ${match[1]}`),
  ),
  onPrompt(/has n .* (\d+) times .* loses (\d+)/, ({ choices, match }) =>
    equivalentTiles(choices, `n × ${match[1]} − ${match[2]}`),
  ),
  onPrompt(/has n .* (\d+) boxes, each with (\d+)/, ({ choices, match }) =>
    equivalentTiles(choices, `(${match[2]} + n) × ${match[1]}`),
  ),
  onPrompt(/costs (.+) dollars\. .* for (\d+) hours/, ({ match }) =>
    evaluate(match[1], { h: match[2] }),
  ),
  onPrompt(
    /^The equation (.+) gives .* when (\w) is (\d+)/,
    ({ match: [, equation, letter, value] }) => solveFor(equation.replace(letter, `(${value})`)),
  ),
  onPrompt(
    /and (\d+) \w+\. Complete the expression .* in (\d+)/,
    ({ match }) => match[1] * match[2],
  ),
  onPrompt(LIMIT, (seen) => meetLimit(seen, LIMIT_SIGNS[seen.match[1]], ...seen.numbers)),
  byFormula(/doubles every/, 'a × 2^b'),
  byFormula(/triples every/, 'a × 3^b'),
  byFormula(/has x .* After getting/, 'b − a'),
  byFormula(/has x .* After giving/, 'b + a'),
  byFormula(/jars with x/, 'b ÷ a'),
  byFormula(/deals x/, 'a × b'),
];

export default [...figures, ...expressions, ...stories];
