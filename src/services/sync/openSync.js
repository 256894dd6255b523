// Nothing in this folder imports React Native, so that Node can drive the very same code.
import { createFamilyStore } from '../../stores/familyStore.js';
import { createFamilyCache } from './familyCache.js';
import { createPractice } from './practice.js';
import { isWaiting } from './practiceState.js';
import { createQueue } from './queue.js';
import { sendSession } from './sendSession.js';
import { tidyUp } from './tidyUp.js';

/**
 * Reads one family from `storage`, and keeps it in step with the server until `stop`.
 * `clock` is `{ now(), timeZone() }`. No method rejects because of the network.
 */
export async function openSync({ storage, api, backoff, clock, newId }) {
  const store = createFamilyStore(storage);
  await store.getState().load();
  await tidyUp(store.getState(), clock.now());

  // Once stopped nothing more is sent: the API client may by then hold another parent's token.
  let running = true;
  const isRunning = () => running;

  const cache = createFamilyCache({ store, api, clock, isRunning });
  const drain = createQueue({
    store,
    backoff,
    isRunning,
    send: (session) => sendSession(api, session),
    onSettled: ({ childId }) => cache.fetchPlan(childId),
  });
  const catchUp = (childId) => drain().then(() => cache.fetchPlan(childId));
  const { abandonOldSessions, ...practice } = createPractice({
    store,
    clock,
    newId,
    catchUp,
    onEnded: drain,
  });

  function stop() {
    running = false;
    backoff.reset();
  }

  return {
    ...practice,
    store,
    stop,
    saveChild: cache.saveChild,
    forgetChild: cache.forgetChild,
    dismissRefused: store.getState().removeSession,

    async refresh() {
      abandonOldSessions();
      await Promise.all([drain(), cache.fetchChildren()]);
      await cache.fetchPlans();
    },

    /** Tries now, and gives the number of sessions that are still waiting. */
    async sendQueued() {
      await drain();
      return store.getState().sessions.filter(isWaiting).length;
    },

    forgetFamily() {
      stop();
      return storage.removeFamily();
    },
  };
}
