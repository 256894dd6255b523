import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const READ_FATES = { deliver: 17, dropRequest: 1, loseReply: 1, showLoginPage: 1 };
const UPLOAD_FATES = {
  deliver: 66,
  dropRequest: 8,
  loseReply: 10,
  showLoginPage: 4,
  deliverTwice: 8,
  cutDatabase: 3,
  killServer: 1,
};

// About as long as a server works on an upload, so that a blow can land in any part of it.
const LONGEST_FUSE_MS = 25;

const LOGIN_PAGE = { status: 200, body: '<h1>Accept the terms to use this network</h1>' };
const BAD_GATEWAY = { status: 502, body: 'Bad gateway' };

/** A bad network and a load balancer in one: a proxy on loopback in front of the servers. */
export async function startNetwork({ servers, chance, ledger }) {
  const dealRead = chance.deckOf(READ_FATES);
  const dealUpload = chance.deckOf(UPLOAD_FATES);
  const underWay = new Set();

  async function deliver({ path, ...call }, { url }) {
    if (!url) return BAD_GATEWAY;
    try {
      const response = await fetch(url + path, call);
      const reply = { status: response.status, body: await response.text() };
      ledger.noteReply(call.method, reply);
      return reply;
    } catch {
      if (call.method === 'PUT') ledger.count('uploadsCutByKill');
      return BAD_GATEWAY;
    }
  }

  const deliverAnd = (strike) => async (call, server) => {
    const blow = sleep(chance.below(LONGEST_FUSE_MS)).then(() => server.url && strike(server));
    return (await Promise.all([deliver(call, server), blow]))[0];
  };

  // Each gives the device's reply, or nothing for a dead connection.
  const fates = {
    deliver,
    dropRequest: () => ledger.count('droppedRequests'),
    async loseReply(call, server) {
      if ((await deliver(call, server)).status === 200) ledger.count('lostReplies');
    },
    showLoginPage() {
      ledger.count('loginPages');
      return LOGIN_PAGE;
    },
    async deliverTwice(call, server) {
      const other = servers.find((each) => each !== server && each.url) ?? server;
      const replies = await Promise.all([deliver(call, server), deliver(call, other)]);
      if (replies.every(({ status }) => status === 200)) ledger.count('doubledUploads');
      return replies[0];
    },
    cutDatabase: deliverAnd(async (server) =>
      ledger.count('cutTransactions', await server.cutConnections()),
    ),
    killServer: deliverAnd(async (server) => {
      ledger.count('killedServers');
      await server.kill();
    }),
  };

  async function route(request) {
    const { method, url: path } = request;
    const { authorization } = request.headers;
    // An app that is killed leaves its request unfinished.
    const body = await text(request).catch(() => null);
    if (body === null) return null;
    if (network.offlineTokens.has(authorization.split(' ')[1])) return null;

    const server = chance.pick(servers.filter(({ url }) => url));
    if (!server) return BAD_GATEWAY;
    const headers = { authorization, 'content-type': 'application/json' };
    const fate = network.isCalm ? 'deliver' : (method === 'PUT' ? dealUpload : dealRead)();
    return fates[fate]({ path, method, headers, body: body || undefined }, server);
  }

  const proxy = createServer(async (request, response) => {
    const routing = route(request);
    underWay.add(routing);
    const reply = await routing;
    underWay.delete(routing);
    if (reply) response.writeHead(reply.status).end(reply.body);
    else response.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const network = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    offlineTokens: new Set(),
    isCalm: true,

    /** Deals no more faults, and waits for those already dealt. */
    async calmDown() {
      network.isCalm = true;
      await Promise.all(underWay);
    },

    stop() {
      proxy.close().closeAllConnections();
      return network.calmDown();
    },
  };
  return network;
}
