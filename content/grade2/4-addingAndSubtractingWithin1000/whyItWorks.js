import { count, digitAt, level, sum } from '../../kit/index.js';
import { facts, template, WITHIN_1000 } from '../../templates/addition/facts.js';
import { plus } from '../../templates/addition/methods.js';
import { friendlyNumber, nextMove } from '../../templates/addition/shortcuts.js';
import { blocksOf, placeName, placesOf } from '../../templates/placeValue/places.js';

const nearlyRound = facts(
  { first: [121, 258], second: [9, 29, 10] },
  { first: [124, 568], second: [98, 99] },
  { first: [134, 587], second: [197, 199] },
);

const placeByPlace = template(({ first, second }, random, difficulty) => {
  const place = random.pick(level(difficulty, [100, 10], [10, 1], [10]));
  const worthsAt = (size) => [first, second].map((number) => digitAt(number, size) * size);
  const parts = placesOf(first).map((size) => (size === place ? '?' : sum(worthsAt(size))));
  if (parts.includes(0) || worthsAt(place).includes(0)) return null;
  const answer = sum(worthsAt(place));
  return {
    prompt: `Add place by place.\n${first} + ${second} = ${parts.join(' + ')}`,
    answer,
    steps: [
      'Hundreds go with hundreds, tens with tens and ones with ones.',
      `The ${placeName(place)}s are missing: ${plus(...worthsAt(place))}.`,
    ],
    mistakes: { givesDigitNotValue: answer / place, equalsMeansResult: first + second },
  };
});

function afterTheTrade(random, difficulty) {
  const [hundreds, tens, ones] = [random.int(2, 5), random.int(2, 7), random.int(1, 7)];
  const number = hundreds * 100 + (difficulty === 3 ? 0 : tens * 10) + ones;
  const trade = level(
    difficulty,
    { kept: [count(hundreds, 'hundred'), count(tens - 1, 'ten')], asked: 'one', had: ones },
    { kept: [count(hundreds - 1, 'hundred'), count(ones, 'one')], asked: 'ten', had: tens },
    { kept: [count(hundreds - 1, 'hundred'), '9 tens'], asked: 'one', had: ones },
  );
  return {
    prompt: `After trading, ${number} is ${trade.kept.join(', ')} and how many ${trade.asked}s?`,
    figure: difficulty === 1 && blocksOf(number),
    answer: trade.had + 10,
    steps: [
      difficulty > 1 && '1 hundred was traded for 10 tens.',
      difficulty !== 2 && '1 ten was traded for 10 ones.',
      `With the ${count(trade.had, trade.asked)} from before, that is ${plus(10, trade.had)}.`,
    ],
    mistakes: { countsOnePart: [trade.had, 10] },
  };
}

export default {
  title: 'Why the methods work',
  standards: ['2.NBT.B.9', '2.NBT.B.7'],
  kinds: {
    placeByPlace: placeByPlace(WITHIN_1000),
    afterTheTrade,
    nextMove: nextMove(nearlyRound),
    friendlyNumber: friendlyNumber(nearlyRound),
  },
};
