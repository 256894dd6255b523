import { roughValue, runningTotals } from '@tenleaf/rules/figures/reading';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import { placeLabels, spotsBeside } from '../parts/placeLabels';
import { boxFaces, boxPoints } from './oblique';

/** The edges that can carry a box's length, depth and height, each running with its outside on the left. */
function labelledEdges(at, isFirst, isLast) {
  return [
    [
      [at(1, 0, 0), at(0, 0, 0)],
      [at(0, 1, 1), at(1, 1, 1)],
    ],
    [isLast && [at(1, 1, 0), at(1, 0, 0)], [at(0, 0, 1), at(0, 1, 1)]],
    [isFirst && [at(0, 0, 0), at(0, 0, 1)], [at(1, 1, 1), at(1, 1, 0)]],
  ].map((edges) => edges.filter(Boolean));
}

export default function Boxes({ figure: { boxes }, box }) {
  const sizes = boxes.map(({ size }) => size.map(roughValue));
  const starts = runningTotals(sizes.map(([length]) => length));
  const longest = Math.max(starts.at(-1), ...sizes.flat());
  const marks = fitted(box, [30, 300], (extent) => {
    const finders = sizes.map((size, index) =>
      boxPoints([starts[index], 0, 0], size, extent / longest),
    );
    const requests = boxes.flatMap(({ labels = [] }, index) => {
      const edges = labelledEdges(finders[index], index === 0, index === boxes.length - 1);
      return labels.map((text, axis) => ({
        text,
        spots: edges[axis].flatMap((edge) => spotsBeside(...edge)),
      }));
    });
    return placeLabels(
      finders.map((at) => boxFaces(at)),
      requests,
      box.largeFont,
    );
  });
  return <Canvas marks={marks} box={box} />;
}
