import { workerData } from 'node:worker_threads';
import { buildCourse } from '@tenleaf/content';
import { openDatabase } from '../database/openDatabase.js';
import { saveCourse, withCourseLock } from './saveCourse.js';

const { databaseUrl, fingerprint } = workerData;
const { units } = await buildCourse();
const database = openDatabase({ databaseUrl });

try {
  await withCourseLock(database, async (transaction, state) => {
    await saveCourse(database, units, { origin: 'builtIn', transaction });
    await state.update({ builtInFingerprint: fingerprint }, { transaction });
  });
} finally {
  await database.close();
}
