import { fork } from 'node:child_process';
import { once } from 'node:events';

const ENTRY = new URL('./serverProcess.js', import.meta.url);

const CUT_CONNECTIONS = `
  SELECT backend_xid IS NOT NULL AS "wasWriting", pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = $name`;

/**
 * A server process that starts again whenever it is killed. Its `url` is null while it is down.
 * `onCrash` hears of any end that was not asked for.
 */
export function keepServerRunning(name, { database, databaseUrl, clock }, onCrash) {
  const namedUrl = new URL(databaseUrl);
  namedUrl.searchParams.set('application_name', name);
  let child;
  let ended;
  let isStopped = false;

  function start() {
    child = fork(ENTRY, [clock.now().toISOString()], {
      env: { ...process.env, DATABASE_URL: namedUrl.href },
    });
    server.ready = once(child, 'message').then(([{ port }]) => {
      server.url = `http://127.0.0.1:${port}`;
    });
    ended = once(child, 'exit').then(([code, signal]) => {
      server.url = null;
      if (!child.killed) onCrash(new Error(`A server ended by itself (${signal ?? code}).`));
      else if (!isStopped) start();
    });
  }

  const server = {
    url: null,
    ready: null,

    kill() {
      server.url = null;
      child.kill('SIGKILL');
      return ended;
    },

    /** Ends its connections to the database, and gives the number that were in mid-transaction. */
    async cutConnections() {
      const cut = await database.query(CUT_CONNECTIONS, { name });
      return cut.filter(({ wasWriting }) => wasWriting).length;
    },

    async followClock() {
      await server.ready;
      child.send(clock.now().toISOString());
      await once(child, 'message');
    },

    stop() {
      isStopped = true;
      return server.kill();
    },
  };
  start();
  return server;
}
