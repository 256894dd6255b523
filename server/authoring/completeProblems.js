import { EXTRA_PAD_KEYS, padKeyForCharacter } from '@tenleaf/rules';
import { pick, PROBLEM_FIELDS } from '../course/fields.js';

/** Every key that any answer of this kind needs, so that one problem's pad gives nothing away. */
function padKeysOfKind(problems, kind) {
  const typed = problems.filter((each) => each.type === 'numeric' && each.kind === kind);
  const needed = typed.flatMap(({ answer }) => [...answer].map(padKeyForCharacter));
  return EXTRA_PAD_KEYS.filter((key) => needed.includes(key));
}

/** Fills in what an author may leave out. `newKey(prefix)` gives a key that nothing else has. */
export function completeProblems(givenProblems, lessonKey, newKey) {
  const problems = givenProblems.map((given) => pick(given, PROBLEM_FIELDS));
  return problems.map((problem) => ({
    ...problem,
    key: problem.key ?? newKey(`${lessonKey}-`),
    kind: problem.kind ?? lessonKey,
    choices: problem.type === 'choice' ? problem.choices : null,
    keys: problem.keys ?? (problem.type === 'choice' ? [] : padKeysOfKind(problems, problem.kind)),
    story: problem.story ?? false,
    steps: problem.steps ?? [],
    mistakes: (problem.mistakes ?? []).map((likely) => pick(likely, ['given', 'mistake'])),
  }));
}
