import { count, digitAt, level } from '../../kit/index.js';
import { drawFrom } from '../../templates/addition/facts.js';
import { bundleStory, fromPlaces, readBlocks } from '../../templates/placeValue/numberForms.js';
import { blocksOf } from '../../templates/placeValue/places.js';

/** From the middle difficulty on, half the numbers have an empty tens place. */
function threeDigits(random, difficulty) {
  const number = drawFrom(random, level(difficulty, [111, 359], [301, 699], [221, 699]));
  return difficulty > 1 && random.chance() ? number - digitAt(number, 10) * 10 : number;
}

function tradeTens(random, difficulty) {
  const hundreds = random.int(1, level(difficulty, 5, 9, 6));
  const spare = difficulty === 3 ? random.int(1, 9) : 0;
  const tens = hundreds * 10 + spare;
  const steps = [
    `Each hundred is 10 tens, so ${hundreds * 100} is ${hundreds * 10} tens.`,
    spare && `With ${count(spare, 'more ten')}, ${tens} tens is ${tens * 10}.`,
  ];
  if (difficulty > 1 && random.chance()) {
    const mistakes = { countsTensAsOnes: tens, readsWrongPlace: tens * 100 };
    return { prompt: `What number is ${tens} tens?`, answer: tens * 10, steps, mistakes };
  }
  return {
    prompt: `How many tens does it take to make ${tens * 10}?`,
    figure: difficulty === 1 && blocksOf(tens * 10),
    answer: tens,
    steps,
    mistakes: { givesDigitNotValue: tens * 10, readsWrongPlace: hundreds },
  };
}

export default {
  title: 'Hundreds, tens and ones',
  standards: ['2.NBT.A.1'],
  kinds: {
    readBlocks: readBlocks(threeDigits),
    bundleStory: bundleStory(threeDigits),
    fromPlaces: fromPlaces(threeDigits),
    tradeTens,
  },
};
