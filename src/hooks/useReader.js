import { useEffect, useState } from 'react';
import { openReader } from '@/services/speech';

/**
 * The read-aloud voice, once one is found. It reads `automaticText` whenever that changes, and falls
 * silent when the screen closes. Never give it a child's nickname.
 */
export function useReader(automaticText) {
  const [reader, setReader] = useState(null);

  useEffect(() => {
    openReader().then(setReader);
  }, []);

  useEffect(() => () => void reader?.stop(), [reader]);

  useEffect(() => {
    if (automaticText) reader?.sayNext(automaticText);
  }, [reader, automaticText]);

  return reader;
}
