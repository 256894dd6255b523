// Fractions and decimals that are read from filled shapes, number lines, tapes and rectangles.
import { exactValue, filledIndexes, partSizes } from '@tenleaf/rules/figures/reading';
import { addAll, amountOf } from '../formulas.js';
import { evaluate, findUnknown, onFigure } from '../reading.js';

/** The part of one whole that is filled in, by area, less what is crossed out. */
export function filledPart(whole) {
  const sizes = partSizes(whole);
  const filled = [0, ...filledIndexes(whole).map((index) => sizes[index])].join(' + ');
  return evaluate(
    `(${filled} + ${whole.added ?? 0} − ${whole.crossed ?? 0}) ÷ (${sizes.join(' + ')})`,
  );
}

const onFilled = (pattern, solve) =>
  ['fractions', 'hundredGrids'].map((type) =>
    onFigure(type, pattern, (seen) => solve(seen.figure.wholes.map(filledPart), seen)),
  );

const filledShapes = [
  onFilled(/is not filled in\?/, ([part]) => part.neg().add(1)),
  onFilled(/filled in to make (\d+)/, (parts, { match }) => addAll(parts).neg().add(match[1])),
  onFilled(/top bar than/, ([top, bottom]) => top.sub(bottom)),
  onFilled(/Divide fraction A/, ([first, second]) => first.div(second)),
  onFilled(/is filled in/, addAll),
  onFilled(/parts of the empty/, ([part], { figure }) => part.mul(figure.wholes[1].parts)),
].flat();

const pointsOf = ({ points }) => points.map(({ at }) => exactValue(at));

const numberLines = [
  onFigure('numberLine', /How many jumps/, ({ figure }) =>
    pointsOf(figure)[0].div(exactValue(figure.jumps[0].to)),
  ),
  onFigure('numberLine', /from point A to (?:point B|(\d+))/, ({ figure, match }) => {
    const [from, to = evaluate(match[1])] = pointsOf(figure);
    return to.sub(from);
  }),
  onFigure('numberLine', /Complete this one\.\n(.+)/, ({ figure, match }) =>
    findUnknown(`${figure.points[0].at} = ${match[1]}`),
  ),
  onFigure('numberLine', /Which point is at/, ({ figure, numbers: [wanted] }) =>
    figure.points.filter(({ at }) => exactValue(at).equals(wanted)).map(({ label }) => label),
  ),
  onFigure('numberLine', /is at point \w\?|^Point A shows/, ({ figure }) => pointsOf(figure)[0]),
];

// These go by the labels alone: the drawn size of an unknown part is the key itself.
const tapes = [
  onFigure('tape', /whole tape/, ({ figure }) =>
    addAll(figure.rows[0].parts.map(({ label }) => amountOf(label))),
  ),
  onFigure(
    'tape',
    /missing part/,
    ({
      figure: {
        rows: [{ parts, total }],
      },
    }) => amountOf(total).sub(addAll(parts.map(({ label }) => amountOf(label)).filter(Boolean))),
  ),
  onFigure(
    'tape',
    /each one\?|(filled) in\?/,
    ({
      figure: {
        rows: [{ parts, total }],
      },
      match,
    }) =>
      amountOf(total).mul(match[1] ? parts.filter(({ empty }) => !empty).length : 1, parts.length),
  ),
  onFigure(
    'tape',
    /tape B|times as/,
    ({
      figure: {
        rows: [known, wanted],
      },
    }) => wanted && amountOf(known.total).mul(wanted.parts.length, known.parts.length),
  ),
];

const sidesOf = ({ polygons }) => polygons[0].sides.map(amountOf);

const areas = [
  onFigure('productGrid', /square is 1 whole/, ({ figure }) =>
    evaluate(`${figure.markedRows * figure.markedColumns}/${figure.rows * figure.columns}`),
  ),
  onFigure('drawing', /What is the area/, ({ figure }) =>
    sidesOf(figure)[0].mul(sidesOf(figure)[1]),
  ),
  onFigure('drawing', /missing side/, ({ figure, numbers: [area] }) =>
    area.div(sidesOf(figure)[0]),
  ),
];

export default [...filledShapes, ...numberLines, ...tapes, ...areas];
