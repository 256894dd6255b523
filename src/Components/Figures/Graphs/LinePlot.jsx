import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { numberedLine, thinned, tickTexts, titled } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { widestLabel } from '../parts/label';
import { fitted } from '../parts/layout';
import { circle, cross } from '../parts/marks';
import { pen, solid } from '../parts/paint';
import { clamp } from '../parts/vectors';

function drawPlot(figure, box) {
  const { counts, mark = 'x' } = figure;
  const texts = tickTexts(figure, counts.length - 1);
  const widest = widestLabel(texts, box.font);
  const spacing = Math.min(70, (box.width - Math.max(30, widest)) / (counts.length - 1));
  const axis = numberedLine(thinned(texts, spacing, widest + 4), spacing, box.font);
  return fitted(box, [9, Math.min(30, spacing)], (cell) => [
    axis,
    counts.map((count, index) =>
      upTo(count).map((level) => {
        const center = [index * spacing, -10 - (level + 0.5) * cell];
        return mark === 'x'
          ? cross(center, cell * 0.28, pen(colors.mint, clamp(cell / 7, 2, 3.5)))
          : circle(center, cell * 0.4, solid());
      }),
    ),
  ]);
}

export default function LinePlot({ figure, box }) {
  return <Canvas marks={titled(figure.title, box, (rest) => drawPlot(figure, rest))} box={box} />;
}
