// A child's history in one unit is a list of `[problemId, wasRight]`, one for each problem answered,
// longest ago first. It can never outgrow the unit, however long the child practices.

export function recordAnswers(history, attempts) {
  const answered = new Set(attempts.map(({ problemId }) => problemId));
  return [
    ...history.filter(([problemId]) => !answered.has(problemId)),
    ...attempts.map(({ problemId, isCorrect }) => [problemId, isCorrect]),
  ];
}

export function readHistory(history) {
  const positions = new Map();
  history.forEach(([problemId], position) => positions.set(problemId, position));
  return {
    isUnseen: ({ id }) => !positions.has(id),
    wasLastWrong: ({ id }) => positions.has(id) && !history[positions.get(id)][1],
    /** 0 for an unseen problem, rising to just under 1 for the one answered last. */
    recency: ({ id }) => ((positions.get(id) ?? -1) + 1) / (history.length + 1),
  };
}
