import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** Real SQLite in memory, behind the three methods of expo-sqlite that the app calls. */
export async function openMemoryConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    execAsync: async (script) => database.exec(script),
    runAsync: async (sql, values) => database.run(sql, values),
    async getAllAsync(sql, values) {
      const statement = database.prepare(sql, values);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
