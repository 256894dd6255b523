// Settings and pictures for problems about equal groups.
import { num, plural } from '../../kit/index.js';

// `holds` keeps a story sensible: no tray of 2,000 muffins, and no truck with 3 bricks.
const PACKS = [
  { owner: 'A farm', holder: 'bag', item: 'apple', holds: [2, 20] },
  { owner: 'A flower shop', holder: 'vase', item: 'rose', holds: [2, 24] },
  { owner: 'A bakery', holder: 'tray', item: 'muffin', holds: [2, 48], at: 'on' },
  { owner: 'A library', holder: 'shelf', item: 'book', holds: [4, 70], at: 'on' },
  { owner: 'A school', holder: 'box', item: 'crayon', holds: [4, 99] },
  { owner: 'A toy shop', holder: 'pack', item: 'sticker', holds: [2, 250] },
  { owner: 'A market', holder: 'crate', item: 'lemon', holds: [20, 250] },
  { owner: 'A craft shop', holder: 'jar', item: 'bead', holds: [8, 3000] },
  { owner: 'A fair', holder: 'roll', item: 'ticket', holds: [50, 3000], at: 'on' },
  { owner: 'A garden shop', holder: 'sack', item: 'seed', holds: [200, 9999] },
  { owner: 'A factory', holder: 'bin', item: 'bolt', holds: [100, 9999] },
];

const ROWS = [
  { place: 'A garden', item: 'plant', longest: 40 },
  { place: 'A hall', item: 'chair', longest: 50 },
  { place: 'A sheet', item: 'stamp', longest: 12 },
  { place: 'A patio', item: 'tile', longest: 30 },
  { place: 'An orchard', item: 'tree', longest: 400 },
  { place: 'A wall', item: 'brick', longest: 999 },
  { place: 'A field', item: 'tulip', longest: 9999 },
];

/** Something that comes `size` to a pack. A child owns a small lot, and a business a large one. */
export function packScene(random, size, total) {
  const fitting = PACKS.filter(({ holds }) => size >= holds[0] && size <= holds[1]);
  const { owner, holder, item, at = 'in' } = random.pick(fitting);
  const { name, They } = total <= 100 ? random.person() : { name: owner, They: 'It' };
  return { owner: name, They, holder, holders: plural(holder), items: plural(item), at };
}

export function rowScene(random, rowLength) {
  const { place, item } = random.pick(ROWS.filter(({ longest }) => rowLength <= longest));
  return { place, items: plural(item) };
}

/** How long the packing took, in half of the stories at difficulty 2. */
export const unneededMinutes = (random, difficulty, total) =>
  difficulty === 2 && random.chance() && random.int(3, 9) * (total > 100 ? 10 : 1);

export const pickIcon = (random) => random.pick(['star', 'heart', 'leaf', 'circle', 'triangle']);

export const groupsFigure = (groups, size, icon) => ({
  type: 'counters',
  ringed: true,
  groups: Array(groups).fill({ count: size, icon }),
});

/** Equal parts of a tape diagram. */
export const equalParts = (howMany, label) =>
  Array(howMany).fill({ label: typeof label === 'number' ? num(label) : label });

/** A table that runs across the screen, with each row's name first. */
export const sideTable = (...rows) => ({ type: 'table', rowHeaders: true, rows });

const GOODS = [
  { names: ['Ball', 'Kite', 'Book', 'Puzzle', 'Cap', 'Mug'], dearest: 15 },
  { names: ['Chair', 'Lamp', 'Helmet', 'Rug', 'Clock'], dearest: 99 },
  { names: ['Bike', 'Desk', 'Tablet', 'Camera', 'Guitar'], dearest: 999 },
  { names: ['Piano', 'Boat', 'Shed', 'Trailer'], dearest: 9999 },
];

/** A price list in a shuffled order. `goods` are in the order of `prices`. */
export function priceList(random, prices, spent = 0) {
  const { names } = GOODS.find(({ dearest }) => Math.max(...prices) <= dearest);
  const chosen = random.sample(names, prices.length);
  const rows = chosen.map((name, index) => [name, `$${num(prices[index])}`]);
  return {
    buyer:
      Math.max(...prices) <= 15 && spent <= 100
        ? random.person()
        : random.pick(['A camp', 'A club']),
    goods: chosen.map((name) => name.toLowerCase()),
    figure: { type: 'table', header: ['Item', 'Price'], rows: random.shuffle(rows) },
  };
}
