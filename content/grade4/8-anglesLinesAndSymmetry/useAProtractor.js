import { count, level } from '../../kit/index.js';
import { adjacentAngles } from './angles.js';

function anyReading(random, difficulty) {
  const size = random.int(2, 16) * 10 + level(difficulty, 0, random.pick([0, 5]), 5);
  const opensLeft = random.chance(level(difficulty, 0, 0.3, 0.7));
  const past = size % 30;
  return {
    size,
    figure: { type: 'angles', rays: opensLeft ? [180 - size, 180] : [0, size], protractor: true },
    steps: [
      `Start from the ray at 0, on the ${opensLeft ? 'left' : 'right'}. Each small mark is 5°.`,
      past
        ? `The other ray is ${count(past / 5, 'mark')} past ${size - past}: ${size - past} + ${past} = ${size}.`
        : `The other ray points right at ${size}.`,
    ],
  };
}

function readTheProtractor(random, difficulty) {
  const { size, figure, steps } = anyReading(random, difficulty);
  return {
    prompt: 'What does the angle measure?',
    figure,
    unit: '°',
    answer: size,
    steps,
    mistakes: {
      readsProtractorBackward: 180 - size,
      countsMarksAsOnes: size - (size % 30) + (size % 30) / 5,
    },
  };
}

function drawAnAngle(random, difficulty) {
  const { size, figure, steps } = anyReading(random, difficulty);
  const wanted = random.int(3, 17) * 10;
  if (wanted === size || (difficulty < 3 && wanted < size)) return null;
  const [larger, smaller] = [Math.max(size, wanted), Math.min(size, wanted)];
  return {
    story: true,
    prompt: `${random.person()} wants an angle of ${wanted}°. How many more degrees must this one ${wanted > size ? 'open' : 'close'}?`,
    figure,
    unit: '°',
    answer: larger - smaller,
    steps: [...steps, `${larger} − ${smaller} = ${larger - smaller}`],
    mistakes: { stopsAfterOneStep: size, readsProtractorBackward: Math.abs(wanted - 180 + size) },
  };
}

function estimateTheAngle(random, difficulty) {
  const sizes = [20, 65, 110, 155].map((size) => size + random.int(0, 1) * 5);
  const place = random.int(0, 3);
  const size = sizes[place];
  return {
    prompt: 'About how big is this angle?',
    figure: adjacentAngles(
      [size],
      [],
      level(difficulty, 0, random.int(1, 3), random.int(4, 18)) * 10,
    ),
    answer: `${size}°`,
    choices: sizes.map((each) => `${each}°`),
    steps: [
      'A square corner is 90°.',
      `This opens ${['much less', 'a little less', 'a little more', 'much more'][place]} than that, so it is about ${size}°.`,
    ],
  };
}

export default {
  title: 'Use a protractor',
  standards: ['4.MD.C.6'],
  kinds: { readTheProtractor, drawAnAngle, estimateTheAngle },
  weights: { readTheProtractor: 1.3, estimateTheAngle: 0.5 },
};
