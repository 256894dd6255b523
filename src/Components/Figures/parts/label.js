import { withCommas } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import { emsOf } from '@/theme/letterWidths';
import { boundsOf, line, moved, rectangle } from './marks';
import { pen } from './paint';
import { along, ORIGIN } from './vectors';

const FRACTION = /\s?([\d?]+\/[\d?]+)/;

const textWidth = (text, size) => size * emsOf(text);

const run = (text, center, size, fill) => ({
  kind: 'text',
  text,
  size,
  points: [center],
  paint: { fill },
  reach: [textWidth(text, size) / 2, size / 2],
});

function stacked(fraction, size, color) {
  const [top, bottom] = fraction.split('/');
  const half = Math.max(textWidth(top, size), textWidth(bottom, size)) / 2;
  return [
    run(top, [0, -size * 0.58], size, color),
    line(
      [
        [-half, 0],
        [half, 0],
      ],
      pen(color, 1.5),
    ),
    run(bottom, [0, size * 0.58], size, color),
  ];
}

const typeset = (text) =>
  (typeof text === 'number' ? withCommas(text) : text).replace(/(^|[\s(])-(?=[\d$])/g, '$1−');

/** Text centered on a point, with its fractions stacked. The unknown stands out. */
export function label(text, center, size, ink = colors.text) {
  const written = typeset(text);
  const color = written.includes('?') ? colors.amber : ink;
  let end = 0;
  const pieces = written.split(FRACTION).map((piece, index) => {
    if (!piece.trim()) return null;
    const marks = index % 2 ? stacked(piece, size, color) : run(piece.trim(), ORIGIN, size, color);
    const { width } = boundsOf(marks);
    end += width + (end && size * (piece.startsWith(' ') ? 0.25 : 0.12));
    return moved(marks, [end - width / 2, 0]);
  });
  return moved(pieces, along(center, [-end / 2, 0]));
}

export const labelSize = (text, size) =>
  text == null || text === '' ? { width: 0, height: 0 } : boundsOf(label(text, ORIGIN, size));

export const widestLabel = (texts, size) =>
  Math.max(0, ...texts.map((text) => labelSize(text, size).width));

export const tallestLabel = (texts, size) =>
  Math.max(0, ...texts.map((text) => labelSize(text, size).height));

/** A label that stands just clear of a point, in the given direction. Nothing, for no text. */
export function labelBeside(text, point, direction, size, ink) {
  if (text == null) return [];
  const { width, height } = labelSize(text, size);
  const clearance = 5 + (Math.abs(direction[0]) * width + Math.abs(direction[1]) * height) / 2;
  return label(text, along(point, direction, clearance), size, ink);
}

/** Sets a label on a plate, where a line has to pass behind it. */
export function onPlate(marks, fill = colors.card) {
  const { left, top, width, height } = boundsOf(marks);
  return [rectangle([left - 2, top - 1], [width + 4, height + 2], { fill }, 5), marks];
}
