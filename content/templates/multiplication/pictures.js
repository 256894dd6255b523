import { num, plural, range } from '../../kit/index.js';
import { equalParts, groupsFigure, pickIcon } from './scenes.js';
import { howToMultiply, productMistakes } from './working.js';

const MAX_COUNTERS = 60;

/** At difficulty 3 some of the groups are not drawn, so counting one by one won't do. */
const undrawn = (random, difficulty) => (difficulty === 3 ? random.int(2, 3) : 0);

export const countGroups =
  (draw, explain = howToMultiply) =>
  (random, difficulty) => {
    const [groups, size] = draw(random, difficulty);
    const more = undrawn(random, difficulty);
    const shown = groups - more;
    if (shown < 2 || shown * size > MAX_COUNTERS) return null;
    const icon = pickIcon(random);
    return {
      prompt: more
        ? `You make ${more} more groups like these. How many ${plural(icon)} will there be in all?`
        : `The groups are equal. How many ${plural(icon)} are there in all?`,
      figure: groupsFigure(shown, size, icon),
      answer: groups * size,
      steps: [
        more
          ? `${shown} groups and ${more} more make ${groups} groups of ${size}.`
          : `There are ${groups} groups of ${size}.`,
        explain(groups, size),
      ],
      mistakes: { stopsAfterOneStep: shown * size, ...productMistakes(groups, size) },
    };
  };

export const countArray =
  (draw, explain = howToMultiply) =>
  (random, difficulty) => {
    const [rows, columns] = draw(random, difficulty);
    const more = undrawn(random, difficulty);
    const shown = rows - more;
    if (shown < 2) return null;
    const icon = pickIcon(random);
    return {
      prompt: more
        ? `You add ${more} more rows like these. How many ${plural(icon)} will there be in all?`
        : `How many ${plural(icon)} are in this array?`,
      figure: { type: 'array', rows: shown, columns, icon },
      answer: rows * columns,
      steps: [
        `There are ${shown} rows with ${columns} in each row.`,
        more && `With ${more} more, that is ${rows} rows of ${columns}.`,
        explain(rows, columns),
      ],
      mistakes: { stopsAfterOneStep: shown * columns, ...productMistakes(rows, columns) },
    };
  };

export const jumpsFigure = (howMany, size, label) => ({
  type: 'numberLine',
  min: 0,
  max: (howMany + 1) * size,
  step: size,
  jumps: range(1, howMany).map((jump) => ({ from: (jump - 1) * size, to: jump * size, label })),
});

export const countJumps =
  (draw, explain = howToMultiply) =>
  (random, difficulty) => {
    const [jumps, size] = draw(random, difficulty);
    return {
      prompt: 'The jumps are all the same size. Where does the last jump land?',
      figure: {
        ...jumpsFigure(jumps, size),
        labels: [0, size],
        points: [{ at: jumps * size, label: '?' }],
      },
      answer: jumps * size,
      steps: [
        `The first jump lands on ${size}. There are ${jumps} jumps of ${size}.`,
        explain(jumps, size),
      ],
      mistakes: {
        offByOneGroup: [(jumps - 1) * size, (jumps + 1) * size],
        countsByOnes: size + jumps - 1,
      },
    };
  };

export const tapeProduct = (draw) => (random, difficulty) => {
  const [groups, size] = draw(random, difficulty);
  if (groups * num(size).length > 24) return null;
  return {
    prompt: 'What number does the whole bar show?',
    figure: { type: 'tape', rows: [{ parts: equalParts(groups, size), total: '?' }] },
    answer: groups * size,
    steps: [`The bar has ${groups} equal parts of ${num(size)}.`, howToMultiply(groups, size)],
    mistakes: productMistakes(groups, size),
  };
};
