import { roughValue, upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { thinned, tickTexts } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { labelBeside, widestLabel } from '../parts/label';
import { line, rectangle } from '../parts/marks';
import { AXIS, colorInTurn, GUIDE, pen } from '../parts/paint';
import { clamp, DOWN, LEFT, RIGHT } from '../parts/vectors';
import { measuredObject } from './measuredObject';

const OVERHANG = 13;

export default function Ruler({ figure: { unit, length, divisions = 1, objects }, box }) {
  const { font } = box;
  const names = widestLabel(
    objects.map((object) => object.label),
    font,
  );
  const spacing = (box.width - OVERHANG - Math.max(OVERHANG, names + 8) - 3) / length;
  const thickness = clamp(box.height / 7, 16, 30);
  const texts = tickTexts({ max: length, step: 1 });
  const tickLength = (index) => {
    if (index % divisions === 0) return 18;
    if ((index * 2) % divisions === 0) return 13;
    return (index * 4) % divisions === 0 ? 9 : 6;
  };
  const marks = [
    objects.map(({ from = 0, to, look, label: name }, index) => {
      const [left, right] = [from, to].map((end) => roughValue(end) * spacing);
      const y = (index - objects.length + 0.5) * (thickness + 8) - 3;
      return [
        [left, right].map((x) =>
          line(
            [
              [x, y],
              [x, 0],
            ],
            GUIDE,
          ),
        ),
        measuredObject({ look, color: colorInTurn(index), left, right, y, thickness }),
        labelBeside(name, [-2, y], LEFT, font),
      ];
    }),
    rectangle(
      [-OVERHANG, 0],
      [length * spacing + 2 * OVERHANG, 2 * font + 30],
      { ...AXIS, fill: colors.raised },
      6,
    ),
    upTo(length * divisions + 1).map((index) => {
      const x = (index * spacing) / divisions;
      return line(
        [
          [x, 1],
          [x, tickLength(index)],
        ],
        pen(colors.text, index % divisions ? 1.5 : 2),
      );
    }),
    thinned(texts, spacing, widestLabel(texts, font) + 3).map((text, index) =>
      labelBeside(text, [index * spacing, 17], DOWN, font),
    ),
    labelBeside(
      unit === 'in' ? 'inches' : 'centimeters',
      [-10, 1.5 * font + 24],
      RIGHT,
      font,
      colors.muted,
    ),
  ];
  return <Canvas marks={marks} box={box} />;
}
