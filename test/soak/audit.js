import { isDeepStrictEqual } from 'node:util';
import { FAULTS } from './ledger.js';
import { readAnswers, readEvents, readStoredChild } from './readStored.js';
import { replayChild } from './replay.js';

/** Sets each answer given against those stored. A copy under a new session id is doubled too. */
function compareAnswers(given, stored) {
  const surplus = new Map();
  const add = (step) => (answer) => {
    const key = [answer.childId, answer.problemId, answer.given, answer.isCorrect].join();
    surplus.set(key, (surplus.get(key) ?? 0) + step);
  };
  given.forEach(add(-1));
  stored.forEach(add(1));
  const sumOf = (sign) =>
    [...surplus.values()].reduce((sum, count) => sum + Math.max(sign * count, 0), 0);
  return { lost: sumOf(-1), doubled: sumOf(1) };
}

/** Sessions that arrived ahead of one which the same child began earlier on the same device. */
function countOutOfOrder(played, storedAnswers) {
  const arrivalOf = new Map(storedAnswers.map(({ clientId }, index) => [clientId, index]));
  const latestArrivals = new Map();
  return played.filter(({ clientId, device, childId }) => {
    const before = latestArrivals.get(device + childId);
    latestArrivals.set(device + childId, arrivalOf.get(clientId));
    return arrivalOf.get(clientId) < before;
  }).length;
}

async function compareChild({ database, course, ledger }, child) {
  const stored = await readStoredChild(database, child.id);
  const events = await readEvents(database, child.id);
  const replayed = replayChild({ course, child, events, ledger });
  const differences = Object.keys(replayed).filter(
    (part) => !isDeepStrictEqual(stored[part], replayed[part]),
  );
  return { ...replayed, differences };
}

/** Gives three tables of counts: the `work` done, the `faults` met, and `errors`, all 0 in a pass. */
export async function audit({ database, course, ledger, children }) {
  const played = [...ledger.sessions.values()];
  const given = played.flatMap(({ childId, attempts }) =>
    attempts.map((attempt) => ({ ...attempt, childId })),
  );
  const stored = await readAnswers(database);
  const { lost, doubled } = compareAnswers(given, stored);

  const compared = [];
  for (const child of children) {
    compared.push(await compareChild({ database, course, ledger }, child));
  }
  const all = (part) => compared.flatMap((child) => child[part]);
  const sessionOf = new Map(all('sessions').map((session) => [session.clientId, session]));
  const isTrue = ({ session }) => isDeepStrictEqual(session, sessionOf.get(session.clientId));

  return {
    work: {
      Children: children.length,
      'Answers given': given.length,
      'Answers stored': stored.length,
      Sessions: played.length,
      'Unit results': all('unitResults').length,
      'Grade moves': all('adjustments').length,
    },
    faults: Object.fromEntries(
      Object.entries(FAULTS).map(([name, title]) => [title, ledger.faults[name]]),
    ),
    errors: {
      'Answers lost': lost,
      'Answers doubled': doubled,
      'Sessions out of order': countOutOfOrder(played, stored),
      'Children who differ from their replay': compared.filter(({ differences }) => differences[0])
        .length,
      'Receipts that differ from the replay': ledger.receipts.filter((one) => !isTrue(one)).length,
      'Refusals and server errors': ledger.strangeReplies.length,
      'Kinds of fault that never happened': ledger.missingFaults().length,
    },
    clues: [...new Set([...all('differences'), ...ledger.strangeReplies])],
  };
}
