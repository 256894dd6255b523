import { lineLabel, upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { numberedLine, spreadScale, tick } from '../parts/axis';
import Canvas from '../parts/Canvas';
import { labelSize } from '../parts/label';
import { arrow, arrowhead, circle, dot, line } from '../parts/marks';
import { pen } from '../parts/paint';
import { placeLabels, spotsAround } from '../parts/placeLabels';
import { along, clamp, DOWN, UP } from '../parts/vectors';

/** Spots on one side of a point, each a line further out, for labels that would collide. */
const tiersFrom = (point, direction, font) =>
  upTo(5).map((tier) => [along(point, direction, tier * (font + 4)), direction]);

function drawJump({ from, to, label: text }, previous, xOf, box) {
  const [start, end] = [from, to].map(xOf);
  const rise = clamp(Math.abs(end - start) * 0.45, 14, box.height * 0.24);
  const curve = upTo(17).map((index) => [
    start + ((end - start) * index) / 16,
    -7 - rise * (1 - (index / 8 - 1) ** 2),
  ]);
  // Like jumps that are too short for a label each share the first one's.
  const isRepeat =
    text === previous?.label && labelSize(text, box.font).width + 4 > Math.abs(end - start);
  const ink = end > start ? colors.sky : colors.lilac;
  return {
    marks: [line(curve, pen(ink, 2.5)), arrowhead(curve[14], curve[16], ink, 7)],
    text: isRepeat ? null : text,
    ink,
    spots: tiersFrom(curve[8], UP, box.font),
  };
}

function drawRay({ from, toward, closed }, { min, max }, xOf) {
  const start = [xOf(from), 0];
  const tip = [toward === 'left' ? xOf(min) - 12 : xOf(max) + 12, 0];
  return [
    arrow([start, tip], pen(colors.mint, 5), 14),
    circle(start, 7.5, { ...pen(colors.mint, 3), fill: closed ? colors.mint : colors.background }),
  ];
}

export default function NumberLine({ figure, box: room }) {
  const { points = [], jumps = [], ray } = figure;
  const labels = figure.labels?.map(lineLabel);
  const isSparse = labels?.length <= 3 && points.length + jumps.length <= 3;
  const box = { ...room, font: room.font + (isSparse ? 4 : 0) };
  const texts = [...(labels ?? []).map(({ text }) => text), ...points.map((point) => point.label)];
  const { spacing, numbers, xOf } = spreadScale(figure, box, texts);
  const isAsked = (index) =>
    points.some(({ at, label: text }) => text === '?' && Math.abs(xOf(at) - index * spacing) < 1);
  const shown = numbers.map((text, index) => (labels || isAsked(index) ? null : text));
  const arcs = jumps.map((jump, index) => drawJump(jump, jumps[index - 1], xOf, box));
  const marks = [
    numberedLine(shown, spacing, box.font),
    labels?.map(({ at }) => tick(xOf(at), 10)),
    arcs.map((arc) => arc.marks),
    ray && drawRay(ray, figure, xOf),
    points.map(({ at, label: text }) =>
      dot([xOf(at), 0], text === '?' ? 'amber' : 'mint', clamp(spacing * 0.7, 6, 8)),
    ),
  ];
  const requests = [
    ...(labels ?? []).map(({ at, text }) => ({
      text,
      spots: tiersFrom([xOf(at), 10], DOWN, box.font),
    })),
    ...arcs,
    ...points.map(({ at, label: text }) => ({
      text,
      ink: colors.mint,
      spots: [
        [[xOf(at), -9], UP],
        [[xOf(at), 9], DOWN],
        ...spotsAround([xOf(at), -8]).slice(1, 3),
        ...tiersFrom([xOf(at), 9], DOWN, box.font),
      ],
    })),
  ];

  return <Canvas marks={placeLabels(marks, requests, box.font)} box={box} />;
}
