import { range } from '../../kit/index.js';
import { timesFact } from '../../templates/multiplication/working.js';
import { drawProportion, scaleRatio } from '../../templates/ratios/scaling.js';
import { drawRatio, mixtureScene } from '../../templates/ratios/scenes.js';

function missingTerm(random, difficulty) {
  const { known, given, solution } = drawProportion(random, difficulty);
  const isBlankFirst = difficulty > 1 && random.chance();
  const write = (terms) => (isBlankFirst ? terms.toReversed() : terms).join(' : ');
  return {
    prompt: `Make the ratios equivalent.\n${write(known)} = ${write([given, '?'])}`,
    ...solution,
  };
}

function mixtureStory(random, difficulty) {
  const { known, given, solution } = drawProportion(random, difficulty);
  const { mix, measure, names } = mixtureScene(random);
  const [one, other] = names.map((name) => `${measure} of ${name}`);
  return {
    story: true,
    prompt: `${mix} uses ${known[0]} ${one} for every ${known[1]} ${other}. How many ${other} go with ${given} ${one}?`,
    ...solution,
  };
}

function doubleLine(random, difficulty) {
  const [first, second] = drawRatio(random, difficulty);
  const [from, to] =
    difficulty === 3
      ? random.sample([2, 3, 5], 2)
      : [1, random.int(difficulty + 1, difficulty + 3)];
  const { labels, measure, names } = mixtureScene(random);
  const { given, solution } = scaleRatio([first, second], from, to);
  const ticks = range(0, 5);
  const lower = ticks.map((tick) => (tick === 0 || tick === from ? tick * second : null));
  return {
    prompt: `How many ${measure} of ${names[1]} go with ${given} ${measure} of ${names[0]}?`,
    figure: {
      type: 'doubleNumberLine',
      lines: [
        { name: labels[0], labels: ticks.map((tick) => tick * first) },
        { name: labels[1], labels: lower.with(to, '?') },
      ],
    },
    ...solution,
  };
}

function pickEquivalent(random, difficulty) {
  const [first, second, scale] = drawRatio(random, difficulty);
  const [one, other] = [first * scale, second * scale];
  return {
    prompt: `Which ratio is equivalent to ${first} : ${second}?`,
    answer: `${one} : ${other}`,
    tiles: [],
    steps: [
      'Both numbers must be multiplied by the same factor.',
      `${timesFact(first, scale)} and ${timesFact(second, scale)}.`,
    ],
    mistakes: {
      reversesRatio: `${other} : ${one}`,
      addsInsteadOfScaling: [
        `${one} : ${second + one - first}`,
        `${first + other - second} : ${other}`,
      ],
    },
  };
}

export default {
  title: 'Equivalent ratios',
  standards: ['6.RP.A.1', '6.RP.A.3'],
  kinds: { missingTerm, mixtureStory, doubleLine, pickEquivalent },
  weights: { pickEquivalent: 0.6 },
};
