import { setTimeout as sleep } from 'node:timers/promises';
import { HIGHEST_GRADE, toDay } from '@tenleaf/rules';
import { issueToken } from '../../server/accounts/tokens.js';
import { isWaiting } from '../../src/services/sync/practiceState.js';
import { wrongAnswerTo } from '../support/playedSession.js';
import { createDevice } from './device.js';

// A child keeps one of these chances of a right answer for a few sessions, so grades move both ways.
const SKILLS = [0.3, 0.75, 0.85, 0.85, 0.97];

const CHANCE_OF = {
  newSkill: 0.25,
  goingOffline: 0.15,
  comingOnline: 0.3,
  leavingPerAnswer: 0.008,
  killPerAnswer: 0.02,
  killAfterSession: 0.15,
};
const LONGEST_PAUSE_MS = 40;
const RETRY_MS = 100;

/** A family that practices. Every second one has two children, and every third two devices. */
export async function createHousehold(number, { seeder, network, ledger, chance, signal }) {
  const { clock, context } = seeder;
  const { parentId, addChild } = await seeder.signUp();
  const pause = (ms) => sleep(ms, null, { signal });

  const children = [];
  while (children.length < (number % 2 ? 1 : 2)) {
    const child = await addChild({ schoolGrade: 1 + chance.below(HIGHEST_GRADE) });
    children.push({ ...child, skill: chance.pick(SKILLS) });
  }
  const devices = [];
  while (devices.length < (number % 3 ? 1 : 2)) {
    const { token } = await issueToken(context, { id: parentId });
    const name = `${number}.${devices.length}`;
    devices.push(await createDevice({ name, token, parentId, baseUrl: network.url, clock }));
  }
  let answersLeft = 0;

  async function answerProblems(device, child, session) {
    const { clientId, planned } = session;
    const entry = ledger.entryFor(session, { device: device.name, day: toDay(clock.now()) });
    for (const problem of planned.problems.slice(session.attempts.length)) {
      const isCorrect = chance.happens(child.skill);
      const given = isCorrect ? problem.answer : wrongAnswerTo(problem);
      await device.sync.saveAnswer(clientId, { problemId: problem.id, given, ms: 5_000 });
      entry.attempts.push({ problemId: problem.id, given, isCorrect });
      answersLeft -= 1;

      if (!answersLeft || problem === planned.problems.at(-1)) return;
      if (chance.happens(CHANCE_OF.leavingPerAnswer)) return device.sync.abandonSession(clientId);
      if (chance.happens(CHANCE_OF.killPerAnswer)) {
        ledger.count('killsInSession');
        return device.kill();
      }
    }
  }

  async function sitDown(device, child) {
    const { offlineTokens } = network;
    if (chance.happens(CHANCE_OF.goingOffline)) offlineTokens.add(device.token);
    const reconnects = chance.happens(CHANCE_OF.comingOnline) && offlineTokens.delete(device.token);
    if (reconnects || !device.sync) await device.open();

    const session = await device.sync.startSession(child.id);
    if (!session) return Promise.all([device.sync.refresh(), pause(RETRY_MS)]);
    if (offlineTokens.has(device.token) && !session.attempts.length) {
      ledger.count('offlineSessions');
    }
    await answerProblems(device, child, session);

    await pause(chance.below(LONGEST_PAUSE_MS));
    if (chance.happens(CHANCE_OF.killAfterSession)) {
      if (device.sync?.store.getState().sessions.some(isWaiting)) ledger.count('killsWhileSending');
      device.kill();
    }
  }

  return {
    children,

    /** Gives exactly this many answers, so the day's last session is often left open overnight. */
    async practice(answers) {
      answersLeft = answers;
      while (answersLeft) await sitDown(chance.pick(devices), chance.pick(children));
    },

    async sendEverything() {
      for (const device of devices) {
        network.offlineTokens.delete(device.token);
        await device.open();
        while (await device.sync.sendQueued()) await pause(RETRY_MS);
      }
    },

    stop: () => devices.forEach((device) => device.kill()),
  };
}
