import { createApi } from '@/services/api/createApi';
import { createFamilyStorage } from '@/services/device/familyStorage';
import { prepareDatabase } from '@/services/device/prepareDatabase';
import { createBackoff } from '@/services/sync/backoff';
import { openSync } from '@/services/sync/openSync';
import { weekOf } from '@/services/sync/practiceState';
import { openMemoryConnection } from './memoryConnection.js';

let lastId = 0;

/** Lets everything that is not waiting on a timer finish. It needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** The app's own storage, queue and client, with no screens. Its database outlives each `launch`. */
export async function createTestDevice(fakeApi, clockChanges) {
  const connection = await openMemoryConnection();
  const clock = { now: () => new Date(), timeZone: () => 'UTC', ...clockChanges };
  let auth;
  const api = createApi({
    baseUrl: 'https://example.com',
    adapter: fakeApi.adapter,
    getAuth: () => auth,
  });

  const device = {
    connection,
    clock,
    sync: null,
    state: () => device.sync.store.getState(),
    week: (child) => weekOf(device.state(), child.id, clock.now()),

    async launch({ token, parent }) {
      device.sync?.stop();
      auth = { token, parent, signOut: () => device.sync.stop() };
      const storage = createFamilyStorage(await prepareDatabase(connection), parent.id);
      const newId = () => `id${(lastId += 1)}`;
      device.sync = await openSync({ storage, api, backoff: createBackoff(), clock, newId });
      device.sync.refresh();
      await settle();
    },

    /** Starts or resumes a session, and answers up to problem `until`, the first `correct` rightly. */
    async play(child, { correct = Infinity, until = Infinity } = {}) {
      const { clientId, planned, attempts } = await device.sync.startSession(child.id);
      for (const [index, { id, answer }] of [...planned.problems.entries()].slice(
        attempts.length,
        until,
      )) {
        await device.sync.saveAnswer(clientId, {
          problemId: id,
          given: index < correct ? answer : '999',
          ms: 4_000,
        });
      }
      await settle();
      return { clientId, ...planned };
    },
  };
  return device;
}
