import { lazy } from 'yup';
import { sumOf } from '../values.js';
import { color, flag, format, icon, integer, label, list, record, word } from './fields.js';

const OVER_CROSSED = 'more are crossed out than there are';

const crossed = integer(0, 20).optional();

const group = record({
  count: integer(0, 20),
  crossed,
  icon: icon.optional(),
  color,
  label: label(10).optional(),
});

const blocks = {
  hundreds: integer(0, 9).optional(),
  tens: integer(0, 19).optional(),
  ones: integer(0, 19).optional(),
};

const pile = record({ ...blocks, crossed: record(blocks).optional() });

const [unknownItem, iconItem] = [word('?'), record({ icon, color })];
const item = lazy((given) => (typeof given === 'string' ? unknownItem : iconItem));

export const counters = format(
  { groups: list(group, 1, 10), ringed: flag, paired: flag },
  ({ groups }) => [
    sumOf(groups.map(({ count }) => count)) > 60 && 'there are over 60 counters',
    groups.some((each) => each.crossed > each.count) && OVER_CROSSED,
  ],
);

export const tenFrames = format(
  { counts: list(integer(0, 20), 1, 3), apart: flag, crossed },
  (figure) => [
    sumOf(figure.counts) > 20 && 'two frames hold only 20',
    figure.crossed > sumOf(figure.counts) && OVER_CROSSED,
    figure.apart &&
      (figure.counts.length !== 2 || Math.max(...figure.counts) > 10) &&
      'apart takes two counts of up to 10',
  ],
);

export const numberBond = format({ whole: label(5), parts: list(label(5), 2, 3) });

export const baseTen = format({ piles: list(pile, 1, 2) }, ({ piles }) =>
  piles.map((each) => [
    !Object.keys(blocks).some((place) => each[place]) && 'a pile is empty',
    Object.keys(blocks).some((place) => each.crossed?.[place] > (each[place] ?? 0)) && OVER_CROSSED,
  ]),
);

export const array = format(
  {
    rows: integer(1, 10),
    columns: integer(1, 12),
    splitAfter: integer(1, 11).optional(),
    icon: icon.optional(),
  },
  ({ columns, splitAfter }) => [splitAfter >= columns && 'splitAfter leaves no column after it'],
);

export const icons = format({ items: list(item, 1, 24) });
