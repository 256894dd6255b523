import { level, num, sum } from '../../kit/index.js';

const volumeOf = ([length, depth, height]) => length * depth * height;
const multiplying = (size) => `${size.join(' × ')} = ${num(volumeOf(size))}`;
const labelled = (size, unit) => ({ size, labels: size.map((edge) => `${edge} ${unit}`) });

const onBox = (ask) => (random, difficulty) => {
  const length = random.int(...level(difficulty, [3, 5], [5, 10], [11, 16]));
  const [depth, height] = [0, 1].map(() =>
    random.int(...level(difficulty, [2, 4], [3, 6], [4, 9])),
  );
  const size = [length, depth, height];
  const baseStep = `The area of the base is ${length} × ${depth} = ${length * depth}.`;
  const box = {
    size,
    length,
    depth,
    height,
    baseStep,
    base: length * depth,
    volume: volumeOf(size),
  };
  return ask({ ...box, unit: random.pick(['cm', 'm', 'ft']) }, random, difficulty);
};

const findTheVolume = onBox(({ size, height, base, baseStep, volume, unit }) => ({
  prompt: 'What is the volume of this box?',
  figure: { type: 'boxes', boxes: [labelled(size, unit)] },
  answer: volume,
  unit: `${unit}³`,
  steps: [baseStep, `Multiply by the height: ${base} × ${height} = ${num(volume)}.`],
  mistakes: { addsEdgesForVolume: sum(size), countsOneLayer: base },
}));

const findTheHeight = onBox(({ size, length, depth, height, base, baseStep, volume, unit }) => ({
  prompt: `The volume of this box is ${num(volume)} ${unit}³. What is its height?`,
  figure: { type: 'boxes', boxes: [{ size, labels: labelled(size, unit).labels.with(2, '?') }] },
  answer: height,
  unit,
  steps: [
    baseStep,
    `Volume is base times height, so divide: ${num(volume)} ÷ ${base} = ${height}.`,
  ],
  mistakes: {
    addsEdgesForVolume: volume - length - depth,
    stopsAfterOneStep: [base, depth * height],
    picksWrongMeasureOperation: volume - base,
  },
}));

function joinedBoxes(random, difficulty) {
  const edge = () => random.int(...level(difficulty, [2, 4], [3, 6], [4, 9]));
  const depth = edge();
  const sizes = [
    [edge(), depth, edge()],
    [edge(), depth, edge()],
  ];
  if (sizes[0][2] <= sizes[1][2]) return null;
  const unit = random.pick(['cm', 'm', 'ft']);
  const [tall, short] = sizes.map(volumeOf);
  return {
    prompt: 'Two boxes are joined to make one solid. What is its volume?',
    figure: { type: 'boxes', boxes: sizes.map((size) => labelled(size, unit)) },
    answer: tall + short,
    unit: `${unit}³`,
    steps: [
      `The taller box: ${multiplying(sizes[0])}.`,
      `The shorter box: ${multiplying(sizes[1])}.`,
      `Add the two volumes: ${tall} + ${short} = ${num(tall + short)}.`,
    ],
    mistakes: { countsOnePart: [tall, short], addsEdgesForVolume: sum(sizes.flat()) },
  };
}

const tankStory = onBox(
  ({ size, length, depth, height, base, baseStep, volume }, random, difficulty) => {
    const [holder, stuff] = random.pick([
      ['tank', 'water'],
      ['planter', 'soil'],
      ['bin', 'sand'],
    ]);
    const opening = `${random.person()}’s box-shaped ${holder}`;
    const gap = difficulty === 3 ? random.int(2, 4) : 0;
    const edges = `is ${length} inches long, ${depth} inches wide and ${height + gap} inches tall`;
    return {
      story: true,
      prompt: level(
        difficulty,
        `${opening} has a base of ${base} square feet. It is ${height} feet tall. How much ${stuff} fills it?`,
        `${opening} ${edges}. How much ${stuff} fills it?`,
        `${opening} ${edges}. The ${stuff} stops ${gap} inches below the top. How much ${stuff} is in it?`,
      ),
      answer: volume,
      unit: difficulty === 1 ? 'cubic feet' : 'cubic inches',
      steps: [
        gap && `The ${stuff} is ${height + gap} − ${gap} = ${height} inches deep.`,
        difficulty > 1 && baseStep,
        `Volume is base times height: ${base} × ${height} = ${num(volume)}.`,
      ],
      mistakes: {
        stopsAfterOneStep: base * (height + gap),
        addsEdgesForVolume: difficulty === 1 ? base + height : sum(size),
        countsOneLayer: base,
      },
    };
  },
);

const pickTheExpression = onBox(
  ({ size, length, depth, height, base, baseStep, unit }, random, difficulty) =>
    difficulty === 3
      ? null
      : {
          prompt: 'Which one gives the volume of this box?',
          figure: { type: 'boxes', boxes: [labelled(size, unit)] },
          answer: `${base} × ${height}`,
          tiles: [`${length + depth} × ${height}`, `${base} + ${height}`],
          steps: [
            baseStep,
            `The box is ${height} layers high, so its volume is ${base} × ${height}.`,
          ],
          mistakes: {
            addsEdgesForVolume: size.join(' + '),
            countsOneLayer: `${length} × ${depth}`,
          },
        },
);

export default {
  title: 'Volume of boxes',
  standards: ['5.MD.C.5'],
  kinds: { findTheVolume, joinedBoxes, findTheHeight, tankStory, pickTheExpression },
  weights: { pickTheExpression: 0.5 },
};
