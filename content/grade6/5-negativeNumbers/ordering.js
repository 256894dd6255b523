import { exact, level, mixed, num, range } from '../../kit/index.js';
import { DECIMAL_PAD, MINUS_PAD, lineTo } from './signed.js';

/** Different numbers, least first and mostly negative: small integers, larger ones, then tenths. */
function drawRising(random, difficulty, size) {
  const pool = range(...level(difficulty, [-9, 4], [-30, 8], [-39, 6]));
  const drawn = random.sample(pool, size).sort((one, other) => one - other);
  return drawn[1] < 0 ? drawn.map((value) => exact(value, level(difficulty, 1, 1, 10))) : null;
}

const chain = (values) => values.map((value) => num(value)).join(' < ');
const bySize = (values) => values.toSorted((one, other) => one.abs().compare(other.abs()));
const dotsAt = (values) =>
  lineTo(
    10,
    values.map((value) => ({ at: value.valueOf() })),
  );
const LEFT_IS_LESS = 'The farther left a number is on the number line, the less it is.';

function compareSigned(random, difficulty) {
  const quarters = exact(-random.pick([1, 3, 5, 7, 9, 11]), 4);
  const pair =
    difficulty === 3
      ? [quarters, quarters.add(random.pick([-3, -1, 1, 3]), 20)]
      : drawRising(random, difficulty, 2);
  if (!pair) return null;
  const write = (value) => (value === quarters ? mixed(value) : num(value));
  const [left, right] = random.shuffle(pair);
  const isLess = left.lt(right);
  return {
    prompt: `Which sign makes this true?\n${write(left)} ? ${write(right)}`,
    figure: difficulty === 1 && dotsAt(pair),
    answer: isLess ? '<' : '>',
    choices: ['<', '>'],
    steps: [
      difficulty === 3 && `Write both as decimals: ${mixed(quarters)} = ${num(quarters)}.`,
      `On a number line, ${num(left)} is to the ${isLess ? 'left' : 'right'} of ${num(right)}, so it is ${isLess ? 'less' : 'greater'}.`,
    ],
    mistakes: { ordersNegativesBySize: isLess ? '>' : '<' },
  };
}

function coldestDayStory(random, difficulty) {
  const rising = drawRising(random, difficulty, level(difficulty, 3, 4, 4));
  if (!rising) return null;
  const [asked, place] = random.pick(
    level(
      difficulty,
      [['lowest', 0]],
      [
        ['lowest', 0],
        ['highest', 3],
      ],
      [
        ['second lowest', 1],
        ['second highest', 2],
      ],
    ),
  );
  const slip = bySize(rising)[place];
  if (slip === rising[place]) return null;
  return {
    ...DECIMAL_PAD,
    story: true,
    prompt: `${random.person()} noted the temperature each morning, in °C. What was the ${asked}?`,
    figure: {
      type: 'table',
      header: ['Mon', 'Tue', 'Wed', 'Thu'].slice(0, rising.length),
      rows: [random.shuffle(rising).map((value) => num(value))],
    },
    answer: rising[place],
    unit: '°C',
    steps: [
      'The farther below 0 a temperature is, the lower it is.',
      `In order: ${chain(rising)}.`,
      `The ${asked} is ${num(rising[place])}.`,
    ],
    mistakes: { ordersNegativesBySize: slip, dropsNegativeSign: rising[place].abs() },
  };
}

function nextInteger(random, difficulty) {
  const value = exact(
    -random.int(...level(difficulty, [2, 8], [11, 89], [7, 35])),
    level(difficulty, 1, 10, random.int(3, 4)),
  );
  if (difficulty > 1 && value.divisible(1)) return null;
  const text = difficulty === 3 ? `−${value.abs().toFraction()}` : num(value);
  const [below, above] = [value.ceil().sub(1), value.floor().add(1)];
  const asksBelow = random.chance();
  const answer = asksBelow ? below : above;
  return {
    ...MINUS_PAD,
    prompt: `What is the ${asksBelow ? 'greatest integer that is less' : 'least integer that is greater'} than ${text}?`,
    figure: difficulty === 1 && dotsAt([value]),
    answer,
    steps: [
      difficulty === 3 && `${text} = ${mixed(value)}`,
      `Find the integers on either side: ${num(below)} < ${text} < ${num(above)}.`,
      `${asksBelow ? 'Less means to the left' : 'Greater means to the right'}, so it is ${num(answer)}.`,
    ],
    mistakes: { ordersNegativesBySize: asksBelow ? above : below, dropsNegativeSign: answer.abs() },
  };
}

function orderThree(random, difficulty) {
  const rising = drawRising(random, difficulty, 3);
  if (!rising) return null;
  const [least, middle, greatest] = rising;
  const write = (values) => values.map((value) => num(value)).join(', ');
  return {
    prompt: 'Which list goes from least to greatest?',
    figure: difficulty === 1 && dotsAt(rising),
    answer: write(rising),
    tiles: [
      [greatest, middle, least],
      [least, greatest, middle],
      [middle, least, greatest],
    ].map(write),
    steps: [LEFT_IS_LESS, chain(rising)],
    mistakes: { ordersNegativesBySize: write(bySize(rising)) },
  };
}

function integersBetween(random, difficulty) {
  const scale = level(difficulty, 1, 1, 10);
  const low = exact(-random.int(2 * scale, level(difficulty, 4, 7, 5) * scale), scale);
  const high = exact(random.int(scale, 4 * scale), scale);
  const inside = range(low.floor().valueOf() + 1, high.ceil().valueOf() - 1);
  const ends = [low, high].filter((end) => end.divisible(1)).length;
  return {
    prompt: `How many integers are greater than ${num(low)} and less than ${num(high)}?`,
    figure: difficulty < 3 && dotsAt([low, high]),
    answer: inside.length,
    steps: [
      `List them from left to right, with 0: ${inside.map((value) => num(value)).join(', ')}.`,
      `That is ${inside.length} integers.`,
    ],
    mistakes: { includesTheBoundary: inside.length + ends },
  };
}

export default {
  title: 'Compare and order',
  standards: ['6.NS.C.7'],
  kinds: { coldestDayStory, compareSigned, nextInteger, integersBetween, orderThree },
  weights: { compareSigned: 0.7, orderThree: 0.6, integersBetween: 0.7 },
};
