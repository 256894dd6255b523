import { stepCount } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { tickTexts } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { label, labelBeside } from '../parts/label';
import { fitted } from '../parts/layout';
import { arrow, circle, dot, line, rectangle } from '../parts/marks';
import { AXIS, CUT, pen, solid } from '../parts/paint';
import { arcPoints, heading, LEFT, ORIGIN, polar, RIGHT } from '../parts/vectors';

const DIAL_SWEEP = 270;

/** Each tick as its share of the way along the scale, with its number if it has one. */
function ticksOf(figure) {
  const every = stepCount({ max: figure.labelStep, step: figure.step });
  return tickTexts(figure).map((text, index, all) => ({
    share: index / (all.length - 1),
    text: index % every ? null : text,
  }));
}

const uprightScale = (ticks, height, font) =>
  ticks.map(({ share, text }) => [
    line(
      [
        [text ? -16 : -9, -share * height],
        [0, -share * height],
      ],
      pen(colors.text, text ? 2 : 1.25),
    ),
    labelBeside(text, [-16, -share * height], LEFT, font),
  ]);

/** Carries the liquid's level across the ticks, which are close together on a small phone. */
const levelLine = (y, ink) =>
  line(
    [
      [-16, y],
      [2, y],
    ],
    pen(ink, 2.5),
  );

function drawJug({ ticks, level, unit, font }, height) {
  const [width, brim] = [Math.max(70, height * 0.7), -height * 1.1];
  const glass = pen(colors.muted, 3);
  return [
    rectangle([0, -level * height], [width, level * height], solid('sky')),
    line(arcPoints([width, -height * 0.6], height * 0.22, -90, 90, 1.4), pen(colors.muted, 5)),
    line([[-7, brim - 3], [0, brim + 4], ORIGIN, [width, 0], [width, brim]], glass),
    uprightScale(ticks, height, font),
    levelLine(-level * height, colors.sky),
    labelBeside(unit, [width + 4, -font / 2], RIGHT, font),
  ];
}

function drawThermometer({ ticks, level, unit, font }, height) {
  return [
    rectangle([0, -height - 8], [18, height + 24], { ...AXIS, fill: colors.card }, 9),
    circle([9, 17], 11, { ...AXIS, ...solid() }),
    rectangle([2, -level * height], [14, level * height + 12], solid()),
    uprightScale(ticks, height, font),
    levelLine(-level * height, colors.mint),
    labelBeside(unit, [22, -height], RIGHT, font),
  ];
}

function drawScale({ ticks, level, unit, font }, height) {
  const radius = height / 2;
  const angleAt = (share) => 90 + DIAL_SWEEP * (0.5 - share);
  return [
    circle(ORIGIN, radius, { ...CUT, fill: colors.card }),
    ticks.map(({ share, text }) => {
      const at = (distance) => polar(angleAt(share), distance);
      return [
        line([at(radius - 2), at(radius - (text ? 13 : 8))], pen(colors.text, text ? 2 : 1.25)),
        labelBeside(text, at(radius), heading(angleAt(share)), font),
      ];
    }),
    label(unit, [0, radius * 0.6], font, colors.muted),
    arrow([ORIGIN, polar(angleAt(level), radius - 13)], pen(colors.mint, 3.5), 8),
    dot(ORIGIN),
  ];
}

const TOOLS = { jug: drawJug, thermometer: drawThermometer, scale: drawScale };

export default function Gauge({ figure, box }) {
  const level = stepCount({ ...figure, max: figure.value }) / stepCount(figure);
  const reading = { ticks: ticksOf(figure), level, unit: figure.unit, font: box.font };
  return (
    <Canvas
      marks={fitted(box, [96, 280], (height) => TOOLS[figure.tool](reading, height))}
      box={box}
    />
  );
}
