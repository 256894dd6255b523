import { an, capitalize, count, level, list, range, sum } from '../../kit/index.js';
import { anyColor, anyPolygon, drawingOf, setOut } from './outlines.js';

// Each kind is made for a grade: the words that it knows, and the shapes with their sides.

export const FIRST_SHAPES = {
  parts: ['side', 'corner'],
  extraSides: 0,
  shapes: { triangle: 3, square: 4, rectangle: 4, hexagon: 6 },
};

export const NAMED_POLYGONS = {
  parts: ['side', 'angle'],
  extraSides: 1,
  shapes: { triangle: 3, quadrilateral: 4, pentagon: 5, hexagon: 6 },
};

export const countSides =
  ({ parts, extraSides }) =>
  (random, difficulty) => {
    const sides = random.int(level(difficulty, 3, 3, 5), level(difficulty, 5, 6, 7) + extraSides);
    const part = random.pick(parts);
    return {
      prompt: `How many ${part}s does it have?`,
      figure: drawingOf({ points: anyPolygon(random, sides, difficulty), color: anyColor(random) }),
      answer: sides,
      steps: [
        part === 'side'
          ? 'A side is a straight edge.'
          : `${capitalize(an(part))} is where two sides meet.`,
        `Keep a finger on the first one, and count around: ${range(1, sides).join(', ')}.`,
      ],
      mistakes: { miscountsAround: [sides + 1, sides - 1] },
    };
  };

export const sidesOfTwoShapes =
  ({ parts, extraSides }) =>
  (random, difficulty) => {
    const [fewer, more] = random
      .sample(range(3, level(difficulty, 5, 6, 6) + extraSides), 2)
      .sort();
    const part = random.pick(parts);
    const outlines = [more, fewer]
      .map((sides) => anyPolygon(random, sides, Math.min(difficulty, 2)))
      .map(setOut);
    const compares = difficulty === 3;
    return {
      prompt: compares ? `How many more ${part}s does A have than B?` : `How many ${part}s in all?`,
      figure: drawingOf(
        ...outlines.map((points, index) => ({
          points,
          color: anyColor(random),
          ...(compares && { label: 'AB'[index] }),
        })),
      ),
      answer: compares ? more - fewer : more + fewer,
      steps: [
        `The first shape has ${count(more, part)}. The second has ${fewer}.`,
        compares ? `${more} − ${fewer} = ${more - fewer}` : `${more} + ${fewer} = ${more + fewer}`,
      ],
      mistakes: compares
        ? { addsInsteadOfSubtracting: more + fewer }
        : { countsOnePart: [more, fewer] },
    };
  };

export const stickStory =
  ({ shapes, extraSides }) =>
  (random, difficulty) => {
    const who = random.person();
    const names = random.sample(Object.keys(shapes), level(difficulty, 1, 2, 1) + extraSides);
    const sides = names.map((name) => shapes[name]);
    const used = sum(sides);
    const left = difficulty === 3 ? random.int(2, 9) : 0;
    const made = `${list(names.map(an))}. Each side is 1 stick.`;
    return {
      story: true,
      prompt: left
        ? `${who} has ${used + left} sticks and makes ${made} How many sticks are left?`
        : `${who} makes ${made} How many sticks is that?`,
      answer: left || used,
      steps: [
        names.map((name) => `${capitalize(an(name))} has ${shapes[name]} sides.`).join(' '),
        names.length > 1 ? `${sides.join(' + ')} = ${used}` : `So it takes ${used} sticks.`,
        left && `${used + left} − ${used} = ${left}`,
      ],
      mistakes: left
        ? { stopsAfterOneStep: used }
        : { countsOnePart: sides, miscountsAround: used + 1 },
    };
  };
