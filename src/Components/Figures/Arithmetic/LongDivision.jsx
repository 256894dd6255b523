import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import { line } from '../parts/marks';
import { pen } from '../parts/paint';
import { arcPoints, clamp } from '../parts/vectors';
import { decimalPart, digitRow, numberWidth } from './digits';

function drawDivision({ dividend, divisor, quotient = '' }, size) {
  const [top, remainder] = quotient.split(' R ');
  const end = (0.3 + numberWidth(dividend)) * size;
  // The quotient's point stands over the dividend's, once that has moved as far as the divisor's.
  const overhang =
    numberWidth(decimalPart(top) + decimalPart(divisor).slice(1)) -
    numberWidth(decimalPart(dividend));
  const topEnd = top ? end + overhang * size : end;
  const topY = -size * 1.3;
  const bow = arcPoints([-size * 1.07, -size * 0.04], size * 1.24, -30, 30);
  return [
    digitRow(divisor, [-size * 0.08, 0], size),
    line(
      [...bow, [Math.max(end, topEnd) + size * 0.1, bow.at(-1)[1]]],
      pen(colors.mint, clamp(size / 13, 2, 4)),
    ),
    digitRow(dividend, [end, 0], size),
    digitRow(top, [topEnd, topY], size),
    remainder &&
      digitRow(`R${remainder}`, [topEnd + (numberWidth(remainder) + 1) * size, topY], size),
  ];
}

export default function LongDivision({ figure, box }) {
  return (
    <Canvas
      marks={fitted(box, [fontSizes.body, 56], (size) => drawDivision(figure, size))}
      box={box}
    />
  );
}
