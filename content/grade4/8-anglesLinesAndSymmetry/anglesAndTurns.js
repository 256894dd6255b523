import { an, capitalize, level } from '../../kit/index.js';
import {
  anglesOf,
  anyPolygon,
  drawingOf,
  howMany,
  marked,
} from '../../templates/geometry/outlines.js';
import { quadrilateralOutline, QUADRILATERALS } from '../../templates/geometry/quadrilaterals.js';
import { adjacentAngles, angleKind } from './angles.js';

const SIZES = {
  acute: 'less than a square corner',
  right: 'a square corner',
  obtuse: 'more than a square corner, but not a straight line',
};
const OPPOSITES = { acute: 'obtuse', obtuse: 'acute' };

const angleRule = (kind) => `${capitalize(an(kind))} angle is ${SIZES[kind]}.`;

function countAngles(random, difficulty) {
  const points = random.chance(level(difficulty, 0, 0.3, 0.7))
    ? anyPolygon(random, level(difficulty, 3, 3, 5), 2)
    : quadrilateralOutline(random, random.pick(Object.keys(QUADRILATERALS)), difficulty);
  const angles = anglesOf(points);
  if (angles.some((angle) => angle !== 90 && Math.abs(angle - 90) < 14)) return null;
  const kind = angleKind(random.pick(angles));
  if (difficulty === 3 && kind === 'right') return null;
  const amountOf = (wanted) => howMany(angles, (angle) => angleKind(angle) === wanted);
  return {
    prompt: `How many ${kind} angles are inside this shape?`,
    figure: drawingOf({ points, rightAngles: marked(points).rightAngles }),
    answer: amountOf(kind),
    steps: [
      angleRule(kind),
      `Hold a square corner to each of the ${angles.length} angles. You find ${amountOf(kind)} like that.`,
    ],
    mistakes: { mixesAngleKinds: kind !== 'right' && amountOf(OPPOSITES[kind]) },
  };
}

function degreesInATurn(random, difficulty) {
  const parts = random.pick(level(difficulty, [2, 3, 4, 6], [5, 6, 9, 10, 12], [5, 8, 9, 10, 12]));
  const filled = random.int(
    ...level(difficulty, [1, Math.min(parts - 1, 3)], [1, 2], [3, Math.max(3, parts - 1)]),
  );
  const each = 360 / parts;
  return {
    prompt: `An angle turns through ${filled}/${parts} of a circle. How many degrees is that?`,
    figure: { type: 'fractions', shape: 'circle', wholes: [{ parts, filled }] },
    unit: '°',
    answer: each * filled,
    steps: [
      'A full circle is 360°.',
      `One part is 360 ÷ ${parts} = ${each}.`,
      filled > 1 && `${filled} × ${each} = ${each * filled}`,
    ],
    mistakes: { stopsAfterOneStep: each, usesWrongWholeAngle: (180 * filled) / parts },
  };
}

function nameTheAngle(random, difficulty) {
  const size =
    90 + random.int(-1, 1) * random.int(...level(difficulty, [8, 12], [5, 10], [3, 5])) * 5;
  const from = level(difficulty, 0, random.int(0, 4) * 10, random.int(5, 20) * 10);
  return {
    prompt: 'What kind of angle is this?',
    figure: adjacentAngles([size], [], from),
    answer: angleKind(size),
    choices: Object.keys(SIZES),
    steps: ['Compare it with the corner of a page.', angleRule(angleKind(size))],
    mistakes: { mixesAngleKinds: OPPOSITES[angleKind(size)] },
  };
}

function clockHandStory(random, difficulty) {
  const minutes = random.pick(level(difficulty, [15, 30, 45], [5, 10, 20, 40], [25, 35, 50, 55]));
  const [chunk, degrees] = difficulty === 1 ? [15, 90] : [5, 30];
  return {
    story: true,
    prompt: `${random.person()} ${random.pick(['reads', 'draws', 'skates', 'bakes'])} for ${minutes} minutes. How many degrees does the clock’s minute hand turn?`,
    unit: '°',
    answer: minutes * 6,
    steps: [
      'The minute hand turns 360° in 60 minutes.',
      `In ${chunk} minutes it turns 360 ÷ ${60 / chunk} = ${degrees}.`,
      minutes > chunk && `${minutes / chunk} × ${degrees} = ${minutes * 6}`,
    ],
    mistakes: { usesWrongWholeAngle: minutes * 3 },
  };
}

export default {
  title: 'Angles and turns',
  standards: ['4.MD.C.5', '4.G.A.1'],
  kinds: { degreesInATurn, countAngles, clockHandStory, nameTheAngle },
  weights: { nameTheAngle: 0.6, clockHandStory: 0.7 },
};
