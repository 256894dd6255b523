export const SESSION_LENGTH = 10;
export const CHECK_LENGTH = 20;

export const HIGH_PERCENT = 90;
export const PASS_PERCENT = 80;
export const LOW_PERCENT = 50;

// Counts are compared, because 0.9 has no exact float.
export const isHighScore = ({ correct, total }) => correct * 100 >= total * HIGH_PERCENT;
export const isPassingScore = ({ correct, total }) => correct * 100 >= total * PASS_PERCENT;
export const isLowScore = ({ correct, total }) => correct * 100 <= total * LOW_PERCENT;

export const sumScores = (scores) => ({
  correct: scores.reduce((sum, score) => sum + score.correct, 0),
  total: scores.reduce((sum, score) => sum + score.total, 0),
});
