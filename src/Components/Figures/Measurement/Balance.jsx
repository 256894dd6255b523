import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { label, labelSize } from '../parts/label';
import { fitted, inChunks, inRow, inStack } from '../parts/layout';
import { boundsOf, dot, line, moved, polygon, rectangle } from '../parts/marks';
import { pen, washed } from '../parts/paint';
import { along, LEFT, ORIGIN, polar, RIGHT, UP } from '../parts/vectors';

const TILTS = { left: 8, right: -8 };

function drawWeight(text, font) {
  const { width, height } = labelSize(text, font);
  const size = [Math.max(width + font * 0.7, font * 1.8), height + font * 0.8];
  const color = /^\d[^a-z]*( |$)/.test(text) ? 'mint' : 'sky';
  return [
    rectangle(along(ORIGIN, size, -0.5), size, washed(color, 2.5), 7),
    label(text, ORIGIN, font),
  ];
}

function drawBalance({ left, right, heavier }, font) {
  const loads = [left, right].map((weights) => {
    const rows = inChunks(
      weights.map((text) => drawWeight(text, font)),
      2,
    );
    return inStack(rows.map((row) => inRow(row, 2)).reverse(), 1);
  });
  const pan = Math.max(font * 4.5, ...loads.map((load) => boundsOf(load).width + 10));
  const ends = [180, 0].map((side) => polar(side + (TILTS[heavier] ?? 0), pan / 2 + font * 0.7));
  const steel = pen(colors.muted, 4);
  return [
    polygon([ORIGIN, [font, font * 1.4], [-font, font * 1.4]], { ...steel, fill: colors.raised }),
    line(ends, steel),
    ends.map((end, side) => {
      const middle = along(end, UP, font * 0.8);
      return [
        line([end, middle], steel),
        line([along(middle, LEFT, pan / 2), along(middle, RIGHT, pan / 2)], steel),
        moved(loads[side], along(middle, UP, boundsOf(loads[side]).bottom + 2)),
      ];
    }),
    dot(ORIGIN),
  ];
}

export default function Balance({ figure, box }) {
  return (
    <Canvas
      marks={fitted(box, [fontSizes.body, fontSizes.key], (font) => drawBalance(figure, font))}
      box={box}
    />
  );
}
