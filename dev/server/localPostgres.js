import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { OperatorError } from '@tenleaf/server/operatorError.js';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or else the server that psql would use. The driver reads PGPASSWORD itself. */
function serverUrl({ DATABASE_URL, PGHOST, PGPORT, PGUSER, PGDATABASE }) {
  if (DATABASE_URL) {
    if (URL.canParse(DATABASE_URL)) return new URL(DATABASE_URL);
    throw new OperatorError('DATABASE_URL must look like postgres://user:password@host/database.');
  }

  const port = PGPORT || 5432;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const url = new URL(`postgres://localhost:${port}/${PGDATABASE || 'postgres'}`);
  url.username = PGUSER || userInfo().username;
  url.searchParams.set('host', PGHOST || socketFolder || 'localhost');
  return url;
}

export const urlOfDatabase = (name) =>
  Object.assign(serverUrl(process.env), { pathname: name }).href;

// PostgreSQL's own refusals have a severity; a server that isn't there gives none.
function explain(error) {
  const reason = error.message || error.code;
  return new OperatorError(
    error.severity || !error.code
      ? `PostgreSQL refused (${reason}). Set PGUSER and PGPASSWORD, or DATABASE_URL, to a login that may create databases.`
      : `Can't reach PostgreSQL (${reason}). Start it, or point PGHOST and PGPORT, or DATABASE_URL, at it.`,
  );
}

const NOT_PERMITTED = '42501';

/** Runs `work(server)` with a connection that lists, creates and drops databases. */
export async function withPostgres(work) {
  const client = new Client({
    connectionString: serverUrl(process.env).href,
    connectionTimeoutMillis: 10_000,
  });
  const query = async (sql) => (await client.query(sql)).rows;
  const server = {
    query,
    /** Newest first. */
    list: async () =>
      (await query('SELECT datname FROM pg_database ORDER BY oid DESC')).map((row) => row.datname),
    create: (name, template = 'template0') =>
      query(
        `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
      ),
    drop: (name) => query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  };

  try {
    await client.connect().catch((error) => Promise.reject(explain(error)));
    return await work(server);
  } catch (error) {
    throw error.code === NOT_PERMITTED ? explain(error) : error;
  } finally {
    await client.end();
  }
}
