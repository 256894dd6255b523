import { addEventListener } from '@react-native-community/netinfo';
import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import { AppState } from 'react-native';
import { createBackoff } from '@/services/sync/backoff';
import { openSync } from '@/services/sync/openSync';
import { deviceTimeZone } from '@/utils/timeZone';
import { createFamilyStorage } from './familyStorage';

const ID_LENGTH = 21;

// Hermes has no crypto.getRandomValues of its own.
const newId = customRandom(urlAlphabet, ID_LENGTH, (size) => getRandomValues(new Uint8Array(size)));

const clock = { now: () => new Date(), timeZone: deviceTimeZone };

/** The sync service of one parent, on this device's database, clock and ids. */
export async function openFamily({ api, openDatabase }, parentId) {
  const storage = createFamilyStorage(await openDatabase(), parentId);
  return openSync({ storage, api, backoff: createBackoff(), clock, newId });
}

/** Syncs now, on reconnecting and on coming to the foreground. Returns what ends it. */
export function keepSyncing(sync) {
  let wasConnected = true;
  const stopNetwork = addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) sync.refresh();
    wasConnected = isConnected;
  });
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && sync.refresh(),
  );
  sync.refresh();

  return () => {
    stopNetwork();
    appState.remove();
    sync.stop();
  };
}
