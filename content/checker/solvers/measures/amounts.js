// Money, scales and jugs, and the stories that any measure shares.
import { addUp, figureFormulas, storyFormulas } from '../formulaTables.js';
import { evaluate, numbersIn, onFigure, onPrompt } from '../reading.js';

const CENTS = { penn: 1, nick: 5, dime: 10, quar: 25 };

const massOn = (pan) => addUp(numbersIn(pan.join(' and ')));

function changeDue({ figure, match, numbers: [bought, paid] }) {
  const [, price] = figure.rows.find(([item]) => match[1].startsWith(item));
  return paid.sub(bought.mul(evaluate(price)));
}

export default [
  ...figureFormulas('money', ({ pieces }) => addUp(pieces), [
    [/^How many cents/, 'v'],
    [/^How many dollars/, 'v ÷ 100'],
    [/^How many nickels/, 'v ÷ 5'],
    [/^How many dimes/, 'v ÷ 10'],
    [/^How many quarters/, 'v ÷ 25'],
    [/How much more does/, 'a − v'],
    [/these coins.* is left/, 'v − a'],
    [/these bills.* is left/, 'v ÷ 100 − a'],
  ]),
  onPrompt(/How many cents is that/, ({ prompt }) =>
    addUp([...prompt.matchAll(/(\d+) (\w{4})/g)].map(([, size, coin]) => size * CENTS[coin])),
  ),
  onFigure('table', /buys \d+ (\w+) and pays/, changeDue),
  ...figureFormulas('gauge', ({ value }) => value, [
    [/is in the jug|is its mass/, 'v'],
    [/ gets /, 'v + a'],
    [/ uses /, 'v − a'],
    [/needs 1 L of/, '1000 − v'],
    [/ needs /, 'a − v'],
  ]),
  onFigure('balance', /missing mass/, ({ figure }) =>
    massOn(figure.right).sub(massOn(figure.left)),
  ),
  ...storyFormulas([
    [/^\w+ has .* How much is left/, 'a − b'],
    [/have at first/, 'a + b'],
    [/gives another/, 'a − b − c'],
    [/How much (?:longer|taller|heavier) is \w+’s/, 'a − b'],
    [/It is .* (?:longer|taller|heavier) than/, 'a − b'],
    [/It is .* (?:shorter|lighter) than/, 'a + b'],
    [/ (?:longer|taller|heavier)\. How/, 'a + b'],
    [/ (?:shorter|lighter)\. How/, 'a − b'],
    [/^Each \w+ holds/, 'a × b'],
    [/equally among .* It takes/, 'a ÷ b'],
    [/The rest fills/, '(a − b) ÷ c'],
    [/laps of/, '1000 × a − b × c'],
  ]),
];
