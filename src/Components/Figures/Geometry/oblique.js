import { colors } from '@/theme';
import { polygon } from '../parts/marks';
import { washed } from '../parts/paint';

/** Where a point in space is drawn: depth runs up and to the right, foreshortened. */
const project = ([x, depth, height], scale) => [
  (x + depth * 0.48) * scale,
  -(height + depth * 0.38) * scale,
];

/** Finds points of a box by their shares of its length, depth and height. */
export const boxPoints =
  (corner, size, scale) =>
  (...shares) =>
    project(
      corner.map((start, axis) => start + shares[axis] * size[axis]),
      scale,
    );

export const GLASS_FACES = [colors.mintWash, colors.line, colors.card].map((fill) => ({
  ...washed(),
  fill,
}));

/** The front, top and right faces of a box, in those paints. */
export const boxFaces = (at, paints = GLASS_FACES) =>
  [
    [at(0, 0, 0), at(1, 0, 0), at(1, 0, 1), at(0, 0, 1)],
    [at(0, 0, 1), at(1, 0, 1), at(1, 1, 1), at(0, 1, 1)],
    [at(1, 0, 0), at(1, 1, 0), at(1, 1, 1), at(1, 0, 1)],
  ].map((face, index) => polygon(face, paints[index]));
