import { numberedLine, spreadScale, titled } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { line, rectangle } from '../parts/marks';
import { GUIDE, washed } from '../parts/paint';
import { clamp } from '../parts/vectors';

function drawPlot(figure, box) {
  const { spacing, numbers, xOf } = spreadScale(figure, box);
  const xs = figure.summary.map(xOf);
  const [least, lower, median, upper, greatest] = xs;
  const half = clamp(box.height / 6, 10, 32);
  const y = -half - 22;
  const bar = (x, reach) =>
    line(
      [
        [x, y - reach],
        [x, y + reach],
      ],
      washed(),
    );
  return [
    xs.map((x) =>
      line(
        [
          [x, y],
          [x, 0],
        ],
        GUIDE,
      ),
    ),
    numberedLine(numbers, spacing, box.font),
    line(
      [
        [least, y],
        [greatest, y],
      ],
      washed(),
    ),
    rectangle([lower, y - half], [upper - lower, 2 * half], washed(), 2),
    [bar(least, half / 2), bar(median, half), bar(greatest, half / 2)],
  ];
}

export default function BoxPlot({ figure, box }) {
  return <Canvas marks={titled(figure.title, box, (rest) => drawPlot(figure, rest))} box={box} />;
}
