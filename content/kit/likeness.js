const tilesOf = ({ choices, choiceFigures }) =>
  (choiceFigures ?? choices ?? []).map((tile) => JSON.stringify(tile)).sort();

/** Equal for two problems that look the same to a child, whatever the order of their tiles. */
export const appearanceOf = (problem) =>
  JSON.stringify([problem.prompt, problem.figure, tilesOf(problem)]);

/** Equal for two problems of one kind that differ only in their names, things or wrong tiles. */
export const numbersOf = ({ kind, prompt, figure, answer }) =>
  JSON.stringify([kind, `${prompt} ${JSON.stringify(figure)}`.match(/\d+/g), answer]);
