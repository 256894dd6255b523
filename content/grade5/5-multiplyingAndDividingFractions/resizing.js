import { count, exact, gcd, level, list, mixed, range } from '../../kit/index.js';
import { tell } from '../../templates/calculations/index.js';
import {
  fraction,
  FRACTION_PAD,
  fractionLine,
  mixedNumbers,
  twoTapes,
  wholes,
} from '../../templates/fractions/index.js';

const SIGNS = ['<', '=', '>'];
const RELATIONS = ['less than', 'equal to', 'greater than'];

/** A factor near 1. Its `side` is 0, 1 or 2 for under, at or over 1. */
function drawFactor(random, difficulty, side = random.int(0, 2)) {
  const bottom = random.pick(level(difficulty, [3, 4, 5], [5, 6, 8, 10], [9, 11, 12, 15, 16]));
  return { ...fraction(bottom + (side - 1) * random.int(1, 2), bottom), side };
}

const drawAmount = (random, difficulty) =>
  level(difficulty, wholes(4, 12), wholes(24, 95), mixedNumbers([3, 5, 7, 8], 0, 4))(random);

const effectOf = (factor, amount) =>
  `${factor} is ${RELATIONS[factor.side]} 1, so ${factor} × ${amount} is ${RELATIONS[factor.side]} ${amount}.`;

function predictTheSign(random, difficulty) {
  const factor = drawFactor(random, difficulty);
  const amount = drawAmount(random, difficulty);
  return {
    prompt: `Choose the sign without multiplying.\n${factor} × ${amount} ? ${amount}`,
    figure:
      difficulty === 1 &&
      fractionLine(factor.bottom, 2, { points: [{ at: `${factor}`, label: `${factor}` }] }),
    choices: SIGNS,
    answer: SIGNS[factor.side],
    steps: [`Multiplying by 1 would leave ${amount} as it is.`, effectOf(factor, amount)],
    mistakes: { thinksProductIsBigger: '>', thinksFractionsShrink: '<' },
  };
}

function countTheShrinkers(random, difficulty) {
  const amount = drawAmount(random, difficulty);
  const factors = range(1, level(difficulty, 3, 4, 4)).map(() => drawFactor(random, difficulty));
  const onSide = (side) => factors.filter((factor) => factor.side === side);
  const side = random.pick([0, 2]);
  const wanted = onSide(side);
  if (new Set(factors.map(String)).size < factors.length || onSide(1).length > 1 || !wanted.length)
    return null;
  return {
    prompt: `${amount} is multiplied by each of these. How many of the products are ${RELATIONS[side]} ${amount}?\n${factors.join(', ')}`,
    answer: wanted.length,
    steps: [
      `A product is ${RELATIONS[side]} ${amount} when the other factor is ${RELATIONS[side]} 1.`,
      `Look for a numerator ${RELATIONS[side]} its denominator: ${list(wanted)}. That makes ${wanted.length}.`,
    ],
    mistakes: {
      thinksProductIsBigger: side ? factors.length : 0,
      thinksFractionsShrink: side ? 0 : factors.length,
    },
  };
}

function chooseTheNumerator(random, difficulty) {
  const { bottom, side } = drawFactor(
    random,
    difficulty,
    difficulty === 1 ? 1 : random.pick([0, 2]),
  );
  const amount = drawAmount(random, difficulty);
  const answer = bottom + side - 1;
  const question = [
    'is the greatest whole number that',
    'whole number',
    'is the least whole number that',
  ];
  return {
    prompt: `What ${question[side]} makes it true?\n?/${bottom} × ${amount} ${SIGNS[side]} ${amount}`,
    answer,
    steps: [
      `The product is ${RELATIONS[side]} ${amount}, so the first factor must be ${RELATIONS[side]} 1.`,
      `1 = ${bottom}/${bottom}, so the ${side === 1 ? '' : 'closest '}numerator that works is ${answer}.`,
    ],
    mistakes:
      side === 1
        ? { misreadsWholeAsFraction: 1 }
        : { stopsAfterOneStep: bottom, flipsComparisonSign: bottom + 1 - side },
  };
}

const RESIZED = [
  ['inch', 'A photo is {B} wide. {who} prints it {a} times as wide. How wide is the print?'],
  [
    'foot',
    '{who} throws a ball {B}. {friend} throws it {a} times as far. How far does {friend} throw it?',
  ],
  ['cup', 'A soup takes {B} of water. A stew takes {a} times as much. How many cups is that?'],
];

function resizeStory(random, difficulty) {
  const factor = drawFactor(random, Math.min(difficulty, 2), random.pick([0, 2]));
  const { top, bottom } = factor;
  if (gcd(top, bottom) > 1) return null;
  const part = exact(
    level(difficulty, random.int(2, 3), random.int(2, 4), `${random.int(1, 3)} 1/2`),
  );
  const [amount, answer] = [bottom, top].map((parts) => mixed(part.mul(parts)));
  const told = tell(random, random.pick(RESIZED), [factor, amount]);
  return {
    ...told,
    figure: difficulty < 3 && twoTapes([bottom, amount], [top, '?']),
    answer,
    keys: FRACTION_PAD,
    steps: [
      effectOf(factor, amount),
      `One part is ${amount} ÷ ${bottom} = ${mixed(part)}.`,
      `Take ${count(top, 'part')}: ${top} × ${mixed(part)} = ${answer}.`,
    ],
    mistakes: { ignoresTheNumerator: mixed(part), flipsWhenMultiplying: mixed(amount, factor) },
  };
}

export default {
  title: 'Multiplying resizes a number',
  standards: ['5.NF.B.5'],
  kinds: { predictTheSign, resizeStory, chooseTheNumerator, countTheShrinkers },
  weights: { countTheShrinkers: 0.7 },
};
