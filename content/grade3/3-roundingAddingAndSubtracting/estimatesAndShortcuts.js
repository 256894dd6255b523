import { count, level, plural } from '../../kit/index.js';
import { story } from '../../templates/addition/changeStories.js';
import { facts, template } from '../../templates/addition/facts.js';
import { minus, plus } from '../../templates/addition/methods.js';
import { sceneFor } from '../../templates/addition/scenes.js';
import { friendlyNumber } from '../../templates/addition/shortcuts.js';
import { placeName } from '../../templates/placeValue/places.js';
import { roundTo } from '../../templates/placeValue/roundingMethod.js';

const toEstimate = facts(
  { first: [21, 59], second: [17, 39] },
  { first: [180, 520], second: [170, 420] },
  { first: [121, 569], second: [112, 389] },
);

const nearlyRound = facts(
  { first: [124, 468], second: [98, 99] },
  { first: [134, 587], second: [199, 399, 100] },
  { first: [236, 587], second: [296, 298] },
);

/** Null where the exact result rounds to another number, so that both ways to estimate agree. */
function estimating({ first, second, total }, isSum, difficulty) {
  const place = level(difficulty, 10, 100, 10);
  const [start, result] = isSum ? [first, total] : [total, first];
  const combine = (round) => round(start) + (isSum ? 1 : -1) * round(second);
  const nearest = (number) => roundTo(number, place);
  const answer = combine(nearest);
  if (answer !== nearest(result) || !(start % place && second % place)) return null;
  return {
    start,
    instruction: `Round each number to the nearest ${placeName(place)}`,
    work: {
      answer,
      steps: [
        `${start} rounds to ${nearest(start)}, and ${second} rounds to ${nearest(second)}.`,
        (isSum ? plus : minus)(nearest(start), nearest(second)),
      ],
      mistakes: {
        alwaysRoundsDown: combine((number) => Math.floor(number / place) * place),
        alwaysRoundsUp: combine((number) => Math.ceil(number / place) * place),
      },
    },
  };
}

const estimate = template((fact, random, difficulty) => {
  const isSum = random.chance();
  const found = estimating(fact, isSum, difficulty);
  if (!found) return null;
  const [verb, sign] = isSum ? ['add', '+'] : ['subtract', '−'];
  return {
    prompt: `${found.instruction}, then ${verb}.\n${found.start} ${sign} ${fact.second}`,
    ...found.work,
  };
});

const estimateStory = template((fact, random, difficulty) => {
  const isSum = random.chance();
  const found = estimating(fact, isSum, difficulty);
  if (!found) return null;
  const { noun, start, gain, loss } = sceneFor(random, fact.total);
  return {
    ...story(
      start(count(found.start, noun)),
      (isSum ? gain : loss)(fact.second),
      `${found.instruction}. About how many ${plural(noun)} now?`,
    ),
    ...found.work,
  };
});

export default {
  title: 'Estimates and shortcuts',
  standards: ['3.NBT.A.1', '3.NBT.A.2'],
  kinds: {
    estimateStory: estimateStory(toEstimate),
    friendlyNumber: friendlyNumber(nearlyRound),
    estimate: estimate(toEstimate),
  },
};
