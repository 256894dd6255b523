import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSync } from './useSync';

/** Opens a child's next session with `go`. `onNone` is called if there is none to open. */
export function useStart(childId, { go, onNone }) {
  const sync = useSync();
  const navigation = useNavigation();
  const [isStarting, setStarting] = useState(false);

  async function start() {
    setStarting(true);
    const session = await sync.startSession(childId);
    setStarting(false);
    if (!navigation.isFocused()) return;
    if (session) go('Session', { childId, clientId: session.clientId });
    else onNone();
  }

  return { start, isStarting };
}
