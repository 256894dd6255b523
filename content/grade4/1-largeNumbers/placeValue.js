import { count, digitAt, level, num } from '../../kit/index.js';
import { placeName, placesOf } from '../../templates/placeValue/places.js';
import { chartOf, drawLarge } from './largeNumbers.js';

function valueOfDigit(random, difficulty) {
  if (difficulty === 3) return null;
  const number = drawLarge(random, level(difficulty, 1, 3));
  const place = random.pick(placesOf(number).slice(0, -2));
  const digit = digitAt(number, place);
  return {
    prompt: `What is the value of the ${digit} in ${num(number)}?`,
    figure: difficulty === 1 && chartOf(number),
    answer: digit * place,
    steps: [
      `Name the places from the right. The ${digit} is in the ${placeName(place)}s place.`,
      `${digit} × ${num(place)} = ${num(digit * place)}`,
    ],
    mistakes: {
      givesDigitNotValue: digit,
      miscountsZeros: [(digit * place) / 10, digit * place * 10],
    },
  };
}

function timesAsMuch(random, difficulty) {
  const [first, second] = [0, 1].map(() => drawLarge(random, difficulty));
  const times = level(difficulty, 10, random.pick([10, 100]), random.pick([100, 1000, 10000]));
  const place = random.pick(placesOf(first));
  const digit = digitAt(first, place);
  const [greater, lesser] = [digit * place, (digit * place) / times];
  if (place <= times || digitAt(second, place / times) !== digit) return null;
  if (difficulty === 1) {
    return {
      prompt: `What number is 10 times as much as ${num(lesser)}?`,
      figure: {
        ...chartOf(first),
        rows: [[...String(lesser).padStart(4)].map((cell) => cell.trim())],
      },
      answer: greater,
      steps: [
        `Ten times as much moves the ${digit} one place left, to the ${placeName(place)}s.`,
        `10 × ${num(lesser)} = ${num(greater)}`,
      ],
      mistakes: { miscountsZeros: greater * 10 },
    };
  }
  return {
    prompt: `The ${digit} in ${num(first)} is worth how many times as much as the ${digit} in ${num(second)}?`,
    answer: times,
    unit: 'times',
    steps: [
      `The first ${digit} is worth ${num(greater)}. The second is worth ${num(lesser)}.`,
      `They are ${count(String(times).length - 1, 'place')} apart, and each place is worth 10 times the one to its right.`,
      `${num(times)} × ${num(lesser)} = ${num(greater)}`,
    ],
    mistakes: { miscountsZeros: [times * 10, times / 10], stopsAfterOneStep: greater },
  };
}

function renameThePlaces(random, difficulty) {
  const place = random.pick(level(difficulty, [1000], [1000, 10000], [10000, 100000]));
  const sizes = level(
    difficulty,
    [random.int(2, 9), random.int(2, 9)],
    [random.int(2, 7), random.int(11, 19)],
    [random.int(2, 6), random.int(12, 28), random.int(13, 49)],
  );
  const parts = sizes.map((size, index) => ({
    name: count(size, placeName(place / 10 ** index)),
    worth: (size * place) / 10 ** index,
  }));
  const answer = parts.reduce((total, { worth }) => total + worth, 0);
  const lastPlace = place / 10 ** (sizes.length - 1);
  return {
    prompt: `What number is this?\n${parts.map(({ name }) => name).join(' + ')}`,
    answer,
    steps: [
      parts.map(({ name, worth }) => `${name} is ${num(worth)}.`).join(' '),
      `${parts.map(({ worth }) => num(worth)).join(' + ')} = ${num(answer)}`,
    ],
    mistakes: {
      dropsCarry: Number(sizes.map((size) => size % 10).join('')) * lastPlace,
      writesColumnTotals: Number(sizes.join('')) * lastPlace,
      miscountsZeros: answer / 10,
    },
  };
}

function packingStory(random, difficulty) {
  const each = random.pick(level(difficulty, [1000], [100, 1000], [10, 100]));
  const boxes = level(difficulty, random.int(3, 15), random.int(21, 99), random.int(101, 909) * 10);
  const total = boxes * each;
  const things = random.pick(['buttons', 'nails', 'beads', 'straws', 'clips']);
  const extra = difficulty === 3 ? random.int(2, each - 1) : 0;
  return {
    story: true,
    prompt: `A factory has ${num(total + extra)} ${things}. A box holds ${num(each)}. How many boxes can it fill completely?`,
    answer: boxes,
    unit: 'boxes',
    steps: [
      `To count the ${placeName(each)}s in ${num(total + extra)}, read its digits up to the ${placeName(each)}s place.`,
      `${num(boxes)} × ${num(each)} = ${num(total)}`,
      extra && `The last ${extra} do not fill a box.`,
    ],
    mistakes: { miscountsZeros: [boxes * 10, boxes / 10] },
  };
}

export default {
  title: 'Each place is ten times the next',
  standards: ['4.NBT.A.1', '4.NBT.A.2'],
  kinds: { timesAsMuch, renameThePlaces, valueOfDigit, packingStory },
};
