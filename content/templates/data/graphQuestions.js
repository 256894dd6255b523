// Questions about a survey. A template takes a `display`, the number of rows (`size`) and, for
// young children, the `most` that a sum may reach.
import { level, sum } from '../../kit/index.js';
import { SURVEYS } from './surveys.js';

const valuesOf = (rows) => rows.map(({ value }) => value);
const inAll = (question) => question.replace('?', ' in all?');
const nameOf = ({ label }) => label.toLowerCase();

/**
 * A question names the rows that it `uses` and how to `work` its answer from their values. The same
 * working, done on misread values, gives the likely wrong answers.
 */
const onGraph =
  (question) =>
  ({ display, size, most = Infinity }) =>
  (random, difficulty) => {
    const survey = random.pick(SURVEYS);
    const { values, figure, read, slips } = display(random, difficulty);
    const drawn = random.sample(values, size);
    const rows = random
      .sample(survey.labels, size)
      .map((label, index) => ({ label, value: drawn[index] }));
    const asked = question({ ...survey, rows: random.shuffle(rows) }, random, difficulty);
    if (!asked) return null;

    const { uses, work, hidden, total = 0, ...draft } = asked;
    const answer = work(valuesOf(uses));
    if (answer > most || total > most) return null;
    const readings = uses.map(({ label, value }) => `${label}: ${read(value)}.`);
    const misread = Object.entries(slips).map(([mistake, slip]) => [
      mistake,
      work(valuesOf(uses).map(slip)),
    ]);
    return {
      ...draft,
      figure: figure(
        survey,
        rows.filter((row) => row !== hidden),
      ),
      answer,
      steps: [
        uses.length === 1 && `First find “${uses[0].label}”.`,
        ...(uses.length > 2
          ? [
              readings[0],
              `In the same way: ${uses
                .slice(1)
                .map((row) => `${nameOf(row)} ${row.value}`)
                .join(', ')}.`,
            ]
          : readings),
        ...draft.steps,
      ],
      mistakes: { ...Object.fromEntries(misread), ...draft.mistakes },
    };
  };

export const readOneRow = onGraph(({ ask, rows: [row, ...others] }) => ({
  prompt: ask('', nameOf(row)),
  uses: [row],
  work: ([value]) => value,
  steps: [],
  mistakes: { readsWrongCategory: valuesOf(others) },
}));

export const howManyMore = onGraph(({ ask, rows: [greater, lesser] }, random, difficulty) => {
  if (greater.value - lesser.value < difficulty) return null;
  const asksFewer = level(difficulty, false, random.chance(0.3), random.chance(0.7));
  const names = [greater, lesser].map(nameOf);
  return {
    prompt: asksFewer
      ? ask('fewer ', names.reverse().join(' than '))
      : ask('more ', names.join(' than ')),
    uses: [greater, lesser],
    work: ([first, second]) => first - second,
    steps: [
      `Subtract to compare: ${greater.value} − ${lesser.value} = ${greater.value - lesser.value}.`,
    ],
    mistakes: {
      givesAmountNotDifference: [greater.value, lesser.value],
      addsInsteadOfSubtracting: greater.value + lesser.value,
    },
  };
});

const addingUp = (rows) => `${valuesOf(rows).join(' + ')} = ${sum(valuesOf(rows))}`;

export const twoRowsTogether = onGraph(({ ask, joiner, rows }) => {
  const uses = rows.slice(0, 2);
  return {
    prompt: inAll(ask('', uses.map(nameOf).join(` ${joiner} `))),
    uses,
    work: sum,
    steps: [`Put them together: ${addingUp(uses)}.`],
    mistakes: { countsOnePart: valuesOf(uses), usesUnneededNumber: sum(valuesOf(rows)) },
  };
});

export const allRowsTogether = onGraph(({ askTotal, rows }) => ({
  prompt: askTotal,
  uses: rows,
  work: sum,
  steps: [`Add them all: ${addingUp(rows)}.`],
  mistakes: { leavesOutAddend: rows.map(({ value }) => sum(valuesOf(rows)) - value) },
}));

export const moreComeStory = onGraph(
  ({ ask, tellMore, rows: [row, ...others] }, random, difficulty) => {
    const more = random.int(
      ...level(difficulty, [2, 3], [3, 6], [6, Math.max(9, Math.floor(row.value / 2))]),
    );
    return {
      story: true,
      prompt: `${tellMore(more, nameOf(row))} ${inAll(ask('', nameOf(row)))}`,
      uses: [row],
      work: ([value]) => value + more,
      steps: [`Add the new ones: ${row.value} + ${more} = ${row.value + more}.`],
      mistakes: {
        stopsAfterOneStep: row.value,
        readsWrongCategory: others.map(({ value }) => value + more),
      },
    };
  },
);

export const missingRowStory = onGraph(({ ask, tellTotal, rows }, random, difficulty) => {
  if (difficulty === 1) return null;
  const [hidden, ...uses] = rows;
  const total = sum(valuesOf(rows));
  const shown = total - hidden.value;
  return {
    story: true,
    prompt: `${tellTotal(total)} The graph leaves out ${nameOf(hidden)}. ${ask('', nameOf(hidden))}`,
    uses,
    hidden,
    total,
    work: (values) => total - sum(values),
    steps: [
      `Add the ones that are shown: ${addingUp(uses)}.`,
      `Find the rest: ${total} − ${shown} = ${hidden.value}.`,
    ],
    mistakes: { stopsAfterOneStep: shown, addsInsteadOfSubtracting: total + shown },
  };
});

export const twoAgainstOne = onGraph(({ rows: [first, second, third] }, random, difficulty) => {
  const both = first.value + second.value;
  if (difficulty === 1 || both <= third.value) return null;
  return {
    prompt: `Put ${nameOf(first)} and ${nameOf(second)} together. How many more is that than ${nameOf(third)}?`,
    uses: [first, second, third],
    work: ([one, other, rival]) => one + other - rival,
    steps: [
      `Add the first two: ${addingUp([first, second])}.`,
      `Then compare: ${both} − ${third.value} = ${both - third.value}.`,
    ],
    mistakes: { stopsAfterOneStep: both, addsInsteadOfSubtracting: both + third.value },
  };
});

export const mostOrFewest = onGraph(({ rows }, random, difficulty) => {
  if (difficulty === 3) return null;
  const asksMost = random.chance();
  const ranked = rows.toSorted((one, other) => (other.value - one.value) * (asksMost ? 1 : -1));
  return {
    prompt: `Which group has the ${asksMost ? 'most' : 'fewest'}?`,
    uses: rows,
    work: () => ranked[0].label,
    tiles: rows.map(({ label }) => label),
    steps: [
      `The ${asksMost ? 'biggest' : 'smallest'} number is ${ranked[0].value}, for ${nameOf(ranked[0])}.`,
    ],
    mistakes: { swapsMostAndFewest: ranked.at(-1).label },
  };
});
