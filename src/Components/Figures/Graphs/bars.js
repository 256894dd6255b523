import { colors } from '@/theme';
import { thinned } from '../parts/axis';
import { labelBeside, labelSize, widestLabel } from '../parts/label';
import { line, rectangle } from '../parts/marks';
import { AXIS, GRID, pen, solid } from '../parts/paint';
import { clamp, DOWN, LEFT, ORIGIN } from '../parts/vectors';

// A chart is `{ texts, bars }`: the numbers of its scale, and bars of `{ name, steps, color }`.

const namesOf = (bars) => bars.map(({ name }) => name);

const gridPaint = (text) =>
  text == null ? GRID : { ...pen(colors.mintEdge, 1.5), strokeOpacity: 0.7 };

function uprightSizes({ texts, bars }, { width, height, font }) {
  return {
    slot: Math.min(96, (width - widestLabel(texts, font) - 9) / bars.length),
    spacing: Math.min(44, (height - 1.5 * font - 7) / (texts.length - 1)),
  };
}

const namesFit = (chart, box) =>
  uprightSizes(chart, box).slot >= widestLabel(namesOf(chart.bars), box.font) + 6;

export const canStandUp = (chart, box) =>
  namesFit(chart, box) && uprightSizes(chart, box).spacing >= box.font;

/** `gap` is the share of each bar's slot that stays empty. */
export function uprightBars(chart, box, gap) {
  const { texts, bars } = chart;
  // Names that are too close take turns on two lines.
  const drop = namesFit(chart, box) ? 0 : box.font + 1;
  const { slot, spacing } = uprightSizes(chart, { ...box, height: box.height - drop });
  const end = slot * bars.length;
  return [
    thinned(texts, spacing, box.font).map((text, index) => [
      line(
        [
          [0, -index * spacing],
          [end, -index * spacing],
        ],
        gridPaint(text),
      ),
      labelBeside(text, [-2, -index * spacing], LEFT, box.font, colors.muted),
    ]),
    bars.map(({ name, steps, color }, index) => [
      rectangle(
        [(index + gap / 2) * slot, -steps * spacing],
        [slot * (1 - gap), steps * spacing],
        solid(color),
        2,
      ),
      labelBeside(name, [(index + 0.5) * slot, 2 + (index % 2) * drop], DOWN, box.font),
    ]),
    line([[0, (1 - texts.length) * spacing], ORIGIN, [end, 0]], AXIS),
  ];
}

export function flatBars({ texts, bars }, { width, height, font }) {
  const length =
    width - widestLabel(namesOf(bars), font) - labelSize(texts.at(-1), font).width / 2 - 8;
  const spacing = length / (texts.length - 1);
  const slot = clamp((height - font - 7) / bars.length, font + 1, 52);
  const top = -slot * bars.length;
  return [
    thinned(texts, spacing, widestLabel(texts, font) + 3).map((text, index) => [
      line(
        [
          [index * spacing, 0],
          [index * spacing, top],
        ],
        gridPaint(text),
      ),
      labelBeside(text, [index * spacing, 0], DOWN, font, colors.muted),
    ]),
    bars.map(({ name, steps, color }, index) => [
      rectangle([0, top + (index + 0.18) * slot], [steps * spacing, slot * 0.64], solid(color), 2),
      labelBeside(name, [-2, top + (index + 0.5) * slot], LEFT, font),
    ]),
    line([[0, top], ORIGIN, [length, 0]], AXIS),
  ];
}
