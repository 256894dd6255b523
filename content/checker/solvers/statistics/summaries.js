// Data that is only summed up: histograms, box plots and tables of center and spread.
import { storyFormulas } from '../formulaTables.js';
import { numbersIn, onFigure } from '../reading.js';

const BOX_PARTS = ['least value', 'first quartile', 'median', 'third quartile', 'greatest value'];

/** One entry for everyone in a histogram: the start of their bar's interval. */
const membersOf = ({ min, width, counts }) =>
  counts.flatMap((size, index) => Array(size).fill(min + index * width));

function countMembers({ figure, prompt, numbers: [edge] }) {
  const members = membersOf(figure);
  const { length } = members.filter(
    (start) => !edge || edge.lte(start) === prompt.includes('or more'),
  );
  return prompt.includes('percent') ? (100 * length) / members.length : length;
}

function intervalOfMedian({ figure, choices }) {
  const members = membersOf(figure);
  return choices.filter((tile) => numbersIn(tile)[0].equals(members[(members.length - 1) / 2]));
}

function shareOfBoxPlot({ figure, match: [, side, edge], numbers }) {
  const sections = figure.summary.filter((mark) =>
    side === 'above' ? mark > edge : mark < edge,
  ).length;
  return numbers.length > 1 ? numbers[0].mul(sections, 4) : 25 * sections;
}

const nameWith =
  (pick, column) =>
  ({ figure: { rows } }) =>
    rows
      .filter((row) => row[column] === pick(...rows.map((each) => each[column])))
      .map(([name]) => name);

export default [
  onFigure('histogram', /holds the median/, intervalOfMedian),
  onFigure('histogram', /^How many|^What percent/, countMembers),
  onFigure('boxPlot', /interquartile range/, ({ figure: { summary } }) => summary[3] - summary[1]),
  onFigure('boxPlot', /the range/, ({ figure: { summary } }) => summary[4] - summary[0]),
  onFigure(
    'boxPlot',
    /^What is the (.+) of this/,
    ({ figure, match }) => figure.summary[BOX_PARTS.indexOf(match[1])],
  ),
  onFigure('boxPlot', /are (above|below) (\d+)/, shareOfBoxPlot),
  onFigure('table', /vary the least/, nameWith(Math.min, 2)),
  onFigure('table', /Who typically/, nameWith(Math.max, 1)),
  ...storyFormulas([[/What is the mean for all/, 'a + (c − a) ÷ d']]),
];
