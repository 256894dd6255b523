import { exact, level, plural } from '../../kit/index.js';
import {
  anyOf,
  carryOn,
  expressionOf,
  not,
  pairs,
  posing,
  shortUnit,
  tapeOf,
  tapePart,
  twoStepStory,
} from '../../templates/calculations/index.js';
import {
  addition,
  areAlike,
  areRelated,
  areUnrelated,
  fraction,
  FRACTION_PAD,
  fractions,
  mixedNumbers,
  needsATrade,
  subtraction,
  wholeNumber,
  wholes,
} from '../../templates/fractions/index.js';

const parts = pairs(
  addition,
  [fractions([2, 3, 4, 5]), fractions([4, 6, 8, 10]), areRelated],
  [fractions([2, 3, 4]), fractions([3, 4, 5, 6]), areUnrelated],
  [fractions([4, 5, 6, 8]), fractions([3, 8, 9, 10, 12]), areUnrelated],
);

const amountsUsed = pairs(
  addition,
  [fractions([2, 4]), fractions([4, 8]), areRelated],
  [mixedNumbers([2, 3, 4], 1, 2), fractions([4, 6, 8]), areRelated],
  [mixedNumbers([2, 3, 4], 1, 3), mixedNumbers([3, 5, 6], 1, 2), areUnrelated],
);

const takeFrom = (used, start) => subtraction(start, used);
const restOfOne = carryOn(parts, wholes(1, 1), takeFrom);
const enoughFor = (random, { result }) => wholeNumber(result.whole + random.int(2, 4));

const whatIsLeftStory = twoStepStory([
  {
    work: restOfOne,
    reasons: ['Add the two parts', 'Take them from 1 whole'],
    scenes: [
      [
        null,
        '{who} plants beans in {a} of a garden and peas in {b} of it. What fraction of the garden is left?',
      ],
      [
        null,
        '{who} reads {a} of a book on Monday and {b} of the book on Tuesday. What fraction of the book is left?',
      ],
      [
        null,
        '{who} paints {a} of a wall and {friend} paints {b} of the wall. What fraction of the wall is left?',
      ],
    ],
  },
  {
    work: carryOn(amountsUsed, enoughFor, takeFrom),
    reasons: ['Add the two amounts', 'Take that from the total'],
    scenes: [
      [
        'cup',
        '{who} has {C} of flour. {They} uses {A} for bread and {B} for muffins. How much is left?',
      ],
      [
        'mile',
        'A trail is {C} long. {who} hikes {A} before lunch and {B} after. How much of the trail is left, in miles?',
      ],
    ],
  },
]);

function thirdPartOfTape(random, difficulty) {
  const { numbers, workings: [known, rest] = [] } = restOfOne(random, difficulty) ?? {};
  if (!rest) return null;
  const [first, second, whole] = numbers;
  return {
    prompt: 'The three parts make 1 whole. What is the missing part?',
    figure: tapeOf(
      random.shuffle([tapePart(first), tapePart(second), tapePart(rest.answer, '?')]),
      whole,
    ),
    answer: rest.answer,
    keys: FRACTION_PAD,
    steps: [...known.steps, `Take that from 1 whole: ${rest.rewritten} = ${rest.answer}.`],
    mistakes: {
      stopsAfterOneStep: known.answer,
      addsTopsAndBottoms: exact(1).sub(exact(known.mistakes.addsTopsAndBottoms)),
    },
  };
}

const LOGS = [
  ['mile', 'walked'],
  ['hour', 'read'],
  ['mile', 'biked'],
  ['hour', 'practiced'],
];

const logged = [
  [fractions([2, 4]), fractions([2, 4, 8]), areRelated],
  [mixedNumbers([2, 3, 4], 1, 2), fractions([2, 3, 4, 6]), not(areAlike)],
  [mixedNumbers([2, 3, 4, 6], 2, 3), mixedNumbers([3, 4, 5], 1, 1), areUnrelated, needsATrade],
];

const readTheLog = posing((working, { random }) => {
  const [unit, did] = random.pick(LOGS);
  const days = ['Monday', 'Tuesday', 'Friday'];
  const asked = days.toSpliced(random.int(0, 2), 1);
  const [one, other] = working.sign === '+' ? asked : random.shuffle(asked);
  const entries = { [one]: working.first, [other]: working.second };
  const spare = mixedNumbers([2, 3, 4], 0, 2)(random);
  const who = random.person();
  const question =
    working.sign === '+'
      ? `How many ${plural(unit)} on ${one} and ${other} together?`
      : `How many more ${plural(unit)} on ${one} than on ${other}?`;
  return {
    story: true,
    prompt: `${who} lists the ${plural(unit)} ${who.they} ${did}. ${question}`,
    figure: { type: 'table', header: days, rows: [days.map((day) => `${entries[day] ?? spare}`)] },
    unit: shortUnit(unit),
    lead: `Use only ${one} and ${other}: ${expressionOf(working)}.`,
  };
});

function estimate(random, difficulty) {
  const nearWhole = (least, most) => {
    const bottom = random.pick(level(difficulty, [6, 8, 10], [5, 8, 9, 12], [9, 10, 12, 16]));
    const gap = random.int(1, difficulty === 3 ? 2 : 1);
    return fraction(random.chance(0.7) ? bottom - gap : gap, bottom, random.int(least, most));
  };
  const first = nearWhole(...level(difficulty, [1, 2], [5, 8], [11, 19]));
  const second = nearWhole(...level(difficulty, [1, 2], [1, 3], [4, 8]));
  const direction = difficulty > 1 && random.chance() ? -1 : 1;
  const sign = direction > 0 ? '+' : '−';
  const [left, right] = [first, second].map(({ value }) => value.round().valueOf());
  const answer = left + direction * right;
  return {
    prompt: `Estimate by rounding each number to the nearest whole.\n${first} ${sign} ${second}`,
    answer,
    steps: [
      `${first} is close to ${left}, and ${second} is close to ${right}.`,
      `${left} ${sign} ${right} = ${answer}`,
    ],
    mistakes: { roundsFractionsDown: first.whole + direction * second.whole },
  };
}

export default {
  title: 'Estimate and solve problems',
  standards: ['5.NF.A.2'],
  kinds: {
    whatIsLeftStory,
    readTheLog: readTheLog(anyOf(pairs(addition, ...logged), pairs(subtraction, ...logged))),
    thirdPartOfTape,
    estimate,
  },
};
