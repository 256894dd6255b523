// What a graph can be about. `ask` words a question, as in ask('more ', 'cats than dogs').
import { capitalize } from '../../kit/index.js';

const vote = (kind, labels) => ({
  title: `The ${kind} we like best`,
  header: [capitalize(kind), 'Votes'],
  icon: 'heart',
  labels,
  joiner: 'or',
  ask: (how, what) => `How many ${how}kids chose ${what}?`,
  askTotal: 'How many kids voted in all?',
  tellTotal: (total) => `${total} kids voted.`,
  tellMore: (more, what) => `Later ${more} more kids chose ${what}.`,
});

const found = (kind, [verb, past], labels) => ({
  title: `${capitalize(kind)} we ${past}`,
  header: [capitalize(kind), `We ${past}`],
  icon: 'circle',
  labels,
  joiner: 'and',
  ask: (how, what) => `How many ${how}${what} did we ${verb}?`,
  askTotal: `How many ${kind} did we ${verb} in all?`,
  tellTotal: (total) => `We ${past} ${total} ${kind}.`,
  tellMore: (more, what) => `Later we ${past} ${more} more ${what}.`,
});

export const SURVEYS = [
  vote('pet', ['Cats', 'Dogs', 'Birds', 'Fish']),
  vote('fruit', ['Apples', 'Pears', 'Plums', 'Grapes']),
  vote('game', ['Tag', 'Chess', 'Soccer', 'Catch']),
  vote('lunch', ['Soup', 'Pizza', 'Rice', 'Tacos']),
  found('bugs', ['see', 'saw'], ['Ants', 'Bees', 'Moths', 'Flies']),
  found('animals', ['feed', 'fed'], ['Hens', 'Pigs', 'Goats', 'Cows']),
  found('treats', ['sell', 'sold'], ['Buns', 'Pies', 'Cakes', 'Tarts']),
  found('toys', ['make', 'made'], ['Kites', 'Boats', 'Masks', 'Planes']),
];
