import { roughValue, stepCount, tickText, upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { label, labelBeside, widestLabel } from './label';
import { inStack } from './layout';
import { line } from './marks';
import { AXIS, pen } from './paint';
import { DOWN, ORIGIN } from './vectors';

const STRIDES = [1, 2, 5, 10, 4, 3, 6, 8, 12, 20, 40];

export const tickTexts = (scale, steps = stepCount(scale)) =>
  upTo(steps + 1).map((index) => tickText(scale, index));

/** A scale's numbers, with null for those that must go so that each has `room` at this `spacing`. */
export function thinned(texts, spacing, room) {
  const zero = Math.max(0, texts.indexOf('0'));
  const roomy = STRIDES.filter((stride) => stride * spacing >= room);
  const least = Math.min(...roomy);
  const reachesEnd = (stride) => (texts.length - 1 - zero) % stride === 0 && stride < least * 2;
  const stride = least <= 2 ? least : (roomy.find(reachesEnd) ?? least);
  return texts.map((text, index) => ((index - zero) % stride === 0 ? text : null));
}

export const tick = (x, reach) =>
  line(
    [
      [x, -reach],
      [x, reach],
    ],
    AXIS,
  );

/** A level line with a tick every `spacing` from x = 0, and these texts under the ticks. */
export function numberedLine(texts, spacing, size) {
  return [
    line(
      [
        [-10, 0],
        [(texts.length - 1) * spacing + 10, 0],
      ],
      pen(colors.muted, 3),
    ),
    texts.map((text, index) => [
      tick(index * spacing, text == null ? 5 : 8),
      labelBeside(text, [index * spacing, 8], DOWN, size),
    ]),
  ];
}

/** Spreads a scale across the box, with room at each end for half of the widest of `endTexts`. */
export function spreadScale(scale, box, endTexts = []) {
  const texts = tickTexts(scale);
  const ends = Math.max(30, widestLabel([texts[0], texts.at(-1), ...endTexts], box.font));
  const spacing = (box.width - ends) / (texts.length - 1);
  const [min, step] = [scale.min, scale.step].map(roughValue);
  return {
    spacing,
    numbers: thinned(texts, spacing, widestLabel(texts, box.font) + 5),
    xOf: (value) => ((roughValue(value) - min) / step) * spacing,
  };
}

const TITLE_GAP = 8;

/** A graph under its title. `draw` is given the box that is left. */
export function titled(title, box, draw) {
  if (!title) return draw(box);
  const rest = { ...box, height: box.height - box.font - TITLE_GAP };
  return inStack([label(title, ORIGIN, box.font, colors.muted), draw(rest)], TITLE_GAP);
}
