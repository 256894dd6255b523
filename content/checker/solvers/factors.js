// Factors, multiples, odd and even, found by trying every number.
import { addAll } from './formulas.js';
import { evaluate, onFigure, onPrompt } from './reading.js';

const upTo = (last) => Array.from({ length: Number(last) }, (_, index) => index + 1);
const divisorsOf = (number) => upTo(number).filter((divisor) => number % divisor === 0);
const parityOf = (number) => (number % 2 ? 'odd' : 'even');

export default [
  onPrompt(/^Is (.+) even or odd/, ({ match, choices }) =>
    choices.filter((tile) => tile.toLowerCase() === parityOf(evaluate(match[1]))),
  ),
  onPrompt(/^Which product is an odd/, ({ choices }) =>
    choices.filter((tile) => parityOf(evaluate(tile)) === 'odd'),
  ),
  onPrompt(/number that is (odd|even)/, ({ match, numbers }) =>
    numbers.filter((number) => parityOf(number) === match[1]),
  ),
  onPrompt(/What (odd|even) number comes just (\w+)/, ({ match, numbers: [start] }) =>
    [1, 2]
      .map((step) => start.add(match[2] === 'after' ? step : -step))
      .filter((number) => parityOf(number) === match[1]),
  ),
  onFigure('counters', /How many pairs/, ({ figure }) => Math.floor(figure.groups[0].count / 2)),
  onPrompt(/How many full teams/, ({ numbers }) =>
    addAll(numbers.slice(0, -1)).div(numbers.at(-1)).floor(),
  ),
  onFigure('table', /factor pair of/, ({ figure: { rows }, numbers: [product] }) =>
    product.div(rows[0][rows[1].indexOf('?')]),
  ),
  onPrompt(/different factors does (\d+)/, ({ match }) => divisorsOf(match[1]).length),
  onPrompt(/splits (\d+) .* equal piles.* (greatest|least)/, ({ match }) =>
    divisorsOf(match[1]).at(match[2] === 'greatest' ? -2 : 1),
  ),
  onPrompt(/^Which number is a factor of (\d+)/, ({ match, choices }) =>
    choices.filter((tile) => match[1] % tile === 0),
  ),
  onPrompt(/^Which number is prime/, ({ choices }) =>
    choices.filter((tile) => divisorsOf(tile).length === 2),
  ),
  onPrompt(/first multiple of/, ({ numbers: [size, limit] }) =>
    upTo(size + limit).find((number) => number > limit && number % size === 0),
  ),
];
