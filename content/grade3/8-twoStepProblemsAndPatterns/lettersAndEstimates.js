import { level, plural } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { minusFact, sumFact } from '../../templates/multiplication/working.js';
import { drawFact } from './facts.js';

function undoTwoSteps(groups, size, extra) {
  const total = groups * size + extra;
  return {
    answer: size,
    steps: [
      `Take ${extra} from both sides: ${minusFact(total, extra)}.`,
      `${groups} groups of n make ${total - extra}, so n is ${divideFact(total - extra, groups)}.`,
    ],
    mistakes: { stopsAfterOneStep: total - extra, repeatsOperation: (total + extra) / groups },
  };
}

function balancePuzzle(random, difficulty) {
  const size = drawFact(random, difficulty)[1];
  const groups = level(difficulty, 2, random.int(2, 3), 3);
  const extra = random.int(...level(difficulty, [1, 5], [4, 12], [13, 39]));
  return {
    prompt: 'The pans balance. Each n weighs the same. What is n?',
    figure: {
      type: 'balance',
      left: [...Array(groups).fill('n'), extra],
      right: [groups * size + extra],
    },
    ...undoTwoSteps(groups, size, extra),
  };
}

function findTheLetter(random, difficulty) {
  const [groups, size] = drawFact(random, difficulty);
  const extra = random.int(2, 6 * difficulty);
  if (size === groups || size === extra) return null;
  return {
    prompt: `What is n?\n(${groups} × n) + ${extra} = ${groups * size + extra}`,
    ...undoTwoSteps(groups, size, extra),
  };
}

function chooseEquation(random, difficulty) {
  const [packs, size] = drawFact(random, difficulty);
  const change = random.int(2, packs + size - 1);
  if (packs * size === packs + size) return null;
  const who = random.person();
  const items = plural(random.pick(['card', 'sticker', 'stamp', 'pencil']));
  const loses = random.chance();
  const [sign, otherSign] = loses ? '−+' : '+−';
  const equation = (inner, outer) => `(${packs} ${inner} ${size}) ${outer} ${change} = n`;
  return {
    story: true,
    prompt: `${who} buys ${packs} packs of ${size} ${items}, then ${loses ? 'loses' : 'finds'} ${change} ${items}. Now ${who.they} has n ${items}. Which equation fits?`,
    answer: equation('×', sign),
    tiles: [equation('+', otherSign)],
    steps: [
      `${packs} packs of ${size} is ${packs} × ${size}.`,
      `Then ${loses ? 'subtract' : 'add'} the ${change} that ${who.they} ${loses ? 'loses' : 'finds'}.`,
    ],
    mistakes: {
      addsInsteadOfMultiplying: equation('+', sign),
      [loses ? 'addsInsteadOfSubtracting' : 'subtractsInsteadOfAdding']: equation('×', otherSign),
    },
  };
}

function estimateStory(random, difficulty) {
  const place = difficulty === 2 ? 100 : 10;
  const most = difficulty === 3 ? 29 : 3;
  const [first, second, left] = [1, 2, 3].map(() => random.int(Math.ceil(most / 3), most) * place);
  const rounded = [first + second + left, first, second];
  const actual = rounded.map((number) => number + random.pick([-1, 1]) * random.int(1, place / 5));
  const [shop, goods] = random.pick([
    ['A fair', 'tickets'],
    ['A bakery', 'rolls'],
    ['A shop', 'cards'],
  ]);
  return {
    story: true,
    prompt: `${shop} has ${actual[0]} ${goods}. It sells ${actual[1]}, then ${actual[2]} more. Round each number to the nearest ${place === 10 ? 'ten' : 'hundred'} to estimate how many are left.`,
    answer: left,
    steps: [
      `The numbers round to ${rounded[0]}, ${first} and ${second}.`,
      `About ${sumFact(first, second)} are sold.`,
      `About ${minusFact(rounded[0], first + second)} are left.`,
    ],
    mistakes: {
      stopsAfterOneStep: [first + second, second + left],
      followsKeyWord: left + 2 * second,
    },
  };
}

export default {
  title: 'Letters and estimates',
  standards: ['3.OA.D.8'],
  kinds: { balancePuzzle, estimateStory, findTheLetter, chooseEquation },
  weights: { chooseEquation: 0.7 },
};
