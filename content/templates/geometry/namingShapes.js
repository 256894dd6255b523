import { an, capitalize, level, plural, range } from '../../kit/index.js';
import { anyColor, anyPolygon, drawingOf, placeAmong, setOut, whichOnes } from './outlines.js';
import { quadrilateralOutline } from './quadrilaterals.js';
import { NAMED_POLYGONS } from './sides.js';

const RULES = {
  circle: 'is round all the way, with no corners',
  triangle: 'is closed, with 3 straight sides',
  square: 'has 4 equal sides and 4 square corners',
  rectangle: 'has 4 sides and 4 square corners',
  quadrilateral: 'is closed, with 4 straight sides',
  pentagon: 'is closed, with 5 straight sides',
  hexagon: 'is closed, with 6 straight sides',
};

export const shapeRule = (name) => `${capitalize(an(name))} ${RULES[name]}.`;

export function namedOutline(random, name, difficulty) {
  const sides = NAMED_POLYGONS.shapes[name];
  return sides
    ? anyPolygon(random, sides, difficulty)
    : quadrilateralOutline(random, name, difficulty);
}

// A square is a rectangle too, so it is never the wrong answer to "rectangle".
const namesUnlike = (name, shapes) =>
  Object.keys(shapes).filter(
    (other) => other !== name && !(name === 'rectangle' && other === 'square'),
  );

export const countShapes =
  ({ shapes }, asksForOthers = false) =>
  (random, difficulty) => {
    const name = random.pick(Object.keys(shapes));
    const total = level(difficulty, 4, 6, 8);
    const matches = random.int(1, total / 2 + 1);
    const others = ['circle', ...namesUnlike(name, shapes)];
    const names = random.shuffle(
      range(1, total).map((place) => (place <= matches ? name : random.pick(others))),
    );
    const drawn = names.map((each, index) => ({
      color: anyColor(random),
      ...(each === 'circle'
        ? { center: placeAmong(index, total), radius: 0.9 }
        : { points: setOut(namedOutline(random, each, difficulty), index, names) }),
    }));
    const answer = asksForOthers ? total - matches : matches;
    return {
      prompt: `How many are ${asksForOthers ? 'not ' : ''}${plural(name)}?`,
      figure: {
        ...drawingOf(...drawn.filter(({ points }) => points)),
        circles: drawn.filter(({ center }) => center),
      },
      answer,
      steps: [
        shapeRule(name),
        asksForOthers && 'Count the shapes that are not like that.',
        whichOnes(names.map((each) => (each === name) !== asksForOthers)),
      ],
      mistakes: { goesByLooks: difficulty > 1 && answer + (asksForOthers ? 1 : -1) },
    };
  };

/** The outline with a gap in its last side. */
function leftOpen(points) {
  const stop = points[0].map(
    (value, axis) => Math.round((value + points.at(-1)[axis]) * 500) / 1000 + 0,
  );
  return {
    type: 'drawing',
    lines: points.map((from, index) => ({ from, to: points[index + 1] ?? stop })),
    alt: 'Straight sides with a gap between two of them.',
  };
}

export const pickShape =
  ({ shapes }) =>
  (random, difficulty) => {
    const name = random.pick(Object.keys(shapes));
    const tile = (each) =>
      drawingOf({ points: namedOutline(random, each, difficulty), color: anyColor(random) });
    const lookalike = { square: 'rhombus', rectangle: 'parallelogram', hexagon: 'pentagon' }[name];
    const others = namesUnlike(name, shapes).filter((other) => other !== lookalike);
    return {
      prompt: `Which one is ${an(name)}?`,
      answer: tile(name),
      tiles: [
        ...random.shuffle(others).map(tile),
        { type: 'drawing', circles: [{ center: [0, 0], radius: 1 }] },
      ],
      steps: [shapeRule(name), 'Check each one. Its color and the way it is turned do not matter.'],
      mistakes: {
        goesByLooks: [
          difficulty > 1 && leftOpen(namedOutline(random, name, 1)),
          lookalike && tile(lookalike),
        ],
      },
    };
  };
