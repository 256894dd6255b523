import { addUp, storyFormulas } from './formulaTables.js';
import { readWords } from './placeValue.js';
import { evaluate, findUnknown, onFigure, onPrompt } from './reading.js';

const PLACE_WORDS = { ten: 10, hundred: 100, thousand: 1000 };

const sizeOfPlace = (name) =>
  name.match(/ten|hundred|thousand/g).reduce((size, word) => size * PLACE_WORDS[word], 1);
const nearest = (number, name) => number.div(sizeOfPlace(name)).round().mul(sizeOfPlace(name));
const recordsIn = ({ rows }) => rows.map(([, number]) => evaluate(number));

function worthOf(digit, number) {
  const digits = String(number);
  return evaluate(String(digit).padEnd(digits.length - digits.indexOf(digit), '0'));
}

const namedRecords = ({ figure, prompt }) =>
  recordsIn({
    rows: figure.rows
      .filter(([name]) => prompt.includes(name))
      .sort(([one], [other]) => prompt.indexOf(one) - prompt.indexOf(other)),
  });

/** The value at a rank such as "second least" or "highest". */
export function atRank(values, rank) {
  const rising = values.toSorted((one, other) => one - other);
  return (/least|lowest/.test(rank) ? rising : rising.reverse())[rank.startsWith('second') ? 1 : 0];
}

const arrangements = (digits) =>
  digits.length
    ? digits.flatMap((digit, index) =>
        arrangements(digits.toSpliced(index, 1)).map((rest) => `${digit}${rest}`),
      )
    : [''];

function bestArrangement({ figure, match: [, rank, side], numbers: [bound] }) {
  const fits = (number) => !side || (side === 'over' ? bound.lt(number) : bound.gt(number));
  return atRank(arrangements(figure.rows[0]).map(Number).filter(fits), rank);
}

function edgeOfRounding({ match: [, place, rank], numbers: [target] }) {
  const way = rank === 'least' ? -1 : 1;
  let edge = target;
  while (nearest(edge.add(way), place).equals(target)) edge = edge.add(way);
  return edge;
}

export default [
  onPrompt(/^What is the value of the \d in [\d,]+\?/, ({ numbers }) => worthOf(...numbers)),
  onPrompt(/is worth how many times as much/, ({ numbers: [digit, first, , second] }) =>
    worthOf(digit, first).div(worthOf(digit, second)),
  ),
  onPrompt(/^What number is this\?\n(.*thousand.*)/, ({ match }) =>
    addUp(match[1].split(' + ').map((part) => parseInt(part, 10) * sizeOfPlace(part))),
  ),
  onPrompt(
    / has (?:flown )?(.+) thousand, (.+) \w+\. Write that number/,
    ({ match }) => readWords(match[1]) * 1000 + readWords(match[2]),
  ),
  onPrompt(/^Write (.+) as one number/, ({ match }) => evaluate(match[1])),
  onPrompt(/^Find the missing part: (.+)/, ({ match }) => findUnknown(match[1])),
  onFigure('table', /(more|less) than the number in the chart/, ({ figure, match, numbers }) =>
    numbers[0].mul(match[1] === 'more' ? 1 : -1).add(figure.rows[0].join('')),
  ),
  onFigure('table', /^What is the (.+) number of \w+ in the table/, ({ figure, match }) =>
    atRank(recordsIn(figure), match[1]),
  ),
  onFigure(
    'table',
    /^Use each digit once\. What is the (\w+) number (over|under)?/,
    bestArrangement,
  ),
  onFigure('table', /its missing digit can be/, ({ figure, numbers }) =>
    [...'9876543210'].find((digit) => numbers[0].gt(figure.rows[0].join('').replace('?', digit))),
  ),
  onPrompt(/rounds this to the nearest ([a-z ]+)/, ({ match, numbers }) =>
    nearest(numbers[0], match[1]),
  ),
  onPrompt(/^To the nearest ([a-z ]+), .* the (least|greatest) it can be/, edgeOfRounding),
  onFigure('table', /^Round each number to the nearest ([a-z ]+), then add/, ({ figure, match }) =>
    addUp(recordsIn(figure).map((number) => nearest(number, match[1]))),
  ),
  onFigure('table', /^How many more .* than (?:in|at) /, (seen) =>
    namedRecords(seen).reduce((greater, lesser) => greater.sub(lesser)),
  ),
  onFigure('table', /^How many .* (?:in|at) [A-Z].* in all\?/, (seen) => addUp(namedRecords(seen))),
  onPrompt(/can it fill completely/, ({ numbers: [total, each] }) => total.div(each).floor()),
  onPrompt(/How many are still to go/, ({ numbers: [goal, ...done] }) => goal.sub(addUp(done))),
  ...storyFormulas([
    [/^What number is 10 times as much/, 'a × b'],
    [/How many did it have at first/, 'a + b'],
  ]),
];
