import { sumOf } from '../values.js';
import { counted, countedIcons, listed, named } from './words.js';

const withCrossed = (text, crossed) => (crossed ? `${text} with ${crossed} crossed out` : text);

export const counters = ({ groups, ringed, paired }) => [
  listed(
    groups.map(({ count, crossed, icon = 'counter', label }) =>
      named(
        label,
        withCrossed(`${ringed ? 'a group of ' : ''}${countedIcons(count, icon)}`, crossed),
      ),
    ),
  ),
  paired && 'they are lined up in twos',
];

export function tenFrames({ counts, apart, crossed }) {
  const frames = apart || sumOf(counts) > 10 ? 'two ten frames' : 'a ten frame';
  return [
    `${frames} holding ${listed(counts.map((count) => counted(count, 'counter')))}`,
    crossed && `${crossed} crossed out`,
  ];
}

export const numberBond = ({ whole, parts }) => [
  'a number bond',
  `the whole is ${whole}`,
  `the parts are ${listed(parts)}`,
];

const BLOCKS = { hundreds: 'hundred flat', tens: 'ten rod', ones: 'one cube' };

const describePile = (pile) =>
  listed(
    Object.entries(BLOCKS)
      .filter(([place]) => pile[place])
      .map(([place, block]) => withCrossed(counted(pile[place], block), pile.crossed?.[place])),
  );

export const baseTen = ({ piles }) => piles.map((pile) => `a pile of ${describePile(pile)}`);

export const array = ({ rows, columns, splitAfter, icon = 'dot' }) => [
  `${counted(rows, 'row')} with ${countedIcons(columns, icon)} in each`,
  splitAfter && `a line splits them after column ${splitAfter}`,
];

export const icons = ({ items }) => [
  `shapes in order: ${items.map((item) => item.icon ?? item).join(', ')}`,
];
