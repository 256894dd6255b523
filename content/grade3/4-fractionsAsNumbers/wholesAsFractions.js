import { count, level, range } from '../../kit/index.js';
import { fractionLine, pieceName, piecesOf, shapes } from '../../templates/fractions/index.js';

function drawWholes(random, difficulty) {
  const bottom = random.pick(level(difficulty, [2, 3, 4, 6], [2, 3, 4], [3, 4, 6, 8]));
  const whole = random.int(...level(difficulty, [1, 2], [3, 5], [3, 6]));
  return { whole, bottom, top: whole * bottom };
}

const eachWhole = (bottom) => `${piecesOf(bottom, bottom)} make 1 whole.`;

const countPieces = ({ whole, bottom, top }) => ({
  answer: top,
  steps: [eachWhole(bottom), `${whole} × ${bottom} = ${top}, so ${whole} = ${top}/${bottom}.`],
  mistakes: { misreadsWholeAsFraction: [whole, bottom], addsWholeToTop: whole + bottom },
});

function piecesInWholes(random, difficulty) {
  const drawn = drawWholes(random, difficulty);
  const { whole, bottom } = drawn;
  const shape = random.pick(['circle', 'square']);
  // At difficulty 3 only the first whole is cut, so the pieces can't simply be counted.
  const partsIn = (nth) => (difficulty === 3 && nth > 1 ? 1 : bottom);
  return {
    prompt: `Each ${shape} is 1 whole.\n${whole} = ?/${bottom}`,
    figure: shapes(
      shape,
      range(1, whole).map((nth) => ({ parts: partsIn(nth), filled: partsIn(nth) })),
    ),
    ...countPieces(drawn),
  };
}

function cutUpStory(random, difficulty) {
  const drawn = drawWholes(random, difficulty);
  const { whole, bottom, top } = drawn;
  const who = random.person();
  const fruit = random.thing('fruit');
  const opening = `${who} cuts ${count(whole, fruit)} into ${pieceName(bottom)}`;
  const solution = countPieces(drawn);
  if (difficulty < 3) {
    return {
      story: true,
      prompt: `${opening}. How many pieces does ${who.they} have?`,
      ...solution,
    };
  }
  const given = random.int(2, bottom + 1);
  return {
    story: true,
    prompt: `${opening} and gives away ${given} pieces. How many pieces does ${who.they} have now?`,
    answer: top - given,
    steps: [...solution.steps, `Take away the pieces given: ${top} − ${given} = ${top - given}.`],
    mistakes: { stopsAfterOneStep: top },
  };
}

function fractionToWhole(random, difficulty) {
  const drawn = drawWholes(random, difficulty);
  const overOne = difficulty === 2 && random.chance(0.4);
  const { whole } = drawn;
  const [top, bottom] = overOne ? [whole, 1] : [drawn.top, drawn.bottom];
  return {
    prompt: `What whole number is it?\n${top}/${bottom} = ?`,
    figure: difficulty === 1 && fractionLine(bottom, 3),
    answer: whole,
    steps: overOne
      ? [
          'A bottom number of 1 means that each piece is a whole.',
          `There are ${top} of them, so ${top}/1 = ${whole}.`,
        ]
      : [eachWhole(bottom), `${top} ÷ ${bottom} = ${whole}, so ${top}/${bottom} = ${whole}.`],
    mistakes: { misreadsWholeAsFraction: [top, 1] },
  };
}

function pickTheWhole(random, difficulty) {
  const { whole, bottom, top } = drawWholes(random, difficulty);
  const overOne = difficulty === 2;
  return {
    prompt: `Which fraction is equal to ${whole}?`,
    answer: overOne ? `${whole}/1` : `${top}/${bottom}`,
    tiles: [
      `${whole}/${bottom}`,
      `1/${top}`,
      `${whole + bottom}/${bottom}`,
      `${top + bottom}/${bottom}`,
    ],
    steps: overOne
      ? [
          'A whole that is not cut has 1 part, so the bottom number is 1.',
          `There are ${whole} wholes: ${whole}/1.`,
        ]
      : countPieces({ whole, bottom, top }).steps,
    mistakes: {
      misreadsWholeAsFraction: whole === 1 ? `${bottom}/1` : `${whole}/${whole}`,
      swapsTopAndBottom: overOne ? `1/${whole}` : `${bottom}/${top}`,
    },
  };
}

export default {
  title: 'Whole numbers as fractions',
  standards: ['3.NF.A.3'],
  kinds: { piecesInWholes, cutUpStory, fractionToWhole, pickTheWhole },
  weights: { pickTheWhole: 0.5 },
};
