import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { courseFingerprint } from '@tenleaf/content';

const SCRIPT = fileURLToPath(new URL('./saveBuiltIn.js', import.meta.url));

/**
 * Brings the built-in course up to date, if its source has changed since it was last saved. Another
 * process generates it, so that the server doesn't keep the memory that this takes.
 */
export async function updateBuiltInCourse(database, { databaseUrl }) {
  const state = await database.models.CourseState.findOne();
  if (state.builtInFingerprint === courseFingerprint()) return;
  await promisify(execFile)(process.execPath, [SCRIPT], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
