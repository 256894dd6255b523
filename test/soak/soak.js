import { setMaxListeners } from 'node:events';
import { startTestServer } from '../support/testServer.js';
import { audit } from './audit.js';
import { createChance } from './chance.js';
import { createHousehold } from './household.js';
import { createLedger } from './ledger.js';
import { startNetwork } from './network.js';
import { numberPlans } from './readStored.js';
import { keepServerRunning } from './servers.js';

// A Saturday noon in this machine's zone, so that even a short run crosses into a new week.
const FIRST_DAY = new Date(2027, 0, 9, 12);

// Whether a blow lands in mid-write is up to timing, so a run may go on until each kind has.
const MOST_EXTRA_DAYS = 10;

/**
 * Has `families` give `answers` in all over `days` while everything fails around them, and gives
 * the `audit` of it. It rejects if a server crashes, or once `signal` aborts.
 */
export async function soak({ seed, families, answers, days, signal: outerSignal }) {
  // This server only signs the families up and reads the result. No device calls it.
  const seeder = await startTestServer({ now: FIRST_DAY });
  const { clock, database } = seeder;
  await numberPlans(database);

  const ending = new AbortController();
  const signal = AbortSignal.any([outerSignal, ending.signal]);
  setMaxListeners(0, signal);
  const ledger = createLedger();
  const households = [];
  const onCrash = (error) => ending.abort(error);
  const servers = ['soak-a', 'soak-b'].map((name) => keepServerRunning(name, seeder, onCrash));
  const network = await startNetwork({ servers, ledger, chance: createChance(seed, 'network') });

  async function liveOneDay() {
    network.isCalm = false;
    const each = Math.ceil(answers / families / days);
    await Promise.all(households.map((household) => household.practice(each)));
    await network.calmDown();
    clock.advance({ days: 1 });
    await Promise.all(servers.map((server) => server.followClock()));
  }

  async function run() {
    for (let number = 0; number < families; number += 1) {
      const chance = createChance(seed, number);
      households.push(await createHousehold(number, { seeder, network, ledger, chance, signal }));
    }
    await Promise.all(servers.map(({ ready }) => ready));

    for (let day = 0; day < days; day += 1) await liveOneDay();
    for (let day = 0; day < MOST_EXTRA_DAYS && ledger.missingFaults().length; day += 1) {
      await liveOneDay();
    }
    await Promise.all(households.map((household) => household.sendEverything()));
    households.forEach((household) => household.stop());
    await network.stop();

    const children = households.flatMap((household) => household.children);
    return audit({ database, course: await seeder.context.catalog.current(), ledger, children });
  }

  try {
    signal.throwIfAborted();
    return await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      run().then(resolve, reject);
    });
  } finally {
    ending.abort();
    households.forEach((household) => household.stop());
    await Promise.all([network.stop(), ...servers.map((server) => server.stop())]);
    await seeder.stop();
  }
}
