import { level, num } from '../../kit/index.js';
import { story } from '../addition/changeStories.js';
import { placeName } from './places.js';
import { rounding } from './roundingMethod.js';

const AMOUNTS = [
  (number) => `A book has ${number} pages.`,
  (number) => `A train trip is ${number} miles long.`,
  (number) => `A farm has ${number} sheep.`,
  (number) => `A tower has ${number} steps.`,
  (number) => `A school sells ${number} tickets.`,
  (number) => `A jar holds ${number} beans.`,
];

/** The kinds of a lesson on rounding to one place, with numbers from `draw`. */
export function roundingKinds(place, draw) {
  const nearest = `the nearest ${placeName(place)}`;
  const withNumber = (pose) => (random, difficulty) => {
    const number = draw(random, difficulty);
    return number % place
      ? { ...pose(number, random, difficulty), ...rounding(number, place) }
      : null;
  };

  const onLine = withNumber((number, _random, difficulty) => {
    const min = number - (number % place);
    const max = min + place;
    const labels = difficulty === 3 ? [min, max] : [min, min + place / 2, max];
    const points = difficulty === 1 ? [{ at: number, label: number }] : undefined;
    return {
      prompt: `Use the line. Round ${number} to ${nearest}.`,
      figure: { type: 'numberLine', min, max, step: place / 10, labels, points },
    };
  });

  function backward(random, difficulty) {
    if (difficulty === 1) return null;
    const target = place * random.int(2, level(difficulty, 9, 9, 900 / place));
    const [least, greatest] = [target - place / 2, target + place / 2 - 1];
    const wantsLeast = difficulty === 2;
    return {
      prompt: `You round to ${nearest}. What is the ${wantsLeast ? 'least' : 'greatest'} whole number that rounds to ${target}?`,
      answer: wantsLeast ? least : greatest,
      steps: wantsLeast
        ? [
            `Halfway between ${target - place} and ${target} is ${least}, which rounds up.`,
            `${least - 1} rounds down, so ${least} is the least.`,
          ]
        : [
            `Halfway between ${target} and ${num(target + place)} is ${greatest + 1}, which rounds up.`,
            `The number just before it, ${greatest}, still rounds down to ${target}.`,
          ],
      mistakes: { roundsFiveDown: (wantsLeast ? least : greatest) + 1 },
    };
  }

  return {
    onLine,
    story: withNumber((number, random) =>
      story(random.pick(AMOUNTS)(number), `What is that to ${nearest}?`),
    ),
    plain: withNumber((number) => ({ prompt: `Round ${number} to ${nearest}.` })),
    backward,
  };
}
