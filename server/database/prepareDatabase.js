import { updateBuiltInCourse } from '../course/builtIn.js';
import { OperatorError } from '../operatorError.js';
import { migrate } from './migrate.js';
import { openDatabase } from './openDatabase.js';

/** Opens the database with its schema and the built-in course up to date. */
export async function prepareDatabase(settings) {
  const database = openDatabase(settings);
  try {
    await database.sequelize.authenticate().catch((error) => {
      const reason = error.message || error.parent?.code;
      throw new OperatorError(`Can't use the database at DATABASE_URL: ${reason}.`);
    });
    await migrate(database);
    await updateBuiltInCourse(database, settings);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
