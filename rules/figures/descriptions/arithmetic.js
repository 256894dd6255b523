import { lineLabel, stepCount, tickText } from '../values.js';
import { counted, listed, marksFrom, named } from './words.js';

export function numberLine({ labels, points = [], jumps = [], ray, ...scale }) {
  const start = labels ? 'the first mark' : scale.min;
  const place = (at) => marksFrom(stepCount({ ...scale, max: at }), 'right of', start);
  const describeJump = ({ from, to, label }, index) => {
    const steps = stepCount({ ...scale, min: from, max: to });
    const spaces = Number.isInteger(steps) ? ` of ${counted(Math.abs(steps), 'space')}` : '';
    const jump = `a jump ${steps > 0 ? 'right' : 'left'}${label ? ` labeled ${label}` : spaces}`;
    return jumps[index - 1]?.to === from ? `then ${jump}` : `${jump} starts ${place(from)}`;
  };
  return [
    `a number line with ${counted(stepCount(scale), 'equal space')}`,
    labels
      ? labels.map(lineLabel).map(({ at, text }) => `${text} is ${place(at)}`)
      : `its marks count ${tickText(scale, 0)}, ${tickText(scale, 1)} and so on`,
    points.map(({ at, label }) => `${label ? `point ${label}` : 'a point'} is ${place(at)}`),
    jumps.map(describeJump),
    ray && [
      `${ray.closed ? 'a closed' : 'an open'} circle is ${place(ray.from)}`,
      `an arrow runs ${ray.toward} from it`,
    ],
  ];
}

const inOrder = (labels) => labels.map((label) => label ?? 'blank').join(', ');

export const doubleNumberLine = ({ lines }) => [
  'two number lines whose marks line up',
  lines.map(({ name, labels }) => named(name, inOrder(labels))),
];

const OPERATOR_WORDS = { '+': 'plus', '−': 'minus', '×': 'times' };

const spelled = (number) => (number.includes('?') ? `the digits ${[...number].join(' ')}` : number);

export function column({ operator, numbers, result }) {
  const sum = numbers.map(spelled).join(` ${OPERATOR_WORDS[operator]} `);
  return [`in columns: ${sum}`, result && `under the line: ${spelled(result)}`];
}

export function longDivision({ dividend, divisor, quotient }) {
  const result = quotient?.split(' R ').map(spelled).join(', remainder ');
  return [
    `long division: ${spelled(dividend)} divided by ${spelled(divisor)}`,
    result && `on top: ${result}`,
  ];
}

export const areaModel = ({ columns, rows, cells = [] }) => [
  `an area model with ${listed(columns)} along the top, and ${listed(rows)} down the side`,
  cells.map((row, index) => `row ${index + 1} holds ${inOrder(row)}`),
];

function describeTapeRow({ name, parts, total }) {
  const isEven = new Set(parts.map(({ size = 1 }) => String(size))).size === 1 && parts.length > 1;
  const labels = parts.map(({ label }) => label);
  const empty = parts.filter((part) => part.empty).length;
  const recolored = parts.filter((part) => !part.empty && part.color !== parts[0].color).length;
  return [
    named(name, `a bar of ${counted(parts.length, isEven ? 'equal part' : 'part')}`),
    labels.some((label) => label != null) && `it is labeled ${inOrder(labels)}`,
    empty && `${empty} not filled in`,
    recolored && `${recolored} in another color`,
    total != null && `the whole bar is ${total}`,
  ];
}

export const tape = ({ rows, total }) => [
  'a tape diagram',
  rows.map(describeTapeRow),
  total != null && `all together: ${total}`,
];

function describeCell(cell) {
  if (cell.tally == null) return cell === '' ? 'blank' : cell;
  const [bundles, singles] = [Math.floor(cell.tally / 5), cell.tally % 5];
  return listed([
    bundles > 0 && `${counted(bundles, 'bundle')} of five`,
    (singles > 0 || bundles === 0) && counted(singles, 'tally mark'),
  ]);
}

export const table = ({ header, rows }) => [
  'a table',
  rows.map((row) =>
    row.map((cell, index) => named(header?.[index] || null, describeCell(cell))).join(', '),
  ),
];
