// Sending the same session again could never change these answers.
const REFUSALS = ['validation', 'childNotFound'];

const toUpload = ({ planned, timeZone, status, startedAt, endedAt, attempts }) => ({
  planId: planned.planId,
  timeZone,
  status,
  startedAt,
  endedAt,
  attempts: attempts.map(({ isCorrect, ...attempt }) => attempt),
});

/** Gives `{ receipt }` or `{ refusal }` when our own API has decided, and null to try again. */
export async function sendSession(api, session) {
  try {
    const receipt = await api.putSession(session.childId, session.clientId, toUpload(session));
    return receipt.session.clientId === session.clientId ? { receipt } : null;
  } catch ({ code, message }) {
    return REFUSALS.includes(code) ? { refusal: { code, message } } : null;
  }
}
