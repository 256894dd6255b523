import { digitAt, level } from '../../kit/index.js';
import { tell } from '../../templates/calculations/index.js';
import {
  decimal,
  DECIMAL_PAD,
  decimalLine,
  decimalPlace,
  decimals,
  readOffLine,
  shortest,
  stretchAround,
} from '../../templates/decimals/index.js';
import { rounding } from '../../templates/placeValue/roundingMethod.js';

const targetName = (places) => (places ? decimalPlace(places, 1) : 'whole number');

/** Difficulty 3 lies near halfway, or may carry into the next place as from 2.97 to 3.0. */
function drawRounding(random, difficulty) {
  const number = level(
    difficulty,
    decimals('1.1', '9.9'),
    decimals('0.11', '9.99'),
    decimals('1.001', '19.999'),
  )(random);
  const places = level(difficulty, 0, 1, random.int(1, 2));
  const size = 10 ** (number.places - places);
  const isTricky =
    digitAt(number.units, size) === 9 || [4, 5].includes(digitAt(number.units, size / 10));
  return difficulty < 3 || isTricky ? { number, places, size } : null;
}

function round({ number, places, size }) {
  const { answer, mistakes } = rounding(number.units, size);
  const write = (units) => `${shortest(units, number.places)}`;
  const below = Math.floor(number.units / size);
  const decider = digitAt(number.units, size / 10);
  const rounded = decimal(answer / size, places);
  return {
    answer: `${rounded}`,
    keys: DECIMAL_PAD,
    steps: [
      `${number} lies between ${decimal(below, places)} and ${decimal(below + 1, places)}.`,
      `Its ${decimalPlace(places + 1)} digit is ${decider}. That is ${decider < 5 ? 'less than 5, so round down' : '5 or more, so round up'} to ${rounded}.`,
    ],
    mistakes: Object.fromEntries(
      Object.entries(mistakes).map(([mistake, wrong]) => [mistake, [wrong].flat().map(write)]),
    ),
  };
}

const withRounding = (pose) => (random, difficulty) => {
  const drawn = drawRounding(random, difficulty);
  return drawn && { ...round(drawn), ...pose(drawn, random, difficulty) };
};

const roundTheNumber = withRounding(({ number, places }, _, difficulty) => ({
  prompt: `Round ${number} to the nearest ${targetName(places)}.`,
  figure: difficulty === 1 && decimalLine(stretchAround(number)),
}));

function roundThePoint(random, difficulty) {
  const drawn = drawRounding(random, difficulty);
  if (drawn?.size !== 10) return null;
  const { figure, steps: reading } = readOffLine(drawn.number);
  const { steps, mistakes, ...solution } = round(drawn);
  return {
    prompt: `Round the number at point A to the nearest ${targetName(drawn.places)}.`,
    figure,
    steps: [...reading, ...steps],
    mistakes: { ...mistakes, stopsAfterOneStep: `${drawn.number}` },
    ...solution,
  };
}

const READINGS = [
  ['kilogram', 'A vet’s scale shows {A} for {who}’s pet.'],
  ['kilometer', '{who}’s watch says that {they} biked {A}[ and rested for {n} minutes].'],
  ['second', '{who}’s top spins for {A}.'],
  ['liter', 'A rain barrel collects {A}[ in {n} days].'],
];

const roundStory = withRounding(({ number, places }, random, difficulty) => {
  const [unit, event] = random.pick(READINGS);
  const target = places ? `${targetName(places)} of a ${unit}` : `whole ${unit}`;
  return tell(random, [unit, `${event} Round to the nearest ${target}.`], [number], difficulty > 1);
});

const pickWhatRounds = withRounding(({ number, places, size }, random) => {
  const center = rounding(number.units, size).answer;
  const past = () => random.int(size / 2 + 1, size - 1);
  const near = (offset) => center + offset > 0 && `${decimal(center + offset, number.places)}`;
  return {
    prompt: `Which number rounds to ${decimal(center / size, places)}, to the nearest ${targetName(places)}?`,
    answer: `${number}`,
    tiles: [near(random.pick([-1, 1]) * (size + random.int(1, 4)))],
    mistakes: { alwaysRoundsDown: near(past()), alwaysRoundsUp: near(-past()) },
  };
});

export default {
  title: 'Round decimals',
  standards: ['5.NBT.A.4'],
  kinds: { roundTheNumber, roundStory, roundThePoint, pickWhatRounds },
  weights: { pickWhatRounds: 0.6 },
};
