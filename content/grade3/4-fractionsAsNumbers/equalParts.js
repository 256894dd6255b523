import { capitalize, count, level, list } from '../../kit/index.js';
import {
  fraction,
  nameTheParts,
  pieceName,
  SHAPES,
  shapes,
} from '../../templates/fractions/index.js';

const partsFor = (random, difficulty) =>
  random.pick(level(difficulty, [2, 3, 4], [4, 6, 8], [3, 4, 6]));

function nameOnePart(random, difficulty) {
  const shape = random.pick(SHAPES);
  if (difficulty < 3) {
    const parts = partsFor(random, difficulty);
    return {
      prompt: `What fraction of the ${shape} is filled in?`,
      figure: shapes(shape, [{ parts, filled: [random.int(0, parts - 1)] }]),
      ...nameTheParts(fraction(1, parts), 'Count all the parts, the filled one too.'),
    };
  }
  const [parts, cuts] = random.pick([
    [2, 2],
    [2, 3],
    [2, 4],
    [3, 2],
    [4, 2],
  ]);
  const total = parts * cuts;
  return {
    prompt: `Cut each part into ${cuts} equal pieces. What fraction of the whole ${shape} is one new piece?`,
    figure: shapes(shape, [{ parts }]),
    ...nameTheParts(
      fraction(1, total),
      `Each of the ${parts} parts becomes ${cuts}: ${parts} × ${cuts} = ${total}.`,
    ),
    mistakes: { miscountsTheShares: [`1/${cuts}`, `1/${parts + cuts}`] },
  };
}

const SHARED = ['pizza', 'pie', 'melon', 'sandwich', 'waffle', 'sheet of paper', 'ball of clay'];

function fairShareStory(random, difficulty) {
  const who = random.person();
  const thing = random.pick(SHARED);
  const shares = random.pick(level(difficulty, [2, 3, 4, 6], [3, 4, 6, 8], [6, 8]));
  const share = fraction(1, shares);
  if (difficulty === 1) {
    return {
      story: true,
      prompt: `${who} cuts a ${thing} into ${shares} equal pieces. What fraction of it is one piece?`,
      ...nameTheParts(share, `The ${thing} is the whole.`),
    };
  }
  const cousins = difficulty === 3 ? random.int(2, shares - 3) : 0;
  const friends = shares - cousins - 1;
  const party = [who, `${friends} friends`, cousins && `${cousins} cousins`].filter(Boolean);
  const heads = [1, friends, cousins].filter(Boolean).join(' + ');
  return {
    story: true,
    prompt: `${list(party)} share one ${thing} equally. What fraction of it does each child get?`,
    ...nameTheParts(share, `Count ${who} too: ${heads} = ${shares} children.`),
    mistakes: {
      miscountsTheShares: [`1/${shares - 1}`, `1/${friends}`],
      swapsTopAndBottom: `${shares}/1`,
    },
  };
}

const box = (left, right, height) => [
  [left, 0],
  [right, 0],
  [right, height],
  [left, height],
];

function partOfAnArea(random, difficulty) {
  const parts = partsFor(random, difficulty);
  const width = level(difficulty, 1, 1, 2);
  const height = random.int(2, 4);
  const columns = parts * width;
  const left = width * random.int(0, parts - 1);
  const [small, large] = [width * height, columns * height];
  return {
    prompt: 'The filled part is 1/? of the area of the whole rectangle. What number is missing?',
    figure: {
      type: 'drawing',
      grid: [columns, height],
      polygons: [
        { points: box(0, columns, height), fill: 'none' },
        { points: box(left, left + width, height), fill: 'solid' },
      ],
      alt: `A rectangle of ${height} rows and ${columns} columns of squares, with ${count(width, 'column')} filled in.`,
    },
    answer: parts,
    steps: [
      `The filled part covers ${small} squares, and the whole rectangle covers ${large}.`,
      `${parts} × ${small} = ${large}, so ${parts} parts of that size make the whole. One is 1/${parts}.`,
    ],
    mistakes: { comparesPartWithRest: parts - 1, miscountsTheShares: [columns, large] },
  };
}

function pickEqualParts(random, difficulty) {
  const parts = random.pick(level(difficulty, [2, 3, 4], [3, 4, 6], [3, 4, 6]));
  const shape = random.pick(['bar', 'circle']);
  const hasFill = difficulty === 3;
  const cut = (sizes) => shapes(shape, [{ parts: sizes, filled: hasFill ? 1 : 0 }]);
  return {
    prompt: hasFill
      ? `Which ${shape} has 1/${parts} of its area filled in?`
      : `Which ${shape} is cut into ${pieceName(parts)}?`,
    answer: cut(parts),
    tiles: [cut(parts + 1), cut(parts === 2 ? 4 : parts - 1)],
    steps: [
      `${capitalize(pieceName(parts))} are ${parts} parts of the same size.`,
      `Find the ${shape}s with ${parts} parts, and pick the one whose parts are all equal.`,
    ],
    mistakes: {
      ignoresEqualParts: cut([...Array(parts - 1).fill(1), 3]),
      comparesPartWithRest: hasFill && cut(parts + 1),
    },
  };
}

export default {
  title: 'Equal parts of a whole',
  standards: ['3.G.A.2', '3.NF.A.1'],
  kinds: { nameOnePart, fairShareStory, partOfAnArea, pickEqualParts },
  weights: { partOfAnArea: 0.8, pickEqualParts: 0.7 },
};
