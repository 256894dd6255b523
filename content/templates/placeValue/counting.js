// Kinds about counting and the order of numbers.
import { count, digitAt, level, num, plural, range } from '../../kit/index.js';
import { story } from '../addition/changeStories.js';
import { drawFrom, template } from '../addition/facts.js';
import { blocksOf, inPlaces, placeName } from './places.js';

/** A drawer of one number, from a span for each difficulty. */
export const numbers =
  (...spans) =>
  (random, difficulty) =>
    drawFrom(random, level(difficulty, ...spans));

/** A drawer of `{ start, step }`, from recipes of a `start` span, some `steps` and a test, `where`. */
export const counts =
  (...recipes) =>
  (random, difficulty) => {
    const { start, steps, where = () => true } = level(difficulty, ...recipes);
    const drawn = { start: drawFrom(random, start), step: random.pick(steps) };
    return where(drawn) ? drawn : null;
  };

const move = (from, step) =>
  `${num(from)} ${step > 0 ? '+' : '−'} ${Math.abs(step)} = ${num(from + step)}`;

export const missingInCount = template(({ start, step }, random, difficulty) => {
  const terms = range(0, 3).map((index) => start + index * step);
  const blank = level(difficulty, 3, random.int(2, 3), random.int(1, 3));
  const [before, answer] = terms.slice(blank - 1);
  const bundle = Math.abs(step) === 1 ? 10 : 100;
  const startsNewBundle =
    Math.abs(step) < 100 && digitAt(before, bundle) !== digitAt(answer, bundle);
  return {
    prompt: `What number is missing?\n${terms.map((term) => (term === answer ? '?' : num(term))).join(', ')}`,
    answer,
    steps: [`The numbers go ${step > 0 ? 'up' : 'down'} by ${Math.abs(step)}.`, move(before, step)],
    mistakes: {
      countsByOnes: before + Math.sign(step),
      stumblesAtNextTen: startsNewBundle && [answer - bundle, answer + bundle],
      countsWrongWay: before - step,
    },
  };
});

/** A line of ten steps, with fewer of its marks numbered as it gets harder. */
export const pointOnLine = template(({ start, step }, random, difficulty) => {
  const at = (mark) => start + mark * step;
  const numbered = range(0, 10, level(difficulty, 2, 5, 10));
  const mark = random.pick(range(1, 9).filter((other) => !numbered.includes(other)));
  const from = numbered.findLast((other) => other < mark);
  return {
    prompt: 'What number is at the dot?',
    figure: {
      type: 'numberLine',
      min: start,
      max: at(10),
      step,
      labels: numbered.map(at),
      points: [{ at: at(mark), label: '?' }],
    },
    answer: at(mark),
    steps: [
      `Ten hops go from ${start} to ${num(at(10))}, so each hop is ${step}.`,
      `Count on from ${at(from)}: ${range(from + 1, mark)
        .map(at)
        .join(', ')}.`,
    ],
    mistakes: { countsByOnes: at(from) + mark - from, countsMarksNotHops: at(mark + 1) },
  };
});

/** The working for 10 or 100 more or less, which changes one digit unless it passes 9 or 0. */
export function stepping(start, step) {
  const [place, answer] = [Math.abs(step), start + step];
  const name = placeName(place);
  const [held, after] = [start, answer].map((number) => Math.floor(number / place));
  const change = `One ${name} ${step > 0 ? 'more' : 'less'}`;
  const rollsOver = digitAt(held, 10) !== digitAt(after, 10);
  return {
    answer,
    steps: [
      rollsOver ? `${start} has ${count(held, name)} in all.` : `${start} is ${inPlaces(start)}.`,
      `${change} makes ${count(rollsOver ? after : after % 10, name)}. The rest stays the same.`,
      move(start, step),
    ],
    mistakes: {
      changesWrongPlace: [start + step / 10, start > 100 && place === 10 && start + step * 10],
      countsWrongWay: start - step,
    },
  };
}

export const moreOrLess = template(({ start, step }, _random, difficulty) => {
  const than = (by) => `${Math.abs(by)} ${by > 0 ? 'more' : 'less'} than`;
  const work = stepping(start, step);
  if (difficulty < 3) {
    const figure = difficulty === 1 && blocksOf(start);
    return { prompt: `What is ${than(step)} ${start}?`, figure, ...work };
  }
  return {
    prompt: `${start} is ${than(-step)} what number?`,
    ...work,
    steps: [`Turn it around: the number is ${than(step)} ${start}.`, ...work.steps],
  };
});

export const packStory = template(({ start, step }, random) => {
  const who = random.person();
  const noun = random.pick(['card', 'sticker', 'bead', 'straw', 'seed']);
  return {
    ...story(
      `${who} has ${count(start, noun)}.`,
      `${who.They} ${step > 0 ? 'gets' : 'gives away'} a pack of ${Math.abs(step)}.`,
      `How many ${plural(noun)} now?`,
    ),
    ...stepping(start, step),
  };
});
