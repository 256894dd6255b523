import seedrandom from 'seedrandom';
import { PEOPLE, THINGS } from './cast.js';

/** The tools that a kind draws its numbers with. One seed gives one sequence on every machine. */
export function createRandom(seed) {
  const next = seedrandom.alea(seed);

  const int = (min, max) => {
    if (!(min <= max)) throw new RangeError(`No whole number lies between ${min} and ${max}`);
    return min + Math.floor(next() * (max - min + 1));
  };
  const pick = (items) => items[int(0, items.length - 1)];
  const sample = (items, size) => {
    const left = [...items];
    return Array.from({ length: size }, () => left.splice(int(0, left.length - 1), 1)[0]);
  };

  return {
    int,
    pick,
    sample,
    shuffle: (items) => sample(items, items.length),
    chance: (probability = 0.5) => next() < probability,
    person: () => pick(PEOPLE),
    people: (size) => sample(PEOPLE, size),
    thing: (group = 'collected') => pick(THINGS[group]),
    things: (size, group = 'collected') => sample(THINGS[group], size),
  };
}
