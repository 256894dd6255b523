import { sumOf } from '@tenleaf/rules/figures/reading';
import { fontSizes } from '@/theme';
import { label } from '../parts/label';
import { rectangle } from '../parts/marks';
import { washed } from '../parts/paint';
import { along } from '../parts/vectors';

// Widths in ems. The font's digits differ in width, so each stands in a cell to line up.
export const DIGIT_WIDTH = 0.72;
const POINT_WIDTH = 0.24;

export const numberWidth = (number) =>
  sumOf([...number].map((character) => (character === '.' ? POINT_WIDTH : DIGIT_WIDTH)));

/** The point and the digits after it. Empty for a whole number. */
export const decimalPart = (number) => number.replace(/^[^.]*/, '');

/** A number in cells that end at `right`. A `?` in it is a box. */
export function digitRow(number, [right, y], size, ink) {
  return [...number].map((character, index) => {
    const center = [
      right - (numberWidth(number.slice(index)) - numberWidth(character) / 2) * size,
      y,
    ];
    if (character !== '?') return label(character, center, size, ink);
    const frame = [size * 0.68, size * 0.96];
    return [
      rectangle(along(center, frame, -0.5), frame, washed('amber', 2), size / 6),
      label('?', center, Math.max(fontSizes.body, size * 0.7)),
    ];
  });
}
