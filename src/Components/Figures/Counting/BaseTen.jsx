import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { cellAt, fitted, inRow, inStack } from '../parts/layout';
import { boundsOf, crossOut, lattice, rectangle } from '../parts/marks';
import { pen, solid, washed } from '../parts/paint';
import { along } from '../parts/vectors';

const PLACES = {
  hundreds: { cells: [10, 10], color: 'sky' },
  tens: { cells: [1, 10], color: 'mint' },
  ones: { cells: [1, 1], color: 'lilac' },
};

// Among many hundreds, a cube to scale would be too small to count.
const THINNEST_BLOCK = 7;

function drawBlock({ cells, color }, corner, size, isCrossed) {
  const grooves = { ...pen(colors.background, 1), strokeOpacity: 0.45 };
  return [
    rectangle(corner, size, { ...washed(color, 1), ...(!isCrossed && solid(color)) }, 1.5),
    lattice(corner, size, cells, grooves),
    isCrossed && crossOut(along(corner, size, 0.5), size[0] * (cells[0] === 1 ? 0.55 : 0.35)),
  ];
}

function drawPlace(pile, place, unit, tiers) {
  const count = pile[place] ?? 0;
  const size = PLACES[place].cells.map((cells) => Math.max(THINNEST_BLOCK, cells * unit));
  const gap = Math.max(4, unit * 0.5);
  const columns = {
    hundreds: Math.ceil(count / tiers),
    tens: tiers === 1 ? count : Math.ceil(count / 10) * 5,
  }[place];
  return upTo(count).map((index) => {
    // Ones stand in fives, and a wider gap follows every fifth rod, so that both are quick to count.
    const [column, row] = columns ? cellAt(index, columns, 1) : cellAt(index, 5, 1).reverse();
    const pause = place === 'tens' ? Math.floor(column / 5) * gap : 0;
    const corner = [column * (size[0] + gap) + pause, -row * (size[1] + gap) - size[1]];
    return drawBlock(PLACES[place], corner, size, index >= count - (pile.crossed?.[place] ?? 0));
  });
}

function onTray(marks) {
  const { left, top, width, height } = boundsOf(marks);
  return [
    rectangle(
      [left - 6, top - 6],
      [width + 12, height + 12],
      { ...pen(colors.line), fill: colors.card },
      8,
    ),
    marks,
  ];
}

export default function BaseTen({ figure: { piles }, box }) {
  function drawPile(pile, unit, tiers) {
    const places = Object.keys(PLACES).map((place) => drawPlace(pile, place, unit, tiers));
    const marks = inRow(places, Math.max(8, unit * 1.3), true);
    return piles.length > 1 ? onTray(marks) : marks;
  }
  const ways = [1, 2, 3].flatMap((tiers) =>
    (piles.length > 1 ? [inRow, inStack] : [inRow]).map(
      (arrange) => (unit) =>
        arrange(
          piles.map((pile) => drawPile(pile, unit, tiers)),
          Math.max(6, unit * 1.5),
          true,
        ),
    ),
  );
  return <Canvas marks={fitted(box, [1.5, 18], ...ways)} box={box} />;
}
