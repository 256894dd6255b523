import { gcd, level } from '../../kit/index.js';
import { divideFact } from '../division/working.js';
import { timesFact } from '../multiplication/working.js';

const PERCENTS = [
  [10, 20, 25, 50],
  [30, 40, 60, 70, 75, 80],
  [15, 35, 45, 65, 85],
];

/** A whole cut into equal `pieces` of `size`, of which the percent takes `taken`. */
export function drawPercent(random, difficulty, percents = level(difficulty, ...PERCENTS)) {
  const percent = random.pick(percents);
  const piecePercent = gcd(percent, 100);
  const [taken, pieces] = [percent / piecePercent, 100 / piecePercent];
  const size = random.int(...level(difficulty, [2, 9], [4, 12], pieces > 10 ? [3, 12] : [13, 35]));
  const [part, whole] = [taken * size, pieces * size];
  if (whole === 100) return drawPercent(random, difficulty, percents);
  return { percent, piecePercent, taken, pieces, size, part, whole };
}

/** The same, for a figure with room for only so many pieces. */
export const drawPercentInPieces = (random, difficulty, mostPieces) =>
  drawPercent(
    random,
    difficulty,
    PERCENTS[difficulty > 1 ? 1 : 0].filter((percent) => 100 / gcd(percent, 100) <= mostPieces),
  );

export const findPart = ({ percent, piecePercent, taken, pieces, size, part, whole }) => ({
  answer: part,
  steps: [
    `${piecePercent}% is 1/${pieces} of the whole: ${divideFact(whole, pieces)}.`,
    taken > 1 && `${percent}% is ${taken} times as much: ${timesFact(taken, size)}.`,
  ],
  mistakes: {
    treatsPercentAsAmount: percent,
    findsOtherPercent: whole - part,
    misplacesPercentPoint: part * 10,
    stopsAfterOneStep: size,
  },
});

export const findWhole = ({ percent, piecePercent, taken, pieces, size, part, whole }) => ({
  answer: whole,
  steps: [
    `${percent}% of the whole is ${part}.`,
    taken > 1 && `So ${piecePercent}% is ${divideFact(part, taken)}.`,
    `100% is ${pieces} times as much: ${timesFact(pieces, size)}.`,
  ],
  mistakes: {
    multipliesForWhole: (part * percent) / 100,
    findsOtherPercent: whole - part,
    treatsPercentAsAmount: part + 100 - percent,
  },
});

/** A bar for the part under a bar for the whole, cut into the same pieces. */
export const percentTape = ({ percent, taken, pieces }, partLabel, wholeLabel) => ({
  type: 'tape',
  rows: [
    { name: '100%', parts: Array(pieces).fill({}), total: wholeLabel },
    { name: `${percent}%`, parts: Array(taken).fill({}), total: partLabel },
  ],
});
