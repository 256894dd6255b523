// Each template takes `sizes`: for each difficulty, the denominators of the finer fraction.
import { level, range } from '../../kit/index.js';
import { fractionLine, shapes } from './pictures.js';
import { fraction } from './written.js';

/** Two names for one amount. Past difficulty 1 the known one may be the finer of the two. */
function drawTwins(random, difficulty, sizes, splits = difficulty === 1 || random.chance()) {
  const fineBottom = random.pick(level(difficulty, ...sizes));
  const factor = random.pick(range(2, fineBottom - 1).filter((it) => fineBottom % it === 0));
  const coarse = fraction(random.int(1, fineBottom / factor - 1), fineBottom / factor);
  const fine = fraction(coarse.top * factor, fineBottom);
  if (difficulty === 3 && coarse.top === 1) return drawTwins(random, difficulty, sizes, splits);
  return splits
    ? { known: coarse, wanted: fine, factor, sign: '×' }
    : { known: fine, wanted: coarse, factor, sign: '÷' };
}

const TERM_NAMES = { top: 'numerator', bottom: 'denominator' };

/** The key, steps and mistakes for the missing term of the wanted twin. */
export function findTerm({ known, wanted, factor, sign }, term = 'top') {
  const given = term === 'top' ? 'bottom' : 'top';
  const change = (which) => `${known[which]} ${sign} ${factor} = ${wanted[which]}`;
  const shifted = known[term] + wanted[given] - known[given];
  return {
    answer: wanted[term],
    steps: [
      `See how the ${TERM_NAMES[given]} of ${known} changes: ${change(given)}.`,
      `Do the same to the ${TERM_NAMES[term]}: ${change(term)}.`,
      `So ${known} = ${wanted}.`,
    ],
    mistakes: {
      addsToMakeEquivalent: shifted > 0 && shifted,
      changesOneTerm: known[term],
      givesTheMultiplier: factor,
    },
  };
}

const twinShapes = (shape, { known, wanted }) =>
  shapes(shape, [{ parts: known.bottom, filled: known.top }, { parts: wanted.bottom }]);

export const matchTheShapes = (sizes) => (random, difficulty) => {
  const twins = drawTwins(random, difficulty, sizes);
  const shape = random.pick(['bar', 'circle']);
  return {
    prompt: `How many parts of the empty ${shape} make the same amount?\n${twins.known} = ?/${twins.wanted.bottom}`,
    figure: twinShapes(shape, twins),
    ...findTerm(twins),
  };
};

export const missingTerm = (sizes) => (random, difficulty) => {
  const twins = drawTwins(random, difficulty, sizes);
  const { known, wanted } = twins;
  const term = difficulty === 3 ? 'bottom' : 'top';
  const sides = [known, term === 'top' ? `?/${wanted.bottom}` : `${wanted.top}/?`];
  return {
    prompt: (difficulty === 1 ? sides : random.shuffle(sides)).join(' = '),
    ...findTerm(twins, term),
  };
};

export const renameThePoint = (sizes) => (random, difficulty) => {
  const twins = drawTwins(random, difficulty, sizes);
  const { known, wanted } = twins;
  if (known.bottom > 12) return null;
  const { steps, ...solution } = findTerm(twins);
  return {
    prompt: `Point A has more than one name. Complete this one.\n?/${wanted.bottom}`,
    figure: fractionLine(known.bottom, 1, { points: [{ at: `${known}`, label: 'A' }] }),
    steps: [`The line has ${known.bottom} equal spaces, and A is at ${known}.`, ...steps],
    ...solution,
  };
};

const FOODS = ['pizza', 'cake', 'melon', 'flatbread', 'pie'];

export const sameAmountStory = (sizes) => (random, difficulty) => {
  const twins = drawTwins(random, difficulty, sizes, true);
  const [who, friend] = random.people(2);
  const food = random.pick(FOODS);
  return {
    story: true,
    prompt: `${who} serves ${twins.known} of a ${food}. ${friend} cuts a same-size ${food} into ${twins.wanted.bottom} equal pieces. How many pieces must ${friend} serve to match ${who}?`,
    ...findTerm(twins),
  };
};

export const pickTheEquivalent = (sizes) => (random, difficulty) => {
  const { known, wanted, factor, sign } = drawTwins(random, difficulty, sizes);
  const shifted = known.top + wanted.bottom - known.bottom;
  return {
    prompt: `Which fraction is equal to ${known}?`,
    figure: difficulty === 1 && shapes('bar', [{ parts: known.bottom, filled: known.top }]),
    answer: `${wanted}`,
    tiles: [`${wanted.top + 1}/${wanted.bottom}`, `${wanted.top}/${wanted.bottom + 1}`],
    steps: [
      `${sign === '×' ? 'Multiply' : 'Divide'} the numerator and the denominator by the same number.`,
      `${known.top} ${sign} ${factor} = ${wanted.top} and ${known.bottom} ${sign} ${factor} = ${wanted.bottom}, so ${known} = ${wanted}.`,
    ],
    mistakes: {
      addsToMakeEquivalent: shifted > 0 && `${shifted}/${wanted.bottom}`,
      changesOneTerm: [`${known.top}/${wanted.bottom}`, `${wanted.top}/${known.bottom}`],
    },
  };
};
