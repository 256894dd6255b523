// Exact arithmetic on math as the child reads it. It shares no code with the generators.
import { readNumber } from '@tenleaf/rules';

/** A number as the course writes it, without its sign: "1,200", "22.5", "3/8" or "2 1/3". */
export const NUMBER = String.raw`(?:\d+ \d+/\d+|\d+/\d+|(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?)`;

const TOKEN = new RegExp(`${NUMBER}|[a-zA-Z]+|\\S`, 'g');
const CLOSER = { '(': ')', '[': ']', '{': '}', '|': '|' };
const SUM_METHODS = { '+': 'add', '−': 'sub' };
const PRODUCT_METHODS = { '×': 'mul', '·': 'mul', '÷': 'div' };

const UNREADABLE = Symbol('unreadable');

function parse(tokens, letters) {
  const take = (token) => tokens[0] === token && tokens.shift();

  const apply = (left, method, right) => {
    if (method === 'div' && right.equals(0)) throw UNREADABLE;
    return left[method](right);
  };

  const chain = (methods, operand) => () => {
    let value = operand();
    while (Object.hasOwn(methods, tokens[0])) {
      value = apply(value, methods[tokens.shift()], operand());
    }
    return value;
  };

  function atom() {
    take('$');
    const token = tokens.shift();
    if (Object.hasOwn(CLOSER, token)) {
      const inner = total();
      if (!take(CLOSER[token])) throw UNREADABLE;
      return token === '|' ? inner.abs() : inner;
    }
    const given = Object.hasOwn(letters, token) ? letters[token] : token;
    const value = given?.toFraction ? given : readNumber(String(given))?.value;
    if (!value) throw UNREADABLE;
    if (take('%')) return value.div(100);
    if (!take('°')) take('¢');
    return value;
  }

  function power() {
    const base = atom();
    return take('^') ? base.pow(power()) : base;
  }

  // "3x" and "2(x + 1)" multiply with no sign.
  function term() {
    if (take('−')) return term().neg();
    let value = power();
    while (tokens[0] === '(' || /^[a-zA-Z]$/.test(tokens[0] ?? '')) value = value.mul(power());
    return value;
  }

  const total = chain(SUM_METHODS, chain(PRODUCT_METHODS, chain({ '/': 'div' }, term)));
  const value = total();
  return tokens.length ? null : value;
}

/** The value of "3 × (2 1/2 − x)" as a Fraction, given `{ x: 1 }`. Null if it can't be read. */
export function evaluate(text, letters = {}) {
  try {
    return parse(text.match(TOKEN) ?? [], letters);
  } catch (error) {
    if (error === UNREADABLE) return null;
    throw error;
  }
}

const RELATIONS = {
  '=': (order) => order === 0,
  '≠': (order) => order !== 0,
  '<': (order) => order < 0,
  '>': (order) => order > 0,
  '≤': (order) => order <= 0,
  '≥': (order) => order >= 0,
};

/** Whether "3 + 4 = 7" or "1/2 < 2/3 < 1" holds. Null if it can't be read. */
export function isTrue(statement, letters) {
  const parts = statement.split(/([=≠<>≤≥])/);
  const signs = parts.filter((_, index) => index % 2);
  const sides = parts.filter((_, index) => index % 2 === 0).map((side) => evaluate(side, letters));
  if (!signs.length || sides.includes(null)) return null;
  return signs.every((sign, index) => RELATIONS[sign](sides[index].compare(sides[index + 1])));
}
