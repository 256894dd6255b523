// Calculating with the fractions on a line plot.
import { count, exact, list, mixed, plural, sum } from '../../kit/index.js';
import { inPlotParts, onLinePlot, sizesOf, withSimplest } from './linePlots.js';

const addUp = (values) => values.reduce((total, value) => total.add(value), exact(0));
const worthOf = ({ value, size }) => value.mul(size);

const inUnits = (plot, amount) => ({
  answer: mixed(amount),
  keys: ['fraction'],
  unit: plot.symbol,
});

export const totalOfOneStack = onLinePlot((plot, random) => {
  const stack = random.pick(plot.stacks);
  if (stack.size < 2 || stack.value.d === 1n) return null;
  const ownParts = { parts: Number(stack.value.d) };
  return {
    ...inUnits(plot, worthOf(stack)),
    prompt: `Add up just the ${plot.things} that ${plot.measure(count(stack.text, plot.unit))}. How many ${plural(plot.unit)} is that?`,
    steps: [
      `There are ${stack.size} marks above ${stack.text}.`,
      stack.value.gt(1) && `${stack.text} is ${inPlotParts(stack.value, ownParts)}.`,
      `${stack.size} × ${inPlotParts(stack.value, ownParts)} = ${withSimplest(worthOf(stack), ownParts)}`,
    ],
    mistakes: { swapsValueAndCount: stack.size, countsEachStackOnce: stack.text },
  };
});

export const totalOfTwoShortest = onLinePlot((plot, random, difficulty) => {
  const [least, next] = plot.stacks;
  if (least.value.d === 1n || least.size > (difficulty === 2 ? 3 : 1)) return null;
  const second = least.size > 1 ? least : next;
  const total = least.value.add(second.value);
  return {
    ...inUnits(plot, total),
    story: true,
    prompt: `${random.person()} lays the two shortest ${plot.things} end to end. How long are they together?`,
    steps: [
      `The first two marks from the left stand for ${least.text} and ${second.text}.`,
      `${inPlotParts(least.value, plot)} + ${inPlotParts(second.value, plot)} = ${withSimplest(total, plot)}`,
    ],
    mistakes: {
      countsEachStackOnce: least.value.add(next.value),
      swapsValueAndCount: least.size + next.size,
    },
  };
});

/** Makes a template from a question that starts by adding up a plot of a few stacks. */
const onPlotTotal = (ask) =>
  onLinePlot((plot, random) => {
    if (plot.stacks.length > 4) return null;
    const worths = plot.stacks.map((stack) => inPlotParts(worthOf(stack), plot));
    const total = addUp(plot.stacks.map(worthOf));
    const products = plot.stacks.map(
      ({ value, size }, index) => `${size} × ${inPlotParts(value, plot)} = ${worths[index]}`,
    );
    const steps = [
      `Work out each stack: ${list(products)}.`,
      `Add them: ${worths.join(' + ')} = ${withSimplest(total, plot)}.`,
    ];
    const onceEach = addUp(plot.stacks.map(({ value }) => value));
    return ask(plot, { total, steps, onceEach, marks: sum(sizesOf(plot.stacks)) }, random);
  });

export const totalOfThePlot = onPlotTotal((plot, { total, steps, onceEach, marks }) => ({
  ...inUnits(plot, total),
  prompt: `How much ${plot.stuff} is in all the ${plot.things} together?`,
  steps,
  mistakes: { countsEachStackOnce: onceEach, swapsValueAndCount: marks },
}));

export const levelThePlot = onPlotTotal((plot, { total, steps, marks }, random) => {
  const each = total.div(marks);
  if (!each.divisible(1, 8)) return null;
  return {
    ...inUnits(plot, each),
    story: true,
    prompt: `${random.person()} shares all the ${plot.stuff} equally among the same ${plot.things}. How much is in each?`,
    steps: [
      ...steps,
      `Share among ${marks} ${plot.things}: ${mixed(total)} ÷ ${marks} = ${mixed(each)}.`,
    ],
    mistakes: { stopsAfterOneStep: total, countsEachStackOnce: total.div(plot.stacks.length) },
  };
});
