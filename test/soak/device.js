import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/services/api/createApi.js';
import { createFamilyStorage } from '../../src/services/device/familyStorage.js';
import { prepareDatabase } from '../../src/services/device/prepareDatabase.js';
import { createBackoff } from '../../src/services/sync/backoff.js';
import { openSync } from '../../src/services/sync/openSync.js';
import { deviceTimeZone } from '../../src/utils/timeZone.js';
import { openMemoryConnection } from '../app/memoryConnection.js';

const SHORT_WAITS = { firstMs: 20, longestMs: 400 };

/** The app's own storage, queue and API client on real SQLite, which outlives each launch. */
export async function createDevice({ name, token, parentId, baseUrl, clock }) {
  const connection = await openMemoryConnection();
  let life;

  const device = {
    name,
    token,
    sync: null,

    /** As the system does it: calls break off, and nothing more reaches the disk. */
    kill() {
      life?.abort();
      device.sync?.stop();
      device.sync = null;
    },

    /** Launches the app, or brings it to the foreground. */
    async open() {
      device.sync ??= await launch();
      device.sync.refresh();
    },
  };

  async function launch() {
    life = new AbortController();
    const { signal } = life;
    const { read, write } = await prepareDatabase(connection);
    const disk = { read, write: async (...statement) => signal.aborted || write(...statement) };
    const auth = { token, parent: { id: parentId }, signOut() {} };
    return openSync({
      storage: createFamilyStorage(disk, parentId),
      api: createApi({ baseUrl, signal, proxy: false, getAuth: () => auth }),
      backoff: createBackoff(SHORT_WAITS),
      clock: { now: clock.now, timeZone: deviceTimeZone },
      newId: randomUUID,
    });
  }

  return device;
}
