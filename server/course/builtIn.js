import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { courseFingerprint } from '@tenleaf/content';

/**
 * Brings the built-in course up to date, if its source has changed since it was last saved. It is
 * generated in a worker, whose memory is given back when it ends.
 */
export async function updateBuiltInCourse(database, { databaseUrl }) {
  const fingerprint = courseFingerprint();
  const state = await database.models.CourseState.findOne();
  if (state.builtInFingerprint === fingerprint) return;

  const script = new URL('./builtInWorker.js', import.meta.url);
  await once(
    new Worker(script, { workerData: { databaseUrl, fingerprint }, execArgv: [] }),
    'exit',
  );
}
