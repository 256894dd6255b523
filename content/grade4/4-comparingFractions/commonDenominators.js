import { lcm, level } from '../../kit/index.js';
import { chooseTheSign, compareStory } from '../../templates/calculations/index.js';
import {
  findTerm,
  fractions,
  renamed,
  RIVALS,
  shapes,
  unlikeFractions,
  wholesFor,
} from '../../templates/fractions/index.js';

function closestNumerator(random, difficulty) {
  const bound = fractions(level(difficulty, [2, 3, 4, 5], [3, 4, 5, 6], [3, 4, 5, 6, 8]))(random);
  const twin = renamed(
    bound,
    bound.bottom * random.int(...level(difficulty, [2, 2], [2, 3], [3, 5])),
  );
  const isAbove = random.chance();
  const step = isAbove ? 1 : -1;
  return {
    prompt: `What is the ${isAbove ? 'least' : 'greatest'} whole number that makes it true?\n?/${twin.bottom} ${isAbove ? '>' : '<'} ${bound}`,
    figure: difficulty < 3 && shapes('bar', [{ parts: twin.bottom }, ...wholesFor(bound)]),
    answer: twin.top + step,
    steps: [
      `Use the same denominator: ${bound} = ${twin}.`,
      `The numerator must be ${isAbove ? 'more' : 'less'} than ${twin.top}. The closest one is ${twin.top + step}.`,
    ],
    mistakes: {
      stopsAfterOneStep: twin.top,
      flipsComparisonSign: twin.top - step,
      comparesTopsOnly: bound.top + step,
    },
  };
}

function renameToCompare(random, difficulty) {
  const { numbers: [first, second] = [], picture } = unlikeFractions(random, difficulty, 2) ?? {};
  if (!first || first.bottom % second.bottom === 0 || first.value.equals(second.value)) return null;
  const twin = renamed(first, lcm(first.bottom, second.bottom));
  if ([first.bottom, second.bottom].includes(twin.top)) return null;
  const factor = twin.bottom / first.bottom;
  return {
    prompt: `Get ready to compare ${first} with ${second}.\n${first} = ?/${twin.bottom}`,
    figure: difficulty === 1 && picture,
    ...findTerm({ known: first, wanted: twin, factor, sign: '×' }),
  };
}

export default {
  title: 'Compare with a common denominator',
  standards: ['4.NF.A.2'],
  kinds: {
    chooseTheSign: chooseTheSign(unlikeFractions),
    closestNumerator,
    compareStory: compareStory(unlikeFractions, RIVALS),
    renameToCompare,
  },
  weights: { renameToCompare: 0.6 },
};
