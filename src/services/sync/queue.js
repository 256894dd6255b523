import { oneAtATime } from '../../utils/oneAtATime.js';
import { isWaiting } from './practiceState.js';

/** Sends ended sessions one at a time, oldest first. `onSettled` hears of each that the API decided. */
export function createQueue({ store, send, backoff, isRunning, onSettled }) {
  const firstWaiting = () => isRunning() && store.getState().sessions.find(isWaiting);

  const drain = oneAtATime(async () => {
    for (let session = firstWaiting(); session; session = firstWaiting()) {
      const outcome = await send(session);
      if (!isRunning()) return;
      store.setState({ cannotSend: !outcome });
      if (!outcome) return backoff.retryLater(drain);

      backoff.reset();
      await store.getState().changeSession(session.clientId, outcome);
      onSettled(session);
    }
  });
  return drain;
}
