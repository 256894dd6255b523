import { runningTotals, sumOf, upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { labelBeside, widestLabel } from '../parts/label';
import { rectangle } from '../parts/marks';
import { colorInTurn, pen } from '../parts/paint';
import { LEFT } from '../parts/vectors';
import { measuredObject } from './measuredObject';

export default function Lengths({ figure: { objects }, box }) {
  const names = widestLabel(
    objects.map((object) => object.label),
    box.font,
  );
  const unit = Math.min(
    48,
    (box.width - names - 12) / Math.max(...objects.map(({ length }) => length)),
  );
  const lineCounts = objects.map(({ unitSize }) => (unitSize ? 2 : 1));
  const pitch = Math.min(46, box.height / sumOf(lineCounts));
  const firstLines = runningTotals(lineCounts);
  const marks = objects.map(({ length, look, label: name, unitSize }, index) => {
    const y = firstLines[index] * pitch;
    const block = [unitSize * unit, Math.min(unitSize * unit, pitch * 0.9)];
    return [
      labelBeside(name, [-4, y], LEFT, box.font),
      measuredObject({
        look,
        color: colorInTurn(index),
        left: 0,
        right: length * unit,
        y,
        thickness: pitch * 0.64,
      }),
      unitSize &&
        upTo(length / unitSize).map((place) =>
          rectangle(
            [place * block[0], y + pitch * 0.46],
            block,
            { ...pen(colors.text), fill: colors.raised },
            3,
          ),
        ),
    ];
  });
  return <Canvas marks={marks} box={box} />;
}
