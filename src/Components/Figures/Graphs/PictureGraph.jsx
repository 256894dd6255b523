import { upTo } from '@tenleaf/rules/figures/reading';
import { titled } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { halfIcon, icon } from '../parts/icons';
import { label, labelBeside, widestLabel } from '../parts/label';
import { fitted, inRow, inStack } from '../parts/layout';
import { line } from '../parts/marks';
import { AXIS, colorInTurn, GRID } from '../parts/paint';
import { LEFT, ORIGIN } from '../parts/vectors';

function drawRows(figure, cell, font) {
  const { rows, each = 1 } = figure;
  const pitch = Math.max(cell, font + 4);
  const left =
    -widestLabel(
      rows.map((row) => row.label),
      font,
    ) - 8;
  const right = Math.max(3, ...rows.map(({ value }) => Math.ceil(value / each))) * cell + 4;
  const lookOf = (row, index) => ({
    icon: row.icon ?? figure.icon,
    color: colorInTurn(row.icon ? index : 0),
  });
  const graph = rows.map((row, index) => {
    const y = (index + 0.5) * pitch;
    return [
      index > 0 &&
        line(
          [
            [left, index * pitch],
            [right, index * pitch],
          ],
          GRID,
        ),
      labelBeside(row.label, [-3, y], LEFT, font),
      upTo(Math.ceil(row.value / each)).map((place) => {
        const draw = (place + 1) * each > row.value ? halfIcon : icon;
        return draw(lookOf(row, index), [(place + 0.5) * cell + 4, y], cell * 0.36);
      }),
    ];
  });
  const isOneIcon = rows.every((row) => !row.icon);
  const key = isOneIcon
    ? inRow([icon({ icon: figure.icon }, ORIGIN, font / 2), label(`= ${each}`, ORIGIN, font)], 6)
    : each > 1 && label(`Each picture = ${each}`, ORIGIN, font);
  return inStack([[graph, line([ORIGIN, [0, rows.length * pitch]], AXIS)], key], cell / 6);
}

export default function PictureGraph({ figure, box }) {
  const draw = (rest) => fitted(rest, [12, 46], (cell) => drawRows(figure, cell, box.font));
  return <Canvas marks={titled(figure.title, box, draw)} box={box} />;
}
