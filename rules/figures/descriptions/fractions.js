import { filledIndexes, partSizes } from '../values.js';
import { counted, listed, named } from './words.js';

function describeWhole(shape, whole) {
  const sizes = partSizes(whole);
  const filled = filledIndexes(whole).length;
  if (sizes.length === 1)
    return named(whole.label, `a whole ${shape}${filled ? ', filled in' : ''}`);
  const cut = new Set(sizes).size === 1 ? 'parts of the same size' : 'parts of different sizes';
  const marks = listed([
    filled > 0 && `${filled} filled in`,
    whole.added > 0 && `${whole.added} more in a second color`,
    whole.crossed > 0 && `${whole.crossed} of those crossed out`,
  ]);
  return named(whole.label, `a ${shape} in ${sizes.length} ${cut}${marks && `, with ${marks}`}`);
}

export const fractions = ({ shape, wholes }) => wholes.map((whole) => describeWhole(shape, whole));

export const hundredGrids = ({ wholes }) => fractions({ shape: 'square', wholes });

export const productGrid = ({ rows, columns, markedRows, markedColumns }) => [
  `a square in ${counted(rows, 'row')} and ${counted(columns, 'column')}`,
  `${counted(markedRows, 'row')} and ${counted(markedColumns, 'column')} are marked`,
  'it is filled in where they overlap',
];
