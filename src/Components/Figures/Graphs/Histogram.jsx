import { binText } from '@tenleaf/rules/figures/reading';
import { tickTexts, titled } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { uprightBars } from './bars';

export default function Histogram({ figure, box }) {
  const chart = {
    texts: tickTexts({ max: 2 * Math.ceil(Math.max(1, ...figure.counts) / 2), step: 1 }),
    bars: figure.counts.map((steps, index) => ({ name: binText(figure, index), steps })),
  };
  return (
    <Canvas marks={titled(figure.title, box, (rest) => uprightBars(chart, rest, 0.04))} box={box} />
  );
}
