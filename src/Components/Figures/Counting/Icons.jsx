import Canvas from '../parts/Canvas';
import { icon } from '../parts/icons';
import { label } from '../parts/label';
import { cellAt, fitted } from '../parts/layout';
import { rectangle } from '../parts/marks';
import { colorInTurn, washed } from '../parts/paint';
import { along } from '../parts/vectors';

const LONGEST_LINE = 10;

export default function Icons({ figure: { items }, box }) {
  const columns = Math.ceil(items.length / Math.ceil(items.length / LONGEST_LINE));
  const kinds = [...new Set(items.flatMap((item) => item.icon ?? []))];
  const marks = fitted(box, [10, 64], (cell) =>
    items.map((item, index) => {
      const center = cellAt(index, columns, cell);
      if (item !== '?')
        return icon(
          { ...item, color: item.color ?? colorInTurn(kinds.indexOf(item.icon)) },
          center,
          cell * 0.38,
        );
      return [
        rectangle(
          along(center, [1, 1], -cell * 0.42),
          [cell * 0.84, cell * 0.84],
          washed('amber', 2),
          cell / 5,
        ),
        label('?', center, Math.max(box.font, cell / 2)),
      ];
    }),
  );
  return <Canvas marks={marks} box={box} />;
}
