import { count, digitAt, range } from '../../kit/index.js';
import { template } from '../../templates/addition/facts.js';
import { numbers } from '../../templates/placeValue/counting.js';
import { bundleStory, fromPlaces, readBlocks } from '../../templates/placeValue/numberForms.js';
import { blocksOf, inPlaces } from '../../templates/placeValue/places.js';

const twoDigits = numbers([11, 30], [31, 99], [32, 89]);

const howManyTens = template((number, _random, difficulty) => {
  const [tens, ones] = [digitAt(number, 10), digitAt(number, 1)];
  if (difficulty === 3) {
    return {
      prompt: `How many full tens are in ${count(tens - 1, 'ten')} and ${ones + 10} ones?`,
      answer: tens,
      steps: [`${ones + 10} ones hold 1 more ten.`, `That makes ${inPlaces(number)}.`],
      mistakes: { dropsCarry: tens - 1, givesDigitNotValue: tens * 10 },
    };
  }
  return {
    prompt: `How many full tens are in ${number}?`,
    figure:
      difficulty === 1 &&
      (number > 20 ? blocksOf(number) : { type: 'tenFrames', counts: [number] }),
    answer: tens,
    steps: [
      `Count by tens: ${range(10, tens * 10, 10).join(', ')}.`,
      `${number} is ${inPlaces(number)}.`,
    ],
    mistakes: { givesDigitNotValue: tens * 10, readsWrongPlace: ones },
  };
});

export default {
  title: 'Tens and ones',
  standards: ['1.NBT.B.2'],
  kinds: {
    readBlocks: readBlocks(twoDigits),
    bundleStory: bundleStory(twoDigits),
    fromPlaces: fromPlaces(twoDigits),
    howManyTens: howManyTens(twoDigits),
  },
};
