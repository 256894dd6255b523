import { count, level, mixed } from '../../kit/index.js';

/** Something on an inch ruler. Lengths are counted in the ruler's own halves or quarters. */
const onInchRuler = (ask) => (random, difficulty) => {
  const parts = level(difficulty, 2, 4, 4);
  const size = random.int(parts + 1, parts * 5 - 1);
  const [wholes, extra] = [Math.floor(size / parts), size % parts];
  if (!extra) return null;
  const look = random.pick(['pencil', 'crayon', 'ribbon']);
  const asked = ask(
    { look, parts, size, wholes, extra, length: mixed(size, parts) },
    random,
    difficulty,
  );
  if (!asked) return null;
  const { from = 0, ...draft } = asked;
  const to = from * parts + size;
  if (to >= parts * 5) return null;
  return {
    figure: {
      type: 'ruler',
      unit: 'in',
      length: 5,
      divisions: parts,
      objects: [{ from, to: mixed(to, parts), look }],
    },
    ...draft,
    steps: [
      `Each inch has ${parts} equal spaces, so one space is 1/${parts} inch.`,
      ...draft.steps,
    ],
  };
};

const IN_INCHES = { keys: ['fraction'], unit: 'inches' };

const readPartInches = onInchRuler(
  ({ look, parts, size, wholes, extra, length }, random, difficulty) => {
    const from = difficulty === 3 ? random.int(1, 2) : 0;
    return {
      ...IN_INCHES,
      from,
      prompt: `How long is the ${look}?`,
      answer: length,
      steps: [
        `From ${from}, the ${look} covers ${count(wholes, 'whole inch')} and ${count(extra, 'more space')}.`,
        `That is ${length} inches.`,
      ],
      mistakes: {
        ignoresRulerStart: mixed(from * parts + size, parts),
        countsTheStartMark: mixed(size + 1, parts),
        countsMarksAsOnes: wholes + extra,
      },
    };
  },
);

const countTheParts = onInchRuler(({ look, parts, size, wholes, extra }, random, difficulty) => ({
  from: difficulty === 3 ? 1 : 0,
  prompt: `How many ${parts === 2 ? 'half' : 'quarter'} inches long is the whole ${look}?`,
  answer: size,
  steps: [
    `Count the spaces in ${count(wholes, 'whole inch')}: ${wholes} × ${parts} = ${size - extra}.`,
    `Add the rest: ${size - extra} + ${extra} = ${size}.`,
  ],
  mistakes: {
    ignoresRulerStart: difficulty === 3 && size + parts,
    stopsAfterOneStep: [size - extra, extra],
    countsTheStartMark: size + 1,
  },
}));

const nearestInch = onInchRuler(({ look, parts, wholes, extra, length }, random, difficulty) => {
  if (extra * 2 === parts || difficulty === 3) return null;
  const isPastHalf = extra * 2 > parts;
  const answer = isPastHalf ? wholes + 1 : wholes;
  if (answer === 1) return null;
  return {
    prompt: `How long is the ${look}, to the nearest whole inch?`,
    answer,
    unit: 'inches',
    steps: [
      `The ${look} ends at ${length}, ${isPastHalf ? 'after' : 'before'} the halfway mark at ${wholes} 1/2.`,
      `So it is nearest to ${answer}.`,
    ],
    mistakes: { alwaysRoundsDown: wholes, alwaysRoundsUp: wholes + 1 },
  };
});

const aLittleLongerStory = onInchRuler(({ look, parts, size, length }, random, difficulty) => {
  const spaces = level(difficulty, random.int(1, 2), 1, random.int(2, 3));
  const change = difficulty > 1 && random.chance() ? -spaces : spaces;
  if (size + change > parts * 5 || size + change <= parts) return null;
  const thing = random.pick(['leaf', 'shell', 'feather', 'twig']);
  return {
    ...IN_INCHES,
    story: true,
    prompt: `${random.person()}’s ${thing} is ${mixed(spaces, parts)} inch ${change > 0 ? 'longer' : 'shorter'} than this ${look}. How long is the ${thing}?`,
    answer: mixed(size + change, parts),
    steps: [
      `The ${look} ends at ${length}.`,
      `Move ${count(spaces, 'space')} to the ${change > 0 ? 'right' : 'left'}, to ${mixed(size + change, parts)}.`,
    ],
    mistakes: { stopsAfterOneStep: length, countsWrongWay: mixed(size - change, parts) },
  };
});

export default {
  title: 'Half and quarter inches',
  standards: ['3.MD.B.4'],
  kinds: { readPartInches, aLittleLongerStory, countTheParts, nearestInch },
};
