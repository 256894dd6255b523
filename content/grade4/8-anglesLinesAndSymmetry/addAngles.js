import { capitalize, level, range, sum } from '../../kit/index.js';
import { adjacentAngles } from './angles.js';

const inDegrees = (sizes) => sizes.map((size) => `${size}°`);

/** A size in tens at first, then in fives, then any. */
function anyAngle(random, difficulty, least, most) {
  const step = level(difficulty, 10, 5, 1);
  return random.int(least / step, most / step) * step;
}

function joinAngles(random, difficulty) {
  const sizes = range(1, level(difficulty, 2, 2, 3)).map(() =>
    anyAngle(random, difficulty, 30, 80),
  );
  // A total of 90 could be read off the picture, or its spoken label, without adding.
  if (sum(sizes) >= 180 || sum(sizes) === 90) return null;
  return {
    prompt: 'What do these angles measure together?',
    figure: adjacentAngles(sizes, inDegrees(sizes)),
    unit: '°',
    answer: sum(sizes),
    steps: ['Angles that lie side by side add up.', `${sizes.join(' + ')} = ${sum(sizes)}`],
    mistakes:
      sizes.length > 2
        ? { leavesOutAddend: sizes.map((size) => sum(sizes) - size) }
        : { subtractsInsteadOfAdding: Math.abs(sizes[0] - sizes[1]) },
  };
}

const WHOLES = { 90: 'a right angle', 180: 'a straight line', 360: 'a full turn' };

function missingAngle(random, difficulty) {
  const whole = random.pick(level(difficulty, [90, 180], [90, 180], [180, 360]));
  const known = range(1, level(difficulty, 1, 1, 2)).map(() =>
    anyAngle(random, difficulty, 30, 150),
  );
  const missing = whole - sum(known);
  if (missing < 20 || missing > 170) return null;
  const place = random.int(0, known.length);
  return {
    prompt: `The angles make ${WHOLES[whole]}. What is the missing angle?`,
    figure: adjacentAngles(
      known.toSpliced(place, 0, missing),
      inDegrees(known).toSpliced(place, 0, '?'),
    ),
    unit: '°',
    answer: missing,
    steps: [
      `${capitalize(WHOLES[whole])} is ${whole}°.`,
      `${whole} − ${known.join(' − ')} = ${missing}`,
    ],
    mistakes: {
      usesWrongWholeAngle: Object.keys(WHOLES).map((other) => other - sum(known)),
      stopsAfterOneStep: known.length > 1 && sum(known),
    },
  };
}

function turningStory(random, difficulty) {
  const who = random.person();
  const turns = range(1, level(difficulty, 1, 1, 2)).map(() =>
    anyAngle(random, difficulty, 20, 50),
  );
  const rest = anyAngle(random, difficulty, 20, 70);
  const goal = sum(turns) + rest;
  return {
    story: true,
    prompt: `${who} must turn ${random.pick(['a dial', 'a telescope', 'a gate', 'a lamp'])} ${goal}° in all. ${who.They} turns it ${inDegrees(turns).join(' and then ')}. How many more degrees must it turn?`,
    unit: '°',
    answer: rest,
    steps: [
      `All the turns add up to ${goal}°, so take away what is done.`,
      `${goal} − ${turns.join(' − ')} = ${rest}`,
    ],
    mistakes: { addsInsteadOfSubtracting: goal + sum(turns), stopsAfterOneStep: goal - turns[0] },
  };
}

export default {
  title: 'Add and subtract angles',
  standards: ['4.MD.C.7'],
  kinds: { missingAngle, turningStory, joinAngles },
};
