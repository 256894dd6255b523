const DIFFICULTY_WEIGHT = 1000;

/** Takes the problem nearest to `difficulty` out of `pool`; among equals, the lowest `rank`. */
export function takeBest(pool, difficulty, rank) {
  let bestIndex = 0;
  let bestCost = Infinity;
  pool.forEach((problem, index) => {
    const distance = Math.abs(problem.difficulty - difficulty) * DIFFICULTY_WEIGHT;
    const cost = distance > bestCost ? distance : distance + rank(problem);
    if (cost < bestCost) [bestIndex, bestCost] = [index, cost];
  });
  return pool.splice(bestIndex, 1)[0];
}

export const easyToHard = (problems) => [...problems].sort((a, b) => a.difficulty - b.difficulty);

/** Counts the kinds picked so far, so that a session is not ten of one kind. */
export function createKindCounter() {
  const counts = new Map();
  const uses = ({ kind }) => counts.get(kind) ?? 0;
  return { uses, add: (problem) => counts.set(problem.kind, uses(problem) + 1) };
}

/**
 * Picks one problem for each of `difficulties`, using up each tier before the next. A tier is
 * `{ problems(), rank(problem, timesItsKindIsPicked) }`, where a rank is 0 or more.
 */
export function pickProblems(difficulties, tiers) {
  const picked = [];
  const kinds = createKindCounter();
  for (const tier of tiers) {
    if (picked.length === difficulties.length) break;
    const pool = tier.problems().filter((problem) => !picked.includes(problem));
    const rank = (problem) => tier.rank(problem, kinds.uses(problem));
    while (pool.length && picked.length < difficulties.length) {
      picked.push(takeBest(pool, difficulties[picked.length], rank));
      kinds.add(picked.at(-1));
    }
  }
  return easyToHard(picked);
}
