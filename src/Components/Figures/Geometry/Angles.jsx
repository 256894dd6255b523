import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { labelBeside, onPlate } from '../parts/label';
import { fitted } from '../parts/layout';
import { arrow, dot, line, polygon, squareCorner } from '../parts/marks';
import { AXIS, pen, washed } from '../parts/paint';
import { placeLabels, spotsAround } from '../parts/placeLabels';
import {
  along,
  arcPoints,
  clamp,
  heading,
  ORIGIN,
  polar,
  reversed,
  sectorPoints,
} from '../parts/vectors';

const drawRays = (rays, length) => [
  rays.map((degrees) => arrow([ORIGIN, polar(degrees, length)], pen(colors.mint, 3.5))),
  dot(ORIGIN, 'mint', 6),
];

function drawProtractor({ rays }, length, font) {
  const radius = length - 14;
  const angleAt = (reading) => (rays[0] === 0 ? reading : 180 - reading);
  return [
    polygon(arcPoints(ORIGIN, radius, 0, 180), { ...AXIS, fill: colors.raised }),
    polygon(sectorPoints(ORIGIN, radius * 0.3, ...rays), washed('sky', 2)),
    upTo(37).map((index) => {
      const reach = [15, 6, 11, 6, 11, 6][index % 6];
      return line(
        [polar(index * 5, radius), polar(index * 5, radius - reach)],
        pen(colors.text, index % 2 ? 1 : 2),
      );
    }),
    drawRays(rays, length),
    upTo(7).map((index) => {
      const way = heading(angleAt(index * 30));
      return onPlate(
        labelBeside(index * 30, along(ORIGIN, way, radius - 14), reversed(way), font),
        colors.raised,
      );
    }),
  ];
}

function drawArc({ from, to, label: text }, index, length) {
  const end = to > from ? to : to + 360;
  const color = text === '?' ? 'amber' : ['sky', 'lilac'][index % 2];
  const radius = clamp(length * 0.22, 14, 40) + (index % 2) * 5;
  const middle = (from + end) / 2;
  const distances = [
    ...upTo(8).map((step) => radius + (step * (length - radius)) / 7),
    length + 10,
  ];
  return {
    marks:
      end - from === 90 && text == null
        ? squareCorner(
            ORIGIN,
            heading(from),
            heading(end),
            clamp(length * 0.14, 12, 20),
            pen(colors.text),
          )
        : polygon(sectorPoints(ORIGIN, radius, from, end), washed(color, 2)),
    text,
    spots: distances.map((distance) => [polar(middle, distance), heading(middle)]),
  };
}

function drawAngles({ rays, names = [], arcs = [] }, length, font) {
  const drawn = arcs.map((arc, index) => drawArc(arc, index, length));
  const named = names.map((text, index) => ({
    text,
    spots: [
      [polar(rays[index], length + 2), heading(rays[index])],
      ...spotsAround(polar(rays[index], length)),
    ],
  }));
  return placeLabels(
    [drawn.map(({ marks }) => marks), drawRays(rays, length)],
    [...drawn, ...named],
    font,
  );
}

export default function Angles({ figure, box }) {
  const marks = fitted(box, [30, 230], (length) =>
    figure.protractor
      ? drawProtractor(figure, length, box.font)
      : drawAngles(figure, length, box.largeFont),
  );
  return <Canvas marks={marks} box={box} />;
}
