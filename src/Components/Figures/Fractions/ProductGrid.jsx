import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import { lattice, rectangle } from '../parts/marks';
import { CUT, pen, solid } from '../parts/paint';
import { ORIGIN } from '../parts/vectors';

export default function ProductGrid({ figure: { rows, columns, markedRows, markedColumns }, box }) {
  const marks = fitted(box, [40, 260], (side) => {
    const [across, down] = [(side * markedColumns) / columns, (side * markedRows) / rows];
    const tinted = (color) => ({ ...solid(color), fillOpacity: 0.28 });
    return [
      rectangle(ORIGIN, [across, side], tinted('sky')),
      rectangle(ORIGIN, [side, down], tinted('lilac')),
      rectangle(ORIGIN, [across, down], solid()),
      lattice(ORIGIN, [side, side], [columns, rows], pen(colors.mintEdge)),
      rectangle(ORIGIN, [side, side], CUT),
      rectangle([0, -11], [across, 5], solid('sky'), 2.5),
      rectangle([-11, 0], [5, down], solid('lilac'), 2.5),
    ];
  });
  return <Canvas marks={marks} box={box} />;
}
