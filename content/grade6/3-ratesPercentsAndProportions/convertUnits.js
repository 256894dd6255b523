import { capitalize, exact, level, num, plural } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { sideTable } from '../../templates/multiplication/scenes.js';
import { timesFact } from '../../templates/multiplication/working.js';
import { doubleLine } from '../../templates/ratios/rates.js';

const CONVERSIONS = [
  { large: 'yard', small: 'feet', factor: 3, measured: 'A rope measures' },
  { large: 'foot', small: 'inches', factor: 12, measured: 'A board measures' },
  { large: 'gallon', small: 'quarts', factor: 4, measured: 'A fish tank holds' },
  { large: 'pound', small: 'ounces', factor: 16, measured: 'A puppy weighs' },
  { large: 'hour', small: 'minutes', factor: 60, measured: 'A train ride takes' },
];

function convertStory(random, difficulty) {
  const { large, small, factor, measured } = random.pick(CONVERSIONS);
  const amount = exact(2 * random.int(2, 9) + (difficulty > 1 ? 1 : 0), 2);
  const converted = amount.mul(factor);
  const toLarge = difficulty === 3;
  const [from, to] = toLarge ? [converted, amount] : [amount, converted];
  const [fromUnit, toUnit] = toLarge ? [small, plural(large)] : [plural(large), small];
  return {
    story: true,
    prompt: `${measured} ${num(from)} ${fromUnit}. There are ${factor} ${small} per ${large}. How many ${toUnit} is that?`,
    keys: ['point'],
    answer: to,
    steps: [
      toLarge
        ? `Every ${factor} ${small} make one ${large}, so divide.`
        : `Each ${large} is ${factor} ${small}, so multiply.`,
      `${num(from)} ${toLarge ? '÷' : '×'} ${factor} = ${num(to)}.`,
    ],
    mistakes: {
      convertsWrongWay: toLarge ? from.mul(factor) : from.div(factor),
      addsInsteadOfMultiplying: !toLarge && from.add(factor),
    },
  };
}

function convertThroughOne({ large, small, factor }, known, wanted) {
  return {
    answer: wanted * factor,
    steps: [
      `One ${large} is ${divideFact(known * factor, known)} ${small}.`,
      `So ${wanted} ${plural(large)} are ${timesFact(wanted, factor)} ${small}.`,
    ],
    mistakes: { addsInsteadOfScaling: known * factor + wanted - known, stopsAfterOneStep: factor },
  };
}

function convertLine(random, difficulty) {
  const conversion = random.pick(CONVERSIONS.slice(...level(difficulty, [0, 3], [1, 5], [3, 5])));
  const { large, small, factor } = conversion;
  const [known, wanted] = random.sample(level(difficulty, [2, 4], [2, 3, 4], [3, 4, 5]), 2);
  return {
    prompt: `How many ${small} are in ${wanted} ${plural(large)}?`,
    figure: doubleLine(
      5,
      [plural(large), { [known]: known, [wanted]: wanted }],
      [small, { [known]: known * factor, [wanted]: '?' }],
    ),
    ...convertThroughOne(conversion, known, wanted),
  };
}

function convertTable(random, difficulty) {
  const conversion = random.pick(CONVERSIONS);
  const { large, small, factor } = conversion;
  const known = random.int(2, 1 + difficulty);
  const wanted = random.int(...level(difficulty, [3, 6], [5, 10], [11, 19]));
  return {
    prompt: 'Each column shows one amount in two units. What number is missing?',
    figure: sideTable(
      [capitalize(plural(large)), known, wanted],
      [capitalize(small), known * factor, '?'],
    ),
    ...convertThroughOne(conversion, known, wanted),
  };
}

function convertRateStory(random, difficulty) {
  const feet = random.int(2, level(difficulty, 5, 9, 9));
  const seconds = difficulty === 1 ? 1 : random.pick([2, 3, 4, 5]);
  const perMinute = feet * 60;
  const inYards = difficulty === 3;
  const mover = random.pick(['A toy car', 'A robot', 'A raft', 'A duck']);
  return {
    story: true,
    prompt: `${mover} moves ${feet * seconds} feet every ${seconds > 1 ? `${seconds} seconds` : 'second'}. How many ${inYards ? 'yards' : 'feet'} per minute is that?${inYards ? ' A yard is 3 feet.' : ''}`,
    answer: inYards ? perMinute / 3 : perMinute,
    steps: [
      seconds > 1 && `In one second it moves ${divideFact(feet * seconds, seconds)} feet.`,
      `A minute is 60 seconds: ${timesFact(60, feet)} feet.`,
      inYards && `In yards, that is ${divideFact(perMinute, 3)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: [perMinute, feet],
      convertsWrongWay: inYards && perMinute * 3,
      usesWrongUnitFactor: !inYards && feet * 100,
    },
  };
}

export default {
  title: 'Convert units with ratios',
  standards: ['6.RP.A.3'],
  kinds: { convertStory, convertTable, convertLine, convertRateStory },
};
