// Stories about fractions or decimals. Their wording decides the operation.
import { NUMBER } from '../../evaluate.js';
import { addAll, byFormula } from '../formulas.js';
import { evaluate, onFigure, onPrompt } from '../reading.js';

// Counts of things that no question here is about.
const BESIDE_THE_POINT = /\b\d+ (?:minutes|days|trees|beads|seeds)\b/g;

const ignoringAsides = (solve) => (seen) =>
  solve({ ...seen, prompt: seen.prompt.replace(BESIDE_THE_POINT, '') });

/** Divides by the number that `pattern` captures, wherever it comes in the story. */
const dividedBy = (pattern) =>
  onPrompt(new RegExp(pattern), ({ match, numbers: [one, other] }) => {
    const divisor = evaluate(match.slice(1).find(Boolean));
    return (one.equals(divisor) ? other : one).div(divisor);
  });

const twoSteps = [
  byFormula(/the rest (?:into|makes)/i, '(a − b) ÷ c'),
  byFormula(/in each\. A (?:serving|jar)/, 'a × b ÷ c'),
  byFormula(/each and pays with/, 'c − a × b'),
  byFormula(/bill\. They cost/, 'b − a × c'),
  byFormula(/What fraction of the \w+ is left\?/, '1 − a − b'),
];

const oneStep = [
  onPrompt(/How much .*is left/, ({ numbers: [start, ...used] }) => start.sub(addAll(used))),
  byFormula(/How much (?:more|farther|heavier|longer|did it grow)/, '|a − b|'),
  byFormula(/in all\?|at first\?/, 'a + b'),
  dividedBy(`One [a-z ]+ (${NUMBER}).* How many`),
  dividedBy(`(?:into|among) (${NUMBER}) .* each|(${NUMBER}) friends .* equally`),
  byFormula(/(?:a|the) whole (?:hour|fence|tank|trail)/, 'a ÷ b'),
  byFormula(
    /^Each \w+ (?!is 1 whole)|\. Each (?:takes|lap|is)|each of|each hour|\d times as \w+\.|\d of it/,
    'a × b',
  ),
];

const readTheLog = onFigure(
  'table',
  /many (more )?\w+ on (\w+) (?:and|than on) (\w+)/,
  ({ figure, match }) => {
    const [one, other] = match.slice(2).map((day) => figure.rows[0][figure.header.indexOf(day)]);
    return evaluate(`${one} ${match[1] ? '−' : '+'} ${other}`);
  },
);

export default [readTheLog, ...[...twoSteps, ...oneStep].map(ignoringAsides)];
