import { OperatorError } from '../operatorError.js';

// As CSV gives text, so that a course is the same in both forms.
const tidyText = (_key, value) =>
  typeof value === 'string' ? value.replace(/\r\n?/g, '\n').trimEnd() : value;

function lineAndColumn(text, position) {
  const lines = text.slice(0, position).split('\n');
  return `at line ${lines.length}, column ${lines.at(-1).length + 1}`;
}

const locate = ({ path, field }) => [path, field].filter(Boolean).join('.') || 'the file';

export function readJson(text) {
  try {
    return { course: JSON.parse(text, tidyText), faults: [], ignored: [], locate };
  } catch ({ message }) {
    const reason = message.replace(/at position (\d+).*/, (_, at) => lineAndColumn(text, at));
    throw new OperatorError(`The file is not valid JSON: ${reason.replace(/\s+/g, ' ')}`);
  }
}
