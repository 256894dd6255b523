export const PROBLEMS_PER_LESSON = 50;

export const DIFFICULTIES = [1, 2, 3];

/** "Show me how" works through a sibling of the same kind, so no kind may stand nearly alone. */
export const MIN_PER_KIND = 4;
