import { readNumber } from '@tenleaf/rules';
import { runningTotals, sumOf } from '@tenleaf/rules/figures/reading';
import Canvas from '../parts/Canvas';
import { label, labelBeside, tallestLabel, widestLabel } from '../parts/label';
import { rectangle } from '../parts/marks';
import { colorInTurn, washed } from '../parts/paint';
import { LEFT, UP } from '../parts/vectors';

/** Edges along one side. Larger parts are longer, but not to scale: 3 beside 4,000 would vanish. */
function edgesFor(texts, leastLengths, length) {
  const weights = texts.map((text) =>
    Math.cbrt(Math.abs(readNumber(String(text))?.value.valueOf() || 10)),
  );
  const spare = Math.max(0, length - sumOf(leastLengths));
  return runningTotals(
    weights.map((weight, index) => leastLengths[index] + (spare * weight) / sumOf(weights)),
  );
}

export default function AreaModel({ figure: { columns, rows, cells = [] }, box }) {
  const font = columns.length > 2 ? box.font : box.largeFont;
  const xs = edgesFor(
    columns,
    columns.map((text, index) => widestLabel([text, ...cells.map((row) => row[index])], font) + 12),
    Math.min(box.width - widestLabel(rows, font) - 10, 150 * columns.length),
  );
  const ys = edgesFor(
    rows,
    rows.map((text, index) => tallestLabel([text, ...(cells[index] ?? [])], font) + 10),
    Math.min(box.height - tallestLabel(columns, font) - 8, 30 + 70 * rows.length),
  );
  const middle = (edges, index) => (edges[index] + edges[index + 1]) / 2;
  const marks = [
    columns.map((text, column) => labelBeside(text, [middle(xs, column), 0], UP, font)),
    rows.map((text, row) => [
      labelBeside(text, [-2, middle(ys, row)], LEFT, font),
      columns.map((_, column) => [
        rectangle(
          [xs[column] + 1.5, ys[row] + 1.5],
          [xs[column + 1] - xs[column] - 3, ys[row + 1] - ys[row] - 3],
          washed(colorInTurn((row + column) % 2), 2),
          4,
        ),
        label(cells[row]?.[column] ?? '', [middle(xs, column), middle(ys, row)], font),
      ]),
    ]),
  ];
  return <Canvas marks={marks} box={box} />;
}
