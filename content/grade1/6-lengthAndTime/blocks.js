import { range } from '../../kit/index.js';

export const LOOKS = ['pencil', 'crayon', 'ribbon'];

export const countTo = (last) =>
  last > 6 ? `1, 2, 3 and on to ${last}` : range(1, last).join(', ');

export const overBlocks = (length, look, unitSize = 1) => ({
  type: 'lengths',
  objects: [{ length, look, unitSize }],
});

/** Two things of different looks, each over its own row of blocks. */
export const twoOverBlocks = (lengths, looks) => ({
  type: 'lengths',
  objects: lengths.map((length, index) => ({
    length,
    look: looks[index],
    label: 'AB'[index],
    unitSize: 1,
  })),
});
