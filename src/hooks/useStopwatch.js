import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Gives a function that reads the milliseconds spent in the foreground since `lap` last changed. */
export function useStopwatch(lap) {
  const read = useRef(null);

  useEffect(() => {
    let banked = 0;
    let since = performance.now();
    read.current = () => banked + (since === null ? 0 : performance.now() - since);

    const changes = AppState.addEventListener('change', (state) => {
      banked = read.current();
      since = state === 'active' ? performance.now() : null;
    });
    if (AppState.currentState === 'background') since = null;
    return () => changes.remove();
  }, [lap]);

  return () => Math.round(read.current());
}
