import { mailDueFeedback } from '../feedback/outbox.js';
import { purge } from './purge.js';

const MINUTE_MS = 60_000;

// Each does a bounded share of its work, and gives true if more is waiting.
const JOBS = [
  { work: mailDueFeedback, everyMs: MINUTE_MS },
  { work: purge, everyMs: 60 * MINUTE_MS },
];

/** Runs each job now and then on its schedule, in every instance. Gives the function that stops it. */
export function scheduleJobs(context) {
  const timers = new Map();
  let isStopped = false;

  async function run(job) {
    const hasMore = await context.background.run(job.work.name, () => job.work(context));
    if (!isStopped) timers.set(job, setTimeout(run, hasMore ? 0 : job.everyMs, job));
  }

  JOBS.forEach(run);
  return () => {
    isStopped = true;
    timers.forEach(clearTimeout);
  };
}
