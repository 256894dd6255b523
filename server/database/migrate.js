import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Umzug } from 'umzug';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies what is pending, all or nothing. Instances that start together take turns. */
export function migrate(database) {
  return database.transaction(async (transaction) => {
    const query = (sql, bind) => database.query(sql, bind, transaction);
    const runFile = async (path) =>
      database.sequelize.query(await readFile(path, 'utf8'), { transaction });

    await query(`SELECT pg_advisory_xact_lock(hashtext('tenleaf migrations'))`);
    await query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    await new Umzug({
      migrations: {
        glob: ['*.sql', { cwd: MIGRATIONS_FOLDER }],
        resolve: ({ name, path }) => ({ name, up: () => runFile(path) }),
      },
      // Umzug's own Sequelize storage can't join a transaction.
      storage: {
        executed: async () => (await query('SELECT name FROM migrations')).map(({ name }) => name),
        logMigration: ({ name }) => query('INSERT INTO migrations VALUES ($name)', { name }),
        unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $name', { name }),
      },
    }).up();
  });
}
