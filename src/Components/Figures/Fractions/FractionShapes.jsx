import Canvas from '../parts/Canvas';
import { labelBeside, tallestLabel, widestLabel } from '../parts/label';
import { fitted } from '../parts/layout';
import { moved } from '../parts/marks';
import { LEFT } from '../parts/vectors';
import { cutWhole, slices, squareCells, strips, wholesInRows } from './cutWhole';

function cutSquare(whole, side) {
  const rows =
    typeof whole.parts === 'number' &&
    [4, 3, 2].find((each) => whole.parts % each === 0 && each ** 2 <= whole.parts);
  return rows ? squareCells(whole.parts, rows, side) : strips(whole, [side, side]);
}

function drawBars(wholes, box) {
  const font = wholes.length > 2 ? box.font : box.largeFont;
  const names = wholes.map((whole) => whole.label);
  const width =
    box.width - 4 - (names.some((name) => name != null) ? widestLabel(names, font) + 10 : 0);
  return fitted({ ...box, width: Infinity }, [12, Math.min(72, box.width / 3)], (height) => {
    const pitch = Math.max(height * 1.25, tallestLabel(names, font) + 2);
    return wholes.map((whole, index) =>
      moved(
        [
          cutWhole(whole, strips(whole, [width, height])),
          labelBeside(whole.label, [-5, height / 2], LEFT, font),
        ],
        [0, index * pitch],
      ),
    );
  });
}

export default function FractionShapes({ figure: { shape, wholes }, box }) {
  const draw = (whole, side) =>
    cutWhole(whole, shape === 'circle' ? slices(whole, side / 2) : cutSquare(whole, side));
  return (
    <Canvas
      marks={shape === 'bar' ? drawBars(wholes, box) : wholesInRows(wholes, box, draw)}
      box={box}
    />
  );
}
