import { prepareDatabase } from '../database/prepareDatabase.js';
import { readDatabaseSettings } from '../settings.js';

/** Runs `work(database)` on the database at DATABASE_URL, brought up to date as a server would. */
export async function withDatabase(work) {
  const database = await prepareDatabase(readDatabaseSettings(process.env));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
