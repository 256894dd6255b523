import { useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useGateStore } from '@/stores/gateStore';

const LOCK_AFTER_AWAY_MS = 3 * 60 * 1000;

const { lock } = useGateStore.getState();

function lockAfterTimeAway() {
  let leftAt = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') {
      leftAt ??= Date.now();
    } else if (leftAt !== null) {
      const away = Date.now() - leftAt;
      // A clock that was turned back tells nothing of how long it has been.
      if (away < 0 || away >= LOCK_AFTER_AWAY_MS) lock();
      leftAt = null;
    }
  });
  return () => subscription.remove();
}

/** Keeps the gate shut outside the named screens. Returns props for the navigation container. */
export function useGateLocks(parentAreaNames) {
  const ref = useNavigationContainerRef();

  const lockIfOutside = useCallback(() => {
    const isOutside = ref.isReady() && !parentAreaNames.includes(ref.getCurrentRoute()?.name);
    if (isOutside && useGateStore.getState().isOpen) lock();
  }, [ref, parentAreaNames]);

  // A slow password check can open the gate after the parent has already gone back.
  useEffect(() => useGateStore.subscribe(lockIfOutside), [lockIfOutside]);
  useEffect(() => lockAfterTimeAway(), []);

  return { ref, onReady: lockIfOutside, onStateChange: lockIfOutside };
}
