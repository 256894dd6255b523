import { randomUUID } from 'node:crypto';
import { playedSession } from './playedSession.js';

/** Does over HTTP what one child's device does. */
export function createApiDevice({ server, family, child, timeZone = 'UTC' }) {
  const path = `/children/${child.id}`;
  const read = async (report, query) =>
    (
      await family.api
        .get(`${path}/${report}`)
        .query({ timeZone, ...query })
        .expect(200)
    ).body;

  const device = {
    family,
    child,
    read,
    plan: async () => (await read('plan')).sessions,
    next: async () => (await device.plan())[0],
    upload: (planned, options) =>
      playedSession(planned, { timeZone, endedAt: server.clock.now(), ...options }),
    put: (body, clientId = randomUUID()) => family.api.put(`${path}/sessions/${clientId}`, body),
    send: async (planned, options) =>
      (await device.put(device.upload(planned, options)).expect(200)).body,

    /** Plays the next session to each score in turn, and gives the last reply. */
    async play(...scores) {
      let reply;
      for (const correct of scores) reply = await device.send(await device.next(), { correct });
      return reply;
    },

    async playUntil(isReached) {
      while (!isReached(await device.next())) await device.play(8);
    },
    reachCheck: () => device.playUntil(({ kind }) => kind === 'unitCheck'),
  };
  return device;
}

/** A new family with one child, and that child's device. */
export async function deviceOfNewChild(server, { timeZone, ...profile } = {}) {
  const family = await server.signUp();
  return createApiDevice({ server, family, child: await family.addChild(profile), timeZone });
}
