import { exact, level, num, plural } from '../../kit/index.js';
import { pickLetter, smallNumber } from '../../templates/expressions/letters.js';

const OPERATIONS = {
  add: {
    write: (letter, known) => `${letter} + ${known}`,
    undo: 'sub',
    sign: '−',
    advice: (known) => `Subtract ${known} from both sides`,
  },
  sub: {
    write: (letter, known) => `${letter} − ${known}`,
    undo: 'add',
    sign: '+',
    advice: (known) => `Add ${known} to both sides`,
  },
  mul: {
    write: (letter, known) => `${known}${letter}`,
    undo: 'div',
    sign: '÷',
    advice: (known) => `Divide both sides by ${known}`,
  },
  div: {
    write: (letter, known) => `${letter}/${known}`,
    undo: 'mul',
    sign: '×',
    advice: (known) => `Multiply both sides by ${known}`,
  },
};

/** A one-step equation with a neat solution. With `hasTenths` its numbers are decimals. */
function drawEquation(random, difficulty, method, { letter = 'x', hasTenths = false } = {}) {
  const { write, undo, sign, advice } = OPERATIONS[method];
  const amount = () =>
    exact(random.int(...level(difficulty, [2, 9], [11, 25], [26, 89])), hasTenths ? 10 : 1);
  const known = ['mul', 'div'].includes(method) ? exact(smallNumber(random, difficulty)) : amount();
  const answer = ['add', 'mul'].includes(method) ? amount() : amount()[undo](known);
  const result = answer[method](known);
  const equation = `${write(letter, num(known))} = ${num(result)}`;
  const solution = {
    keys: ['point'],
    answer,
    steps: [
      `${advice(num(known))} to get ${letter} alone.`,
      `So ${letter} is ${num(result)} ${sign} ${num(known)} = ${num(answer)}.`,
    ],
    mistakes: {
      repeatsOperation: result[method](known),
      subtractsInsteadOfDividing: method === 'mul' && result.sub(known),
    },
  };
  return { known: num(known), result: num(result), equation, solution };
}

const afterWriting = ({ equation, solution }) => ({
  ...solution,
  steps: [`The equation is ${equation}.`, ...solution.steps],
});

function solve(random, difficulty) {
  const letter = pickLetter(random);
  const method = random.pick(Object.keys(OPERATIONS));
  const { equation, solution } = drawEquation(random, difficulty, method, {
    letter,
    hasTenths: difficulty === 3,
  });
  return { prompt: `Solve for ${letter}.\n${equation}`, ...solution };
}

function balance(random, difficulty) {
  const method = random.pick(['add', 'mul']);
  const drawn = drawEquation(random, difficulty, method, { hasTenths: difficulty === 3 });
  const left = method === 'add' ? ['x', drawn.known] : Array(Number(drawn.known)).fill('x');
  if (left.length > 4) return null;
  return {
    prompt: 'The pans balance. What is x?',
    figure: { type: 'balance', left, right: [drawn.result] },
    ...afterWriting(drawn),
  };
}

function equationStory(random, difficulty) {
  const method = random.pick(Object.keys(OPERATIONS));
  const drawn = drawEquation(random, difficulty, method);
  const { known, result } = drawn;
  const who = random.person();
  const items = plural(random.thing());
  const stories = {
    add: `${who} has x ${items}. After getting ${known} more, ${who.they} has ${result}.`,
    sub: `${who} has x ${items}. After giving away ${known}, ${who.they} has ${result}.`,
    mul: `${who} has ${known} jars with x ${items} in each. That makes ${result} ${items}.`,
    div: `${who} deals x ${items} equally into ${known} jars. Each jar gets ${result}.`,
  };
  return { story: true, prompt: `${stories[method]} What is x?`, ...afterWriting(drawn) };
}

function tapeEquation(random, difficulty) {
  const drawn = drawEquation(random, difficulty, 'add', { hasTenths: difficulty === 3 });
  const parts = [
    { size: num(drawn.solution.answer), label: 'x' },
    { size: drawn.known, label: drawn.known, color: 'sky' },
  ];
  return {
    prompt: 'Think of an equation for this bar. What is x?',
    figure: { type: 'tape', rows: [{ parts, total: drawn.result }] },
    ...afterWriting(drawn),
  };
}

function testSolutions(random, difficulty) {
  const [factor, constant, answer] = [1, 2, 3].map(() => smallNumber(random, difficulty));
  const [left, tried, result] = level(
    difficulty,
    [`${factor}x`, `${factor} × ${answer}`, factor * answer],
    [`${factor}x + ${constant}`, `${factor} × ${answer} + ${constant}`, factor * answer + constant],
    [
      `${factor}(x + ${constant})`,
      `${factor} × (${answer} + ${constant})`,
      factor * (answer + constant),
    ],
  );
  return {
    prompt: `Which value of x makes this true?\n${left} = ${result}`,
    answer,
    tiles: random.shuffle([answer - 2, answer - 1, answer + 1, answer + 2]),
    steps: [
      'Put each value in place of x, and see whether the two sides match.',
      `Only ${answer} works: ${tried} = ${result}.`,
    ],
    mistakes: level(
      difficulty,
      { subtractsInsteadOfDividing: result - factor },
      { stopsAfterOneStep: result - constant },
      { stopsAfterOneStep: result / factor },
    ),
  };
}

export default {
  title: 'One-step equations',
  standards: ['6.EE.B.5', '6.EE.B.6', '6.EE.B.7'],
  kinds: { solve, equationStory, balance, tapeEquation, testSolutions },
  weights: { solve: 1.4, equationStory: 1.2, tapeEquation: 0.8, testSolutions: 0.6 },
};
