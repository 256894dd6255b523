import { addAll, amountOf, byFormula, rowNamed, tapeByScale } from './formulas.js';
import patterns, { alongLine, columnsOf } from './patterns.js';
import { evaluate, onFigure, onPrompt } from './reading.js';

const inProportion = (rows) => alongLine([[0, 0], ...columnsOf(rows).slice(1)]);
const ratioValue = (ratio) => evaluate(ratio.replace(':', '÷'));
const tilesInRatio = (choices, ratio) =>
  choices.filter((tile) => ratioValue(tile).equals(ratioValue(ratio)));

const countOf = ({ groups }, name) =>
  groups
    .filter(({ icon }) => name === 'all' || name.startsWith(icon))
    .reduce((total, { count }) => total + count, 0);

/** The names of the rows with the most of their first number for each one of their second. */
function richestRows({ rows }) {
  const richness = ([, first, second]) => amountOf(first).div(amountOf(second));
  return rows
    .filter((row) => rows.every((other) => richness(row).gte(richness(other))))
    .map(([name]) => name);
}

function voteRatio({ figure: { header, rows }, match, numbers }) {
  const votesFor = (name) =>
    addAll(
      rows[0].filter((_, at) => name === 'all' || header[at].toLowerCase() === name).map(amountOf),
    );
  return votesFor(match[2]).div(votesFor(match[1])).mul(numbers[0]);
}

const figures = [
  onFigure('counters', /ratio of (\w+) to (\w+)/, ({ figure, match, choices }) =>
    tilesInRatio(choices, `${countOf(figure, match[1])} : ${countOf(figure, match[2])}`),
  ),
  onFigure('counters', /many (\w+) are there for every (?:(\d+) )?(\w+)/, ({ figure, match }) =>
    evaluate(`${countOf(figure, match[1])} ÷ ${countOf(figure, match[3])} × ${match[2] ?? 1}`),
  ),
  onFigure('doubleNumberLine', /./, ({ figure }) =>
    inProportion(figure.lines.map(({ labels }) => labels)),
  ),
  onFigure('table', /is missing/, ({ figure }) => inProportion(figure.rows)),
  onFigure('table', /of this mix/, ({ figure: { rows }, numbers: [total] }) =>
    total.mul(rows[0][1]).div(rows[0][1] + rows[1][1]),
  ),
  onFigure('table', /ratio of (\w+) votes to (\w+)/, voteRatio),
  onFigure('table', /lowest price per/, ({ figure }) => richestRows(figure)),
  onFigure('table', /tastes more/, ({ figure }) =>
    richestRows(figure).length > 1 ? 'Same taste' : richestRows(figure),
  ),
  onFigure('table', /price per (\w+)/, ({ figure, match }) => {
    const [, size, price] = rowNamed(figure, `${match[1]}s`);
    return amountOf(price).div(size);
  }),
  onFigure('table', /go by (\w+)/, ({ figure, match, numbers }) =>
    evaluate(rowNamed(figure, match[1])[1]).mul(numbers[0]),
  ),
  onPrompt(/percent of the (?:bar|grid) is (not)?/, ({ figure, match }) => {
    const [{ parts, filled }] = figure.wholes;
    return (100 * (match[1] ? parts - filled : filled)) / parts;
  }),
  tapeByScale,
];

const words = [
  onPrompt(/^Which ratio is equivalent to (.+)\?/, ({ choices, match }) =>
    tilesInRatio(choices, match[1]),
  ),
  byFormula(/the rest are .* Complete the ratio/, '(a − b) × c ÷ b'),
  byFormula(/to all these/, '(a + b) × c ÷ a'),
  byFormula(/ go with |At that rate|same rate.* take\?/, 'b ÷ a × c'),
  byFormula(/At the same rate/, 'a ÷ b × c'),
  byFormula(/share .* in the ratio/, 'a × b ÷ (b + c)'),
  byFormula(/for every .* How many more/, 'c × a ÷ b − c'),
  byFormula(/for every .* more/, 'c ÷ (1 − b ÷ a)'),
  byFormula(/ratio of (\w+) to .* What fraction .* \1\?/, 'a ÷ (a + b)'),
  byFormula(/ratio of .* What fraction/, 'b ÷ (a + b)'),
  byFormula(/every second/, '60 × a'),
  byFormula(/yards per minute/, '60 ÷ b × a ÷ c'),
  byFormula(/feet per minute/, '60 ÷ b × a'),
  byFormula(/of (\w+)\. How many \w+ of \1 is that per/, 'b ÷ a'),
  byFormula(/is that per/, 'a ÷ b'),
  byFormula(/There are \d+ (\w+) per .* How many \1/, 'a × b'),
  byFormula(/There are \d+ \w+ per/, 'a ÷ b'),
  byFormula(/of them.* What percent/, '100 × b ÷ a'),
  byFormula(/as a percent/, '100 × a'),
  byFormula(/is taken off/, 'a × b ÷ 100'),
  byFormula(/price today/, 'a × (100 − b) ÷ 100'),
  byFormula(/to go\./, '100 × b ÷ (100 − a)'),
  byFormula(/% of what number|which is \d+% of/, '100 × a ÷ b'),
];

export default [...figures, ...patterns, ...words];
