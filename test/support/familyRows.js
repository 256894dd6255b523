import { deviceOfNewChild } from './apiDevice.js';

// Any other table, a future one included, is taken to hold families' data.
const SHARED_TABLES = ['course_state', 'units', 'lessons', 'problems', 'migrations', 'rate_limits'];

/** Every row of every table that holds families' data, as `{ table: [row as text] }`. */
export async function readFamilyRows({ query }) {
  const tables = await query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($shared)`,
    { shared: SHARED_TABLES },
  );
  const rows = {};
  for (const { tablename } of tables) {
    const found = await query(`SELECT each::text AS text FROM ${tablename} each ORDER BY 1`);
    rows[tablename] = found.map(({ text }) => text);
  }
  return rows;
}

/** The device of a child whose family has done enough to have a row in every such table. */
export async function deviceOfBusyFamily(server) {
  const device = await deviceOfNewChild(server, { schoolGrade: 2 });
  const { api, email } = device.family;
  await device.play(2, 2, 2);
  await device.reachCheck();
  await device.play(15);
  await api.post('/feedback', { text: 'More clocks, please.' }).expect(204);
  await api.post('/auth/forgot-password', { email }).expect(204);
  await server.context.background.settled();
  return device;
}
