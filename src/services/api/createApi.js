import { createTransport } from './transport.js';

const EXPORT_TIMEOUT_MS = 60_000;

/**
 * One method for each call in docs/api.md.
 * `getAuth()` gives `{ token, parent, tokenChange, signOut }`, as the auth store holds them.
 */
export function createApi({ getAuth, ...connection }) {
  const send = createTransport(connection);

  async function call(request) {
    const { token, parent } = getAuth();
    try {
      return await send(request, token);
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      // The parent gate replaces the token, and this refusal may have outrun the new one.
      await getAuth().tokenChange;
      const now = getAuth();
      if (now.token === token) now.signOut('refused');
      else if (now.token && now.parent.id === parent?.id) return call(request);
      throw error;
    }
  }

  const get = (url, expects, params) => call({ url, expects, params });
  const change = (method) => (url, data, expects) => call({ method, url, data, expects });
  const [post, put, patch, remove] = ['post', 'put', 'patch', 'delete'].map(change);

  return {
    signUp: (credentials) => post('/auth/sign-up', credentials, 'token'),
    signIn: (credentials) => post('/auth/sign-in', credentials, 'token'),
    forgotPassword: (email) => post('/auth/forgot-password', { email }),
    resetPassword: (reset) => post('/auth/reset-password', reset, 'token'),
    signOut: () => post('/auth/sign-out'),
    changePassword: (passwords) => put('/account/password', passwords),
    exportFamily: () => call({ url: '/account/export', expects: true, timeout: EXPORT_TIMEOUT_MS }),
    deleteAccount: () => remove('/account'),
    sendFeedback: (text) => post('/feedback', { text }),

    listChildren: async () => (await get('/children', 'children')).children,
    addChild: (child) => post('/children', child, 'id'),
    updateChild: (childId, changes) => patch(`/children/${childId}`, changes, 'id'),
    deleteChild: (childId) => remove(`/children/${childId}`),
    giveSlot: (childId, slotId) => put(`/children/${childId}/slot`, { slotId }, 'id'),
    listSlots: () => get('/slots', 'slots'),
    sendReceipt: (receipt) => post('/slots/receipts', { receipt }, 'id'),
    listUnits: async () => (await get('/units', 'units')).units,

    getPlan: (childId, timeZone) => get(`/children/${childId}/plan`, 'sessions', { timeZone }),
    putSession: (childId, clientId, session) =>
      put(`/children/${childId}/sessions/${clientId}`, session, 'session'),
    getDashboard: (childId, timeZone) =>
      get(`/children/${childId}/dashboard`, 'recommendedGrade', { timeZone }),
    getReport: (childId, path, params) => get(`/children/${childId}/${path}`, true, params),
  };
}
