import { upTo } from '@tenleaf/rules/figures/reading';
import Canvas from '../parts/Canvas';
import { icon } from '../parts/icons';
import { cellAt, fitted } from '../parts/layout';
import { line } from '../parts/marks';
import { DASHED } from '../parts/paint';
import { along, RIGHT } from '../parts/vectors';

export default function DotArray({ figure, box }) {
  const { rows, columns, splitAfter = columns } = figure;
  const marks = fitted(box, [6, 50], (cell) => {
    const splitX = (splitAfter - 0.25) * cell;
    return [
      upTo(rows * columns).map((index) => {
        const isAfter = index % columns >= splitAfter;
        const center = along(cellAt(index, columns, cell), RIGHT, isAfter ? cell / 2 : 0);
        return icon({ icon: figure.icon, color: isAfter ? 'sky' : 'mint' }, center, cell * 0.34);
      }),
      splitAfter < columns &&
        line(
          [
            [splitX, -cell * 0.4],
            [splitX, (rows - 0.6) * cell],
          ],
          DASHED,
        ),
    ];
  });
  return <Canvas marks={marks} box={box} />;
}
