import { runningTotals, sumOf, upTo } from '@tenleaf/rules/figures/reading';
import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { label } from '../parts/label';
import { fitted } from '../parts/layout';
import { boundsOf, line, moved, rectangle } from '../parts/marks';
import { pen } from '../parts/paint';
import { clamp, ORIGIN } from '../parts/vectors';

function tallyMarks(count, size) {
  const [gap, half] = [size * 0.42, size * 0.55];
  return upTo(count).map((index) => {
    const x = (index + Math.floor(index / 5)) * gap;
    const ends =
      index % 5 === 4
        ? [
            [x - 4.5 * gap, half * 0.6],
            [x - gap / 2, -half * 0.6],
          ]
        : [
            [x, -half],
            [x, half],
          ];
    return line(ends, pen(colors.mint, 2.5));
  });
}

function drawTable({ header, rows, rowHeaders }, font, box) {
  const isHeading = (row, column) => (header && row === 0) || (rowHeaders && column === 0);
  const cells = (header ? [header, ...rows] : rows).map((texts, row) =>
    texts.map((cell, column) => {
      const ink = isHeading(row, column) ? colors.mint : colors.text;
      const marks =
        cell.tally == null ? label(cell, ORIGIN, font, ink) : tallyMarks(cell.tally, font);
      return { marks, isTally: cell.tally != null, ...boundsOf(marks) };
    }),
  );
  const widths = cells[0].map((_, column) =>
    Math.max(font, ...cells.map((row) => row[column].width)),
  );
  const heights = cells.map((row) => Math.max(font, ...row.map((cell) => cell.height)));
  const padded = (lengths, room, least, most) => {
    const padding = clamp((room - 3 - sumOf(lengths)) / lengths.length, least, most);
    return runningTotals(lengths.map((length) => length + padding));
  };
  // Larger type has to earn its place: it is used only where there is also more room around it.
  const growth = font - fontSizes.body;
  const xs = padded(widths, box.width, 8 + growth * 4, 56);
  const ys = padded(heights, box.height, 4 + growth * 4, 24);
  const size = [xs.at(-1), ys.at(-1)];
  const rule = pen(colors.line);
  return [
    rectangle(ORIGIN, size, { fill: colors.card }, 10),
    header && rectangle(ORIGIN, [size[0], ys[1]], { fill: colors.raised }, 10),
    rowHeaders && rectangle(ORIGIN, [xs[1], size[1]], { fill: colors.raised }, 10),
    xs.slice(1, -1).map((x) =>
      line(
        [
          [x, 0],
          [x, size[1]],
        ],
        rule,
      ),
    ),
    ys.slice(1, -1).map((y) =>
      line(
        [
          [0, y],
          [size[0], y],
        ],
        rule,
      ),
    ),
    rectangle(ORIGIN, size, pen(colors.mintEdge), 10),
    cells.map((row, down) =>
      row.map(({ marks, isTally, left }, across) => {
        const x =
          (xs[across] + xs[across + 1]) / 2 -
          (isTally ? widths[across] / 2 + Math.min(left, -4) : 0);
        return moved(marks, [x, (ys[down] + ys[down + 1]) / 2]);
      }),
    ),
  ];
}

export default function Table({ figure, box }) {
  return (
    <Canvas
      marks={fitted(box, [fontSizes.body, fontSizes.prompt], (font) =>
        drawTable(figure, font, box),
      )}
      box={box}
    />
  );
}
