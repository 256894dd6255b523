import { level, range } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { sideTable } from '../../templates/multiplication/scenes.js';
import { sumFact, timesFact } from '../../templates/multiplication/working.js';
import { drawProportion, scaleRatio } from '../../templates/ratios/scaling.js';
import { drawRatio, mixtureScene, simpleRatio } from '../../templates/ratios/scenes.js';

function ratioTable(random, difficulty) {
  const { known, given, solution } = drawProportion(random, difficulty);
  if (given <= known[0] * 2) return null;
  const { labels } = mixtureScene(random);
  return {
    ...solution,
    prompt: 'Each column has the same ratio. What number is missing?',
    figure: sideTable(
      [labels[0], known[0], known[0] * 2, given],
      [labels[1], known[1], known[1] * 2, '?'],
    ),
    mistakes: { continuesTheRow: known[1] * 3, ...solution.mistakes },
  };
}

function batchStory(random, difficulty) {
  const [first, second, batches] = drawRatio(random, difficulty);
  const { measure, names, labels } = mixtureScene(random);
  const batch = first + second;
  return {
    story: true,
    prompt: `${random.person()} makes ${batch * batches} ${measure} of this mix. How many ${measure} of ${names[0]} are in it?`,
    figure: sideTable(
      [labels[0], first, '?'],
      [labels[1], second, ''],
      ['Total', difficulty === 3 ? '' : batch, batch * batches],
    ),
    answer: first * batches,
    steps: [
      `One batch makes ${sumFact(first, second)} ${measure}.`,
      `The number of batches is ${divideFact(batch * batches, batch)}.`,
      `Each has ${first} ${measure} of ${names[0]}: ${timesFact(batches, first)}.`,
    ],
    mistakes: {
      addsInsteadOfScaling: first + batch * (batches - 1),
      stopsAfterOneStep: batches,
      reversesRatio: second * batches,
    },
  };
}

const GRAPH_HEIGHT = 8;

function ratioGraph(random, difficulty) {
  const ratio = simpleRatio(random, 5);
  if (2 * ratio[1] > GRAPH_HEIGHT) return null;
  const to = random.int(...level(difficulty, [3, 4], [5, 8], [9, 15]));
  const { given, solution } = scaleRatio(ratio, 1, to);
  return {
    ...solution,
    prompt: `The points show equivalent ratios. So does this one. What is missing?\n(${given}, ?)`,
    figure: {
      type: 'coordinatePlane',
      x: [0, 11],
      y: [0, GRAPH_HEIGHT],
      points: range(1, 2).map((times) => ({ at: ratio.map((term) => term * times) })),
    },
    steps: [`The first point is (${ratio.join(', ')}).`, ...solution.steps],
  };
}

function compareMixes(random, difficulty) {
  const [juice, water] = simpleRatio(random, level(difficulty, 4, 5, 7));
  const scales = level(difficulty, [1, 2], [1, random.int(3, 5)], random.sample([2, 3, 5], 2));
  const extraJuice = random.int(-1, 1);
  const people = random.people(2).map(String);
  const mixes = [
    [people[0], juice * scales[0], water * scales[0]],
    [people[1], juice * scales[1] + extraJuice, water * scales[1]],
  ];
  const sameWater = water * scales[0] * scales[1];
  const choices = [...people, 'Same taste'];
  const winnerBy = (lead) => (lead ? people[lead > 0 ? 1 : 0] : choices[2]);
  const [firstGap, secondGap] = mixes.map(([, cups, waterCups]) => cups - waterCups);
  return {
    story: true,
    prompt: 'Two friends mix cups of juice and water. Whose drink tastes more of juice?',
    figure: { type: 'table', header: ['Name', 'Juice', 'Water'], rows: mixes },
    choices,
    answer: winnerBy(extraJuice),
    steps: [
      `Compare the drinks with the same water, ${sameWater} cups.`,
      ...mixes.map(
        ([name, cups, waterCups]) =>
          `At ${cups} : ${waterCups}, ${name} would use ${(cups * sameWater) / waterCups} cups of juice.`,
      ),
      extraJuice
        ? `${winnerBy(extraJuice)} uses more juice for the same water.`
        : 'The ratios are equivalent.',
    ],
    mistakes: {
      addsInsteadOfScaling: winnerBy(secondGap - firstGap),
      comparesTotalsOnly: winnerBy(mixes[1][1] - mixes[0][1]),
    },
  };
}

export default {
  title: 'Ratio tables and graphs',
  standards: ['6.RP.A.3'],
  kinds: { ratioTable, batchStory, ratioGraph, compareMixes },
  weights: { compareMixes: 0.7 },
};
