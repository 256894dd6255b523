import { randomUUID } from 'node:crypto';
import { signUp } from '../../server/accounts/credentials.js';
import { grantSlot } from '../../server/slots/grants.js';
import { createApiClient } from './apiClient.js';

const MINA = { nickname: 'Mina', schoolGrade: 3, avatarKey: 'hexagon' };

/** Signs a new parent up. `family.api` calls the server with their token. */
export async function signUpFamily({ url, context }, credentials) {
  const login = {
    email: `${randomUUID()}@tenleaf.test`,
    password: 'quiet mint leaf',
    ...credentials,
  };
  const { token, parent } = await signUp(context, login);

  const family = {
    ...login,
    token,
    parentId: parent.id,
    api: createApiClient(url, token),

    /** Passes the parent gate: a new token replaces the last. */
    async signIn() {
      const { body } = await family.api.post('/auth/sign-in', login).expect(200);
      Object.assign(family, { token: body.token, api: createApiClient(url, body.token) });
    },

    /** The API as a second device of this family sees it. */
    async signInElsewhere() {
      const { body } = await createApiClient(url).post('/auth/sign-in', login).expect(200);
      return createApiClient(url, body.token);
    },

    grantSlot: ({ months = 12 } = {}) => grantSlot(context, parent.id, { months }),

    /** Grants a slot and adds a child, who is given back as the API shows them. */
    async addChild(profile) {
      await family.grantSlot();
      return (await family.api.post('/children', { ...MINA, ...profile }).expect(200)).body;
    },
  };
  return family;
}
