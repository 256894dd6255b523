import { level, list, sum } from '../../kit/index.js';

/** The surface area of a box, worked through. */
export function boxSurface([length, width, height]) {
  const pairs = [
    [length, width],
    [length, height],
    [width, height],
  ];
  const areas = pairs.map(([one, other]) => one * other);
  return {
    answer: 2 * sum(areas),
    steps: [
      `The faces come in 3 matching pairs: ${list(pairs.map((pair, index) => `${pair.join(' × ')} = ${areas[index]}`))}.`,
      `2 × (${areas.join(' + ')}) = ${2 * sum(areas)}`,
    ],
    mistakes: { countsVisibleFaces: sum(areas), swapsVolumeAndSurface: length * width * height },
  };
}

export function anyBoxSize(random, difficulty) {
  const length = random.int(...level(difficulty, [3, 5], [5, 8], [8, 12]));
  const shorter = () => random.int(Math.ceil(length * 0.4), length - 1);
  return [length, shorter(), shorter()];
}
