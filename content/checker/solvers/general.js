// Solvers for bare math in any chapter: expressions, equations, comparisons and rounding.
import { NUMBER } from '../evaluate.js';
import { evaluate, findUnknown, isTrue, onFigure, onPrompt } from './reading.js';

const INEXACT = /estimate|about|round|closest|nearest|remainder|left over/i;
const GIVEN_LETTER = new RegExp(
  String.raw`(?<![+−×÷] |[\w/])([a-z]) (?:=|is) (−?${NUMBER})(?=[.,?]?(?:$|\n| [a-zA-Z]{2}))`,
  'g',
);

const lettersIn = (prompt) =>
  Object.fromEntries(
    [...prompt.matchAll(GIVEN_LETTER)].map(([, letter, value]) => [letter, value]),
  );

const withSigns = (text) =>
  text.replace(/(?<=[\d%?]) of (?=[\d$?])/g, ' × ').replace(/ : /g, ' ÷ ');

const mathLines = (prompt) =>
  prompt
    .split('\n')
    .map(withSigns)
    .filter((line) => !/[a-z]{2}/i.test(line));

/** The tiles that pass a test, or nothing if any tile can't be read. */
function tilesWhere(choices, test) {
  const verdicts = choices?.map(test);
  if (!verdicts || verdicts.some((verdict) => verdict == null)) return undefined;
  return choices.filter((_, index) => verdicts[index]);
}

function fillTheBlank({ prompt, choices }) {
  const line = mathLines(prompt).findLast((text) => text.includes('?'));
  if (!line || INEXACT.test(prompt)) return undefined;
  const letters = lettersIn(prompt);
  if (choices) return tilesWhere(choices, (tile) => isTrue(line.replaceAll('?', tile), letters));
  return findUnknown(line.replace(/[a-z]/g, (letter) => `(${letters[letter]})`));
}

function solveForLetter({ prompt }) {
  const equations = mathLines(prompt).filter((line) => line.includes('='));
  const letters = new Set(equations.join().match(/[a-z]/g));
  if (equations.length !== 1 || letters.size !== 1) return undefined;
  const withBlanks = equations[0].replace(/[a-z](?=\/)|(?<=\/)[a-z]/g, '?');
  return findUnknown(/\d\?/.test(withBlanks) ? '' : withBlanks.replace(/[a-z]/g, '(?)'));
}

function continueTheCount({ prompt }) {
  const terms = mathLines(prompt).at(-1)?.split(', ') ?? [];
  const known = terms.map((term, at) => ({ at, value: evaluate(term) })).filter((it) => it.value);
  if (known.length < 3 || known.length !== terms.length - 1 || !terms.includes('?')) return null;
  const step = known[1].value.sub(known[0].value).div(known[1].at - known[0].at);
  const termAt = (at) => step.mul(at - known[0].at).add(known[0].value);
  return known.every(({ at, value }) => value.equals(termAt(at)))
    ? termAt(terms.indexOf('?'))
    : null;
}

const PLACE_SIZES = {
  million: '1,000,000',
  'hundred thousand': '100,000',
  'ten thousand': '10,000',
  thousand: '1,000',
  hundred: '100',
  ten: '10',
  whole: '1',
  tenth: '0.1',
  hundredth: '0.01',
  thousandth: '0.001',
};
const ROUNDING = new RegExp(
  String.raw`^(?:Round|What is) (${NUMBER})(?: rounded)? to the nearest (${Object.keys(PLACE_SIZES).join('|')})(?: number)?[.?]$`,
);

function extremeTile({ choices, match }) {
  const values = choices?.map((tile) => evaluate(tile));
  if (!values?.every(Boolean)) return undefined;
  const beats = /great|larg|bigg/.test(match[1]) ? 'gte' : 'lte';
  return choices.filter((_, index) => values.every((other) => values[index][beats](other)));
}

function workTheColumn({ prompt, figure: { operator, numbers, result } }) {
  const isResultAsked = !result || /right answer/.test(prompt);
  const equation = `${numbers.join(` ${operator} `)} = ${isResultAsked ? '?' : result}`;
  return INEXACT.test(prompt) ? undefined : findUnknown(equation);
}

const typedOnly = (solve) => (seen) => (seen.choices ? undefined : solve(seen));

export default [
  fillTheBlank,
  continueTheCount,
  typedOnly(onPrompt(/^Solve\b|(?:Find|What is|value of) [a-z](?:[.?]| makes)/, solveForLetter)),
  onPrompt(ROUNDING, ({ match: [, number, place] }) => {
    const size = evaluate(PLACE_SIZES[place]);
    return evaluate(number).div(size).add(1, 2).floor().mul(size);
  }),
  onPrompt(
    /(?:^|[.\n] ?)(?:What is|Find|Evaluate|Work out)(?: the value of)? (.+?)(?: (?:when|if) .+)?[.?]$/,
    ({ prompt, match }) =>
      INEXACT.test(prompt) ? undefined : evaluate(withSigns(match[1]), lettersIn(prompt)),
  ),
  onPrompt(
    /^(?:Write|Simplify) (.+?)(?: as an? (?:mixed number|decimal|(?:improper )?fraction|whole number))?(?: in lowest terms)?\.$/,
    ({ match }) => evaluate(match[1]),
  ),
  onPrompt(/^(?:True or false|Is (?:this|it) true)\?\n(.+)$/, ({ match, choices }) => {
    const holds = isTrue(withSigns(match[1]));
    return holds === null
      ? null
      : tilesWhere(choices, (tile) => /^(true|yes)/i.test(tile) === holds);
  }),
  onPrompt(/^Which (?:\w+ |of these )?is (true|false|not true)\?$/, ({ choices, match }) =>
    tilesWhere(choices, (tile) => {
      const holds = isTrue(withSigns(tile));
      return holds === null ? null : holds === (match[1] === 'true');
    }),
  ),
  onPrompt(
    /^Which (?:\w+ )?is (?:the )?(greate(?:r|st)|large(?:r|st)|bigge(?:r|st)|less|least|smalle(?:r|st))\?$/,
    extremeTile,
  ),
  onPrompt(
    /^Which (?:\w+ )?(?:is equal to|equals|is the same as|is equivalent to|has the same value as|makes)\s(.+)\?$/,
    ({ choices, match }) =>
      tilesWhere(choices, (tile) => isTrue(withSigns(`${tile} = ${match[1]}`))),
  ),
  typedOnly(onFigure('column', /./, workTheColumn)),
];
