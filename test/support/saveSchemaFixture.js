// `npm run fixture:server`: saves this version's database, with a family in it, for later versions
// to open. Run it once for each release. It needs pg_dump.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { deviceOfBusyFamily } from './familyRows.js';
import { startTestServer } from './testServer.js';

const FOLDER = new URL('../fixtures/server/', import.meta.url);
const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const now = '2026-10-26T12:00:00Z';

const server = await startTestServer({ now });
try {
  const device = await deviceOfBusyFamily(server);
  const { email, password, token } = device.family;
  const queued = device.upload(await device.next());
  const { accuracy } = await device.read('dashboard');

  // Without the units that the child never met the file is small, and opening it must restore them.
  await server.database.query(
    'DELETE FROM units WHERE id NOT IN (SELECT unit_id FROM planned_sessions)',
  );
  await server.database.query('UPDATE course_state SET built_in_fingerprint = NULL');

  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=500', server.databaseUrl];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8', maxBuffer: Infinity });
  const sql = dump.replace(/^(--|\\).*\n/gm, '');

  const fixture = {
    now,
    login: { email, password },
    token,
    child: device.child,
    queued,
    accuracy,
    sql,
  };
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(new URL(`${version}.json.gz`, FOLDER), gzipSync(JSON.stringify(fixture)));
} finally {
  await server.stop();
}
