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

// A sum that is set in columns is not in its prompt's words.
const taskLines = ({ prompt, figure }) =>
  figure?.type === 'column' && figure.numbers
    ? [prompt, figure.numbers.join(` ${figure.operator} `)]
    : [prompt];

/** What is read aloud for a problem: its prompt, then each choice. */
export function questionText(problem) {
  const choices = problem.choices ?? [];
  const offered = choices.map((choice, index) =>
    index === choices.length - 1 ? `or ${choice}` : choice,
  );
  return [...taskLines(problem), ...offered].join('\n');
}

export const solutionText = (problem) =>
  [...taskLines(problem), ...problem.steps, `The answer is ${answerText(problem)}`].join('\n');
