import { parseMathText } from '@tenleaf/rules/text';
import { phrasesOf } from './textFit';

test.each([
  ['Find 3 + 4 now', ['Find', '3 + 4', 'now']],
  ['from (2, 1) to (−4, 2).', ['from', '(2, 1)', 'to', '(−4, 2).']],
  ['(2 × 1,000) + (1 × 100,000)', ['(2 × 1,000) +', '(1 × 100,000)']],
  ['is 450 g. Put 3 in a 50 in. box', ['is', '450 g.', 'Put', '3', 'in', 'a', '50 in.', 'box']],
])('"%s" wraps only between its phrases', (text, expected) => {
  const phrases = phrasesOf(parseMathText(text)[0]);
  expect(phrases.map((words) => words.map(([piece]) => piece.text).join(' '))).toEqual(expected);
});
