import { level, plural } from '../../kit/index.js';
import { smallNumber } from '../../templates/expressions/letters.js';
import {
  drawFiller,
  valueOf,
  workExpression,
} from '../../templates/expressions/workedExpression.js';

/** Works an expression such as 3x + 2y for the letters' `values`. */
function substituteInto(expression, values) {
  const replaced = (text) => text.replace(/[a-z]/g, (letter) => values[letter]);
  const numeric = replaced(expression.replace(/(\d)(?=[a-z(])/g, '$1 × '));
  const solution = workExpression(numeric);
  const joined = replaced(expression).replace(/(\d)\(/g, '$1 × (');
  return (
    solution && {
      answer: solution.answer,
      steps: [`Swap each letter for its number: ${numeric}.`, ...solution.steps],
      mistakes: { joinsDigits: /\D/.test(joined) ? valueOf(joined) : joined, ...solution.mistakes },
    }
  );
}

function substitute(random, difficulty) {
  const shape = random.pick(
    level(
      difficulty,
      ['{a}x', '{a}x + {b}'],
      ['{N} − {a}x', '{a}(x + {b})', '{a}x − {b}'],
      ['{a}x^2 + {b}', '{a}x − {b}y', 'x^2 + {a}y'],
    ),
  );
  const expression = drawFiller(random, difficulty)(shape);
  const values = { x: smallNumber(random, difficulty), y: random.int(2, 6) };
  const solution = substituteInto(expression, values);
  const given = `x = ${values.x}${shape.includes('y') ? ` and y = ${values.y}` : ''}`;
  return solution && { prompt: `Find the value when ${given}.\n${expression} = ?`, ...solution };
}

function formulaStory(random, difficulty) {
  const [rate, hours] = [1, 2].map(() => smallNumber(random, difficulty));
  const fee = rate + random.int(1, 4 * difficulty);
  const expression = difficulty === 3 ? `${fee} + ${rate}(h − 1)` : `${rate}h + ${fee}`;
  return {
    story: true,
    prompt: `Renting a ${random.pick(['canoe', 'bike', 'sled', 'surfboard'])} for h hours costs ${expression} dollars. What does it cost for ${hours} hours?`,
    unit: '$',
    ...substituteInto(expression, { h: hours }),
  };
}

function perimeterWithLetters(random, difficulty) {
  const x = smallNumber(random, difficulty);
  const [times, extra] = [random.int(2, 3), random.int(1, 3)];
  const [width, widthLabel] =
    difficulty === 1 ? [x + extra + 1, `x + ${extra + 1}`] : [times * x, `${times}x`];
  const [height, heightLabel] = difficulty === 3 ? [x + extra, `x + ${extra}`] : [x, 'x'];
  return {
    prompt: `What is the perimeter of this rectangle when x = ${x}?`,
    figure: {
      type: 'drawing',
      polygons: [
        {
          points: [
            [0, 0],
            [width, 0],
            [width, height],
            [0, height],
          ],
          sides: [widthLabel, heightLabel, null, null],
        },
      ],
    },
    answer: 2 * (width + height),
    steps: [
      `Put ${x} in place of x. The long side is ${width} and the short side is ${height}.`,
      `There are two of each: 2 × (${width} + ${height}) = ${2 * (width + height)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: width + height,
      joinsDigits: difficulty > 1 && 2 * (Number(`${times}${x}`) + height),
    },
  };
}

function writeExpression(random, difficulty) {
  const [times, change] = random.sample([2, 3, 4, 5, 6, 7, 8], 2);
  const [one, other] = random.people(2);
  const items = plural(random.thing());
  const { words, meaning, ...tiles } = level(
    difficulty,
    {
      words: `${change} fewer than ${one}`,
      meaning: `Start from n and take ${change} away`,
      answer: `n − ${change}`,
      tiles: [`n ÷ ${change}`],
      mistakes: {
        reversesOrderOfWords: `${change} − n`,
        addsInsteadOfSubtracting: `n + ${change}`,
      },
    },
    {
      words: `${times} times as many, and then loses ${change}`,
      meaning: `${times} times as many is ${times}n. Then take ${change} away`,
      answer: `${times}n − ${change}`,
      tiles: [`${times}(n − ${change})`, `${change}n − ${times}`],
      mistakes: { reversesOrderOfWords: `${change} − ${times}n` },
    },
    {
      words: `${times} boxes, each with ${change} more ${items} than ${one} has`,
      meaning: `One box holds n + ${change}. All of that is multiplied by ${times}`,
      answer: `${times}(n + ${change})`,
      tiles: [`${change}(n + ${times})`],
      mistakes: {
        ignoresParentheses: `${times}n + ${change}`,
        addsInsteadOfMultiplying: `n + ${times + change}`,
      },
    },
  );
  return {
    story: true,
    prompt: `${one} has n ${items}. ${other} has ${words}. Which expression shows how many ${items} ${other} has?`,
    steps: [`The letter n stands for what ${one} has.`, `${meaning}: ${tiles.answer}.`],
    ...tiles,
  };
}

function nameThePart(random, difficulty) {
  const [first, second, constant] = random.sample([2, 3, 4, 5, 6, 7, 8, 9, 12, 15], 3);
  const coefficient = difficulty === 3 ? 1 : first;
  const terms = level(
    difficulty,
    [`${first}x`, constant],
    [`${first}x`, `${second}y`, constant],
    ['x', `${second}y`, constant],
  );
  const expression = random.shuffle(terms).join(' + ');
  if (difficulty < 3 && random.chance()) {
    return {
      prompt: `What is the constant term?\n${expression}`,
      answer: constant,
      steps: [
        'The constant is the term with no letter, so it never changes.',
        `Here that term is ${constant}.`,
      ],
      mistakes: { mixesExpressionParts: first },
    };
  }
  return {
    prompt: `What is the coefficient of x?\n${expression}`,
    answer: coefficient,
    steps: [
      'A coefficient is the number that multiplies a letter.',
      `The term ${terms[0]} means ${coefficient} × x, so the coefficient is ${coefficient}.`,
    ],
    mistakes: { mixesExpressionParts: constant, forgetsLoneLetter: difficulty === 3 && '0' },
  };
}

export default {
  title: 'Letters for numbers',
  standards: ['6.EE.A.2', '6.EE.B.6'],
  kinds: { substitute, perimeterWithLetters, formulaStory, writeExpression, nameThePart },
  weights: { substitute: 1.3, perimeterWithLetters: 1.4, nameThePart: 0.6 },
};
