// Works a whole-number expression one operation at a time, by the right rules or by a child's.
import { level, range } from '../../kit/index.js';

const OPERATIONS = {
  '^': { advice: 'Work out the power', apply: (base, exponent) => base ** exponent },
  '×': { advice: 'Multiply', apply: (left, right) => left * right },
  '÷': { advice: 'Divide', apply: (left, right) => left / right },
  '+': { advice: 'Add', apply: (left, right) => left + right },
  '−': { advice: 'Subtract', apply: (left, right) => left - right },
};

/** Each group of signs is worked from left to right before the next group is begun. */
const inOrder = (...groups) =>
  groups.map((signs) => new RegExp(String.raw`(?<![\d^])(\d+) ?([${signs}]) ?(\d+)`));

const RIGHT_ORDER = inOrder('\\^', '×÷', '+−');
const WRONG_ORDERS = {
  worksLeftToRight: inOrder('\\^', '×÷+−'),
  ranksEqualOperations: inOrder('\\^', '×', '÷', '+', '−'),
  appliesExponentLast: inOrder('×', '\\^', '×÷', '+−'),
};

const INNERMOST = /[([][^()[\]]+[)\]]/;
const LONE_NUMBER = /[([](\d+)[)\]]/;
const GROUP_NAMES = { '(': ' inside the parentheses', '[': ' inside the brackets' };
const MAX_VALUE = 999;

/** Every stage of the working, or null if one of them is not a counting number. */
function stagesOf(expression, order) {
  const stages = [];
  let text = expression;
  while (/\D/.test(text)) {
    const group = INNERMOST.exec(text)?.[0];
    const part = group ?? text;
    const next = order.find((pattern) => pattern.test(part));
    const [operation, left, sign, right] = next.exec(part);
    const value = OPERATIONS[sign].apply(Number(left), Number(right));
    if (!Number.isSafeInteger(value) || value < 1) return null;
    text = text.replace(part, part.replace(next, value)).replace(LONE_NUMBER, '$1');
    const advice = OPERATIONS[sign].advice + (group ? GROUP_NAMES[group[0]] : '');
    const rest = /\D/.test(text) ? ` That leaves ${text}.` : '';
    stages.push({ value, step: `${advice}: ${operation} = ${value}.${rest}` });
  }
  return stages;
}

export const valueOf = (expression, order = RIGHT_ORDER) =>
  stagesOf(expression, order)?.at(-1).value;

/** The answer, steps and mistakes for an expression, or null if its numbers don't work out neatly. */
export function workExpression(expression) {
  const stages = stagesOf(expression, RIGHT_ORDER);
  if (!stages || stages.some(({ value }) => value < 2 || value > MAX_VALUE)) return null;
  const wrongValues = Object.entries(WRONG_ORDERS).map(([key, order]) => [
    key,
    valueOf(expression, order),
  ]);
  return {
    answer: stages.at(-1).value,
    steps: stages.map(({ step }) => step),
    mistakes: {
      ignoresParentheses: valueOf(expression.replace(/[()[\]]/g, '')),
      multipliesByExponent: valueOf(expression.replaceAll('^', ' × ')),
      ...Object.fromEntries(wrongValues),
    },
  };
}

/** Gives a function that fills the slots of a text: {a} to {e} are small numbers, {N} a larger one. */
export function drawFiller(random, difficulty) {
  const numbers = { N: random.int(12, level(difficulty, 30, 60, 96)) };
  const smallNumbers = random.shuffle(range(2, level(difficulty, 6, 9, 9)));
  for (const slot of 'abcde') numbers[slot] = smallNumbers.pop();
  return (text) => text.replace(/\{(\w)\}/g, (_, slot) => numbers[slot]);
}

/** Keeps to one shape until its numbers work out, so that shapes with a division get their turn. */
export function drawExpression(random, difficulty, shape) {
  for (;;) {
    const fill = drawFiller(random, difficulty);
    const solution = workExpression(fill(shape));
    if (solution) return { expression: fill(shape), fill, solution };
  }
}

/** A kind from three lists of shapes, one for each difficulty. */
export const evaluateShapes =
  (...shapes) =>
  (random, difficulty) => {
    const { expression, solution } = drawExpression(
      random,
      difficulty,
      random.pick(level(difficulty, ...shapes)),
    );
    return { prompt: `${expression} = ?`, ...solution };
  };
