import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import { line } from '../parts/marks';
import { pen } from '../parts/paint';
import { arcPoints, clamp } from '../parts/vectors';
import { decimalPlaces, digitCount, digitMetrics, digitRow } from './digits';

function drawDivision({ dividend, divisor, quotient = '' }, size) {
  const [top, remainder] = quotient.split(' R ');
  const metrics = digitMetrics([dividend, divisor, top], size);
  const { cell } = metrics;
  const end = size * 0.3 + digitCount(dividend) * cell;
  // The quotient's point stands over the dividend's, once that has moved as far as the divisor's.
  const overhang = decimalPlaces(top) + decimalPlaces(divisor) - decimalPlaces(dividend);
  const topEnd = top ? end + overhang * cell : end;
  const topY = -size * 1.3;
  const bow = arcPoints([-size * 1.07, -size * 0.04], size * 1.24, -30, 30);
  return [
    digitRow(divisor, [-size * 0.08, 0], metrics),
    line(
      [...bow, [Math.max(end, topEnd) + size * 0.1, bow.at(-1)[1]]],
      pen(colors.mint, clamp(size / 13, 2, 4)),
    ),
    digitRow(dividend, [end, 0], metrics),
    digitRow(top, [topEnd, topY], metrics),
    remainder &&
      digitRow(`R${remainder}`, [topEnd + (remainder.length + 1.4) * cell, topY], metrics),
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
