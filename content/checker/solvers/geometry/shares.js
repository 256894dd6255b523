import { filledIndexes, partSizes, sumOf } from '@tenleaf/rules/figures/reading';
import { onFigure, onPrompt } from '../reading.js';
import { onTiles } from './shapes.js';

const PARTS = { whole: 1, hal: 2, third: 3, fourth: 4, quarter: 4 };
const AMOUNTS = { the: 1, one: 1, two: 2, three: 3 };

const partsIn = (word) => PARTS[Object.keys(PARTS).find((stem) => word.startsWith(stem))];

function namesTheFilledShare(tile, whole) {
  const [amount, share] = tile.split(' ');
  return AMOUNTS[amount] * whole.parts === filledIndexes(whole).length * partsIn(share);
}

export default [
  onFigure('fractions', /^How many/, ({ figure }) =>
    sumOf(figure.wholes.map((whole) => whole.parts - filledIndexes(whole).length)),
  ),
  onFigure('fractions', /How much is filled/, ({ figure, choices }) =>
    choices.filter((tile) => namesTheFilledShare(tile, figure.wholes[0])),
  ),
  onFigure(
    'fractions',
    /What fraction/,
    ({
      figure: {
        wholes: [whole],
      },
    }) => `${filledIndexes(whole).length}/${whole.parts}`,
  ),
  onTiles(
    /Which one shows (\w+)/,
    ({ wholes: [whole] }, [, word]) =>
      partSizes(whole).length === partsIn(word) && new Set(partSizes(whole)).size === 1,
  ),
  onPrompt(/cuts \d+ \w+ into (\w+)\./, ({ match, numbers: [wholes, eaten = 0] }) =>
    wholes.mul(partsIn(match[1])).sub(eaten),
  ),
  onPrompt(
    /(\w+) cuts one into (\w+)\. (\w+) cuts one into (\w+)\. Who has (\w+)/,
    ({ match: [, first, firstCut, second, secondCut, size] }) =>
      1 / partsIn(firstCut) > 1 / partsIn(secondCut) === (size === 'bigger') ? first : second,
  ),
];
