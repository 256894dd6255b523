import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { icon } from '../parts/icons';
import { cellAt, fitted, inRow, inStack } from '../parts/layout';
import { lattice, rectangle } from '../parts/marks';
import { colorInTurn, CUT, pen } from '../parts/paint';
import { along, ORIGIN } from '../parts/vectors';

function drawFrame(counters, cell) {
  const size = [5 * cell, 2 * cell];
  return [
    rectangle(ORIGIN, size, { ...CUT, fill: colors.card }, cell / 6),
    lattice(ORIGIN, size, [5, 2], pen(colors.mintEdge)),
    counters.map((counter, index) =>
      icon(counter, along(cellAt(index, 5, cell), [1, 1], cell / 2), cell * 0.33),
    ),
  ];
}

export default function TenFrames({ figure: { counts, apart, crossed = 0 }, box }) {
  const counters = counts
    .flatMap((count, index) => Array(count).fill(colorInTurn(index)))
    .map((color, index, all) => ({ color, isCrossed: index >= all.length - crossed }));
  const inFirst = apart ? counts[0] : 10;
  const frames = [counters.slice(0, inFirst)];
  if (apart || counters.length > 10) frames.push(counters.slice(inFirst));
  const ways = [inRow, inStack].map(
    (arrange) => (cell) =>
      arrange(
        frames.map((frame) => drawFrame(frame, cell)),
        cell / 4,
      ),
  );
  return <Canvas marks={fitted(box, [10, 64], ...ways)} box={box} />;
}
