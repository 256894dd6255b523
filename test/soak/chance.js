import seedrandom from 'seedrandom';
import { shuffle } from 'simple-statistics';

/** One seeded stream of choices. Each actor has its own, so that their timing changes no choice. */
export function createChance(...seedParts) {
  const random = seedrandom(seedParts.join('/'));
  const below = (limit) => Math.floor(random() * limit);
  return {
    random,
    below,
    happens: (probability) => random() < probability,
    pick: (options) => options[below(options.length)],

    /** Deals from `{ card: copies }`, shuffled again when used up, so that every card is sure to come. */
    deckOf(copiesByCard) {
      const cards = Object.entries(copiesByCard).flatMap(([card, copies]) =>
        Array(copies).fill(card),
      );
      let left = [];
      return () => {
        if (!left.length) left = shuffle(cards, random);
        return left.pop();
      };
    },
  };
}
