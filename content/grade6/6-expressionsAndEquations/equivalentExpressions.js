import { level } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { pickLetter, smallNumber } from '../../templates/expressions/letters.js';
import { sumFact, timesFact } from '../../templates/multiplication/working.js';

/** factor(inner·letter + constant), written both ways. */
function drawProduct(random, difficulty) {
  const letter = pickLetter(random);
  const [factor, constant] = [1, 2].map(() => smallNumber(random, difficulty));
  const inner = difficulty === 3 ? random.int(2, 5) : 1;
  const term = `${inner > 1 ? inner : ''}${letter}`;
  const outerTerm = `${factor * inner}${letter}`;
  return {
    letter,
    factor,
    constant,
    term,
    outerTerm,
    grouped: `${factor}(${term} + ${constant})`,
    expanded: `${outerTerm} + ${factor * constant}`,
    steps: [
      `The ${factor} multiplies both terms in the parentheses.`,
      `${factor} × ${term} is ${outerTerm}, and ${timesFact(factor, constant)}.`,
    ],
  };
}

const findConstant = ({ factor, constant, steps }) => ({
  answer: factor * constant,
  steps,
  mistakes: { distributesToFirstOnly: constant, addsInsteadOfMultiplying: factor + constant },
});

function expand(random, difficulty) {
  const product = drawProduct(random, difficulty);
  const { factor, constant, term, outerTerm, grouped } = product;
  return {
    prompt: `${grouped} = ${outerTerm} + ?`,
    figure: difficulty < 3 && {
      type: 'areaModel',
      rows: [factor],
      columns: [term, constant],
      cells: [[outerTerm, '?']],
    },
    ...findConstant(product),
  };
}

function factorOut(random, difficulty) {
  const { factor, constant, term, outerTerm, expanded } = drawProduct(random, difficulty);
  return {
    prompt: `${expanded} = ${factor}(${term} + ?)`,
    figure: difficulty < 3 && {
      type: 'areaModel',
      rows: [factor],
      columns: [term, '?'],
      cells: [[outerTerm, factor * constant]],
    },
    answer: constant,
    steps: [
      `Taking out the factor ${factor} divides both terms by ${factor}.`,
      `${outerTerm} ÷ ${factor} is ${term}, and ${divideFact(factor * constant, factor)}.`,
    ],
    mistakes: {
      distributesToFirstOnly: factor * constant,
      subtractsInsteadOfDividing: factor * constant - factor,
    },
  };
}

function combineLikeTerms(random, difficulty) {
  const letter = pickLetter(random);
  const [first, second, constant] = [1, 2, 3].map(() => smallNumber(random, difficulty));
  const other = difficulty === 2 ? 1 : second;
  const expression = level(
    difficulty,
    `${first}${letter} + ${second}${letter}`,
    `${first}${letter} + ${constant} + ${letter}`,
    `${first}(${letter} + ${constant}) + ${second}${letter}`,
  );
  const bar = (length, color) => ({ parts: Array(length).fill({ label: letter, color }) });
  return {
    prompt: `Simplify this. What is the new coefficient of ${letter}?\n${expression}`,
    figure: difficulty === 1 && { type: 'tape', rows: [bar(first, 'mint'), bar(second, 'sky')] },
    answer: first + other,
    steps: [
      level(
        difficulty,
        false,
        `A lone ${letter} counts as 1${letter}.`,
        `Multiply out first: ${first}${letter} + ${first * constant} + ${second}${letter}.`,
      ),
      `Add only the terms with ${letter}. ${sumFact(first, other)}, so they make ${first + other}${letter}.`,
    ],
    mistakes: {
      forgetsLoneLetter: difficulty === 2 && first,
      combinesUnlikeTerms: difficulty > 1 && [
        first + other + constant,
        difficulty === 3 && first + other + first * constant,
      ],
    },
  };
}

function bundleStory(random, difficulty) {
  const product = drawProduct(random, difficulty);
  const { factor, constant, term, outerTerm, grouped } = product;
  const [holder, some, others] = random.pick([
    ['kit', 'beads', 'charms'],
    ['basket', 'apples', 'pears'],
    ['bouquet', 'roses', 'lilies'],
  ]);
  return {
    ...findConstant(product),
    story: true,
    prompt: `Each ${holder} has ${term} ${some} and ${constant} ${others}. Complete the expression for everything in ${factor} ${holder}s.\n${outerTerm} + ?`,
    steps: [`${factor} ${holder}s have ${grouped} in all.`, ...product.steps],
  };
}

function pickEquivalent(random, difficulty) {
  const { letter, factor, constant, term, outerTerm, grouped, expanded, steps } = drawProduct(
    random,
    difficulty,
  );
  return {
    prompt: `Which expression is equivalent?\n${grouped}`,
    answer: expanded,
    tiles: [],
    steps,
    mistakes: {
      distributesToFirstOnly: `${outerTerm} + ${constant}`,
      addsInsteadOfMultiplying: `${outerTerm} + ${factor + constant}`,
      combinesUnlikeTerms:
        random.chance() && `${parseInt(outerTerm, 10) + factor * constant}${letter}`,
      multipliesOnePart: `${term} + ${factor * constant}`,
    },
  };
}

export default {
  title: 'Equivalent expressions',
  standards: ['6.EE.A.3', '6.EE.A.4'],
  kinds: { expand, combineLikeTerms, factorOut, bundleStory, pickEquivalent },
};
