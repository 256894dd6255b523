import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useGateStore } from '@/stores/gateStore';

// Left on, NetInfo would poll a third party's address to test the connection.
configure({ reachabilityShouldRun: () => false });

function showGateIfAsked(error) {
  if (error.code === 'recentSignInNeeded') useGateStore.getState().lock();
}

/** Calls are always tried, so that a screen can say "offline" instead of waiting in silence. */
export const createQueryClient = () =>
  new QueryClient({
    mutationCache: new MutationCache({ onError: showGateIfAsked }),
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

/** Has queries refetch on reconnecting and on coming to the foreground. Returns its undoing. */
export function followDevice() {
  const stopNetwork = addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
