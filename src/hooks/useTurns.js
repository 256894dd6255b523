import { useEffect, useEffectEvent, useState } from 'react';
import { useStopwatch } from './useStopwatch';
import { useSync } from './useSync';

const FEEDBACK_MS = 1_500;

/** Walks through a session: an answer is stored, its feedback shows, and the next problem comes. */
export function useTurns({ clientId, planned, attempts }, { isHeld, onFinish }) {
  const sync = useSync();
  const [index, setIndex] = useState(Math.min(attempts.length, planned.problems.length - 1));
  const [storedCount, setStoredCount] = useState(attempts.length);
  const readStopwatch = useStopwatch(index);
  const problem = planned.problems[index];
  const attempt = storedCount > index ? attempts[index] : null;

  async function store(answer) {
    await sync.saveAnswer(clientId, { ...answer, problemId: problem.id, ms: readStopwatch() });
    setStoredCount(index + 1);
  }

  const next = () => (index + 1 < planned.problems.length ? setIndex(index + 1) : onFinish());
  const moveOn = useEffectEvent(next);

  useEffect(() => sync.keepOpen(clientId), [sync, clientId]);

  useEffect(() => {
    if (!attempt || (isHeld && !attempt.skipped)) return undefined;
    const timer = setTimeout(() => moveOn(), attempt.skipped ? 0 : FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [attempt, isHeld]);

  return {
    index,
    problem,
    attempt: attempt?.skipped ? null : attempt,
    next,
    answer: (given) => store({ given }),
    skip: () => store({ given: '', skipped: true }),
  };
}
