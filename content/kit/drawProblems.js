import { finishProblem } from './finishProblem.js';
import { appearanceOf, numbersOf } from './likeness.js';
import { createRandom } from './random.js';
import { DIFFICULTIES, MIN_PER_KIND } from './sizes.js';

const MAX_DRAWS = 2000;
const MAX_CANDIDATES = 60;

/** Where the right tile goes: each run of a kind's problems uses every position once. */
function answerPosition(kindSeed, turn, tileCount) {
  const deck = createRandom(`${kindSeed}/tiles/${Math.floor(turn / tileCount)}`);
  return deck.shuffle([...Array(tileCount).keys()])[turn % tileCount];
}

/** A tile out of its turn, or a typed answer that a third of the kind's problems already have. */
function isPredictable({ choices, answer }, { placeAmong, siblings }) {
  if (choices) return choices.indexOf(answer) !== placeAmong(choices.length);
  const repeats = siblings.filter((sibling) => sibling.answer === answer).length;
  return repeats >= Math.max(2, siblings.length / 3);
}

/** Zero for a problem with nothing against it. A worse flaw outweighs all the lesser ones. */
function flawsOf(problem, slot, { used, avoided }) {
  const numbers = numbersOf(problem);

  return (
    (avoided.has(appearanceOf(problem)) ? 8 : 0) +
    (isPredictable(problem, slot) ? 4 : 0) +
    (used.has(numbers) ? 2 : 0) +
    (avoided.has(numbers) ? 1 : 0)
  );
}

/** The best new problem that a kind can make for a slot, or null once it has run dry. */
function drawOne(make, slot, history) {
  let best = { problem: null, flaws: Infinity };
  let candidates = 0;
  for (let draw = 0; draw < MAX_DRAWS && candidates < MAX_CANDIDATES && best.flaws; draw += 1) {
    const draft = make(slot.random, slot.difficulty);
    if (!draft) continue;
    candidates += 1;
    const problem = finishProblem(draft, slot);
    if (history.used.has(appearanceOf(problem))) continue;
    const flaws = flawsOf(problem, slot, history);
    if (flaws < best.flaws) best = { problem, flaws };
  }
  return best.problem;
}

/** The kind that is furthest behind at this difficulty. */
function neediest(piles, difficulty) {
  const hasEnough = ({ problems }) => Number(problems.length >= MIN_PER_KIND);
  const share = ({ problems, weight }) =>
    problems.filter((problem) => problem.difficulty === difficulty).length / weight;
  return piles
    .filter(({ dryAt }) => !dryAt.has(difficulty))
    .sort(
      (one, other) =>
        hasEnough(one) - hasEnough(other) ||
        share(one) - share(other) ||
        one.problems.length - other.problems.length,
    )[0];
}

const marksOf = (problem) => [appearanceOf(problem), numbersOf(problem)];

/**
 * Draws `size` distinct problems, spread over the kinds and difficulties. Each has a seed of its
 * own, so one kind's retries never shift another's numbers. Those in `avoid` are a last resort.
 */
export function drawProblems({ seed, kinds, weights = {}, size, firstTurn = 0, avoid = [] }) {
  const history = { used: new Set(), avoided: new Set(avoid.flatMap(marksOf)) };
  const piles = Object.keys(kinds).map((kind) => ({
    kind,
    weight: weights[kind] ?? 1,
    problems: [],
    dryAt: new Set(),
  }));

  for (let drawn = 0; drawn < size;) {
    const difficulty = DIFFICULTIES[(firstTurn + drawn) % DIFFICULTIES.length];
    const pile = neediest(piles, difficulty);
    if (!pile) throw new Error(`${seed} ran out of distinct problems at difficulty ${difficulty}`);

    const kindSeed = `${seed}/${pile.kind}`;
    const turn = pile.problems.length;
    const slot = {
      kind: pile.kind,
      difficulty,
      siblings: pile.problems,
      random: createRandom(`${kindSeed}/${turn}`),
      placeAmong: (tileCount) => answerPosition(kindSeed, turn, tileCount),
    };
    const problem = drawOne(kinds[pile.kind], slot, history);
    if (problem) {
      pile.problems.push(problem);
      marksOf(problem).forEach((mark) => history.used.add(mark));
      drawn += 1;
    } else {
      pile.dryAt.add(difficulty);
    }
  }
  return piles
    .flatMap(({ problems }) => problems)
    .sort((one, other) => one.difficulty - other.difficulty);
}
