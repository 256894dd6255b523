import { isHighScore, isLowScore, PASS_PERCENT } from '../scores.js';

// Each rung is a session's ten difficulties.
const RUNGS = [
  [1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
  [1, 1, 1, 1, 1, 1, 1, 1, 2, 2],
  [1, 1, 1, 1, 1, 1, 2, 2, 2, 2],
  [1, 1, 1, 1, 2, 2, 2, 2, 2, 3],
  [1, 1, 2, 2, 2, 2, 2, 2, 3, 3],
  [2, 2, 2, 2, 2, 2, 3, 3, 3, 3],
  [2, 2, 2, 3, 3, 3, 3, 3, 3, 3],
  [3, 3, 3, 3, 3, 3, 3, 3, 3, 3],
];
const USUAL_RUNG = 3;
const TOP_RUNG = RUNGS.length - 1;
const RUNGS_FOR_A_HIGH_SCORE = 3;
const PERCENT_LOST_PER_DIFFICULTY = 14;
const WEIGHT_OF_LATEST_SCORE = 0.3;

/**
 * `form` is the percent that the child would score on the usual rung, going by their latest
 * sessions. Ten problems alone are too few to tell a hard lesson from a bad day.
 */
export const FIRST_LADDER = { rung: USUAL_RUNG, form: PASS_PERCENT, wasHigh: false };

export const difficultiesAt = ({ rung }) => RUNGS[rung];

const mean = (numbers) => numbers.reduce((sum, number) => sum + number) / numbers.length;

const percentLostOn = (difficulties) =>
  (mean(difficulties) - mean(RUNGS[USUAL_RUNG])) * PERCENT_LOST_PER_DIFFICULTY;

function nextRung({ rung, wasHigh }, score, form) {
  if (isLowScore(score)) return 0;
  const hardestPassable = RUNGS.findLastIndex((mix) => form - percentLostOn(mix) >= PASS_PERCENT);
  if (!isHighScore(score)) return Math.max(hardestPassable, 0);
  // Two high scores reach the top, so that a move up is always earned on the hardest problems.
  if (wasHigh) return TOP_RUNG;
  return Math.min(Math.max(hardestPassable, rung + RUNGS_FOR_A_HIGH_SCORE), TOP_RUNG);
}

/** The ladder after a `score` on problems of these `difficulties`. */
export function climbLadder(ladder, score, difficulties) {
  const shown = (100 * score.correct) / score.total + percentLostOn(difficulties);
  const form = Math.round(ladder.form + (shown - ladder.form) * WEIGHT_OF_LATEST_SCORE);
  return { rung: nextRung(ladder, score, form), form, wasHigh: isHighScore(score) };
}
