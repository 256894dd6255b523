import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openReader } from '@/services/speech';

/**
 * The read-aloud voice, once one is found. It reads `automaticText` whenever that changes, and falls
 * silent when the screen or the app is left. Never give it a child's nickname.
 */
export function useReader(automaticText) {
  const [reader, setReader] = useState(null);

  useEffect(() => {
    openReader().then(setReader);
  }, []);

  useEffect(() => {
    if (!reader) return undefined;
    const changes = AppState.addEventListener(
      'change',
      (state) => state === 'background' && reader.stop(),
    );
    return () => {
      changes.remove();
      reader.stop();
    };
  }, [reader]);

  useEffect(() => {
    if (automaticText) reader?.sayNext(automaticText);
  }, [reader, automaticText]);

  return reader;
}
