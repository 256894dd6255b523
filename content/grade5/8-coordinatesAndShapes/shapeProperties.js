import { an, level } from '../../kit/index.js';
import { drawingOf } from '../../templates/geometry/outlines.js';
import {
  FAMILIES,
  leaning,
  ONE_PARALLEL_PAIR,
  QUADRILATERALS,
} from '../../templates/geometry/quadrilaterals.js';
import { anyUnit, inUnit } from '../../templates/geometry/rectangles.js';

function applyTheProperty(random, difficulty) {
  const [side, unit] = [random.int(4, 14), anyUnit(random)];
  const base = difficulty === 1 ? side : side + random.int(2, side);
  const around = 2 * (base + side);
  return {
    prompt: level(
      difficulty,
      'This is a rhombus. What is the perimeter?',
      'This is a parallelogram. What is the perimeter?',
      `This parallelogram’s perimeter is ${around} ${unit}. What is the missing length?`,
    ),
    figure: drawingOf({
      points: leaning(base, side, random.int(11, 14) * 5),
      sides: inUnit(unit, [base, level(difficulty, null, side, '?')]),
    }),
    unit,
    answer: difficulty === 3 ? side : around,
    steps: [
      difficulty === 1
        ? 'Every rhombus has 4 equal sides.'
        : 'In every parallelogram, opposite sides are equal.',
      ...level(
        difficulty,
        [`4 × ${side} = ${around}`],
        [`2 × ${base} + 2 × ${side} = ${around}`],
        [`${around} − 2 × ${base} = ${2 * side}`, `${2 * side} ÷ 2 = ${side}`],
      ),
    ],
    mistakes:
      difficulty === 3
        ? { stopsAfterOneStep: 2 * side, missesUnlabeledSides: around - base }
        : { addsTwoSidesOnly: base + side },
  };
}

function frameStory(random, difficulty) {
  const opening = `${random.person()} makes ${random.pick(['a frame', 'a sign', 'a flag'])} in the shape of`;
  const side = random.int(...level(difficulty, [6, 12], [13, 30], [15, 40]));
  if (difficulty === 3) {
    const base = random.int(8, side - 2);
    const around = 2 * side + base;
    return {
      story: true,
      prompt: `${opening} an isosceles triangle, ${around} cm around. Its one short side is ${base} cm. How long is each of the other two?`,
      unit: 'cm',
      answer: side,
      steps: [
        'An isosceles triangle has 2 equal sides.',
        `${around} − ${base} = ${2 * side}`,
        `${2 * side} ÷ 2 = ${side}`,
      ],
      mistakes: { stopsAfterOneStep: 2 * side },
    };
  }
  const [name, sides] = random.pick([
    ['rhombus', 4],
    ['equilateral triangle', 3],
    ['regular pentagon', 5],
    ['regular hexagon', 6],
  ]);
  return {
    story: true,
    prompt: `${opening} ${an(name)}, ${side * sides} cm around. How long is each side?`,
    unit: 'cm',
    answer: side,
    steps: [`Every ${name} has ${sides} equal sides.`, `${side * sides} ÷ ${sides} = ${side}`],
    mistakes: { subtractsInsteadOfDividing: side * sides - sides },
  };
}

const membersOf = (family) =>
  Object.entries(QUADRILATERALS).filter(([, shape]) => FAMILIES[family].has(shape));

const PROPERTIES = [
  FAMILIES.parallelogram,
  FAMILIES.rectangle,
  FAMILIES.rhombus,
  { rule: 'exactly 2 right angles', has: ({ right }) => right === 2 },
  ONE_PARALLEL_PAIR,
];

function alwaysOrSometimes(random, difficulty) {
  const [family, other] = random.sample(Object.keys(FAMILIES), 2);
  if (difficulty < 3 && ['square', 'rectangle'].includes(family) !== (difficulty === 1))
    return null;
  const { rule, has } = difficulty === 3 ? FAMILIES[other] : random.pick(PROPERTIES);
  const [example, exception] = [true, false].map(
    (fits) => membersOf(family).find(([, shape]) => has(shape) === fits)?.[0],
  );
  const answer = (!exception && 'always') || (example ? 'sometimes' : 'never');
  const reasons = {
    always: `Try to draw one without ${rule}. You cannot, so it is always true.`,
    sometimes: `It can have ${rule}, as ${an(example ?? family)} does, but it does not have to.`,
    never: `Try to draw one with ${rule}. You cannot, so it is never true.`,
  };
  return {
    prompt:
      difficulty === 3
        ? `How often is this true?\nA ${family} is also ${an(other)}.`
        : `How often is this true?\nA ${family} has ${rule}.`,
    answer,
    choices: Object.keys(reasons),
    steps: [
      difficulty === 3 && `To be ${an(other)}, it needs ${rule}.`,
      `Every ${family} has ${FAMILIES[family].rule}.`,
      reasons[answer],
    ],
    mistakes: {
      turnsShapeRuleAround: answer === 'sometimes' && 'always',
      keepsShapeNamesApart: difficulty === 3 && 'never',
    },
  };
}

export default {
  title: 'What a shape must have',
  standards: ['5.G.B.3'],
  kinds: { applyTheProperty, alwaysOrSometimes, frameStory },
};
