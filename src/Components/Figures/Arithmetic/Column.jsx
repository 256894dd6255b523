import { sumOf } from '@tenleaf/rules/figures/reading';
import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { label } from '../parts/label';
import { fitted } from '../parts/layout';
import { line, rectangle } from '../parts/marks';
import { pen, washed } from '../parts/paint';
import { along, clamp } from '../parts/vectors';
import { decimalPlaces, digitCount, digitMetrics, digitRow } from './digits';

const TONES = {
  typing: pen(colors.mint, 3),
  correct: washed('mint'),
  wrong: washed('amber'),
};

/** How many cells a sum takes, and how many stay empty on the right of a number in it. */
function columnsOf({ operator, numbers, result = '' }) {
  const isProduct = operator === '×';
  const places = Math.max(...[...numbers, result].map(decimalPlaces));
  const indent = (number) => (isProduct ? 0 : Math.max(0, places - decimalPlaces(number)));
  const span = (number) => digitCount(number) + indent(number);
  const written = Math.max(...numbers.map(span)) + 1;
  // Room for the longest result there could be, so that the box gives nothing away.
  const count = Math.max(written, span(result), isProduct ? sumOf(numbers.map(digitCount)) : 0);
  return { indent, span, written, count };
}

function drawSum(figure, answer, size) {
  const { operator, numbers, result } = figure;
  const { indent, span, written, count } = columnsOf(figure);
  const metrics = digitMetrics(numbers, size);
  const { cell } = metrics;
  const row = (number, y, ink) => digitRow(number, [-indent(number) * cell, y], metrics, ink);
  const lastY = (numbers.length - 1) * size * 1.08;
  const ruleY = lastY + size * 0.62;
  const resultY = ruleY + size * 0.82;

  function drawAnswer({ text, tone }) {
    const paint = TONES[tone] ?? TONES.typing;
    const frame = [count * cell + size * 0.4, size * 1.24];
    const squeeze = Math.min(1, count / digitCount(text));
    return [
      rectangle(along([(-count * cell) / 2, resultY], frame, -0.5), frame, paint, size * 0.26),
      span(text) <= count
        ? row(text, resultY, paint.stroke)
        : digitRow(
            text,
            [0, resultY],
            { size: size * squeeze, cell: cell * squeeze },
            paint.stroke,
          ),
    ];
  }

  return [
    numbers.map((number, index) => row(number, index * size * 1.08)),
    label(operator, [(0.5 - written) * cell, lastY], size),
    line(
      [
        [-count * cell, ruleY],
        [0, ruleY],
      ],
      pen(colors.muted, clamp(size / 13, 2, 4)),
    ),
    result ? row(result, resultY - size * 0.16) : answer && drawAnswer(answer),
  ];
}

export default function Column({ figure, box, answer }) {
  return (
    <Canvas
      marks={fitted(box, [fontSizes.body, fontSizes.score], (size) =>
        drawSum(figure, answer, size),
      )}
      box={box}
    />
  );
}
