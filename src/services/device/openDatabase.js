import { openDatabaseAsync } from 'expo-sqlite';
import { waitAtMost } from '@/utils/waitAtMost';
import { prepareDatabase } from './prepareDatabase';

// In a browser SQLite's worker is downloaded first, and a failed download never answers.
const PATIENCE_MS = 20_000;

let opening;

async function open() {
  const connection = await waitAtMost(PATIENCE_MS, openDatabaseAsync('tenleaf.db'));
  if (!connection) throw new Error('The device database did not open in time.');
  return prepareDatabase(connection);
}

/** One database serves every parent who signs in, until the app closes. */
export const openDatabase = () => (opening ??= open());
