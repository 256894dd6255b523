import { groupBy } from './measure.js';

const MIN_SAMPLE = 12;

function onlyTileBy(measureTile) {
  return ({ choices }) => {
    const scores = choices.map(measureTile);
    const best = choices.filter((_, index) => scores[index] === Math.max(...scores));
    return best.length === 1 ? best[0] : undefined;
  };
}

const HABITS = {
  'the first tile': ({ choices }) => choices[0],
  'the second tile': ({ choices }) => choices[1],
  'the third tile': ({ choices }) => choices[2],
  'the fourth tile': ({ choices }) => choices[3],
  'the longest tile': onlyTileBy((tile) => tile.length),
  'the shortest tile': onlyTileBy((tile) => -tile.length),
};

/** Blind habits that beat luck by three standard deviations and by a tenth of the problems. */
function* winningHabits(problems) {
  for (const [habit, choose] of Object.entries(HABITS)) {
    const tried = problems.filter((problem) => problem.choices && choose(problem));
    const wins = tried.filter((problem) => choose(problem) === problem.answer).length;
    const odds = tried.map(({ choices }) => 1 / choices.length);
    const luck = odds.reduce((total, chance) => total + chance, 0);
    const spread = Math.sqrt(odds.reduce((total, chance) => total + chance * (1 - chance), 0));
    if (tried.length >= MIN_SAMPLE && wins > luck + Math.max(3 * spread, tried.length / 10)) {
      yield `${habit} is right ${wins} times in ${tried.length}`;
    }
  }
}

/** The same answer, typed or tapped, to more than three problems in four. */
function* standingAnswers(problems) {
  for (const [answer, { length }] of groupBy(problems, (problem) => problem.answer)) {
    if (problems.length >= MIN_SAMPLE && length > problems.length * 0.75) {
      yield `"${answer}" is right ${length} times in ${problems.length}`;
    }
  }
}

/** Where a child could score by habit: over all these problems, or within one kind. */
export function* guessingFaults(problems) {
  for (const [name, group] of [['all kinds', problems], ...groupBy(problems, ({ kind }) => kind)]) {
    for (const habit of [...winningHabits(group), ...standingAnswers(group)]) {
      yield ['answer', `in ${name} can be guessed: ${habit}`];
    }
  }
}
