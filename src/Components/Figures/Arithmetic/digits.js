import { colors, fontSizes } from '@/theme';
import { label } from '../parts/label';
import { circle, rectangle } from '../parts/marks';
import { washed } from '../parts/paint';
import { along } from '../parts/vectors';

/** The width of a digit's cell, in ems. The font's digits differ in width, so cells line them up. */
const CELL = 0.74;

export const digitCount = (number) => number.replace('.', '').length;

export const decimalPlaces = (number) => number.split('.')[1]?.length ?? 0;

/** A number in cells that end at `right`. Its point sits between two cells, and `?` is a box. */
export function digitRow(number, [right, y], { size, cell }, ink) {
  let x = right - digitCount(number) * cell;
  return [...number].map((character) => {
    if (character === '.')
      return circle([x, y + size * 0.28], size * 0.08, { fill: ink ?? colors.text });
    x += cell;
    const center = [x - cell / 2, y];
    if (character !== '?') return label(character, center, size, ink);
    const frame = [size * 0.68, size * 0.96];
    return [
      rectangle(along(center, frame, -0.5), frame, washed('amber', 2), size / 6),
      label('?', center, Math.max(fontSizes.body, size * 0.7)),
    ];
  });
}

/** Cells are wider where a point has to fit between them. */
export const digitMetrics = (numbers, size) => ({
  size,
  cell: size * (numbers.join('').includes('.') ? CELL + 0.1 : CELL),
});
