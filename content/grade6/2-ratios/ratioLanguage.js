import { level, plural } from '../../kit/index.js';
import { divideFact } from '../../templates/division/working.js';
import { minusFact, sumFact } from '../../templates/multiplication/working.js';
import { collectionScene, drawRatio, simpleRatio } from '../../templates/ratios/scenes.js';

function twoShapes(random, counts) {
  const icons = random.sample(['star', 'heart', 'circle', 'triangle'], 2);
  const groups = icons.map((icon, index) => ({ icon, count: counts[index] }));
  return {
    names: icons.map((icon) => plural(icon)),
    figure: { type: 'counters', groups: random.shuffle(groups) },
  };
}

function pictureRatio(random, difficulty) {
  const [first, second] = simpleRatio(random, 7);
  const scale = difficulty === 3 ? 2 : 1;
  const { names, figure } = twoShapes(random, [first * scale, second * scale]);
  const all = first + second;
  const isToWhole = difficulty > 1 && random.chance(0.7);
  const [right, wrong] = isToWhole ? [all, second] : [second, all];
  return {
    prompt: `What is the ratio of ${names[0]} to ${isToWhole ? 'all the shapes' : names[1]}${scale > 1 ? ', in lowest terms' : ''}?`,
    figure,
    answer: `${first} : ${right}`,
    tiles: [`${wrong} : ${first}`],
    steps: [
      `There are ${first * scale} ${names[0]} and ${right * scale} ${isToWhole ? 'shapes in all' : names[1]}.`,
      `Keep the order of the words: ${first * scale} : ${right * scale}.`,
      scale > 1 && `Halve both numbers to get ${first} : ${right}.`,
    ],
    mistakes: { reversesRatio: `${right} : ${first}`, mixesPartAndWhole: `${first} : ${wrong}` },
  };
}

function forEvery(random, difficulty) {
  const [first, second] =
    difficulty === 1 ? [1, random.int(2, 5)] : simpleRatio(random, 3 + difficulty);
  const groups = random.int(level(difficulty, 2, 2, 3), 4);
  if (Math.max(first, second) * groups > 20) return null;
  const { names, figure } = twoShapes(random, [first * groups, second * groups]);
  const share = first === 1 ? plural(names[0], 1) : `${first} ${names[0]}`;
  return {
    prompt: `How many ${names[1]} are there for every ${share}?`,
    figure,
    answer: second,
    steps: [
      `The ${first * groups} ${names[0]} make ${groups} groups of ${first}.`,
      `Share the ${names[1]} among those groups: ${divideFact(second * groups, groups)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: second * groups,
      addsInsteadOfScaling: first + (second - first) * groups,
    },
  };
}

function partAndWholeStory(random, difficulty) {
  const [first, second] = simpleRatio(random, level(difficulty, 9, 19, 29));
  const { place, names, whole } = collectionScene(random);
  const all = first + second;
  if (difficulty === 3) {
    return {
      story: true,
      prompt: `${place} has ${all} ${whole}. ${first} are ${names[0]} and the rest are ${names[1]}. Complete the ratio of ${names[0]} to ${names[1]}.\n${first} : ?`,
      answer: second,
      steps: [
        `Find the ${names[1]}: ${minusFact(all, first)}.`,
        `The ratio of ${names[0]} to ${names[1]} is ${first} : ${second}.`,
      ],
      mistakes: { mixesPartAndWhole: all },
    };
  }
  return {
    story: true,
    prompt: `${place} has ${first} ${names[0]} and ${second} ${names[1]}. Complete the ratio of ${names[0]} to all these ${whole}.\n${first} : ?`,
    answer: all,
    steps: [
      `Count all the ${whole}: ${sumFact(first, second)}.`,
      `The ratio of ${names[0]} to ${whole} is ${first} : ${all}.`,
    ],
    mistakes: { mixesPartAndWhole: second },
  };
}

function surveyRatio(random, difficulty) {
  const [first, second, scale] = drawRatio(random, difficulty);
  const third = random.int(1, 6);
  const sports = random.sample(['Soccer', 'Tennis', 'Hockey', 'Softball', 'Track'], 3);
  const votes = [first, second, third].map((share) => share * scale);
  const all = first + second + third;
  const isToWhole = difficulty === 3;
  const answer = isToWhole ? all : second;
  const [one, other] = sports.map((sport) => sport.toLowerCase());
  return {
    prompt: `Complete the ratio of ${one} votes to ${isToWhole ? 'all' : other} votes.\n${first} : ?`,
    figure: { type: 'table', header: sports, rows: [votes] },
    answer,
    steps: [
      isToWhole && `All the votes: ${sumFact(...votes)}.`,
      `The table gives the ratio ${votes[0]} : ${answer * scale}.`,
      `${divideFact(votes[0], scale)}, so divide the other number by ${scale} too: ${divideFact(answer * scale, scale)}.`,
    ],
    mistakes: {
      stopsAfterOneStep: answer * scale,
      mixesPartAndWhole: isToWhole ? second + third : all,
      addsInsteadOfScaling: answer * scale - votes[0] + first,
    },
  };
}

export default {
  title: 'What a ratio says',
  standards: ['6.RP.A.1'],
  kinds: { forEvery, partAndWholeStory, pictureRatio, surveyRatio },
};
