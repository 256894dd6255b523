import { sumOf } from '@tenleaf/rules/figures/reading';
import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { label } from '../parts/label';
import { fitted } from '../parts/layout';
import { line, rectangle } from '../parts/marks';
import { pen, washed } from '../parts/paint';
import { along, clamp } from '../parts/vectors';
import { decimalPart, DIGIT_WIDTH, digitRow, numberWidth } from './digits';

const TONES = {
  typing: pen(colors.mint, 3),
  correct: washed('mint'),
  wrong: washed('amber'),
};

/** A sum's widths in ems. `indent` is the space that stays empty on the right of a number. */
function widthsOf({ operator, numbers, result = '' }) {
  const isProduct = operator === '×';
  const tail = (number) => numberWidth(decimalPart(number));
  const longestTail = Math.max(...[...numbers, result].map(tail));
  const indent = (number) => (isProduct ? 0 : Math.max(0, longestTail - tail(number)));
  const span = (number) => numberWidth(number) + indent(number);
  const written = Math.max(...numbers.map(span)) + DIGIT_WIDTH;
  // Room for the longest result there could be, so that the box gives nothing away.
  const full = Math.max(written, span(result), isProduct ? sumOf(numbers.map(numberWidth)) : 0);
  return { indent, written, full };
}

function drawSum(figure, answer, size) {
  const { operator, numbers, result } = figure;
  const { indent, written, full } = widthsOf(figure);
  const row = (number, y) => digitRow(number, [-indent(number) * size, y], size);
  const lastY = (numbers.length - 1) * size * 1.08;
  const ruleY = lastY + size * 0.62;
  const resultY = ruleY + size * 0.82;

  // An answer too long for its columns first slides right, and then shrinks.
  function drawAnswer({ text, tone }) {
    const paint = TONES[tone] ?? TONES.typing;
    const frame = [(full + 0.4) * size, size * 1.24];
    const right = -clamp(full - numberWidth(text), 0, indent(text)) * size;
    return [
      rectangle(along([(-full * size) / 2, resultY], frame, -0.5), frame, paint, size * 0.26),
      digitRow(text, [right, resultY], size * Math.min(1, full / numberWidth(text)), paint.stroke),
    ];
  }

  return [
    numbers.map((number, index) => row(number, index * size * 1.08)),
    label(operator, [(DIGIT_WIDTH / 2 - written) * size, lastY], size),
    line(
      [
        [-full * size, ruleY],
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
