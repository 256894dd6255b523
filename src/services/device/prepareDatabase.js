// A released step never changes. Add the next one, and its fixture in test/fixtures/device.
const MIGRATIONS = [
  `CREATE TABLE families (parent_id TEXT PRIMARY KEY, children TEXT NOT NULL);
   CREATE TABLE plans (child_id TEXT PRIMARY KEY, parent_id TEXT NOT NULL, plan TEXT NOT NULL);
   CREATE TABLE sessions (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     client_id TEXT NOT NULL UNIQUE,
     child_id TEXT NOT NULL,
     parent_id TEXT NOT NULL,
     session TEXT NOT NULL
   );`,
];

async function migrate(connection) {
  const [{ user_version: found }] = await connection.getAllAsync('PRAGMA user_version');
  if (found > MIGRATIONS.length) throw new Error('A newer Tenleaf wrote the device database.');
  for (let version = found; version < MIGRATIONS.length; version += 1) {
    await connection.execAsync(
      `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
}

/** Brings an SQLite connection up to date, and runs its statements one at a time, in order. */
export async function prepareDatabase(connection) {
  await migrate(connection);

  let previous = Promise.resolve();
  const inTurn = (method) => (sql, values) => {
    const statement = () => connection[method](sql, values);
    previous = previous.then(statement, statement);
    return previous;
  };
  return { write: inTurn('runAsync'), read: inTurn('getAllAsync') };
}
