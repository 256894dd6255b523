import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import { circle, line, moved, polygon } from '../parts/marks';
import { DASHED, pen } from '../parts/paint';
import { arcPoints, ORIGIN } from '../parts/vectors';
import { boxFaces, boxPoints, GLASS_FACES } from './oblique';

const [FRONT, TOP, SIDE] = GLASS_FACES;
const FOOTPRINTS = { box: [1.6, 0.9], prism: [1.4, 1.4] };
const HEIGHTS = { box: 0.75 };

const rim = (y, radius, from, to) => arcPoints([0, y], radius, from, to, 0.3);

/** The three edges that meet at the far bottom corner. */
const hiddenEdges = (at, top) =>
  [at(0, 0, 0), at(1, 1, 0), top].map((end) => line([at(0, 1, 0), end], DASHED));

const block = ({ at }) => [boxFaces(at), hiddenEdges(at, at(0, 1, 1))];

// Each solid stands on y = 0. `at` finds the points of the box around it.
const SOLIDS = {
  cube: block,
  box: block,
  pyramid: ({ at }) => [
    polygon([at(0, 0, 0), at(1, 0, 0), at(0.5, 0.5, 1)], FRONT),
    polygon([at(1, 0, 0), at(1, 1, 0), at(0.5, 0.5, 1)], SIDE),
    hiddenEdges(at, at(0.5, 0.5, 1)),
  ],
  prism: ({ at }) => [
    polygon([at(0, 0, 0), at(1, 0, 0), at(0.5, 0, 1)], FRONT),
    polygon([at(1, 0, 0), at(1, 1, 0), at(0.5, 1, 1), at(0.5, 0, 1)], SIDE),
    hiddenEdges(at, at(0.5, 1, 1)),
  ],
  cylinder: ({ radius, height }) => [
    polygon([...rim(0, radius, 180, 360), ...rim(-height, radius, 360, 180)], FRONT),
    polygon(rim(-height, radius, 0, 360), TOP),
  ],
  cone: ({ radius, height }) => [
    polygon([...rim(0, radius, 180, 360), [0, -height]], FRONT),
    line(rim(0, radius, 10, 170), DASHED),
  ],
  sphere: ({ height }) => [
    circle(ORIGIN, height * 0.6, FRONT),
    line(rim(0, height * 0.6, 180, 360), pen(colors.mint)),
    line(rim(0, height * 0.6, 10, 170), DASHED),
  ],
};

export default function Solid({ figure: { name, top }, box }) {
  const heightOf = (solidName) => HEIGHTS[solidName] ?? 1;
  const marks = fitted(box, [20, 160], (scale) => {
    const draw = (solidName) =>
      SOLIDS[solidName]({
        at: boxPoints([0, 0, 0], [...(FOOTPRINTS[name] ?? [1, 1]), heightOf(solidName)], scale),
        radius: scale * 0.45,
        height: scale * heightOf(solidName),
      });
    return [draw(name), top && moved(draw(top), [0, -scale * heightOf(name)])];
  });
  return <Canvas marks={marks} box={box} />;
}
