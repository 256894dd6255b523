import { stepCount } from '@tenleaf/rules/figures/reading';
import { tickTexts, titled } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { colorInTurn } from '../parts/paint';
import { canStandUp, flatBars, uprightBars } from './bars';

export default function BarGraph({ figure, box }) {
  const chart = {
    texts: tickTexts(figure),
    bars: figure.bars.map(({ label: name, value }, index) => ({
      name,
      steps: stepCount({ max: value, step: figure.step }),
      color: colorInTurn(index),
    })),
  };
  const draw = (rest) =>
    canStandUp(chart, rest) ? uprightBars(chart, rest, 0.4) : flatBars(chart, rest);
  return <Canvas marks={titled(figure.title, box, draw)} box={box} />;
}
