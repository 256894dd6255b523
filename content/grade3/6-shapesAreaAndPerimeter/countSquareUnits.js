import { level, range, sum } from '../../kit/index.js';
import { rectangleOutline } from '../../templates/geometry/outlines.js';
import { anyUnit, onGrid } from '../../templates/geometry/rectangles.js';

function gridArea(random, difficulty) {
  const widths = range(1, level(difficulty, 2, 3, 4))
    .map(() => random.int(2, level(difficulty, 5, 7, 9)))
    .sort((one, other) => other - one);
  const stairs = widths.flatMap((width, row) => [
    width !== widths[row - 1] && [width, row],
    width !== widths[row + 1] && [width, row + 1],
  ]);
  const unit = anyUnit(random);
  return {
    prompt: `Each square is 1 ${unit}². What is the area of the shape?`,
    figure: onGrid({ points: [[0, 0], ...stairs.filter(Boolean), [0, widths.length]] }),
    unit: `${unit}²`,
    answer: sum(widths),
    steps: [
      'Area is the number of squares inside. Count each row, from the bottom.',
      `${widths.join(' + ')} = ${sum(widths)}`,
    ],
    mistakes: {
      givesPerimeterForArea: 2 * (widths[0] + widths.length),
      fillsInTheGap: widths[0] * widths.length,
    },
  };
}

function compareAreas(random, difficulty) {
  const sizes = [0, 1].map(() => [
    random.int(2, level(difficulty, 3, 4, 5)),
    random.int(level(difficulty, 1, 2, 3), level(difficulty, 3, 4, 5)),
  ]);
  const [larger, smaller] = sizes.map(([width, height]) => width * height);
  if (larger <= smaller) return null;
  return {
    prompt: 'How many more square units does A cover than B?',
    figure: onGrid(
      { points: rectangleOutline(...sizes[0]), label: 'A' },
      { points: rectangleOutline(...sizes[1], [sizes[0][0] + 1, 0]), label: 'B', color: 'sky' },
    ),
    answer: larger - smaller,
    steps: [
      `A covers ${larger} squares, and B covers ${smaller}.`,
      `${larger} − ${smaller} = ${larger - smaller}`,
    ],
    mistakes: { stopsAfterOneStep: larger, addsInsteadOfSubtracting: larger + smaller },
  };
}

function partOfTheArea(random, difficulty) {
  const parts = random.pick(level(difficulty, [2, 3, 4], [4, 6, 8], [6, 8]));
  const filled = difficulty === 3 ? random.int(2, parts - 1) : 1;
  return {
    prompt: 'What fraction of the area is filled in?',
    figure: {
      type: 'fractions',
      shape: 'square',
      wholes: [{ parts, filled: random.sample(range(0, parts - 1), filled).sort() }],
    },
    keys: ['fraction'],
    answer: `${filled}/${parts}`,
    steps: [
      `The ${parts} parts have equal areas, so each is 1/${parts} of the whole.`,
      `With ${filled} filled in, that is ${filled}/${parts}.`,
    ],
    mistakes: {
      comparesPartWithRest: `${filled}/${parts - filled}`,
      namesTheOtherParts: `${parts - filled}/${parts}`,
    },
  };
}

function tilingStory(random, difficulty) {
  const [rows, each] = [
    random.int(2, level(difficulty, 3, 5, 6)),
    random.int(4, level(difficulty, 5, 8, 9)),
  ];
  const extra = difficulty === 3 ? random.int(2, each - 1) : 0;
  const tiles = rows * each + extra;
  return {
    story: true,
    prompt: `${random.person()} covers ${random.pick(['a porch', 'a path', 'a floor'])} with ${rows} rows of ${each} tiles${extra ? ` and ${extra} more tiles` : ''}. Each tile is 1 square foot. What is the area?`,
    unit: 'ft²',
    answer: tiles,
    steps: [
      `Count the tiles in the rows: ${range(each, rows * each, each).join(', ')}.`,
      extra && `${rows * each} + ${extra} = ${tiles}`,
      `${tiles} tiles cover ${tiles} square feet.`,
    ],
    mistakes: { addsInsteadOfMultiplying: rows + each + extra, stopsAfterOneStep: rows * each },
  };
}

export default {
  title: 'Count square units',
  standards: ['3.MD.C.5', '3.MD.C.6', '3.G.A.2'],
  kinds: { gridArea, compareAreas, tilingStory, partOfTheArea },
  weights: { gridArea: 1.5 },
};
