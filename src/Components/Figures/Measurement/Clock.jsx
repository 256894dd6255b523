import { clockText, upTo } from '@tenleaf/rules/figures/reading';
import { colors, fontSizes } from '@/theme';
import Canvas from '../parts/Canvas';
import { label } from '../parts/label';
import { fitted } from '../parts/layout';
import { circle, line, rectangle } from '../parts/marks';
import { pen } from '../parts/paint';
import { along, ORIGIN, polar } from '../parts/vectors';

const SMALLEST_FULL_DIAL = 62;
const WIDEST_TILE = 240;

const onDial = (minutes, radius) => polar(90 - minutes * 6, radius);

function drawDial({ hour, minute }, radius) {
  const font = Math.max(fontSizes.body, radius * 0.19);
  const numbersAt = radius * 0.89 - font * 0.62;
  const isFull = radius >= SMALLEST_FULL_DIAL;
  const hand = (minutes, length, ink, width) =>
    line([ORIGIN, onDial(minutes, length)], pen(ink, Math.max(3, radius * width)));
  return [
    circle(ORIGIN, radius, { ...pen(colors.mint, 4), fill: colors.card }),
    upTo(60).map((minutes) => {
      const isHour = minutes % 5 === 0;
      const ends = [
        onDial(minutes, radius - 3),
        onDial(minutes, radius * (isHour ? 0.9 : 0.93) - 1),
      ];
      return (isHour || isFull) && line(ends, isHour ? pen(colors.text) : pen(colors.muted, 1));
    }),
    hand(minute, radius * 0.88, colors.sky, 0.03),
    hand(hour * 5 + minute / 12, Math.min(radius / 2, numbersAt - font * 0.6), colors.mint, 0.08),
    upTo(12).map((index) => {
      const number = label(index + 1, onDial((index + 1) * 5, numbersAt), font);
      const isUnderHand = Math.abs((((index + 1) * 5 - minute + 30) % 60) - 30) <= 1;
      return (
        (isFull || index % 3 === 2) && [
          isUnderHand &&
            circle(number[0].points[0], font * 0.55, { fill: colors.card, fillOpacity: 0.7 }),
          number,
        ]
      );
    }),
    circle(ORIGIN, Math.max(4, radius * 0.06), { fill: colors.text }),
  ];
}

function drawDigits({ hour, minute }, size) {
  const frame = [size * 3.6, size * 1.8];
  return [
    rectangle(
      along(ORIGIN, frame, -0.5),
      frame,
      { ...pen(colors.mint, 4), fill: colors.card },
      size / 3,
    ),
    label(clockText({ hour, minute }), ORIGIN, size),
  ];
}

/** Only a tile's clock goes without its minute marks. Elsewhere it overflows a low box instead. */
function dialRadius({ width, height }) {
  const fitting = Math.min(width, height, 320) / 2 - 2;
  return width > WIDEST_TILE ? Math.max(fitting, SMALLEST_FULL_DIAL) : fitting;
}

export default function Clock({ figure, box }) {
  const marks = figure.digital
    ? fitted(box, [fontSizes.body, 56], (size) => drawDigits(figure, size))
    : drawDial(figure, dialRadius(box));
  return <Canvas marks={marks} box={box} />;
}
