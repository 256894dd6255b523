import { worthOfBlocks } from './addition.js';
import { evaluate, findUnknown, onFigure, onPrompt } from './reading.js';

const SMALL_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function readWord(total, word) {
  if (word === 'hundred') return total * 100;
  const tens = TENS_WORDS.indexOf(word);
  return total + (tens < 0 ? SMALL_WORDS.indexOf(word) : 20 + tens * 10);
}

/** A number under 1,000, from its name. */
export const readWords = (text) => text.split(/[ -]/).reduce(readWord, 0);

/** "4 tens and 2 ones" or "4 bags of 10 beads and 2 loose beads", as arithmetic. */
const readBundles = ({ match: [, bundles] }) =>
  evaluate(
    bundles
      .replace(/, | and /g, ' + ')
      .replace(/hundreds?/, '× 100')
      .replace(/\btens?/, '× 10')
      .replaceAll(' of ', ' × ')
      .replace(/[a-z]+/g, ''),
  );

const signFor = (word) => (/more|gets/.test(word) ? '+' : '−');

function readChart({ figure: { rows } }) {
  const cells = rows.flatMap((row, down) => row.map((cell, across) => [cell, down * 10 + across]));
  const [known, knownOffset] = cells.find(([cell]) => Number.isInteger(cell));
  return known - knownOffset + cells.find(([cell]) => cell === '?')[1];
}

function readMoreOrLessTable({
  figure: {
    header,
    rows: [row],
  },
}) {
  const [amount, word] = header[row.indexOf('?')].split(' ');
  return evaluate(row[header.indexOf('Number')] + signFor(word) + amount);
}

const extreme = (word, values) => Math[/greatest|mo/.test(word) ? 'max' : 'min'](...values);

function readWhoHasMost({ prompt, match: [, word], numbers, choices }) {
  return choices.filter((name) => prompt.includes(`${name} has ${extreme(word, numbers)}`));
}

export default [
  onFigure('baseTen', /^What number do the blocks show/, ({ figure }) =>
    worthOfBlocks(figure.piles[0]),
  ),
  onFigure('baseTen', /^Find the pile that shows (more|less)/, ({ figure, match }) =>
    extreme(match[1], figure.piles.map(worthOfBlocks)),
  ),
  onFigure('numberLine', /^What number is at the dot/, ({ figure }) => figure.points[0].at),
  onFigure('table', /100 chart/, readChart),
  onFigure('table', /^What number finishes the table/, readMoreOrLessTable),
  onPrompt(/^Write the number\.\n(?!.*thousand)([a-z -]+)$/, ({ match }) => readWords(match[1])),
  onPrompt(/^What number is ((?:\d+ (?:hundred|ten|one)s?(?:, | and )?)+)\?$/, readBundles),
  onPrompt(/^\w+ has (.+ of 10.*)\. How many \w+ is that\?$/, readBundles),
  onPrompt(/^How many (?:full tens are in|tens does it take to make) (.+)\?$/, (seen) =>
    readBundles(seen)?.div(10).floor(),
  ),
  onPrompt(
    /^(\d+) is read backward\. What is the (\d) worth/,
    ({ match: [, number, digit] }) => digit * 10 ** number.indexOf(digit),
  ),
  onPrompt(/^What is the (\d) worth in (\d+)\?$/, ({ match: [, digit, number] }) =>
    digit.padEnd(number.length - number.indexOf(digit), '0'),
  ),
  onPrompt(/comes just (before|after) it/, ({ match, numbers }) =>
    numbers[0].add(match[1] === 'after' ? 1 : -1),
  ),
  onPrompt(/^What is (\d+) (more|less) than (\d+)\?$/, ({ match: [, amount, word, start] }) =>
    evaluate(start + signFor(word) + amount),
  ),
  onPrompt(/^(\d+) is (\d+) (more|less) than what/, ({ match: [, result, amount, word] }) =>
    findUnknown(`${result} = ? ${signFor(word)} ${amount}`),
  ),
  onPrompt(/(gets|gives away) a pack of/, ({ match, numbers }) =>
    evaluate(numbers.join(signFor(match[1]))),
  ),
  onPrompt(/more each \w+\. How many will/, ({ numbers: [start, each, times] }) =>
    each.mul(times).add(start),
  ),
  onPrompt(/^Type the (greatest|least) number\.\n/, ({ match, numbers }) =>
    extreme(match[1], numbers),
  ),
  onPrompt(/Who has the (most|fewest)\?$/, readWhoHasMost),
];
