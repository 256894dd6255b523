import factors from './factors.js';
import { addAll, amountOf, byFormula, priceOf, tapeByScale } from './formulas.js';
import patterns from './patterns.js';
import { evaluate, findUnknown, onFigure, onPrompt } from './reading.js';

const countersIn = ({ groups }) => groups.reduce((total, { count }) => total + count, 0);

const pictures = [
  onFigure('tape', /times as long/, ({ figure: { rows } }) =>
    amountOf(rows[1].parts[0].label).div(amountOf(rows[0].parts[0].label)),
  ),
  onFigure(
    'counters',
    /as many groups of (\d+)/,
    ({ figure, match }) => countersIn(figure) % match[1],
  ),
  onFigure('counters', /^(?:Take (\d+) )?.* into (?:groups of )?(\d+)/, ({ figure, match }) =>
    evaluate(`(${countersIn(figure)} − ${match[1] ?? 0}) ÷ ${match[2]}`),
  ),
  onFigure(
    'counters',
    /in all/,
    ({ figure, numbers: [more = 0] }) => countersIn(figure) + more * figure.groups[0].count,
  ),
  onFigure(
    'array',
    /more rows like these|in this array|Which sum/,
    ({ figure, numbers: [more = 0] }) => (figure.rows + Number(more)) * figure.columns,
  ),
  onFigure(
    'array',
    /first row of an array|rows like this one|How many (more) rows/,
    ({ figure, match, numbers: [total] }) =>
      total.div(figure.columns).sub(match[1] ? figure.rows : 0),
  ),
  onFigure('numberLine', /last jump land/, ({ figure }) => figure.jumps.length * figure.labels[1]),
  onFigure('numberLine', /each jump\?/, ({ figure }) => figure.labels[1] / figure.jumps.length),
  onFigure('table', /buys .* total cost/, ({ figure, prompt }) =>
    addAll(
      [...prompt.matchAll(/(\d+) (\w+)/g)].map(([, amount, goods]) =>
        priceOf(figure, goods).mul(amount),
      ),
    ),
  ),
  onFigure(
    'table',
    /spends \S+ on (?:one (\w+) and some )?(\w+)/,
    ({ figure, match, numbers: [spent] }) =>
      spent.sub(match[1] ? priceOf(figure, match[1]) : 0).div(priceOf(figure, match[2])),
  ),
];

function missingBox({ figure: { rows, columns, cells } }) {
  const row = cells.findIndex((line) => line.includes('?'));
  return amountOf(rows[row]).mul(amountOf(columns[cells[row].indexOf('?')]));
}

function nearestTile({ choices, match }) {
  const distance = (tile) => evaluate(tile).sub(evaluate(match[1])).abs();
  return choices.filter((tile) => choices.every((other) => distance(tile).lte(distance(other))));
}

const writtenWork = [
  onFigure('column', /correct product/, ({ figure }) => evaluate(figure.numbers.join(' × '))),
  onFigure('longDivision', /the remainder\?/, ({ figure }) => figure.dividend % figure.divisor),
  onFigure('longDivision', /./, ({ figure }) => evaluate(`${figure.dividend} ÷ ${figure.divisor}`)),
  onFigure('areaModel', /is missing/, missingBox),
  onPrompt(/^Estimate .* greatest place/, ({ numbers }) =>
    numbers.slice(0, 2).reduce((product, factor) => product * Number(factor).toPrecision(1), 1),
  ),
  onPrompt(/best estimate of (.+)\?/, nearestTile),
  onPrompt(/same missing number\?\n(.+)/, ({ choices, match }) =>
    choices.filter((tile) => findUnknown(tile).equals(findUnknown(match[1]))),
  ),
  byFormula(/^A number is divided by/, 'a × b + c'),
];

const stories = [
  byFormula(/times as many\..* together/, 'a + a × b'),
  byFormula(/times as many as .* How many more/, 'a − a ÷ b'),
  byFormula(/times as many as|times as much as what/, 'a ÷ b'),
  byFormula(/times as (many\.|much as)/, 'a × b'),
  byFormula(/away and share the rest/, '(a − b) ÷ 2'),
  byFormula(/They share them equally/, 'a ÷ 2'),
  byFormula(/finds \d+ pairs .* extra/, 'a + a + b'),
  byFormula(/finds \d+ pairs/, 'a + a'),
  onPrompt(/then repacks/, ({ numbers: [packs, size, bag] }) => packs.mul(size).div(bag).floor()),
  byFormula(/each\. \w+ (gives away|sends out)/, 'a × b − c'),
  byFormula(/one short row/, 'a × b + c'),
  byFormula(/legs each and/, 'a × b + c × d'),
  byFormula(/(each\.|rows of).* in all\?|legs each/, 'a × b'),
  byFormula(/Each box holds .* Each bag holds/, 'a × b × c'),
  byFormula(/aside and puts the rest/, '(a − b) ÷ c'),
  byFormula(/equal rows\. .* in \d+ rows/, 'a ÷ b × c'),
  byFormula(/puts them|equal rows\.|jump back by|into pieces/, 'a ÷ b'),
  onPrompt(/as possible.* are full/, ({ numbers: [total, size] }) => total.div(size).floor()),
  onPrompt(/as possible.* left over/, ({ numbers: [total, size] }) => total.mod(size)),
  onPrompt(/to fill another/, ({ numbers: [total, size] }) => size.sub(total.mod(size))),
  onPrompt(/has room for/, ({ numbers }) =>
    addAll(numbers.slice(0, -1)).div(numbers.at(-1)).ceil(),
  ),
];

export default [...pictures, ...writtenWork, ...stories, ...factors, ...patterns, tapeByScale];
