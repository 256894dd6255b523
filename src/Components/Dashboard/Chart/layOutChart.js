import { sumScores } from '@tenleaf/rules';

export const CHART_HEIGHT = 190;
export const MARGIN = { top: 28, right: 12, bottom: 28, left: 40 };

const MOVE_LABEL_WIDTH = 56;
const LEAST_DOT_SPACING = 7;
const TREND_POINTS = 48;

/** The line through the accuracy of runs of sessions, for when there are too many to tell apart. */
function trendOf(sessions, xAt, yOf) {
  const runLength = Math.ceil(sessions.length / TREND_POINTS);
  const trend = [];
  for (let first = 0; first < sessions.length; first += runLength) {
    const run = sessions.slice(first, first + runLength);
    trend.push({ x: xAt(first + (run.length - 1) / 2), y: yOf(sumScores(run)) });
  }
  return { trend, runLength };
}

/** Labels the moves from the newest back, leaving out a label that would overlap the one after it. */
function labelMoves(moves, width) {
  let nextLabelX = Infinity;
  return [...moves].reverse().map((move) => {
    const labelX = Math.min(move.x, width - MOVE_LABEL_WIDTH / 2);
    if (nextLabelX - labelX < MOVE_LABEL_WIDTH) return move;
    nextLabelX = labelX;
    return { ...move, labelX };
  });
}

/** Where everything goes, with sessions evenly spaced from oldest to newest. */
export function layOutChart(sessions, width) {
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const floor = CHART_HEIGHT - MARGIN.bottom;
  const last = sessions.length - 1;
  const xAt = (index) => MARGIN.left + plotWidth * (last ? Math.min(index / last, 1) : 0.5);
  const yOf = ({ correct, total }) => floor - (floor - MARGIN.top) * (total ? correct / total : 0);

  const points = sessions.map((session, index) => ({ x: xAt(index), y: yOf(session), session }));
  const moves = sessions.flatMap(({ id, move }, index) =>
    move ? { id, ...move, x: xAt(index + 0.5) } : [],
  );
  return {
    floor,
    yOf,
    points,
    ...trendOf(sessions, xAt, yOf),
    moves: labelMoves(moves, width),
    hasDots: sessions.length <= TREND_POINTS && plotWidth / last >= LEAST_DOT_SPACING,
    indexAt: (x) => Math.min(Math.max(Math.round(((x - MARGIN.left) / plotWidth) * last), 0), last),
  };
}
