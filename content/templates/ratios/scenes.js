import { capitalize, gcd, level, range } from '../../kit/index.js';

const COLLECTIONS = [
  { place: 'A shelter', names: ['cats', 'dogs'], whole: 'animals' },
  { place: 'A garden', names: ['roses', 'tulips'], whole: 'flowers' },
  { place: 'A band', names: ['flutes', 'drums'], whole: 'instruments' },
  { place: 'A garage', names: ['cars', 'vans'], whole: 'vehicles' },
  { place: 'A pond', names: ['ducks', 'geese'], whole: 'birds' },
  { place: 'A park', names: ['oaks', 'pines'], whole: 'trees' },
  { place: 'A choir', names: ['adults', 'teens'], whole: 'singers' },
];

const MIXTURES = [
  { mix: 'A fruit punch', measure: 'cups', names: ['juice', 'water'] },
  { mix: 'A paint mix', measure: 'cans', names: ['blue', 'white'] },
  { mix: 'A snack mix', measure: 'scoops', names: ['nuts', 'raisins'] },
  { mix: 'A recipe', measure: 'cups', names: ['flour', 'milk'] },
  { mix: 'A potting mix', measure: 'bags', names: ['soil', 'sand'] },
];

const withLabels = (scene) => ({ ...scene, labels: scene.names.map(capitalize) });

export const collectionScene = (random) => withLabels(random.pick(COLLECTIONS));
export const mixtureScene = (random) => withLabels(random.pick(MIXTURES));

/** Two different numbers from 2 to `largest` with no common factor. */
export function simpleRatio(random, largest) {
  const terms = [random.int(2, largest), random.int(2, largest)];
  return gcd(...terms) === 1 ? terms : simpleRatio(random, largest);
}

/** A ratio in lowest terms and a number to scale it by, as [first, second, scale]. */
export function drawRatio(random, difficulty) {
  const terms = simpleRatio(random, level(difficulty, 5, 7, 9));
  const scales = range(...level(difficulty, [2, 5], [4, 8], [6, 12]));
  // A scale that equals one of the terms makes the steps hard to follow.
  return [...terms, random.pick(scales.filter((scale) => !terms.includes(scale)))];
}
