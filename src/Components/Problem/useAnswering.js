import {
  ANSWER_FORMS,
  EMPTY_ENTRY,
  entryToText,
  markAnswer,
  padKeyForCharacter,
  padKeysFor,
  pressPadKey,
} from '@tenleaf/rules';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';

/** Typing and checking one problem. The entry has a store of its own, so that typing renders little. */
export function useAnswering(problem, { onAnswer, onNudge }) {
  const [entryStore] = useState(() => createStore(() => EMPTY_ENTRY));
  const [nudge, setNudge] = useState(null);

  const pressKey = useCallback(
    (key) => entryStore.setState((entry) => pressPadKey(entry, key)),
    [entryStore],
  );

  function check() {
    const given = entryToText(entryStore.getState());
    const mark = markAnswer(problem, given);
    if (mark === 'unreadable') return;
    const advice = mark === 'wrongForm' ? ANSWER_FORMS[problem.form].nudge : null;
    setNudge(advice);
    if (advice) onNudge?.(advice);
    else onAnswer(given);
  }

  /** What a keyboard's key does here, if anything: the pad's keys and Enter, or 1 to 4 for tiles. */
  function actionFor(keyName) {
    if (problem.type === 'choice') {
      const choice = problem.choices[Number(keyName) - 1];
      return choice && (() => onAnswer(choice));
    }
    if (keyName === 'Enter') return check;
    const key = keyName === 'Backspace' ? 'erase' : padKeyForCharacter(keyName);
    return padKeysFor(problem).includes(key) && (() => pressKey(key));
  }

  return { entryStore, nudge, pressKey, check, actionFor };
}
