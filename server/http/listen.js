import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { OperatorError } from '../operatorError.js';

const DRAIN_MS = 10_000;

// Longer than the usual proxy's 60 s, or it would reuse a connection that is being closed.
const KEEP_ALIVE_MS = 65_000;

/** Takes no more calls, and gives those under way time to finish. */
async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function listen(app, { port, host, certificate }) {
  const server = certificate ? https.createServer(certificate, app) : http.createServer(app);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  try {
    await once(server.listen(port, host), 'listening');
  } catch ({ code }) {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set PORT to another.`
        : `Can't listen on port ${port} (${code}). Check PORT and LISTEN_ADDRESS.`,
    );
  }
  return { port: server.address().port, close: () => drain(server) };
}
