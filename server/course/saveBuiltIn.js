// Run by builtIn.js, as a process of its own.
import { buildCourse, courseFingerprint } from '@tenleaf/content';
import { openDatabase } from '../database/openDatabase.js';
import { saveCourse, withCourseLock } from './saveCourse.js';

const builtInFingerprint = courseFingerprint();
const { units } = await buildCourse();
const database = openDatabase({ databaseUrl: process.env.DATABASE_URL });

try {
  await withCourseLock(database, async (transaction, state) => {
    await saveCourse(database, units, { origin: 'builtIn', transaction });
    await state.update({ builtInFingerprint }, { transaction });
  });
} finally {
  await database.close();
}
