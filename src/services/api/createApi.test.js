import { useAuthStore } from '@/stores/authStore';
import { createApi } from './createApi';
import { secureAddress } from './secureAddress';

const ANA = { id: 'ana', email: 'ana@example.com' };
const NO_CHILDREN = { status: 200, data: { children: [] } };
const refusal = (status, code, fields) => ({
  status,
  data: { error: { code, message: 'No.', fields } },
});
const UNAUTHORIZED = refusal(401, 'unauthorized');

const auth = useAuthStore.getState;
const apiAnswering = (adapter) =>
  createApi({
    baseUrl: 'https://example.com',
    getAuth: auth,
    adapter: async (request) => adapter(request),
  });
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => auth().signIn(Promise.resolve({ token: 'old', parent: ANA })));

describe('the API client', () => {
  it('sends the token, with a timeout', async () => {
    const adapter = jest.fn(() => NO_CHILDREN);
    expect(await apiAnswering(adapter).listChildren()).toEqual([]);
    const [{ headers, timeout }] = adapter.mock.calls[0];
    expect([headers.Authorization, timeout]).toEqual(['Bearer old', 15_000]);
  });

  it('passes on the API’s own code and fields', async () => {
    const fields = { nickname: 'Too long.' };
    const api = apiAnswering(() => refusal(400, 'validation', fields));
    await expect(api.addChild({})).rejects.toMatchObject({
      code: 'validation',
      status: 400,
      fields,
    });
  });

  it('calls no answer offline', async () => {
    const api = apiAnswering(() => Promise.reject(new Error('Network Error')));
    await expect(api.listChildren()).rejects.toMatchObject({ code: 'offline', status: null });
  });

  it.each([
    ['a login page', { status: 200, data: '<html>Hotel Wi-Fi</html>' }],
    ['another service’s JSON', { status: 200, data: { ok: true } }],
    ['an empty 200', { status: 200, data: '' }],
    ['a proxy’s 401', { status: 401, data: { error: 'unauthorized' } }],
    ['a proxy’s 502', { status: 502, data: 'Bad Gateway' }],
  ])('takes %s for neither a success nor a sign-out', async (_name, reply) => {
    const api = apiAnswering(() => ({ ...reply }));
    const unexpected = { code: 'unexpectedReply', status: reply.status };
    await expect(api.putSession('child', 'session', {})).rejects.toMatchObject(unexpected);
    await expect(api.deleteAccount()).rejects.toMatchObject(unexpected);
    expect(auth().token).toBe('old');
  });

  it('signs out when the current token is refused, but not for a wrong password', async () => {
    await expect(apiAnswering(() => refusal(401, 'wrongCredentials')).signIn({})).rejects.toThrow();
    expect(auth().token).toBe('old');

    await expect(apiAnswering(() => UNAUTHORIZED).listChildren()).rejects.toThrow();
    expect(auth()).toMatchObject({ token: null, parent: null, signedOutBecause: 'refused' });
  });

  describe('when a refusal outruns the sign-in that replaced the token', () => {
    const onlyNewToken = ({ headers }) =>
      headers.Authorization === 'Bearer new' ? NO_CHILDREN : UNAUTHORIZED;
    const signInSlowly = (parent) =>
      auth().signIn(nextTurn().then(() => ({ token: 'new', parent })));

    it('tries again with the new token', async () => {
      signInSlowly(ANA);
      expect(await apiAnswering(onlyNewToken).listChildren()).toEqual([]);
      expect(auth().token).toBe('new');
    });

    it('never tries again as another parent', async () => {
      signInSlowly({ id: 'ben' });
      await expect(apiAnswering(onlyNewToken).listChildren()).rejects.toMatchObject({
        code: 'unauthorized',
      });
      expect(auth().token).toBe('new');
    });
  });
});

describe('the production address', () => {
  it('may be HTTPS, with or without a closing slash', () => {
    expect(secureAddress('https://example.com/')).toBe('https://example.com');
  });

  it.each(['http://example.com', 'example.com', 'https://', undefined])(
    'may not be %s',
    (address) => {
      expect(() => secureAddress(address)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});
