import { level, num } from '../../kit/index.js';
import { placeName } from '../../templates/placeValue/places.js';
import { roundTo, rounding } from '../../templates/placeValue/roundingMethod.js';
import { RECORDS, drawLarge, recordTable } from './largeNumbers.js';

/** The hardest round a 9 up, so that the next place changes too. */
const onRounding = (pose) => (random, difficulty) => {
  const number = drawLarge(random, level(difficulty, 1, random.int(2, 3), 3));
  const place = random.pick(level(difficulty, [1000], [1000, 10000, 100000], [100, 1000, 10000]));
  const working = rounding(number, place);
  const carries = working.answer > number && working.answer % (place * 10) === 0;
  if (place > number || carries !== (difficulty === 3)) return null;
  return {
    ...pose({ number, place, nearest: `the nearest ${placeName(place)}` }, random, difficulty),
    ...working,
  };
};

const roundLarge = onRounding(({ number, place, nearest }, random, difficulty) => {
  const min = number - (number % place);
  const labels = [min, min + place].map((at) => ({ at, text: num(at) }));
  const points = difficulty === 1 ? [{ at: number, label: num(number) }] : [];
  return {
    prompt: `Round ${num(number)} to ${nearest}.`,
    figure: difficulty < 3 && {
      type: 'numberLine',
      min,
      max: min + place,
      step: place / 10,
      labels,
      points,
    },
  };
});

const newsStory = onRounding(({ number, nearest }, random) => {
  const [opening, things] = random.pick([
    ['A fair sold', 'tickets'],
    ['A city planted', 'trees'],
    ['A food bank collected', 'cans'],
    ['Bird watchers counted', 'geese'],
  ]);
  return {
    story: true,
    prompt: `${opening} ${num(number)} ${things}. A news story rounds this to ${nearest}. What number does it give?`,
  };
});

function edgeOfRounding(random, difficulty) {
  if (difficulty === 1) return null;
  const place = random.pick(difficulty === 2 ? [1000] : [1000, 10000]);
  const target = random.int(12, 98) * place;
  const wantsLeast = difficulty === 2 || random.chance(0.3);
  const halfway = target + (wantsLeast ? -place : place) / 2;
  const answer = wantsLeast ? halfway : halfway - 1;
  return {
    prompt: `To the nearest ${placeName(place)}, a whole number rounds to ${num(target)}. What is the ${wantsLeast ? 'least' : 'greatest'} it can be?`,
    answer,
    steps: [
      `Halfway between ${num(halfway - place / 2)} and ${num(halfway + place / 2)} is ${num(halfway)}.`,
      `${num(halfway)} rounds up, and ${num(halfway - 1)} rounds down. So it is ${num(answer)}.`,
    ],
    mistakes: {
      roundsFiveDown: answer + 1,
      alwaysRoundsDown: wantsLeast ? target : target + place - 1,
    },
  };
}

function estimateTheTotal(random, difficulty) {
  const numbers = [0, 1].map(() => drawLarge(random, difficulty));
  const place = level(difficulty, 1000, 10000, 10000);
  const totalBy = (round) => round(numbers[0]) + round(numbers[1]);
  const rounded = numbers.map((number) => num(roundTo(number, place)));
  const answer = totalBy((number) => roundTo(number, place));
  if (answer >= 1000000) return null;
  const record = random.pick(RECORDS);
  return {
    prompt: `Round each number to the nearest ${placeName(place)}, then add. About how many ${record.things} in all?`,
    figure: recordTable(record, numbers),
    answer,
    steps: [
      ...numbers.map((number, index) => `${num(number)} is nearest to ${rounded[index]}.`),
      `${rounded.join(' + ')} = ${num(answer)}`,
    ],
    mistakes: {
      alwaysRoundsDown: totalBy((number) => number - (number % place)),
      alwaysRoundsUp: totalBy((number) => number - (number % place) + place),
    },
  };
}

export default {
  title: 'Round to any place',
  standards: ['4.NBT.A.3'],
  kinds: { roundLarge, estimateTheTotal, newsStory, edgeOfRounding },
};
