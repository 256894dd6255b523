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

const LABELS_OF = {
  table: ({ rows }) => rows?.map((row) => row[0]),
  pictureGraph: ({ rows }) => rows?.map((row) => row.label),
  barGraph: ({ bars }) => bars?.map((bar) => bar.label),
};

/** A child who can't read needs to hear which row is which. The counts are theirs to find. */
function labelLines({ figure }) {
  const labels = LABELS_OF[figure?.type]?.(figure);
  const areWords = labels?.every((label) => typeof label === 'string' && /^[a-z]{2}/i.test(label));
  if (!areWords) return [];
  return [`In order, the ${figure.bars ? 'bars' : 'rows'} are ${labels.join(', ')}.`];
}

/** What is read aloud for a problem: a chart's labels, its prompt, then each choice. */
export function questionText(problem) {
  const choices = problem.choices ?? [];
  const offered = choices.map((choice, index) =>
    index === choices.length - 1 ? `or ${choice}` : choice,
  );
  return [...labelLines(problem), ...taskLines(problem), ...offered].join('\n');
}

export const solutionText = (problem) =>
  [...taskLines(problem), ...problem.steps, `The answer is ${answerText(problem)}`].join('\n');
