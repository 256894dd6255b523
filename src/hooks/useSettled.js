import { useEffect, useState } from 'react';

const SETTLING_MS = 600;

/** False for a moment after mounting, so that quick taps on one button don't press the next. */
export function useSettled() {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
