import { roughValue } from '@tenleaf/rules/figures/reading';
import { along, DOWN, LEFT, leftOf, ORIGIN, RIGHT, UP } from '../parts/vectors';
import Drawing from './Drawing';

/** A rectangular face, with labels for its bottom, right, top and left sides. */
const face = ([x, y], [width, height], color, sides) => ({
  points: [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ],
  color,
  sides,
});

// Each net is a flat drawing, with matching faces in one color.
const NETS = {
  box: ([length, width, height], texts) => ({
    polygons: [
      face([0, 0], [width, height], 'sky'),
      face([width + length, 0], [width, height], 'sky'),
      face([width, height], [length, width], 'lilac', [null, texts[1]]),
      face([width, -width], [length, width], 'lilac'),
      face([width, 0], [length, height], 'mint'),
      face([2 * width + length, 0], [length, height], 'mint', [texts[0], texts[2]]),
    ],
  }),

  pyramid([side, slant], texts) {
    const half = side / 2;
    const flap = (way) => ({
      points: [
        along(along(ORIGIN, way, half), leftOf(way), half),
        along(ORIGIN, way, half + slant),
        along(along(ORIGIN, way, half), leftOf(way), -half),
      ],
      color: 'sky',
    });
    const measured = {
      from: [half + slant, 0],
      to: [half, 0],
      dashed: true,
      rightAngle: true,
      label: texts[1],
    };
    return {
      polygons: [
        ...[UP, DOWN, LEFT, RIGHT].map(flap),
        face([-half, -half], [side, side], 'mint', [texts[0]]),
      ],
      lines: texts[1] ? [measured] : [],
    };
  },

  prism: ([rise, base, slope, length], texts) => ({
    polygons: [
      {
        points: [
          [0, 0],
          [base, 0],
          [0, -rise],
        ],
        color: 'sky',
      },
      {
        points: [
          [0, length],
          [base, length],
          [0, length + rise],
        ],
        color: 'sky',
      },
      face([-rise, 0], [rise, length], 'mint', [texts[0], null, null, texts[3]]),
      face([0, 0], [base, length], 'mint', [texts[1]]),
      face([base, 0], [slope, length], 'mint', [texts[2]]),
    ],
  }),
};

export default function Net({ figure, box }) {
  const texts = figure.size.map((edge) => (figure.unit ? `${edge} ${figure.unit}` : null));
  return <Drawing figure={NETS[figure.solid](figure.size.map(roughValue), texts)} box={box} />;
}
