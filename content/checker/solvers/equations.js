import algebra from './algebra.js';
import factors from './factors.js';
import { addAll, amountOf, byFormula, priceOf, tapeByScale } from './formulas.js';
import patterns from './patterns.js';
import { evaluate, onFigure, onPrompt } from './reading.js';

const tableTotal = ({ rows }) => addAll(rows.map(([, amount]) => amountOf(amount)));

const figures = [
  onFigure('table', /buys \d+ (\w+) and pays/, ({ figure, match, numbers: [amount, paid] }) =>
    paid.sub(priceOf(figure, match[1]).mul(amount)),
  ),
  onFigure('table', /put all their/, ({ figure, numbers: [size] }) => tableTotal(figure).div(size)),
  onFigure('table', /What do they pay/, ({ figure, numbers: [adults, children, coupon = 0] }) =>
    priceOf(figure, 'adults')
      .mul(adults)
      .add(priceOf(figure, 'children').mul(children))
      .sub(coupon),
  ),
  onFigure('table', /for each of/, ({ figure, numbers: [friends, paid] }) => {
    const cost = tableTotal(figure).mul(friends);
    return paid ? paid.sub(cost) : cost;
  }),
  onFigure('tape', /gives the total/, ({ figure }) =>
    addAll(figure.rows[0].parts.map(({ label }) => amountOf(label))),
  ),
  tapeByScale,
];

const stories = [
  byFormula(/each\. .* left over\./, 'a × b + c'),
  byFormula(/How many weeks until/, '(a − b) ÷ c'),
  byFormula(/I multiply it .* then add/, '(c − b) ÷ a'),
  byFormula(/I multiply it .* then subtract/, '(c + b) ÷ a'),
  onPrompt(
    /then (loses|finds) .* Which equation/,
    ({ choices, match, numbers: [packs, size, change] }) => {
      const now = packs.mul(size)[match[1] === 'loses' ? 'sub' : 'add'](change);
      return choices.filter((tile) => evaluate(tile.split('=')[0]).equals(now));
    },
  ),
  onPrompt(/nearest (ten|hundred) to estimate/, ({ match, numbers }) => {
    const [stock, ...sold] = numbers.map((number) => number.roundTo(match[1] === 'ten' ? 10 : 100));
    return stock.sub(addAll(sold));
  }),
  byFormula(/^Each gift bag/, 'a × c + b × c'),
  byFormula(/join each team/, '(a + b × c) ÷ b'),
  byFormula(/The rest go into bags/, '(a − b) ÷ c'),
  byFormula(/today each one is/, 'a × c − b × c'),
  byFormula(/boys share/, 'c × d ÷ (a + b)'),
  byFormula(/for a bow/, 'a − b × d − c × d'),
];

const phrases = [
  byFormula(/“Add .* then multiply/, '(a + b) × c'),
  byFormula(/“Subtract .* then multiply/, '(b − a) × c'),
  byFormula(/less than \d+ times the sum/, 'b × (c + d) − a'),
  byFormula(/times the sum/, 'a × (b + c)'),
  byFormula(/divided by the sum/, 'a ÷ (b + c)'),
  byFormula(/subtracted from \d+ times/, 'c × d − a − b'),
  onPrompt(/^(.+) is how many times as large as (.+)\?/, ({ match }) =>
    evaluate(match[1]).div(evaluate(match[2])),
  ),
];

export default [...figures, ...stories, ...phrases, ...patterns, ...factors, ...algebra];
