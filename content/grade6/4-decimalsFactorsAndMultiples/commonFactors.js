import { level, list } from '../../kit/index.js';
import { factorPairs, factorsOf } from '../../templates/division/factors.js';
import { drawWithCommonFactor, withNumbers } from './sharedFactors.js';

const kind = withNumbers((random, difficulty) =>
  drawWithCommonFactor(
    random,
    ...level(
      difficulty,
      [
        [2, 3, 4, 5],
        [2, 5],
      ],
      [
        [4, 6, 8, 9],
        [2, 7],
      ],
      [
        [12, 14, 15, 16, 18],
        [2, 5],
      ],
    ),
  ),
);

const findGreatest = ({ numbers, factor, multiple }, lead) => ({
  answer: factor,
  steps: [
    lead,
    ...numbers.map((number) => `The factors of ${number} are ${list(factorsOf(number))}.`),
    `The greatest one in both lists is ${factor}.`,
  ],
  mistakes: { settlesForSmallerFactor: factorsOf(factor).slice(1), swapsGcfAndLcm: multiple },
});

const greatestCommonFactor = kind((drawn) => ({
  prompt: `What is the greatest common factor of ${list(drawn.numbers)}?`,
  ...findGreatest(drawn),
}));

const SETS = [
  ['roses', 'tulips', 'bunches'],
  ['pencils', 'erasers', 'kits'],
  ['apples', 'pears', 'baskets'],
  ['red beads', 'blue beads', 'bracelets'],
];

const matchingSetsStory = kind((drawn, random, difficulty) => {
  const {
    numbers: [first, second],
    factor,
    multipliers: [inEach],
  } = drawn;
  const [these, those, sets] = random.pick(SETS);
  const opening = `${random.person()} uses all ${first} ${these} and ${second} ${those} to make as many matching ${sets} as possible.`;
  const solution = findGreatest(
    drawn,
    `The number of ${sets} must divide both ${first} and ${second}.`,
  );
  if (difficulty < 3)
    return { story: true, prompt: `${opening} How many ${sets} is that?`, ...solution };
  return {
    story: true,
    prompt: `${opening} How many ${these} are in each?`,
    answer: inEach,
    steps: [
      ...solution.steps.slice(1),
      `Share the ${these} among ${factor} ${sets}: ${first} ÷ ${factor} = ${inEach}.`,
    ],
    mistakes: {
      stopsAfterOneStep: factor,
      settlesForSmallerFactor: factorsOf(factor)
        .slice(1)
        .map((smaller) => first / smaller),
    },
  };
});

const factorOut = kind(({ numbers, factor, multipliers }, _, difficulty) => {
  const [left, right] = multipliers;
  const hidesFactor = difficulty > 1;
  const [outside, last] = hidesFactor ? ['?', right] : [factor, '?'];
  return {
    prompt: `${numbers.join(' + ')} = ${outside} × (${left} + ${last})`,
    figure: difficulty < 3 && {
      type: 'areaModel',
      rows: [outside],
      columns: [left, last],
      cells: [numbers],
    },
    answer: hidesFactor ? factor : right,
    steps: [
      `Both parts have a factor of ${factor}: ${numbers[0]} = ${factor} × ${left} and ${numbers[1]} = ${factor} × ${right}.`,
      `Take it outside the parentheses: ${numbers.join(' + ')} = ${factor} × (${left} + ${right}).`,
    ],
    mistakes: hidesFactor
      ? { settlesForSmallerFactor: factorsOf(factor).slice(1) }
      : { distributesToFirstOnly: numbers[1] },
  };
});

export default {
  title: 'Greatest common factor',
  standards: ['6.NS.B.4'],
  kinds: { greatestCommonFactor, factorOut, matchingSetsStory, factorPairs },
  weights: { factorPairs: 0.4 },
};
