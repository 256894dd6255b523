import { isTrue } from './evaluate.js';

// A stretch of math with no word in it. Commas and points count only inside a number.
const MATH_RUN = /(?:[\d+−×÷^/()[\]|%$¢°=≠<>≤≥? ]|(?<=\d)[.,](?=\d))+/g;

// Beside these, the first or last side is only part of something: "1/2 of 8 = 4", "= 3 R 2".
const OPEN_START = /(?:(?:[\d%)]|half|third|quarter) of|\d ?:|\d R|\b[a-zA-Z]+\d*(?<=\b[b-zB-Z]))$/;
const OPEN_END =
  /^(?:R ?\d|: ?\d|,? ?(?:with |remainder)|of \$?\d|and \d+ left|[b-zB-Z]\b|(?:ten|hundred|thousand|million|hal(?:f|ve)|third|quarter|[a-z]+th)s?\b)/;

/** The equations and comparisons in a text that can be read and do not hold. */
export function falseStatementsIn(text) {
  return [...text.matchAll(MATH_RUN)].flatMap(({ 0: run, index }) => {
    const [before, after] = [text.slice(0, index), text.slice(index + run.length)];
    const parts = run.split(/([=≠<>≤≥])/);
    if (OPEN_START.test(before) || /[a-z]\S/i.test(before.slice(-1) + run[0])) parts.splice(0, 2);
    if (OPEN_END.test(after) || /\S[a-z]/i.test(run.at(-1) + after.slice(0, 1))) parts.splice(-2);
    return parts
      .map((_, at) => (at % 2 ? parts.slice(at - 1, at + 2).join('') : '').trim())
      .filter((statement) => isTrue(statement) === false);
  });
}
