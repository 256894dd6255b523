import { level, plural } from '../../kit/index.js';
import { pictureGraph } from '../../templates/data/displays.js';
import {
  howManyMore,
  moreComeStory,
  readOneRow,
  twoRowsTogether,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = {
  display: pictureGraph([
    [2, 10],
    [3, 4, 5],
    [4, 6, 8, 10],
  ]),
  size: 4,
};

function drawTheRow(random, difficulty) {
  const each = random.pick(level(difficulty, [2, 5, 10], [3, 4, 6], [3, 4, 6, 8]));
  const [shown, needed] = random.sample(
    [2, 3, 4, 5, 6, 7, 8, 9].slice(0, level(difficulty, 4, 8, 8)),
    2,
  );
  const things = plural(random.thing());
  const total = needed * each;
  const hidesKey = difficulty === 3;
  const key = hidesKey
    ? `${shown} stars stand for ${shown * each}`
    : `each star stands for ${each}`;
  return {
    story: true,
    prompt: `In ${random.person()}’s picture graph, ${key} ${things}. How many stars show ${total} ${things}?`,
    answer: needed,
    unit: 'stars',
    steps: [
      hidesKey &&
        `Find the key first: ${shown * each} ÷ ${shown} = ${each} ${things} for each star.`,
      `Draw one star for each group of ${each}.`,
      `${total} ÷ ${each} = ${needed}`,
    ],
    mistakes: { ignoresGraphScale: total, stopsAfterOneStep: hidesKey && each },
  };
}

export default {
  title: 'Picture graphs with a key',
  standards: ['3.MD.B.3'],
  kinds: {
    pictureRow: readOneRow(GRAPHS),
    pictureGap: howManyMore(GRAPHS),
    picturePair: twoRowsTogether(GRAPHS),
    pictureStory: moreComeStory(GRAPHS),
    drawTheRow,
  },
};
