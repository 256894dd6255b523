// Every amount is turned into the smallest unit of its kind, and back into the unit asked for.
import pluralize from 'pluralize';
import { NUMBER } from '../../evaluate.js';
import { evaluate, onFigure, onPrompt } from '../reading.js';

const SIZES = {
  ...{ millimeter: 1, centimeter: 10, meter: 1000, kilometer: 1000000 },
  ...{ gram: 1, kilogram: 1000, milliliter: 1, liter: 1000 },
  ...{ inch: 1, foot: 12, yard: 36, ounce: 1, pound: 16 },
  ...{ cup: 1, quart: 4, gallon: 16, second: 1, minute: 60, hour: 3600 },
};

const sizeOf = (unit) => SIZES[pluralize.singular(unit)];

const amountsIn = (text) =>
  [...text.matchAll(new RegExp(`(${NUMBER}) ([a-z]+)`, 'g'))]
    .filter(([, , unit]) => sizeOf(unit))
    .map(([, amount, unit]) => evaluate(amount).mul(sizeOf(unit)));

const inAskedUnit = (pattern, work) =>
  onPrompt(pattern, ({ prompt, numbers }) => {
    const size = sizeOf(/How many (\w+)/.exec(prompt)[1]);
    return size && work(amountsIn(prompt), numbers).div(size);
  });

function finishTheRow({ figure: { header, rows } }) {
  const row = rows.at(-1);
  const blank = row.indexOf('?');
  return evaluate(row[1 - blank])
    .mul(sizeOf(header[1 - blank]))
    .div(sizeOf(header[blank]));
}

export default [
  inAskedUnit(/^How many \w+ are in \d/, ([first, second = 0]) => first.add(second)),
  inAskedUnit(/^1 \w+ is .* long\. How many/, ([, , first, second = 0]) => first.add(second)),
  inAskedUnit(/and uses .* How many \w+ are left\?/, ([start, used]) => start.sub(used)),
  inAskedUnit(/friends share/, ([whole], [friends]) => whole.div(friends)),
  inAskedUnit(/a day for .* How many/, ([each], [, days]) => each.mul(days)),
  inAskedUnit(/, each .* How many/, ([each], [pieces]) => each.mul(pieces)),
  onFigure('table', /missing from the table/, finishTheRow),
  onPrompt(/^Which sign makes this true/, ({ prompt }) => {
    const [left, right] = amountsIn(prompt);
    return '<=>'[left.compare(right) + 1];
  }),
];
