import { roughValue, runningTotals, sumOf } from '@tenleaf/rules/figures/reading';
import Canvas from '../parts/Canvas';
import { label, labelBeside, labelSize, tallestLabel, widestLabel } from '../parts/label';
import { fitted, largestFitting } from '../parts/layout';
import { boundsOf, line, rectangle } from '../parts/marks';
import { AXIS, colorInTurn, DASHED, washed } from '../parts/paint';
import { along, between, directionTo, LEFT, leftOf } from '../parts/vectors';

/** A bracket on the left of the way from one point to another, with a label at its tip. */
function brace(text, from, to, font) {
  if (text == null) return [];
  const away = leftOf(directionTo(from, to));
  const [middle, out] = [between(from, to), (point, distance) => along(point, away, distance)];
  return [
    line([out(from, 5), out(from, 10), out(to, 10), out(to, 5)], AXIS),
    line([out(middle, 10), out(middle, 13)], AXIS),
    labelBeside(text, out(middle, 11), away, font),
  ];
}

const sizeOf = (part) => roughValue(part.size ?? 1);

function drawTapes({ rows, total }, { unit, height, font }) {
  const allParts = rows.flatMap(({ parts }) => parts);
  // Parts of one size stay equal, so they all grow to hold the longest label among them.
  const widths = new Map(
    [...new Set(allParts.map(sizeOf))].map((size) => {
      const texts = allParts.filter((part) => sizeOf(part) <= size).map((part) => part.label);
      return [size, Math.max(size * unit, widestLabel(texts, font) + 7)];
    }),
  );
  let bottom = 0;
  const tapes = rows.map((row, index) => {
    const xs = runningTotals(row.parts.map((part) => widths.get(sizeOf(part))));
    const over = row.total == null ? 0 : labelSize(row.total, font).height + 14;
    const top = index ? bottom + height / 5 + over : 0;
    bottom = top + height;
    return [
      labelBeside(row.name, [-3, top + height / 2], LEFT, font),
      row.parts.map(({ label: text = '', color = colorInTurn(index), empty }, place) => [
        rectangle(
          [xs[place], top],
          [xs[place + 1] - xs[place], height],
          empty ? DASHED : washed(color, 2.5),
          3,
        ),
        label(text, [(xs[place] + xs[place + 1]) / 2, top + height / 2], font),
      ]),
      brace(row.total, [0, top], [xs.at(-1), top], font),
    ];
  });
  const { right } = boundsOf(tapes);
  const [from, to] =
    rows.length > 1
      ? [
          [right, 0],
          [right, bottom],
        ]
      : [
          [right, bottom],
          [0, bottom],
        ];
  return [tapes, brace(total, from, to, font)];
}

export default function Tape({ figure, box }) {
  const texts = figure.rows.flatMap(({ parts }) => parts.map((part) => part.label));
  const roomyFont = figure.rows.length === 1 ? box.font + 4 : box.largeFont;
  const font = texts.filter(Boolean).length > 3 || texts.length > 6 ? box.font : roomyFont;
  const longest = Math.max(...figure.rows.map(({ parts }) => sumOf(parts.map(sizeOf))));
  const least = Math.max(font, tallestLabel(texts, font)) + 6;
  const height = largestFitting({ ...box, width: Infinity }, [least, Math.max(least, 56)], (each) =>
    drawTapes(figure, { unit: 0, height: each, font }),
  );
  const marks = fitted({ ...box, height: Infinity }, [0, box.width / longest], (unit) =>
    drawTapes(figure, { unit, height, font }),
  );
  return <Canvas marks={marks} box={box} />;
}
