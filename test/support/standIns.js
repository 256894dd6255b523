import { milliseconds } from 'date-fns/milliseconds';
import { createLogger } from '../../server/logger.js';

/** Follows the real time until it is `set`, and then stands still. `advance({ days: 1 })` moves either. */
export function createTestClock(start) {
  let read = Date.now;
  const clock = {
    now: () => new Date(read()),
    set(time) {
      read = () => new Date(time).getTime();
    },
    advance(duration) {
      const readBefore = read;
      read = () => readBefore() + milliseconds(duration);
    },
  };
  if (start) clock.set(start);
  return clock;
}

/** Keeps mail in `sent`, or refuses it while `isDown`. */
export function createCaughtMailer() {
  return {
    sent: [],
    isDown: false,
    async send(mail) {
      if (this.isDown) throw new Error(`The mail server is down for ${mail.to}.`);
      this.sent.push(mail);
    },
  };
}

/** The production logger, with its output kept in `lines`. */
export function createCaughtLog() {
  const lines = [];
  return { lines, logger: createLogger({ write: (line) => lines.push(line) }) };
}
