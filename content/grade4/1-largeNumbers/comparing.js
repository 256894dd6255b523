import { digitAt, level, num, range } from '../../kit/index.js';
import { expanded, placeName, placesOf } from '../../templates/placeValue/places.js';
import { RECORDS, chartOf, drawLarge, recordTable } from './largeNumbers.js';

const SIGNS = ['<', '=', '>'];

/** The same digits in a new order. The harder the problem, the more leading digits stay. */
function lookalike(random, difficulty, number) {
  const digits = [...String(number)];
  const kept = level(difficulty, 0, 1, 3);
  return Number([...digits.slice(0, kept), ...random.shuffle(digits.slice(kept))].join(''));
}

function decidingStep(one, other) {
  const place = placesOf(Math.max(one, other)).find(
    (each) => digitAt(one, each) !== digitAt(other, each),
  );
  if (!place) return 'The two numbers match in every place.';
  return `From the left, ${num(one)} and ${num(other)} first differ in the ${placeName(place)}s: ${digitAt(one, place)} against ${digitAt(other, place)}.`;
}

function compareLarge(random, difficulty) {
  const left = drawLarge(random, difficulty, level(difficulty, 0, 2, 2));
  const right =
    difficulty > 1 && random.chance(0.3) ? left : lookalike(random, Math.min(difficulty, 2), left);
  const parts = level(difficulty, [right], expanded(right), random.shuffle(expanded(right)));
  const written = parts.map((part) => num(part)).join(' + ');
  const order = Math.sign(left - right);
  const chart = chartOf(left);
  return {
    prompt: `Which sign fits?\n${num(left)} ? ${written}`,
    figure: difficulty === 1 && { ...chart, rows: [...chart.rows, ...chartOf(right).rows] },
    answer: SIGNS[1 + order],
    choices: SIGNS,
    steps: [
      difficulty > 1 && `${written} = ${num(right)}`,
      decidingStep(left, right),
      `${num(left)} ${SIGNS[1 + order]} ${num(right)}`,
    ],
    mistakes: { flipsComparisonSign: SIGNS[1 - order] },
  };
}

function rankTheRecords(random, difficulty) {
  const first = drawLarge(random, difficulty);
  const shorter = difficulty > 1 && Number(`9${String(first).slice(2)}`);
  const numbers = [
    first,
    lookalike(random, difficulty, first),
    lookalike(random, difficulty, first),
    shorter,
  ].filter(Boolean);
  if (new Set(numbers).size < numbers.length) return null;
  const rising = numbers.toSorted((one, other) => one - other);
  const [rank, place, rival] = random.pick(
    difficulty === 3
      ? [
          ['second greatest', -2, -1],
          ['second least', 1, 2],
        ]
      : [
          ['greatest', -1, -2],
          ['least', 0, 1],
        ],
  );
  const record = random.pick(RECORDS);
  return {
    prompt: `What is the ${rank} number of ${record.things} in the table?`,
    figure: recordTable(record, random.shuffle(numbers)),
    answer: rising.at(place),
    steps: [
      shorter && `${num(shorter)} has the fewest digits, so it is the least.`,
      rising.at(place) !== shorter && decidingStep(rising.at(place), rising.at(rival)),
      rising.map((number) => num(number)).join(' < '),
    ],
    mistakes: {
      comparesFirstDigitsOnly: Number(numbers.map(String).sort().at(place)),
      swapsMostAndFewest: rising.at(-1 - place),
    },
  };
}

function arrangeTheDigits(random, difficulty) {
  const rising = [
    ...(difficulty === 3 ? [0] : []),
    ...random.sample(range(1, 9), level(difficulty, 4, 5, 5)).sort(),
  ];
  const wantsLeast = random.chance();
  const inOrder = wantsLeast ? rising : rising.toReversed();
  const bound = difficulty === 3 && random.int(rising[2], rising[4]);
  const lead = bound
    ? inOrder.find((digit) => (wantsLeast ? digit >= bound : digit < bound))
    : inOrder[0];
  const rest = inOrder.filter((digit) => digit !== lead);
  const answer = Number([lead, ...rest].join(''));
  const limit = bound ? ` ${wantsLeast ? 'over' : 'under'} ${num(bound * 100000)}` : '';
  const extreme = wantsLeast ? 'least' : 'greatest';
  return {
    prompt: `Use each digit once. What is the ${extreme} number${limit} that you can make?`,
    figure: { type: 'table', rows: [random.shuffle(rising)] },
    answer,
    steps: [
      `The first place is worth the most. Give it the ${extreme} digit${bound ? ` that keeps the number${limit}` : ''}: ${lead}.`,
      `Put the ${extreme} digit that is left in each next place: ${num(answer)}.`,
    ],
    mistakes: {
      swapsMostAndFewest: Number(
        (bound ? [lead, ...rest.toReversed()] : inOrder.toReversed()).join(''),
      ),
    },
  };
}

function greatestDigitThatFits(random, difficulty) {
  const number = drawLarge(random, difficulty);
  const place = random.pick(placesOf(number).slice(1, -1));
  const [digit, tail] = [digitAt(number, place), number % place];
  const otherTail = difficulty === 1 ? tail : random.int(0, place - 1);
  const answer = otherTail < tail ? digit : digit - 1;
  const tied = number - tail + otherTail;
  const chart = chartOf(tied);
  return {
    prompt: `This number is less than ${num(number)}. What is the greatest that its missing digit can be?`,
    figure: { ...chart, rows: [chart.rows[0].with(placesOf(number).indexOf(place), '?')] },
    answer,
    steps: [
      `The digits before the ${placeName(place)}s match, so the missing digit can’t be more than ${digit}.`,
      `Try ${digit}: ${num(tied)} is ${answer === digit ? '' : 'not '}less than ${num(number)}.`,
      `So the greatest digit that works is ${answer}.`,
    ],
    mistakes: { includesTheBoundary: tied === number && digit, flipsComparisonSign: 9 },
  };
}

export default {
  title: 'Compare large numbers',
  standards: ['4.NBT.A.2'],
  kinds: { rankTheRecords, arrangeTheDigits, greatestDigitThatFits, compareLarge },
  weights: { compareLarge: 0.7 },
};
