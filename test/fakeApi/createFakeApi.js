import { createFakeChild } from './fakeChild.js';

const ok = (data) => ({ status: 200, data });
const refusal = (status, code) => ({ status, data: { error: { code, message: code } } });

/** What can go wrong with a call. `answer` is what the API would have done. */
export const FAULTS = {
  offline: () => Promise.reject(new Error('Network Error')),
  timeOut: (_answer, { timeout }) =>
    new Promise((resolve) => setTimeout(resolve, timeout)).then(FAULTS.offline),
  loseReply: (answer) => answer() && FAULTS.offline(),
  refuse: () => refusal(400, 'validation'),
  rateLimit: () => refusal(429, 'rateLimited'),
  badGateway: () => ({ status: 502, data: 'Bad Gateway' }),
  loginPage: () => ok('<html>Sign in to the hotel network</html>'),
};

/**
 * The children and practice calls of the API, in memory and judged by the real rules. It is an axios
 * `adapter`, so the app's own client runs too. Set `fault` to one of FAULTS, or a function like them.
 */
export function createFakeApi({ course, now = () => new Date() }) {
  const families = [];

  function answer({ url, params, data, headers }) {
    const family = families.find(({ token }) => headers.Authorization === `Bearer ${token}`);
    if (!family) return refusal(401, 'unauthorized');
    if (url === '/children')
      return ok({ children: family.children.map((child) => child.present()) });

    const [, , childId, call, clientId] = url.split('/');
    const child = family.children.find(({ id }) => id === childId);
    if (!child) return refusal(404, 'childNotFound');
    if (call === 'sessions') return ok(child.store(clientId, JSON.parse(data)));
    if (call !== 'plan') return refusal(404, 'notFound');
    return child.present().slot.status === 'expired'
      ? refusal(403, 'slotExpired')
      : ok(child.plan(params.timeZone));
  }

  const fake = {
    fault: null,
    adapter: async (request) =>
      fake.fault ? fake.fault(() => answer(request), request) : answer(request),

    /** A signed-in parent with a child for each profile. Changing its `token` ends the old one. */
    addFamily(...profiles) {
      const id = `parent${families.length + 1}`;
      const children = profiles.map((profile, index) =>
        createFakeChild({ id: `${id}-child${index + 1}`, profile, course, now }),
      );
      families.push({ parent: { id, email: `${id}@example.com` }, token: `${id}-token`, children });
      return families.at(-1);
    },
  };
  return fake;
}
