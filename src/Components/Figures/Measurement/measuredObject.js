import { colors } from '@/theme';
import { line, polygon, rectangle } from '../parts/marks';
import { DASHED, solid } from '../parts/paint';
import { between } from '../parts/vectors';

/** A ribbon, pencil or crayon that lies exactly from `left` to `right`, centered on `y`. */
export function measuredObject({ look = 'ribbon', color, left, right, y, thickness }) {
  const [top, bottom] = [y - thickness / 2, y + thickness / 2];
  const band = (from, to, paint, rounding) =>
    rectangle([from, top], [to - from, thickness], paint, rounding);
  const shadow = { fill: colors.background, fillOpacity: 0.3 };
  if (look === 'ribbon') {
    const stitches = { ...DASHED, stroke: colors.background, strokeOpacity: 0.3 };
    return [
      band(left, right, solid(color), 2),
      line(
        [
          [left + 5, y],
          [right - 5, y],
        ],
        stitches,
      ),
    ];
  }
  const tip = Math.min(thickness * 1.1, (right - left) / 3);
  const neck = right - tip;
  const point = (share, paint) =>
    polygon(
      [
        between([right, y], [neck, top], share),
        [right, y],
        between([right, y], [neck, bottom], share),
      ],
      paint,
    );
  const body = band(left, neck, solid(color), 2);
  if (look === 'pencil') {
    return [
      body,
      band(left + tip * 0.5, left + tip * 0.8, shadow),
      point(1, { fill: colors.text }),
      point(0.4, { fill: colors.mintEdge }),
    ];
  }
  return [
    body,
    polygon(
      [
        [neck, top + 3],
        [right, y - 2],
        [right, y + 2],
        [neck, bottom - 3],
      ],
      solid(color),
    ),
    [left + tip * 0.3, neck - tip * 0.5].map((from) => band(from, from + tip * 0.2, shadow)),
  ];
}
