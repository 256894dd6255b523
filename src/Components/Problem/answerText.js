const CLINGS_TO_NUMBER = /^[%°¢]/;

export const leadsNumber = (unit) => unit === '$';

export const withTrueMinus = (text) => text.replace(/^-/, '−');

/** An answer as it is written with its unit: "$4.50", "35°" or "22.5 cm²". */
export function answerText({ type, unit, answer }, value = answer) {
  if (type === 'choice') return value;
  const number = withTrueMinus(value);
  if (!unit) return number;
  if (leadsNumber(unit)) return number.replace(/^−?/, (sign) => sign + unit);
  return number + (CLINGS_TO_NUMBER.test(unit) ? '' : ' ') + unit;
}

export const feedbackText = (problem, isCorrect) =>
  `${isCorrect ? 'Correct:' : 'Not quite. The answer is'} ${answerText(problem)}`;

/** What is read aloud for a problem: its prompt, then each choice. */
export const questionText = ({ prompt, choices }) =>
  [
    prompt,
    ...(choices ?? []).map((choice, index) =>
      index === choices.length - 1 ? `or ${choice}` : choice,
    ),
  ].join('\n');

export const solutionText = (problem) =>
  [problem.prompt, ...problem.steps, `The answer is ${answerText(problem)}`].join('\n');
