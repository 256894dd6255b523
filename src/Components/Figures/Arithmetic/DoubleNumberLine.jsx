import { colors } from '@/theme';
import { tick } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { labelBeside, labelSize, tallestLabel, widestLabel } from '../parts/label';
import { arrow } from '../parts/marks';
import { colorInTurn, pen } from '../parts/paint';
import { along, clamp, DOWN, UP } from '../parts/vectors';

export default function DoubleNumberLine({ figure: { lines }, box }) {
  const font = lines[0].labels.length > 4 ? box.font : box.largeFont;
  const ends = widestLabel(
    lines.flatMap(({ labels }) => [labels[0], labels.at(-1)]),
    font,
  );
  const length = box.width - Math.max(ends, 24) - 14;
  const xs = lines[0].labels.map((_, index, all) => (length * index) / (all.length - 1));
  const half = clamp((box.height - 110) / 6, 7, 22);
  const marks = lines.map(({ name, labels }, index) => {
    const away = index ? DOWN : UP;
    const at = (x, distance) => along([x, 0], away, half + distance);
    const ink = colors[colorInTurn(index)];
    return [
      arrow([at(0, 0), at(length + 22, 0)], pen(ink, 3)),
      labels.map((text, place) => labelBeside(text, at(xs[place], 6), away, font)),
      labelBeside(
        name,
        at(labelSize(name, font).width / 2 - 6, 10 + tallestLabel(labels, font)),
        away,
        font,
        ink,
      ),
    ];
  });
  return <Canvas marks={[xs.map((x) => tick(x, half + 6)), marks]} box={box} />;
}
