// Reading a line plot. A template takes `scenes`, and a `steps` and `ticks` for each difficulty.
import { capitalize, count, exact, level, list, mixed, plural, sum } from '../../kit/index.js';

/** Something measured in inches, whose plots start between `least` and `most`. */
export const lengthsOf = (thing, least, most) => ({
  thing,
  unit: 'inch',
  symbol: 'in',
  title: `${capitalize(thing)} lengths in inches`,
  starts: [least, most],
  measure: (amount) => `are ${amount} long`,
  over: 'are longer than',
  under: 'are shorter than',
  gap: `How much longer is the longest ${thing} than the shortest?`,
});

function drawPlot(random, difficulty, { scenes, steps, ticks }) {
  const scene = random.pick(scenes);
  const step = level(difficulty, ...steps);
  const min = random.int(...scene.starts);
  const stacks = Array.from({ length: level(difficulty, ...ticks) }, (_, index) => {
    const value = exact(step).mul(index).add(min);
    const size = value.equals(0) || random.chance(0.25) ? 0 : random.int(1, scene.tallest ?? 5);
    return { value, text: mixed(value), size };
  });
  const figure = {
    type: 'linePlot',
    title: scene.title,
    min,
    step,
    counts: stacks.map(({ size }) => size),
  };
  return {
    ...scene,
    things: plural(scene.thing),
    figure,
    parts: Number(exact(step).d),
    stacks: stacks.filter(({ size }) => size),
  };
}

/** Makes a template from a question about a plot's `stacks`, which are its values that have marks. */
export const onLinePlot = (ask) => (options) => (random, difficulty) => {
  const plot = drawPlot(random, difficulty, options);
  const draft = plot.stacks.length >= 3 && ask(plot, random, difficulty);
  return draft ? { figure: plot.figure, ...draft } : null;
};

export const sizesOf = (stacks) => stacks.map(({ size }) => size);
const addingUp = (stacks) => `${sizesOf(stacks).join(' + ')} = ${sum(sizesOf(stacks))}`;

export const countOneStack = onLinePlot(
  ({ stacks, thing, things, unit, measure }, random, difficulty) => {
    const first = random.int(0, stacks.length - 2);
    const asked = difficulty === 3 ? stacks.slice(first, first + 2) : [random.pick(stacks)];
    const answer = sum(sizesOf(asked));
    // Giving the length for the count is the likely mistake, so it must not come out right.
    if (asked.some(({ value }) => value.equals(answer))) return null;
    const texts = asked.map(({ text }) => text);
    const amounts = list(
      texts.map((text) => count(text, unit)),
      'or',
    );
    return {
      prompt: `How many ${things} ${measure(amounts)}?`,
      answer,
      steps: [
        `Each X stands for one ${thing}.`,
        ...asked.map(
          ({ text, size }) => `Find ${text} on the line. Count the marks above it: ${size}.`,
        ),
        asked.length > 1 && addingUp(asked),
      ],
      mistakes: { countsOnePart: sizesOf(asked), swapsValueAndCount: asked[0].value },
    };
  },
);

export const countBeyond = onLinePlot(
  ({ stacks, things, unit, over, under }, random, difficulty) => {
    const edge = random.pick(stacks);
    const isOver = difficulty === 1 || random.chance();
    const beyond = stacks.filter(({ value }) => value.compare(edge.value) === (isOver ? 1 : -1));
    if (beyond.length < level(difficulty, 2, 2, 3)) return null;
    const answer = sum(sizesOf(beyond));
    return {
      prompt: `How many ${things} ${isOver ? over : under} ${count(edge.text, unit)}?`,
      answer,
      steps: [
        `Look to the ${isOver ? 'right' : 'left'} of ${edge.text}. Leave out the marks above ${edge.text} itself.`,
        `Add those stacks: ${addingUp(beyond)}.`,
      ],
      mistakes: { includesTheBoundary: answer + edge.size, countsEachStackOnce: beyond.length },
    };
  },
);

export const countAllMarks = onLinePlot(({ stacks, thing, things }, random, difficulty) => {
  const total = sum(sizesOf(stacks));
  const toGo = difficulty === 3 ? random.int(3, 12) : 0;
  const who = random.person();
  return {
    story: true,
    prompt: toGo
      ? `${who} has ${total + toGo} ${things} in all. How many are not on ${who.their} line plot yet?`
      : `${who} made this line plot. How many ${things} did ${who.they} measure?`,
    answer: toGo || total,
    steps: [
      `Each X stands for one ${thing}.`,
      `Add all the stacks: ${addingUp(stacks)}.`,
      toGo && `${total + toGo} − ${total} = ${toGo}`,
    ],
    mistakes: toGo
      ? { stopsAfterOneStep: total, countsEachStackOnce: total + toGo - stacks.length }
      : { countsEachStackOnce: stacks.length, swapsValueAndCount: stacks.at(-1).value },
  };
});

const padFor = ({ parts }) => (parts > 1 ? ['fraction'] : []);

export const mostCommonLength = onLinePlot((plot, random, difficulty) => {
  const [top, next] = plot.stacks.toSorted((one, other) => other.size - one.size);
  if (top.size === next.size || difficulty === 3) return null;
  return {
    prompt: `Which ${plot.thing} length is the most common?`,
    answer: top.text,
    keys: padFor(plot),
    unit: plot.symbol,
    steps: [
      `Find the tallest stack. It has ${top.size} marks.`,
      `Read the number under it: ${count(top.text, plot.unit)}.`,
    ],
    mistakes: { swapsValueAndCount: top.size },
  };
});

/** A value in a plot's own parts: 6/8 and not 3/4. */
export const inPlotParts = (value, { parts }) =>
  parts > 1 ? `${value.mul(parts)}/${parts}` : `${value}`;

/** "10/8 = 1 1/4", or just "3/8". */
export const withSimplest = (value, plot) =>
  [...new Set([inPlotParts(value, plot), mixed(value)])].join(' = ');

export const greatestMinusLeast = onLinePlot((plot) => {
  const [least, greatest] = [plot.stacks[0], plot.stacks.at(-1)];
  const gap = greatest.value.sub(least.value);
  const sizes = sizesOf(plot.stacks);
  return {
    prompt: plot.gap,
    answer: mixed(gap),
    keys: padFor(plot),
    unit: plot.symbol,
    steps: [
      `The last X on the right is above ${greatest.text}. The first on the left is above ${least.text}.`,
      `Subtract: ${inPlotParts(greatest.value, plot)} − ${inPlotParts(least.value, plot)} = ${withSimplest(gap, plot)}.`,
    ],
    mistakes: {
      givesAmountNotDifference: greatest.text,
      swapsValueAndCount: Math.max(...sizes) - Math.min(...sizes),
    },
  };
});

/** Making a plot: the measurements come as a list, of `sizes` at each difficulty. */
export const marksFromList =
  ({ scenes, steps, sizes }) =>
  (random, difficulty) => {
    const { thing, unit, starts } = random.pick(scenes);
    const start = random.int(...starts);
    const size = level(difficulty, ...sizes);
    const texts = Array.from({ length: size }, () =>
      mixed(
        exact(level(difficulty, ...steps))
          .mul(random.int(1, 4))
          .add(start),
      ),
    );
    const asked = random.pick(texts);
    const rows = [texts.slice(0, size / 2), texts.slice(size / 2)];
    const [top, bottom] = rows.map((row) => row.filter((text) => text === asked).length);
    return {
      story: true,
      prompt: `${random.person()} puts these ${thing} lengths on a line plot. How many marks go at ${count(asked, unit)}?`,
      figure: { type: 'table', rows },
      answer: top + bottom,
      steps: [
        `Make one mark for each ${asked} in the table.`,
        `The top row has ${top} and the bottom row has ${bottom}: ${top} + ${bottom} = ${top + bottom}.`,
      ],
      mistakes: { countsEachStackOnce: 1, swapsValueAndCount: asked },
    };
  };
