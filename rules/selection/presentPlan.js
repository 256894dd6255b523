/** What a device needs to show, read and mark a problem. */
export function presentProblem(problem) {
  const { id, key, kind, type, difficulty, prompt, figure, choices, choiceFigures } = problem;
  const { answer, form, keys, unit, steps } = problem;
  return {
    id,
    key,
    kind,
    type,
    difficulty,
    prompt,
    figure,
    choices,
    choiceFigures,
    answer,
    form,
    keys,
    unit,
    steps,
  };
}

/** A worked sibling for "Show me how": one that gives no answer away, and is about as hard. */
function findExample(course, problem, plannedIds) {
  const drawbacks = (sibling) =>
    (plannedIds.has(sibling.id) ? 8 : 0) +
    (sibling.answer === problem.answer ? 4 : 0) +
    Math.abs(sibling.difficulty - problem.difficulty);
  const [example] = course.lessonById
    .get(problem.lessonId)
    .problems.filter((one) => one.kind === problem.kind && one !== problem && one.steps.length)
    .sort((a, b) => drawbacks(a) - drawbacks(b));
  return example ? presentProblem(example) : null;
}

/** Planned sessions as the device gets them, with titles and whole problems. */
export function presentSessions(course, sessions) {
  const plannedIds = new Set(sessions.flatMap(({ problemIds }) => problemIds));
  return sessions.map(({ problemIds, ...session }) => {
    const unitTitle = course.unitById.get(session.unitId).title;
    const problems = problemIds.map((id) => {
      const problem = course.problemById.get(id);
      const example =
        session.kind === 'unitCheck' ? null : findExample(course, problem, plannedIds);
      return { ...presentProblem(problem), example };
    });
    const title = course.lessonById.get(session.lessonId)?.title ?? unitTitle;
    return { ...session, title, unitTitle, problems };
  });
}
