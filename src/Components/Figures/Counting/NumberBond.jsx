import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { label, tallestLabel, widestLabel } from '../parts/label';
import { fitted } from '../parts/layout';
import { line, rectangle } from '../parts/marks';
import { pen, washed } from '../parts/paint';
import { along, ORIGIN } from '../parts/vectors';

export default function NumberBond({ figure: { whole, parts }, box }) {
  const marks = fitted(box, [14, 46], (radius) => {
    const font = Math.max(box.font, radius * (tallestLabel([whole, ...parts], 1) > 1 ? 0.6 : 0.85));
    const half = Math.max(radius, widestLabel([whole, ...parts], font) / 2 + 8);
    const bubble = (text, center, color) => [
      rectangle(
        along(center, [-half, -radius]),
        [2 * half, 2 * radius],
        washed(text === '?' ? 'amber' : color),
        radius,
      ),
      label(text, center, font),
    ];
    const spacing = 2 * half + radius * (parts.length === 2 ? 1.6 : 0.5);
    const centers = parts.map((_, index) => [
      (index - (parts.length - 1) / 2) * spacing,
      radius * 2.6,
    ]);
    return [
      centers.map((center) => line([ORIGIN, center], pen(colors.muted, 3))),
      bubble(whole, ORIGIN, 'mint'),
      parts.map((part, index) => bubble(part, centers[index], 'sky')),
    ];
  });
  return <Canvas marks={marks} box={box} />;
}
