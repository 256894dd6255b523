import { upTo } from '@tenleaf/rules/figures/reading';
import { colors } from '@/theme';
import Canvas from '../parts/Canvas';
import { fitted } from '../parts/layout';
import { pen } from '../parts/paint';
import { boxFaces, boxPoints } from './oblique';

const FACES = [colors.mint, colors.text, colors.mintEdge].map((fill) => ({
  ...pen(colors.mintWash, 1.5),
  fill,
}));

export default function Cubes({ figure: { heights }, box }) {
  // Back to front, left to right and bottom up, so that nearer cubes cover farther ones.
  const corners = heights.flatMap((row, fromBack) =>
    row.flatMap((height, x) =>
      upTo(height).map((level) => [x, heights.length - 1 - fromBack, level]),
    ),
  );
  const heightAt = (x, depth) => heights[heights.length - 1 - depth]?.[x] ?? 0;
  const showing = corners.filter(
    ([x, depth, level]) =>
      Math.min(heightAt(x, depth) - 1, heightAt(x + 1, depth), heightAt(x, depth - 1)) <= level,
  );
  const marks = fitted(box, [6, 54], (scale) =>
    showing.map((corner) => boxFaces(boxPoints(corner, [1, 1, 1], scale), FACES)),
  );
  return <Canvas marks={marks} box={box} />;
}
