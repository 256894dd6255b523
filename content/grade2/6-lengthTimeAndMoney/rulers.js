import { level } from '../../kit/index.js';
import { measured, unitLabel } from '../../templates/measurement/amounts.js';

const RULERS = [
  { unit: 'in', name: 'inch', length: 8 },
  { unit: 'cm', name: 'cm', length: 12 },
];

/** Things of different lengths on one ruler. Those that are `shifted` do not start at 0. */
function layOnRuler(random, shifted) {
  const { unit, name, length } = random.pick(RULERS);
  const looks = random.sample(['pencil', 'crayon', 'ribbon'], shifted.length);
  const objects = shifted.map((isShifted, index) => {
    const from = isShifted ? random.int(1, length / 2 - 1) : 0;
    const label = shifted.length > 1 ? 'AB'[index] : undefined;
    return {
      from,
      to: random.int(from + (unit === 'in' ? 2 : 3), length),
      look: looks[index],
      label,
    };
  });
  const reading = ({ from, to, look, label }) =>
    (label ? `${label}: ` : '') +
    (from
      ? `The ${look} runs from ${from} to ${to}. Its length is ${to} − ${from} = ${measured(to - from, name)}.`
      : `The ${look} starts at 0 and ends at ${to}, so it is ${measured(to, name)} long.`);
  return {
    name,
    objects,
    lengths: objects.map(({ from, to }) => to - from),
    readings: objects.map(reading),
    shown: { figure: { type: 'ruler', unit, length, objects }, unit: unitLabel(name) },
  };
}

function readTheRuler(random, difficulty) {
  const isShifted = level(difficulty, false, random.chance(), true);
  const {
    objects: [{ look, to }],
    lengths: [length],
    readings,
    shown,
  } = layOnRuler(random, [isShifted]);
  return {
    ...shown,
    prompt: `How long is the ${look}?`,
    answer: length,
    steps: ['Look at where it starts and where it ends.', ...readings],
    mistakes: { ignoresRulerStart: to, countsTheStartMark: length + 1 },
  };
}

function compareOnRuler(random, difficulty) {
  const {
    objects,
    lengths: [longer, shorter],
    readings,
    shown,
  } = layOnRuler(random, [false, difficulty === 3]);
  if (longer - shorter < 2 || (difficulty === 1 && longer > 7)) return null;
  return {
    ...shown,
    prompt: difficulty === 2 ? 'How much shorter is B than A?' : 'How much longer is A than B?',
    answer: longer - shorter,
    steps: [...readings, `Subtract to compare: ${longer} − ${shorter} = ${longer - shorter}.`],
    mistakes: {
      ignoresRulerStart: Math.abs(longer - objects[1].to),
      givesAmountNotDifference: [longer, shorter],
      addsInsteadOfSubtracting: longer + shorter,
    },
  };
}

function joinOnRuler(random, difficulty) {
  const {
    objects,
    lengths: [first, second],
    readings,
    shown,
  } = layOnRuler(random, [difficulty === 3, false]);
  const total = first + second;
  const passesTen = total > 10;
  if (first === second || passesTen === (difficulty === 1)) return null;
  return {
    ...shown,
    prompt: 'Put A and B end to end. How long are they together?',
    answer: total,
    steps: [...readings, `Add the lengths: ${first} + ${second} = ${total}.`],
    mistakes: { ignoresRulerStart: objects[0].to + second, countsOnePart: [first, second] },
  };
}

function measureThenAdd(random, difficulty) {
  const {
    name,
    objects: [{ look, to }],
    lengths: [length],
    readings,
    shown,
  } = layOnRuler(random, [difficulty === 3]);
  const more = random.int(...level(difficulty, [2, 3], [4, 9], [4, 9]));
  const thing = random.pick(['straw', 'feather', 'twig', 'brush']);
  return {
    ...shown,
    story: true,
    prompt: `${random.person()}’s ${thing} is ${measured(more, name)} longer than this ${look}. How long is the ${thing}?`,
    answer: length + more,
    steps: [...readings, `The ${thing} is longer, so add: ${length} + ${more} = ${length + more}.`],
    mistakes: { ignoresRulerStart: to + more, stopsAfterOneStep: length },
  };
}

export default {
  title: 'Measure with a ruler',
  standards: ['2.MD.A.1', '2.MD.A.4'],
  kinds: { readTheRuler, compareOnRuler, joinOnRuler, measureThenAdd },
};
