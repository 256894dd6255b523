import { binText, stepCount, tickText } from '../values.js';
import { counted, marksFrom, named } from './words.js';

const titled = (graph, title) => (title ? `${graph}: ${title}` : graph);

export const pictureGraph = ({ title, each = 1, rows }) => [
  titled('a picture graph', title),
  `each picture stands for ${each}`,
  rows.map(({ label, value }) =>
    named(
      label,
      `${counted(Math.floor(value / each), 'picture')}${value % each ? ' and a half' : ''}`,
    ),
  ),
];

export const barGraph = ({ title, step, bars }) => [
  titled('a bar graph', title),
  `its marks count by ${step}`,
  bars.map(
    ({ label, value }) => `${label} ends ${marksFrom(stepCount({ max: value, step }), 'from', 0)}`,
  ),
];

export const linePlot = ({ title, counts, mark = 'x', ...scale }) => [
  titled(mark === 'x' ? 'a line plot' : 'a dot plot', title),
  counts.map(
    (count, index) =>
      `${counted(count, mark === 'x' ? 'mark' : 'dot')} over ${tickText(scale, index)}`,
  ),
];

export const histogram = ({ title, counts, ...bins }) => [
  titled('a histogram', title),
  counts.map((count, index) => `the bar for ${binText(bins, index)} is ${count} high`),
];

const BOX_PLOT_PARTS = [
  'the left whisker starts',
  'the box starts',
  'the line in the box is',
  'the box ends',
  'the right whisker ends',
];

export const boxPlot = ({ title, summary, min, step }) => [
  titled('a box plot', title),
  `its marks count by ${step}`,
  summary.map(
    (max, index) =>
      `${BOX_PLOT_PARTS[index]} ${marksFrom(stepCount({ min, max, step }), 'right of', min)}`,
  ),
];
