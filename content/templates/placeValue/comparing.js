// Kinds that compare numbers of one length. Each is handed one number and finds it some rivals.
import { count, digitAt, level } from '../../kit/index.js';
import { story } from '../addition/changeStories.js';
import { template } from '../addition/facts.js';
import { blocksOf, expanded, placeName, placesOf } from './places.js';

const SIGNS = ['<', '=', '>'];
const signBetween = (left, right) => SIGNS[Math.sign(left - right) + 1];

/** Any number as long at first; then one that starts alike; then the same digits in a new order. */
function rivalOf(number, random, difficulty) {
  const [top] = placesOf(number);
  const startsAlike = number - (number % top) + random.int(0, top - 1);
  const reordered = Number(random.shuffle([...String(number)]).join(''));
  const close = reordered >= top && reordered !== number ? reordered : startsAlike;
  return level(difficulty, random.int(top, top * 5), startsAlike, close);
}

function reasonFor(left, right) {
  const places = placesOf(left);
  const place = places.find((other) => digitAt(left, other) !== digitAt(right, other));
  if (!place) return `${left} and ${right} match in every place.`;
  const [one, other] = [left, right].map((it) => count(digitAt(it, place), placeName(place)));
  const opening = place === places[0] ? '' : `The ${placeName(place * 10)}s are the same. `;
  return `${opening}${one} is ${left > right ? 'more' : 'less'} than ${other}.`;
}

export const chooseTheSign = template((left, random, difficulty) => {
  const right = random.chance(0.25) ? left : rivalOf(left, random, difficulty);
  const parts = expanded(right);
  const isSplit = difficulty > 1 && parts.length > 1 && (right === left || random.chance(0.7));
  const written = isSplit ? (difficulty === 3 ? parts.toReversed() : parts).join(' + ') : right;
  const answer = signBetween(left, right);
  return {
    prompt: `Which sign fits?\n${left} ? ${written}`,
    figure: difficulty === 1 && blocksOf(left, right),
    answer,
    choices: SIGNS,
    steps: [
      isSplit && `${written} = ${right}`,
      reasonFor(left, right),
      `${left} ${answer} ${right}`,
    ],
    mistakes: {
      comparesLastDigit: signBetween(left % 10, right % 10),
      flipsComparisonSign: signBetween(right, left),
    },
  };
});

/** Three different numbers, and the working that finds the greatest or the least of them. */
function contest(number, random, difficulty) {
  const entries = [number, ...[1, 2].map(() => rivalOf(number, random, difficulty))];
  if (new Set(entries).size < 3) return null;
  const wantsMost = random.chance();
  const ranked = (score) =>
    entries.toSorted((one, other) => (score(one) - score(other)) * (wantsMost ? -1 : 1));
  const [winner, runnerUp] = ranked((entry) => entry);
  const inOrder = entries.toSorted((one, other) => one - other);
  return {
    entries,
    wantsMost,
    winner,
    byLastDigit: ranked((entry) => entry % 10)[0],
    steps: [
      `Look at ${winner} and ${runnerUp}. ${reasonFor(winner, runnerUp)}`,
      `From least to greatest: ${inOrder.join(', ')}.`,
    ],
  };
}

export const greatestOrLeast = template((number, random, difficulty) => {
  const found = contest(number, random, difficulty);
  return (
    found && {
      prompt: `Type the ${found.wantsMost ? 'greatest' : 'least'} number.\n${random.shuffle(found.entries).join(', ')}`,
      answer: found.winner,
      steps: found.steps,
      mistakes: { comparesLastDigit: found.byLastDigit },
    }
  );
});

export const whoHasMostStory = template((number, random, difficulty) => {
  const found = contest(number, random, difficulty);
  if (!found) return null;
  const names = random.people(3).map(String);
  const noun = random.thing();
  const holdings = found.entries.map(
    (entry, at) => `${names[at]} has ${at ? entry : count(entry, noun)}.`,
  );
  const ownerOf = (entry) => names[found.entries.indexOf(entry)];
  return {
    ...story(...holdings, `Who has the ${found.wantsMost ? 'most' : 'fewest'}?`),
    answer: ownerOf(found.winner),
    choices: names,
    steps: [...found.steps, `${ownerOf(found.winner)} has ${found.winner}.`],
    mistakes: { comparesLastDigit: ownerOf(found.byLastDigit) },
  };
});

export const comparePiles = template((number, random, difficulty) => {
  const rival = rivalOf(number, random, difficulty);
  if (rival === number) return null;
  const [left, right] = random.shuffle([number, rival]);
  const word = number > rival ? 'more' : 'less';
  return {
    prompt: `Find the pile that shows ${word}. What number does it show?`,
    figure: blocksOf(left, right),
    answer: number,
    steps: [
      `The piles show ${left} and ${right}.`,
      reasonFor(number, rival),
      `So ${number} is ${word}.`,
    ],
    mistakes: {
      [signBetween(rival % 10, number % 10) === signBetween(number, rival)
        ? 'comparesLastDigit'
        : 'countsWrongWay']: rival,
    },
  };
});
