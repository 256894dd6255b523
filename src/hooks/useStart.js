import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSync } from './useSync';

// From the cache a session opens too soon for a spinner to be worth drawing.
const SPINNER_DELAY_MS = 100;

/** Opens a child's next session with `go`. `onNone` is called if there is none to open. */
export function useStart(childId, { go, onNone }) {
  const sync = useSync();
  const navigation = useNavigation();
  const [isStarting, setStarting] = useState(false);

  async function start() {
    const spinner = setTimeout(() => setStarting(true), SPINNER_DELAY_MS);
    const session = await sync.startSession(childId);
    clearTimeout(spinner);
    setStarting(false);
    if (!navigation.isFocused()) return;
    if (session) go('Session', { childId, clientId: session.clientId });
    else onNone();
  }

  return { start, isStarting };
}
