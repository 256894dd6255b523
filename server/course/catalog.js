import { indexCourse } from '@tenleaf/rules';
import { readCourse } from './readCourse.js';

/** The course in memory, read again whenever the back office or another instance has changed it. */
export function createCatalog(database) {
  let loaded = null;
  let loading = null;

  async function load() {
    try {
      const { revision, units } = await readCourse(database);
      loaded = { revision, course: indexCourse(units) };
    } finally {
      loading = null;
    }
  }

  /** Takes a connection of its own, so call it before opening a transaction. */
  async function current() {
    const [{ revision }] = await database.query('SELECT revision FROM course_state');
    if (loaded?.revision === revision) return loaded.course;
    await (loading ??= load());
    return current();
  }

  return { current };
}
