/** One parent's rows in the device database. Each save is one statement, so none is ever half done. */
export function createFamilyStorage({ read, write }, parentId) {
  const rowsOf = (table) =>
    read(`SELECT * FROM ${table} WHERE parent_id = ? ORDER BY rowid`, [parentId]);
  const removeFrom = (tables, column, id) =>
    Promise.all(tables.map((table) => write(`DELETE FROM ${table} WHERE ${column} = ?`, [id])));

  return {
    async load() {
      const [[family], plans, sessions] = await Promise.all(
        ['families', 'plans', 'sessions'].map(rowsOf),
      );
      return {
        children: family ? JSON.parse(family.children) : null,
        plans: Object.fromEntries(plans.map((row) => [row.child_id, JSON.parse(row.plan)])),
        sessions: sessions.map((row) => JSON.parse(row.session)),
      };
    },

    saveChildren: (children) =>
      write('REPLACE INTO families (parent_id, children) VALUES (?, ?)', [
        parentId,
        JSON.stringify(children),
      ]),

    savePlan: (childId, plan) =>
      write('REPLACE INTO plans (child_id, parent_id, plan) VALUES (?, ?, ?)', [
        childId,
        parentId,
        JSON.stringify(plan),
      ]),

    // Not REPLACE, which would move the session to the back of the queue.
    saveSession: (session) =>
      write(
        `INSERT INTO sessions (client_id, child_id, parent_id, session) VALUES (?, ?, ?, ?)
         ON CONFLICT (client_id) DO UPDATE SET session = excluded.session`,
        [session.clientId, session.childId, parentId, JSON.stringify(session)],
      ),

    removeSession: (clientId) => removeFrom(['sessions'], 'client_id', clientId),
    removeChild: (childId) => removeFrom(['sessions', 'plans'], 'child_id', childId),
    removeFamily: () => removeFrom(['sessions', 'plans', 'families'], 'parent_id', parentId),
  };
}
