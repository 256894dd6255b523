import { isHighScore, isLowScore } from '../scores.js';

// Each rung is a session's ten difficulties.
const RUNGS = [
  [1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
  [1, 1, 1, 1, 1, 1, 1, 2, 2, 2],
  [1, 1, 1, 1, 2, 2, 2, 2, 2, 3],
  [1, 1, 2, 2, 2, 2, 2, 2, 3, 3],
  [2, 2, 2, 2, 2, 3, 3, 3, 3, 3],
  [3, 3, 3, 3, 3, 3, 3, 3, 3, 3],
];
const TOP_RUNG = RUNGS.length - 1;

export const FIRST_LADDER = { rung: 2, wasHigh: false };

export const difficultiesAt = ({ rung }) => RUNGS[rung];

/** The difficulty that the middle of the child's session has. */
export const usualDifficultyAt = ({ rung }) => RUNGS[rung][RUNGS[rung].length / 2];

/** Two high scores reach the top, so that a move up is always earned on the hardest problems. */
export function climbLadder({ rung, wasHigh }, score) {
  if (isHighScore(score)) {
    return { rung: wasHigh ? TOP_RUNG : Math.min(rung + 1, TOP_RUNG), wasHigh: true };
  }
  if (isLowScore(score)) return { rung: 0, wasHigh: false };
  const isShaky = score.correct * 10 < score.total * 7;
  return { rung: isShaky ? Math.max(rung - 1, 0) : rung, wasHigh: false };
}
