/** What a run must have been through to prove anything. */
export const FAULTS = {
  droppedRequests: 'Requests dropped',
  lostReplies: 'Replies lost after the server succeeded',
  loginPages: 'Login pages in place of a reply',
  doubledUploads: 'Uploads delivered twice at once',
  killedServers: 'Servers killed',
  uploadsCutByKill: 'Uploads under way on a killed server',
  cutTransactions: 'Database connections cut in mid-transaction',
  killsInSession: 'Apps killed in mid-session',
  killsWhileSending: 'Apps killed with a session unsent',
  offlineSessions: 'Sessions begun offline',
  sharedPlans: 'Planned sessions played on two devices',
};

/** What really happened, written down apart from both the app's storage and the server's. */
export function createLedger() {
  const ledger = {
    /** By `clientId`, in the order begun: `{ childId, device, planId, day, length, attempts }`. */
    sessions: new Map(),
    receipts: [],
    strangeReplies: [],
    faults: Object.fromEntries(Object.keys(FAULTS).map((name) => [name, 0])),

    count(fault, times = 1) {
      ledger.faults[fault] += times;
    },

    missingFaults: () => Object.keys(FAULTS).filter((name) => !ledger.faults[name]),

    /** A server may be briefly unavailable. Nothing here gives it cause to refuse or to fail. */
    noteReply(method, { status, body }) {
      if (status === 200 && method === 'PUT') ledger.receipts.push(JSON.parse(body));
      if (status !== 200 && status !== 503) ledger.strangeReplies.push(`${status} ${body}`);
    },

    /** The entry of a session that has just been begun or resumed. */
    entryFor({ clientId, childId, planned: { planId, problems } }, { device, day }) {
      if (!ledger.sessions.has(clientId)) {
        const isTwin = (other) => other.planId === planId && other.device !== device;
        if ([...ledger.sessions.values()].some(isTwin)) ledger.count('sharedPlans');
        const entry = { clientId, childId, device, planId, day, length: problems.length };
        ledger.sessions.set(clientId, { ...entry, attempts: [] });
      }
      return ledger.sessions.get(clientId);
    },
  };
  return ledger;
}
