import { readCourse } from '../course/readCourse.js';
import { saveCourse, withCourseLock } from '../course/saveCourse.js';
import { refuseFaults } from './courseFile.js';
import { fitToCourse } from './fitToCourse.js';

/** Saves a checked file, all or nothing, and says what changed. It removes no unit or lesson. */
export function loadCourse(database, file, onProgress) {
  return withCourseLock(database, async (transaction) => {
    const stored = await readCourse(database, transaction);
    const { units, faults } = fitToCourse(file.course.units, stored.units);
    refuseFaults(file, faults);
    return saveCourse(database, units, { origin: 'author', transaction, onProgress });
  });
}
